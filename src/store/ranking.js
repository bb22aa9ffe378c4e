// From the open city's places to the list on screen. Each step is cached, so a tap redoes only its own.
import { createSelector } from '@reduxjs/toolkit';
import { usableInterestIds } from '../utils/access.js';
import { wallClock } from '../utils/clock.js';
import { applyFilters, timedPasses } from '../utils/filters.js';
import { rankPlaces } from '../utils/match.js';
import { selectCity, selectCityContent, selectTaxonomy } from './catalogue.js';
import { selectInsider } from './plans.js';
import { selectPosition } from './position.js';
import { selectProfile } from './records.js';
import { createClockSelector, selectNow } from './session.js';
import { selectChosenFilters, selectTonight } from './tonight.js';

export const selectPlaces = createSelector(
  [selectCityContent, selectTaxonomy],
  (content, { categories }) => content?.places.filter((place) => categories[place.categoryId]) ?? [],
);

const selectUsableProfile = createSelector(
  [selectProfile, selectTaxonomy, selectInsider],
  (profile, { interests }, insider) =>
    profile && { ...profile, interestIds: usableInterestIds(profile.interestIds, interests, insider) },
);

/** All that `summarisePlace` needs besides the place and its city. */
export const selectViewpoint = createClockSelector(
  [selectUsableProfile, selectTonight, selectInsider, selectTaxonomy, selectNow, selectPosition],
  (profile, tonight, insider, taxonomy, now, position) => ({
    profile,
    tonight,
    insider,
    taxonomy,
    now,
    position,
  }),
);

const selectRanking = createSelector(
  [selectPlaces, selectUsableProfile, selectInsider, (_, tonight) => tonight],
  (places, profile, insider, tonight) =>
    profile && tonight ? rankPlaces(places, profile, { tonight, insider }).map(({ place }) => place) : [],
);

/** The chosen filters, less those that can't apply just now. */
export const selectFilters = createSelector(
  [selectChosenFilters, selectTaxonomy, selectInsider, selectPosition],
  (filters, { interests }, insider, position) => ({
    ...filters,
    interestIds: usableInterestIds(filters.interestIds, interests, insider),
    walkable: filters.walkable && Boolean(position),
  }),
);

export const selectCityWall = createClockSelector(
  [selectCity, selectNow],
  (city, now) => city && wallClock(city.timezone, now),
);

const selectTimedPasses = createClockSelector([selectPlaces, selectCityWall, selectPosition], timedPasses);

export const selectFiltered = createSelector(
  [selectPlaces, selectFilters, selectTimedPasses, selectPosition],
  applyFilters,
);

/** `{ place, moved }`, best first. `moved` is how many ranks the last Tonight switch raised it. */
export const selectShortlist = createSelector(
  [
    (state) => selectRanking(state, selectTonight(state)),
    (state) => selectRanking(state, state.tonight.previous),
    selectFiltered,
  ],
  (ranking, before, { shown }) => {
    const rankBefore = new Map(
      before.filter((place) => shown.has(place)).map((place, rank) => [place, rank]),
    );
    return ranking
      .filter((place) => shown.has(place))
      .map((place, rank) => ({ place, moved: (rankBefore.get(place) ?? rank) - rank }));
  },
);
