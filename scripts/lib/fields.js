// The kinds of field that the schemas are built from. Each turns an editor's text into its stored type.
import * as yup from 'yup';
import { isDate } from '../../src/utils/clock.js';
import { padTime, TIME } from './hoursLine.js';
import { didYouMean } from './problems.js';

export const MISSING = 'is missing';
const BLANK = /^(|~|null)$/;
const FLAGS = { true: true, yes: true, false: false, no: false };

export const tidy = (typed) => typed.normalize('NFC').replace(/\s+/g, ' ').trim();

const mustBe =
  (what) =>
  ({ originalValue }) =>
    `must be ${what}, not ${JSON.stringify(originalValue)}`;

const fromText = (schema, what, convert = (typed) => typed) =>
  schema.typeError(mustBe(what)).transform((_, original) => {
    if (typeof original !== 'string') return original ?? undefined;
    return BLANK.test(tidy(original)) ? undefined : convert(tidy(original));
  });

const narrowed = (schema, what, accepts, convert) =>
  fromText(schema, what, convert)
    .test({ message: mustBe(what), skipAbsent: true, test: accepts })
    .defined(MISSING);

export const text = () =>
  fromText(yup.string(), 'text (in quotes if it starts with [ or {)').defined(MISSING);

export const textThat = (what, accepts, convert) => narrowed(yup.string(), what, accepts, convert);

export const matching = (what, pattern, convert) => textThat(what, (value) => pattern.test(value), convert);

export const oneOf = (values) =>
  textThat(
    `one of ${values.join(', ')}`,
    (value) => values.includes(value),
    (typed) => typed.toLowerCase(),
  );

export const id = () => matching('letters, digits and hyphens', /^[a-z\d][a-z\d-]*$/i);

export const time = () => matching('a time on the 24-hour clock, such as 19:30', TIME, padTime);

export const date = () => textThat('a date written YYYY-MM-DD', isDate);

const toNumber = (typed) => (/^[-−–+]?\d+(\.\d+)?$/.test(typed) ? Number(typed.replace(/[−–]/, '-')) : NaN);

export const integer = (min, max) =>
  narrowed(
    yup.number(),
    `a whole number from ${min} to ${max}`,
    (value) => Number.isInteger(value) && value >= min && value <= max,
    toNumber,
  );

export const degrees = (limit) =>
  narrowed(
    yup.number(),
    `degrees from -${limit} to ${limit} with a decimal point`,
    (value) => Math.abs(value) <= limit,
    toNumber,
  );

export const flag = () =>
  fromText(yup.boolean(), 'true or false', (typed) => FLAGS[typed.toLowerCase()] ?? typed).defined(MISSING);

/** Text that `parse` accepts; its `{ error }` is the message. */
export const parsedBy = (parse) =>
  text().test((value, { createError }) => {
    const error = value && parse(value).error;
    return !error || createError({ message: () => error });
  });

export const list = (item) => fromText(yup.array(item), 'a list');

export const record = (shape) =>
  yup
    .object(shape)
    .typeError('must be a set of "field: value" lines')
    .default(undefined)
    .defined(MISSING)
    .nonNullable('is empty')
    .test((value, { path, createError }) => {
      const known = Object.keys(shape);
      const errors = Object.keys(value ?? {})
        .filter((field) => !known.includes(field))
        .map((field) =>
          createError({
            path: path ? `${path}.${field}` : field,
            message: () => `is not a field${didYouMean(field, known) || `; use ${known.join(', ')}`}`,
          }),
        );
      return !errors.length || new yup.ValidationError(errors);
    });

/** Fields named freely, such as city ids, each holding a `value`. */
export const keyed = (value) =>
  yup.lazy((typed) =>
    record(Object.fromEntries(Object.keys(typed ?? {}).map((key) => [key, value]))).optional(),
  );
