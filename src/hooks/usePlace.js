import { useSelector } from 'react-redux';
import { selectCitiesById, selectPlace } from '../store/catalogue.js';
import { selectCityId } from '../store/preferences.js';
import { selectViewpoint } from '../store/ranking.js';
import { weekOfHours } from '../utils/hours.js';
import { summarisePlace } from '../utils/placeSummary.js';
import { explainMatch } from '../utils/reasons.js';

/** Everything that Place detail shows. Empty if the place has left the catalogue. */
export function usePlace(cityId, placeId) {
  const { timezone } = useSelector(selectCitiesById)[cityId];
  const isOpenCity = useSelector(selectCityId) === cityId;
  const viewpoint = useSelector(selectViewpoint);
  const place = useSelector((state) => selectPlace(state, cityId, placeId));
  const { taxonomy, profile, tonight, now } = viewpoint;
  if (!taxonomy.categories[place?.categoryId]) return {};

  const summary = summarisePlace(place, timezone, isOpenCity ? viewpoint : { ...viewpoint, position: null });
  return {
    place,
    summary,
    reasons: explainMatch(place, summary.factors, { taxonomy, pace: profile.pace, tonight }),
    week: weekOfHours(place.hours, timezone, now),
    activity: taxonomy.activities[place.activityId],
  };
}
