import { WEEKDAYS } from '../constants/time.js';
import { dayOfDate, weekdayOf } from './clock.js';
import { dateText } from './dates.js';
import { upcomingOccurrences } from './recurrence.js';
import { parseRule } from './recurrenceRule.js';
import { listInWords } from './text.js';

/** Every occurrence of the next 14 days, soonest first. */
export const meetupAgenda = (meetups, timezone, now) =>
  meetups
    .flatMap((meetup) =>
      upcomingOccurrences(meetup, timezone, now).map((when) => ({
        id: `${meetup.id}/${when.date}`,
        meetup,
        ...when,
      })),
    )
    .sort((a, b) => a.startsAt.localeCompare(b.startsAt) || a.id.localeCompare(b.id));

const UNITS = { DAILY: 'day', WEEKLY: 'week', MONTHLY: 'month' };
const NTHS = ['first', 'second', 'third', 'fourth', 'fifth'];

const twoDigits = (number) => String(number).padStart(2, '0');
const ordinal = (number) => dateText(`2000-01-${twoDigits(number)}`, 'do');
const monthName = (month) => dateText(`2000-${twoDigits(month)}-01`, 'MMMM');
const counted = (nth, word) => (nth > 0 ? word(nth) : nth === -1 ? 'last' : `${word(-nth)} to last`);

const dayWords = ({ weekday, nth }) =>
  nth ? `the ${counted(nth, (n) => NTHS[n - 1])} ${WEEKDAYS[weekday - 1]}` : WEEKDAYS[weekday - 1];

const monthDayWords = (day) => `the ${counted(day, ordinal)}${day < 0 ? ' day' : ''}`;

function seasonWords(months) {
  const firsts = months.filter((month) => !months.includes(((month + 10) % 12) + 1));
  if (firsts.length !== 1 || months.length < 3) return `in ${listInWords(months.map(monthName))}`;
  return `from ${monthName(firsts[0])} to ${monthName(((firsts[0] + months.length - 2) % 12) + 1)}`;
}

/** "Every Wednesday", "Every month on the last Friday, from May to September". */
export function describePattern({ rrule, startDate }) {
  const { freq, interval, months, until, count, ...rule } = parseRule(rrule).rule;
  const days = rule.days ?? (freq === 'WEEKLY' ? [{ weekday: weekdayOf(dayOfDate(startDate)) }] : []);
  const monthDays = rule.monthDays ?? (freq === 'MONTHLY' && !rule.days ? [Number(startDate.slice(8))] : []);
  const on = [days.map(dayWords), monthDays.map(monthDayWords)]
    .map(listInWords)
    .filter(Boolean)
    .join(' when it is ');
  const every = interval === 1 ? `Every ${UNITS[freq]}` : `Every ${interval} ${UNITS[freq]}s`;
  return [
    freq === 'WEEKLY' && interval === 1 ? `Every ${on}` : [every, on].filter(Boolean).join(' on '),
    months && seasonWords(months),
    until && `until ${dateText(until.date)}`,
    count && `${count} times from ${dateText(startDate)}`,
  ]
    .filter(Boolean)
    .join(', ');
}
