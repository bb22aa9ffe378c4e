import { adminDb } from '../../dev/seed/backend.js';
import { aMeetup, aPlace, shift } from '../support/examples.js';
import { replaceContent } from './support/content.js';
import { cardNames, expect, expectOrder, test, watchRequests } from './support/fixtures.js';
import { newAccount } from './support/phone.js';

test('filters count, combine and reset, on the city’s clock', async ({ unbox }) => {
  await replaceContent('bangkok', {
    places: [
      aPlace({ name: 'All day', hours: [shift('09:00', '23:00')] }),
      aPlace({ name: 'Closing', hours: [shift('09:00', '15:30')] }),
      aPlace({ name: 'Mystery' }),
      aPlace({
        name: 'Night bar',
        categoryId: 'bars',
        interestIds: ['beer', 'wine'],
        hours: [shift('20:00', '02:00')],
      }),
    ],
    meetups: [aMeetup()],
  });
  const phone = await unbox({ now: '2027-03-17T15:00+07:00' });
  await phone.startAsGuest({ city: 'Bangkok' });
  await phone.sees(/Closes in \d+ min, too soon for a full visit/);
  await phone.tap('Open now, 2 places', 'checkbox');
  await expectOrder(phone, ['All day', 'Closing']);
  await phone.sees('1 place left out for unknown hours.');
  await phone.tap('Bars, 0 places', 'checkbox');
  await phone.sees('No places match these filters');
  await phone.tap('Reset filters');
  await phone.tap('This evening, 2 places', 'checkbox');
  await expectOrder(phone, ['All day', 'Night bar']);

  await phone.tap('Filters');
  await phone.tap('Beer · 1', 'checkbox');
  await phone.tap(/^Wine · 1, locked/, 'checkbox');
  await phone.sees('Wine comes with Insider');
  await phone.tap('Back');
  await expectOrder(phone, ['Night bar']);

  await phone.sees('Wednesday chess', { visible: false });
  await phone.tap('Social-leaning', 'radio');
  await phone.sees('Today at 19:30: Wednesday chess');
});

test('Tonight is never stored', async ({ phone }) => {
  await phone.startAsGuest({ city: 'Lisbon' });
  const [order, stored] = [await cardNames(phone), await phone.stored()];
  await phone.tap('Social-leaning', 'radio');
  await expect.poll(() => cardNames(phone)).not.toEqual(order);
  expect(await phone.stored()).toBe(stored);
  await phone.relaunch();
  await expect(phone.find('My usual', 'radio')).toBeChecked();
});

test('the quiz asks for what is missing, and Back keeps answers', async ({ phone }) => {
  await phone.tap('Continue as guest');
  await phone.tap('Next');
  await phone.sees('Choose a pace to go on.');
  await phone.tap(/^Slow/, 'radio');
  await phone.tap('Next');
  await phone.sees('What do you like to spend?');
  await phone.tap('Back');
  await expect(phone.find(/^Slow/, 'radio')).toBeChecked();
});

for (const network of ['airplane', 'down', 'silent']) {
  test(`all four tabs and the sign-in survive a relaunch with the network ${network}`, async ({ phone }) => {
    const account = await newAccount();
    await phone.signIn(account, 'Tokyo');
    await phone.set('network', network);
    await phone.relaunch();
    await expect(phone.all('place-card').nth(2)).toBeInViewport({ ratio: 1 });
    for (const [tab, testId] of Object.entries({
      Map: 'map-pin',
      Meetups: 'meetup-card',
      Essentials: 'phrase',
    })) {
      await phone.tab(tab);
      await expect(phone.all(testId).first()).toBeVisible();
    }
    await phone.tap('Police: call 110');
    await phone.tap('No phone app');
    await phone.sees('Dial 110 on any phone.');
    await phone.tap(/Change city/);
    await phone.find('Tokyo, Japan, open, available offline').waitFor();
    await phone.menu('Settings');
    await phone.sees(account.email);
    await phone.sees('You were signed out', { visible: false });
  });
}

test('a failed first load offers Retry', async ({ unbox }) => {
  const phone = await unbox({ switches: { network: 'down' } });
  await phone.tap('Continue as guest');
  await phone.sees('Couldn’t load the questions');
  await phone.set('network', 'online');
  await phone.tap('Retry');
  await phone.answerQuiz();
  await phone.set('network', 'down');
  await phone.tapCity('Berlin');
  await phone.sees('Couldn’t load Berlin');
  await phone.set('network', 'online');
  await phone.tap('Retry');
  await expect(phone.all('place-card').first()).toBeVisible();
});

test('a console edit arrives with a refresh, a malformed place is skipped, and a failure keeps the copy', async ({
  phone,
}) => {
  await replaceContent('mexico-city', {
    places: [aPlace({ name: 'Old name' }), aPlace({ name: 'Broken', soloScore: 'lots' })],
  });
  await phone.startAsGuest({ city: 'Mexico City' });
  await adminDb().doc('places/mexico-city-old-name').update({ name: '<b>New</b> name' });
  const sent = watchRequests(phone);
  await phone.tap(/Change city/);
  await phone.openCity('Mexico City');
  await phone.set('network', 'down');
  await phone.tap('Check for updates');
  await phone.sees('Couldn’t refresh');
  await expectOrder(phone, ['Old name']);
  expect(sent).toEqual([]);
  await phone.set('network', 'online');
  await phone.tap('Check for updates');
  await expectOrder(phone, ['<b>New</b> name']);
});

test('a saved place is listed under its city with both scores, until it is unsaved', async ({ phone }) => {
  await phone.startAsGuest({ city: 'Lisbon' });
  const [, name, scores] = /^(.*?),.*(solo \d+, social \d+)/.exec((await phone.labels('place-card'))[0]);
  await phone.all('place-card').first().click();
  await phone.tap('Save');
  await phone.find(/^Saved\./).waitFor();
  await phone.relaunch();
  await phone.menu('Saved places');
  await expect(phone.find('Lisbon', 'heading')).toBeVisible();
  await phone.tap(`${name}, ${scores}.`);
  await phone.tap(/^Saved\./);
  await phone.tap('Back');
  await phone.sees('Nothing saved yet');
});
