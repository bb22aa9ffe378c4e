// Three phones of one account, living through a random day on a bad network.
import { MINUTE_MS } from '../../../src/constants/time.js';
import { createTurns } from '../../../src/utils/promises.js';
import { change, removal } from '../../fixtures/records.js';
import { createDice, weighted } from './dice.js';
import { onServer, openPhone } from './phone.js';

const STEPS = 40;
const CLOCK_ERRORS = [-10 * MINUTE_MS, 0, 10 * MINUTE_MS];
const PAUSES = [0, 0, 1, 300, 5000, 40_000, 5 * MINUTE_MS, 10 * MINUTE_MS, 25 * MINUTE_MS];
const COMMIT_TIMES = [0, 0, 0, 400, 20_000];
const ACTIONS = weighted({ edit: 8, remove: 3, sync: 7, restart: 2 });
const MISHAPS = { dropped: 1, replyLost: 1, arrivesLater: 1, slowThere: 2, slowBack: 2 };
// A pass needs all five pulls before it pushes, so they mostly get through.
const READ_FATES = weighted({ ...MISHAPS, answered: 50 });
const PUSH_FATES = weighted({ ...MISHAPS, answered: 3, overtaken: 4 });

// Few records, so that the phones keep meeting on them. Each edit's text is its own.
const EDITS = [
  (serial) => change('profile', 'me', { interestIds: [`edit-${serial}`] }),
  (serial) => change('trips', 'a', { name: `edit ${serial}` }),
  (serial) => change('saved', 'a', { name: `edit ${serial}` }),
  ...['a', 'b', 'c'].map((id) => (serial) => change('expenses', id, { note: `edit ${serial}` })),
  ...['a', 'b'].map((id) => (serial) => change('journal', id, { text: `edit ${serial}` })),
];

/** `serverFor(now)` gives the server. Gives the end state, every edit made, and what happened. */
export async function runSchedule(seed, serverFor) {
  const pick = createDice(seed);
  const uid = `seed-${seed}`;
  let time = Date.UTC(2027, 2, 16);
  const server = serverFor(() => time);
  const phones = await Promise.all(
    CLOCK_ERRORS.map((error) => openPhone(server, uid, { now: () => time + error })),
  );
  const syncing = new Set();
  const edits = [];
  const underWay = [];
  const happened = new Set();

  function choose(names) {
    const name = pick(names);
    happened.add(name);
    return name;
  }

  async function make(phone, wanted) {
    await phone.edit(wanted);
    edits.push({ ...phone.edits.at(-1), wanted: wanted.record, time });
  }

  const actions = {
    edit: (phone) => make(phone, pick(EDITS)(edits.length)),
    remove(phone) {
      const { kind, record } = pick(EDITS.slice(1))();
      return make(phone, removal(kind, record.id));
    },
    restart: (phone) => phone.restart(),
    async sync(phone) {
      if (syncing.has(phone)) return;
      syncing.add(phone);
      await phone.sync().catch((error) => {
        if (!['no answer', 'killed'].includes((error.cause ?? error).message)) throw error;
      });
      // A killed pass may still have requests in line.
      await phone.inTurn(() => syncing.delete(phone));
    },
  };

  async function step() {
    time += pick(PAUSES);
    if (pick([true, false, false])) await underWay.shift()?.();
    await actions[choose(ACTIONS)](pick(phones));
  }

  async function travel(call, name) {
    const fate = choose(name === 'push' ? PUSH_FATES : READ_FATES);
    const tookMs = pick(COMMIT_TIMES);
    const send = () => call({ tookMs });
    if (fate === 'arrivesLater') underWay.push(send);
    if (fate === 'dropped' || fate === 'arrivesLater') throw new Error('no answer');
    if (fate === 'slowThere') await step();
    if (fate === 'overtaken') for (const phone of phones) await actions.sync(phone);
    const reply = await send();
    if (fate === 'slowBack') await step();
    if (fate === 'replyLost') throw new Error('no answer');
    return reply;
  }

  for (const phone of phones) {
    // One request at a time, so that a seed plays out the same way whatever the server's speed.
    phone.inTurn = createTurns();
    phone.network = (call, name) => phone.inTurn(() => travel(call, name));
  }
  for (let count = 0; count < STEPS; count += 1) await step();

  for (const send of underWay) await send();
  for (const phone of phones) phone.network = (call) => call();
  for (const phone of [...phones, ...phones]) {
    time += MINUTE_MS;
    await phone.sync();
  }
  const inMemory = phones.map(({ held }) => held);
  for (const phone of phones) await phone.restart();
  if (phones.some(({ requests }) => requests.some(({ reply }) => reply === false))) happened.add('lostRace');

  return {
    edits,
    happened,
    stored: await onServer(server, uid),
    copies: [...inMemory, ...phones.map(({ held }) => held)],
    unsynced: phones.map(({ unsynced }) => unsynced),
  };
}

export const EVENTS = new Set([...ACTIONS, ...PUSH_FATES, 'lostRace']);
