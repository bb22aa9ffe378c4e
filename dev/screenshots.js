// npm run screenshots: retakes the README's pictures.
import { chromium } from '@playwright/test';
import { newAccount, Phone } from '../test/browser/support/phone.js';
import { settled } from '../test/browser/support/tours.js';
import { chromiumOptions } from './launcher/prerequisites.js';
import { supervise } from './launcher/processes.js';
import { startRig } from './launcher/rig.js';
import { livedInTrip } from './seed/samples.js';

const FRIDAY_EVENING = Date.parse('2027-01-08T20:05Z');

await supervise(async () => {
  await startRig('screenshots');
  const browser = await chromium.launch(chromiumOptions());
  const phone = await Phone.unbox(browser, { now: FRIDAY_EVENING, deviceScaleFactor: 2 });

  async function take(name) {
    await settled(phone.page);
    await phone.page.screenshot({ path: `docs/screenshots/${name}.png` });
    console.log(`docs/screenshots/${name}.png`);
  }

  await phone.signIn(await newAccount({ records: livedInTrip({ now: FRIDAY_EVENING }) }), 'Lisbon');
  await phone.tap('Solo-leaning', 'radio');
  await take('shortlist');
  await phone.all('place-card').first().click();
  await take('place');
  await phone.tap('Back');
  await phone.set('location', 'city');
  await phone.tab('Map');
  await phone.all('walking-ring').waitFor();
  await take('map');
  await phone.page.emulateMedia({ colorScheme: 'light' });
  for (const screen of ['Budget', 'Journal']) {
    await phone.tap(screen);
    await take(screen.toLowerCase());
    await phone.tap('Back');
  }
  await browser.close();
});
