import { useEffect, useEffectEvent, useRef } from 'react';
import { AppState } from 'react-native';

import { useDiscardDraft, useSaveDraft } from '@/lib/data/mutations';
import { hasUnsavedChanges, type Draft } from '@/lib/site-form';

import type { SiteForm } from './use-site-form';

const DEBOUNCE_MS = 400;

type Options = { form: SiteForm; draft: Draft; isAutosaveEnabled: boolean };

/** Stores the form shortly after each change, and at once when the app leaves the foreground. */
export function useStoredDraft({ form, draft, isAutosaveEnabled }: Options) {
  const saveStoredDraft = useSaveDraft();
  const discardStoredDraft = useDiscardDraft();
  const isDiscarded = useRef(false);

  const saveDraft = async () => {
    const currentDraft = { ...draft, values: form.getValues() };
    // A photo import can finish after the form was discarded; its file is then deleted too.
    if (isDiscarded.current) discardStoredDraft(currentDraft);
    else await saveStoredDraft(currentDraft);
  };
  const discardDraft = () => {
    isDiscarded.current = true;
    discardStoredDraft({ ...draft, values: form.getValues() });
  };

  const autosaveDraft = useEffectEvent(saveDraft);
  useEffect(() => {
    if (!isAutosaveEnabled) return;
    // An untouched form is not stored, or it would reopen on the next launch.
    const autosave: { wasChanged: boolean; timer?: ReturnType<typeof setTimeout> } = {
      wasChanged: hasUnsavedChanges(draft, form.getValues()),
    };

    const flushDraft = () => {
      clearTimeout(autosave.timer);
      if (autosave.wasChanged) void autosaveDraft();
    };
    const unsubscribe = form.subscribe({
      formState: { values: true },
      callback: ({ values }) => {
        if (hasUnsavedChanges(draft, values)) autosave.wasChanged = true;
        clearTimeout(autosave.timer);
        autosave.timer = setTimeout(flushDraft, DEBOUNCE_MS);
      },
    });
    const subscription = AppState.addEventListener('change', flushDraft);

    return () => {
      clearTimeout(autosave.timer);
      unsubscribe();
      subscription.remove();
    };
  }, [form, draft, isAutosaveEnabled]);

  return { saveDraft, discardDraft };
}
