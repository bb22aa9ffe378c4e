// What a form accepts, the rules accept. Records go through the app's own Firestore client.
import { CURRENCIES } from '../../src/constants/currencies.js';
import { BUDGETS, EXPENSE_CATEGORIES, PACES } from '../../src/constants/options.js';
import { LIMITS } from '../../src/constants/records.js';
import { BATCH_SIZE } from '../../src/services/records/sync.js';
import { convertTrip } from '../../src/utils/budget.js';
import { entrySchema, expenseSchema, quizSchema, tripSchema } from '../../src/utils/forms.js';
import { parseAmount } from '../../src/utils/money.js';
import { expenseFigures } from '../../src/utils/rates.js';
import { listTrips, readyMadeTrip } from '../../src/utils/trips.js';
import { change, changes, FIELDS } from '../fixtures/records.js';
import { createPhotoFiles } from '../sync/support/device.js';
import { emulatorServer } from '../sync/support/emulator.js';

const emulator = emulatorServer('rules-limits');
const photoFiles = createPhotoFiles();
let lastStamp = 0;

const push = (batch) =>
  emulator
    .cloudFor('owner', photoFiles)
    .push(batch.map(({ kind, record }) => ({ kind, record: { ...record, updatedAt: (lastStamp += 1) } })));
const rulesTake = (kind, fields) => push([change(kind, 'one', fields)]);

// For each form: what is typed into it, and how its screen turns that into a record.
const FORMS = {
  profile: { schema: quizSchema },
  journal: { schema: entrySchema },
  trips: {
    schema: tripSchema,
    typed: { dailyLimit: '50' },
    figures: ({ dailyLimit, currency }) => ({
      dailyLimit: parseAmount(dailyLimit, currency).hundredths ?? null,
    }),
  },
  expenses: { schema: expenseSchema, typed: { amount: '25.50', rate: '0.86' }, figures: expenseFigures },
};

const filledIn = (kind, values) => ({ ...FIELDS[kind], ...FORMS[kind].typed, ...values });
const formTakes = (kind, values) => FORMS[kind].schema.isValidSync(filledIn(kind, values));

/** Throws if the form refuses. */
function submitted(kind, values) {
  const checked = FORMS[kind].schema.validateSync(filledIn(kind, values));
  const { inverted, ...fields } = checked;
  return { ...fields, ...FORMS[kind].figures?.(checked) };
}

const SCRIPTS = { Latin: 'a', accented: 'é', CJK: '旅', emoji: '🧳', 'joined emoji': '👩🏽‍🚀', 'rare CJK': '𠮷' };
const textOf = (unit, length) => unit.repeat(Math.floor(length / unit.length)).padEnd(length, '.');
const ids = (length) => Array.from({ length }, (_, at) => String(at).padEnd(LIMITS.contentId, '-'));

describe.each([
  ['trips', 'name', LIMITS.tripName],
  ['expenses', 'note', LIMITS.expenseNote],
  ['journal', 'text', LIMITS.journalText],
])('%s: %s', (kind, field, limit) => {
  test.each(Object.entries(SCRIPTS))('the longest %s text syncs and comes back the same', async (_, unit) => {
    const text = textOf(unit, limit);
    expect(await rulesTake(kind, submitted(kind, { [field]: ` ${text}\n` }))).toBe(true);
    expect((await emulator.cloudFor('owner').fetch(kind, 'one'))[field]).toBe(text);
    expect(formTakes(kind, { [field]: `${text}.` })).toBe(false);
  });

  test('the rules refuse one character more, as the form does', async () => {
    expect(await rulesTake(kind, { [field]: textOf('a', limit + 1) })).toBe(false);
  });

  test.each(['a\u0000b', 'line\r\nbreak', '\u200b', 'half an emoji \ud83e'])('%j syncs', async (text) => {
    expect(await rulesTake(kind, submitted(kind, { [field]: text }))).toBe(true);
  });
});

test.each([
  ['an empty trip name', false, 'trips', { name: '' }],
  ['the most cities', true, 'trips', { cityIds: ids(LIMITS.tripCities) }],
  ['one city more', false, 'trips', { cityIds: ids(LIMITS.tripCities + 1) }],
  ['a trip of one day', true, 'trips', { startDate: '2028-02-29', endDate: '2028-02-29' }],
  ['an end before the start', false, 'trips', { startDate: '2027-01-01', endDate: '2026-12-31' }],
  ['no end', true, 'trips', { endDate: null }],
  ['an empty note', true, 'expenses', { note: '' }],
  ['an empty entry', false, 'journal', { text: '' }],
  ['no category', false, 'profile', { categoryIds: [] }],
  ['every category and interest', true, 'profile', { categoryIds: ids(10), interestIds: ids(71) }],
  ['every skill', true, 'profile', { skills: Object.fromEntries(ids(13).map((id) => [id, 3])) }],
  ...[-1, 0, 100, 101].map((company) => [`company ${company}`, company % 100 === 0, 'profile', { company }]),
])('form and rules agree on %s: %s', async (_, taken, kind, values) => {
  expect([formTakes(kind, values), await rulesTake(kind, values)]).toEqual([taken, taken]);
});

