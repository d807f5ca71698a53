import * as v from 'valibot';

import { createRangeSchema } from './site';
import { UNIT_SYSTEMS } from './units';

const biasComponentSchema = createRangeSchema(-1, 1);

export const appStateSchema = v.object({
  activeSiteId: v.nullable(v.string()),
  /** Null until the user chooses; the locale's units apply until then. */
  units: v.nullable(v.picklist(UNIT_SYSTEMS)),
  windHintEnabled: v.boolean(),
  appearance: v.picklist(['system', 'light', 'dark']),
  /** Separate from `appearance`, which returns when the red light is switched off. */
  redLightEnabled: v.boolean(),
  levelBias: v.nullable(v.object({ x: biasComponentSchema, y: biasComponentSchema })),
});

export type AppState = v.InferOutput<typeof appStateSchema>;

export const DEFAULT_APP_STATE: AppState = {
  activeSiteId: null,
  units: null,
  windHintEnabled: false,
  appearance: 'system',
  redLightEnabled: false,
  levelBias: null,
};
