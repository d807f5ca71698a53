import type { GenericSchema } from 'valibot';

import { appStateSchema } from '@/lib/app-state';
import { checklistStateSchema } from '@/lib/checklist';
import { layoutSchema } from '@/lib/layout';
import { siteSchema } from '@/lib/site';
import { draftSchema } from '@/lib/site-form';
import { windHintSchema } from '@/lib/wind-hint';

/** A list of records under one storage key. `label` names it to the user. */
export type Collection<Item> = { key: string; label: string; schema: GenericSchema<unknown, Item> };

export const STORAGE_KEY_PREFIX = 'leeside.';

function defineCollection<Item>(
  name: string,
  label: string,
  schema: GenericSchema<unknown, Item>,
): Collection<Item> {
  return { key: STORAGE_KEY_PREFIX + name, label, schema };
}

export const collections = {
  // Ordered for deletion: a draft must not outlive its site, nor a site its layout or ticks.
  /** Holds at most one record. */
  draft: defineCollection('draft', 'unfinished site', draftSchema),
  sites: defineCollection('sites', 'sites', siteSchema),
  layouts: defineCollection('layouts', 'layouts', layoutSchema),
  checklists: defineCollection('checklists', 'checklist ticks', checklistStateSchema),
  windHints: defineCollection('windHints', 'saved forecasts', windHintSchema),
  /** Holds at most one record. */
  appState: defineCollection('appState', 'settings', appStateSchema),
};

export const ALL_COLLECTIONS: Collection<unknown>[] = Object.values(collections);
