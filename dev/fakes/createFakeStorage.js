/** Returns the calls of an async-storage database over the Map `entries`. */
function createFakeDatabase(entries) {
  return {
    async getMany(keys) {
      return Object.fromEntries(
        keys.map(key => [key, entries.get(key) ?? null]),
      );
    },
    async setMany(values) {
      Object.entries(values).forEach(([key, value]) => entries.set(key, value));
    },
    async removeMany(keys) {
      keys.forEach(key => entries.delete(key));
    },
    async getAllKeys() {
      return [...entries.keys()];
    },
  };
}

export function createFakeStorage() {
  const entries = { ledger: new Map(), userData: new Map() };
  const storage = {
    ledger: createFakeDatabase(entries.ledger),
    userData: createFakeDatabase(entries.userData),
  };
  return { storage, controls: { entries } };
}
