import { Timestamp } from 'firebase-admin/firestore';
import { readCatalogue } from '../../scripts/lib/catalogue.js';
import { publishCatalogue } from '../../scripts/lib/publishCatalogue.js';
import { emptyDatabase, PROJECT } from './emulator.js';
import { HOBART, sampleWorkspace } from './workspace.js';

jest.setTimeout(60_000);

const files = sampleWorkspace();
const db = emptyDatabase(PROJECT);
const cinema = db.doc('places/hobart-cinema');
const stored = async (path) => (await db.doc(path).get()).data();
const publish = (options) => publishCatalogue(db, { folder: files.folder, ...options });
const run = (command, ...args) => files.run(command, ['--project', PROJECT, ...args]);

test('publish, an edit in the console, pull, publish', async () => {
  expect(await run('publish')).toMatchObject({
    status: 0,
    stdout: `Catalogue: 22 to add, 0 to change, 0 to remove.\nPublished to ${PROJECT}.\n`,
  });
  const [place] = readCatalogue(files.folder).catalogue.places;
  expect(await stored(cinema.path)).toEqual({ ...place, updatedAt: expect.any(Timestamp) });

  await cinema.update({ soloScore: 88 });
  expect((await run('publish')).stdout).toMatch(
    /left as they are.*\n {2}places\/hobart-cinema \(soloScore\)/,
  );
  expect(await run('pull')).toMatchObject({ status: 0, stdout: 'Pulled places/hobart-cinema (soloScore)\n' });
  expect((await run('publish')).stdout).toBe('Catalogue: nothing to publish.\n');

  files.replace(HOBART, 'soloScore: 88', 'soloScore: 94');
  expect((await run('publish')).stdout).toContain('~ places/hobart-cinema (soloScore)');
  expect(await stored(cinema.path)).toMatchObject({ soloScore: 94 });
});

test('--dry-run lists every record and writes none', async () => {
  expect((await run('publish', '--dry-run')).stdout.match(/^ {2}\+ /gm)).toHaveLength(22);
  expect(await db.listCollections()).toEqual([]);
});

describe('once published', () => {
  beforeEach(() => publish());

  test('only what differs is written', async () => {
    const before = await cinema.get();
    files.replace(HOBART, '    localName: The Shed\n', '');
    files.replace(HOBART, 'id: hobart-chess', 'id: hobart-go');
    const { changes } = await publish();
    expect(changes).toMatchObject([
      { action: 'remove', path: 'meetups/hobart-chess' },
      { action: 'add', path: 'meetups/hobart-go' },
      { action: 'change', path: 'places/hobart-wall', fields: ['localName'] },
    ]);
    expect((await db.collection('meetups').get()).docs.map(({ id }) => id)).toEqual(['hobart-go']);
    expect(await stored('places/hobart-wall')).not.toHaveProperty('localName');
    expect((await cinema.get()).updateTime).toEqual(before.updateTime);
    expect(await publish()).toMatchObject({ changes: [], kept: [] });
  });

  test('an invalid record stops it, rather than counting as removed', async () => {
    files.replace(HOBART, 'soloScore: 94', 'soloScore: high');
    await expect(publish()).rejects.toThrow('hobart-cinema: soloScore: must be a whole number');
    expect(await stored(cinema.path)).toMatchObject({ soloScore: 94 });
  });

  test('what was changed, added or deleted in the console stays so while the rest is published', async () => {
    await cinema.update({ soloScore: 88 });
    await db.doc('categories/food').set({ name: 'Food' });
    await db.doc('meetups/hobart-chess').delete();
    files.replace(HOBART, 'Mill Lane', 'Kiln Lane');
    const { changes, kept } = await publish();
    expect(changes).toMatchObject([{ path: 'places/hobart-wall' }]);
    expect(await Promise.all(kept.map(({ path }) => stored(path)))).toMatchObject([
      { name: 'Food' },
      undefined,
      { soloScore: 88 },
    ]);
  });

  test('a record changed on both sides stops it until told to overwrite', async () => {
    await cinema.update({ soloScore: 88 });
    files.replace(HOBART, 'soloScore: 94', 'soloScore: 90');
    await expect(publish()).rejects.toThrow('places/hobart-cinema (soloScore)');
    expect(await stored(cinema.path)).toMatchObject({ soloScore: 88 });
    await publish({ overwrite: true });
    expect(await stored(cinema.path)).toMatchObject({ soloScore: 90 });
  });

  test('an edit made while the plan awaits confirmation survives', async () => {
    files.replace(HOBART, 'soloScore: 94', 'soloScore: 90');
    const approve = () => cinema.update({ socialScore: 20 });
    await expect(publish({ approve })).rejects.toThrow('Not everything was written');
    expect(await stored(cinema.path)).toMatchObject({ soloScore: 94, socialScore: 20 });
  });
});
