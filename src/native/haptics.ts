import {
  AndroidHaptics,
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
  performAndroidHapticsAsync,
} from 'expo-haptics';
import { Platform } from 'react-native';

import type { HapticKind } from '../services/services';

// performAndroidHapticsAsync is the only Android call that needs no VIBRATE permission.
// Its Confirm and Reject constants need Android 11, so these are the older ones.
const ANDROID_HAPTICS: Record<HapticKind, AndroidHaptics> = {
  success: AndroidHaptics.Virtual_Key,
  neutral: AndroidHaptics.Context_Click,
  error: AndroidHaptics.Long_Press,
};

const IOS_HAPTICS: Record<HapticKind, () => Promise<void>> = {
  success: () => notificationAsync(NotificationFeedbackType.Success),
  neutral: () => impactAsync(ImpactFeedbackStyle.Heavy),
  error: () => notificationAsync(NotificationFeedbackType.Error),
};

export function playHaptic(kind: HapticKind): void {
  const playback =
    Platform.OS === 'android'
      ? performAndroidHapticsAsync(ANDROID_HAPTICS[kind])
      : IOS_HAPTICS[kind]();
  // Visible feedback accompanies every haptic, so a failed one needs no handling.
  playback.catch(() => undefined);
}
