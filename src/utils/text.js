// Letters that Unicode does not split into a base and an accent.
const PLAIN_LETTERS = { đ: 'd', ð: 'd', ł: 'l', ø: 'o', ı: 'i', ß: 'ss', æ: 'ae', œ: 'oe' };

const fold = (text) =>
  text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f'’.]/g, '')
    .replace(/[đðłøıßæœ]/g, (letter) => PLAIN_LETTERS[letter]);

const wordsOf = (text) =>
  fold(text)
    .split(/[\s,-]+/)
    .filter(Boolean);

/**
 * Makes a search that ignores case, accents and spacing, and finds items that hold every word typed.
 * Each item is folded once, when it is first searched.
 */
export function createSearch(textsOf) {
  const folded = new WeakMap();
  const haystack = (item) => {
    if (!folded.has(item)) {
      const texts = textsOf(item).filter(Boolean).map(wordsOf);
      // A short name is also found run together: "newyork", "hongkong".
      const joined = texts.filter((words) => words.length <= 4).map((words) => words.join(''));
      folded.set(item, [...texts.flat(), ...joined].join(' '));
    }
    return folded.get(item);
  };
  return (items, query) => {
    const words = wordsOf(query);
    return words.length
      ? items.filter((item) => words.every((word) => haystack(item).includes(word)))
      : items;
  };
}

// Kept, because on Hermes toLocaleString and localeCompare build a new one on every call.
let counts;
let collator;

export const formatCount = (count) => (counts ??= new Intl.NumberFormat('en-US')).format(count);

export const plural = (count, one, many = `${one}s`) => `${formatCount(count)} ${count === 1 ? one : many}`;

/** "a", "a and b", "a, b and c". */
export const listInWords = (items) =>
  [items.slice(0, -1).join(', '), items.at(-1)].filter(Boolean).join(' and ');

export const dotted = (...parts) => parts.filter(Boolean).join(' · ');

export const byName = (a, b) => (collator ??= new Intl.Collator('en')).compare(a.name, b.name);
