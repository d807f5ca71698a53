export const UNIT_SYSTEMS = ['metric', 'imperial'] as const;
export type Units = (typeof UNIT_SYSTEMS)[number];

const FEET_PER_METRE = 3.28084;
const FEET_PER_MILE = 5280;
const KMH_PER_METRE_PER_SECOND = 3.6;
const MPH_PER_METRE_PER_SECOND = 2.23694;

export function formatDistance(distanceM: number, units: Units): string {
  if (units === 'metric') {
    const metres = Math.round(distanceM);
    return metres < 1000 ? `${metres}\u00a0m` : `${formatLongDistance(distanceM / 1000)}\u00a0km`;
  }
  const feet = Math.round(distanceM * FEET_PER_METRE);
  return feet < 1000 ? `${feet}\u00a0ft` : `${formatLongDistance(feet / FEET_PER_MILE)}\u00a0mi`;
}

export function formatSpeed(speedMs: number, units: Units): string {
  return units === 'metric'
    ? `${Math.round(speedMs * KMH_PER_METRE_PER_SECOND)} km/h`
    : `${Math.round(speedMs * MPH_PER_METRE_PER_SECOND)} mph`;
}

function formatLongDistance(distance: number): string {
  return distance.toFixed(distance < 10 ? 1 : 0);
}
