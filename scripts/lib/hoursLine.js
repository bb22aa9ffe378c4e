import { WEEKDAYS } from '../../src/constants/time.js';

const WEEK = [1, 2, 3, 4, 5, 6, 7];
const EXAMPLE = 'as in "Mon-Fri 09:00-17:00; Sat 10:00-14:00"';

/** "9:00" and "9.00" become "09:00"; anything else is left for the caller to refuse. */
export const padTime = (text) =>
  text.replace(/^(\d{1,2})[:.](\d\d)$/, (_, hour, minute) => `${hour.padStart(2, '0')}:${minute}`);

export const TIME = /^([01]\d|2[0-3]):[0-5]\d$/;

function parseDay(name) {
  const index = WEEKDAYS.findIndex(
    (day) => name.length > 1 && day.toLowerCase().startsWith(name.toLowerCase()),
  );
  if (index < 0)
    throw new Error(`"${name}" is not a day: use Mon to Sun or Daily, and leave closed days out`);
  return index + 1;
}

function parseDays(text) {
  if (/^daily$/i.test(text)) return WEEK;
  const days = text.split(',').flatMap((span) => {
    const [first, last = first, extra] = span.split('-').map((name) => parseDay(name.trim()));
    if (extra) throw new Error(`"${span}" is not a range of days: part single days with commas`);
    return WEEK.filter((day) => (day - first + 7) % 7 <= (last - first + 7) % 7);
  });
  return WEEK.filter((day) => days.includes(day));
}

function parseShift(text) {
  const typed = text.split('-').map((time) => time.trim());
  const [open, close] = typed.map(padTime);
  if (typed.length !== 2 || !TIME.test(open) || !(TIME.test(close) || close === '24:00')) {
    throw new Error(`"${text}" is not a shift on the 24-hour clock, ${EXAMPLE}`);
  }
  if (open < '13:00' && close <= open && /^[1-9]\D/.test(typed[1])) {
    throw new Error(
      `"${text}" could end in the afternoon or at night: use the 24-hour clock, with two digits`,
    );
  }
  return { open, close };
}

function parseGroup(text) {
  const [, names, shifts] = /^(\D+?)[:\s]*(\d.*)$/.exec(text) ?? [];
  if (!names) throw new Error(`"${text}" needs days and then times, ${EXAMPLE}; leave closed days out`);
  const days = parseDays(names);
  return shifts.split(',').map((shift) => ({ days: [...days], ...parseShift(shift.trim()) }));
}

/** Turns an editor's line into `{ hours }`, the list that the app reads, or gives `{ error }`. */
export function parseHours(line) {
  const groups = line
    .replace(/[\p{Pd}−]/gu, '-')
    .replace(/\s+/g, ' ')
    .split(';');
  try {
    return {
      hours: groups
        .map((group) => group.trim())
        .filter(Boolean)
        .flatMap(parseGroup),
    };
  } catch (error) {
    return { error: error.message };
  }
}

function formatDays(days) {
  const has = (day) => days.map(Number).includes(day);
  if (WEEK.every(has)) return 'Daily';
  const name = (day) => WEEKDAYS[day - 1].slice(0, 3);
  return WEEK.filter((day) => has(day) && (day === 1 || !has(day - 1)))
    .map((first) => {
      const last = WEEK.find((day) => day >= first && (day === 7 || !has(day + 1)));
      return last === first ? name(first) : name(first) + (last === first + 1 ? ',' : '-') + name(last);
    })
    .join(',');
}

export function formatHours(hours) {
  const groups = [];
  for (const { days, open, close } of hours) {
    const names = formatDays(days);
    if (groups.at(-1)?.names !== names) groups.push({ names, shifts: [] });
    groups.at(-1).shifts.push(`${padTime(open)}-${padTime(close)}`);
  }
  return groups.map(({ names, shifts }) => `${names} ${shifts.join(', ')}`).join('; ');
}
