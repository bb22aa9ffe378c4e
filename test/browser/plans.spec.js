import { randomUUID } from 'node:crypto';
import { PASSWORD } from '../../dev/logins.js';
import { tellStore } from '../../dev/seed/backend.js';
import { expect, onServer, test } from './support/fixtures.js';
import { newAccount, newEmail } from './support/phone.js';

const plan = (phone, name) => phone.find(name, 'group');

async function atPlans(unbox) {
  const [account, storeAccount] = [await newAccount(), randomUUID()];
  const phone = await unbox({ switches: { storeAccount } });
  await phone.signIn(account);
  await phone.menu('Plans');
  return { phone, account, storeAccount };
}

async function buy(phone, name, answer) {
  await phone.tap(`Buy ${name}`);
  await phone.tap(answer);
}

test('a guest who taps a locked city makes an account, buys, and lands in that city', async ({ phone }) => {
  await phone.startAsGuest();
  await phone.tapCity('Kyoto', 'locked');
  await expect(plan(phone, 'Wanderer')).toContainText(/€4\.99 a month.*137 more cities/);
  await phone.tap('Buy Wanderer');
  await phone.submitLogin(newEmail(), 'Create account');
  await buy(phone, 'Wanderer', 'Pay');
  await expect(phone.all('place-card').first()).toBeVisible();
  await expect(phone.find(/^Kyoto, .*Change city/)).toBeVisible();
  await phone.menu('Plans');
  await expect(plan(phone, 'Wanderer')).toContainText(/Renews on .*Yours/);
  await expect(plan(phone, 'Insider')).not.toContainText('Yours');
});

test('cancelled, declined and pending purchases each say so and grant nothing', async ({ unbox }) => {
  const { phone, account, storeAccount } = await atPlans(unbox);
  const messages = {
    Cancel: 'Purchase cancelled',
    'Decline the card': 'declined the payment',
    'Leave pending': 'waiting for the payment',
  };
  for (const [answer, message] of Object.entries(messages)) {
    await buy(phone, 'Insider', answer);
    await phone.sees(message);
  }
  expect(await onServer(account.uid, 'entitlement')).toEqual([]);
  await tellStore(storeAccount, 'settle');
  await phone.foreground();
  await expect(plan(phone, 'Insider')).toContainText('Yours');
  await phone.sees('Insider is yours.');
});

test('a paid purchase that could not be verified is tried again at the next launch', async ({ unbox }) => {
  const { phone, storeAccount } = await atPlans(unbox);
  await tellStore(storeAccount, 'outage', { on: true });
  await buy(phone, 'Wanderer', 'Pay');
  await phone.sees('couldn’t confirm the purchase');
  await expect(plan(phone, 'Wanderer')).not.toContainText('Yours');
  await tellStore(storeAccount, 'outage', { on: false });
  await phone.relaunch();
  await phone.openCity('Seoul');
});

test('Restore on a second phone works only once the first account has let go', async ({ unbox }) => {
  const { phone, storeAccount } = await atPlans(unbox);
  await phone.tap('Restore purchases');
  await phone.sees('no subscription to restore');
  await buy(phone, 'Wanderer', 'Pay');
  await phone.sees('Wanderer is yours.');

  const other = await unbox({ switches: { storeAccount } });
  await other.signIn(await newAccount());
  await other.tapCity('Rome', 'locked');
  await other.tap('Restore purchases');
  await other.sees('belongs to another Onefarer account');

  await phone.tap('Back');
  await phone.menu('Settings');
  await phone.tap('Delete account');
  await phone.type('Password', PASSWORD);
  await phone.tap('Delete my account for good');
  await phone.sees('Good places for one');
  await other.tap('Restore purchases');
  await expect(other.all('place-card').first()).toBeVisible();
});

test('a plan that won’t renew gives notice, then locks while open and offline, keeping saves', async ({
  unbox,
}) => {
  const account = await newAccount({ plans: ['wanderer'] });
  await tellStore(account.email, 'lapse', { inSeconds: 3600 });
  const phone = await unbox({ now: Date.now() });
  await phone.signIn(account, 'Paris');
  await phone.sees(/Wanderer ends on .* and won’t renew/);
  await phone.set('network', 'airplane');
  await phone.all('place-card').first().click();
  await phone.tap('Save');
  await phone.page.clock.fastForward('01:00:00');
  await phone.sees('Paris needs Wanderer');
  await expect.poll(phone.stored).not.toContain('catalogue/cities/paris');
  await phone.tap('Back');
  await phone.menu('Saved places');
  await expect(phone.all('saved-card')).toHaveAccessibleName(/solo \d+, social \d+/);
  await phone.all('saved-card').click();
  await phone.tap('Remove from saved');
  await phone.tap('Back');
  await phone.sees('Nothing saved yet');
});
