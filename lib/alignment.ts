import { getSignedAngle } from './bearing';

const ENTER_TOLERANCE_DEG = 5;
/** Wider than the entry tolerance, so that compass jitter at the boundary does not toggle the state. */
const EXIT_TOLERANCE_DEG = 9;
const SPOKEN_STEP_DEG = 15;

/** `turnDeg` is the remaining turn, positive to the right. */
export type Alignment = { turnDeg: number; isAligned: boolean };

export function getAlignment(
  headingDeg: number,
  targetDeg: number,
  wasAligned: boolean,
): Alignment {
  const turnDeg = Math.round(getSignedAngle(headingDeg, targetDeg));
  const toleranceDeg = wasAligned ? EXIT_TOLERANCE_DEG : ENTER_TOLERANCE_DEG;
  return { turnDeg, isAligned: Math.abs(turnDeg) <= toleranceDeg };
}

export function formatAlignment({ turnDeg, isAligned }: Alignment): string {
  if (isAligned) return 'Lined up';
  return `Turn ${Math.abs(turnDeg)}° ${turnDeg < 0 ? 'left' : 'right'}`;
}

/** Rounds the turn to 15°, so that a screen reader is not interrupted at every degree. */
export function getSpokenAlignment({ turnDeg, isAligned }: Alignment): string {
  const roundedTurnDeg = Math.round(turnDeg / SPOKEN_STEP_DEG) * SPOKEN_STEP_DEG;
  return formatAlignment({
    isAligned,
    turnDeg: roundedTurnDeg || Math.sign(turnDeg) * EXIT_TOLERANCE_DEG,
  });
}
