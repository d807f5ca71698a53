import { toRadians } from './bearing';
import { calculateCalibration, calculateSlope, removeBias } from './slope';
import { extendStillRun, getStillProgress } from './stillness';

function createGravity(pitchDeg) {
  return { x: 0, y: Math.sin(toRadians(pitchDeg)), z: -Math.cos(toRadians(pitchDeg)) };
}

describe('calibration', () => {
  test('4° and −2° mean a 3° slope and a 1° bias', () => {
    expect(calculateCalibration(createGravity(4), createGravity(-2))).toMatchObject({
      slopeDeg: expect.closeTo(3, 1),
      biasDeg: expect.closeTo(1, 1),
    });
  });

  test('the bias comes off a later reading', () => {
    const { bias } = calculateCalibration(createGravity(4), createGravity(-2));
    expect(calculateSlope(removeBias(createGravity(8), bias), null).slopeDeg).toBeCloseTo(7, 1);
  });

  test.each([
    { x: 0, y: 0, z: 0 },
    { x: NaN, y: 0, z: -1 },
    { x: 0, y: 0, z: 1 },
  ])('rejects the reading %j', (gravity) => {
    expect(calculateCalibration(gravity, createGravity(0))).toBeNull();
  });

  test('rejects a bias too large for a camera bump', () => {
    expect(calculateCalibration(createGravity(8), createGravity(8))).toBeNull();
  });
});

describe('stillness', () => {
  /** Returns the time of the first lock within 20 s, or null. */
  function findLockTime(getGravity, intervalMs = 100) {
    let run = [];
    for (let timeMs = 0; timeMs <= 20_000; timeMs += intervalMs) {
      run = extendStillRun(run, { gravity: getGravity(timeMs), timeMs });
      if (getStillProgress(run, 0) === 1) return timeMs;
    }
    return null;
  }

  const createNoisyGravity = (amplitudeG) => (timeMs) => ({
    x: amplitudeG * Math.sin(timeMs * 1.7),
    y: amplitudeG * Math.sin(timeMs * 2.9 + 1),
    z: -1 + amplitudeG * Math.sin(timeMs * 4.3 + 2),
  });

  test('allows 2 s to put the phone down, then locks after 1.5 s', () => {
    expect(findLockTime(() => createGravity(5))).toBe(3500);
  });

  test('locks at the 5 Hz of Android', () => {
    expect(findLockTime(() => createGravity(5), 200)).toBe(3600);
  });

  test('locks through sensor noise', () => {
    expect(findLockTime(createNoisyGravity(0.005))).toBe(3500);
  });

  test('a bump restarts the count', () => {
    expect(findLockTime((timeMs) => createGravity(timeMs === 3000 ? 15 : 5))).toBe(4600);
  });

  test.each([
    ['hand tremor', createNoisyGravity(0.012)],
    ['a face-down phone', () => ({ x: 0, y: 0, z: 1 })],
    ['a zero vector', () => ({ x: 0, y: 0, z: 0 })],
    ['NaN', () => ({ x: NaN, y: 0, z: -1 })],
  ])('never locks on %s', (_, getGravity) => {
    expect(findLockTime(getGravity)).toBeNull();
  });

  test('never locks on sparse samples', () => {
    expect(findLockTime(() => createGravity(5), 2000)).toBeNull();
  });
});
