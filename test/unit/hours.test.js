import { nightEnd, wallClock } from '../../src/utils/clock.js';
import { describeOpening, fitsThisEvening, hoursStatus } from '../../src/utils/hours.js';
import cases from '../cases/hours.json';
import { shift } from '../support/examples.js';

test('the status equals every worked case', () => {
  expect(cases.map(({ args: [hours, zone, now] }) => hoursStatus(hours, zone, new Date(now)))).toMatchObject(
    cases.map(({ expected }) => expected),
  );
});

// 15 March 2027 is a Monday.
test.each([
  [
    'overnight, before the close',
    [shift('20:00', '03:00', [6])],
    'UTC',
    '03-14T01:15',
    'Open · closes 03:00',
  ],
  [
    'overnight, at the close',
    [shift('20:00', '03:00', [6])],
    'UTC',
    '03-14T03:00',
    'Closed · opens Sat 20:00',
  ],
  ['Tokyo at noon in Lisbon', [shift('18:00', '23:00')], 'Asia/Tokyo', '03-16T12:00', 'Open · closes 23:00'],
  [
    'a closed day',
    [shift('10:00', '18:00', [2, 3, 4, 5, 6, 7])],
    'UTC',
    '03-15T12:00',
    'Closed · opens Tue 10:00',
  ],
  [
    'between two shifts',
    [shift('19:00', '23:00'), shift('12:00', '15:00')],
    'UTC',
    '03-15T17:10',
    'Closed · opens 19:00',
  ],
  [
    'too little time left',
    [shift('10:00', '18:00')],
    'UTC',
    '03-15T17:20',
    'Closes in 40 min, too soon for a full visit',
  ],
  ['days on end', [shift('00:00', '24:00', [1, 2, 3])], 'UTC', '03-15T12:00', 'Open · closes Thu 00:00'],
  ['always', [shift('00:00', '24:00')], 'UTC', '03-15T23:59', 'Open 24 hours'],
  ['unknown', [], 'UTC', '03-15T12:00', 'Hours unknown'],
])('in words: %s', (_, hours, zone, when, text) => {
  expect(describeOpening({ hours, durationMin: 60 }, zone, new Date(`2027-${when}Z`)).text).toBe(text);
});

test.each([
  ['15:00', [shift('10:00', '19:30')], true],
  ['15:00', [shift('10:00', '19:29')], false],
  ['15:00', [shift('12:00', '18:30'), shift('20:00', '22:00')], true],
  ['15:00', [shift('22:30', '05:00')], true],
  ['15:00', [shift('23:00', '05:00')], false],
  ['21:00', [shift('10:00', '20:00')], false],
  ['23:30', [shift('18:00', '03:00')], true],
  ['23:30', [shift('18:00', '24:00')], false],
  ['15:00', [shift('00:00', '24:00')], true],
  ['15:00', [], false],
])('asked at %s, 90 minutes of %j fit this evening: %s', (time, hours, fits) => {
  expect(fitsThisEvening({ hours, durationMin: 90 }, wallClock('UTC', new Date(`2027-03-15T${time}Z`)))).toBe(
    fits,
  );
});

test.each([
  ['2027-03-15T21:00+09:00', '2027-03-16T04:00+09:00'],
  ['2027-03-16T03:59+09:00', '2027-03-16T04:00+09:00'],
  ['2027-03-16T04:00+09:00', '2027-03-17T04:00+09:00'],
])('the night of %s in Tokyo ends at %s', (now, end) => {
  expect(nightEnd('Asia/Tokyo', new Date(now))).toBe(Date.parse(end));
});
