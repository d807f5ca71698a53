import * as v from 'valibot';

import { CHECKLIST_ITEMS } from '@/constants/checklist-items';

import { timestampSchema } from './site';

export const checklistStateSchema = v.object({
  siteId: v.string(),
  checkedItemIds: v.array(v.string()),
  updatedAt: timestampSchema,
});

export type ChecklistState = v.InferOutput<typeof checklistStateSchema>;

const STALE_AFTER_MS = 18 * 3_600_000;

/** Ids that match no current item are not counted. */
export function countCheckedItems(checklist: ChecklistState | undefined): number {
  return CHECKLIST_ITEMS.filter((item) => checklist?.checkedItemIds.includes(item.id)).length;
}

export function formatChecklistProgress(checklist: ChecklistState | undefined): string {
  return `${countCheckedItems(checklist)}\u00a0of\u00a0${CHECKLIST_ITEMS.length}`;
}

/** A stale checklist has items that were checked on an earlier evening. */
export function isChecklistStale(checklist: ChecklistState, now: Date): boolean {
  const ageMs = now.getTime() - Date.parse(checklist.updatedAt);
  return ageMs > STALE_AFTER_MS && countCheckedItems(checklist) > 0;
}
