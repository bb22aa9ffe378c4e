import { dateOfDay, dayOf } from '../utils/clock.js';
import { meetupAgenda } from '../utils/meetups.js';
import { selectCity, selectCityContent } from './catalogue.js';
import { selectCityWall } from './ranking.js';
import { createClockSelector, selectNow } from './session.js';
import { selectTonight } from './tonight.js';

export const selectCityToday = (state) => selectCity(state) && dateOfDay(dayOf(selectCityWall(state)));

export const selectAgenda = createClockSelector(
  [selectCityContent, selectCity, selectNow],
  (content, city, now) => (content && city ? meetupAgenda(content.meetups, city.timezone, now) : []),
);

/** The next meetup still to come today, for a user who wants company. */
export const selectMeetupTonight = (state) =>
  selectTonight(state) === 'social'
    ? selectAgenda(state).find(({ date, underWay }) => date === selectCityToday(state) && !underWay)
    : undefined;
