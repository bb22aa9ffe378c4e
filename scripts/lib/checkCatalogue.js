import { readCatalogue } from './catalogue.js';
import { findCityShortfalls } from './cityStandard.js';
import { problemAt } from './problems.js';
import { findWritingShortfalls } from './writingStandard.js';

/** Adds to `readCatalogue` the editorial `shortfalls`, and the records that no person has confirmed. */
export function checkCatalogue(folder) {
  const read = readCatalogue(folder);
  // Counts mean nothing while records are left out as unreadable, so those are mended first.
  const broken = new Set(read.problems.map(({ file }) => file));
  const sharedFileIsBroken = [...broken].some((file) => !file.startsWith('cities/'));
  const shortfalls = sharedFileIsBroken
    ? []
    : [...findWritingShortfalls(read), ...findCityShortfalls(read).filter(({ file }) => !broken.has(file))];
  const unchecked = [...read.entries.places, ...read.entries.meetups]
    .filter(({ doc }) => !doc.checkedAt)
    .map(({ doc, origin }) => problemAt(origin, undefined, doc.name ?? doc.title));
  return { ...read, shortfalls, unchecked };
}
