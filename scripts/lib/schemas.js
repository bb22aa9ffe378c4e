import * as yup from 'yup';
import { EMERGENCY_SERVICES, MEETUP_TYPES, REGIONS } from '../../src/constants/catalogue.js';
import { CURRENCIES } from '../../src/constants/currencies.js';
import { isKnownZone } from '../../src/utils/clock.js';
import { parseRule } from '../../src/utils/recurrenceRule.js';
import {
  date,
  degrees,
  flag,
  id,
  integer,
  keyed,
  list,
  matching,
  MISSING,
  oneOf,
  parsedBy,
  record,
  text,
  textThat,
  time,
} from './fields.js';
import { parseHours } from './hoursLine.js';

const SERVICES = Object.keys(EMERGENCY_SERVICES);
const NON_LATIN_LETTER = /(?![\p{Script=Latin}\p{Script=Common}])\p{L}/u;

const isTimeZone = (name) => name.includes('/') && isKnownZone(name);

const capitals = (typed) => typed.toUpperCase();
const currency = () =>
  textThat('a currency code such as EUR', (code) => Object.hasOwn(CURRENCIES, code), capitals);
const phoneNumber = () => matching('one phone number', /^\+?\d[\d -]*\d$/);
const order = () => integer(0, 999);
const pin = { lat: degrees(90), lon: degrees(180) };

export const category = record({ id: id(), name: text(), order: order().optional() });

export const interest = record({
  id: id(),
  categoryId: id(),
  name: text(),
  insiderOnly: flag(),
  order: order().optional(),
});

export const activity = record({ id: id(), interestId: id(), name: text() });

export const country = record({
  name: text(),
  currency: currency(),
  language: id(),
  emergency: record(Object.fromEntries(SERVICES.map((service) => [service, phoneNumber().optional()]))),
  cities: keyed(record({ language: id() })),
});

export const city = record({
  name: text(),
  otherNames: text().optional(),
  countryCode: matching('two letters such as PT', /^[A-Z]{2}$/, capitals),
  countryName: text().optional(),
  currency: currency().optional(),
  region: oneOf(Object.keys(REGIONS)),
  ...pin,
  timezone: textThat('a time zone such as Europe/Lisbon', isTimeZone),
  tier: oneOf(['free', 'wanderer']),
  places: list(),
  meetups: list(),
  emergency: list(),
  phrases: list(),
});

export const place = record({
  id: id(),
  name: text(),
  localName: text().optional(),
  categoryId: id(),
  interestIds: list(id()).defined(MISSING),
  ...pin,
  address: text(),
  soloScore: integer(0, 100),
  socialScore: integer(0, 100),
  costLevel: integer(1, 4),
  costNote: text(),
  durationMin: integer(5, 1440),
  hours: parsedBy(parseHours).optional(),
  bestTime: text(),
  whyAlone: text(),
  safetyNote: text(),
  activityId: id().optional(),
  difficulty: integer(1, 3).optional(),
  checkedAt: date().optional(),
});

export const meetup = record({
  id: id(),
  title: text(),
  type: oneOf(Object.keys(MEETUP_TYPES)),
  venue: text(),
  ...pin,
  rrule: parsedBy(parseRule),
  startDate: date(),
  startLocal: time(),
  durationMin: integer(5, 1440),
  expectations: text(),
  active: flag(),
  checkedAt: date().optional(),
});

const phraseFields = {
  id: id(),
  english: text(),
  local: text(),
  romanised: text().when('local', ([local], schema) =>
    NON_LATIN_LETTER.test(local) ? schema : schema.optional(),
  ),
};

export const phrase = record(phraseFields);

export const cityEmergency = record({ id: id(), service: oneOf(SERVICES), number: phoneNumber() });

export const cityPhrase = record({ ...phraseFields, language: id().optional(), order: order().optional() });

const omitted = record({ id: id(), omit: flag().isTrue('must be true, or the record left out') });

export const orOmitted = (schema) => yup.lazy((typed) => (typed?.omit === undefined ? schema : omitted));
