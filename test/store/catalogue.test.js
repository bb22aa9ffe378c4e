import { DAY_MS, MINUTE_MS } from '../../src/constants/time.js';
import { selectIsSignedIn } from '../../src/store/account.js';
import {
  cityKey,
  INDEX_KEY,
  selectCity,
  selectCityContent,
  selectRequest,
} from '../../src/store/catalogue.js';
import { loadCity, loadIndex } from '../../src/store/cityLoading.js';
import { cityChosen } from '../../src/store/preferences.js';
import { saveTrip } from '../../src/store/trips.js';
import { UNREACHABLE } from '../../src/utils/failures.js';
import { cityContent, INDEX } from '../fixtures/catalogue.js';
import { change } from '../fixtures/records.js';
import { fails, phoneWorld, START } from './support/phones.js';

const world = phoneWorld();
let phone;
beforeEach(async () => {
  phone = await world.newPhone({ user: 'ana' });
});

const placeName = () => phone.select(selectCityContent)?.places[0].name;
const errorOf = (key) => phone.select(selectRequest, key).error;
const emptied = (lists) => Object.fromEntries(Object.keys(lists).map((name) => [name, []]));

test('a first load that fails says so, and works on Retry', async () => {
  phone.trouble.fetchCity = fails;
  await phone.run(cityChosen('harbourton'));
  expect([placeName(), errorOf(cityKey('harbourton'))]).toEqual([undefined, UNREACHABLE]);
  phone.trouble = {};
  await phone.run(loadCity('harbourton'));
  expect([placeName(), errorOf(cityKey('harbourton'))]).toEqual(['The Counter', null]);
});

test('a trip saved offline downloads its unlocked cities at the next connection', async () => {
  await phone.setOnline(false);
  await phone.run(saveTrip(change('trips', 'coast', { cityIds: ['harbourton', 'farhaven'] }).record));
  expect(phone.toasts).toEqual(['Harbourton will download when you’re next online.']);
  await phone.setOnline(true);
  expect(phone.disk.keysUnder('catalogue/cities')).toEqual([`onefarer/${cityKey('harbourton')}`]);
});

describe('a viewed city', () => {
  beforeEach(() => phone.run(cityChosen('harbourton')));

  test('reads after an offline relaunch a month later, with the user still signed in', async () => {
    jest.setSystemTime(START + 30 * DAY_MS);
    phone.online = false;
    await phone.launch();
    expect([placeName(), phone.select(selectIsSignedIn), phone.toasts]).toEqual(['The Counter', true, []]);
  });

  test.each([
    ['failed', { fetchIndex: fails, fetchCity: fails }],
    ['empty', { fetchIndex: async () => emptied(INDEX), fetchCity: async () => emptied(cityContent()) }],
  ])('is never replaced by a load that comes back %s', async (_, trouble) => {
    const before = phone.disk.text();
    phone.trouble = trouble;
    await phone.run(loadIndex({ force: true }));
    await phone.run(loadCity('harbourton', { force: true }));
    expect([INDEX_KEY, cityKey('harbourton')].map(errorOf)).not.toContain(null);
    expect([phone.select(selectCity).name, placeName()]).toEqual(['Harbourton', 'The Counter']);
    expect(phone.disk.text()).toBe(before);
  });

  test.each([
    ['just under a day', DAY_MS - MINUTE_MS, []],
    ['a day', DAY_MS + MINUTE_MS, ['fetchCity']],
    ['a week', 7 * DAY_MS + MINUTE_MS, ['fetchIndex', 'fetchCity']],
    ['the clock is set back a month', -30 * DAY_MS, ['fetchIndex', 'fetchCity']],
  ])('is refreshed only when stale: after %s', async (_, age, fetches) => {
    world.backend.cities.harbourton = cityContent('harbourton', 'Renamed');
    jest.setSystemTime(START + age);
    await phone.launch();
    expect(phone.requests.filter((name) => name.startsWith('fetch'))).toEqual(fetches);
    expect(placeName()).toBe(fetches.length ? 'Renamed' : 'The Counter');
  });

  test('stays on screen while its refresh is under way', async () => {
    world.backend.cities.harbourton = cityContent('harbourton', 'Renamed');
    jest.setSystemTime(START + 2 * DAY_MS);
    const release = phone.holdReplies('fetchCity');
    await phone.foreground();
    expect(placeName()).toBe('The Counter');
    await release();
    expect(placeName()).toBe('Renamed');
  });

  test('is dropped once the editors move it to Wanderer', async () => {
    world.backend.index = { ...INDEX, cities: INDEX.cities.map((city) => ({ ...city, tier: 'wanderer' })) };
    await phone.run(loadCity('harbourton', { force: true }));
    expect([placeName(), phone.disk.keysUnder('catalogue/cities')]).toEqual([undefined, []]);
  });
});
