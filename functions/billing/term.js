const endedBy = (time, paidUntil) => (paidUntil ? Math.min(paidUntil, time) : null);

/** The term of a purchase that a newer one has taken the place of. It never counts again. */
export const replacedTerm = (record, now) => ({
  state: 'ended',
  paidUntil: endedBy(now, record?.paidUntil),
  renews: false,
  replaced: true,
});

/** What a store's answer is worth now, given our earlier record of the purchase, if any. */
export function termOf({ state, paidUntil, renews }, record, now) {
  if (record?.replaced) return replacedTerm(record, now);
  if (state === 'pending') return { state, paidUntil: null, renews: false };
  if (state === 'active' && paidUntil > now) return { state, paidUntil, renews };

  // A purchase that was cut short may still carry a future date. It ends when we first saw it ended.
  const seenEnded = paidUntil > now && record?.state === 'ended' && record.paidUntil;
  return { state: 'ended', paidUntil: endedBy(seenEnded || now, paidUntil), renews };
}
