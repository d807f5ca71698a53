import type { AppState } from '@/lib/app-state';
import type { ChecklistState } from '@/lib/checklist';
import { collections } from '@/lib/data/collections';
import type { Layout } from '@/lib/layout';
import { calculateScore } from '@/lib/score';
import { DEFAULT_SITE_INPUT, type Site } from '@/lib/site';
import type { Draft } from '@/lib/site-form';
import type { WindHint } from '@/lib/wind-hint';

export type Notebook = {
  sites?: Site[];
  layouts?: Layout[];
  checklists?: ChecklistState[];
  windHints?: WindHint[];
  appState?: AppState[];
  draft?: Draft[];
};

/** Completes `fields` with the form's defaults and the real score. */
export function createSite(fields: Partial<Site> & Pick<Site, 'id' | 'name' | 'createdAt'>): Site {
  const site = { ...DEFAULT_SITE_INPUT, updatedAt: fields.createdAt, ...fields };
  return { ...site, score: calculateScore(site).score };
}

/** Returns the storage entries that hold `notebook`. */
export function serializeNotebook(notebook: Notebook): Record<string, string> {
  const names = Object.keys(notebook) as (keyof Notebook)[];
  return Object.fromEntries(
    names.map((name) => [
      collections[name].key,
      JSON.stringify({ version: 1, data: notebook[name] }),
    ]),
  );
}

export function getHoursAgo(now: Date, hourCount: number): string {
  return new Date(now.getTime() - hourCount * 3_600_000).toISOString();
}
