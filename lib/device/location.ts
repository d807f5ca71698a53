import * as Location from 'expo-location';
import { Platform } from 'react-native';

import { normalizeBearing } from '@/lib/bearing';
import type { HeadingReading, LocationService } from '@/lib/services/types';

/** On the scale of 0 to 3, level 2 means an error of up to 35° on iOS and medium accuracy on Android. */
const MIN_USABLE_HEADING_ACCURACY = 2;

const POSITION_OPTIONS: Location.LocationOptions = {
  // Lower accuracies rely on Wi-Fi and cell towers, which a campsite does not have.
  accuracy: Location.Accuracy.High,
  // The default intervals would withhold a better fix from a user who is standing still.
  distanceInterval: 0,
  timeInterval: 1000,
  // Declining Android's network-location dialog rejects the call even when GPS works.
  mayShowUserSettingsDialog: false,
};

async function hasPermission(): Promise<boolean> {
  return (await Location.getForegroundPermissionsAsync()).granted;
}

function toHeadingReading({
  trueHeading,
  magHeading,
  accuracy,
}: Location.LocationHeadingObject): HeadingReading {
  // Android marks a missing true heading with exactly -1; its other negative values are valid.
  const hasTrueHeading = Platform.OS === 'android' ? trueHeading !== -1 : trueHeading >= 0;
  return {
    headingDeg: normalizeBearing(hasTrueHeading ? trueHeading : magHeading),
    reference: hasTrueHeading ? 'true' : 'magnetic',
    hasLowAccuracy: accuracy < MIN_USABLE_HEADING_ACCURACY,
  };
}

export const location: LocationService = {
  hasPermission,

  async requestPermission() {
    await Location.requestForegroundPermissionsAsync();
  },

  async watchPosition(onReading, onFailure) {
    // Checked first, because iOS reports disabled services as a denied permission.
    if (!(await Location.hasServicesEnabledAsync())) {
      onFailure('disabled');
      return () => {};
    }
    if (!(await hasPermission())) {
      onFailure('denied');
      return () => {};
    }
    const subscription = await Location.watchPositionAsync(
      POSITION_OPTIONS,
      ({ coords, timestamp }) =>
        onReading({
          lat: coords.latitude,
          lon: coords.longitude,
          accuracyM: coords.accuracy,
          timeMs: timestamp,
        }),
    );
    return () => subscription.remove();
  },

  async watchHeading(onReading, onFailure) {
    // Without permission, Android resolves the watch, never emits, and rejects on removal.
    if (!(await hasPermission())) {
      onFailure('denied');
      return () => {};
    }
    const subscription = await Location.watchHeadingAsync(
      (heading) => onReading(toHeadingReading(heading)),
      () => onFailure('unavailable'),
    );
    return () => subscription.remove();
  },
};
