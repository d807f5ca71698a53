import { normalizeBearing, toDegrees, toRadians } from './bearing';
import type { Site } from './site';

export type Position = { lat: number; lon: number };

const EARTH_RADIUS_M = 6_371_000;

export function getSitePosition({ lat, lon }: Pick<Site, 'lat' | 'lon'>): Position | null {
  return lat === null || lon === null ? null : { lat, lon };
}

/** Returns the great-circle distance in metres (haversine formula). */
export function calculateDistance(from: Position, to: Position): number {
  const haversine =
    Math.sin(toRadians(to.lat - from.lat) / 2) ** 2 +
    Math.cos(toRadians(from.lat)) *
      Math.cos(toRadians(to.lat)) *
      Math.sin(toRadians(to.lon - from.lon) / 2) ** 2;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

/** Returns the initial great-circle bearing, relative to true north. */
export function calculateBearing(from: Position, to: Position): number {
  const fromLat = toRadians(from.lat);
  const toLat = toRadians(to.lat);
  const lonDelta = toRadians(to.lon - from.lon);
  const east = Math.sin(lonDelta) * Math.cos(toLat);
  const north =
    Math.cos(fromLat) * Math.sin(toLat) - Math.sin(fromLat) * Math.cos(toLat) * Math.cos(lonDelta);
  return normalizeBearing(toDegrees(Math.atan2(east, north)));
}

export function formatPosition({ lat, lon }: Position): string {
  const latitude = `${Math.abs(lat).toFixed(5)}° ${lat < 0 ? 'S' : 'N'}`;
  const longitude = `${Math.abs(lon).toFixed(5)}° ${lon < 0 ? 'W' : 'E'}`;
  return `${latitude}, ${longitude}`;
}
