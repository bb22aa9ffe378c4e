// A phone's storage, in memory.

/** AsyncStorage at its least forgiving: a write of many keys can stop after any one of them. */
export function createDisk(entries = []) {
  const rows = new Map(entries);
  const disk = {
    rows,
    full: false,
    unreadable: false,
    /** How many more keys change before the app is killed. */
    changesLeft: Infinity,
    touched: 0,

    getAllKeys: async () => read([...rows.keys()]),
    multiGet: async (keys) => read(keys.map((key) => [key, rows.get(key) ?? null])),
    async multiSet(pairs) {
      if (disk.full) throw new Error('database or disk is full');
      for (const [key, text] of pairs) alter(() => rows.set(key, text));
    },
    async multiRemove(keys) {
      for (const key of keys) alter(() => rows.delete(key));
    },

    /** Cuts off the end of the value under a key of the app's. */
    damage: (key) => rows.set(`onefarer/${key}`, rows.get(`onefarer/${key}`).slice(0, -9)),
    keysUnder: (start) => [...rows.keys()].filter((key) => key.startsWith(`onefarer/${start}`)),
    text: () => JSON.stringify([...rows]),
  };

  function read(found) {
    if (disk.unreadable) throw new Error('disk I/O error');
    disk.touched += found.length;
    return found;
  }
  function alter(change) {
    if (disk.changesLeft === 0) throw new Error('killed');
    disk.changesLeft -= 1;
    disk.touched += 1;
    change();
  }
  return disk;
}

export function createPhotoFiles(entries = []) {
  const files = new Map(entries);
  return {
    files,
    write: async (id, data) => void files.set(id, data),
    read: async (id) => files.get(id) ?? null,
    uri: async (id) => (files.has(id) ? `photo:${files.get(id)}` : null),
    ids: async () => [...files.keys()],
    async remove(id) {
      if (!files.delete(id)) throw new Error('no such file');
    },
  };
}
