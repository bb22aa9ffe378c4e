import { Timestamp } from 'firebase/firestore/lite';
import { cityRows } from '../../src/utils/cityList.js';
import { usableDocuments } from '../../src/utils/content.js';
import { aMeetup, aPlace, shift } from '../support/examples.js';

const city = (name, countryName, countryCode, region, tier = 'wanderer') => ({
  id: name,
  name,
  countryName,
  countryCode,
  region,
  tier,
});
const CITIES = [
  city('São Paulo', 'Brazil', 'BR', 'south-america'),
  { ...city('Kraków', 'Poland', 'PL', 'europe'), otherNames: 'Cracow' },
  city('Đà Nẵng', 'Vietnam', 'VN', 'asia'),
  city('Istanbul', 'Türkiye', 'TR', 'middle-east-caucasus', 'free'),
  city('New York', 'United States', 'US', 'north-america', 'free'),
];

test.each([
  ['sao', 'São Paulo'],
  ['KRAKOW ', 'Kraków'],
  ['da nang', 'Đà Nẵng'],
  ['danang', 'Đà Nẵng'],
  ['İstanbul', 'Istanbul'],
  ['ıstanbul', 'Istanbul'],
  ['turkey', 'Istanbul'],
  ['cracow', 'Kraków'],
  ['usa', 'New York'],
  ['krakow,  poland', 'Kraków'],
  ['Sa\u0303o-Paulo', 'São Paulo'],
])('"%s" finds %s', (query, name) => {
  expect(cityRows(CITIES, true, () => false)(query).flatMap(({ item }) => item?.name ?? [])).toEqual([name]);
});

test('the free cities come first, or with Wanderer those on the phone', () => {
  const headings = (wanderer) =>
    cityRows(CITIES, wanderer, ({ name }) => name === 'Kraków')('').flatMap(({ heading }) => heading ?? []);
  expect(headings(false)).toEqual(['Free for everyone', 'Europe', 'Asia', 'South America']);
  expect(headings(true)).toEqual([
    'On this phone',
    'Middle East & Caucasus',
    'Asia',
    'North America',
    'South America',
  ]);
});

test.each([
  { soloScore: 101 },
  { socialScore: 'high' },
  { name: '' },
  { lat: null },
  { costLevel: 0 },
  { interestIds: 'tea' },
  { hours: [shift('9am', '5pm')] },
  { whyAlone: { en: 'A map' } },
  { difficulty: 4 },
])('a place with %j is skipped, and its neighbour kept', (fault) => {
  expect(
    usableDocuments('places', [aPlace(fault), aPlace({ name: 'Good' })]).map(({ name }) => name),
  ).toEqual(['Good']);
});

test('what the console makes easy to get wrong still reads', () => {
  const checkedAt = Timestamp.fromDate(new Date('2027-01-05T10:00Z'));
  expect(usableDocuments('places', [aPlace({ soloScore: '80', hours: undefined, checkedAt })])).toMatchObject(
    [{ soloScore: 80, hours: [], checkedAt: '2027-01-05' }],
  );
  expect(usableDocuments('places', [aPlace({ checkedAt: '5 Jan' })])).toMatchObject([{ checkedAt: null }]);
  expect(usableDocuments('meetups', [aMeetup({ startDate: 'soon' }), aMeetup()])).toEqual([aMeetup()]);
});
