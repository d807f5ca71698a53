import { createSite } from '@/dev/sample-data/records';
import { DEFAULT_APP_STATE } from '@/lib/app-state';
import { createEmptyLayout } from '@/lib/layout';

/** 48 minutes before civil dusk at `POSITION`. */
export const NOW = new Date('2026-09-18T18:39:10-07:00');
export const POSITION = { lat: 37.8761, lon: -119.3552 };

/** A site that scores 100 unless `fields` say otherwise. Its id is its name. */
export function buildSite(fields = {}) {
  const name = fields.name ?? 'Larch bench';
  return createSite({
    id: name,
    name,
    createdAt: '2026-09-18T20:00:00.000Z',
    waterDistance: '60to200m',
    ...fields,
  });
}

export function buildLayout(fields = {}) {
  return { ...createEmptyLayout('Larch bench'), ...fields };
}

export function buildAppState(fields = {}) {
  return { ...DEFAULT_APP_STATE, ...fields };
}

export function buildWindHour(time, windFromDeg = 250, speedMs = 4.2) {
  return { time: new Date(time).toISOString(), windFromDeg, speedMs };
}
