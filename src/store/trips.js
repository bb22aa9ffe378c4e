import { createSelector, createSlice } from '@reduxjs/toolkit';
import { groupBy } from '../utils/collections.js';
import { newestFirst } from '../utils/dates.js';
import { currentTrip, isLive, listTrips, readyMadeTrip } from '../utils/trips.js';
import { selectCity } from './catalogue.js';
import { drop, editRecords, put, selectHomeCurrency, selectRecord, selectRecords } from './records.js';
import { selectToday } from './session.js';
import { downloadForTrip } from './tripCities.js';

const NONE = [];

/** The trip that Budget and Journal both show. */
export const tripsSlice = createSlice({
  name: 'trips',
  initialState: { chosenId: null },
  reducers: { tripChosen: (_, { payload }) => ({ chosenId: payload }) },
});

export const { tripChosen } = tripsSlice.actions;

const byTrip = (kind) =>
  createSelector([selectRecords(kind)], (records) =>
    groupBy(Object.values(records).sort(newestFirst), (record) => record.tripId),
  );
const selectExpensesByTrip = byTrip('expenses');
const selectEntriesByTrip = byTrip('journal');

export const selectExpensesOf = (state, tripId) => selectExpensesByTrip(state).get(tripId) ?? NONE;
export const selectEntriesOf = (state, tripId) => selectEntriesByTrip(state).get(tripId) ?? NONE;

export const selectTrips = createSelector(
  [selectRecords('trips'), selectExpensesByTrip, selectEntriesByTrip, selectHomeCurrency],
  (trips, expenses, entries, homeCurrency) => listTrips(trips, [expenses, entries], homeCurrency),
);

export const selectTripById = (state, tripId) => selectTrips(state).find(({ id }) => id === tripId);

export const selectChosenTripId = (state) => state.trips.chosenId;

export const selectTrip = (state) =>
  selectTripById(state, selectChosenTripId(state)) ?? currentTrip(selectTrips(state), selectToday(state));

export const selectNewTrip = (state, id) => ({
  id,
  ...readyMadeTrip(selectCity(state), selectToday(state), selectHomeCurrency(state)),
});

/**
 * The `trips` that a record can go in, the last of them ready-made for the open city, and the `trip`
 * that its form opens on: the one asked for, or else the one under way, or else the ready-made one.
 */
export function selectTripChoices(state, tripId, newTripId) {
  const trips = [...selectTrips(state), selectNewTrip(state, newTripId)];
  const latestRecords = ({ id }) =>
    [selectExpensesOf(state, id)[0], selectEntriesOf(state, id)[0]].filter(Boolean);
  const live = trips.find((trip) => isLive(trip, latestRecords(trip), selectToday(state)));
  return { trips, trip: selectTripById(state, tripId) ?? live };
}

export const saveTrip = (trip) => async (dispatch) => {
  await dispatch(editRecords([put('trips', trip)]));
  dispatch(tripChosen(trip.id));
  dispatch(downloadForTrip(trip));
};

/** Stores changes together with their trip, if that is a ready-made or recovered one, and shows that trip. */
export const saveInTrip = (trip, changes) => async (dispatch, getState) => {
  await dispatch(
    editRecords(selectRecord(getState(), 'trips', trip.id) ? changes : [put('trips', trip), ...changes]),
  );
  if (selectTrip(getState())?.id !== trip.id) dispatch(tripChosen(trip.id));
};

export const dropEntry = ({ id, photoId }) => [
  drop('journal', id),
  drop('drafts', id),
  ...(photoId ? [drop('photos', photoId)] : []),
];

export const deleteTrip = (tripId) => (dispatch, getState) =>
  dispatch(
    editRecords([
      ...selectExpensesOf(getState(), tripId).map(({ id }) => drop('expenses', id)),
      ...selectEntriesOf(getState(), tripId).flatMap(dropEntry),
      drop('trips', tripId),
    ]),
  );
