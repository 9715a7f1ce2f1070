/** AsyncStorage's own mock is a singleton, and tests need one storage per simulated device. */
export function createFakeKeyValueStorage(entries = new Map()) {
  const writtenKeys = [];
  let areWritesFailing = false;

  async function multiSet(pairs) {
    if (areWritesFailing) throw new Error('database or disk is full (code 13 SQLITE_FULL)');
    for (const [key, value] of pairs) {
      entries.set(key, value);
      writtenKeys.push(key);
    }
  }

  async function multiRemove(keys) {
    keys.forEach((key) => entries.delete(key));
  }

  return {
    getAllKeys: async () => [...entries.keys()].sort(),
    getItem: async (key) => entries.get(key) ?? null,
    multiGet: async (keys) => keys.map((key) => [key, entries.get(key) ?? null]),
    setItem: (key, value) => multiSet([[key, value]]),
    multiSet,
    removeItem: (key) => multiRemove([key]),
    multiRemove,

    entries,
    writtenKeys,
    failWrites(isFailing = true) {
      areWritesFailing = isFailing;
    },
  };
}
