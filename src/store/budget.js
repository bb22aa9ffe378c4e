import { createSelector } from '@reduxjs/toolkit';
import { convertTrip, summariseBudget } from '../utils/budget.js';
import { groupBy, headedRows } from '../utils/collections.js';
import { failure } from '../utils/failures.js';
import { plural } from '../utils/text.js';
import { editRecords, put, selectHomeCurrency } from './records.js';
import { selectToday } from './session.js';
import { selectExpensesOf, selectTrip, selectTripById } from './trips.js';

function conversionFor(trip, unconverted, homeCurrency) {
  if (unconverted.length) {
    return {
      from: unconverted[0].homeCurrency,
      to: trip.currency,
      reason: `The totals leave out ${plural(unconverted.length, 'expense')} not yet in ${trip.currency}.`,
    };
  }
  return trip.currency === homeCurrency
    ? null
    : {
        from: trip.currency,
        to: homeCurrency,
        reason: `This trip is counted in ${trip.currency}. Your home currency is now ${homeCurrency}.`,
      };
}

/** The chosen trip and, once it has expenses, all that Budget shows of it. */
export const selectBudget = createSelector(
  [selectTrip, (state) => selectExpensesOf(state, selectTrip(state)?.id), selectToday, selectHomeCurrency],
  (trip, expenses, today, homeCurrency) => {
    if (!expenses.length) return { trip };
    const budget = summariseBudget(trip, expenses, today);
    return {
      trip,
      expenses,
      budget,
      rows: headedRows(groupBy(expenses, ({ date }) => date)),
      conversion: conversionFor(trip, budget.unconverted, homeCurrency),
    };
  },
);

export const convertTripAt = (tripId, conversion) => async (dispatch, getState) => {
  const trip = selectTripById(getState(), tripId);
  if (![conversion.from, conversion.to].includes(trip?.currency)) throw failure('trip/changed');
  const converted = convertTrip(trip, selectExpensesOf(getState(), tripId), conversion);
  if (!converted) throw failure('money/too-large');
  await dispatch(
    editRecords([
      put('trips', converted.trip),
      ...converted.expenses.map((expense) => put('expenses', expense)),
    ]),
  );
};
