import { createStore, del, get, set } from 'idb-keyval';
import type { KeyValueStore } from './keyValueStore';

/**
 * IndexedDB, because a killed browser loses its last seconds of `localStorage`. Format 1 was kept in
 * `localStorage`, so a key that has not been written since is read from there.
 */
export function deviceValues(): KeyValueStore {
  const store = createStore('vertical-text-book-reader-records', 'values');
  return {
    getItem: async (key) => (await get<string>(key, store)) ?? localStorage.getItem(key),
    async setItem(key, value) {
      await set(key, value, store);
      localStorage.removeItem(key);
    },
    async removeItem(key) {
      localStorage.removeItem(key);
      await del(key, store);
    },
  };
}
