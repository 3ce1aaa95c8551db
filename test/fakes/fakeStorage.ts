export function createFakeStorage(initialItems = {}) {
  const items = new Map(Object.entries(initialItems));
  return {
    items,
    getAllKeys: async () => [...items.keys()],
    getItem: async key => items.get(key) ?? null,
    getMany: async keys =>
      Object.fromEntries(keys.map(key => [key, items.get(key) ?? null])),
    setItem: async (key, value) => {
      items.set(key, value);
    },
    removeMany: async keys => keys.forEach(key => items.delete(key)),
  };
}
