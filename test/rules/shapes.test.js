import { inspect } from 'node:util';
import { LIMITS } from '../../src/constants/records.js';
import { FIELDS } from '../fixtures/records.js';
import { passes, rulesProject } from './support/project.js';
import { COLLECTIONS, KINDS, pathTo, stamped } from './support/writes.js';

const project = rulesProject('rules-shapes');

const send = (kind, fields, uid = 'owner') =>
  passes(project.as(uid).doc(pathTo(uid, kind)).set(stamped(fields)));
const write = (kind, fields, uid) => send(kind, { ...FIELDS[kind], ...fields }, uid);

const long = (length) => 'x'.repeat(length);
const ids = (length) => Array.from({ length }, (_, at) => `id-${at}`);

const NOT_IDS = ['', 7, null, long(LIMITS.contentId + 1)];
const NOT_NAMES = ['', 7, null, long(LIMITS.contentName + 1)];
const NOT_DATES = ['2027-13-01', '2027-03-32', '2027-3-1', '2027-03-11T10:00', new Date(0), ''];
const NOT_CURRENCIES = ['gbp', 'GB', 'GBPX', 826, null];
const NOT_MONEY = [-1, 25.5, '25', NaN, LIMITS.hundredths + 1];
const NOT_SCORES = [-1, 101, 50.5, '50', null];
const NOT_STAMPS = [0, 1.5, '1', 1e15, new Date(0), null];
const NOT_LISTS = ['food', { food: true }, null, [{ nested: long(50_000) }], [long(50_000)]];

const WRONG = {
  profile: {
    pace: ['brisk', 2, null],
    budget: [0, 5, 2.5, '2'],
    categoryIds: [[], ids(51), ...NOT_LISTS],
    interestIds: [ids(301), ...NOT_LISTS],
    company: NOT_SCORES,
    skills: [{ climbing: 0 }, { climbing: 4 }, { climbing: '1' }, [1], null],
    homeCurrency: NOT_CURRENCIES,
  },
  trips: {
    name: ['', 7, long(LIMITS.tripName + 1)],
    cityIds: [ids(LIMITS.tripCities + 1), ...NOT_LISTS],
    startDate: [null, ...NOT_DATES],
    endDate: ['2027-03-09', ...NOT_DATES],
    dailyLimit: [0, ...NOT_MONEY],
    currency: NOT_CURRENCIES,
  },
  expenses: {
    tripId: NOT_IDS,
    amount: [0, ...NOT_MONEY],
    currency: NOT_CURRENCIES,
    rate: [0, -1, '1', NaN, Infinity, 1e12, null],
    homeAmount: NOT_MONEY,
    homeCurrency: NOT_CURRENCIES,
    category: ['gifts', null],
    note: [null, 7, long(LIMITS.expenseNote + 1)],
    date: NOT_DATES,
    createdAt: NOT_STAMPS,
  },
  journal: {
    tripId: NOT_IDS,
    date: NOT_DATES,
    cityId: NOT_IDS,
    cityName: NOT_NAMES,
    placeId: NOT_IDS,
    placeName: NOT_NAMES,
    text: ['', null, ['text'], long(LIMITS.journalText + 1)],
    photoId: ['', '../account', 7, long(65)],
    createdAt: NOT_STAMPS,
  },
  photos: { data: ['', null, 7, long(LIMITS.photoData + 1)] },
  saved: {
    name: NOT_NAMES,
    cityId: NOT_IDS,
    cityName: NOT_NAMES,
    categoryId: NOT_IDS,
    soloScore: NOT_SCORES,
    socialScore: NOT_SCORES,
    savedAt: NOT_STAMPS,
  },
};

/** Those of `values` that the rules take for a field, shortened for the failure message. */
async function taken(kind, field, values, uid) {
  const found = [];
  for (const value of values)
    if (await write(kind, { [field]: value }, uid)) found.push(inspect(value, { maxStringLength: 20 }));
  return found;
}

describe.each(KINDS)('%s', (kind) => {
  test.each(Object.keys(FIELDS[kind]))('%s must be there, of its type and in its range', async (field) => {
    expect(await write(kind)).toBe(true);
    expect(await taken(kind, field, [undefined, ...WRONG[kind][field]])).toEqual([]);
  });

  test('an unknown field is refused', async () => {
    expect(await write(kind, { extra: 1 })).toBe(false);
  });

  test('a first write needs a whole stamp and the server’s own time', async () => {
    const uid = project.newUid();
    expect(await taken(kind, 'updatedAt', [undefined, ...NOT_STAMPS], uid)).toEqual([]);
    expect(await taken(kind, 'syncedAt', [undefined, 1, new Date(0), new Date('2100')], uid)).toEqual([]);
  });

  test('only a newer stamp replaces a record', async () => {
    const uid = project.newUid();
    expect(await taken(kind, 'updatedAt', [500, 499, 500, 501], uid)).toEqual(['500', '501']);
  });
});

test.each([
  ['profile', { budget: 1, company: 0, interestIds: [], skills: {} }],
  ['profile', { budget: 4, company: 100, skills: { climbing: 3, surfing: 2 } }],
  ['trips', { cityIds: [], endDate: null, dailyLimit: null }],
  ['expenses', { amount: 1, homeAmount: 0, note: '' }],
  ['journal', { cityId: null, cityName: null, placeId: null, placeName: null }],
  ['journal', { photoId: '9b1deb4d-3b7d-4bad-9bdd-2b0d7b3dcb6d' }],
  ['saved', { soloScore: 0, socialScore: 100 }],
])('%s may have %j', async (kind, fields) => {
  expect(await write(kind, fields)).toBe(true);
});

describe.each(COLLECTIONS)('a tombstone in %s', (kind) => {
  test('keeps no content', async () => {
    expect(await write(kind, { deleted: true })).toBe(false);
    expect(await send(kind, { deleted: false })).toBe(false);
    expect(await send(kind, { deleted: true })).toBe(true);
  });

  test('beats an older edit and gives way to a newer one', async () => {
    const uid = project.newUid();
    expect(await send(kind, { deleted: true, updatedAt: 500 }, uid)).toBe(true);
    expect(await taken(kind, 'updatedAt', [499, 500, 501], uid)).toEqual(['501']);
    expect(await send(kind, { deleted: true, updatedAt: 501 }, uid)).toBe(false);
  });
});

test('a profile cannot be a tombstone', async () => {
  expect(await send('profile', { deleted: true })).toBe(false);
});
