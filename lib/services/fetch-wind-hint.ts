import * as v from 'valibot';

import type { Position } from '@/lib/position';
import { windHoursSchema, type WindHour } from '@/lib/wind-hint';

import type { Services, WindHintSource } from './types';

export type WindHintResult =
  | { status: 'fresh'; hours: WindHour[] }
  | { status: 'disabled' | 'noPosition' | 'offline' | 'unavailable' };

const TIMEOUT_MS = 8000;

/** Calls the source only when the hint is enabled, the site has a position and the phone is online. */
export async function fetchWindHint(
  { network, windHintSource }: Pick<Services, 'network' | 'windHintSource'>,
  isEnabled: boolean,
  position: Position | null,
): Promise<WindHintResult> {
  if (!isEnabled) return { status: 'disabled' };
  if (!position) return { status: 'noPosition' };
  try {
    if (!(await network.isOnline())) return { status: 'offline' };
    const hours = await fetchHoursWithTimeout(windHintSource, position);
    return { status: 'fresh', hours: v.parse(windHoursSchema, hours) };
  } catch {
    return { status: 'unavailable' };
  }
}

async function fetchHoursWithTimeout(source: WindHintSource, { lat, lon }: Position) {
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), TIMEOUT_MS);
  // A source can ignore its signal, so the call is also raced against the abort.
  const timeout = new Promise<never>((_, reject) => {
    controller.signal.addEventListener('abort', () =>
      reject(new Error(`fetchHours exceeded the timeout of ${TIMEOUT_MS} ms`)),
    );
  });
  try {
    return await Promise.race([source.fetchHours(lat, lon, controller.signal), timeout]);
  } finally {
    clearTimeout(timer);
  }
}
