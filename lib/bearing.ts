// Functions marked 'worklet' also run on the UI thread and must be defined before their callers.

export type Point = { x: number; y: number };

export const COMPASS_POINTS = [
  { bearingDeg: 0, abbreviation: 'N', name: 'north' },
  { bearingDeg: 45, abbreviation: 'NE', name: 'north-east' },
  { bearingDeg: 90, abbreviation: 'E', name: 'east' },
  { bearingDeg: 135, abbreviation: 'SE', name: 'south-east' },
  { bearingDeg: 180, abbreviation: 'S', name: 'south' },
  { bearingDeg: 225, abbreviation: 'SW', name: 'south-west' },
  { bearingDeg: 270, abbreviation: 'W', name: 'west' },
  { bearingDeg: 315, abbreviation: 'NW', name: 'north-west' },
] as const;

export function toRadians(degrees: number): number {
  'worklet';
  return (degrees * Math.PI) / 180;
}

export function toDegrees(radians: number): number {
  'worklet';
  return (radians * 180) / Math.PI;
}

export function normalizeBearing(bearingDeg: number): number {
  'worklet';
  return ((bearingDeg % 360) + 360) % 360;
}

/** Rounds to a multiple of `stepDeg` in [0, 360). */
export function roundBearing(bearingDeg: number, stepDeg = 1): number {
  'worklet';
  return normalizeBearing(Math.round(bearingDeg / stepDeg) * stepDeg);
}

/** Returns the shortest rotation from `fromDeg` to `toDeg` in [-180, 180), clockwise positive. */
export function getSignedAngle(fromDeg: number, toDeg: number): number {
  'worklet';
  return normalizeBearing(toDeg - fromDeg + 180) - 180;
}

/** Returns the bearing of a point in screen coordinates (y down, north up) from the origin. */
export function getPointBearing({ x, y }: Point): number {
  'worklet';
  return normalizeBearing(toDegrees(Math.atan2(x, -y)));
}

/** Returns the point at `bearingDeg` and `radius` from the origin, in screen coordinates. */
export function getPolarPoint(bearingDeg: number, radius: number): Point {
  'worklet';
  const radians = toRadians(bearingDeg);
  return { x: radius * Math.sin(radians), y: -radius * Math.cos(radians) };
}

/** Returns the shortest angle between two bearings, in [0, 180]. */
export function getAngleBetween(firstDeg: number, secondDeg: number): number {
  return Math.abs(getSignedAngle(firstDeg, secondDeg));
}

export function reverseBearing(bearingDeg: number): number {
  return normalizeBearing(bearingDeg + 180);
}

/** Averages bearings as unit vectors, so that 358° and 2° give 0°. */
export function averageBearings(bearingsDeg: number[]): number {
  const vectorSum = bearingsDeg
    .map((bearingDeg) => getPolarPoint(bearingDeg, 1))
    .reduce((sum, vector) => ({ x: sum.x + vector.x, y: sum.y + vector.y }));
  return getPointBearing(vectorSum);
}

export function getCompassPoint(bearingDeg: number) {
  return COMPASS_POINTS[roundBearing(bearingDeg, 45) / 45] ?? COMPASS_POINTS[0];
}

/** Formats a bearing as "120° SE". */
export function formatBearing(bearingDeg: number): string {
  return `${roundBearing(bearingDeg)}° ${getCompassPoint(bearingDeg).abbreviation}`;
}
