import { createSelector, createSlice } from '@reduxjs/toolkit';
import { groupBy } from '../utils/collections.js';
import { localDate, newestFirst } from '../utils/dates.js';
import { listInWords } from '../utils/text.js';
import { currentTrip, listTrips, readyMadeTrip } from '../utils/trips.js';
import { cityKey, selectCitiesById, selectCity, selectIsLocked, selectStored } from './catalogue.js';
import { loadCity } from './cityLoading.js';
import { drop, editRecords, put, selectHomeCurrency, selectRecord, selectRecords } from './records.js';
import { selectNow, toastShown } from './session.js';

const NONE = [];

/** The trip that Budget and Journal both show. */
export const tripsSlice = createSlice({
  name: 'trips',
  initialState: { chosenId: null },
  reducers: { tripChosen: (_, { payload }) => ({ chosenId: payload }) },
});

export const { tripChosen } = tripsSlice.actions;

export const selectToday = createSelector([selectNow], (now) => localDate(now));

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

export const selectTrip = (state) =>
  selectTripById(state, state.trips.chosenId) ?? currentTrip(selectTrips(state), selectToday(state));

export const selectNewTrip = (state, id) => ({
  id,
  ...readyMadeTrip(selectCity(state), selectToday(state), selectHomeCurrency(state)),
});

/** The trip that a record goes in: its own, or else the chosen one, or else one ready-made for the open city. */
export function selectTripFor(state, tripId, newId) {
  const trip = selectTripById(state, tripId) ?? selectTrip(state);
  return { trip: trip ?? selectNewTrip(state, newId()), isNewTrip: !trip };
}

/** Gives the names of those that are still not on the phone. */
const downloadCities = (cityIds) => async (dispatch, getState) => {
  const cities = selectCitiesById(getState());
  const missing = () =>
    [...new Set(cityIds)].filter(
      (id) => cities[id] && !selectIsLocked(getState(), id) && !selectStored(getState())[cityKey(id)],
    );
  await Promise.all(missing().map((id) => dispatch(loadCity(id))));
  return missing().map((id) => cities[id].name);
};

/** For trips saved offline or on another phone, so that landing with no data works. */
export const downloadTripCities = () => (dispatch, getState) => {
  const ahead = Object.values(selectRecords('trips')(getState())).filter(
    ({ endDate }) => !endDate || endDate >= selectToday(getState()),
  );
  return dispatch(downloadCities(ahead.flatMap((trip) => trip.cityIds)));
};

export const saveTrip = (trip) => async (dispatch) => {
  await dispatch(editRecords([put('trips', trip)]));
  dispatch(tripChosen(trip.id));
  dispatch(downloadCities(trip.cityIds)).then(
    (names) =>
      names.length && dispatch(toastShown(`${listInWords(names)} will download when you’re next online.`)),
  );
};

/** Stores changes together with their trip, if that is a ready-made or recovered one. */
export const saveInTrip = (trip, changes) => (dispatch, getState) =>
  dispatch(
    editRecords(selectRecord(getState(), 'trips', trip.id) ? changes : [put('trips', trip), ...changes]),
  );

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
