import { MINUTE_MS } from '../../src/constants/time.js';
import { change, changes, removal } from '../fixtures/records.js';
import { emulatorServer } from './support/emulator.js';
import { onServer, openPhone } from './support/phone.js';
import { createServer } from './support/server.js';

const TEN_O_CLOCK = Date.UTC(2027, 2, 16, 10);

describe.each([
  ['in memory', createServer],
  ['against the emulator and the rules', () => emulatorServer('sync-engine')],
])('%s', (_, openServer) => {
  const server = openServer();
  let users = 0;
  let uid, time, a, b;

  beforeEach(async () => {
    uid = `user-${(users += 1)}`;
    time = TEN_O_CLOCK;
    [a, b] = await Promise.all([1, 2].map(() => openPhone(server, uid, { now: () => time })));
  });

  const entry = (text) => change('journal', 'one', { text });
  async function syncInOrder(...phones) {
    for (const phone of phones) await phone.sync();
  }
  const everywhere = async (path) => [a.held[path], b.held[path], (await onServer(server, uid))[path]];

  test('an edit made offline at 10:00 does not revive what was deleted at 10:05', async () => {
    time -= 60 * MINUTE_MS;
    await a.edit(entry('first'));
    await syncInOrder(a, b);
    time = TEN_O_CLOCK;
    await b.edit(entry('edited offline'));
    time += 5 * MINUTE_MS;
    await a.edit(removal('journal', 'one'));
    await syncInOrder(a, b, a);
    expect(await everywhere('journal/one')).toEqual(
      Array(3).fill({ id: 'one', deleted: true, updatedAt: time }),
    );
  });

  test('an edit on a slow clock still replaces the version that it was made from', async () => {
    await a.edit(entry('first'));
    await syncInOrder(a, b);
    time -= 10 * MINUTE_MS;
    await b.edit(entry('second'));
    await syncInOrder(b, a);
    expect(await everywhere('journal/one')).toMatchObject(Array(3).fill({ text: 'second' }));
  });

  test('the loser of a race adopts the winner, and sends the rest of its batch', async () => {
    await a.edit(entry('older'), change('trips', 'mine'));
    time += 1;
    await b.edit(entry('newer'));
    a.beforePush(b.sync);
    expect(await a.sync()).toEqual({ refused: 0 });
    expect(a.held['journal/one'].text).toBe('newer');
    expect(Object.keys(a.held).sort()).toEqual(['journal/one', 'trips/mine']);
    expect(await onServer(server, uid)).toEqual(a.held);
  });

  test('an edit made while its record is being sent goes with the next pass', async () => {
    await a.edit(entry('first'));
    a.beforePush(() => a.edit(entry('second')));
    await a.sync();
    expect(a.unsynced).toBe(1);
    await syncInOrder(a, b);
    expect(b.held['journal/one'].text).toBe('second');
  });

  test('uploads go in batches of 100, and photos one at a time', async () => {
    const photos = changes('photos', 2);
    for (const { record } of photos) await a.photoFiles.write(record.id, 'cGhvdG8=');
    await a.edit(photos, changes('saved', 120), removal('photos', 'old'));
    await a.sync();
    expect([a.pushSizes(), a.unsynced]).toEqual([[100, 21, 1, 1], 0]);
  });

  test('a pull pages past records that share one server time', async () => {
    expect(await server.cloudFor(uid).push(changes('saved', 230, { updatedAt: 1 }))).toBe(true);
    await b.sync();
    const pages = b.requests.filter(({ args }) => args[0] === 'saved').map(({ reply }) => reply);
    expect(pages.map(({ records }) => records.length)).toEqual([200, 30]);
    expect(pages[1].cursor).toEqual({ ...pages[0].cursor, id: 'saved-99' });
    expect(Object.keys(b.held)).toHaveLength(230);
  });

  test('one refused record never blocks the rest, is never dropped, and goes once corrected', async () => {
    await a.edit(change('expenses', 'bad', { amount: 0 }), changes('expenses', 12));
    expect(await a.sync()).toEqual({ refused: 1 });
    expect(Object.keys(await onServer(server, uid))).toHaveLength(12);

    await a.restart();
    expect([await a.sync(), a.held['expenses/bad'].amount]).toEqual([{ refused: 1 }, 0]);
    await a.edit(change('expenses', 'bad'));
    expect(await a.sync()).toEqual({ refused: 0 });
    expect(await onServer(server, uid)).toEqual(a.held);
  });

  test('a photo whose file cannot be read holds up no other', async () => {
    a.photoFiles.read = async (id) => (id === 'good' ? 'cGhvdG8=' : Promise.reject(new Error('I/O error')));
    await a.edit(change('photos', 'bad'), change('photos', 'good'));
    expect(await a.sync()).toEqual({ refused: 1 });
    expect(await server.cloudFor(uid).fetchPhoto('good')).toBe('cGhvdG8=');
  });

  test('drafts and the app’s own notes never leave the phone', async () => {
    await a.edit(change('drafts', 'one', { text: 'unfinished' }), change('notes', 'entitlement'));
    await a.sync();
    expect([a.pushSizes(), a.unsynced]).toEqual([[], 0]);
  });
});
