import { getAngleBetween, normalizeBearing, reverseBearing, roundBearing } from './bearing';
import { getDoorHint, WARNING_ANGLE_DEG } from './door-hint';
import { DOOR_OFFSETS_DEG, ROTATION_STEP_DEG, type DoorSide } from './layout';
import type { Signals } from './site';

type SlopeSignals = Pick<Signals, 'slopeDeg' | 'slopeHeadingDeg'>;
type PitchSignals = SlopeSignals & Pick<Signals, 'windFromDeg'>;

export type RotationSuggestion = { tentRotationDeg: number; doorBearingDeg: number };

const NOTICEABLE_SLOPE_DEG = 2;
const ACROSS_SLOPE_ANGLE_DEG = 60;
const DOOR_BEARINGS = Array.from(
  { length: 360 / ROTATION_STEP_DEG },
  (_, index) => index * ROTATION_STEP_DEG,
);

export function hasNoticeableSlope({ slopeDeg }: Pick<Signals, 'slopeDeg'>): boolean {
  return slopeDeg >= NOTICEABLE_SLOPE_DEG;
}

/** Returns the angle between the tent's long axis and the downhill line, in [0, 90]. */
function getAxisAngle(doorBearingDeg: number, { slopeHeadingDeg }: SlopeSignals): number {
  const angleDeg = getAngleBetween(doorBearingDeg, slopeHeadingDeg);
  return Math.min(angleDeg, 180 - angleDeg);
}

/** Returns the best rotation for `doorSide`, or null when every direction is equal. */
export function suggestTentRotation(
  signals: PitchSignals,
  doorSide: DoorSide,
): RotationSuggestion | null {
  const doorBearingDeg = suggestDoorBearing(signals);
  if (doorBearingDeg === null) return null;
  return {
    doorBearingDeg,
    tentRotationDeg: normalizeBearing(doorBearingDeg - DOOR_OFFSETS_DEG[doorSide]),
  };
}

function suggestDoorBearing(signals: PitchSignals): number | null {
  const { windFromDeg } = signals;
  const isSloping = hasNoticeableSlope(signals);
  if (windFromDeg === null) {
    return isSloping ? roundBearing(signals.slopeHeadingDeg, ROTATION_STEP_DEG) : null;
  }

  const getSlopeCost = (bearingDeg: number) => (isSloping ? getAxisAngle(bearingDeg, signals) : 0);
  const getWindCost = (bearingDeg: number) =>
    getAngleBetween(bearingDeg, reverseBearing(windFromDeg));
  const [bestBearingDeg] = DOOR_BEARINGS.filter(
    (bearingDeg) => getDoorHint(bearingDeg, windFromDeg).status === 'good',
  ).sort(
    (first, second) =>
      getSlopeCost(first) - getSlopeCost(second) ||
      getWindCost(first) - getWindCost(second) ||
      first - second,
  );
  return bestBearingDeg ?? null;
}

/** Gives the reason for the result of `suggestTentRotation` in one line. */
export function explainSuggestion(signals: PitchSignals): string {
  const isSloping = hasNoticeableSlope(signals);
  if (signals.windFromDeg === null) {
    return isSloping
      ? 'No wind, so the door faces downhill.'
      : 'Any direction works: calm and level.';
  }
  return isSloping
    ? 'Out of the wind, best fit to the slope.'
    : 'Level ground, so it faces downwind.';
}

export function getSleepingAdvice(signals: SlopeSignals, doorBearingDeg: number): string | null {
  if (!hasNoticeableSlope(signals)) return null;
  const doorToDownhillDeg = getAngleBetween(doorBearingDeg, signals.slopeHeadingDeg);
  const headEnd = doorToDownhillDeg < 90 ? 'away from the door' : 'at the door end';

  if (getAxisAngle(doorBearingDeg, signals) < ACROSS_SLOPE_ANGLE_DEG) {
    return `Sleep with your head ${headEnd}, uphill.`;
  }
  const rollAdvice = 'The tent lies across the slope: you will roll.';
  // At exactly 90° neither end is higher.
  return doorToDownhillDeg === 90 ? rollAdvice : `${rollAdvice} Keep your head ${headEnd}.`;
}

/** Returns the bearing that night air may drain from, when the door faces it; otherwise null. */
export function getNightAirBearing(signals: SlopeSignals, doorBearingDeg: number): number | null {
  const uphillDeg = reverseBearing(signals.slopeHeadingDeg);
  const facesUphill = getAngleBetween(doorBearingDeg, uphillDeg) < WARNING_ANGLE_DEG;
  return hasNoticeableSlope(signals) && facesUphill ? uphillDeg : null;
}
