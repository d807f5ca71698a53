import { randomUUID } from 'expo-crypto';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { Appearance, Linking } from 'react-native';

import type { SystemService } from '@/lib/services/types';

export const system: SystemService = {
  openSettings() {
    void Linking.openSettings();
  },
  keepScreenAwake() {
    // One tag per call, so that a screen losing focus cannot release the next screen's lock.
    // Both calls reject while Android has no current activity; the screen then times out as usual.
    const tag = randomUUID();
    activateKeepAwakeAsync(tag).catch(() => {});
    return () => void deactivateKeepAwake(tag).catch(() => {});
  },
  setColorScheme(colorScheme) {
    Appearance.setColorScheme(colorScheme ?? 'unspecified');
  },
};
