import { DAY_MIN, WEEKDAYS } from '../constants/time.js';
import {
  dayOf,
  durationText,
  minutesOf,
  stampOf,
  timeOf,
  wallClock,
  weekdayName,
  weekdayOf,
} from './clock.js';

const EVENING_STARTS = 18 * 60;
const DAYS_AHEAD = 8;

const shiftsOn = (hours, weekday) =>
  hours.filter(({ days }) => days.includes(weekday)).sort((a, b) => minutesOf(a.open) - minutesOf(b.open));

/** The unbroken opening that covers `wall` or comes next. It ends at Infinity if the place never closes. */
function nextOpening(hours, wall) {
  let opening = null;
  for (let day = dayOf(wall) - 1; day <= dayOf(wall) + DAYS_AHEAD; day += 1) {
    for (const { open, close } of shiftsOn(hours, weekdayOf(day))) {
      const start = day * DAY_MIN + minutesOf(open);
      const end = (close <= open ? day + 1 : day) * DAY_MIN + minutesOf(close);
      if (opening && start > opening.end) return opening;
      if (opening) opening.end = Math.max(opening.end, end);
      else if (end > wall) opening = { start, end };
    }
    if (opening && opening.end < (day + 1) * DAY_MIN) return opening;
  }
  return opening && { start: opening.start, end: Infinity };
}

export const isOpenAt = (hours, wall) => nextOpening(hours, wall)?.start <= wall;

/** `changesAt` is on the city's clock, and null when the hours are unknown or never end. */
export function hoursStatus(hours, timezone, now) {
  const wall = wallClock(timezone, now);
  const opening = nextOpening(hours, wall);
  if (!opening) return { state: 'unknown', changesAt: null };
  const open = opening.start <= wall;
  const change = open ? opening.end : opening.start;
  return {
    state: open ? 'open' : 'closed',
    changesAt: change === Infinity ? null : stampOf(change),
    minutesLeft: change - wall,
  };
}

/**
 * Whether the time to allow fits between 18:00 (or now, if later) and midnight. Once less of the
 * evening is left than that, a place still counts if it stays open for the whole visit.
 */
export function fitsThisEvening({ hours, durationMin }, wall) {
  const from = Math.max(wall, dayOf(wall) * DAY_MIN + EVENING_STARTS);
  const latestStart = Math.max(from, (dayOf(wall) + 1) * DAY_MIN - durationMin);
  let opening = nextOpening(hours, from);
  while (opening?.start <= latestStart) {
    if (opening.end - Math.max(from, opening.start) >= durationMin) return true;
    opening = nextOpening(hours, opening.end);
  }
  return false;
}

/** The open status in words. `state` gains `closing`: open, but for less than the time to allow. */
export function describeOpening({ hours, durationMin }, timezone, now) {
  const { state, changesAt, minutesLeft } = hoursStatus(hours, timezone, now);
  if (state === 'unknown') return { state, text: 'Hours unknown' };
  if (!changesAt) return { state, text: 'Open 24 hours' };
  if (state === 'open' && minutesLeft < durationMin) {
    return { state: 'closing', text: `Closes in ${durationText(minutesLeft)}, too soon for a full visit` };
  }
  const wall = wallClock(timezone, now);
  const change = wall + minutesLeft;
  const needsDay = state === 'open' ? minutesLeft >= DAY_MIN : dayOf(change) > dayOf(wall);
  const when = `${needsDay ? `${weekdayName(dayOf(change)).slice(0, 3)} ` : ''}${timeOf(change)}`;
  return { state, text: state === 'open' ? `Open · closes ${when}` : `Closed · opens ${when}` };
}

const describeShift = ({ open, close }) =>
  open === '00:00' && close === '24:00' ? 'All day' : `${open}–${close}`;

export function weekOfHours(hours, timezone, now) {
  const today = weekdayOf(dayOf(wallClock(timezone, now)));
  return WEEKDAYS.map((name, index) => ({
    name,
    isToday: index + 1 === today,
    shifts: shiftsOn(hours, index + 1).map(describeShift),
  }));
}
