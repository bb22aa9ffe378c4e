// Content comes from the device first. The server is asked only when the copy is stale or missing.
import { DAY_MS } from '../constants/time.js';
import { describeFailure, failure } from '../utils/failures.js';
import {
  CITY_KEYS,
  cityKey,
  copiesDropped,
  copiesStored,
  copyLoaded,
  INDEX_KEY,
  requestChanged,
  selectCopies,
  selectIsLocked,
  selectRequest,
  selectTaxonomy,
} from './catalogue.js';
import { refreshPlans } from './plans.js';
import { failureShown, selectOnline } from './session.js';

export const restoreCopy =
  (key) =>
  async (dispatch, getState, { storage }) => {
    const [copy] = await storage.read([key]);
    if (copy?.fetchedAt) dispatch(copyLoaded({ key, copy }));
  };

/** Gives the error, if it failed. A failure never replaces the copy in hand. */
const load =
  ({ key, maxAge, fetch, isAllowed = () => true }) =>
  async (dispatch, getState, { storage }) => {
    if (selectRequest(getState(), key).loading || !isAllowed()) return null;
    const held = () => selectCopies(getState())[key];
    const isFresh = () => Math.abs(Date.now() - held()?.fetchedAt) < maxAge;
    if (isFresh()) return null;
    dispatch(requestChanged({ key, loading: true }));
    try {
      if (!held()) await dispatch(restoreCopy(key));
      if (!isFresh()) {
        if (!selectOnline(getState())) throw failure('offline');
        const copy = { ...(await fetch()), fetchedAt: Date.now() };
        if (isAllowed()) {
          dispatch(copyLoaded({ key, copy }));
          await storage.write([[key, copy]]).then(
            () => dispatch(copiesStored([key])),
            (error) => dispatch(failureShown(error)),
          );
        }
      }
      dispatch(requestChanged({ key }));
      return null;
    } catch (error) {
      dispatch(requestChanged({ key, error: describeFailure(error) }));
      return error;
    }
  };

const having = (lists) => (copy) =>
  lists.every((list) => copy[list].length) ? copy : Promise.reject(failure('catalogue/empty'));

export const loadIndex =
  ({ force } = {}) =>
  (dispatch, getState, { content }) =>
    dispatch(
      load({
        key: INDEX_KEY,
        maxAge: force ? 0 : 7 * DAY_MS,
        fetch: () => content.fetchIndex().then(having(['cities', 'categories'])),
      }),
    );

export const loadCity =
  (cityId, { force } = {}) =>
  async (dispatch, getState, { content }) => {
    async function fetch() {
      const copy = await content.fetchCity(cityId).then(having(['places']));
      const { categories } = selectTaxonomy(getState());
      if (copy.places.some((place) => !categories[place.categoryId]))
        await dispatch(loadIndex({ force: true }));
      return copy;
    }
    const isAllowed = () => !selectIsLocked(getState(), cityId);
    const error = await dispatch(
      load({ key: cityKey(cityId), maxAge: force ? 0 : DAY_MS, fetch, isAllowed }),
    );
    // The server knows better than this phone: the plan has ended or the city has changed tier.
    if (error?.code === 'permission-denied')
      await Promise.all([dispatch(refreshPlans()), dispatch(loadIndex({ force: true }))]);
    return error;
  };

/** Drops cities from memory and from the device: all of them, or those that pass `which`. */
export const forgetCities =
  (which = () => true) =>
  async (dispatch, getState, { storage }) => {
    const stored = await storage.keys(CITY_KEYS);
    const dropped = [...new Set([...stored, ...Object.keys(selectCopies(getState()))])].filter(
      (key) => key.startsWith(CITY_KEYS) && which(key.slice(CITY_KEYS.length)),
    );
    dispatch(copiesStored(stored));
    dispatch(copiesDropped(dropped));
    await storage.remove(dropped);
  };

export const forgetLockedCities = () => (dispatch, getState) =>
  dispatch(forgetCities((cityId) => selectIsLocked(getState(), cityId)));
