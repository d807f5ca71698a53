import * as v from 'valibot';

import { roundBearing } from './bearing';
import { formatHour } from './date-text';
import { getDoorHint, type DoorStatus } from './door-hint';
import { describeWind } from './signal-text';
import { createRangeSchema, timestampSchema, type Signals, type WindStrength } from './site';

const windHourSchema = v.object({
  time: timestampSchema,
  windFromDeg: createRangeSchema(0, 360),
  speedMs: createRangeSchema(0, 150),
});

export const windHoursSchema = v.pipe(v.array(windHourSchema), v.nonEmpty());

export const windHintSchema = v.object({
  siteId: v.string(),
  fetchedAt: timestampSchema,
  hours: windHoursSchema,
});

export type WindHour = v.InferOutput<typeof windHourSchema>;
export type WindHint = v.InferOutput<typeof windHintSchema>;

const HOUR_MS = 3_600_000;
const NIGHT_START_HOUR = 18;
const NIGHT_END_HOUR = 7;

/** Returns the remaining hours of the current or next night (18:00 to 07:00, local time). */
export function getNightHours(hours: WindHour[], now: Date): WindHour[] {
  const nightEnd = new Date(now);
  if (now.getHours() > NIGHT_END_HOUR) nightEnd.setDate(now.getDate() + 1);
  nightEnd.setHours(NIGHT_END_HOUR, 59, 59);
  const nightStart = new Date(nightEnd);
  nightStart.setDate(nightEnd.getDate() - 1);
  nightStart.setHours(NIGHT_START_HOUR, 0, 0, 0);

  return hours
    .filter(({ time }) => new Date(time) >= nightStart && new Date(time) <= nightEnd)
    .filter(({ time }) => Date.parse(time) + HOUR_MS > now.getTime())
    .sort((first, second) => Date.parse(first.time) - Date.parse(second.time));
}

/** The thresholds are the lower bounds of Beaufort forces 1, 4 and 6. */
function getWindStrength(speedMs: number): WindStrength {
  if (speedMs < 0.5) return 'calm';
  if (speedMs < 5.5) return 'light';
  return speedMs < 10.8 ? 'moderate' : 'strong';
}

export function getHourWind(hour: WindHour): Pick<Signals, 'windFromDeg' | 'windStrength'> {
  const windStrength = getWindStrength(hour.speedMs);
  return {
    windStrength,
    windFromDeg: windStrength === 'calm' ? null : roundBearing(hour.windFromDeg),
  };
}

export function describeHour(hour: WindHour): string {
  return `At ${formatHour(new Date(hour.time))}: ${describeWind(getHourWind(hour)).toLowerCase()}`;
}

export function getHourDoorStatus(hour: WindHour, doorBearingDeg: number): DoorStatus {
  return getDoorHint(doorBearingDeg, getHourWind(hour).windFromDeg).status;
}

export function summarizeNight(nightHours: WindHour[], doorBearingDeg: number): string {
  const findHour = (status: DoorStatus) =>
    nightHours.find((hour) => getHourDoorStatus(hour, doorBearingDeg) === status);

  const warningHour = findHour('warning');
  if (warningHour) {
    const time = formatHour(new Date(warningHour.time));
    return warningHour === nightHours[0]
      ? `Wind blows toward the door from ${time}`
      : `Wind turns toward the door around ${time}`;
  }
  const crosswindHour = findHour('crosswind');
  if (crosswindHour)
    return `Crosswind at the door from ${formatHour(new Date(crosswindHour.time))}`;
  return 'The door stays out of the wind in these hours';
}
