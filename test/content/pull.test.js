import { FieldValue, GeoPoint } from 'firebase-admin/firestore';
import { readCatalogue } from '../../scripts/lib/catalogue.js';
import { publishCatalogue } from '../../scripts/lib/publishCatalogue.js';
import { pullCatalogue } from '../../scripts/lib/pullCatalogue.js';
import { emptyDatabase, PROJECT } from './emulator.js';
import { HOBART, sampleWorkspace } from './workspace.js';

jest.setTimeout(60_000);

const files = sampleWorkspace();
const db = emptyDatabase(`${PROJECT}-pull`);
const cinema = db.doc('places/hobart-cinema');
const publish = () => publishCatalogue(db, { folder: files.folder });
const pull = (options) => pullCatalogue(db, { folder: files.folder, ...options });
const inFiles = (name, id) => readCatalogue(files.folder).catalogue[name].find((doc) => doc.id === id);

async function pullEverything() {
  expect(await pull()).toMatchObject({ left: [], problems: [] });
  expect(await publish()).toMatchObject({ kept: [] });
}

beforeEach(publish);

test.each([
  ['Unix', (text) => text],
  ['Windows', (text) => `\uFEFF${text.replaceAll('\n', '\r\n')}`],
])('only the edited lines of a %s file change', async (_, saved) => {
  const original = files.read(HOBART);
  files.write(HOBART, saved(original));
  const hours = [{ days: [6, 5], open: '20:00', close: '3:00' }];
  await cinema.update({ soloScore: 88, address: 'Pier: shed #4', hours, checkedAt: '2027-01-05' });
  await db.doc('places/hobart-wall').update({ localName: FieldValue.delete() });
  await db.doc('cities/hobart').update({ currency: 'NZD' });
  await pullEverything();
  const expected = original
    .replace('soloScore: 94', 'soloScore: 88')
    .replace('12 Wharf Street', '"Pier: shed #4"')
    .replace('Mon-Sat 09:00-23:30', 'Fri,Sat 20:00-03:00')
    .replace('empties late.\n', '$&    checkedAt: 2027-01-05\n')
    .replace('    localName: The Shed\n', '')
    .replace('tier: wanderer\n', '$&currency: NZD\n');
  expect(files.read(HOBART)).toBe(saved(expected));
});

test('text over several lines and records on one line are edited in place', async () => {
  const [city, interests] = [HOBART, 'interests.yaml'].map(files.read);
  await cinema.update({ whyAlone: 'Nobody talks.' });
  await db.doc('interests/cinema').update({ name: 'Film, old and new', order: 7 });
  await pullEverything();
  expect(files.read(HOBART)).toBe(city.replace(/>-\n.*\n.*/, 'Nobody talks.'));
  expect(files.read('interests.yaml')).toBe(
    interests.replace('Cinema, insiderOnly: false', '"Film, old and new", insiderOnly: false, order: 7'),
  );
});

test('records added, moved and deleted in the console are added, moved and deleted', async () => {
  const added = { ...inFiles('places', 'hobart-cinema'), id: 'Xy12', cityId: 'kingston' };
  await db.doc('cities/kingston').set({ ...inFiles('cities', 'hobart'), id: 'kingston', name: 'Kingston' });
  await db.doc('places/Xy12').set(added);
  await db.doc('meetups/hobart-chess').update({ cityId: 'kingston' });
  await db.doc('categories/food').set({ name: 'Food' });
  await cinema.delete();
  await pullEverything();
  expect(readCatalogue(files.folder).catalogue.places).toMatchObject([{ id: 'hobart-wall' }, added]);
  expect(inFiles('meetups', 'hobart-chess')).toMatchObject({ cityId: 'kingston', title: 'Chess night' });
  expect(files.read('categories.yaml')).toMatch(/}\n- { id: food, name: Food }\n$/);
  expect(files.read(HOBART)).toMatch(/# Reopened in a new hall.*# Winter dates differ/s);
});

test("one city's phrases and emergency numbers change without its neighbours'", async () => {
  await db.doc('phrases/perth-hello').update({ local: 'G’day' });
  await db.doc('phrases/perth-thanks').delete();
  await db.doc('phrases/Ab34').set({ cityId: 'perth', english: 'Afternoon', local: 'Arvo' });
  await db.doc('emergency/perth-general').update({ number: 112 });
  await pullEverything();

  const live = async (name, field) =>
    (await db.collection(name).where('cityId', '==', 'perth').get()).docs.map((doc) => doc.get(field));
  expect(await live('phrases', 'local')).toEqual(['Arvo', 'G’day']);
  expect(await live('phrases', 'language')).toEqual(['en-AU', 'en-AU']);
  expect(await live('emergency', 'number')).toEqual(['112']);
  expect(inFiles('phrases', 'hobart-hello').local).toBe('How ya going?');
  expect(inFiles('emergency', 'hobart-general').number).toBe('000');

  await db.doc('phrases/perth-hello').delete();
  await db.doc('phrases/perth-thanks').set({ cityId: 'perth', english: 'Thank you', local: 'Cheers' });
  await pullEverything();
  expect(await live('phrases', 'local')).toEqual(['Arvo', 'Cheers']);
});

test('edits to different fields merge, and one field changed on both sides waits for a choice', async () => {
  await cinema.update({ soloScore: 88, socialScore: 20 });
  files.replace(HOBART, 'soloScore: 94', 'soloScore: 90');
  files.replace(HOBART, 'costLevel: 2', 'costLevel: 3');
  expect((await pull()).left).toMatchObject([
    { reason: 'soloScore is "88" in the console and "90" in the files' },
  ]);
  expect(inFiles('places', cinema.id)).toMatchObject({ soloScore: 90, socialScore: 20, costLevel: 3 });
  await pull({ overwrite: true });
  await publish();
  expect((await cinema.get()).data()).toMatchObject({ soloScore: 88, socialScore: 20, costLevel: 3 });
});

test('an edit that the files cannot take is left, with the reason', async () => {
  files.replace(HOBART, 'Mill Lane', 'Kiln Lane');
  const before = files.read(HOBART);
  await db.doc('cities/perth').delete();
  await db.doc('meetups/hobart-chess').update({ cityId: 'atlantis' });
  await cinema.update({ lat: new GeoPoint(-42, 147) });
  await db.doc('places/hobart-wall').delete();
  expect((await pull()).left.map(({ reason }) => reason)).toEqual(
    ['delete cities/perth.yaml', 'names no city', 'cannot hold what is in lat', 'changed in the files'].map(
      expect.stringContaining,
    ),
  );
  expect(files.read(HOBART)).toBe(before);
});

test('an invalid edit is brought in and pointed out', async () => {
  await cinema.update({ soloScore: 880 });
  expect((await pull()).problems).toMatchObject([{ file: HOBART, record: cinema.id, field: 'soloScore' }]);
});
