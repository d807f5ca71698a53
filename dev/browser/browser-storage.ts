import type { KeyValueStorage } from '@/lib/services/types';

/** Stores values in localStorage under `namespace`. `createEntries` runs on the first visit only. */
export function createBrowserStorage(
  namespace: string,
  createEntries: () => Record<string, string>,
): KeyValueStorage {
  const prefix = `${namespace}/`;

  if (localStorage.getItem(namespace) === null) {
    // Only one scenario is kept, because a large notebook fills much of the browser's quota.
    localStorage.clear();
    Object.entries(createEntries()).forEach(([key, value]) =>
      localStorage.setItem(prefix + key, value),
    );
    localStorage.setItem(namespace, 'seeded');
  }

  return {
    getItem: async (key) => localStorage.getItem(prefix + key),
    setItem: async (key, value) => localStorage.setItem(prefix + key, value),
    removeItem: async (key) => localStorage.removeItem(prefix + key),
    getAllKeys: async () =>
      Object.keys(localStorage)
        .filter((key) => key.startsWith(prefix))
        .map((key) => key.slice(prefix.length)),
  };
}
