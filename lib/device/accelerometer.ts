import { Accelerometer } from 'expo-sensors';
import { Platform } from 'react-native';

import type { Services } from '@/lib/services/types';

const UPDATE_INTERVAL_MS = 100;

export const accelerometer: Services['accelerometer'] = {
  async watchGravity(onReading, onFailure) {
    if (!(await Accelerometer.isAvailableAsync())) {
      onFailure('unavailable');
      return () => {};
    }
    // iOS reports gravity, pointing down. Android reports the opposite vector on all three axes.
    const sign = Platform.OS === 'android' ? -1 : 1;
    Accelerometer.setUpdateInterval(UPDATE_INTERVAL_MS);
    const subscription = Accelerometer.addListener(({ x, y, z }) =>
      onReading({ x: sign * x, y: sign * y, z: sign * z }),
    );
    return () => subscription.remove();
  },
};
