import * as v from 'valibot';

export const WIND_STRENGTHS = ['calm', 'light', 'moderate', 'strong'] as const;
export const GROUND_TYPES = ['grass', 'duff', 'sand', 'gravel', 'rock', 'snow', 'mud'] as const;
export const WATER_DISTANCES = ['none', 'under60m', '60to200m', 'over200m'] as const;
export const WATER_TYPES = ['stream', 'lake', 'pond', 'none'] as const;
export const TREE_COVERS = ['open', 'scattered', 'dense'] as const;
export const SHELTER_LEVELS = [1, 2, 3, 4, 5] as const;
export const MAX_SLOPE_DEG = 45;

export function createRangeSchema(minimum: number, maximum: number) {
  return v.pipe(v.number(), v.minValue(minimum), v.maxValue(maximum));
}

export const timestampSchema = v.pipe(v.string(), v.isoTimestamp());
const bearingSchema = v.pipe(createRangeSchema(0, 359), v.integer());

export const signalsSchema = v.object({
  slopeDeg: v.pipe(createRangeSchema(0, MAX_SLOPE_DEG), v.integer()),
  slopeHeadingDeg: bearingSchema,
  windFromDeg: v.nullable(bearingSchema),
  windStrength: v.picklist(WIND_STRENGTHS),
  ground: v.picklist(GROUND_TYPES),
  waterDistance: v.picklist(WATER_DISTANCES),
  waterType: v.picklist(WATER_TYPES),
  treeCover: v.picklist(TREE_COVERS),
  deadTreeHazard: v.boolean(),
  shelterFeel: v.picklist(SHELTER_LEVELS),
  lowPoint: v.boolean(),
});

export const siteSchema = v.object({
  id: v.string(),
  name: v.string(),
  areaTag: v.nullable(v.string()),
  /** Relative to the document directory, whose absolute path changes across iOS updates. */
  photoUri: v.nullable(v.string()),
  lat: v.nullable(createRangeSchema(-90, 90)),
  lon: v.nullable(createRangeSchema(-180, 180)),
  positionAccuracyM: v.nullable(v.number()),
  ...signalsSchema.entries,
  notes: v.string(),
  score: createRangeSchema(0, 100),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
});

export type Signals = v.InferOutput<typeof signalsSchema>;
export type Site = v.InferOutput<typeof siteSchema>;
/** The fields of a site that the user enters; the rest are derived on save. */
export type SiteInput = Omit<Site, 'id' | 'score' | 'createdAt' | 'updatedAt'>;

export type WindStrength = Signals['windStrength'];
export type Ground = Signals['ground'];
export type WaterDistance = Signals['waterDistance'];
export type WaterType = Signals['waterType'];
export type TreeCover = Signals['treeCover'];

export const DEFAULT_SITE_INPUT: SiteInput = {
  name: '',
  areaTag: null,
  photoUri: null,
  lat: null,
  lon: null,
  positionAccuracyM: null,
  slopeDeg: 0,
  slopeHeadingDeg: 0,
  windFromDeg: null,
  windStrength: 'calm',
  ground: 'grass',
  waterDistance: 'none',
  waterType: 'none',
  treeCover: 'scattered',
  deadTreeHazard: false,
  shelterFeel: 3,
  lowPoint: false,
  notes: '',
};

/** Timestamps are all written by `toISOString`, so string order is chronological order. */
export function compareNewestFirst(first: Site, second: Site): number {
  if (first.createdAt === second.createdAt) return 0;
  return first.createdAt > second.createdAt ? -1 : 1;
}

export function compareHighestScoreFirst(first: Site, second: Site): number {
  return second.score - first.score || compareNewestFirst(first, second);
}
