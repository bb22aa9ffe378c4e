import * as fc from 'fast-check';
import { formatHours, parseHours } from '../../scripts/lib/hoursLine.js';

const shift = (days, open, close) => ({ days, open, close });

test.each([
  ['Daily 00:00-24:00', [shift([1, 2, 3, 4, 5, 6, 7], '00:00', '24:00')]],
  ['Fri, Sat 20:00-3:00', [shift([5, 6], '20:00', '03:00')]],
  ['Sat-Mon,Thurs 10:00-14:00;', [shift([1, 4, 6, 7], '10:00', '14:00')]],
  [
    'Tue 12:00-15:00, 19:00-23:00; Sun 11:00-02:00',
    [shift([2], '12:00', '15:00'), shift([2], '19:00', '23:00'), shift([7], '11:00', '02:00')],
  ],
])('reads %s', (line, hours) => {
  expect(parseHours(line)).toEqual({ hours });
});

test.each([
  ['10:00-18:00', 'needs days and then times'],
  ['Mon closed; Tue 10:00-18:00', 'leave closed days out'],
  ['Lun-Ven 10:00-18:00', '"Lun" is not a day'],
  ['Mon-Wed-Fri 10:00-18:00', 'part single days with commas'],
  ['Mon 10:00-18:00, Sat 10:00-14:00', 'as in "Mon-Fri 09:00-17:00; Sat'],
  ['Daily 10am-6pm', '24-hour clock'],
  ['Daily 18:00-26:00', '24-hour clock'],
  ['Daily 9:00-5:00', 'in the afternoon or at night'],
])('refuses %s', (line, cause) => {
  expect(parseHours(line).error).toContain(cause);
});

test('any hours come back the same from their line', () => {
  const days = fc.subarray([1, 2, 3, 4, 5, 6, 7], { minLength: 1 });
  const time = fc.constantFrom('00:00', '02:00', '09:30', '23:59');
  fc.assert(
    fc.property(fc.array(fc.record({ days, open: time, close: time })), (hours) => {
      expect(parseHours(formatHours(hours))).toEqual({ hours });
    }),
  );
});
