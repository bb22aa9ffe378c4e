import { adminDb, runningPorts } from '../../dev/seed/backend.js';
import { HOST, PROJECT_ID } from '../../dev/ports.js';
import { SAMPLE_PROFILE } from '../../dev/seed/samples.js';
import { expect, onServer, test, watchRequests } from './support/fixtures.js';
import { newAccount, newEmail } from './support/phone.js';

async function writeAsGuest(phone) {
  await phone.startAsGuest({ company: 90 });
  await phone.tap('Journal');
  await phone.addEntry('A guest wrote this.', 'assets/icon.png');
  await phone.tap('Back');
  await phone.menu('Settings');
}

test('a guest makes no account, and takes everything along on creating one', async ({ phone, unbox }) => {
  const email = newEmail();
  const sent = watchRequests(phone);
  await writeAsGuest(phone);
  expect(sent.join()).not.toMatch(/identitytoolkit|A guest wrote/);
  await phone.tap(/^Create account/);
  await phone.submitLogin(` ${email.toUpperCase()} `, 'Create account');
  await phone.sees('Up to date');

  const other = await unbox();
  await other.signIn({ email });
  await other.tap('Journal');
  await expect(other.app.getByAltText('Your photo')).toHaveJSProperty('naturalWidth', 1024);
  await other.tap('Back');
  await other.menu('Settings');
  await other.sees('Here to meet people');
});

test('a guest who signs in keeps the account’s profile and brings their entries', async ({ phone }) => {
  const { email, uid } = await newAccount();
  await writeAsGuest(phone);
  await phone.tap('Sign in');
  await phone.submitLogin(email, 'Sign in');
  await phone.sees('Up to date');
  await phone.sees('Mostly on my own');
  expect((await adminDb().doc(`users/${uid}`).get()).data()).toMatchObject(SAMPLE_PROFILE);
  expect(await onServer(uid, 'journal')).toMatchObject([{ text: 'A guest wrote this.' }]);
});

test('a failed sign-in keeps what was typed, and a forgotten password gets a link', async ({ phone }) => {
  const { email } = await newAccount();
  await phone.tap('Sign in');
  await phone.set('network', 'down');
  await phone.submitLogin(email, 'Sign in', 'not the password');
  await phone.sees('Onefarer can’t be reached');
  await phone.set('network', 'online');
  await phone.tap('Sign in');
  await phone.sees('That email and password don’t match.');
  await phone.tap('Forgot your password?');
  await phone.tap('Send the link');
  await phone.sees('a link is on its way');
  const { oobCodes } = await (
    await fetch(`http://${HOST}:${runningPorts().auth}/emulator/v1/projects/${PROJECT_ID}/oobCodes`)
  ).json();
  expect(oobCodes).toContainEqual(expect.objectContaining({ email, requestType: 'PASSWORD_RESET' }));
});

test('a failed sync offers Retry; signing out warns, and leaves nothing for the next user', async ({
  phone,
}) => {
  const [first, second] = [await newAccount(), await newAccount()];
  await phone.signIn(first);
  await phone.tap('Journal');
  await phone.set('network', 'down');
  await phone.addEntry('Synced in the end.');
  await phone.sees('Couldn’t sync. Your changes are kept on this phone.');
  await phone.set('network', 'online');
  await phone.tap('Retry');
  await expect.poll(() => onServer(first.uid, 'journal')).toHaveLength(1);

  await phone.set('network', 'airplane');
  await phone.addEntry('Never synced.', 'assets/icon.png');
  await phone.tap('Back');
  await phone.menu('Settings');
  await phone.tap('Sign out');
  await phone.sees('Lose 2 unsynced changes?');
  await phone.tap('Sign out anyway');
  await phone.sees('Good places for one');
  await phone.set('network', 'online');
  await phone.signIn(second);
  await phone.tap('Journal');
  await phone.sees('Nothing written yet');
  expect(await phone.stored()).not.toContain(first.uid);
  expect(
    await phone.page.evaluate(async () => (await (await caches.open('onefarer-photos')).keys()).length),
  ).toBe(0);
  expect(await onServer(second.uid, 'journal')).toEqual([]);
});

test('a guest can erase the phone, which keeps only its appearance', async ({ phone }) => {
  await writeAsGuest(phone);
  await phone.tap('Light', 'radio');
  await phone.tap('Erase this phone’s data');
  await phone.tap('Erase everything');
  await phone.sees('Good places for one');
  await phone.relaunch();
  await expect(phone.text('Good places for one')).toHaveCSS('color', 'rgb(28, 28, 30)');
  expect(await phone.stored()).not.toContain('users/guest');
});
