import { copyFile, rm } from 'node:fs/promises';
import { livedInTrip } from '../../dev/seed/samples.js';
import { cardNames, expect, onServer, test } from './support/fixtures.js';
import { newAccount } from './support/phone.js';

test('Add to journal links the place, and the entry can be searched, edited, exported and deleted', async ({
  phone,
}) => {
  await phone.startAsGuest({ city: 'Lisbon' });
  const [name] = await cardNames(phone);
  await phone.all('place-card').first().click();
  await phone.tap('Add to journal');
  await expect(phone.find(`Place: ${name}`)).toBeVisible();
  await phone.type('Entry', 'Café e pão.');
  await phone.tap('Save entry');
  await phone.sees('Why it works alone');
  await phone.tap('Back');
  await phone.tap('Journal');
  await phone.addEntry('Nothing but rain.');
  await phone.type('Search this journal', ' PAO cafe');
  await expect(phone.all('entry')).toHaveText([/Café e pão\./]);
  await phone.all('entry').click();
  await phone.pickDate(/^Date/, '2026-12-25');
  await phone.tap('Save entry');
  expect(await phone.download('Export as text')).toContain(
    `Friday 25 December 2026 · Lisbon · ${name}\nCafé e pão.`,
  );
  await phone.all('entry').click();
  await phone.tap('Delete entry');
  await phone.sees('Delete this entry?');
  await phone.tap('Delete entry');
  await phone.tap('Clear search');
  await expect(phone.all('entry')).toHaveText([/Nothing but rain\./]);
  expect(await phone.stored()).not.toContain('Café e pão');
});

test('empty text is refused, and a paste over the limit is kept whole with a message', async ({ phone }) => {
  await phone.startAsGuest();
  await phone.tap('Journal');
  await phone.tap('New entry');
  await phone.type('Entry', '  \n ');
  await phone.tap('Save entry');
  await phone.sees('Write something first.');
  await phone.type('Entry', 'x'.repeat(10_005));
  await phone.tap('Save entry');
  await phone.sees('That is 5 over the limit of 10,000 characters.');
  await expect(phone.field('Entry')).toHaveValue('x'.repeat(10_005));
});

test('a draft and its photo survive the app being killed, and leaving asks first', async ({ phone }, {
  outputDir,
}) => {
  const [text, picked] = ['Long day. '.repeat(30), `${outputDir}.png`];
  await copyFile('assets/icon.png', picked);
  await phone.startAsGuest();
  await phone.tap('Journal');
  await phone.tap('New entry');
  await phone.attach(picked);
  await phone.type('Entry', text);
  await rm(picked);
  await phone.relaunch();
  await phone.tap('Journal');
  await phone.tap('New entry');
  await expect(phone.field('Entry')).toHaveValue(text);
  await phone.tap('Back');
  await phone.tap('Keep as a draft');
  await phone.tap('Continue');
  await phone.tap('Save entry');
  await phone.all('entry').waitFor();
  await phone.relaunch();
  await phone.tap('Journal');
  await expect(phone.app.getByAltText('Your photo')).toHaveJSProperty('naturalWidth', 1024);

  await phone.all('entry').click();
  await phone.type('Entry', 'Second thoughts.');
  await phone.tap('Back');
  await phone.tap('Discard changes');
  await expect(phone.all('entry')).toContainText('Long day.');
  await phone.sees('Unfinished', { visible: false });
});

test('on a full disk a save says so and keeps what was typed', async ({ phone }) => {
  await phone.startAsGuest();
  await phone.tap('Journal');
  await phone.tap('New entry');
  await phone.page.evaluate(() => {
    for (let size = 2 ** 23; size >= 1; size /= 2) {
      try {
        localStorage.ballast = (localStorage.ballast ?? '') + 'x'.repeat(size);
      } catch {
        // Too much: try half.
      }
    }
  });
  await phone.type('Entry', 'No room for this.');
  await phone.tap('Save entry');
  await expect(phone.app.getByRole('alert')).toContainText('Free some space');
  await phone.page.evaluate(() => localStorage.removeItem('ballast'));
  await phone.tap('Save entry');
  await expect(phone.all('entry')).toHaveText([/No room for this\./]);
});

test('a parked draft stays out of a new entry, and never silently replaces a newer edit', async ({
  phone,
  unbox,
}) => {
  const account = await newAccount({ records: livedInTrip({ entries: 1 }) });
  const other = await unbox();
  for (const [one, text] of [
    [phone, 'My draft.'],
    [other, 'Finished elsewhere.'],
  ]) {
    await one.signIn(account);
    await one.tap('Journal');
    await one.all('entry').click();
    await one.type('Entry', text);
  }
  await phone.tap('Back');
  await phone.tap('Keep as a draft');
  await phone.tap('New entry');
  await expect(phone.field('Entry')).toHaveValue('');
  await phone.tap('Back');

  await other.tap('Save entry');
  await expect.poll(() => onServer(account.uid, 'journal')).toMatchObject([{ text: 'Finished elsewhere.' }]);
  await phone.foreground();
  await phone.tap('Continue');
  await phone.tap('Keep both');
  await expect(phone.field('Entry')).toHaveValue('Finished elsewhere.\n\nMy draft.');
});
