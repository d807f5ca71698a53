import { MutationObserver, useMutation } from '@tanstack/react-query';
import { use } from 'react';

import type { Draft } from '@/lib/site-form';

import { quarantineCollection } from './collection-storage';
import type { Collection } from './collections';
import { ReportWriteContext, type ReportWrite } from './failed-writes';
import { deleteAllData, updateAppState } from './repositories/app-state';
import { resetChecklist, toggleChecklistItem } from './repositories/checklists';
import { discardDraft, saveDraft } from './repositories/drafts';
import { saveLayout } from './repositories/layouts';
import { importPhoto } from './repositories/photos';
import { deleteSite, saveSite } from './repositories/sites';
import type { Store } from './store';
import { useStore } from './use-store';

type Write<Variables, Result = void> = (store: Store, variables: Variables) => Promise<Result>;

/** Runs `write` in the storage queue without subscribing a component to its state. */
export function enqueueWrite<Variables, Result>(
  store: Store,
  write: Write<Variables, Result>,
  variables: Variables,
): Promise<Result> {
  const observer = new MutationObserver(store.queryClient, {
    mutationFn: () => write(store, variables),
  });
  return observer.mutate().finally(() => observer.reset());
}

/** For a write whose screen shows the pending and error states itself. */
function useTrackedWrite<Variables, Result>(write: Write<Variables, Result>) {
  const store = useStore();
  return useMutation({ mutationFn: (variables: Variables) => write(store, variables) });
}

function runReportedWrite(
  reportWrite: ReportWrite,
  writeKey: string,
  runWrite: () => Promise<void>,
): void {
  runWrite().then(
    () => reportWrite(writeKey, null),
    (error: Error) =>
      reportWrite(writeKey, {
        error,
        retry: () => runReportedWrite(reportWrite, writeKey, runWrite),
      }),
  );
}

/**
 * For a write without a Save button. A failure appears in the app-wide banner, even after the screen
 * has closed. A later write with the same key supersedes it, so Retry never restores an older value.
 */
function useAutomaticWrite<Variables>(
  write: Write<Variables>,
  getWriteKey: (variables: Variables) => string,
) {
  const store = useStore();
  const reportWrite = use(ReportWriteContext);
  return (variables: Variables) =>
    runReportedWrite(reportWrite, getWriteKey(variables), () =>
      enqueueWrite(store, write, variables),
    );
}

export function useSaveSite() {
  return useTrackedWrite(saveSite);
}

export function useDeleteSite() {
  return useTrackedWrite(deleteSite);
}

export function useDeleteAllData() {
  return useTrackedWrite<void, void>(deleteAllData);
}

export function useQuarantineCollection() {
  return useTrackedWrite(({ services }, collection: Collection<unknown>) =>
    quarantineCollection(services.storage, collection, services.clock.getNow()),
  );
}

export function useImportPhoto() {
  const store = useStore();
  return (sourceUri: string) => enqueueWrite(store, importPhoto, sourceUri);
}

/** A failure is not reported: the form still holds the values, and Save shows the same cause. */
export function useSaveDraft() {
  const store = useStore();
  return (draft: Draft) => enqueueWrite(store, saveDraft, draft).catch(() => {});
}

export function useDiscardDraft() {
  return useAutomaticWrite(discardDraft, () => 'draft');
}

export function useUpdateAppState() {
  return useAutomaticWrite(updateAppState, (changes) => `appState/${Object.keys(changes).join()}`);
}

export function useSaveLayout() {
  return useAutomaticWrite(saveLayout, ({ siteId }) => `layout/${siteId}`);
}

export function useToggleChecklistItem() {
  return useAutomaticWrite(toggleChecklistItem, ({ siteId }) => `checklist/${siteId}`);
}

export function useResetChecklist() {
  return useAutomaticWrite(resetChecklist, (siteId) => `checklist/${siteId}`);
}
