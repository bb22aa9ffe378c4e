import { createAction, createSelector, createSlice } from '@reduxjs/toolkit';
import { describeFailure, UNREACHABLE } from '../utils/failures.js';
import { plural } from '../utils/text.js';
import {
  sameVisit,
  selectIsSignedIn,
  selectNeedsSignIn,
  selectOwner,
  selectUser,
  signedOut,
} from './account.js';
import {
  openRecords,
  selectProfile,
  selectRecordsError,
  selectRecordsStatus,
  selectUnsynced,
} from './records.js';
import { selectOnline, toastShown } from './session.js';
import { selectOffersUndo } from './undo.js';

/** Its payload is how many milliseconds to wait first. A later request replaces one that still waits. */
export const syncRequested = createAction('sync/requested');

const initialState = { running: 0, failures: 0, error: null, passes: 0 };

export const syncSlice = createSlice({
  name: 'sync',
  initialState,
  reducers: {
    syncStarted(state) {
      state.running += 1;
    },
    syncEnded(state, { payload: { pulled, error } }) {
      state.running -= 1;
      state.passes += Number(pulled);
      state.error = error;
      if (error) state.failures += 1;
      else if (pulled) state.failures = 0;
    },
    /** The user asked, so another failure is worth telling. */
    syncRetried(state) {
      state.failures = 0;
    },
  },
  extraReducers: (builder) => builder.addCase(signedOut, () => initialState),
});

export const { syncEnded, syncRetried } = syncSlice.actions;

export const selectSync = (state) => state.sync;

export const selectCanSync = (state) => selectIsSignedIn(state) && selectOnline(state);

/** Set while an account's profile may still be on its way, when the quiz would overwrite it. */
export const selectProfileWait = createSelector(
  [selectUser, selectProfile, selectSync, selectCanSync, selectRecordsError],
  (user, profile, sync, canSync, recordsError) =>
    user && !profile && !sync.passes
      ? { error: recordsError ?? (!canSync || sync.error ? UNREACHABLE : null) }
      : null,
);

export function selectSyncStatus(state) {
  const waiting = selectUnsynced(state) && `${plural(selectUnsynced(state), 'change')} waiting`;
  if (!selectUser(state)) return 'On this phone only';
  if (selectNeedsSignIn(state)) return 'Paused until you sign in';
  if (!selectOnline(state)) return waiting ? `Offline · ${waiting}` : 'Offline';
  if (state.sync.running) return 'Syncing…';
  if (state.sync.error) return waiting ? `Failed · ${waiting}` : 'Failed';
  return waiting || (state.sync.passes ? 'Up to date' : 'Syncing…');
}

async function attempt(records, uid) {
  try {
    const result = await records.sync(uid);
    const error = result?.refused
      ? `The server refused ${plural(result.refused, 'change')}. Your copy is kept on this phone.`
      : null;
    return { pulled: Boolean(result), error };
  } catch (error) {
    const isLocal = error.code?.startsWith?.('storage/');
    return {
      pulled: false,
      error: isLocal ? describeFailure(error) : 'Couldn’t sync. Your changes are kept on this phone.',
    };
  }
}

export const syncNow =
  ({ byHand } = {}) =>
  async (dispatch, getState, { records, accounts }) => {
    if (!selectCanSync(getState())) return;
    const uid = selectOwner(getState());
    const isCurrent = sameVisit(getState);
    dispatch(syncSlice.actions.syncStarted());
    if (selectRecordsStatus(getState()) === 'failed') await dispatch(openRecords());
    const outcome = await attempt(records, uid);
    // A refusal may mean that the account was deleted on another phone, and then this ends the session.
    if (outcome.pulled && outcome.error) await accounts.checkSession();
    if (!isCurrent()) return;
    // One toast for a run of failures. Going offline halfway is not one of them.
    const error = selectCanSync(getState()) ? outcome.error : null;
    dispatch(syncEnded({ ...outcome, error }));
    // An Undo on screen is the only way back from a delete, so it stays.
    if (error && (byHand || selectSync(getState()).failures === 1) && !selectOffersUndo(getState())) {
      dispatch(toastShown(error, { label: 'Retry', action: syncRetried() }));
    }
  };
