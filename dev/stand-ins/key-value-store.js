function createMemoryStorage() {
  const items = new Map();
  return {
    getItem: (key) => items.get(key),
    setItem: (key, text) => items.set(key, text),
    removeItem: (key) => items.delete(key),
  };
}

/** The `keyValueStore` service over a Web Storage object, or in memory. */
export function createKeyValueStore({
  storage = createMemoryStorage(),
  prefix = '',
} = {}) {
  return {
    getItem: (key) => JSON.parse(storage.getItem(prefix + key) ?? 'null'),
    setItem: (key, value) =>
      storage.setItem(prefix + key, JSON.stringify(value)),
    removeItem: (key) => storage.removeItem(prefix + key),
  };
}
