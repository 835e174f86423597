import { HapticFeedbackTypes, trigger } from 'react-native-haptic-feedback';
import type { Haptic, Haptics } from '../ports/haptics';

const FEEDBACK: Record<Haptic, HapticFeedbackTypes> = {
  tick: HapticFeedbackTypes.impactMedium,
  success: HapticFeedbackTypes.notificationSuccess,
  alarm: HapticFeedbackTypes.notificationError,
};

export function createNativeHaptics(): Haptics {
  return {
    play(haptic) {
      const mustBeFelt = haptic === 'alarm';
      trigger(FEEDBACK[haptic], {
        enableVibrateFallback: mustBeFelt,
        ignoreAndroidSystemSettings: mustBeFelt,
      });
    },
  };
}
