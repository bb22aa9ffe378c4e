export const aPlace = (fields) => ({
  id: fields?.name?.toLowerCase().replaceAll(' ', '-') ?? 'place',
  name: 'Place',
  cityId: 'lisbon',
  categoryId: 'food',
  interestIds: ['street-food'],
  lat: 38.7139,
  lon: -9.1394,
  address: '1 Test Street',
  soloScore: 60,
  socialScore: 60,
  costLevel: 2,
  durationMin: 60,
  hours: [],
  whyAlone: 'It has one stool.',
  bestTime: 'Dusk.',
  safetyNote: 'Mind the step.',
  ...fields,
});

export const aProfile = (fields) => ({
  pace: 'medium',
  budget: 2,
  categoryIds: ['food'],
  interestIds: [],
  company: 50,
  skills: {},
  ...fields,
});

export const aMeetup = (fields) => ({
  id: 'meetup',
  title: 'Wednesday chess',
  type: 'games',
  venue: 'The back room',
  lat: 38.71,
  lon: -9.14,
  rrule: 'FREQ=WEEKLY;BYDAY=WE',
  startDate: '2026-01-07',
  startLocal: '19:30',
  durationMin: 120,
  expectations: 'Boards are provided.',
  active: true,
  ...fields,
});

export const shift = (open, close, days = [1, 2, 3, 4, 5, 6, 7]) => ({ days, open, close });
