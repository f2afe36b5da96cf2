import {createStore} from 'zustand';

/** Returns a store of plain values that is saved under `key` on every setState. */
export function createPersistentStore(keyValueStore, key, defaults) {
  const store = createStore(() => ({
    ...defaults,
    ...keyValueStore.getItem(key),
  }));
  store.subscribe((state) => keyValueStore.setItem(key, state));
  return store;
}
