// Puts the inputs of a match in words. Solo and social are each named by themselves, never as one figure.
import { DIFFICULTIES, SCORES } from '../constants/catalogue.js';
import { durationText } from './clock.js';
import { listInWords } from './text.js';

export const scoreBand = (kind, score) => SCORES[kind].bands.find(([least]) => score >= least)[1];

const COMPANY_BANDS = [
  [81, 'Here to meet people', 'Places where talk is a given come first.'],
  [61, 'Glad of company', 'Sociable places rise, with a few quiet ones among them.'],
  [40, 'A bit of both', 'Working alone and meeting people count about the same.'],
  [20, 'Mostly on my own', 'Places that work for one rise, and a chat is a bonus.'],
  [0, 'Happily alone', 'Places made for one come first.'],
];

export function describeCompany(company) {
  const [, title, detail] = COMPANY_BANDS.find(([least]) => company >= least);
  return { title, detail };
}

const WISHES = {
  alone: { wish: 'time alone', short: 'Good on your own' },
  both: { wish: 'a bit of both', short: 'Good alone or for a chat' },
  company: { wish: 'company', short: 'Easy to get talking' },
};

const wishOf = (company) => WISHES[company < 40 ? 'alone' : company > 60 ? 'company' : 'both'];

const companyVerdict = ({ companyFit }) =>
  companyFit >= 6500 ? 'for' : companyFit >= 4500 ? 'even' : 'against';

/** The input that adds most points above an indifferent place, or the skill penalty if there is one. */
export function strongestReason(place, factors, { interests, categories }) {
  const { sharedInterestIds: shared, skillMismatch } = factors;
  if (skillMismatch) return skillMismatch > 0 ? 'Well above your level' : 'Well below your level';
  // "Alone or for a chat" must be true of both scores, not of their blend.
  const isLopsided =
    wishOf(factors.company) === WISHES.both && Math.min(place.soloScore, place.socialScore) < 50;
  const suitsCompany = companyVerdict(factors) === 'for' && !isLopsided;
  const reasons = [
    shared.length && [
      (30 * shared.length) / place.interestIds.length,
      `You like ${interests[shared[0]].name.toLowerCase()}`,
    ],
    suitsCompany && [0.003 * (factors.companyFit - 6000), wishOf(factors.company).short],
    factors.inCategory && [5.25, `You chose ${categories[place.categoryId].name}`],
    !factors.costGap && [5, 'Right on your budget'],
    !factors.paceGap && [1, 'Suits your pace'],
    [0, 'Something different'],
  ];
  return reasons.filter(Boolean).sort((a, b) => b[0] - a[0])[0][1];
}

function interestLine(place, { sharedInterestIds: shared }, { interests }) {
  const named = (ids) => listInWords(ids.flatMap((id) => interests[id]?.name.toLowerCase() ?? []));
  const others = named(place.interestIds.filter((id) => !shared.includes(id)));
  if (shared.length && others) return ['even', `You picked ${named(shared)}, but not ${others}.`];
  if (shared.length) return ['for', `You picked ${named(shared)}.`];
  return others
    ? ['against', `It is for ${others}, which you didn’t pick.`]
    : ['even', 'It has no particular interest.'];
}

function costLine({ costGap }) {
  if (!costGap) return ['for', 'Right on your budget.'];
  const way = costGap > 0 ? 'dearer' : 'cheaper';
  return Math.abs(costGap) === 1
    ? ['even', `A step ${way} than your budget.`]
    : ['against', `Much ${way} than your budget.`];
}

function companyLine(factors, tonight) {
  const verdict = companyVerdict(factors);
  const want = `${tonight === 'usual' ? 'You usually want' : 'Tonight you want'} ${wishOf(factors.company).wish}`;
  const fit = {
    for: 'and this suits that well',
    even: 'and this partly suits that',
    against: 'and this leans the other way',
  };
  return [verdict, `${want}, ${fit[verdict]}.`];
}

function paceLine(place, { paceGap }, pace) {
  const visit = `A visit of ${durationText(place.durationMin)}`;
  if (!paceGap) return ['for', `${visit} suits your ${pace} pace.`];
  return ['against', `${visit} is ${paceGap > 0 ? 'long' : 'short'} for your ${pace} pace.`];
}

/** One `{ topic, verdict, text }` an input. A verdict is `for`, `even` or `against`. */
export function explainMatch(place, factors, { taxonomy, pace, tonight }) {
  const category = taxonomy.categories[place.categoryId].name;
  const lines = {
    Interests: interestLine(place, factors, taxonomy),
    Company: companyLine(factors, tonight),
    Category: factors.inCategory
      ? ['for', `You chose ${category}.`]
      : ['against', `You didn’t choose ${category}.`],
    Cost: costLine(factors),
    Pace: paceLine(place, factors, pace),
  };
  if (factors.skillMismatch) {
    const side = factors.skillMismatch > 0 ? 'above' : 'below';
    lines.Skill = [
      'against',
      `${DIFFICULTIES[place.difficulty]} is two levels ${side} yours, so the match is halved.`,
    ];
  }
  return Object.entries(lines).map(([topic, [verdict, text]]) => ({ topic, verdict, text }));
}
