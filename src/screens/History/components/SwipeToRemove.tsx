import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { Icon } from '../../../components/core/Icon';
import { Typography } from '../../../components/core/Typography';
import { HISTORY_TEXTS } from '../../../constants/strings';
import { useLayoutMetrics } from '../../../hooks/useLayoutMetrics';
import { createStyleHook } from '../../../theme/colorScheme';
import { DURATIONS_MS, RADII, SPACING } from '../../../theme/metrics';

const ACTIVATION_DISTANCE = 12;
const REMOVAL_DISTANCE = 120;
/** A flick counts as the distance that its velocity covers in this time. */
const FLICK_PROJECTION_SEC = 0.1;

interface SwipeToRemoveProps {
  gestureId: string;
  children: ReactNode;
  onRemove(): void;
}

export function SwipeToRemove({
  gestureId,
  children,
  onRemove,
}: SwipeToRemoveProps): ReactNode {
  const styles = useStyles();
  const { columnWidth, sidePadding } = useLayoutMetrics();
  const offsetX = useSharedValue(0);
  const exitDistance = columnWidth + sidePadding;

  const swipeGesture = Gesture.Pan()
    .withTestId(gestureId)
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onUpdate(event => offsetX.set(event.translationX))
    .onEnd((event, isCompleted) => {
      const projectedX =
        event.translationX + event.velocityX * FLICK_PROJECTION_SEC;
      const isRemoved = isCompleted && Math.abs(projectedX) > REMOVAL_DISTANCE;
      const targetX = isRemoved ? Math.sign(projectedX) * exitDistance : 0;
      offsetX.set(
        withTiming(targetX, { duration: DURATIONS_MS.fast }, isFinished => {
          if (isRemoved && isFinished) {
            scheduleOnRN(onRemove);
          }
        }),
      );
    });

  const rowStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: offsetX.get() }],
  }));
  const underlayStyle = useAnimatedStyle(() => ({
    opacity: offsetX.get() === 0 ? 0 : 1,
    justifyContent: offsetX.get() < 0 ? 'flex-end' : 'flex-start',
  }));

  return (
    <View style={styles.container}>
      <Animated.View aria-hidden style={[styles.underlay, underlayStyle]}>
        <Icon name="trash" color="error" />
        <Typography variant="label" color="error">
          {HISTORY_TEXTS.remove}
        </Typography>
      </Animated.View>
      <GestureDetector gesture={swipeGesture} touchAction="pan-y">
        <Animated.View style={rowStyle}>{children}</Animated.View>
      </GestureDetector>
    </View>
  );
}

const useStyles = createStyleHook(colors => ({
  container: { marginBottom: 10 },
  underlay: {
    position: 'absolute',
    inset: 0,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.xl,
    borderRadius: RADII.card,
    backgroundColor: colors.errorSurface,
  },
}));
