import { roundBearing } from './bearing';
import type { HeadingReading } from './services/types';
import type { SiteFormValues } from './site-form';
import {
  calculateSlope,
  MIN_DIRECTIONAL_SLOPE_DEG,
  removeBias,
  type Gravity,
  type LevelBias,
} from './slope';

/** In whole degrees. `heading` is the compass reading used, or null when there was none. */
export type SlopeMeasurement = {
  slopeDeg: number;
  slopeHeadingDeg: number | null;
  heading: HeadingReading | null;
};

export function createSlopeMeasurement(
  gravity: Gravity,
  bias: LevelBias | null,
  heading: HeadingReading | null,
): SlopeMeasurement {
  const { slopeDeg, slopeHeadingDeg } = calculateSlope(
    removeBias(gravity, bias),
    heading?.headingDeg ?? null,
  );
  return {
    // Rounding down under 1° keeps a stored slope from lacking the direction that was too noisy to use.
    slopeDeg: slopeDeg < MIN_DIRECTIONAL_SLOPE_DEG ? 0 : Math.round(slopeDeg),
    slopeHeadingDeg: slopeHeadingDeg === null ? null : roundBearing(slopeHeadingDeg),
    heading,
  };
}

/** True when the form's slope or heading is neither the default nor the result of `measurement`. */
export function hasManualSlope(
  values: SiteFormValues,
  measurement: SlopeMeasurement | undefined,
): boolean {
  return (
    values.slopeDeg !== (measurement?.slopeDeg ?? 0) ||
    values.slopeHeadingText !== String(measurement?.slopeHeadingDeg ?? 0)
  );
}
