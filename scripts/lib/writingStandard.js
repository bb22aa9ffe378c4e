// What a place or meetup needs to read as written for it alone. A shortfall fails the check but not a publish.
import { problemAt } from './problems.js';

const NOTES = ['whyAlone', 'safetyNote', 'bestTime', 'costNote', 'expectations'];
// "Entry is free." may be true of many places; a longer sentence said twice is a template.
const MIN_REPEATED_WORDS = 6;
const MONEY_WORDS =
  'euro dollar pound peso yen won baht dong rupee rupiah dirham dinar lira rand reais soles yuan franc krona kronor kroner forint zloty ringgit shilling cent';
const MONEY_CODES = Intl.supportedValuesOf('currency').join('|');
const PRICE = new RegExp(
  `(\\p{Sc}|\\b(${MONEY_CODES})) ?\\d+|\\d+ ?(\\p{Sc}|(${MONEY_CODES}|${MONEY_WORDS.replaceAll(' ', '|')})s?\\b)`,
  'u',
);

const wordsOf = (text) => text.toLowerCase().match(/[\p{L}\p{N}]+/gu) ?? [];

function* noteShortfalls(entries) {
  const seen = new Map();
  for (const { doc, origin } of entries) {
    for (const field of NOTES.filter((note) => doc[note])) {
      const price = PRICE.exec(doc[field])?.[0];
      if (price) yield problemAt(origin, field, `quotes a price (${price}), which will go stale`);

      for (const sentence of doc[field].split(/(?<=[.!?]) /)) {
        const words = wordsOf(sentence);
        const first = seen.get(words.join(' '));
        if (first) yield problemAt(origin, field, `repeats a sentence of ${first}: "${sentence}"`);
        else if (words.length >= MIN_REPEATED_WORDS) seen.set(words.join(' '), doc.id);
      }
    }
  }
}

function* placeShortfalls(entries, interests) {
  const open = new Set(interests.filter(({ insiderOnly }) => !insiderOnly).map(({ id }) => id));
  const seen = new Map();
  for (const { doc, origin } of entries) {
    if (doc.interestIds.length > 3) yield problemAt(origin, 'interestIds', 'has more than three');
    if (!doc.interestIds.some((id) => open.has(id))) {
      yield problemAt(origin, 'interestIds', 'needs one that is open without Insider');
    }
    const name = [doc.cityId, ...wordsOf(doc.name)].join(' ');
    if (seen.has(name)) yield problemAt(origin, 'name', `is also the name of ${seen.get(name)}`);
    seen.set(name, doc.id);
  }
}

export const findWritingShortfalls = ({ catalogue, entries }) => [
  ...noteShortfalls([...entries.places, ...entries.meetups]),
  ...placeShortfalls(entries.places, catalogue.interests),
];
