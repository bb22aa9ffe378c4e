import * as fc from 'fast-check';
import { describePattern } from '../../src/utils/meetups.js';
import { occurrenceDates, upcomingOccurrences } from '../../src/utils/recurrence.js';
import { parseRule } from '../../src/utils/recurrenceRule.js';
import cases from '../cases/meetups.json';
import { aMeetup } from '../support/examples.js';

const starts = (meetup, zone, now) =>
  upcomingOccurrences(meetup, zone, new Date(now)).map(({ startsAt }) => startsAt);

test('the occurrences equal every worked case', () => {
  expect(cases.map(({ args }) => starts(...args))).toEqual(cases.map(({ expected }) => expected));
});

test('a meetup keeps its local time across a clock change', () => {
  expect(starts(aMeetup(), 'Europe/Lisbon', '2027-03-20T12:00Z')).toEqual([
    '2027-03-24T19:30:00.000Z',
    '2027-03-31T18:30:00.000Z',
  ]);
});

test('a weekly meetup always shows exactly twice', () => {
  const zone = fc.constantFrom('Europe/Lisbon', 'America/Santiago', 'Pacific/Auckland', 'Asia/Kathmandu');
  const minute = fc.integer({ min: 0, max: 365 * 1440 });
  fc.assert(
    fc.property(zone, minute, fc.constantFrom('00:30', '02:30', '23:00'), (timezone, at, startLocal) => {
      expect(
        starts(aMeetup({ rrule: 'FREQ=WEEKLY;BYDAY=SU', startLocal }), timezone, Date.UTC(2027, 0, 1, 0, at)),
      ).toHaveLength(2);
    }),
    { seed: 14, numRuns: 300 },
  );
});

test('one under way is marked, and an inactive one is hidden', () => {
  const now = new Date('2027-01-06T20:00Z');
  expect(upcomingOccurrences(aMeetup(), 'UTC', now).map(({ underWay }) => underWay)).toEqual([true, false]);
  expect(upcomingOccurrences(aMeetup({ active: false }), 'UTC', now)).toEqual([]);
});

test.each([
  ['FREQ=MONTHLY;BYDAY=-1FR', ['03-26', '04-30']],
  ['rrule: freq=weekly; byday=we; until=20270310', ['03-03', '03-10']],
  ['FREQ=WEEKLY;BYDAY=WE;UNTIL=20270310T103000Z', ['03-03', '03-10']],
  ['FREQ=WEEKLY;BYDAY=WE;UNTIL=20270310T102900Z', ['03-03']],
  ['FREQ=WEEKLY;INTERVAL=2;BYDAY=TU,SU;COUNT=3;WKST=MO', ['03-02', '03-07', '03-16']],
  ['FREQ=WEEKLY;INTERVAL=2;BYDAY=TU,SU;COUNT=3;WKST=SU', ['03-02', '03-14', '03-16']],
])('%s in Tokyo falls on %j', (rrule, days) => {
  const dates = occurrenceDates(
    aMeetup({ rrule, startDate: '2027-03-02' }),
    'Asia/Tokyo',
    '2027-03-01',
    '2027-04-30',
  );
  expect(dates).toEqual(days.map((day) => `2027-${day}`));
});

test.each([
  'FREQ=YEARLY',
  'BYDAY=MO',
  'FREQ=MONTHLY;BYDAY=MO;BYSETPOS=1',
  'FREQ=WEEKLY;BYDAY=1MO',
  'FREQ=WEEKLY;BYMONTHDAY=3',
  'FREQ=DAILY;INTERVAL=0',
  'FREQ=DAILY;COUNT=2;UNTIL=20280101',
  'FREQ=DAILY;UNTIL=20280230',
  'FREQ=DAILY;FREQ=WEEKLY',
  'every Monday',
])('%s is refused, and its meetup hidden', (rrule) => {
  expect(parseRule(rrule)).toEqual({ error: expect.any(String) });
  expect(starts(aMeetup({ rrule }), 'UTC', '2027-01-01')).toEqual([]);
});

test.each([
  ['FREQ=WEEKLY', 'Every Wednesday'],
  ['FREQ=WEEKLY;BYDAY=MO,WE,FR', 'Every Monday, Wednesday and Friday'],
  ['FREQ=WEEKLY;INTERVAL=2;BYDAY=SU', 'Every 2 weeks on Sunday'],
  ['FREQ=DAILY;UNTIL=20270310', 'Every day, until 10 Mar 2027'],
  ['FREQ=MONTHLY', 'Every month on the 7th'],
  ['FREQ=MONTHLY;BYMONTHDAY=-1;BYMONTH=1,7', 'Every month on the last day, in January and July'],
  ['FREQ=MONTHLY;BYDAY=-1FR;BYMONTH=1,2,3,10,11,12', 'Every month on the last Friday, from October to March'],
])('%s reads "%s"', (rrule, words) => {
  expect(describePattern(aMeetup({ rrule }))).toBe(words);
});
