// Choices that belong to this phone, not to an account.
import { createSlice } from '@reduxjs/toolkit';
import { signedOut } from './account.js';

export const PREFERENCES_KEY = 'preferences';

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState: { appearance: 'system', cityId: null },
  reducers: {
    preferencesRestored: (state, { payload }) => ({ ...state, ...payload }),
    appearanceChosen(state, { payload }) {
      state.appearance = payload;
    },
    cityChosen(state, { payload }) {
      state.cityId = payload;
    },
  },
  extraReducers: (builder) =>
    builder.addCase(signedOut, (state) => {
      state.cityId = null;
    }),
});

export const { preferencesRestored, appearanceChosen, cityChosen } = preferencesSlice.actions;

export const selectAppearance = (state) => state.preferences.appearance;
export const selectCityId = (state) => state.preferences.cityId;
