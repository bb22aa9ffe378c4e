import { PASSWORD } from '../../dev/logins.js';
import { adminDb, tellStore } from '../../dev/seed/backend.js';
import { livedInTrip } from '../../dev/seed/samples.js';
import { aMeetup, aPlace } from '../support/examples.js';
import { replaceContent } from './support/content.js';
import { expect, expectOrder, onServer, test, watchRequests } from './support/fixtures.js';
import { newAccount } from './support/phone.js';

test('1. A new guest who finishes the quiz sees exactly ten unlocked cities', async ({ unbox }) => {
  const phone = await unbox({ viewport: { width: 390, height: 10_000 } });
  await phone.startAsGuest({ company: 10 });
  await expect(phone.find(/, locked$/)).toHaveCount(137);
  await expect(phone.find(/, open$/)).toHaveCount(10);
  await phone.type('Search by city or country', 'saigon');
  await expect(phone.all('city')).toHaveText([/Ho Chi Minh City/]);
});

test('2. A locked city opens Plans and loads no place data', async ({ phone }) => {
  const sent = watchRequests(phone);
  await phone.startAsGuest();
  await phone.tapCity('Porto', 'locked');
  await phone.sees('Porto comes with Wanderer');
  await phone.find('Buy Wanderer').waitFor();
  expect(sent.join()).toContain('"collectionId":"cities"');
  expect(sent.join()).not.toMatch(/"collectionId":"(places|meetups|emergency|phrases)"/);
});

test('3. With company 10 the solo twin ranks first, and Social-leaning reverses that', async ({ phone }) => {
  await replaceContent('melbourne', {
    places: [
      aPlace({ name: 'Chatty', soloScore: 20, socialScore: 90 }),
      aPlace({ name: 'Quiet', soloScore: 90, socialScore: 20 }),
    ],
  });
  await phone.startAsGuest({ company: 10, city: 'Melbourne' });
  await expectOrder(phone, ['Quiet', 'Chatty']);
  await phone.tap('Social-leaning', 'radio');
  await expectOrder(phone, ['Chatty', 'Quiet']);
  await expect
    .poll(() => phone.labels('place-card'))
    .toEqual([
      expect.stringMatching(/match 64, solo 20, social 90, .*, up 1\.$/),
      expect.stringMatching(/match 49, solo 90, social 20, .*, down 1\.$/),
    ]);
  await expect(phone.find(/First: Chatty/, 'status')).toBeVisible();
});

test('4. Place detail shows solo and social as two numbers and no combined rating', async ({ phone }) => {
  await replaceContent('cape-town', {
    places: [aPlace({ soloScore: 91, socialScore: 23, costLevel: 3, durationMin: 120 })],
  });
  await phone.startAsGuest({ city: 'Cape Town' });
  await phone.all('place-card').click();
  await expect(phone.find(/^Solo score 91 /, 'group')).toContainText('91');
  await expect(phone.find(/^Social score 23 /, 'group')).toContainText('23');
  const figures = (await phone.app.innerText()).match(/\d{2,}|\d\.\d/g);
  expect(figures).toEqual(['52', '91', '23']);
  await expect(phone.find('Match 52 out of 100', 'img')).toBeVisible();
});

test('5. Insider interests are locked in the quiz and cannot be selected', async ({ phone }) => {
  await phone.startAsGuest({
    async onPage(name) {
      if (name !== 'interests') return;
      await expect(phone.find(/locked, needs Insider$/, 'checkbox')).toHaveCount(41);
      await phone.tap(/^Seafood/, 'checkbox');
      await phone.sees('Seafood comes with Insider.');
      await expect(phone.find(/^Seafood/, 'checkbox')).not.toBeChecked();
    },
  });
  const saved = await phone.page.evaluate(() => JSON.parse(localStorage['onefarer/users/guest/profile/me']));
  expect(saved.value.record.interestIds).toEqual(['counter-dining']);
});

test('6. For an Insider with climbing skill 1, the hard wall ranks below the easy one', async ({ phone }) => {
  const wall = (name, difficulty) =>
    aPlace({ name, difficulty, categoryId: 'sport', interestIds: ['climbing'], activityId: 'climbing' });
  await replaceContent('istanbul', { places: [wall('A hard wall', 3), wall('An easy wall', 1)] });
  await phone.signIn(await newAccount({ plans: ['insider'] }), 'Istanbul');
  await expectOrder(phone, ['A hard wall', 'An easy wall']);
  await phone.menu('Plans');
  await phone.tap('Set interests and skills');
  await phone.tap('Next');
  await phone.sees('How much company');
  await phone.tap('Next');
  await phone.find('Climbing', 'radiogroup').getByRole('radio', { name: 'Beginner' }).click();
  await phone.tap('Save profile');
  await phone.sees('Go further');
  await phone.tap('Back');
  await expectOrder(phone, ['An easy wall', 'A hard wall']);
});

