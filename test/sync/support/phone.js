import { RECORD_KINDS } from '../../../src/constants/records.js';
import { createRecords } from '../../../src/services/records/index.js';
import { createStorage } from '../../../src/services/storage.js';
import { createDisk, createPhotoFiles } from './device.js';
import { intercepted } from './server.js';

export const pathOf = ({ kind, record }) => `${kind}/${record.id}`;

/** The real records service on a phone in memory. Every request goes through `phone.network`. */
export async function openPhone(server, owner, { disk = createDisk(), now = () => Date.now() } = {}) {
  let records;
  let run = 0;

  const phone = {
    disk,
    photoFiles: createPhotoFiles(),
    network: (call) => call(),
    requests: [],
    /** What the app has been told, by `kind/id`, tombstones included and its own notes left out. */
    held: {},
    /** Each edit made here, with the version that it replaced. */
    edits: [],

    /** Opens the records afresh. As after a kill, whatever the last run still had in flight stops. */
    async restart(nextOwner = owner) {
      owner = nextOwner;
      const thisRun = (run += 1);
      const whileAlive = (call) => (run === thisRun ? call() : Promise.reject(new Error('killed')));
      const { getAllKeys, multiGet, multiSet, multiRemove } = disk;
      records = createRecords({
        now,
        storage: createStorage(intercepted({ getAllKeys, multiGet, multiSet, multiRemove }, whileAlive)),
        cloudFor: (uid) =>
          intercepted(server.cloudFor(uid, phone.photoFiles), async (call, name, args) => {
            const reply = await whileAlive(() => phone.network(call, name, args));
            phone.requests.push({ name, args, reply });
            return reply;
          }),
      });
      function hear({ changes, unsynced }) {
        for (const one of changes) if (one.kind !== 'notes') phone.held[pathOf(one)] = one.record;
        phone.unsynced = unsynced;
      }
      const opened = await records.open(owner, (news) => {
        if (run !== thisRun) return;
        for (const one of news.changes)
          if (one.unsynced) phone.edits.push({ ...one, replaced: phone.held[pathOf(one)] });
        hear(news);
      });
      phone.held = {};
      phone.damaged = opened.damaged;
      hear(opened);
    },

    edit: (...changes) => records.edit(changes.flat()),
    sync: () => records.sync(owner),
    erase: () => records.erase(owner),
    pushSizes: () => phone.requests.filter(({ name }) => name === 'push').map(({ args }) => args[0].length),

    /** Runs `work` once, just before the first push that passes `test` is sent. */
    beforePush(work, test = () => true) {
      phone.network = async (call, name, [rows]) => {
        if (name !== 'push' || !test(rows)) return call();
        phone.network = (next) => next();
        await work();
        return call();
      };
    },
  };
  await phone.restart();
  return phone;
}

/** An account's records of every pulled kind, by `kind/id`, straight from the server. */
export async function onServer(server, uid) {
  const found = {};
  for (const kind of Object.keys(RECORD_KINDS).filter((name) => RECORD_KINDS[name].pulled)) {
    let page = { hasMore: true };
    while (page.hasMore) {
      page = await server.cloudFor(uid).pull(kind, page.cursor);
      for (const record of page.records) found[pathOf({ kind, record })] = record;
    }
  }
  return found;
}
