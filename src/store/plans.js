// What the user's plans open. The phone only remembers what the server wrote; it never grants anything.
import { createSelector } from '@reduxjs/toolkit';
import { PLAN_IDS, PLANS } from '../constants/plans.js';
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
import { selectIsSignedIn, selectOwner, selectUser } from './account.js';
import { editRecords, put, selectRecord } from './records.js';
import { clockTicked, failureShown, selectNow, selectOnline } from './session.js';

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
export const selectEndingSoon = createSelector([selectEntitlement, selectNow], endingSoon);
export const selectRenewalDue = (state) =>
  awaitingRenewal(selectEntitlement(state), selectNow(state)).length > 0;

const selectUnsettled = (state) => selectRecord(state, 'notes', PURCHASES_NOTE)?.productIds ?? [];

const noteFor = (uid, note) => (dispatch, getState) =>
  selectOwner(getState()) === uid ? dispatch(editRecords([put('notes', note)])) : Promise.resolve();

/** Asks the server if it can be reached, then locks whatever has run out. */
export const refreshPlans =
  () =>
  (dispatch, getState, { billingFor }) =>
    inTurn(async () => {
      const uid = selectUser(getState())?.uid;
      if (!uid) return;
      let plans = selectEntitlement(getState());
      if (selectOnline(getState()) && selectIsSignedIn(getState())) {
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
    const outcome = await billingFor(uid).buy(productId);
    // Backing out of a second try must not forget a first one that was paid for.
    if (!wasUnsettled || outcome === 'active') await dispatch(noteOutcomes(uid, [{ productId, outcome }]));
    if (outcome === 'active') await dispatch(refreshPlans());
    return outcome;
  };

/** Gives the outcome of each purchase that the store account owns. */
export const restorePurchases =
  (productIds) =>
  async (dispatch, getState, { billingFor }) => {
    const uid = selectOwner(getState());
    const results = await billingFor(uid).restore(productIds);
    await dispatch(noteOutcomes(uid, results));
    await dispatch(refreshPlans());
    return results.map(({ outcome }) => outcome);
  };

export const catchUpOnPlans = () => (dispatch, getState) => {
  dispatch(refreshPlans());
  const unsettled = selectUnsettled(getState());
  // If this fails too they stay noted, for the next time.
  if (unsettled.length && selectOnline(getState())) dispatch(restorePurchases(unsettled)).catch(() => {});
};
