import { buildWindHour } from '@/test/factories';

import { getNightHours, summarizeNight } from './wind-hint';

const TWO_DAYS = Array.from({ length: 48 }, (_, index) =>
  buildWindHour(new Date(2026, 8, 18, index)),
);

test.each([
  ['noon', new Date(2026, 8, 18, 12), [18, 19, 20, 21, 22, 23, 0, 1, 2, 3, 4, 5, 6, 7]],
  ['23:30', new Date(2026, 8, 18, 23, 30), [23, 0, 1, 2, 3, 4, 5, 6, 7]],
  ['05:10', new Date(2026, 8, 19, 5, 10), [5, 6, 7]],
  ['three days later', new Date(2026, 8, 21, 20), []],
])('at %s the night has only its remaining hours', (_, now, expected) => {
  expect(getNightHours(TWO_DAYS, now).map(({ time }) => new Date(time).getHours())).toEqual(
    expected,
  );
});

test.each([
  [[270, 90], 4, /^Wind turns toward the door around 2\sam$/],
  [[90, 90], 4, /^Wind blows toward the door from 1\sam$/],
  [[270, 0], 4, /^Crosswind at the door from 2\sam$/],
  [[270, 260], 4, /^The door stays out of the wind/],
  [[90, 90], 0.2, /^The door stays out of the wind/],
])('wind from %j at %d m/s on an east door reads %s', (bearings, speedMs, expected) => {
  const hours = bearings.map((bearingDeg, index) =>
    buildWindHour(new Date(2026, 8, 19, index + 1), bearingDeg, speedMs),
  );
  expect(summarizeNight(hours, 90)).toMatch(expected);
});
