// Firestore in memory. test/sync/engine.test.js holds it and the emulator to the same behaviour.
const PAGE_SIZE = 200;

const order = (a, b) =>
  a.seconds - b.seconds || a.nanoseconds - b.nanoseconds || (a.id > b.id) - (a.id < b.id);

export function createServer({ now = () => Date.now() } = {}) {
  const collections = new Map();
  function collection(uid, kind) {
    const path = `${uid}/${kind}`;
    if (!collections.has(path)) collections.set(path, new Map());
    return collections.get(path);
  }

  // Of the shapes, only what the tests get refused on purpose: an amount of zero, a photo without data.
  const isValid = ({ kind, record, data }) =>
    record.deleted || (kind === 'photos' ? Boolean(data) : record.amount !== 0);

  function cloudFor(uid, photoFiles) {
    const stored = (kind, id) => collection(uid, kind).get(id);
    return {
      fetch: async (kind, id) => stored(kind, id)?.record ?? null,
      fetchPhoto: async (id) => stored('photos', id)?.data ?? null,

      async pull(kind, cursor) {
        const page = [...collection(uid, kind).values()]
          .filter(({ place }) => !cursor || order(place, cursor) > 0)
          .sort((a, b) => order(a.place, b.place))
          .slice(0, PAGE_SIZE);
        const records = page.map(({ record }) => record);
        if (kind === 'profile') return { records };
        return { records, cursor: page.at(-1)?.place ?? null, hasMore: page.length === PAGE_SIZE };
      },

      /** As in Firestore, a write is stamped when its request began, `tookMs` before it can be read. */
      async push(changes, { tookMs = 0 } = {}) {
        const sent = [];
        for (const { kind, record } of changes) {
          const data =
            kind === 'photos' && !record.deleted ? await photoFiles.read(record.id).catch(() => null) : null;
          sent.push({ kind, record: { ...record }, data });
        }
        const isNewer = ({ kind, record }) =>
          record.updatedAt > (stored(kind, record.id)?.record.updatedAt ?? 0);
        if (!sent.every((one) => isNewer(one) && isValid(one))) return false;
        const began = now() - tookMs;
        const time = { seconds: Math.floor(began / 1000), nanoseconds: (began % 1000) * 1e6 };
        for (const one of sent)
          collection(uid, one.kind).set(one.record.id, { ...one, place: { ...time, id: one.record.id } });
        return true;
      },
    };
  }

  return {
    cloudFor,
    /** The ids of an account's records of one kind, without the deleted ones. */
    idsOf: (uid, kind) =>
      [...collection(uid, kind).values()].flatMap(({ record }) => (record.deleted ? [] : record.id)).sort(),
  };
}

/** The same service, with each call going through `around(call, name, args)`. */
export const intercepted = (service, around) =>
  Object.fromEntries(
    Object.entries(service).map(([name, method]) => [
      name,
      (...args) => around((...extra) => method(...args, ...extra), name, args),
    ]),
  );
