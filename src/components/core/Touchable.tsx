import type { ReactNode } from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { DURATIONS_MS } from '../../theme/metrics';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

interface TouchableProps extends Omit<PressableProps, 'style' | 'children'> {
  accessibilityLabel: string;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** The base of every control: it requires a label and shows that it is pressed. */
export function Touchable({
  accessibilityRole = 'button',
  style,
  ...pressableProps
}: TouchableProps): ReactNode {
  const pressAmount = useSharedValue(0);
  const pressStyle = useAnimatedStyle(() => ({
    opacity: 1 - 0.25 * pressAmount.get(),
    transform: [{ scale: 1 - 0.02 * pressAmount.get() }],
  }));

  function animatePress(amount: number): void {
    pressAmount.set(withTiming(amount, { duration: DURATIONS_MS.fast }));
  }

  return (
    <AnimatedPressable
      {...pressableProps}
      accessibilityRole={accessibilityRole}
      onPressIn={() => animatePress(1)}
      onPressOut={() => animatePress(0)}
      style={[style, pressStyle]}
    />
  );
}
