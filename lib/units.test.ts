import { formatDistance, formatSpeed } from './units';

test.each([
  [6, 'metric', '6\u00a0m'],
  [999.6, 'metric', '1.0\u00a0km'],
  [42_300, 'metric', '42\u00a0km'],
  [6, 'imperial', '20\u00a0ft'],
  [3219, 'imperial', '2.0\u00a0mi'],
])('%d m in %s units is %s', (distanceM, units, expected) => {
  expect(formatDistance(distanceM, units)).toBe(expected);
});

test.each([
  ['metric', '15 km/h'],
  ['imperial', '9 mph'],
])('4.2 m/s in %s units is %s', (units, expected) => {
  expect(formatSpeed(4.2, units)).toBe(expected);
});
