// Editors can type anything in the console. A document that a screen couldn't draw is skipped.
import { array, boolean, number, object, string } from 'yup';
import { EMERGENCY_SERVICES, MEETUP_TYPES, REGIONS } from '../constants/catalogue.js';
import { LIMITS } from '../constants/records.js';
import { isDate, isKnownZone } from './clock.js';

export const INDEX_COLLECTIONS = ['cities', 'categories', 'interests', 'activities'];
export const CITY_COLLECTIONS = ['places', 'meetups', 'emergency', 'phrases'];

const text = () => string().required();
const optionalText = () => string().nullable();
const whole = (least, most) => number().integer().min(least).max(most).required();
const keyOf = (table) => text().oneOf(Object.keys(table));
const time = () => text().matches(/^(([01]\d|2[0-3]):[0-5]\d|24:00)$/);
const named = { id: text().max(LIMITS.contentId), name: text().max(LIMITS.contentName) };
const pin = { lat: number().min(-90).max(90).required(), lon: number().min(-180).max(180).required() };
const order = number().default(Number.MAX_SAFE_INTEGER);
const checkedAt = optionalText().transform((_, typed) => {
  const date = typed?.toDate?.().toISOString().slice(0, 10) ?? typed;
  return isDate(date) ? date : null;
});

const SHAPES = {
  cities: object({
    ...named,
    ...pin,
    otherNames: optionalText(),
    countryCode: text(),
    countryName: optionalText(),
    currency: optionalText(),
    region: keyOf(REGIONS),
    timezone: text().test(isKnownZone),
    tier: text(),
  }),
  categories: object({ ...named, order }),
  interests: object({ ...named, order, categoryId: text(), insiderOnly: boolean().required() }),
  activities: object({ ...named, interestId: text() }),
  places: object({
    ...named,
    ...pin,
    cityId: text(),
    categoryId: text(),
    interestIds: array(text()).default([]),
    soloScore: whole(0, 100),
    socialScore: whole(0, 100),
    costLevel: whole(1, 4),
    durationMin: whole(1, 1440),
    hours: array(object({ days: array(whole(1, 7)).min(1).required(), open: time(), close: time() })).default(
      [],
    ),
    localName: optionalText(),
    address: optionalText(),
    whyAlone: optionalText(),
    bestTime: optionalText(),
    safetyNote: optionalText(),
    costNote: optionalText(),
    activityId: optionalText(),
    difficulty: whole(1, 3).notRequired(),
    checkedAt,
  }),
  meetups: object({
    id: text(),
    ...pin,
    title: text(),
    type: keyOf(MEETUP_TYPES),
    venue: text(),
    rrule: text(),
    startDate: text().test(isDate),
    startLocal: time(),
    durationMin: whole(1, 1440),
    expectations: optionalText(),
    active: boolean().required(),
    checkedAt,
  }),
  emergency: object({ id: text(), service: keyOf(EMERGENCY_SERVICES), number: text() }),
  phrases: object({
    id: text(),
    order,
    english: text(),
    local: text(),
    romanised: optionalText(),
    language: optionalText(),
  }),
};

/** The documents of a collection that have the right shape, with only the fields that the app reads. */
export const usableDocuments = (collection, documents) =>
  documents
    .flatMap((document) => {
      try {
        return SHAPES[collection].validateSync(document, { stripUnknown: true });
      } catch {
        return [];
      }
    })
    .sort((a, b) => a.order - b.order || 0);
