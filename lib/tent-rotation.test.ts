import * as fc from 'fast-check';

import { getDoorHint } from './door-hint';
import { getDoorBearing } from './layout';
import { getNightAirBearing, getSleepingAdvice, suggestTentRotation } from './tent-rotation';

describe('suggestTentRotation', () => {
  test.each([
    [270, 0, 200, 90],
    [270, 1, 135, 90],
    [270, 5, 135, 135],
    [270, 5, 300, 120],
    [270, 5, 0, 45],
    [null, 6, 200, 195],
    [null, 2, 355, 0],
  ])(
    'wind from %s° on %i° falling to %i° suggests door %i°',
    (windFromDeg, slopeDeg, slopeHeadingDeg, expected) => {
      expect(
        suggestTentRotation({ windFromDeg, slopeDeg, slopeHeadingDeg }, 'front')?.doorBearingDeg,
      ).toBe(expected);
    },
  );

  test('suggests nothing when calm and under 2°', () => {
    expect(
      suggestTentRotation({ windFromDeg: null, slopeDeg: 1, slopeHeadingDeg: 90 }, 'front'),
    ).toBeNull();
  });

  test('with wind, the rotation always gives a good door on either side', () => {
    const bearing = fc.integer({ min: 0, max: 359 });
    const signals = fc.record({
      windFromDeg: bearing,
      slopeHeadingDeg: bearing,
      slopeDeg: fc.integer({ min: 0, max: 45 }),
    });
    const property = fc.property(signals, fc.constantFrom('front', 'back'), (site, doorSide) => {
      const { tentRotationDeg } = suggestTentRotation(site, doorSide);
      expect(
        getDoorHint(getDoorBearing({ tentRotationDeg, doorSide }), site.windFromDeg).status,
      ).toBe('good');
    });
    fc.assert(property, { seed: 1, numRuns: 2000 });
  });
});

describe('on ground that falls to the south', () => {
  const slope = { slopeDeg: 2, slopeHeadingDeg: 180 };

  test.each([
    [180, 'Sleep with your head away from the door, uphill.'],
    [0, 'Sleep with your head at the door end, uphill.'],
    [121, 'Sleep with your head away from the door, uphill.'],
    [120, 'The tent lies across the slope: you will roll. Keep your head away from the door.'],
    [90, 'The tent lies across the slope: you will roll.'],
  ])('door %i° gets the advice "%s"', (doorBearingDeg, expected) => {
    expect(getSleepingAdvice(slope, doorBearingDeg)).toBe(expected);
  });

  test.each([
    [44, 0],
    [316, 0],
    [45, null],
    [180, null],
  ])('door %i° has night air from %s', (doorBearingDeg, expected) => {
    expect(getNightAirBearing(slope, doorBearingDeg)).toBe(expected);
  });
});

test.each([getSleepingAdvice, getNightAirBearing])('%p gives nothing under 2°', (getAdvice) => {
  expect(getAdvice({ slopeDeg: 1, slopeHeadingDeg: 180 }, 0)).toBeNull();
});
