// The rules of every form. Each keeps the text as typed, so that a refused value can be corrected.
import { array, number, object, string } from 'yup';
import { LIMITS } from '../constants/records.js';
import { describeFailure } from './failures.js';
import { parseAmount } from './money.js';
import { enteredRate, expenseFigures } from './rates.js';
import { formatCount } from './text.js';

export const SHORTEST_PASSWORD = 8;

/** A text field whose error, if any, comes from `errorOf(text, allValues)`. */
const checked = (errorOf) =>
  string().test('checked', (text, { parent, createError }) => {
    const message = errorOf(text ?? '', parent);
    return message ? createError({ message }) : true;
  });

const atMost = (limit) =>
  string()
    .trim()
    .max(
      limit,
      ({ value }) =>
        `That is ${formatCount(value.length - limit)} over the limit of ${formatCount(limit)} characters.`,
    );

const email = () =>
  string()
    .trim()
    .lowercase()
    .required('Enter your email.')
    .email(describeFailure({ code: 'auth/invalid-email' }));
const password = () => string().required('Enter your password.');

export const accountSchemas = {
  signIn: object({ email: email(), password: password() }),
  create: object({
    email: email(),
    password: string().min(SHORTEST_PASSWORD, `Use at least ${SHORTEST_PASSWORD} characters.`),
  }),
  reset: object({ email: email() }),
  confirm: object({ password: password() }),
};

export const quizSchema = object({
  pace: string().required('Choose a pace to go on.'),
  budget: number().required('Choose a budget to go on.'),
  categoryIds: array().min(1, 'Choose at least one.'),
  company: number().integer().min(0).max(100),
});

export const tripSchema = object({
  name: atMost(LIMITS.tripName).required('Give the trip a name.'),
  cityIds: array().max(LIMITS.tripCities, `A trip holds at most ${LIMITS.tripCities} cities.`),
  endDate: checked(
    (date, { startDate }) => date && date < startDate && 'The end can’t be before the start.',
  ).nullable(),
  dailyLimit: checked((text, { currency }) => text.trim() && parseAmount(text, currency).error),
});

const TOO_LARGE = describeFailure({ code: 'money/too-large' });

export const rateSchema = object({ rate: checked((_, values) => enteredRate(values).error) });

export const expenseSchema = object({
  amount: checked((text, { currency }) => parseAmount(text, currency).error),
  rate: checked(
    (_, values) =>
      enteredRate(values).error ?? (expenseFigures(values)?.homeAmount > LIMITS.hundredths && TOO_LARGE),
  ),
  note: atMost(LIMITS.expenseNote),
});

export const entrySchema = object({ text: atMost(LIMITS.journalText).required('Write something first.') });
