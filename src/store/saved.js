import { createSelector } from '@reduxjs/toolkit';
import { groupBy, headedRows } from '../utils/collections.js';
import { cityKey, selectCitiesById, selectCopies } from './catalogue.js';
import { drop, editRecords, put, selectRecord, selectRecords } from './records.js';
import { failureShown } from './session.js';

/** By city, latest first. A save keeps what its row shows, and the catalogue's own copy wins when in hand. */
export const selectSavedRows = createSelector([selectRecords('saved'), selectCopies], (saved, copies) => {
  const saves = Object.values(saved)
    .sort((a, b) => b.savedAt - a.savedAt)
    .map((save) => ({ ...save, ...copies[cityKey(save.cityId)]?.places.find(({ id }) => id === save.id) }));
  return headedRows(groupBy(saves, (save) => save.cityId));
});

export const toggleSaved = (place) => (dispatch, getState) => {
  const { id, name, cityId, categoryId, soloScore, socialScore } = place;
  const change = selectRecord(getState(), 'saved', id)
    ? drop('saved', id)
    : put('saved', {
        id,
        name,
        cityId,
        cityName: selectCitiesById(getState())[cityId].name,
        categoryId,
        soloScore,
        socialScore,
        savedAt: Date.now(),
      });
  return dispatch(editRecords([change])).catch((error) => dispatch(failureShown(error)));
};
