import * as fc from 'fast-check';
import { matchFactors, matchScore, rankPlaces } from '../../src/utils/match.js';
import { explainMatch, strongestReason } from '../../src/utils/reasons.js';
import cases from '../cases/match.json';
import { aPlace, aProfile } from '../support/examples.js';

const SEEDED = { seed: 2027, numRuns: 200 };
const between = (min, max) => fc.integer({ min, max });
const interestIds = fc.subarray(['a', 'b', 'c', 'd']);
const place = fc.record({
  id: fc.uuid(),
  name: fc.constantFrom('Alba', 'Álamo', 'Bar'),
  categoryId: fc.constantFrom('food', 'art'),
  interestIds,
  soloScore: fc.oneof(fc.constant(50), between(0, 100)),
  socialScore: fc.oneof(fc.constant(50), between(0, 100)),
  costLevel: between(1, 4),
  durationMin: between(10, 300),
  activityId: fc.constant('climbing'),
  difficulty: between(1, 3),
});
const profile = fc
  .record({
    pace: fc.constantFrom('slow', 'medium', 'fast'),
    budget: between(1, 4),
    interestIds,
    company: between(0, 100),
    skills: fc.record({ climbing: between(1, 3) }),
  })
  .map(aProfile);
const options = fc.record({ tonight: fc.constantFrom('solo', 'usual', 'social'), insider: fc.boolean() });
const names = (...args) => rankPlaces(...args).map((ranked) => ranked.place.name);

test('the match equals every worked case', () => {
  expect(cases.map(({ args }) => matchScore(...args))).toEqual(cases.map(({ expected }) => expected));
});

test('the order does not depend on the order of the input', () => {
  const twoOrders = fc
    .array(place, { maxLength: 25 })
    .chain((list) => fc.tuple(fc.constant(list), fc.shuffledSubarray(list, { minLength: list.length })));
  fc.assert(
    fc.property(twoOrders, profile, options, ([one, other], ...rest) => {
      expect(rankPlaces(other, ...rest)).toEqual(rankPlaces(one, ...rest));
    }),
    SEEDED,
  );
});

test.each(['socialScore', 'soloScore'])('a higher %s never lowers a match', (field) => {
  fc.assert(
    fc.property(place, between(0, 100), profile, options, (lower, score, ...rest) => {
      const higher = { ...lower, [field]: Math.max(score, lower[field]) };
      expect(matchScore(higher, ...rest)).toBeGreaterThanOrEqual(matchScore(lower, ...rest));
    }),
    SEEDED,
  );
});

test('equal matches are ordered by the unrounded match, then by name', () => {
  const places = [
    aPlace({ name: 'Beta' }),
    aPlace({ name: 'Álamo' }),
    aPlace({ name: 'Zeta', soloScore: 61 }),
  ];
  expect(new Set(places.map((one) => matchScore(one, aProfile()))).size).toBe(1);
  expect(names(places, aProfile())).toEqual(['Zeta', 'Álamo', 'Beta']);
});

test('a wall two levels off drops only for an Insider who set that skill', () => {
  const walls = [3, 1].map((difficulty, at) =>
    aPlace({ name: ['A hard', 'B easy'][at], activityId: 'climbing', difficulty }),
  );
  const beginner = aProfile({ skills: { climbing: 1 } });
  expect(names(walls, beginner, { insider: true })).toEqual(['B easy', 'A hard']);
  expect(names(walls, beginner, { insider: false })).toEqual(['A hard', 'B easy']);
  expect(names(walls, aProfile(), { insider: true })).toEqual(['A hard', 'B easy']);
});

describe('in words', () => {
  const taxonomy = {
    categories: { food: { name: 'Food' } },
    interests: { 'street-food': { name: 'Street food' }, tea: { name: 'Tea houses' } },
  };
  const wall = { activityId: 'climbing', difficulty: 3 };

  test.each([
    ['You like street food', {}, { interestIds: ['street-food'] }],
    ['Good on your own', { soloScore: 95 }, { company: 5 }],
    ['Easy to get talking', { socialScore: 95 }, { company: 95 }],
    ['Good alone or for a chat', { soloScore: 90, socialScore: 80 }, {}],
    ['You chose Food', { soloScore: 100, socialScore: 49 }, { company: 40 }],
    ['You chose Food', {}, {}],
    ['Right on your budget', {}, { categoryIds: ['art'] }],
    ['Something different', { durationMin: 400 }, { categoryIds: ['art'], budget: 4 }],
    ['Well above your level', wall, { interestIds: ['street-food'], skills: { climbing: 1 } }],
  ])('the strongest reason can be "%s"', (reason, placeFields, profileFields) => {
    const one = aPlace(placeFields);
    expect(
      strongestReason(one, matchFactors(one, aProfile(profileFields), { insider: true }), taxonomy),
    ).toBe(reason);
  });

  test('every input is explained, and company with no figure', () => {
    const one = aPlace({
      ...wall,
      interestIds: ['street-food', 'tea'],
      socialScore: 10,
      costLevel: 4,
      durationMin: 30,
    });
    const factors = matchFactors(one, aProfile({ interestIds: ['tea'], skills: { climbing: 1 } }), {
      tonight: 'social',
      insider: true,
    });
    expect(
      explainMatch(one, factors, { taxonomy, pace: 'medium', tonight: 'social' }).map(({ text }) => text),
    ).toEqual([
      'You picked tea houses, but not street food.',
      'Tonight you want company, and this leans the other way.',
      'You chose Food.',
      'Much dearer than your budget.',
      'A visit of 30 min is short for your medium pace.',
      'Experienced is two levels above yours, so the match is halved.',
    ]);
  });
});
