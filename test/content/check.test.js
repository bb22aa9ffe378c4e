import { Buffer } from 'node:buffer';
import { checkCatalogue } from '../../scripts/lib/checkCatalogue.js';
import { formatProblem } from '../../scripts/lib/problems.js';
import { HOBART, sampleWorkspace } from './workspace.js';

jest.setTimeout(30_000);

const files = sampleWorkspace();
const found = (kind) => checkCatalogue(files.folder)[kind].map(formatProblem);
const saying = expect.stringContaining;

test.each([
  ['soloScore: 94', 'soloScore: 101', ':18: hobart-cinema: soloScore: must be a whole number from 0 to 100'],
  [
    'lat: -42.8712',
    'lat: -42,8712',
    'hobart-cinema: lat: must be degrees from -90 to 90 with a decimal point',
  ],
  ['lat: -42.8712', 'lat: 42.8712', 'hobart-cinema: lat: lat and lon lie 9535 km from the centre of Hobart'],
  ['address: Mill Lane', 'address:', 'hobart-wall: address: is missing'],
  ['localName:', 'localname:', 'hobart-wall: localname: is not a field; did you mean "localName"?'],
  ['meetups:', 'meetup:', 'hobart: meetup: is not a field; did you mean "meetups"?'],
  ['[cinema]', '[cinemas]', 'interestIds: "cinemas" is not in interests.yaml; did you mean "cinema"?'],
  ['[cinema]', 'cinema', 'hobart-cinema: interestIds: must be a list'],
  ['[drop-in-sport, climbing]', '[drop-in-sport]', 'hobart-wall: interestIds: must include "climbing"'],
  ['difficulty: 1', '', 'hobart-wall: difficulty: is needed with activityId'],
  ['id: hobart-wall', 'id: hobart-cinema', 'id: is already used at cities/hobart.yaml:11'],
  ['id: hobart-wall', 'id:', 'places no. 2: id: is missing'],
  ['Mon-Sat', 'Mon-Sab', 'hobart-cinema: hours: "Sab" is not a day'],
  ['2026-11-02', '02/11/2026', 'checkedAt: must be a date written YYYY-MM-DD'],
  ['2026-11-02', '2026-02-30', 'checkedAt: must be a date written YYYY-MM-DD'],
  ['FREQ=WEEKLY', 'FREQ=OFTEN', 'hobart-chess: rrule: '],
  ['2026-01-06', '2026-01-07', 'startDate: FREQ=WEEKLY;BYDAY=TU does not fall on 2026-01-07, a Wednesday'],
  ['19:30', '7:30 pm', 'hobart-chess: startLocal: must be a time on the 24-hour clock'],
  ['Australia/Hobart', 'Tasmania/Hobart', 'hobart: timezone: must be a time zone'],
  ['countryCode: AU', 'countryCode: NZ', 'hobart: countryCode: "NZ" is not in countries.yaml'],
  ['Mill Lane', 'Calle 10 #5-22', ':38: "#5-22" would be read as a comment'],
  ['Mill Lane', 'Calle 10 # 5-22, Centro', ':38: "# 5-22, Centro" would be read as a comment'],
  ['Mill Lane', 'Mill Lane: the back door', ':38: a colon and a space start a new field'],
  ['Mill Lane', '&Co House, Mill Lane', ':38: the text starts with a sign'],
  ['Mill Lane', "'Old' Mill Lane", ':38: cannot be read'],
  ['address: Mill', 'address:Mill', ':38: is not "field: value"'],
  ['    address: Mill', '\taddress: Mill', ':38: indent with spaces'],
])('%j typed as %j is invalid', (before, after, message) => {
  files.replace(HOBART, before, after);
  expect(found('problems')).toEqual([saying(message)]);
});

test.each([
  ['countries.yaml', 'language: nb', 'language: no', 'NO: language: there is no phrases/no.yaml'],
  ['countries.yaml', 'police: 112', 'police: 112 or 02800', 'NO: emergency.police: must be one phone number'],
  ['countries.yaml', 'fire:', 'fires:', 'NO: emergency.fires: is not a field; did you mean "fire"?'],
  ['countries.yaml', 'NOK', 'kr', 'NO: currency: must be a currency code'],
  ['phrases/nb.yaml', 'Hei', 'Привет', 'hello: romanised: is missing'],
  [
    'interests.yaml',
    'insiderOnly: true',
    'insiderOnly: maybe',
    'climbing: insiderOnly: must be true or false',
  ],
])('in %s, %j typed as %j is invalid', (file, before, after, message) => {
  files.replace(file, before, after);
  expect(found('problems')).toEqual([saying(message)]);
});

test.each([
  [HOBART, Buffer.from('name: Café', 'latin1'), 'must be saved as UTF-8'],
  [HOBART, '', 'is empty'],
  ['countries.yaml', '', 'is empty'],
  ['cities/sydney.yml', 'name: Sydney', 'then ".yaml"'],
])('%s is refused whole (%#)', (file, content, message) => {
  files.write(file, content);
  expect(found('problems')).toEqual([expect.stringMatching(`^${file}.*${message}`)]);
});

test.each([
  ['Shoes are extra.', 'Shoes are $5.', 'hobart-wall: costNote: quotes a price ($5)'],
  ['Shoes are extra.', 'Shoes are 5 dollars.', 'hobart-wall: costNote: quotes a price (5 dollars)'],
  ['Boards are provided.', 'Come early. No partner is needed to belay!', 'repeats a sentence of hobart-wall'],
  ['[drop-in-sport, climbing]', '[climbing]', 'interestIds: needs one that is open without Insider'],
  ['Rivulet Bouldering', 'Harbour cinémathèque', 'name: is also the name of hobart-cinema'],
  ['socialScore: 75', 'socialScore: 69', 'hobart: places: 0 of 2 have social 15 or more above solo, needs 1'],
  ['09:00-23:30', '09:00-20:00', 'none with solo 30 or more above social is open at 20:00'],
  ['tier: wanderer', 'tier: free', 'hobart: places: has 2, needs 30'],
])('%j changed to %j is valid but falls short', (before, after, message) => {
  expect(found('shortfalls')).not.toContainEqual(saying(message));
  files.replace(HOBART, before, after);
  expect(found('problems')).toEqual([]);
  expect(found('shortfalls')).toContainEqual(saying(message));
});

test('content:check fails on a shortfall, and can keep to some cities', async () => {
  const { status, stdout } = await files.run('check', ['--city', 'perth']);
  expect(status).toBe(1);
  expect(stdout).toContain('cities/perth.yaml:1: perth: places: has 0, needs 8');
  expect(stdout).not.toContain('hobart');
});

test('content:check --unchecked lists what has no checkedAt', async () => {
  const { status, stdout } = await files.run('check', ['--unchecked']);
  expect(status).toBe(0);
  expect(stdout.match(/hobart-\w+/g)).toEqual(['hobart-cinema', 'hobart-chess']);
});