test('every choice that a form offers syncs', async () => {
  const batch = [
    ...Object.keys(EXPENSE_CATEGORIES).map((category) => change('expenses', category, { category })),
    ...Object.keys(CURRENCIES).map((currency) => change('trips', currency, { currency })),
  ];
  expect(await push(batch)).toBe(true);
  for (const { value: pace } of PACES) expect(await rulesTake('profile', { pace })).toBe(true);
  for (const { value: budget } of BUDGETS) expect(await rulesTake('profile', { budget })).toBe(true);
});

test.each([
  ['trips', { dailyLimit: '' }],
  ['trips', { dailyLimit: '0.01' }],
  ['trips', { dailyLimit: '9999999999.99' }],
  ['expenses', { amount: '9999999999.99', currency: 'GBP' }],
  ['expenses', { rate: '2' }],
  ['expenses', { rate: '190', homeCurrency: 'JPY' }],
  ['expenses', { amount: '350000', currency: 'VND', rate: '0.000029' }],
  ['expenses', { amount: '0.01', rate: '0.000000001' }],
  ['expenses', { amount: '0.01', rate: '1000000000', inverted: true }],
  ['expenses', { amount: '9.99', rate: '1000000000' }],
  ['expenses', { amount: '9.99', rate: '0.000000001', inverted: true }],
])('%s with %j sync unrounded', async (kind, values) => {
  const record = submitted(kind, values);
  expect(await rulesTake(kind, record)).toBe(true);
  expect(await emulator.cloudFor('owner').fetch(kind, 'one')).toMatchObject(record);
});

test.each([
  ['trips', { dailyLimit: '0' }, { dailyLimit: 0 }],
  ['trips', { dailyLimit: '10000000000' }, { dailyLimit: 1e12 }],
  ['expenses', { amount: '0' }, { amount: 0 }],
  ['expenses', { amount: '10000000000' }, { amount: 1e12 }],
  ['expenses', { rate: '0' }, { rate: 0 }],
  ['expenses', { amount: '10', rate: '1000000000' }, { homeAmount: 1e12 }],
])('form and rules both refuse %s with %j', async (kind, typed, stored) => {
  expect([formTakes(kind, typed), await rulesTake(kind, stored)]).toEqual([false, false]);
});

describe('converting a trip', () => {
  const converted = (figures, to, rate) =>
    convertTrip({ ...FIELDS.trips, dailyLimit: 500 }, [{ ...FIELDS.expenses, ...figures }], {
      from: 'GBP',
      to,
      rate,
    });

  test.each([
    [{}, 'USD', 1.25],
    [{}, 'EUR', 1.17],
    [{}, 'JPY', 190],
    [{ amount: 1, rate: 1e-9 }, 'USD', 1e-9],
    [{ amount: 1, rate: 1 }, 'VND', 1e9],
    [{ amount: 1, rate: 1e9 }, 'USD', 999.9999999993],
  ])('with an expense of %j to %s at %d syncs', async (figures, to, rate) => {
    const { trip, expenses } = converted(figures, to, rate);
    expect(await push([change('trips', 'one', trip), change('expenses', 'one', expenses[0])])).toBe(true);
  });

  test('is refused on the phone where the rules would refuse it', () => {
    expect(converted({ amount: 1, rate: 1e9 }, 'USD', 1000)).toBeNull();
  });
});

test('the trips that the app makes by itself sync', async () => {
  const [recovered] = listTrips({}, [new Map([['gone', [FIELDS.journal]]])], 'GBP');
  expect(await rulesTake('trips', recovered)).toBe(true);
  for (const city of [undefined, { id: 'da-nang', name: 'Đà Nẵng' }])
    expect(await rulesTake('trips', readyMadeTrip(city, '2027-09-01', 'GBP'))).toBe(true);
});

test('the longest names and ids in the catalogue fit a save and an entry', async () => {
  const [id] = ids(1);
  const name = textOf(SCRIPTS.emoji, LIMITS.contentName);
  const batch = [
    change('saved', id, { name, cityId: id, cityName: name, categoryId: id }),
    change('journal', 'one', { cityId: id, cityName: name, placeId: id, placeName: name }),
  ];
  expect(await push(batch)).toBe(true);
});

test('the largest photo syncs and comes back the same', async () => {
  const data = 'A'.repeat(LIMITS.photoData);
  await photoFiles.write('one', data);
  expect(await rulesTake('photos')).toBe(true);
  expect(await emulator.cloudFor('owner').fetchPhoto('one')).toBe(data);
});

test.each([
  ['expenses', {}],
  ['journal', { text: textOf(SCRIPTS.CJK, LIMITS.journalText), photoId: 'one' }],
])('a full batch of %s passes the rules, new and changed', async (kind, fields) => {
  const batch = changes(kind, BATCH_SIZE, fields);
  expect([await push(batch), await push(batch)]).toEqual([true, true]);
});
