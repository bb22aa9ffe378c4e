// A user's dates are plain YYYY-MM-DD text. They become a Date only to be shown or picked.
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { dayOfDate } from './clock.js';

/** The phone's own day, not UTC's. */
export const localDate = (instant) => format(instant, 'yyyy-MM-dd');

/** Noon, which no clock change skips. */
export const noonOn = (date) => parseISO(`${date}T12:00`);

export const dateText = (date, pattern = 'd MMM yyyy') => format(noonOn(date), pattern);

const NEAR_DAYS = { '-1': 'Yesterday', 0: 'Today', 1: 'Tomorrow' };

/** "Today, Fri 8 Jan", with the year when it isn't this one. */
export function describeDay(date, today) {
  const near = NEAR_DAYS[dayOfDate(date) - dayOfDate(today)];
  const day = dateText(date, date.slice(0, 4) === today.slice(0, 4) ? 'EEE d MMM' : 'EEE d MMM yyyy');
  return near ? `${near}, ${day}` : day;
}

export const newestFirst = (a, b) =>
  a.date === b.date ? b.createdAt - a.createdAt : a.date < b.date ? 1 : -1;
