// What the user's plans open. The phone only remembers what the server wrote; it never grants anything.
import { PLAN_IDS, PLANS } from '../constants/plans.js';
import { DAY_MS } from '../constants/time.js';
import {
  awaitingRenewal,
  endingSoon,
  holdsPlan,
  lapsedLately,
  NO_ENTITLEMENT,
  settleRenewals,
} from '../utils/access.js';
import { createTurns } from '../utils/promises.js';
import { listInWords } from '../utils/text.js';
import { selectOwner, selectUser } from './account.js';
import { editRecords, put, recordsChanged, selectRecord, selectUnsynced } from './records.js';
import { clockTicked, createClockSelector, failureShown, selectNow } from './session.js';
import { selectCanSync } from './sync.js';

export const ENTITLEMENT_NOTE = 'entitlement';
const PURCHASES_NOTE = 'unsettled-purchases';
const UNSETTLED = ['pending', 'unverified'];

// One at a time, so that a slow old answer can't replace the one read after a purchase.
const inTurn = createTurns();

export const selectEntitlement = (state) =>
  selectRecord(state, 'notes', ENTITLEMENT_NOTE)?.plans ?? NO_ENTITLEMENT;
export const selectHolds = (state, plan) => holdsPlan(selectEntitlement(state)[plan], selectNow(state));
export const selectWanderer = (state) => selectHolds(state, 'wanderer');
export const selectInsider = (state) => selectHolds(state, 'insider');
export const selectPlanNames = (state) =>
  listInWords(PLAN_IDS.filter((plan) => selectHolds(state, plan)).map((plan) => PLANS[plan].name)) ||
  'Visitor';
export const selectEndingSoon = createClockSelector([selectEntitlement, selectNow], endingSoon);
export const selectRenewalDue = (state) =>
  awaitingRenewal(selectEntitlement(state), selectNow(state)).length > 0;

function selectUnsettled(state) {
  const note = selectRecord(state, 'notes', PURCHASES_NOTE);
  // By then a payment that the store has never mentioned again is not coming.
  return selectNow(state) - note?.updatedAt < 30 * DAY_MS ? note.productIds : [];
}

const noteFor = (uid, note) => async (dispatch, getState) => {
  if (selectOwner(getState()) !== uid) return;
  const changes = [put('notes', note)];
  // In memory first, so that a full disk neither keeps a plan open nor withholds one.
  dispatch(recordsChanged({ changes, unsynced: selectUnsynced(getState()) }));
  await dispatch(editRecords(changes));
};

/** Asks the server if it can be reached, then locks whatever has run out. */
export const refreshPlans =
  () =>
  (dispatch, getState, { billingFor }) =>
    inTurn(async () => {
      const uid = selectUser(getState())?.uid;
      if (!uid) return;
      let plans = selectEntitlement(getState());
      if (selectCanSync(getState())) {
        const renewalDue = lapsedLately(plans, Date.now());
        plans = await billingFor(uid)
          .currentEntitlement({ renewalDue })
          .catch(() => plans);
      }
      dispatch(clockTicked(Date.now()));
      await dispatch(noteFor(uid, { id: ENTITLEMENT_NOTE, plans: settleRenewals(plans, Date.now()) })).catch(
        (error) => dispatch(failureShown(error)),
      );
    });

const noteOutcomes = (uid, results) => (dispatch, getState) => {
  const productIds = new Set(selectUnsettled(getState()));
  for (const { productId, outcome } of results)
    productIds[UNSETTLED.includes(outcome) ? 'add' : 'delete'](productId);
  return dispatch(noteFor(uid, { id: PURCHASES_NOTE, productIds: [...productIds] }));
};

/** Gives Billing's outcome. The purchase is noted first, in case the app dies once the store has charged. */
export const buyPlan =
  (plan) =>
  async (dispatch, getState, { billingFor }) => {
    const uid = selectOwner(getState());
    const { productId } = PLANS[plan];
    const wasUnsettled = selectUnsettled(getState()).includes(productId);
    await dispatch(noteOutcomes(uid, [{ productId, outcome: 'pending' }]));
    let outcome = await billingFor(uid).buy(productId);
    if (outcome === 'active') {
      await dispatch(refreshPlans());
      if (!selectHolds(getState(), plan)) outcome = 'unverified';
    }
    // Backing out of a second try must not forget a first one that was paid for.
    if (!wasUnsettled || outcome === 'active') await dispatch(noteOutcomes(uid, [{ productId, outcome }]));
    return outcome;
  };

/** Gives the outcome of each purchase that the store account owns. */
export const restorePurchases =
  (productIds) =>
  async (dispatch, getState, { billingFor }) => {
    const uid = selectOwner(getState());
    const results = await billingFor(uid).restore(productIds);
    if (results.length) await dispatch(noteOutcomes(uid, results));
    await dispatch(refreshPlans());
    return results.map(({ outcome }) => outcome);
  };

export const catchUpOnPlans = () => (dispatch, getState) => {
  dispatch(refreshPlans());
  const unsettled = selectUnsettled(getState());
  // If this fails too they stay noted, for the next time.
  if (unsettled.length && selectCanSync(getState())) dispatch(restorePurchases(unsettled)).catch(() => {});
};
