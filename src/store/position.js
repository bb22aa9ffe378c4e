// The user's position, which lives in memory only.
import { createAction, createSelector, createSlice } from '@reduxjs/toolkit';
import { CITY_RADIUS_M, metresBetween } from '../utils/geo.js';
import { selectCity } from './catalogue.js';

const FIRST_FIX_MS = 12_000;

/** With `{ ask: true }`, a user who was never asked for permission is asked. */
export const positionWanted = createAction('position/wanted');

export const positionSlice = createSlice({
  name: 'position',
  initialState: { status: 'undetermined', point: null },
  reducers: {
    positionFound: (_, { payload }) => ({ status: 'found', point: payload }),
    positionMissing: (_, { payload }) => ({ status: payload, point: null }),
  },
});

const { positionFound, positionMissing } = positionSlice.actions;

/** Null unless the user is in the open city. */
export const selectPosition = createSelector([(state) => state.position.point, selectCity], (point, city) =>
  point && city && metresBetween(city, point) <= CITY_RADIUS_M ? point : null,
);

/** `undetermined`, `denied`, `locating`, `unavailable`, `far` or `found`. */
export const selectPositionStatus = (state) =>
  state.position.point && !selectPosition(state) ? 'far' : state.position.status;

/** Follows the user until a later request takes over. */
export async function followPosition({ payload: { ask } }, { dispatch, getState, extra, ...listener }) {
  let stop;
  try {
    const permission = await extra.location.permission({ ask });
    listener.throwIfCancelled();
    listener.cancelActiveListeners();
    if (permission !== 'granted') {
      dispatch(positionMissing(permission));
      return;
    }
    if (!getState().position.point) dispatch(positionMissing('locating'));
    const firstFix = listener.condition(positionFound.match, FIRST_FIX_MS);
    stop = await extra.location.watch((point) => dispatch(positionFound(point)));
    if (!(await firstFix)) dispatch(positionMissing('unavailable'));
    await listener.condition(() => false);
  } catch {
    if (!listener.signal.aborted) dispatch(positionMissing('unavailable'));
  } finally {
    stop?.();
  }
}
