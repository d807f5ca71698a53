import { formatDoorHint, getDoorHint } from './door-hint';
import { getDoorBearing } from './layout';

test.each([
  [44, 0, 'warning', 44],
  [45, 0, 'crosswind', 45],
  [134, 0, 'crosswind', 134],
  [135, 0, 'good', 135],
  [15, 350, 'warning', 25],
  [90, null, 'noWind', null],
])('door %s° with wind from %s° is %s', (doorBearingDeg, windFromDeg, status, angleDeg) => {
  expect(getDoorHint(doorBearingDeg, windFromDeg)).toEqual({ status, angleDeg });
});

test.each([
  [120, 270, 'Door faces 30° off downwind – good'],
  [90, 270, 'Door faces straight downwind – good'],
  [270, 270, 'into the wind'],
  [0, 270, 'crosswind'],
  [0, null, 'no wind set'],
])('door %s° with wind from %s° reads "%s"', (doorBearingDeg, windFromDeg, expected) => {
  expect(formatDoorHint(getDoorHint(doorBearingDeg, windFromDeg))).toContain(expected);
});

test.each([
  [0, 'front', 0],
  [0, 'back', 180],
  [270, 'back', 90],
])('rotation %i° with the door at the %s faces %i°', (tentRotationDeg, doorSide, expected) => {
  expect(getDoorBearing({ tentRotationDeg, doorSide })).toBe(expected);
});
