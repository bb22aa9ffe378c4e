// format-1.json is what the first release leaves on a phone. Never edit it: later releases must open it.
import { selectUser } from '../../src/store/account.js';
import { selectBudget } from '../../src/store/budget.js';
import { selectCityContent } from '../../src/store/catalogue.js';
import { findPhoto } from '../../src/store/journal.js';
import { selectAgenda } from '../../src/store/meetups.js';
import { selectPlanNames } from '../../src/store/plans.js';
import { selectAppearance } from '../../src/store/preferences.js';
import { selectShortlist } from '../../src/store/ranking.js';
import { selectProfile } from '../../src/store/records.js';
import { selectSavedRows } from '../../src/store/saved.js';
import { selectSyncStatus } from '../../src/store/sync.js';
import { selectEntriesOf } from '../../src/store/trips.js';
import stored from '../fixtures/format-1.json';
import { phoneWorld } from '../store/support/phones.js';
import { createDisk, createPhotoFiles } from './support/device.js';

const world = phoneWorld();

const openOffline = (rows) =>
  world.newPhone({
    online: false,
    session: { uid: 'ana', email: 'ana@example.com' },
    purchases: [{ productId: 'onefarer.insider.monthly', receipt: 'insider' }],
    disk: createDisk(Object.entries(rows).map(([key, value]) => [key, JSON.stringify(value)])),
    photoFiles: createPhotoFiles([['sunset', 'cGhvdG8=']]),
  });

test('format 1 opens whole, with no network', async () => {
  const phone = await openOffline(stored);
  expect(phone.toasts).toEqual([]);
  expect([selectAppearance, selectPlanNames, selectSyncStatus].map((one) => phone.select(one))).toEqual([
    'dark',
    'Wanderer',
    'Offline · 4 changes waiting',
  ]);
  expect(phone.select(selectUser).email).toBe('ana@example.com');
  expect(phone.select(selectProfile)).toMatchObject({ company: 35, skills: { climbing: 1 } });
  expect(phone.select(selectShortlist)).toMatchObject([{ place: { name: 'The Counter', soloScore: 90 } }]);
  expect(phone.select(selectAgenda)).toHaveLength(2);
  expect(phone.select(selectCityContent)).toMatchObject({
    emergency: [{ number: '110' }],
    phrases: [{ local: 'ありがとう' }],
  });
  expect(phone.select(selectBudget)).toMatchObject({
    trip: { name: 'The coast, slowly', dailyLimit: 5000 },
    expenses: [{ note: 'Soup', amount: 2550, rate: 0.86 }],
    budget: { total: 2193 },
  });
  expect(phone.select(selectEntriesOf, 'coast')).toMatchObject([
    { text: 'Stayed for a second bowl.', photoId: 'sunset' },
  ]);
  expect(await phone.run(findPhoto('sunset'))).toBe('photo:cGhvdG8=');
  expect(phone.select(selectSavedRows).at(-1).item).toMatchObject({
    name: 'The Counter',
    cityName: 'Harbourton',
  });
  expect(phone.record('drafts', 'unfinished').text).toBe('Half a thought');
});

test('format 1 goes on from its cursor, its waiting changes and its unsettled purchase', async () => {
  const phone = await openOffline(stored);
  world.backend.plans.ana = stored['onefarer/users/ana/notes/entitlement'].value.record.plans;
  phone.trouble.pull = jest.fn((call) => call());
  await phone.setOnline(true);
  expect(phone.trouble.pull).toHaveBeenCalledWith(
    expect.anything(),
    'trips',
    expect.objectContaining({ id: 'coast' }),
  );
  expect(['trips', 'expenses', 'journal', 'photos'].flatMap((kind) => world.idsOf('ana', kind))).toEqual([
    'soup',
    'evening',
    'sunset',
  ]);
  expect(phone.select(selectPlanNames)).toBe('Wanderer and Insider');
});

test('a record of an unknown format is reported and kept byte for byte', async () => {
  const later = { format: 99, value: { record: { id: 'later', updatedAt: 1 } } };
  const phone = await openOffline({ ...stored, 'onefarer/users/ana/trips/later': later });
  expect([phone.idsOf('trips'), phone.toasts.length]).toEqual([['coast'], 1]);
  expect(phone.disk.rows.get('onefarer/users/ana/damaged/trips/later')).toBe(JSON.stringify(later));
});
