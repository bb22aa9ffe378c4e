import { PLANS } from '../constants/plans.js';
import { isRunning } from './access.js';
import { dateText, localDate } from './dates.js';
import { plural } from './text.js';

/** What each plan opens, counted from the catalogue. */
export function planUnlocks({ cities, categories, interests, activities }) {
  const paid = cities.filter((city) => city.tier !== 'free');
  const countries = new Set(paid.map((city) => city.countryCode)).size;
  const openInterests = interests.filter((interest) => !interest.insiderOnly).length;
  return {
    visitor: [
      `${plural(cities.length - paid.length, 'city', 'cities')}, with no time limit`,
      `All ${categories.length} categories and ${openInterests} interests`,
      'Budget, journal and saved places',
    ],
    wanderer: [
      `${paid.length} more cities in ${plural(countries, 'country', 'countries')}`,
      'Each works offline once opened',
    ],
    insider: [
      `All ${interests.length} interests, for closer matches`,
      `Your skill level in ${plural(activities.length, 'activity', 'activities')}`,
    ],
  };
}

export function describeTerm(term, now) {
  if (!term) return null;
  const date = dateText(localDate(term.until));
  if (term.renews) return `Renews on ${date}`;
  return isRunning(term, now) ? `Ends on ${date}` : `Ran until ${date}`;
}

const OUTCOMES = {
  cancelled: 'Purchase cancelled. You weren’t charged.',
  declined: 'The store declined the payment. Check your payment method there and try again.',
  pending: 'The store is waiting for the payment to be approved. The plan opens once it is.',
  unverified:
    'We couldn’t confirm the purchase with the store yet. We’ll try again when you next open Onefarer, so don’t buy it twice.',
  taken: 'That subscription belongs to another Onefarer account. Sign in to that one to use it.',
  unknown: 'The store doesn’t recognise that purchase.',
  ended: 'That subscription has ended.',
};

export const describePurchase = (outcome, plan) =>
  outcome === 'active'
    ? { succeeded: true, text: `${PLANS[plan].name} is yours.` }
    : { text: OUTCOMES[outcome] };

export function describeRestore(outcomes) {
  const problem = outcomes.find((outcome) => !['active', 'ended'].includes(outcome));
  if (problem)
    return {
      text:
        problem === 'unverified'
          ? 'We couldn’t reach the store to confirm. Try again in a moment.'
          : OUTCOMES[problem],
    };
  return outcomes.includes('active')
    ? { succeeded: true, text: 'Your purchases are restored.' }
    : { text: 'This store account has no subscription to restore.' };
}
