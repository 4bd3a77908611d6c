/** A storage service whose contents are the `entries` map. */
export function createMemoryStorage() {
  const entries = new Map();
  return {
    entries,
    getItem: async key => entries.get(key) ?? null,
    setItems: async pairs =>
      pairs.forEach(([key, value]) => entries.set(key, value)),
    removeItems: async keys => keys.forEach(key => entries.delete(key)),
    getAllKeys: async () => [...entries.keys()],
  };
}
