// What follows by itself from what.
import { isAnyOf } from '@reduxjs/toolkit';
import { RECORD_KINDS } from '../constants/records.js';
import { MINUTE_MS } from '../constants/time.js';
import { signedOut } from './account.js';
import { selectIndex } from './catalogue.js';
import { forgetLockedCities, loadCity, loadIndex } from './cityLoading.js';
import { dropOrphanPhotos, removeUnusedPhotoFiles } from './journal.js';
import { catchUpOnPlans, refreshPlans, selectRenewalDue, selectWanderer } from './plans.js';
import { followPosition, positionWanted } from './position.js';
import { appearanceChosen, cityChosen, PREFERENCES_KEY, selectCityId } from './preferences.js';
import { editRecords, recordsChanged, recordsOpened, selectRecordsStatus } from './records.js';
import { failureShown, selectLaunch, wokeUp } from './session.js';
import { selectSync, syncEnded, syncNow, syncRequested, syncRetried } from './sync.js';
import { downloadTripCities } from './tripCities.js';
import { undoRequested } from './undo.js';

const AFTER_EDIT_MS = 800;
const backOff = (failures) => Math.min(5000 * 2 ** (failures - 1), 10 * MINUTE_MS);

const changeOf = (selector) => (_, state, before) =>
  selectLaunch(before) === 'ready' && selector(state) !== selector(before);
const recordThat = (test) => (action) => recordsChanged.match(action) && action.payload.changes.some(test);

const loadCitiesInUse = () => async (dispatch, getState) => {
  const cityId = selectCityId(getState());
  if (cityId) await dispatch(loadCity(cityId));
  await dispatch(downloadTripCities());
};

export function addReactions(startListening) {
  const on = (predicate, effect) => startListening({ predicate, effect });
  const follow = (predicate, nextAction) =>
    on(predicate, async (action, { dispatch }) => {
      try {
        await dispatch(nextAction(action.payload));
      } catch (error) {
        dispatch(failureShown(error));
      }
    });

  follow(
    isAnyOf(appearanceChosen, cityChosen, signedOut),
    () =>
      (dispatch, getState, { storage }) =>
        storage.write([[PREFERENCES_KEY, getState().preferences]]),
  );
  follow(undoRequested.match, editRecords);
  on(positionWanted.match, followPosition);

  on(wokeUp.match, async (_, { dispatch }) => {
    dispatch(syncRequested(0));
    dispatch(catchUpOnPlans());
    await dispatch(loadIndex());
    await dispatch(loadCitiesInUse());
  });
  follow(cityChosen.match, loadCity);
  follow(changeOf(selectIndex), forgetLockedCities);
  follow(changeOf(selectWanderer), forgetLockedCities);
  follow(changeOf(selectWanderer), loadCitiesInUse);
  follow(
    (action, state, before) => changeOf(selectRenewalDue)(action, state, before) && selectRenewalDue(state),
    refreshPlans,
  );

  follow(
    recordThat(({ unsynced }) => unsynced),
    () => syncRequested(AFTER_EDIT_MS),
  );
  follow(syncRetried.match, () => syncRequested(0));
  on(syncRequested.match, async ({ payload: wait }, { cancelActiveListeners, delay, dispatch }) => {
    cancelActiveListeners();
    await delay(wait);
    dispatch(syncNow());
  });
  on(
    syncEnded.match,
    async ({ payload: { pulled, error } }, { cancelActiveListeners, delay, dispatch, getState }) => {
      cancelActiveListeners();
      if (pulled) [dropOrphanPhotos(), downloadTripCities()].forEach((action) => dispatch(action));
      if (!error) return;
      await delay(backOff(selectSync(getState()).failures));
      dispatch(syncRequested(0));
    },
  );

  const letsGoOfPhoto = recordThat(({ kind, record }) => record.deleted && RECORD_KINDS[kind].holdsPhoto);
  follow(
    (action, state) =>
      recordsOpened.match(action) || (letsGoOfPhoto(action) && selectRecordsStatus(state) === 'ready'),
    removeUnusedPhotoFiles,
  );
}
