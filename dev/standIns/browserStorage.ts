import { createStore, entries } from 'idb-keyval';

/** Persistent storage for a stand-in, so that a reload acts like a restart of the app. */
export interface BrowserStorage<Value> {
  /** Returns all entries, ordered by key. */
  readAll(): Promise<[IDBValidKey, Value][]>;
  /** Runs `operation` in one IndexedDB transaction, committed at once so that a reload keeps it. */
  write(operation: (objectStore: IDBObjectStore) => void): void;
}

export function openBrowserStorage<Value>(name: string): BrowserStorage<Value> {
  const withObjectStore = createStore(`tightset-${name}`, name);
  return {
    readAll: () => entries(withObjectStore),
    write: (operation) =>
      void withObjectStore('readwrite', (objectStore) => {
        operation(objectStore);
        objectStore.transaction.commit();
      }),
  };
}
