import { getPolarPoint, type Point } from './bearing';
import type { Marker, MarkerId } from './layout';
import type { Signals } from './site';

// All lengths are in plan units, with the origin at the centre of the tent and y pointing south.
export const PLAN_SIZE = 380;
export const GROUND_RADIUS = 138;
/** Encloses the tent, its vestibule and its stakes at any rotation. */
export const TENT_RADIUS = 64;
export const TREE_RADIUS = 18;
export const WATER_RADIUS = 30;
export const ARROW_INNER_RADIUS = 72;
export const ARROW_OUTER_RADIUS = 132;
const NUDGE_DISTANCE = 14;

export type PlanSignals = Pick<
  Signals,
  'windFromDeg' | 'windStrength' | 'slopeDeg' | 'slopeHeadingDeg' | 'ground' | 'waterType'
>;

/** Moves `point` inwards until a marker of `markerRadius` lies wholly on the ground. */
export function clampToGround(point: Point, markerRadius: number): Point {
  'worklet';
  const maxDistance = GROUND_RADIUS - markerRadius;
  const scale = Math.min(1, maxDistance / Math.hypot(point.x, point.y));
  return { x: point.x * scale, y: point.y * scale };
}

export function getMarkerRadius(markerId: MarkerId): number {
  return markerId === 'water' ? WATER_RADIUS : TREE_RADIUS;
}

export function toPlanPoint({ x, y }: Marker): Point {
  return { x: (x * 2 - 1) * GROUND_RADIUS, y: (y * 2 - 1) * GROUND_RADIUS };
}

/** Converts to stored coordinates, which have three decimals. */
export function toMarker({ x, y }: Point): Marker {
  const toFraction = (value: number) => Number(((value / GROUND_RADIUS + 1) / 2).toFixed(3));
  return { x: toFraction(x), y: toFraction(y) };
}

/** Moves a marker one step toward `bearingDeg`, without leaving the ground. */
export function nudgeMarker(marker: Marker, bearingDeg: number, markerRadius: number): Marker {
  const point = toPlanPoint(marker);
  const step = getPolarPoint(bearingDeg, NUDGE_DISTANCE);
  return toMarker(clampToGround({ x: point.x + step.x, y: point.y + step.y }, markerRadius));
}
