import { useEffect, type ReactNode } from 'react';
import { View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { QUEUE_TEXTS } from '../../../constants/strings';
import { createStyleHook } from '../../../theme/colorScheme';
import { DURATIONS_MS, RADII } from '../../../theme/metrics';

const SWEEP_DURATION_MS = 1100;

interface ProgressBarProps {
  /** From 0 to 1, or null when progress is indeterminate. */
  fraction: number | null;
  isActive: boolean;
}

function DeterminateFill({
  fraction,
  isActive,
}: {
  fraction: number;
  isActive: boolean;
}): ReactNode {
  const styles = useStyles();
  // The duration equals the interval between progress events, so the motion is continuous.
  const scaleStyle = useAnimatedStyle(() => ({
    transform: [
      {
        scaleX: withTiming(fraction, {
          duration: DURATIONS_MS.normal,
          easing: Easing.linear,
        }),
      },
    ],
  }));
  return (
    <Animated.View
      style={[styles.fill, !isActive && styles.inactiveFill, scaleStyle]}
    />
  );
}

function IndeterminateFill(): ReactNode {
  const styles = useStyles();
  const sweep = useSharedValue(0);
  useEffect(() => {
    sweep.set(
      withRepeat(withTiming(1, { duration: SWEEP_DURATION_MS }), -1, true),
    );
  }, [sweep]);
  const sweepStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: `${sweep.get() * 200}%` }],
  }));
  return (
    <Animated.View style={[styles.fill, styles.sweepingFill, sweepStyle]} />
  );
}

export function ProgressBar({
  fraction,
  isActive,
}: ProgressBarProps): ReactNode {
  const styles = useStyles();
  return (
    <View
      accessible
      accessibilityRole="progressbar"
      accessibilityLabel={QUEUE_TEXTS.progress}
      {...(fraction !== null && {
        'aria-valuemin': 0,
        'aria-valuemax': 100,
        'aria-valuenow': Math.floor(fraction * 100),
      })}
      style={styles.track}
    >
      {fraction === null ? (
        <IndeterminateFill />
      ) : (
        <DeterminateFill fraction={fraction} isActive={isActive} />
      )}
    </View>
  );
}

const useStyles = createStyleHook(colors => ({
  track: {
    height: 4,
    overflow: 'hidden',
    borderRadius: RADII.pill,
    backgroundColor: colors.surfaceRaised,
  },
  fill: { flex: 1, transformOrigin: 'left', backgroundColor: colors.accent },
  inactiveFill: { backgroundColor: colors.textSecondary },
  sweepingFill: { width: '33.3%', borderRadius: RADII.pill },
}));
