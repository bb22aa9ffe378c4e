import { LIMITS } from '../constants/records.js';
import { dateOfDay, dayOfDate } from './clock.js';
import { groupBy } from './collections.js';
import { convert, roundMoney } from './money.js';
import { coversDate } from './trips.js';

const FEWEST_BARS = 7;

/** Amber (`near`) from 80% of the limit, red (`over`) above 100%. Null without a limit. */
export function dayStanding(spent, limit) {
  if (!limit) return null;
  if (spent > limit) return 'over';
  return spent * 5 >= limit * 4 ? 'near' : 'within';
}

const totalOf = (expenses) => expenses.reduce((sum, expense) => sum + expense.homeAmount, 0);

const totalsBy = (expenses, field) =>
  [...groupBy(expenses, (expense) => expense[field])].map(([key, group]) => [key, totalOf(group)]);

/**
 * `expenses` come newest first. One converted to another currency than the trip's (by a phone that
 * was offline when the trip was converted) is counted as `unconverted`, never added in.
 */
export function summariseBudget(trip, expenses, today) {
  const counted = expenses.filter((expense) => expense.homeCurrency === trip.currency);
  const total = totalOf(counted);
  const firstDay = dayOfDate(trip.startDate);
  const lastDay = dayOfDate(trip.endDate && trip.endDate < today ? trip.endDate : today);
  const spentDays = counted.length ? [counted[0], counted.at(-1)].map(({ date }) => dayOfDate(date)) : [];
  const from = Math.min(firstDay, ...spentDays);
  const to = Math.max(lastDay, from + FEWEST_BARS - 1, ...spentDays);
  // Flights booked before the trip and rooms paid ahead count in the total, but aren't what a day costs.
  const lived = counted.filter(({ date }) => coversDate(trip, date) && date <= today);
  return {
    total,
    dailyAverage: roundMoney(totalOf(lived) / Math.max(1, lastDay - firstDay + 1), trip.currency),
    byDay: new Map(totalsBy(counted, 'date')),
    byCategory: totalsBy(counted, 'category').sort((a, b) => b[1] - a[1]),
    span: { from, to, focus: Math.max(firstDay, lastDay) },
    unconverted: expenses.filter((expense) => expense.homeCurrency !== trip.currency),
  };
}

/** One page of the day chart. Page 0 holds today, or the trip's nearest day; 1 is earlier and -1 later. */
export function chartPage({ span, byDay }, page, size) {
  const to = Math.min(span.to, Math.max(span.focus - page * size, span.from + size - 1));
  const from = Math.max(span.from, to - size + 1);
  const dates = Array.from({ length: to - from + 1 }, (_, at) => dateOfDay(from + at));
  return {
    days: dates.map((date) => ({ date, spent: byDay.get(date) ?? 0 })),
    hasEarlier: from > span.from,
    hasLater: to < span.to,
  };
}

/** The expense that was entered last, whatever its date. */
export const latestOf = (expenses) =>
  expenses.reduce((latest, expense) => (latest?.createdAt > expense.createdAt ? latest : expense), undefined);

/**
 * What changes when a trip's figures in `from` move to `to`, or null if one would pass the limit.
 * An expense that was paid in `to` goes back to its own amount.
 */
export function convertTrip(trip, expenses, { from, to, rate }) {
  const moved = expenses
    .filter((expense) => expense.homeCurrency === from)
    .map((expense) =>
      expense.currency === to
        ? { ...expense, homeCurrency: to, rate: 1, homeAmount: expense.amount }
        : {
            ...expense,
            homeCurrency: to,
            rate: expense.rate * rate,
            homeAmount: convert(expense.amount, expense.rate * rate, to),
          },
    );
  const dailyLimit =
    trip.currency === from ? convert(trip.dailyLimit ?? 0, rate, to) || null : trip.dailyLimit;
  const tooLarge = [dailyLimit, ...moved.map((expense) => expense.homeAmount)].some(
    (amount) => amount > LIMITS.hundredths,
  );
  return tooLarge ? null : { trip: { ...trip, currency: to, dailyLimit }, expenses: moved };
}
