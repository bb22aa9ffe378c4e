import { failure } from '../utils/failures.js';

const PREFIX = 'onefarer/';

/** Stamped on every stored value. A change of shape raises it and migrates in `decode`. */
const FORMAT = 1;

function decode(text) {
  try {
    const { format, value } = JSON.parse(text);
    return format === FORMAT ? value : undefined;
  } catch {
    return undefined;
  }
}

async function failingAs(code, work) {
  try {
    return await work();
  } catch (cause) {
    throw failure(code, cause);
  }
}

/** Versioned JSON on top of AsyncStorage. A failed read is an error, never "empty". */
export function createStorage(asyncStorage) {
  const full = (key) => PREFIX + key;
  const readTexts = async (keys) =>
    new Map(keys.length ? await failingAs('storage/read', () => asyncStorage.multiGet(keys.map(full))) : []);
  const writeTexts = async (pairs) => {
    if (pairs.length) await failingAs('storage/write', () => asyncStorage.multiSet(pairs));
  };
  const remove = async (keys) => {
    if (keys.length) await failingAs('storage/write', () => asyncStorage.multiRemove(keys.map(full)));
  };

  return {
    async keys(start) {
      const all = await failingAs('storage/read', () => asyncStorage.getAllKeys());
      return all.filter((key) => key.startsWith(full(start))).map((key) => key.slice(PREFIX.length));
    },

    /** A value for each key: undefined where it is missing or damaged. */
    async read(keys) {
      const texts = await readTexts(keys);
      return keys.map((key) => decode(texts.get(full(key))));
    },

    /** The stored texts as they are, damaged or not. */
    readRaw: async (keys) => [...(await readTexts(keys)).values()],

    write: (entries) =>
      writeTexts(entries.map(([key, value]) => [full(key), JSON.stringify({ format: FORMAT, value })])),

    /** Gives damaged values another key, byte for byte. */
    async move(keys, rename) {
      const texts = await readTexts(keys);
      await writeTexts(keys.map((key) => [full(rename(key)), texts.get(full(key)) ?? '']));
      await remove(keys);
    },

    remove,
  };
}
