/** An in-memory `KeyValueStorage`. */
export function createMemoryStorage() {
  const values = new Map();
  return {
    getString: (key) => values.get(key),
    set: (key, value) => void values.set(key, value),
    remove: (key) => void values.delete(key),
    getAllKeys: () => [...values.keys()],
  };
}
