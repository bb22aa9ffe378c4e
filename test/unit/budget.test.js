import Papa from 'papaparse';
import { chartPage, convertTrip, dayStanding, summariseBudget } from '../../src/utils/budget.js';
import { groupBy } from '../../src/utils/collections.js';
import { expensesFile, journalFile } from '../../src/utils/exports.js';
import { currentTrip, isLive, listTrips } from '../../src/utils/trips.js';

const trip = {
  id: 't',
  name: 'Spring',
  startDate: '2027-04-01',
  endDate: null,
  dailyLimit: 5000,
  currency: 'GBP',
};
const spend = (amount, fields) => ({
  tripId: 't',
  amount,
  homeAmount: amount,
  currency: 'GBP',
  homeCurrency: 'GBP',
  rate: 1,
  category: 'food',
  note: '',
  date: '2027-04-01',
  ...fields,
});

test('a day is amber from 80% and red only above 100%', () => {
  expect([3999, 4000, 5000, 5001].map((spent) => dayStanding(spent, 5000))).toEqual([
    'within',
    'near',
    'near',
    'over',
  ]);
  const { byDay } = summariseBudget(
    trip,
    [1030, 2210, 1760].map((amount) => spend(amount)),
    '2027-04-01',
  );
  expect(dayStanding(byDay.get('2027-04-01'), trip.dailyLimit)).toBe('near');
});

test.each([
  ['under way', {}, '2027-04-04', 2500],
  ['over', { endDate: '2027-04-02' }, '2027-06-01', 5000],
  ['still to come', {}, '2027-03-01', 0],
])('the daily average of a trip that is %s counts its days so far', (_, fields, today, average) => {
  expect(summariseBudget({ ...trip, ...fields }, [spend(10000)], today).dailyAverage).toBe(average);
});

test('the chart pages through every day, those outside the trip’s dates too', () => {
  const budget = summariseBudget(trip, [spend(100), spend(700, { date: '2027-03-30' })], '2027-04-10');
  const ends = (page) => {
    const { days, ...more } = chartPage(budget, page, 7);
    return { first: days[0], last: days.at(-1).date, ...more };
  };
  expect(ends(0)).toEqual({
    first: { date: '2027-04-04', spent: 0 },
    last: '2027-04-10',
    hasEarlier: true,
    hasLater: false,
  });
  expect(ends(1)).toEqual({
    first: { date: '2027-03-30', spent: 700 },
    last: '2027-04-05',
    hasEarlier: false,
    hasLater: true,
  });
});

test('a trip converts at the rate entered, and what was paid in the new currency stays exact', () => {
  const expenses = [spend(4000), spend(1000, { currency: 'USD', rate: 0.77, homeAmount: 770 })];
  const converted = convertTrip(trip, expenses, { from: 'GBP', to: 'USD', rate: 1.25 });
  expect(converted.trip).toMatchObject({ currency: 'USD', dailyLimit: 6250 });
  expect(converted.expenses).toMatchObject([
    { amount: 4000, currency: 'GBP', homeAmount: 5000, homeCurrency: 'USD' },
    { rate: 1, homeAmount: 1000 },
  ]);
  expect(convertTrip(trip, expenses, { from: 'GBP', to: 'USD', rate: 1e9 })).toBeNull();
});

test('an expense in another home currency is never added to the totals', () => {
  const stray = spend(900, { homeCurrency: 'USD' });
  expect(summariseBudget(trip, [spend(100), stray], '2027-04-01')).toMatchObject({
    total: 100,
    unconverted: [stray],
  });
});

test('the selector opens on the trip under way, else the next, else the last', () => {
  const dated = (id, month) => ({ id, startDate: `2027-${month}-01`, endDate: `2027-${month}-20` });
  const trips = listTrips({ a: dated('a', '01'), c: dated('c', '09'), b: dated('b', '05') }, [], 'GBP');
  expect(['01-20', '02-01', '12-01'].map((day) => currentTrip(trips, `2027-${day}`).id)).toEqual([
    'a',
    'b',
    'c',
  ]);
});

test('records whose trip is gone stay in sight', () => {
  const orphans = groupBy([spend(1, { date: '2027-04-03' }), spend(1)], ({ tripId }) => tripId);
  expect(listTrips({}, [orphans], 'USD')).toMatchObject([
    { id: 't', name: 'Recovered trip', startDate: '2027-04-01', endDate: '2027-04-03', currency: 'GBP' },
  ]);
});

test('notes stay text in the CSV', () => {
  const notes = ['=1+1', '=1+1\nsecond line', '@home', '-5 off', '+351', 'café, "the" one'];
  const { name, text } = expensesFile(
    { ...trip, name: '../Spring: 50%?' },
    notes.map((note) => spend(250, { note })).reverse(),
  );
  const { data } = Papa.parse(text, { header: true });
  expect(data.map((row) => row.Note)).toEqual([
    ...notes.slice(0, -1).map((note) => `'${note}`),
    notes.at(-1),
  ]);
  expect(data[0]).toMatchObject({ Date: '2027-04-01', Amount: '2.50', Rate: '1' });
  expect(name).toBe('Spring-50-expenses.csv');
});

test('the journal exports oldest first', () => {
  const entries = [
    { date: '2027-04-02', cityName: 'Lisbon', placeName: 'A bar', text: 'Later' },
    { date: '2027-04-01', text: 'Earlier' },
  ];
  expect(journalFile(trip, entries).text).toBe(
    'Spring\nFrom 1 Apr 2027\n\nThursday 1 April 2027\nEarlier\n\nFriday 2 April 2027 · Lisbon · A bar\nLater\n',
  );
});

test('what is paid before the trip or dated ahead neither lifts the average nor moves the chart off today', () => {
  const budget = summariseBudget(
    trip,
    [spend(40000, { date: '2027-05-20' }), spend(2500), spend(82000, { date: '2027-01-02' })],
    '2027-04-01',
  );
  expect(budget).toMatchObject({ total: 124500, dailyAverage: 2500 });
  expect(chartPage(budget, 0, 14).days.at(-1)).toEqual({ date: '2027-04-01', spent: 2500 });
});

test('a trip with no end is over after a month without a record', () => {
  expect(isLive(trip, [], '2027-07-01')).toBe(false);
  expect(isLive(trip, [{ date: '2027-06-20' }], '2027-07-01')).toBe(true);
  expect(isLive({ ...trip, endDate: '2027-08-01' }, [], '2027-07-01')).toBe(true);
});
