import * as Haptics from 'expo-haptics';
import { getLocales } from 'expo-localization';
import { getNetworkStateAsync } from 'expo-network';
import { Platform } from 'react-native';

import { createDeviceServices } from '.';

jest.mock('@react-native-async-storage/async-storage', () => ({}));
jest.mock('expo-sensors', () => ({}));
jest.mock('expo-image-manipulator', () => ({}));
jest.mock('expo-localization', () => ({ getLocales: jest.fn() }));
jest.mock('expo-network', () => ({ getNetworkStateAsync: jest.fn() }));
jest.mock('expo-haptics', () => ({
  AndroidHaptics: { Clock_Tick: 'clock-tick' },
  selectionAsync: jest.fn(async () => {}),
  performAndroidHapticsAsync: jest.fn(async () => {}),
}));

const services = createDeviceServices();

test.each([
  ['us', 'imperial'],
  ['uk', 'metric'],
  ['metric', 'metric'],
  [null, 'metric'],
])('measurement system %s gives %s units', (measurementSystem, expected) => {
  getLocales.mockReturnValue([{ measurementSystem }]);
  expect(services.locale.getUnits()).toBe(expected);
});

test.each([
  [{ isConnected: true }, true],
  [{ isConnected: true, isInternetReachable: false }, false],
  [{ isConnected: false, isInternetReachable: true }, false],
])('network state %j is online: %s', async (state, expected) => {
  getNetworkStateAsync.mockResolvedValue(state);
  expect(await services.network.isOnline()).toBe(expected);
});

test('a tick uses the lightest feedback of the platform', () => {
  services.haptics.playTick();
  expect(
    Platform.select({ ios: Haptics.selectionAsync, android: Haptics.performAndroidHapticsAsync }),
  ).toHaveBeenCalledTimes(1);
});

test('the shipped wind source reports "Forecast unavailable"', async () => {
  await expect(
    services.windHintSource.fetchHours(0, 0, new AbortController().signal),
  ).rejects.toThrow('Forecast unavailable');
});
