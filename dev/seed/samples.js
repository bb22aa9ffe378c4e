import { DAY_MS } from '../../src/constants/time.js';
import { localDate } from '../../src/utils/dates.js';
import { convert } from '../../src/utils/money.js';

export const SAMPLE_PROFILE = {
  pace: 'medium',
  budget: 2,
  categoryIds: ['food', 'bars', 'music', 'coffee'],
  interestIds: [
    'counter-dining',
    'local-classics',
    'shared-tables',
    'cinema',
    'live-music',
    'dancing',
    'bookshops',
  ],
  company: 35,
  skills: {},
  homeCurrency: 'GBP',
};

const SPENDING = [
  ['food', 'Pastel de nata and a bica', 260],
  ['stay', 'Hostel in Graça', 2800],
  ['food', 'Counter dinner', 1650],
  ['transport', 'Metro top-up', 500],
  ['activity', 'Film at the Cinemateca', 320],
  ['food', 'Grilled sardines', 1400],
  ['stay', 'Hostel in Graça', 2800],
  ['activity', 'Surf lesson', 3500],
  ['other', 'Second-hand Pessoa', 700],
  ['transport', 'Ferry to Cacilhas', 310],
  ['food', '', 890],
];

const MEMORIES = [
  [
    'Sat at the counter until midnight. The waiter slid over a second soup without asking and would not put it on the bill.',
    'lisbon-galeto',
    'Galeto',
  ],
  [
    'Took the wrong tram and stayed on it. Washing lines, a barber asleep in his own chair, and the river at the end of every street.',
  ],
  ['Rain all day. Read half a novel in one café and the other half in the next.'],
  [
    'One croquette, served as if it were a banquet. The man on the next stool drew me a map of his Lisbon on a napkin.',
    'lisbon-gambrinus',
    'Gambrinus',
  ],
  ['First night. Climbed to the top of the hill with my bag still on, just to see where I was.'],
];

/** A trip under way, with its records spread over the days up to `now`. */
export function livedInTrip({ days = 10, expenses = 38, entries = 5, now = Date.now() } = {}) {
  const tripId = 'sample-trip';
  const spread = (count, name, make) =>
    Array.from({ length: count }, (_, at) => {
      const instant = now - Math.floor((at * days) / count) * DAY_MS;
      return { id: `${name}-${at}`, tripId, date: localDate(instant), createdAt: instant - at, ...make(at) };
    });
  return {
    trips: [
      {
        id: tripId,
        name: 'Portugal, slowly',
        cityIds: ['lisbon', 'porto'],
        startDate: localDate(now - (days - 1) * DAY_MS),
        endDate: null,
        dailyLimit: 5500,
        currency: 'GBP',
      },
    ],
    expenses: spread(expenses, 'expense', (at) => {
      const [category, note, amount] = SPENDING[at % SPENDING.length];
      return {
        category,
        note,
        amount,
        currency: 'EUR',
        rate: 0.86,
        homeAmount: convert(amount, 0.86, 'GBP'),
        homeCurrency: 'GBP',
      };
    }),
    journal: spread(entries, 'entry', (at) => {
      const [text, placeId = null, placeName = null] = MEMORIES[at % MEMORIES.length];
      return { text, placeId, placeName, cityId: 'lisbon', cityName: 'Lisbon', photoId: null };
    }),
  };
}
