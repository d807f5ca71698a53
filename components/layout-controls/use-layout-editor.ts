import { useRef, useState } from 'react';

import { useSaveLayout } from '@/lib/data/mutations';
import type { Layout } from '@/lib/layout';

const MAX_UNDO_COUNT = 50;

type History = { current: Layout; past: Layout[] };

/** Holds the layout being edited and its undo history. Every change is saved at once. */
export function useLayoutEditor(initialLayout: Layout) {
  const saveLayout = useSaveLayout();
  const [history, setHistory] = useState<History>({ current: initialLayout, past: [] });
  // Two gestures can end before the next render, and the second must build on the first.
  const latestHistory = useRef(history);

  const commitHistory = (nextHistory: History) => {
    latestHistory.current = nextHistory;
    setHistory(nextHistory);
    saveLayout(nextHistory.current);
  };

  const updateLayout = (update: (layout: Layout) => Layout) => {
    const { current, past } = latestHistory.current;
    const next = update(current);
    if (JSON.stringify(next) === JSON.stringify(current)) return;
    commitHistory({ current: next, past: [...past, current].slice(-MAX_UNDO_COUNT) });
  };

  const undoChange = () => {
    const { past } = latestHistory.current;
    const previous = past.at(-1);
    if (previous) commitHistory({ current: previous, past: past.slice(0, -1) });
  };

  return { layout: history.current, canUndo: history.past.length > 0, updateLayout, undoChange };
}
