import { DAY_MS, MINUTE_MS } from '../../src/constants/time.js';
import { cityKey, selectCityContent, selectCopies } from '../../src/store/catalogue.js';
import { loadCity } from '../../src/store/cityLoading.js';
import { buyPlan, selectEndingSoon, selectPlanNames, selectWanderer } from '../../src/store/plans.js';
import { cityChosen } from '../../src/store/preferences.js';
import { TIMEOUT_MS } from '../../src/utils/promises.js';
import { fails, neverAnswers, pass, phoneWorld, START } from './support/phones.js';

const END = START + 1.5 * MINUTE_MS;
const NEXT_MONTH = { until: END + 30 * DAY_MS, renews: true };

const world = phoneWorld();
let phone;

async function subscribe(wanderer, insider = null) {
  world.backend.plans.ana = { wanderer, insider };
  phone = await world.newPhone({ user: 'ana' });
  await phone.run(cityChosen('harbourton'));
  await phone.run(cityChosen('farhaven'));
  await phone.writeEntry('evening', { cityId: 'farhaven', cityName: 'Farhaven' });
  expectFarhaven('open');
  phone.requests = [];
}

const passUntil = (time) => pass(time - Date.now());

function expectFarhaven(state) {
  const signs = [
    phone.select(selectWanderer),
    Boolean(phone.select(selectCityContent)),
    cityKey('farhaven') in phone.select(selectCopies),
    phone.disk.keysUnder(cityKey('farhaven')).length > 0,
  ];
  expect(signs).toEqual(Array(4).fill(state === 'open'));
}

describe('a plan that will not renew', () => {
  beforeEach(() => subscribe({ until: END, renews: false }, NEXT_MONTH));

  test.each([true, false])('locks on the second while the app is open (online: %s)', async (online) => {
    await phone.setOnline(online);
    expect(phone.select(selectEndingSoon)).toEqual(['wanderer']);
    await passUntil(END - 1);
    expectFarhaven('open');
    await pass();
    expectFarhaven('locked');
    expect([phone.select(selectPlanNames), phone.idsOf('journal')]).toEqual(['Insider', ['evening']]);
    expect(phone.disk.keysUnder(cityKey('harbourton'))).toHaveLength(1);
  });

  test('is locked at an offline relaunch, with the journal intact', async () => {
    jest.setSystemTime(END + DAY_MS);
    phone.online = false;
    await phone.launch();
    expectFarhaven('locked');
    expect(phone.record('journal', 'evening').cityName).toBe('Farhaven');
  });
});

describe('a plan that is set to renew', () => {
  beforeEach(() => subscribe({ until: END, renews: true }));

  test('is asked about before anything is locked or dropped', async () => {
    world.backend.renewals.ana = { wanderer: NEXT_MONTH };
    const release = phone.holdReplies('askAboutRenewals');
    await passUntil(END + 5000);
    expectFarhaven('open');
    await release();
    expectFarhaven('open');
    expect(phone.requests).toEqual(['askAboutRenewals', 'read']);
  });

  test.each([
    ['the store did not renew it', () => {}],
    ['the phone is offline', () => phone.setOnline(false)],
    [
      'the server never answers',
      () => (phone.trouble = { askAboutRenewals: neverAnswers, read: neverAnswers }),
    ],
  ])('locks when %s, and opens again when a renewal shows', async (_, arrange) => {
    await arrange();
    await passUntil(END + 2 * TIMEOUT_MS.usual + 1000);
    expectFarhaven('locked');

    world.backend.renewals.ana = { wanderer: NEXT_MONTH };
    Object.assign(phone, { trouble: {}, online: true });
    await phone.launch();
    expectFarhaven('open');
  });
});

test('a city whose fetch lands after the lock is never cached', async () => {
  await subscribe({ until: END, renews: false });
  await passUntil(END - 2000);
  const release = phone.holdReplies('fetchCity');
  phone.store.dispatch(loadCity('farhaven', { force: true }));
  await pass(5000);
  await release();
  expect(phone.requests).toContain('fetchCity');
  expectFarhaven('locked');
});

test('a refund shows as soon as the server refuses the city', async () => {
  await subscribe(NEXT_MONTH);
  world.backend.plans.ana = { wanderer: { until: START, renews: false } };
  await phone.run(loadCity('farhaven', { force: true }));
  expectFarhaven('locked');
});

describe('buying', () => {
  beforeEach(async () => {
    phone = await world.newPhone({ user: 'ana' });
    await phone.run(cityChosen('farhaven'));
  });

  test('a locked city is not even asked for until the server has verified the purchase', async () => {
    expect(phone.requests).not.toContain('fetchCity');
    expect(await phone.run(buyPlan('wanderer'))).toBe('active');
    expectFarhaven('open');
  });

  test('a purchase that could not be verified grants nothing, and is tried at each launch until it is', async () => {
    phone.trouble.verify = fails;
    expect(await phone.run(buyPlan('wanderer'))).toBe('unverified');
    await phone.launch();
    expectFarhaven('locked');

    phone.trouble = {};
    await phone.launch();
    expectFarhaven('open');
    await phone.launch();
    expect(phone.requests).not.toContain('verify');
  });

  test('a purchase is verified after the app was killed between paying and verifying', async () => {
    phone.trouble.verify = neverAnswers;
    phone.store.dispatch(buyPlan('wanderer'));
    await pass();
    phone.trouble = {};
    await phone.launch();
    expectFarhaven('open');
  });
});
