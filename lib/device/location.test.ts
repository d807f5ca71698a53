import * as Location from 'expo-location';
import { Platform } from 'react-native';

import { location } from './location';

jest.mock('expo-location', () => ({
  Accuracy: { High: 4 },
  getForegroundPermissionsAsync: jest.fn(),
  hasServicesEnabledAsync: jest.fn(),
  watchPositionAsync: jest.fn(),
  watchHeadingAsync: jest.fn(),
}));

const onFailure = jest.fn();

beforeEach(() => {
  jest.clearAllMocks();
  Location.getForegroundPermissionsAsync.mockResolvedValue({ granted: true });
  Location.hasServicesEnabledAsync.mockResolvedValue(true);
});

async function readHeading(nativeHeading) {
  const onReading = jest.fn();
  await location.watchHeading(onReading, onFailure);
  Location.watchHeadingAsync.mock.calls[0][0]({ accuracy: 3, ...nativeHeading });
  return onReading.mock.calls[0][0];
}

test('magnetic 350° with a declination of +15° is 5° true', async () => {
  expect(await readHeading({ magHeading: 350, trueHeading: 5 })).toEqual({
    headingDeg: 5,
    reference: 'true',
    hasLowAccuracy: false,
  });
});

test('a heading without a declination is labelled magnetic', async () => {
  expect(await readHeading({ magHeading: 350, trueHeading: -1 })).toMatchObject({
    headingDeg: 350,
    reference: 'magnetic',
  });
});

test('a true heading of −7° is valid on Android only', async () => {
  expect(await readHeading({ magHeading: 5, trueHeading: -7 })).toMatchObject(
    Platform.select({
      android: { headingDeg: 353, reference: 'true' },
      ios: { headingDeg: 5, reference: 'magnetic' },
    }),
  );
});

test('accuracy level 1 is low', async () => {
  expect(await readHeading({ magHeading: 5, trueHeading: 5, accuracy: 1 })).toMatchObject({
    hasLowAccuracy: true,
  });
});

test('the compass is not started without permission', async () => {
  Location.getForegroundPermissionsAsync.mockResolvedValue({ granted: false });
  await location.watchHeading(jest.fn(), onFailure);
  expect(onFailure).toHaveBeenCalledWith('denied');
  expect(Location.watchHeadingAsync).not.toHaveBeenCalled();
});

test('a compass error is reported as unavailable', async () => {
  await location.watchHeading(jest.fn(), onFailure);
  Location.watchHeadingAsync.mock.calls[0][1]('Heading updates not available');
  expect(onFailure).toHaveBeenCalledWith('unavailable');
});

test('disabled services are not mistaken for a denial', async () => {
  Location.hasServicesEnabledAsync.mockResolvedValue(false);
  Location.getForegroundPermissionsAsync.mockResolvedValue({ granted: false });
  await location.watchPosition(jest.fn(), onFailure);
  expect(onFailure.mock.calls).toEqual([['disabled']]);
});

test('a position uses GPS, without the network-location dialog', async () => {
  await location.watchPosition(jest.fn(), onFailure);
  expect(Location.watchPositionAsync.mock.calls[0][0]).toMatchObject({
    accuracy: Location.Accuracy.High,
    mayShowUserSettingsDialog: false,
  });
});

test('a fix carries its accuracy and time', async () => {
  const onReading = jest.fn();
  await location.watchPosition(onReading, onFailure);
  Location.watchPositionAsync.mock.calls[0][1]({
    coords: { latitude: 1, longitude: 2, accuracy: 6 },
    timestamp: 99,
  });
  expect(onReading).toHaveBeenCalledWith({ lat: 1, lon: 2, accuracyM: 6, timeMs: 99 });
});
