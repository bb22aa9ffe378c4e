import {
  ACCOUNT_KEY,
  selectIsSignedIn,
  selectOwner,
  selectUser,
  signedIn,
  signedOut,
  signInLapsed,
} from './account.js';
import { forgetCities } from './cityLoading.js';
import { openRecords } from './records.js';
import { failureShown, selectToast, toastDismissed, toastShown, wokeUp } from './session.js';

// Set while we end the session ourselves, so that it isn't taken for a lapse.
let leaving = false;

const clearDevice =
  () =>
  async (dispatch, getState, { records, storage, clearTemporaryFiles }) => {
    try {
      await records.erase(selectOwner(getState()));
      await storage.remove([ACCOUNT_KEY]);
    } catch (error) {
      // The session has ended but records remain. They stay usable until the user tries again.
      dispatch(signInLapsed());
      await dispatch(openRecords());
      throw error;
    }
    // An Undo left on screen would write the last user's record for the next one.
    dispatch(toastDismissed(selectToast(getState())?.id));
    dispatch(signedOut());
    await Promise.all([dispatch(forgetCities()), dispatch(openRecords()), clearTemporaryFiles()]);
  };

const takeAccount =
  (user) =>
  async (dispatch, getState, { storage }) => {
    const previous = selectUser(getState());
    // The same address under a new uid: the account that was here has been deleted.
    if (previous && previous.uid !== user.uid) await dispatch(clearDevice());
    dispatch(signedIn(user));
    if (previous?.uid !== user.uid) {
      // Stored before the guest's records move, so that a crash in between still finds them.
      await storage.write([[ACCOUNT_KEY, user]]).catch((error) => dispatch(failureShown(error)));
      await dispatch(openRecords());
    }
    dispatch(wokeUp());
  };

export const watchAccount =
  () =>
  (dispatch, getState, { accounts }) =>
    accounts.watch((user) => {
      if (leaving) return;
      const held = selectUser(getState());
      // A session under another uid can't sync these records, and is no reason to wipe them unasked.
      if (!user || (held && held.uid !== user.uid)) dispatch(signInLapsed());
      else if (!selectIsSignedIn(getState())) dispatch(takeAccount(user));
    });

/** `how` is `signIn` or `create`. It rejects with Firebase's error and leaves the user as they were. */
export const enterAccount =
  (how, login) =>
  async (dispatch, getState, { accounts }) => {
    const wasGuest = !selectUser(getState());
    const user = await accounts[how](login);
    // For a guest, `watchAccount` has taken the account already, as it does after a crash at this point.
    if (!wasGuest) await dispatch(takeAccount(user));
  };

/** Signs out, if signed in, and clears the user's records from this phone. */
export const leaveDevice =
  () =>
  async (dispatch, getState, { accounts }) => {
    leaving = true;
    try {
      await accounts.signOut();
      await dispatch(clearDevice());
    } finally {
      leaving = false;
    }
  };

export const deleteAccount =
  (password) =>
  async (dispatch, getState, { accounts }) => {
    await accounts.remove(password);
    await dispatch(leaveDevice());
    dispatch(toastShown('Your account and everything in it has been deleted.'));
  };
