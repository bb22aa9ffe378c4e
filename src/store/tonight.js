// Tonight and the filters, shared by the Shortlist and the Map. Never stored.
import { createSlice } from '@reduxjs/toolkit';
import { nightEnd } from '../utils/clock.js';
import { toggled } from '../utils/collections.js';
import { NO_FILTERS } from '../utils/filters.js';
import { signedOut } from './account.js';
import { selectCity } from './catalogue.js';
import { cityChosen } from './preferences.js';

// `previous` is the position before the last switch, against which each card's rise or fall is shown.
const initialState = { position: 'usual', previous: null, endsAt: null, filters: NO_FILTERS };

export const tonightSlice = createSlice({
  name: 'tonight',
  initialState,
  reducers: {
    tonightSwitched: (state, { payload }) => ({ ...state, ...payload, previous: state.position }),
    nightChecked: (state, { payload: now }) =>
      state.endsAt && now >= state.endsAt ? { ...initialState, filters: state.filters } : state,
    /** Flips a switch, or with `id` adds to or takes from a list. */
    filterToggled({ filters }, { payload: { name, id } }) {
      filters[name] = id ? toggled(filters[name], id) : !filters[name];
    },
    filtersReset(state) {
      state.filters = NO_FILTERS;
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(signedOut, () => initialState)
      .addCase(cityChosen, (state) => ({ ...state, previous: null, filters: NO_FILTERS })),
});

export const { nightChecked, filterToggled, filtersReset } = tonightSlice.actions;

export const selectChosenFilters = (state) => state.tonight.filters;

export const selectTonight = (state) => state.tonight.position;

export const switchTonight = (position) => (dispatch, getState) => {
  if (position === selectTonight(getState())) return;
  const endsAt = nightEnd(selectCity(getState()).timezone, Date.now());
  dispatch(tonightSlice.actions.tonightSwitched({ position, endsAt }));
};
