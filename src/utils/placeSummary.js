import { durationText } from './clock.js';
import { describeWalk, metresBetween } from './geo.js';
import { describeOpening } from './hours.js';
import { matchFactors, matchScore } from './match.js';
import { strongestReason } from './reasons.js';
import { dotted } from './text.js';

export const costSigns = (level) => '$'.repeat(level);

const shortDuration = (minutes) =>
  minutes < 120 ? `${minutes}\u00a0min` : `${Number((minutes / 60).toFixed(1))}\u00a0h`;

export const scoresInWords = ({ soloScore, socialScore }) => `solo ${soloScore}, social ${socialScore}`;

/** All that a card says about a place, for this user at this moment. `sentence` is for a screen reader. */
export function summarisePlace(place, timezone, viewpoint) {
  const { profile, taxonomy, now, position } = viewpoint;
  const factors = matchFactors(place, profile, viewpoint);
  const match = matchScore(place, profile, viewpoint);
  const category = taxonomy.categories[place.categoryId].name;
  const reason = strongestReason(place, factors, taxonomy);
  const opening = describeOpening(place, timezone, now);
  const walk = position && describeWalk(metresBetween(position, place));
  const sentence = [
    place.name,
    category,
    `match ${match}`,
    scoresInWords(place),
    `cost level ${place.costLevel} of 4`,
    `allow ${durationText(place.durationMin)}`,
    opening.text.replace(' ·', ','),
    walk,
    reason,
  ];
  return {
    factors,
    match,
    reason,
    opening,
    walk,
    meta: dotted(category, costSigns(place.costLevel), shortDuration(place.durationMin)),
    sentence: sentence.filter(Boolean).join(', '),
  };
}
