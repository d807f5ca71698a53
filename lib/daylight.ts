import * as SunCalc from 'suncalc';

import { formatDuration, formatTime } from './date-text';
import type { Position } from './position';

export type Daylight =
  /** `sunset` is null when the sun does not rise, as in the twilight of a polar night. */
  | { phase: 'light'; dusk: Date; sunset: Date | null; elapsedFraction: number }
  | { phase: 'beforeDawn' | 'afterDark'; dawn: Date }
  | { phase: 'polarDay' }
  | { phase: 'twilightAllNight' }
  | { phase: 'polarNight' };

const DAY_MS = 86_400_000;
const CIVIL_TWILIGHT_ALTITUDE_DEG = -6;

/** Light lasts from civil dawn to civil dusk. Terrain is ignored. */
export function getRemainingDaylight(now: Date, { lat, lon }: Position): Daylight {
  // SunCalc works in solar days, which differ from civil days, so the adjacent days are included.
  const getTimes = (dayOffset: number) =>
    SunCalc.getTimes(new Date(now.getTime() + dayOffset * DAY_MS), lat, lon);
  const today = getTimes(0);
  const days = [getTimes(-1), today, getTimes(1)];

  const duskDay = days.find(({ dusk }) => dusk && dusk > now);
  const dawn = days.map((day) => day.dawn).find((time) => time && time > now);

  // The next event decides: it is light when dusk comes before dawn.
  if (duskDay?.dusk && (!dawn || duskDay.dusk < dawn)) {
    const startMs = (duskDay.dawn ?? duskDay.nadir).getTime();
    const elapsedFraction =
      Math.max(0, now.getTime() - startMs) / (duskDay.dusk.getTime() - startMs);
    return { phase: 'light', dusk: duskDay.dusk, sunset: duskDay.sunset, elapsedFraction };
  }

  // Near the poles a day can lack either event, so the sun's altitude decides.
  const isLight = SunCalc.getPosition(now, lat, lon).altitude > CIVIL_TWILIGHT_ALTITUDE_DEG;
  if (isLight && !today.dusk) return { phase: today.alwaysUp ? 'polarDay' : 'twilightAllNight' };
  if (!dawn) return { phase: 'polarNight' };
  return { phase: now < today.solarNoon ? 'beforeDawn' : 'afterDark', dawn };
}

export function describeDaylight(
  daylight: Daylight,
  now: Date,
): { headline: string; detail: string } {
  switch (daylight.phase) {
    case 'light':
      return {
        headline: `${formatDuration(daylight.dusk.getTime() - now.getTime())} of light`,
        detail:
          daylight.sunset && daylight.sunset > now
            ? `Sunset ${formatTime(daylight.sunset)}`
            : `${daylight.sunset ? 'Dark' : 'No sunrise, dark'} at ${formatTime(daylight.dusk)}`,
      };
    case 'beforeDawn':
      return { headline: 'Before dawn', detail: `First light ${formatTime(daylight.dawn)}` };
    case 'afterDark':
      return { headline: 'After dark', detail: `First light ${formatTime(daylight.dawn)}` };
    case 'polarDay':
      return { headline: 'The sun stays up', detail: 'No sunset tonight' };
    case 'twilightAllNight':
      return { headline: 'Light all night', detail: 'It stays dusk until sunrise' };
    case 'polarNight':
      return { headline: 'Dark all day', detail: 'No sunrise today' };
  }
}
