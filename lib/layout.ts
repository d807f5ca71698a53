import * as v from 'valibot';

import { normalizeBearing } from './bearing';
import { createRangeSchema } from './site';

export const ROTATION_STEP_DEG = 15;
export const MAX_TREE_COUNT = 20;

const markerSchema = v.object({ x: createRangeSchema(0, 1), y: createRangeSchema(0, 1) });

export const layoutSchema = v.object({
  siteId: v.string(),
  /** Clockwise. At 0 the front end faces north. */
  tentRotationDeg: v.pipe(createRangeSchema(0, 345), v.multipleOf(ROTATION_STEP_DEG)),
  doorSide: v.picklist(['front', 'back']),
  trees: v.pipe(v.array(markerSchema), v.maxLength(MAX_TREE_COUNT)),
  water: v.nullable(markerSchema),
});

export type Layout = v.InferOutput<typeof layoutSchema>;
export type DoorSide = Layout['doorSide'];
/** A position from 0 to 1 within the square that encloses the ground circle. */
export type Marker = v.InferOutput<typeof markerSchema>;
/** The index of a tree, or the water marker. */
export type MarkerId = number | 'water';

export const DOOR_OFFSETS_DEG: Record<DoorSide, number> = { front: 0, back: 180 };

export function createEmptyLayout(siteId: string): Layout {
  return { siteId, tentRotationDeg: 0, doorSide: 'front', trees: [], water: null };
}

export function getDoorBearing({
  tentRotationDeg,
  doorSide,
}: Pick<Layout, 'tentRotationDeg' | 'doorSide'>): number {
  return normalizeBearing(tentRotationDeg + DOOR_OFFSETS_DEG[doorSide]);
}

export function rotateTent(layout: Layout, deltaDeg: number): Layout {
  return { ...layout, tentRotationDeg: normalizeBearing(layout.tentRotationDeg + deltaDeg) };
}

export function flipDoor(layout: Layout): Layout {
  return { ...layout, doorSide: layout.doorSide === 'front' ? 'back' : 'front' };
}

export function getMarker(layout: Layout, markerId: MarkerId): Marker | null {
  return markerId === 'water' ? layout.water : (layout.trees[markerId] ?? null);
}

/** Adds or moves the marker with `markerId`, or removes it when `marker` is null. */
export function setMarker(layout: Layout, markerId: MarkerId, marker: Marker | null): Layout {
  if (markerId === 'water') return { ...layout, water: marker };
  const replacement = marker ? [marker] : [];
  return { ...layout, trees: layout.trees.toSpliced(markerId, 1, ...replacement) };
}

export function getMarkerName(markerId: MarkerId): string {
  return markerId === 'water' ? 'Water' : `Tree ${markerId + 1}`;
}