test('7. With location denied the Map has pins, no walking ring, and a banner', async ({ unbox }) => {
  const phone = await unbox({ switches: { location: 'denied' } });
  await phone.startAsGuest({ city: 'Lisbon' });
  await phone.tab('Map');
  await phone.sees('Location is off');
  await expect(phone.all('map-pin').nth(4)).toBeVisible();
  await expect(phone.all('walking-ring')).toHaveCount(0);
  await expect(phone.text('Walkable now')).toBeHidden();
  await phone.tap('Open location settings');
  await phone.tap('Allow');
  await expect(phone.all('walking-ring')).toHaveCount(1);
});

test('8. An expense of 0 is refused, and one of 25.50 updates the running total', async ({ unbox }) => {
  const phone = await unbox({ locale: 'pt-PT' });
  await phone.startAsGuest({ city: 'Lisbon' });
  await phone.tap('Budget');
  await phone.tap('Plan a trip first');
  await phone.tap('Save trip');
  await phone.addExpense('0');
  await phone.sees('It must be more than zero.');
  await phone.type('Amount', '25.50');
  await phone.tap('Save expense');
  await expect(phone.find('Trip total: €25.50', 'group')).toBeVisible();
});

test('9. An entry written in airplane mode reaches another phone after reconnecting', async ({
  phone,
  unbox,
}) => {
  const account = await newAccount();
  await phone.signIn(account, 'Lisbon');
  await phone.set('network', 'airplane');
  await phone.tap('Journal');
  await phone.addEntry('Written above the clouds.', 'assets/icon.png');
  await phone.relaunch();
  await phone.menu('Settings');
  await phone.sees('Offline · 3 changes waiting');
  expect(await onServer(account.uid, 'journal')).toEqual([]);
  await phone.set('network', 'online');
  await phone.sees('Up to date');

  const other = await unbox();
  await other.signIn(account);
  await other.tap('Journal');
  await other.sees('Written above the clouds.');
  await expect(other.app.getByAltText('Your photo')).toHaveJSProperty('naturalWidth', 1024);
});

test('10. A weekly meetup shows twice in the 14 days, at its local time in any phone’s zone', async ({
  unbox,
}) => {
  await replaceContent('new-york', {
    meetups: [aMeetup(), aMeetup({ id: 'paused', title: 'Paused', active: false })],
  });
  for (const [timezoneId, isAway] of [
    ['America/New_York', false],
    ['Pacific/Auckland', true],
    ['Pacific/Honolulu', true],
  ]) {
    // New York's clocks go forward between the two Wednesdays.
    const phone = await unbox({ timezoneId, now: '2027-03-08T17:00Z' });
    await phone.startAsGuest({ city: 'New York' });
    await phone.tab('Meetups');
    await expect(phone.all('meetup-card')).toHaveText([/19:30–21:30/, /19:30–21:30/]);
    await expect(phone.app.getByRole('heading')).toHaveText(['Wed 10 Mar', 'Wed 17 Mar']);
    await phone.sees('Times are on New York’s clock', { visible: isAway });
    await phone.all('meetup-card').last().click();
    await phone.sees('Every Wednesday');
    expect(await phone.download('Add to calendar')).toContain('DTSTART:20270317T233000Z');
  }
});

test('11. After expiry and a relaunch, Wanderer cities are locked and the journal is intact', async ({
  phone,
}) => {
  const account = await newAccount({ plans: ['wanderer'] });
  await phone.signIn(account, 'Porto');
  await phone.tap('Journal');
  await phone.addEntry('The bridge at dusk.');
  await tellStore(account.email, 'lapse', { inSeconds: -1 });
  await phone.relaunch();
  await phone.sees('Porto needs Wanderer');
  await expect.poll(phone.stored).not.toContain('catalogue/cities/porto');
  await phone.tap('Journal');
  await expect(phone.all('entry')).toHaveText(/Porto.*The bridge at dusk\./);
});

test('12. After deleting the account, the same email finds no profile or trips', async ({ phone, unbox }) => {
  const account = await newAccount({ records: livedInTrip() });
  const other = await unbox();
  await Promise.all([phone.signIn(account), other.signIn(account)]);
  await phone.menu('Settings');
  await phone.tap('Delete account');
  await phone.type('Password', 'a wrong guess');
  await phone.tap('Delete my account for good');
  await phone.sees('don’t match');
  await phone.type('Password', PASSWORD);
  await phone.tap('Delete my account for good');
  await phone.sees('Good places for one');
  expect(await phone.stored()).not.toContain(account.uid);

  await other.tap('Journal');
  await other.addEntry('From a phone that is still signed in.');
  await other.tap('Back');
  await other.menu('Settings');
  await other.sees('You were signed out');
  expect((await adminDb().doc(`users/${account.uid}`).get()).exists).toBe(false);
  expect(await adminDb().doc(`users/${account.uid}`).listCollections()).toEqual([]);

  await phone.tap('Sign in');
  await phone.submitLogin(account.email, 'Sign in');
  await phone.sees('don’t match');
  await phone.tap('New here? Create an account');
  await phone.tap('Create account');
  await phone.answerQuiz();
  await phone.tap('Budget');
  await phone.find('Plan a trip first').waitFor();
});
