import { readCatalogue } from '../../scripts/lib/catalogue.js';
import { HOBART, sampleWorkspace } from './workspace.js';

const files = sampleWorkspace();

test('content:export prints the eight collections as the app reads them', async () => {
  const { status, stdout } = await files.run('export');
  const { cities, places, categories, interests, activities, meetups, emergency, phrases, ...rest } =
    JSON.parse(stdout);
  expect([status, rest]).toEqual([0, {}]);
  expect(cities[1]).toMatchObject({ id: 'oslo', countryCode: 'NO', countryName: 'Norway', currency: 'NOK' });
  expect(places).toMatchObject([
    { cityId: 'hobart', soloScore: 94, hours: [{ days: [1, 2, 3, 4, 5, 6], open: '09:00', close: '23:30' }] },
    { hours: [], difficulty: 1, checkedAt: '2026-11-02' },
  ]);
  expect(categories[1]).toEqual({ id: 'sport', name: 'Sport & adventure', order: 1 });
  expect(interests[2]).toMatchObject({ insiderOnly: true, order: 2 });
  expect(activities).toEqual([{ id: 'climbing', interestId: 'climbing', name: 'Climbing' }]);
  expect(meetups).toMatchObject([
    { cityId: 'hobart', startDate: '2026-01-06', startLocal: '19:30', active: true },
  ]);
  expect(emergency[0]).toEqual({ id: 'hobart-general', cityId: 'hobart', service: 'general', number: '000' });
  expect(phrases).toContainEqual({
    id: 'perth-thanks',
    cityId: 'perth',
    english: 'Thank you',
    local: 'Ta',
    language: 'en-AU',
    order: 1,
  });
}, 30_000);

test('a city can speak another language than its country', () => {
  files.replace(
    'countries.yaml',
    'language: en-AU',
    'language: en-AU\n  cities:\n    perth: { language: nb }',
  );
  const { phrases } = readCatalogue(files.folder).catalogue;
  expect(phrases.filter(({ cityId }) => cityId === 'perth')).toMatchObject([
    { local: 'Hei', language: 'nb' },
  ]);
  expect(phrases[0]).toMatchObject({ cityId: 'hobart', language: 'en-AU' });
});

test('an emptied phrase file is a fault, so that a publish cannot remove its phrases', () => {
  files.write('phrases/nb.yaml', '# Norwegian\n');
  expect(readCatalogue(files.folder).problems).toMatchObject([
    { file: 'phrases/nb.yaml', message: 'is empty' },
  ]);
});

test.each([
  ['Windows line ends and a byte order mark', (text) => `\uFEFF${text.replaceAll('\n', '\r\n')}`],
  ['carriage returns alone', (text) => text.replaceAll('\n', '\r')],
  ['codes in another case', (text) => text.replace(': AU', ': au').replace(': oceania', ': Oceania')],
  ['accents as separate marks', (text) => text.normalize('NFD')],
  ['loosely typed hours', (text) => text.replace('Mon-Sat 09:00-23:30', 'monday – SAT 9:00 – 23.30')],
  ['a typeset minus', (text) => text.replace('-42.8712', '−42.8712')],
  ['no-break spaces', (text) => text.replace(': 12 Wharf', ':\u00a012\u00a0Wharf')],
  ['numbers and times in quotes', (text) => text.replace(' 94', ' "94"').replace('19:30', "'19:30'")],
  ['Yes for true', (text) => text.replace('active: true', 'active: Yes')],
  [
    'optional fields left blank',
    (text) => text.replace('    costLevel', '    localName:\n    difficulty:\n$&'),
  ],
])('a file with %s reads the same', (_, retype) => {
  const expected = readCatalogue(files.folder).catalogue;
  const retyped = retype(files.read(HOBART));
  expect(retyped).not.toBe(files.read(HOBART));
  files.write(HOBART, retyped);
  expect(readCatalogue(files.folder).catalogue).toStrictEqual(expected);
});
