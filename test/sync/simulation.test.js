import { MINUTE_MS } from '../../src/constants/time.js';
import { chunks, groupBy } from '../../src/utils/collections.js';
import { emulatorServer } from './support/emulator.js';
import { pathOf } from './support/phone.js';
import { EVENTS, runSchedule } from './support/schedule.js';
import { createServer } from './support/server.js';

const SEEDS = Array.from({ length: Number(process.env.SCHEDULES ?? 200) }, (_, at) => at + 1);

// From the slowest clock to the fastest, and a millisecond for each edit that stepped past another.
const CLOCK_SPREAD_MS = 20 * MINUTE_MS + 100;

function expectNothingLost(seed, { stored, copies, unsynced, edits }) {
  expect({ seed, unsynced, copies }).toEqual({ seed, unsynced: [0, 0, 0], copies: copies.map(() => stored) });

  const byRecord = groupBy(edits, pathOf);
  expect(Object.keys(stored).sort()).toEqual([...byRecord.keys()].sort());
  for (const [path, rivals] of byRecord) {
    const newest = Math.max(...rivals.map(({ record }) => record.updatedAt));
    const lastTime = rivals.at(-1).time;
    // Stamps come from the code under test, so they are checked against real time and real order too.
    const deserving = rivals.filter(
      ({ record, time }) => record.updatedAt === newest && lastTime - time <= CLOCK_SPREAD_MS,
    );
    expect(deserving.map(({ wanted }) => ({ seed, ...wanted, updatedAt: newest }))).toContainEqual({
      seed,
      ...stored[path],
    });
    expect(rivals.filter(({ record, replaced }) => record.updatedAt <= replaced?.updatedAt)).toEqual([]);
  }
}

async function expectAllToHold(seeds, serverFor) {
  const happened = new Set();
  for (const seed of seeds) {
    const outcome = await runSchedule(seed, serverFor);
    expectNothingLost(seed, outcome);
    outcome.happened.forEach((event) => happened.add(event));
  }
  expect(happened).toEqual(EVENTS);
}

describe('in memory', () => {
  test.each(chunks(SEEDS, 100).map((seeds) => ({ first: seeds[0], last: seeds.at(-1), seeds })))(
    'three phones and the server end equal, with every newest edit: schedules $first to $last',
    ({ seeds }) => expectAllToHold(seeds, (now) => createServer({ now })),
  );
});

describe('against the emulator and the rules', () => {
  const emulator = emulatorServer('sync-simulation');

  test(
    'three phones and the server end equal, with every newest edit',
    () => expectAllToHold([1, 2, 3], () => emulator),
    3 * MINUTE_MS,
  );
});
