// An invented city, as Firestore would hold it.

/** A Tuesday, 17:00 in Porto Claro. */
export const NOW = Date.parse('2027-03-16T17:00:00Z');

export const CENTRE = { lat: 38.7, lon: -9.1 };

const city = {
  ...CENTRE,
  countryCode: 'PT',
  countryName: 'Portugal',
  currency: 'EUR',
  region: 'europe',
  timezone: 'Europe/Lisbon',
};

export const INDEX = {
  cities: [
    { ...city, id: 'claro', name: 'Porto Claro', tier: 'free' },
    { ...city, id: 'alta', name: 'Vila Alta', tier: 'wanderer' },
  ],
  categories: [
    { id: 'food', name: 'Food' },
    { id: 'sport', name: 'Sport & adventure' },
  ],
  interests: [
    { id: 'noodles', name: 'Noodles', categoryId: 'food', insiderOnly: false },
    { id: 'climbing', name: 'Climbing', categoryId: 'sport', insiderOnly: true },
  ],
  activities: [{ id: 'climbing', name: 'Climbing', interestId: 'climbing' }],
};

const place = { cityId: 'claro', lon: CENTRE.lon, costLevel: 2, durationMin: 60 };
const diner = {
  ...place,
  categoryId: 'food',
  interestIds: ['noodles'],
  hours: [{ days: [1, 2, 3, 4, 5, 6], open: '12:00', close: '23:00' }],
  address: '1 Rua do Cais',
  whyAlone: 'Every seat faces the kitchen.',
  bestTime: 'Before eight.',
  safetyNote: 'The steps are steep.',
};
// An editor can leave any of these blank, and a blank must not reach the screen outside <Text>.
const BLANKS = { localName: '', address: '', whyAlone: '', bestTime: '', safetyNote: '', costNote: '' };

export const CONTENT = {
  places: [
    {
      ...diner,
      id: 'counter',
      name: 'Quiet Counter',
      localName: 'O Balcão',
      lat: 38.703,
      soloScore: 90,
      socialScore: 20,
    },
    { ...diner, id: 'table', name: 'Long Table', lat: 38.697, soloScore: 20, socialScore: 90 },
    {
      ...place,
      ...BLANKS,
      id: 'wall',
      name: 'Harbour Wall',
      categoryId: 'sport',
      interestIds: ['climbing'],
      activityId: 'climbing',
      difficulty: 2,
      lat: 38.75,
      soloScore: 0,
      socialScore: 0,
    },
  ],
  meetups: [
    {
      ...CENTRE,
      id: 'games',
      title: 'Board games night',
      type: 'games',
      venue: 'The Anchor',
      rrule: 'FREQ=WEEKLY;BYDAY=TU',
      startDate: '2027-01-05',
      startLocal: '19:30',
      durationMin: 120,
      expectations: 'A host seats newcomers.',
      active: true,
    },
  ],
  emergency: [{ id: 'general', service: 'general', number: '112' }],
  phrases: [
    { id: 'one', english: 'A table for one', local: 'Mesa para um', romanised: '', language: 'pt-PT' },
  ],
};

export const PROFILE = {
  pace: 'medium',
  budget: 2,
  categoryIds: ['food'],
  interestIds: [],
  company: 10,
  skills: {},
  homeCurrency: 'EUR',
};
