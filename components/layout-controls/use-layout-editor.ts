import { useRef, useState } from 'react';

import { useSaveLayout } from '@/lib/data/mutations';
import type { Layout } from '@/lib/layout';

const MAX_UNDO_COUNT = 50;

type History = { current: Layout; past: Layout[] };

/**
 * Holds the layout being edited and its undo history, and saves every change at once. Until the
 * first change it follows `storedLayout`, which a retried write can still update.
 */
export function useLayoutEditor(storedLayout: Layout) {
  const saveLayout = useSaveLayout();
  const [history, setHistory] = useState<History | null>(null);
  // Two gestures can end before the next render, and the second must build on the first.
  const latestHistory = useRef(history);

  const commitHistory = (nextHistory: History) => {
    latestHistory.current = nextHistory;
    setHistory(nextHistory);
    saveLayout(nextHistory.current);
  };

  const updateLayout = (update: (layout: Layout) => Layout) => {
    const { current, past } = latestHistory.current ?? { current: storedLayout, past: [] };
    const next = update(current);
    if (JSON.stringify(next) === JSON.stringify(current)) return;
    commitHistory({ current: next, past: [...past, current].slice(-MAX_UNDO_COUNT) });
  };

  const undoChange = () => {
    const past = latestHistory.current?.past ?? [];
    const previous = past.at(-1);
    if (previous) commitHistory({ current: previous, past: past.slice(0, -1) });
  };

  return {
    layout: history?.current ?? storedLayout,
    canUndo: Boolean(history?.past.length),
    updateLayout,
    undoChange,
  };
}
