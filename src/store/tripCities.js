// A trip's unlocked cities are kept on the phone, so that landing with no data works.
import { listInWords } from '../utils/text.js';
import { cityKey, selectCitiesById, selectIsLocked, selectStored } from './catalogue.js';
import { loadCity } from './cityLoading.js';
import { selectRecords } from './records.js';
import { selectToday, toastShown } from './session.js';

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

export const downloadForTrip = (trip) => async (dispatch) => {
  const names = await dispatch(downloadCities(trip.cityIds));
  if (names.length) dispatch(toastShown(`${listInWords(names)} will download when you’re next online.`));
};

/** For trips saved offline or on another phone. */
export const downloadTripCities = () => (dispatch, getState) => {
  const ahead = Object.values(selectRecords('trips')(getState())).filter(
    ({ endDate }) => !endDate || endDate >= selectToday(getState()),
  );
  return dispatch(downloadCities(ahead.flatMap((trip) => trip.cityIds)));
};
