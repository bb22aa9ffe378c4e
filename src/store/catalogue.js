// The index (cities and taxonomy) and each city's content, as far as they are in memory.
import { createSelector, createSlice } from '@reduxjs/toolkit';
import { isCityLocked } from '../utils/access.js';
import { indexById } from '../utils/collections.js';
import { selectWanderer } from './plans.js';
import { selectCityId } from './preferences.js';

export const INDEX_KEY = 'catalogue/index';
export const CITY_KEYS = 'catalogue/cities/';
export const cityKey = (cityId) => CITY_KEYS + cityId;

const NO_INDEX = { cities: [], categories: [], interests: [], activities: [] };
const IDLE = { loading: false, error: null };

// Each table is keyed by storage key.
export const catalogueSlice = createSlice({
  name: 'catalogue',
  initialState: { copies: {}, requests: {}, stored: {} },
  reducers: {
    copyLoaded(state, { payload: { key, copy } }) {
      state.copies[key] = copy;
    },
    copiesStored(state, { payload: keys }) {
      for (const key of keys) state.stored[key] = true;
    },
    copiesDropped(state, { payload: keys }) {
      for (const key of keys) [state.copies, state.stored].forEach((table) => delete table[key]);
    },
    requestChanged(state, { payload: { key, loading = false, error = null } }) {
      state.requests[key] = { loading, error };
    },
  },
});

export const { copyLoaded, copiesStored, copiesDropped, requestChanged } = catalogueSlice.actions;

export const selectCopies = (state) => state.catalogue.copies;
export const selectStored = (state) => state.catalogue.stored;
export const selectRequest = (state, key) => state.catalogue.requests[key] ?? IDLE;
export const selectIndex = (state) => selectCopies(state)[INDEX_KEY] ?? NO_INDEX;

export const selectCitiesById = createSelector([selectIndex], ({ cities }) => indexById(cities));

export const selectTaxonomy = createSelector([selectIndex], (index) => ({
  categories: indexById(index.categories),
  interests: indexById(index.interests),
  activities: indexById(index.activities),
}));

export const selectCity = (state) => selectCitiesById(state)[selectCityId(state)];

export function selectIsLocked(state, cityId) {
  const city = selectCitiesById(state)[cityId];
  return Boolean(city) && isCityLocked(city, selectWanderer(state));
}

export const selectContentOf = (state, cityId) =>
  selectIsLocked(state, cityId) ? undefined : selectCopies(state)[cityKey(cityId)];
export const selectCityContent = (state) => selectContentOf(state, selectCityId(state));
export const selectPlace = (state, cityId, placeId) =>
  selectContentOf(state, cityId)?.places.find(({ id }) => id === placeId);
