import * as fc from 'fast-check';

import {
  averageBearings,
  formatBearing,
  getSignedAngle,
  normalizeBearing,
  roundBearing,
} from './bearing';

test('a reading of −9° is 351°', () => {
  expect(normalizeBearing(-9)).toBe(351);
});

test('359.6° displays as 0°', () => {
  expect(formatBearing(359.6)).toBe('0° N');
});

test('358° and 2° average to 0°', () => {
  expect(roundBearing(averageBearings([358, 2]))).toBe(0);
});

test('the signed angle is the short way to the target', () => {
  const bearing = fc.integer({ min: -1080, max: 1080 });
  const property = fc.property(bearing, bearing, (fromDeg, toDeg) => {
    const angleDeg = getSignedAngle(fromDeg, toDeg);
    expect(Math.abs(angleDeg)).toBeLessThanOrEqual(180);
    expect(normalizeBearing(fromDeg + angleDeg)).toBe(normalizeBearing(toDeg));
  });
  fc.assert(property, { seed: 1 });
});
