import { MINUTE_MS } from '../../src/constants/time.js';
import { deleteEntry, findPhoto } from '../../src/store/journal.js';
import { deleteTrip, selectEntriesOf, selectTrips } from '../../src/store/trips.js';
import { change, removal } from '../fixtures/records.js';
import { createDice } from '../sync/support/dice.js';
import { fails, pass, phoneWorld } from './support/phones.js';

const world = phoneWorld();
let a, b;

// A wrote an entry with a photo. B has the entry, and has not shown the photo yet.
beforeEach(async () => {
  a = await world.newPhone({ user: 'ana' });
  await a.edit(change('profile', 'me'));
  await a.writeEntryWithNewPhoto('evening', 'first');
  b = await world.newPhone({ user: 'ana' });
});

const removeOn = (phone) => phone.run(deleteEntry(phone.record('journal', 'evening')));
const editOn = (phone, text = 'Edited') =>
  phone.writeEntry('evening', { text, photoId: phone.record('journal', 'evening').photoId });
const photoOn = (phone, id = 'evening') => phone.run(findPhoto(phone.record('journal', id).photoId));
const onServer = () => world.idsOf('ana', 'photos');

async function reconnect(...phones) {
  for (const phone of phones) await phone.setOnline(true);
  for (const phone of [a, b]) await phone.foreground();
}

test('a photo is fetched when shown, once, and then shows offline after a relaunch', async () => {
  await b.setOnline(false);
  expect(await photoOn(b)).toBeNull();
  await b.setOnline(true);
  await photoOn(b);
  b.online = false;
  await b.launch();
  expect(await photoOn(b)).toBe('photo:data of first');
  expect(b.disk.text()).not.toContain('data of');
});

test('a replaced photo leaves the server and both phones', async () => {
  await photoOn(b);
  await b.writeEntryWithNewPhoto('evening', 'second');
  await reconnect();
  expect(await photoOn(a)).toBe('photo:data of second');
  expect([onServer(), a.fileIds(), b.fileIds()]).toEqual(Array(3).fill(['second']));
  expect([...a.toasts, ...b.toasts]).toEqual([]);
});

test.each([0, -10])('a deleted entry takes its photo, on a clock that is %i minutes off', async (minutes) => {
  b.clockError = minutes * MINUTE_MS;
  await removeOn(b);
  await pass();
  expect(onServer()).toEqual([]);
  await reconnect();
  expect([a.idsOf('journal'), a.fileIds(), a.toasts, b.toasts].flat()).toEqual([]);
});

test('a draft keeps its photo through a relaunch, until it is discarded', async () => {
  await a.photoFiles.write('picked', 'data');
  await a.photoFiles.write('never-attached', 'data');
  await a.edit(change('drafts', 'unfinished', { photoId: 'picked' }));
  await a.launch();
  expect([a.fileIds(), onServer()]).toEqual([['first', 'picked'], ['first']]);
  await a.edit(removal('drafts', 'unfinished'));
  expect(a.fileIds()).toEqual(['first']);
});

describe('an entry deleted on one phone and edited offline on another', () => {
  beforeEach(() => b.setOnline(false));

  async function showOnB() {
    await b.setOnline(true);
    await photoOn(b);
    await b.setOnline(false);
  }
  async function expectKeptWithPhoto(text = 'Edited') {
    for (const phone of [a, b, await world.newPhone({ user: 'ana' })])
      expect([phone.record('journal', 'evening').text, await photoOn(phone)]).toEqual([
        text,
        'photo:data of first',
      ]);
  }

  test('stays deleted, photo and all, if the delete came later', async () => {
    await showOnB();
    await editOn(b);
    await removeOn(a);
    await reconnect(b);
    expect([onServer(), a.fileIds(), b.fileIds(), a.idsOf('journal'), b.idsOf('journal')].flat()).toEqual([]);
  });

  test('comes back with its photo if the edit came later', async () => {
    await showOnB();
    await removeOn(a);
    expect(onServer()).toEqual([]);
    await editOn(b);
    await reconnect(b);
    await expectKeptWithPhoto();
  });

  test('keeps a photo that only the server has, when the delete arrives after losing', async () => {
    await a.setOnline(false);
    await removeOn(a);
    await editOn(b);
    await reconnect(b, a);
    await expectKeptWithPhoto();
  });

  test('keeps the photo when the edit arrives between the other phone’s pull and push', async () => {
    await a.setOnline(false);
    await removeOn(a);
    await editOn(b);
    const release = a.holdReplies('pull');
    await a.setOnline(true);
    await b.setOnline(true);
    await release();
    await reconnect();
    await expectKeptWithPhoto();
  });

  test('keeps the photo when the edit wins on a slow clock', async () => {
    await showOnB();
    [a.clockError, b.clockError] = [-10 * MINUTE_MS, -20 * MINUTE_MS];
    await removeOn(a);
    await editOn(b);
    await editOn(b, 'Edited again');
    await reconnect(b);
    await expectKeptWithPhoto('Edited again');
  });

  test('the orphan clean-up spares a photo that came back just after its pull', async () => {
    await showOnB();
    const c = await world.newPhone({ user: 'ana' });
    await removeOn(c);
    a.trouble.push = fails;
    await a.foreground();
    a.trouble = {};

    await editOn(b);
    const release = a.holdReplies('pull');
    await a.foreground();
    await b.setOnline(true);
    await release();
    await reconnect();
    await expectKeptWithPhoto();
  });
});

test('an entry written offline in a trip that was deleted elsewhere stays in sight on both phones', async () => {
  await b.setOnline(false);
  await b.writeEntryWithNewPhoto('night-train', 'window');
  await a.run(deleteTrip('coast'));
  await reconnect(b);
  for (const phone of [a, b]) {
    expect(phone.select(selectTrips)).toMatchObject([{ id: 'coast', name: 'Recovered trip' }]);
    expect(phone.select(selectEntriesOf, 'coast')).toMatchObject([{ id: 'night-train' }]);
    expect(await photoOn(phone, 'night-train')).toBe('photo:data of window');
  }
  expect(onServer()).toEqual(['window']);
});

test.each(Array.from({ length: 20 }, (_, at) => at + 1))(
  'after random edits on two phones the server holds the winning save’s photo and no other: seed %i',
  async (seed) => {
    const pick = createDice(seed);
    b.clockError = pick([-10, 0, 10]) * MINUTE_MS;
    const anyTime = [
      (phone) => phone.writeEntryWithNewPhoto('evening', `taken-at-${Date.now()}`),
      (phone) => phone.setOnline(!phone.online),
      (phone) => phone.foreground(),
      (phone) => phone.launch(),
    ];
    const edit = (phone) =>
      editOn(
        phone,
        phone.fileIds().includes(phone.record('journal', 'evening').photoId) ? 'Edited' : 'Unseen',
      );
    for (let step = 0; step < 20; step += 1) {
      const phone = pick([a, b]);
      await pick(phone.record('journal', 'evening') ? [...anyTime, edit, edit, photoOn, removeOn] : anyTime)(
        phone,
      );
    }
    await reconnect(a, b);
    for (const phone of [a, b]) await phone.launch();

    const entry = a.record('journal', 'evening');
    expect(b.record('journal', 'evening')).toEqual(entry);
    expect([onServer(), a.fileIds(), b.fileIds()].flat().filter((id) => id !== entry?.photoId)).toEqual([]);
    // A phone that never fetched the photo can't bring it back.
    if (entry && entry.text !== 'Unseen') expect(onServer()).toEqual([entry.photoId]);
    expect([...a.toasts, ...b.toasts]).toEqual([]);
  },
);
