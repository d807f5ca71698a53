import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';

// A formatter keeps the time zone that it was created in, and the phone's zone can change. These
// are cached for list rows, so they use UTC and are given the local calendar date.
const dayFormat = new Intl.DateTimeFormat(undefined, {
  month: 'short',
  day: 'numeric',
  timeZone: 'UTC',
});
const dayAndYearFormat = new Intl.DateTimeFormat(undefined, {
  month: 'short',
  day: 'numeric',
  year: 'numeric',
  timeZone: 'UTC',
});

function toUtcCalendarDate(date: Date): number {
  return Date.UTC(date.getFullYear(), date.getMonth(), date.getDate());
}

export function formatMonthAndDay(date: Date): string {
  return dayFormat.format(toUtcCalendarDate(date));
}

export function formatDay(date: Date, now: Date): string {
  const daysAgo = differenceInCalendarDays(now, date);
  if (daysAgo === 0) return 'Today';
  if (daysAgo === 1) return 'Yesterday';
  return date.getFullYear() === now.getFullYear()
    ? formatMonthAndDay(date)
    : dayAndYearFormat.format(toUtcCalendarDate(date));
}

export function formatTime(date: Date): string {
  return restyleTime(date.toLocaleTimeString(undefined, { hour: 'numeric', minute: '2-digit' }));
}

export function formatHour(date: Date): string {
  return restyleTime(date.toLocaleTimeString(undefined, { hour: 'numeric' }));
}

export function formatAge(date: Date, now: Date): string {
  if (now.getTime() - date.getTime() < 60_000) return 'just now';
  return formatDistanceStrict(date, now, { addSuffix: true, roundingMethod: 'floor' });
}

export function formatDuration(durationMs: number): string {
  const minuteCount = Math.ceil(durationMs / 60_000);
  const hours = Math.floor(minuteCount / 60);
  const minutes = minuteCount % 60;
  if (hours === 0) return `${minutes} min`;
  return minutes === 0 ? `${hours} h` : `${hours} h ${minutes} min`;
}

/** Lowercases AM and PM, and prevents a line break inside the time. */
function restyleTime(time: string): string {
  return time.replace(/[AP]M/, (period) => period.toLowerCase()).replace(/\s/g, '\u00a0');
}
