import { Accelerometer } from 'expo-sensors';
import { Platform } from 'react-native';

import { calculateSlope } from '@/lib/slope';

import { accelerometer } from './accelerometer';

// The package's barrel throws under the Android preset.
jest.mock('expo-sensors', () => ({
  Accelerometer: {
    isAvailableAsync: jest.fn(),
    setUpdateInterval: jest.fn(),
    addListener: jest.fn(),
  },
}));

const remove = jest.fn();

beforeEach(() => {
  jest.clearAllMocks();
  Accelerometer.isAvailableAsync.mockResolvedValue(true);
  Accelerometer.addListener.mockReturnValue({ remove });
});

test.each([
  ['flat', 0, [0, 0, -1], [0, 0, 1], 0, null],
  ['top edge low', 90, [0, 0.1736, -0.9848], [0, -0.1736, 0.9848], 10, 90],
  ['top edge high', 90, [0, -0.1736, -0.9848], [0, 0.1736, 0.9848], 10, 270],
  ['right edge low', 30, [0.2588, 0, -0.9659], [-0.2588, 0, 0.9659], 15, 120],
  ['left edge low', 30, [-0.0872, 0, -0.9962], [0.0872, 0, 0.9962], 5, 300],
  ['top-right corner low', 350, [0.2342, 0.2492, -0.9397], [-0.2342, -0.2492, 0.9397], 20, 35],
])(
  'the native vector for %s gives its slope and downhill bearing',
  async (_, headingDeg, ios, android, slopeDeg, downhillDeg) => {
    const onReading = jest.fn();
    await accelerometer.watchGravity(onReading, jest.fn());
    const [x, y, z] = Platform.select({ ios, android });
    Accelerometer.addListener.mock.calls[0][0]({ x, y, z });

    expect(calculateSlope(onReading.mock.calls[0][0], headingDeg)).toEqual({
      slopeDeg: expect.closeTo(slopeDeg, 1),
      slopeHeadingDeg: downhillDeg === null ? null : expect.closeTo(downhillDeg, 1),
    });
  },
);

test('a missing sensor is reported', async () => {
  Accelerometer.isAvailableAsync.mockResolvedValue(false);
  const onFailure = jest.fn();
  await accelerometer.watchGravity(jest.fn(), onFailure);
  expect(onFailure).toHaveBeenCalledWith('unavailable');
});

test('stopping removes the listener', async () => {
  const stopSensor = await accelerometer.watchGravity(jest.fn(), jest.fn());
  stopSensor();
  expect(remove).toHaveBeenCalled();
});
