import * as ExpoHaptics from 'expo-haptics';
import { Platform } from 'react-native';

import type { Haptics } from '@/lib/services/types';

// Rejections are ignored: a phone without a vibration motor works the same, in silence.
export const haptics: Haptics = {
  playTick() {
    // On Android, selectionAsync is a 50 ms vibration, which is too heavy for a dial.
    const feedback =
      Platform.OS === 'android'
        ? ExpoHaptics.performAndroidHapticsAsync(ExpoHaptics.AndroidHaptics.Clock_Tick)
        : ExpoHaptics.selectionAsync();
    feedback.catch(() => {});
  },
  playSuccess() {
    ExpoHaptics.notificationAsync(ExpoHaptics.NotificationFeedbackType.Success).catch(() => {});
  },
};
