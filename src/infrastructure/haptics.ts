import { HapticFeedbackTypes, trigger } from 'react-native-haptic-feedback';
import type { HapticEffect, Haptics } from '../domain/interfaces/device';

const FEEDBACK_TYPES: Record<HapticEffect, HapticFeedbackTypes> = {
  tick: HapticFeedbackTypes.impactLight,
  success: HapticFeedbackTypes.notificationSuccess,
  warning: HapticFeedbackTypes.notificationWarning,
};

export function createHaptics(): Haptics {
  return { playEffect: effect => trigger(FEEDBACK_TYPES[effect]) };
}
