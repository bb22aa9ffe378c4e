// Reads the part of RFC 5545's RRULE that meetups use, and refuses the rest instead of guessing.
import { isDate } from './clock.js';

const DAY_CODES = ['MO', 'TU', 'WE', 'TH', 'FR', 'SA', 'SU'];

// Each reader gives null for a value that it does not accept.
const whole = (least, most) => (text) =>
  /^[+-]?\d+$/.test(text) && Number(text) !== 0 && text >= least && text <= most ? Number(text) : null;

const commaList = (read) => (text) => {
  const values = [...new Set(text.split(','))].map(read);
  return values.includes(null) ? null : values;
};

const readWeekday = (code) => DAY_CODES.indexOf(code) + 1 || null;

function readByDay(text) {
  const weekday = readWeekday(text.slice(-2));
  const nth = text.length > 2 ? whole(-5, 5)(text.slice(0, -2)) : 0;
  return weekday && nth !== null ? { weekday, nth } : null;
}

function readUntil(text) {
  const found = /^(\d{4})(\d\d)(\d\d)(?:T([01]\d|2[0-3])([0-5]\d)[0-5]\d(Z?))?$/.exec(text);
  if (!found) return null;
  const [, year, month, day, hour = '23', minute = '59', utc] = found;
  const date = `${year}-${month}-${day}`;
  return isDate(date) ? { date, time: `${hour}:${minute}`, utc: Boolean(utc) } : null;
}

const PARTS = new Map([
  ['FREQ', ['freq', (text) => (['DAILY', 'WEEKLY', 'MONTHLY'].includes(text) ? text : null)]],
  ['INTERVAL', ['interval', whole(1, 999)]],
  ['COUNT', ['count', whole(1, 9999)]],
  ['UNTIL', ['until', readUntil]],
  ['BYDAY', ['days', commaList(readByDay)]],
  ['BYMONTHDAY', ['monthDays', commaList(whole(-31, 31))]],
  ['BYMONTH', ['months', commaList(whole(1, 12))]],
  ['WKST', ['weekStart', readWeekday]],
]);

function conflictIn({ freq, count, until, days, monthDays }) {
  if (!freq) return 'FREQ is missing';
  if (count && until) return 'COUNT and UNTIL cannot be used together';
  if (freq !== 'MONTHLY' && days?.some(({ nth }) => nth)) return 'a numbered BYDAY needs FREQ=MONTHLY';
  if (freq === 'WEEKLY' && monthDays) return 'BYMONTHDAY cannot be used with FREQ=WEEKLY';
  return null;
}

/** Gives `{ rule }` or `{ error }`. */
export function parseRule(text) {
  const rule = {};
  const clean = text
    .toUpperCase()
    .replace(/\s/g, '')
    .replace(/^RRULE:/, '');
  for (const part of clean.split(';').filter(Boolean)) {
    const [name, ...value] = part.split('=');
    if (!PARTS.has(name)) return { error: `${name} is not supported` };
    const [key, read] = PARTS.get(name);
    if (key in rule) return { error: `${name} is given twice` };
    rule[key] = read(value.join('='));
    if (rule[key] === null) return { error: `${part} is not supported` };
  }
  const error = conflictIn(rule);
  return error ? { error } : { rule: { interval: 1, weekStart: 1, ...rule } };
}
