import { tidy } from './fields.js';
import { formatHours } from './hoursLine.js';

/** Stands for a value that the console can hold and a file cannot, such as a map. */
export const UNWRITABLE = Symbol('unwritable');

const isPlain = (value) => ['string', 'number', 'boolean'].includes(typeof value);

const isShift = (shift) =>
  Array.isArray(shift?.days) &&
  shift.days.every((day) => /^[1-7]$/.test(day)) &&
  [shift.open, shift.close].every((time) => typeof time === 'string');

function asTyped(field, value) {
  if (isPlain(value)) return tidy(String(value));
  if (field === 'checkedAt' && value?.toDate) return value.toDate().toISOString().slice(0, 10);
  if (!Array.isArray(value)) return UNWRITABLE;
  if (field === 'hours') return value.every(isShift) ? formatHours(value) : UNWRITABLE;
  return value.every(isPlain) ? value.map((item) => asTyped(field, item)) : UNWRITABLE;
}

/**
 * A document's fields as an editor would type them. Documents are compared in this form, so the number 112
 * entered in the console counts as pulled once a file says 112.
 */
export const fileForm = (doc) =>
  Object.fromEntries(
    Object.entries(doc ?? {})
      .map(([field, value]) => [field, asTyped(field, value ?? '')])
      .filter(([field, typed]) => field !== 'id' && typed !== ''),
  );
