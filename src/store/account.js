import { createSlice } from '@reduxjs/toolkit';
import { GUEST } from '../constants/records.js';

export const ACCOUNT_KEY = 'account';

export const accountSlice = createSlice({
  name: 'account',
  initialState: { user: null, needsSignIn: false, signOuts: 0 },
  reducers: {
    signedIn: (state, { payload }) => ({ ...state, user: payload, needsSignIn: false }),
    signedOut: ({ signOuts }) => ({ user: null, needsSignIn: false, signOuts: signOuts + 1 }),
    /** Firebase ended the session by itself. The records stay until the user signs in again or out. */
    signInLapsed(state) {
      state.needsSignIn = Boolean(state.user);
    },
  },
});

export const { signedIn, signedOut, signInLapsed } = accountSlice.actions;

export const selectUser = (state) => state.account.user;
export const selectSignOuts = (state) => state.account.signOuts;
export const selectOwner = (state) => selectUser(state)?.uid ?? GUEST;
export const selectNeedsSignIn = (state) => state.account.needsSignIn;
export const selectIsSignedIn = (state) => Boolean(selectUser(state)) && !selectNeedsSignIn(state);

/** For work that takes time: gives a check that nobody has signed in or out since this call. */
export function sameVisit(getState) {
  const visit = () => `${selectOwner(getState())}/${selectSignOuts(getState())}`;
  const started = visit();
  return () => visit() === started;
}
