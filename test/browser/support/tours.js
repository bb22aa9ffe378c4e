// Walks through every screen and state. `look(name)` is called at each.
import { livedInTrip } from '../../../dev/seed/samples.js';
import { newAccount } from './phone.js';

async function firstRun(phone, look) {
  await phone.sees('Good places for one');
  await look('welcome');
  await phone.tap('Create account');
  await phone.submitLogin('not an email', 'Create account', 'short');
  await phone.sees('Use at least 8');
  await look('create-account');
  await phone.tap('I already have an account');
  await phone.submitLogin('nobody@onefarer.test', 'Sign in');
  await phone.sees('don’t match');
  await look('sign-in');
  await phone.tap('Back');
  await phone.startAsGuest({ company: 30, onPage: (name) => look(`quiz-${name}`) });
  await look('cities');
  await phone.type('Search by city or country', 'atlantis');
  await look('cities-empty');
  await phone.tapCity('Antigua Guatemala', 'locked');
  await phone.find('Buy Wanderer').waitFor();
  await look('plans');
  await phone.tap('Back');
  for (const screen of ['Budget', 'Journal']) {
    await phone.tap(screen);
    await look(`${screen.toLowerCase()}-empty`);
    await phone.tap('Back');
  }
  await phone.tap('Menu');
  await look('menu');
  await phone.tap('Saved places');
  await look('saved-empty');
  await phone.tap('Back');
  await phone.set('network', 'silent');
  await phone.tapCity('Buenos Aires');
  await phone.find('Loading Buenos Aires', 'progressbar').waitFor();
  await look('city-loading');
  await phone.set('network', 'airplane');
  await phone.relaunch();
  await phone.sees('Couldn’t load Buenos Aires');
  await look('city-offline');
}

async function inTheCity(phone, look) {
  await phone.signIn(await newAccount({ plans: ['wanderer'] }), 'Lisbon');
  await look('shortlist');
  await phone.tap('Social-leaning', 'radio');
  await look('shortlist-social');
  await phone.tap('Filters');
  await look('filters');
  await phone.tap(/^Street food/, 'checkbox');
  await phone.tap(/^Show \d+ place/);
  await phone.tap(/^Baths/, 'checkbox');
  await look('shortlist-empty');
  await phone.tap('Reset filters');
  await phone.all('place-card').first().click();
  await look('place');
  await phone.tap('Save');
  await phone.text('Company').scrollIntoViewIfNeeded();
  await look('place-reasons');
  await phone.find('Show to a driver').scrollIntoViewIfNeeded();
  await look('place-hours');
  await phone.tap('Back');
  await phone.set('location', 'denied');
  await phone.tab('Map');
  await phone.sees('Location is off');
  await look('map-denied');
  await phone.tap('Open location settings');
  await phone.tap('Allow');
  await phone.all('walking-ring').waitFor();
  await look('map');
  await phone.all('map-pin').first().click();
  await phone.find('See details').click({ trial: true });
  await look('map-card');
  await phone.tap('Close');
  await phone.tap('Legend');
  await look('map-legend');
  await phone.tap('Close');
  await phone.tab('Meetups');
  await look('meetups');
  await phone.all('meetup-card').first().click();
  await look('meetup');
  await phone.tap('Back');
  await phone.menu('Saved places');
  await look('saved');
  await phone.tap('Back');
  await phone.tap(/Change city/);
  await phone.openCity('Cairo');
  await phone.tab('Meetups');
  await look('meetups-empty');
  await phone.tab('Essentials');
  await look('essentials');
  await phone.all('phrase').nth(4).scrollIntoViewIfNeeded();
  await look('phrases');
  await phone.all('phrase').nth(4).click();
  await look('phrase');
}

async function ownRecords(phone, look) {
  await phone.signIn(await newAccount({ plans: ['insider'], records: livedInTrip() }), 'Tokyo');
  await phone.tap('Budget');
  await look('budget');
  await phone.tap('Add expense');
  await phone.type('Amount', '0');
  await phone.tap('Save expense');
  await look('expense-error');
  await phone.type('Amount', '1480');
  await phone.type(/^Rate/, '0.0052');
  await phone.type('Note', 'Ramen at the counter with the very long queue, plus an egg');
  await look('expense');
  await phone.tap('Save expense');
  await phone.text('By category').hover();
  await phone.page.mouse.wheel(0, 600);
  await look('budget-days');
  await phone.tap('Edit trip');
  await look('trip');
  await phone.tap('Delete trip');
  await look('trip-delete');
  await phone.tap('Cancel');
  await phone.tap('Back');
  await phone.tap('Back');
  await phone.tap('Journal');
  await look('journal');
  await phone.tap(/Change trip/);
  await look('trips');
  await phone.tap('Close');
  await phone.tap('New entry');
  await look('entry');
  await phone.type('Entry', 'Found the sign outside the bathhouse.');
  await phone.attach('assets/icon.png');
  await look('entry-photo');
  await phone.set('network', 'down');
  await phone.tap('Save entry');
  await phone.sees('Couldn’t sync');
  await look('journal-sync-failed');
  await phone.set('network', 'online');
  await phone.tap('Retry');
  await phone.tap('Back');
  await phone.menu('Settings');
  await look('settings');
  await phone.tap(/^Home currency/);
  await look('currencies');
  await phone.tap(/^AED/, 'radio');
  for (const [name, row] of Object.entries({ about: 'About Onefarer', 'delete-account': 'Delete account' })) {
    await phone.tap(row);
    await look(name);
    await phone.tap('Back');
  }
  await phone.tap(/^Plans/);
  await look('plans-held');
  await phone.tap('Set interests and skills');
  await phone.tap('Next');
  await phone.sees('How much company');
  await phone.tap('Next');
  await phone.tap('Intermediate', 'radio');
  await look('quiz-skills-insider');
  await phone.relaunch();
  await phone.tap('Budget');
  await phone.tap('Convert');
  await phone.type(/^Rate/, '4.9');
  await look('convert');
}

export const TOURS = { 'the first run': firstRun, 'a city': inTheCity, 'my own records': ownRecords };

/** Resolves once nothing on the page has moved for a few frames. */
export const settled = (page) =>
  page.evaluate(async () => {
    let stillFrames = 0;
    const observer = new MutationObserver(() => (stillFrames = 0));
    observer.observe(document.body, { subtree: true, childList: true, attributes: true });
    while (stillFrames++ < 8) await new Promise(requestAnimationFrame);
    observer.disconnect();
  });
