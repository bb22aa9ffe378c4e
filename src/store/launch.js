import { PLAN_IDS } from '../constants/plans.js';
import { PROFILE_ID } from '../constants/records.js';
import { MINUTE_MS } from '../constants/time.js';
import { ACCOUNT_KEY, selectOwner, signedIn } from './account.js';
import { cityKey, INDEX_KEY } from './catalogue.js';
import { forgetLockedCities, restoreCopy } from './cityLoading.js';
import { ENTITLEMENT_NOTE, selectEntitlement } from './plans.js';
import { positionWanted } from './position.js';
import { PREFERENCES_KEY, preferencesRestored } from './preferences.js';
import { openRecords, recordsChanged } from './records.js';
import { clockTicked, connectionChanged, launchReached, selectNow, selectOnline, wokeUp } from './session.js';
import { watchAccount } from './signIn.js';
import { nightChecked } from './tonight.js';

const FIRST_RECORDS = [
  ['profile', PROFILE_ID],
  ['notes', ENTITLEMENT_NOTE],
];

/** Reads just what the first screen needs, from the device alone. */
export const launch =
  () =>
  async (dispatch, getState, { storage, records }) => {
    try {
      const [preferences, user] = await storage.read([PREFERENCES_KEY, ACCOUNT_KEY]);
      dispatch(preferencesRestored(preferences));
      if (user?.uid) dispatch(signedIn(user));
      const [changes] = await Promise.all([
        records.preview(selectOwner(getState()), FIRST_RECORDS),
        dispatch(restoreCopy(INDEX_KEY)),
        preferences?.cityId && dispatch(restoreCopy(cityKey(preferences.cityId))),
      ]);
      dispatch(recordsChanged({ changes }));
      dispatch(launchReached('ready'));
    } catch {
      dispatch(launchReached('failed'));
    }
  };

// The store's clock moves once a minute, and at the very second that a plan ends.
const tick = () => (dispatch, getState) => {
  const [before, now] = [selectNow(getState()), Date.now()];
  const ends = PLAN_IDS.map((plan) => selectEntitlement(getState())[plan]?.until);
  const isNewMinute = Math.floor(now / MINUTE_MS) !== Math.floor(before / MINUTE_MS);
  if (isNewMinute || ends.some((end) => before < end && end <= now)) dispatch(clockTicked(now));
};

/** Starts all that can wait until the first screen is drawn. Gives a function that stops it. */
export const startBackgroundWork = () => (dispatch, getState, services) => {
  const clock = setInterval(() => dispatch(tick()), 1000);
  const stops = [
    () => clearInterval(clock),
    services.connectivity.watch((online) => {
      if (online === selectOnline(getState())) return;
      dispatch(connectionChanged(online));
      if (online) dispatch(wokeUp());
    }),
    services.watchForeground(() => {
      dispatch(tick());
      dispatch(nightChecked(Date.now()));
      dispatch(positionWanted({ ask: false }));
      dispatch(wokeUp());
    }),
  ];
  Promise.allSettled([dispatch(openRecords()), dispatch(forgetLockedCities())]).then(() => {
    stops.push(dispatch(watchAccount()));
    dispatch(positionWanted({ ask: false }));
    dispatch(wokeUp());
  });
  return () => stops.forEach((stop) => stop());
};
