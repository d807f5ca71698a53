import * as SunCalc from 'suncalc';

import { describeDaylight, getRemainingDaylight } from './daylight';

const YOSEMITE = { lat: 37.74, lon: -119.59 };
const TROMSO = { lat: 69.65, lon: 18.96 };
const REYKJAVIK = { lat: 64.15, lon: -21.94 };
const SVALBARD = { lat: 78.22, lon: 15.63 };
const MADRID = { lat: 40.42, lon: -3.7 };

function getMinutesApart(date, expected) {
  return Math.abs(date - new Date(expected)) / 60_000;
}

test('the sun sets at 17:59 in Yosemite on 8 March', () => {
  const { sunset } = getRemainingDaylight(new Date('2025-03-08T15:00-08:00'), YOSEMITE);
  expect(getMinutesApart(sunset, '2025-03-08T17:59-08:00')).toBeLessThan(5);
});

test('Tromsø has no sunrise on 21 December, but light until 13:53', () => {
  const { sunset, dusk } = getRemainingDaylight(new Date('2025-12-21T12:00+01:00'), TROMSO);
  expect(sunset).toBeNull();
  expect(getMinutesApart(dusk, '2025-12-21T13:53+01:00')).toBeLessThan(5);
});

test.each([
  ['2025-03-08T18:10-08:00', YOSEMITE, /^1\d min of light$/, /^Dark at 6:2\d/],
  ['2025-03-08T12:00-08:00', YOSEMITE, /^6 h \d+ min of light$/, /^Sunset/],
  ['2025-03-08T04:00-08:00', YOSEMITE, /^Before dawn$/, /^First light 5:5\d/],
  ['2025-03-08T21:00-08:00', YOSEMITE, /^After dark$/, /^First light 6:5\d/],
  ['2025-07-01T00:30+02:00', MADRID, /^After dark$/, /^First light/],
  ['2025-06-21T23:00+02:00', TROMSO, /^The sun stays up$/, /^No sunset/],
  ['2025-06-21T20:00Z', REYKJAVIK, /^Light all night$/, /^It stays dusk/],
  ['2025-12-21T12:00+01:00', SVALBARD, /^Dark all day$/, /^No sunrise/],
])('at %s, %j reads %s', (time, position, headline, detail) => {
  const now = new Date(time);
  expect(describeDaylight(getRemainingDaylight(now, position), now)).toEqual({
    headline: expect.stringMatching(headline),
    detail: expect.stringMatching(detail),
  });
});

test.each([TROMSO, REYKJAVIK, SVALBARD, { lat: -77.85, lon: 166.67 }])(
  'the phase at %j agrees with the sun all year',
  (position) => {
    for (let hour = 0; hour < 365 * 24; hour += 5) {
      const now = new Date(Date.UTC(2025, 0, 1, hour));
      const { altitude } = SunCalc.getPosition(now, position.lat, position.lon);
      if (Math.abs(altitude + 6) < 1) continue;
      const isLight = ['light', 'polarDay', 'twilightAllNight'].includes(
        getRemainingDaylight(now, position).phase,
      );
      expect({ now, isLight }).toEqual({ now, isLight: altitude > -6 });
    }
  },
);
