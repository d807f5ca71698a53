import { getAngleBetween } from './bearing';
import { describeWind } from './signal-text';
import type { Signals } from './site';

export type DoorHint =
  | { status: 'warning' | 'crosswind' | 'good'; angleDeg: number }
  | { status: 'noWind'; angleDeg: null };
export type DoorStatus = DoorHint['status'];

/** The door warns under this angle from the wind-from bearing. */
export const WARNING_ANGLE_DEG = 45;
/** The door is good from this angle on. */
export const GOOD_ANGLE_DEG = 135;

export function getDoorHint(doorBearingDeg: number, windFromDeg: number | null): DoorHint {
  if (windFromDeg === null) return { status: 'noWind', angleDeg: null };
  const angleDeg = getAngleBetween(doorBearingDeg, windFromDeg);
  if (angleDeg < WARNING_ANGLE_DEG) return { status: 'warning', angleDeg };
  return { status: angleDeg >= GOOD_ANGLE_DEG ? 'good' : 'crosswind', angleDeg };
}

export function formatDoorHint(hint: DoorHint): string {
  switch (hint.status) {
    case 'noWind':
      return 'Calm – no wind set';
    case 'warning':
      return 'Door faces into the wind';
    case 'crosswind':
      return `Door ${hint.angleDeg}° off the wind – crosswind`;
    case 'good':
      return hint.angleDeg === 180
        ? 'Door faces straight downwind – good'
        : `Door faces ${180 - hint.angleDeg}° off downwind – good`;
  }
}

/** Returns the second line of the hint. */
export function describeDoorHint(
  hint: DoorHint,
  wind: Pick<Signals, 'windFromDeg' | 'windStrength'>,
): string {
  if (hint.status === 'noWind') return 'Set the wind to check the door';
  if (hint.status !== 'warning') return describeWind(wind);
  return `${hint.angleDeg === 0 ? 'Head on' : `${hint.angleDeg}° off the wind`}. Rain will blow in.`;
}
