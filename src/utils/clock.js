// A city's wall clock. A "wall" value counts minutes, and a "day" counts days, since 1970-01-01 on
// that clock, so that arithmetic on them never meets a clock change or the phone's own zone.
import { DAY_MIN, DAY_MS, MINUTE_MS, WEEKDAYS } from '../constants/time.js';

// Hermes on iOS may know this zone only by its older name, which every platform accepts.
const OLDER_NAMES = { 'Asia/Kolkata': 'Asia/Calcutta' };

const zones = new Map();

function zoneFor(timeZone) {
  if (!zones.has(timeZone)) {
    const n = 'numeric';
    const fields = { year: n, month: n, day: n, hour: n, minute: n, hour12: false };
    zones.set(timeZone, {
      formatter: new Intl.DateTimeFormat('en-US', { timeZone: OLDER_NAMES[timeZone] ?? timeZone, ...fields }),
    });
  }
  return zones.get(timeZone);
}

export function isKnownZone(timezone) {
  try {
    return Boolean(timezone && zoneFor(timezone));
  } catch {
    return false;
  }
}

/** `instant` is a Date or milliseconds. Read from numeric fields, since Hermes mangles offset names. */
export function wallClock(timezone, instant) {
  const zone = zoneFor(timezone);
  const minute = Math.floor(instant / MINUTE_MS);
  // A list asks for the same minute once a place.
  if (zone.minute !== minute) {
    const [month, day, year, hour, minutes] = zone.formatter
      .format(new Date(minute * MINUTE_MS))
      .match(/\d+/g)
      .map(Number);
    zone.minute = minute;
    zone.wall = Date.UTC(year, month - 1, day, hour % 24, minutes) / MINUTE_MS;
  }
  return zone.wall;
}

/** As RFC 5545 has it: a skipped time moves forward by the gap, a repeated one takes its first instant. */
export function instantAt(wall, timezone) {
  const wallAt = (minute) => wallClock(timezone, minute * MINUTE_MS);
  const candidates = [wall - DAY_MIN, wall + DAY_MIN].map((near) => wall - (wallAt(near) - near));
  return new Date((candidates.find((minute) => wallAt(minute) === wall) ?? candidates[0]) * MINUTE_MS);
}

export const dayOf = (wall) => Math.floor(wall / DAY_MIN);
export const dayOfDate = (date) => Date.parse(`${date}T00:00:00Z`) / DAY_MS;
export const dateOfDay = (day) => new Date(day * DAY_MS).toISOString().slice(0, 10);

/** Whether it is a day that exists, written YYYY-MM-DD. */
export const isDate = (text) => Boolean(text) && new Date(text).toJSON()?.slice(0, 10) === text;

/** Monday is 1. */
export const weekdayOf = (day) => ((day + 3) % 7) + 1;
export const weekdayName = (day) => WEEKDAYS[weekdayOf(day) - 1];

export const minutesOf = (time) => Number(time.slice(0, 2)) * 60 + Number(time.slice(3));
export const stampOf = (wall) => new Date(wall * MINUTE_MS).toISOString().slice(0, 16);
export const timeOf = (wall) => stampOf(wall).slice(11);

/** The instant at which the city's clock next shows 04:00, when one night is over. */
export function nightEnd(timezone, now) {
  const dawn = minutesOf('04:00');
  return instantAt((dayOf(wallClock(timezone, now) - dawn) + 1) * DAY_MIN + dawn, timezone).getTime();
}

export function durationText(minutes) {
  const hours = Math.floor(minutes / 60);
  if (!hours) return `${minutes} min`;
  return minutes % 60 ? `${hours} h ${minutes % 60} min` : `${hours} h`;
}

/** "9 h ahead of your phone", or null when both show the same time. */
export function describeClockGap(timezone, now) {
  const gap = wallClock(timezone, now) - (Math.floor(now / MINUTE_MS) - new Date(now).getTimezoneOffset());
  return gap ? `${durationText(Math.abs(gap))} ${gap > 0 ? 'ahead of' : 'behind'} your phone` : null;
}
