import { DAY_MIN, DAY_MS, MINUTE_MS } from '../constants/time.js';
import { dateOfDay, dayOf, dayOfDate, instantAt, minutesOf, timeOf, wallClock, weekdayOf } from './clock.js';
import { parseRule } from './recurrenceRule.js';

const FORTNIGHT_MIN = 14 * DAY_MIN;

function calendarDay(day) {
  const date = new Date(day * DAY_MS);
  const [year, month] = [date.getUTCFullYear(), date.getUTCMonth() + 1];
  const monthLength = new Date(Date.UTC(year, month, 0)).getUTCDate();
  const monthDay = date.getUTCDate();
  return { day, year, month, monthDay, fromEnd: monthDay - monthLength - 1, weekday: weekdayOf(day) };
}

const PERIOD_NUMBER = {
  DAILY: ({ day }) => day,
  WEEKLY: ({ day, weekday }, weekStart) => Math.floor((day - ((weekday - weekStart + 7) % 7)) / 7),
  MONTHLY: ({ year, month }) => year * 12 + month,
};

function fallsOn({ freq, interval, weekStart, days, monthDays, months }, first, date) {
  const period = PERIOD_NUMBER[freq];
  if ((period(date, weekStart) - period(first, weekStart)) % interval) return false;
  if (months && !months.includes(date.month)) return false;
  if (monthDays && !monthDays.includes(date.monthDay) && !monthDays.includes(date.fromEnd)) return false;
  if (days) {
    const places = [0, Math.ceil(date.monthDay / 7), Math.floor(date.fromEnd / 7)];
    return days.some(({ weekday, nth }) => weekday === date.weekday && places.includes(nth));
  }
  if (freq === 'WEEKLY') return date.weekday === first.weekday;
  return freq === 'DAILY' || Boolean(monthDays) || date.monthDay === first.monthDay;
}

function lastStart({ until }, timezone) {
  if (!until) return Infinity;
  const written = dayOfDate(until.date) * DAY_MIN + minutesOf(until.time);
  return until.utc ? wallClock(timezone, written * MINUTE_MS) : written;
}

/** The city's dates, from `fromDate` to `toDate` inclusive, on which a meetup starts. */
export function occurrenceDates(meetup, timezone, fromDate, toDate) {
  const { rule } = parseRule(meetup.rrule);
  if (!rule) return [];
  const first = calendarDay(dayOfDate(meetup.startDate));
  const from = Math.max(first.day, dayOfDate(fromDate));
  const to = Math.min(dayOfDate(toDate), dayOf(lastStart(rule, timezone) - minutesOf(meetup.startLocal)));
  const dates = [];
  let left = rule.count ?? Infinity;
  for (let day = rule.count ? first.day : from; day <= to && left > 0; day += 1) {
    if (!fallsOn(rule, first, calendarDay(day))) continue;
    left -= 1;
    if (day >= from) dates.push(dateOfDay(day));
  }
  return dates;
}

/** Listed by their end on the city's clock, so that a weekly meetup always shows exactly twice. */
export function upcomingOccurrences(meetup, timezone, now) {
  if (!meetup.active) return [];
  const after = wallClock(timezone, now) - meetup.durationMin - minutesOf(meetup.startLocal);
  const [from, to] = [dayOf(after) + 1, dayOf(after + FORTNIGHT_MIN)].map(dateOfDay);
  return occurrenceDates(meetup, timezone, from, to).map((date) => {
    const start = instantAt(dayOfDate(date) * DAY_MIN + minutesOf(meetup.startLocal), timezone);
    const end = new Date(start.getTime() + meetup.durationMin * MINUTE_MS);
    return {
      date,
      startsAt: start.toISOString(),
      endsAt: end.toISOString(),
      startTime: timeOf(wallClock(timezone, start)),
      endTime: timeOf(wallClock(timezone, end)),
      underWay: start <= now,
    };
  });
}
