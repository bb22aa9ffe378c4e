import { MINUTE_MS } from '../../src/constants/time.js';
import { cityChosen } from '../../src/store/preferences.js';
import { selectTonight, switchTonight } from '../../src/store/tonight.js';
import { change } from '../fixtures/records.js';
import { pass, phoneWorld } from './support/phones.js';

const FOUR_IN_THE_CITY = Date.parse('2027-03-17T04:00+09:00');

const world = phoneWorld();
let phone;
beforeEach(async () => {
  phone = await world.newPhone({ user: 'ana' });
  await phone.edit(change('profile', 'me'));
  await phone.run(cityChosen('harbourton'));
});

async function tonightOnReturnAt(time) {
  jest.setSystemTime(time);
  await phone.foreground();
  return phone.select(selectTonight);
}

test('Tonight is never stored or sent, and a relaunch starts on My usual', async () => {
  const before = [phone.disk.text(), [...phone.requests], phone.record('profile', 'me')];
  await phone.run(switchTonight('social'));
  expect([phone.disk.text(), phone.requests, phone.record('profile', 'me')]).toEqual(before);
  await phone.launch();
  expect(phone.select(selectTonight)).toBe('usual');
});

test.each(['2027-03-16T04:00', '2027-03-16T21:00', '2027-03-17T01:30'])(
  'set at %s, it resets on a return to the foreground from the city’s next 04:00',
  async (wallClock) => {
    jest.setSystemTime(Date.parse(`${wallClock}+09:00`));
    await phone.run(switchTonight('solo'));
    expect(await tonightOnReturnAt(FOUR_IN_THE_CITY - MINUTE_MS)).toBe('solo');
    expect(await tonightOnReturnAt(FOUR_IN_THE_CITY)).toBe('usual');
  },
);

test('it does not move under a user who is looking at 04:00', async () => {
  await phone.run(switchTonight('social'));
  jest.setSystemTime(FOUR_IN_THE_CITY - 1000);
  await pass(MINUTE_MS);
  expect(phone.select(selectTonight)).toBe('social');
});
