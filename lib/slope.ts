import { normalizeBearing, toDegrees } from './bearing';

/** The gravity vector in g, pointing down. +x is the right edge, +y the top edge, +z the screen. */
export type Gravity = { x: number; y: number; z: number };
/** The x and y gravity components that the phone reports on level ground. */
export type LevelBias = { x: number; y: number };
export type Slope = { slopeDeg: number; slopeHeadingDeg: number | null };
export type Calibration = { bias: LevelBias; biasDeg: number; slopeDeg: number };

export const MIN_DIRECTIONAL_SLOPE_DEG = 1;
const MAX_BIAS_DEG = 3;

function getMagnitude({ x, y, z }: Gravity): number {
  return Math.hypot(x, y, z);
}

/** Rejects face-down, moving, zero and NaN readings. */
export function isFaceUpAtRest(gravity: Gravity): boolean {
  const magnitude = getMagnitude(gravity);
  return gravity.z < 0 && magnitude >= 0.9 && magnitude <= 1.1;
}

/** `slopeHeadingDeg` is null without `headingDeg`, and under 1°, where the direction is noise. */
export function calculateSlope(gravity: Gravity, headingDeg: number | null): Slope {
  const { x, y, z } = gravity;
  const slopeDeg = toDegrees(Math.atan2(Math.hypot(x, y), -z));
  if (headingDeg === null || slopeDeg < MIN_DIRECTIONAL_SLOPE_DEG) {
    return { slopeDeg, slopeHeadingDeg: null };
  }
  // Both the top edge and the fall line are projected onto the horizontal plane.
  const offsetDeg = toDegrees(Math.atan2(x * getMagnitude(gravity), -y * z));
  return { slopeDeg, slopeHeadingDeg: normalizeBearing(headingDeg + offsetDeg) };
}

function createUnitGravity(x: number, y: number): Gravity {
  return { x, y, z: -Math.sqrt(Math.max(0, 1 - x * x - y * y)) };
}

export function removeBias(gravity: Gravity, bias: LevelBias | null): Gravity {
  if (!bias) return gravity;
  const magnitude = getMagnitude(gravity);
  return createUnitGravity(gravity.x / magnitude - bias.x, gravity.y / magnitude - bias.y);
}

export function getBiasAngle({ x, y }: LevelBias): number {
  return calculateSlope(createUnitGravity(x, y), null).slopeDeg;
}

/**
 * A half turn negates the ground's tilt but not the phone's, so the mean of the two readings is the
 * bias. Returns null for an invalid reading, or for a bias too large to come from a camera bump.
 */
export function calculateCalibration(first: Gravity, second: Gravity): Calibration | null {
  if (!isFaceUpAtRest(first) || !isFaceUpAtRest(second)) return null;
  const getMean = (axis: 'x' | 'y') =>
    (first[axis] / getMagnitude(first) + second[axis] / getMagnitude(second)) / 2;
  const bias = { x: getMean('x'), y: getMean('y') };
  const biasDeg = getBiasAngle(bias);
  if (biasDeg > MAX_BIAS_DEG) return null;
  return { bias, biasDeg, slopeDeg: calculateSlope(removeBias(first, bias), null).slopeDeg };
}
