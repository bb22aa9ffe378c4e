import { byName } from './text.js';

const TONIGHT_COMPANY = { solo: 15, social: 85 };
const PACE_MINUTES = { slow: [90, Infinity], medium: [45, 180], fast: [0, 90] };

/** How a place and a profile compare on each input of the match. */
export function matchFactors(place, profile, { tonight, insider } = {}) {
  const company = TONIGHT_COMPANY[tonight] ?? profile.company;
  const [shortest, longest] = PACE_MINUTES[profile.pace];
  const skill = insider && profile.skills[place.activityId];
  const skillGap = skill && place.difficulty ? place.difficulty - skill : 0;
  return {
    sharedInterestIds: place.interestIds.filter((id) => profile.interestIds.includes(id)),
    inCategory: profile.categoryIds.includes(place.categoryId),
    costGap: place.costLevel - profile.budget,
    company,
    // In ten-thousandths. It blends solo and social, so it is never shown, only put in words.
    companyFit: company * place.socialScore + (100 - company) * place.soloScore,
    paceGap: Number(place.durationMin > longest) - Number(place.durationMin < shortest),
    skillMismatch: Math.abs(skillGap) > 1 ? skillGap : 0,
  };
}

// Whole numbers up to the one division: in floating point, 55.5 arrives as 55.4999… and rounds down.
function score(place, profile, options) {
  const factors = matchFactors(place, profile, options);
  const [shared, of] = place.interestIds.length
    ? [factors.sharedInterestIds.length, place.interestIds.length]
    : [1, 2];
  const thousandths =
    (factors.inCategory ? 15_000 : 4500) +
    (15_000 - 5000 * Math.abs(factors.costGap)) +
    3 * factors.companyFit +
    (factors.paceGap ? 6000 : 10_000);
  const exact = Math.min(100, Math.max(0, (30_000 * shared + thousandths * of) / (1000 * of)));
  const penalty = factors.skillMismatch ? 0.5 : 1;
  return { match: Math.round(Math.round(exact) * penalty), exact: exact * penalty };
}

export const matchScore = (place, profile, options) => score(place, profile, options).match;

/** Best first: by the shown match, then the unrounded one, then name. Nothing else moves a place. */
export function rankPlaces(places, profile, options) {
  return places
    .map((place) => ({ place, ...score(place, profile, options) }))
    .sort(
      (a, b) =>
        b.match - a.match ||
        b.exact - a.exact ||
        byName(a.place, b.place) ||
        (a.place.id < b.place.id ? -1 : 1),
    );
}
