export const GUEST = 'guest';
export const PROFILE_ID = 'me';

/**
 * Every kind of user record, and which way it travels. A photo is fetched when shown instead of pulled.
 * `notes` are the app's own, such as sync cursors and the last known plan.
 */
export const RECORD_KINDS = {
  profile: { pushed: true, pulled: true },
  trips: { pushed: true, pulled: true },
  expenses: { pushed: true, pulled: true },
  journal: { pushed: true, pulled: true, holdsPhoto: true },
  saved: { pushed: true, pulled: true },
  photos: { pushed: true, large: true, holdsPhoto: true },
  drafts: { holdsPhoto: true },
  notes: {},
};

/** firestore.rules holds the same limits, and test/rules/limits.test.js keeps the two equal. */
export const LIMITS = {
  tripName: 80,
  tripCities: 50,
  expenseNote: 200,
  journalText: 10_000,
  contentName: 200,
  contentId: 128,
  photoData: 900_000,
  hundredths: 999_999_999_999,
};
