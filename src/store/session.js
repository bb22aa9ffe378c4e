// What lasts only while the app runs. None of it is stored or sent.
import { createAction, createSelectorCreator, createSlice, lruMemoize, nanoid } from '@reduxjs/toolkit';
import { localDate } from '../utils/dates.js';
import { describeFailure } from '../utils/failures.js';

/** Launch, a return to the foreground or a reconnect: time to catch up with the server. */
export const wokeUp = createAction('session/wokeUp');

export const sessionSlice = createSlice({
  name: 'session',
  initialState: () => ({ launch: 'loading', now: Date.now(), online: true, toast: null }),
  reducers: {
    launchReached(state, { payload }) {
      state.launch = payload;
    },
    clockTicked(state, { payload }) {
      state.now = payload;
    },
    connectionChanged(state, { payload }) {
      state.online = payload;
    },
    /** `button` is `{ label, action }`, with the action to dispatch. */
    toastShown: {
      prepare: (message, button) => ({ payload: { id: nanoid(), message, button } }),
      reducer(state, { payload }) {
        state.toast = payload;
      },
    },
    toastDismissed(state, { payload: id }) {
      if (state.toast?.id === id) state.toast = null;
    },
  },
});

export const { launchReached, clockTicked, connectionChanged, toastShown, toastDismissed } =
  sessionSlice.actions;

export const failureShown = (error) => toastShown(describeFailure(error));

export const selectLaunch = (state) => state.session.launch;
export const selectNow = (state) => state.session.now;
export const selectOnline = (state) => state.session.online;
export const selectToast = (state) => state.session.toast;

/** For selectors that read the clock. The default memoizer would keep every minute's result. */
export const createClockSelector = createSelectorCreator(lruMemoize);

export const selectToday = createClockSelector([selectNow], localDate);
