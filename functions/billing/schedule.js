import { DAY, HOUR, MINUTE } from '../durations.js';

// An ended subscription can come back without the app: a late payment, or a pause of three months.
const WATCH_AFTER_END = 100 * DAY;

const timeSinceEnd = (purchase, now) => now - (purchase.paidUntil ?? purchase.firstSeenAt);
const isWatched = (purchase, now) => !purchase.replaced && timeSinceEnd(purchase, now) < WATCH_AFTER_END;

/** When to ask again about a purchase whose check was left unfinished; null for never. */
export const retryTime = (purchase, now) => (isWatched(purchase, now) ? now + HOUR : null);

/** When to ask again about a purchase that the store has just answered for; null for never. */
export function nextCheckTime(purchase, now) {
  if (!isWatched(purchase, now)) return null;
  // Daily even in mid-period, to notice a refund.
  if (purchase.state === 'active') return Math.min(purchase.paidUntil, now + DAY);
  const awaitsPayment =
    purchase.state === 'pending' || (purchase.renews && timeSinceEnd(purchase, now) < DAY);
  return now + (awaitsPayment ? HOUR : DAY);
}

/** Whether the app's request is a reason to ask the store now. */
export function mayRefresh({ nextCheckAt, paidUntil, refreshedAt = 0 }, now) {
  if (nextCheckAt === null) return false;
  // From an hour before the end, since the phone's clock may be ahead of ours.
  const due = nextCheckAt <= now || (paidUntil ?? 0) <= now + HOUR;
  const lapsedSinceRefresh = refreshedAt < paidUntil && paidUntil <= now;
  return due && (lapsedSinceRefresh || now - refreshedAt >= MINUTE);
}
