import { livedInTrip } from '../../dev/seed/samples.js';
import { expect, onServer, test } from './support/fixtures.js';
import { newAccount } from './support/phone.js';

const expectTotal = (phone, total) => expect(phone.find(`Trip total: ${total}`, 'group')).toBeVisible();

test('a foreign expense needs a rate once, then takes the amount and two taps', async ({ phone }) => {
  const account = await newAccount();
  await phone.signIn(account, 'Tokyo');
  await phone.tap('Budget');
  await phone.addExpense('1,480', { note: '=SUM(A1)' });
  await phone.sees('Enter the rate that you got.');
  await expect(phone.find(/^Trip: Tokyo, /)).toBeVisible();
  await phone.type('Rate: 1 JPY in GBP', '0,0052');
  await phone.sees('¥1,480 is £7.70');
  await phone.type('Rate: 1 JPY in GBP', '185');
  await phone.tap('Enter it the other way round');
  await phone.tap('Save expense');
  await expectTotal(phone, '£8.00');
  await phone.addExpense('370');
  await expectTotal(phone, '£10.00');
  await phone.addExpense('350.000', { currency: 'VND', rate: '0.000029' });
  await expectTotal(phone, '£20.15');
  expect(await phone.download('Export as CSV')).toContain(
    `Food,"'=SUM(A1)",1480,JPY,0.005405405405,8.00,GBP`,
  );

  await phone.tap(/^=SUM/);
  await expect(phone.field('Rate: 1 GBP in JPY')).toHaveValue('185');
  await phone.type('Amount', '1850');
  await phone.tap('Save expense');
  await expectTotal(phone, '£22.15');
  await phone.tap(/^=SUM/);
  await phone.tap('Delete expense');
  await expectTotal(phone, '£12.15');
  await phone.tap('Undo');
  await expectTotal(phone, '£22.15');
  await expect
    .poll(async () => (await onServer(account.uid, 'expenses')).map(({ homeAmount }) => homeAmount).sort())
    .toEqual([1000, 1015, 200]);
});

test('dates are the phone’s own and never slip, and a day says when it is near or over', async ({
  unbox,
}) => {
  const phone = await unbox({ timezoneId: 'America/Mexico_City', now: '2027-04-02T21:00-06:00' });
  await phone.startAsGuest();
  await phone.tap('Budget');
  await phone.addExpense('50.01', { date: '2027-04-01' });
  await phone.tap('Set a daily limit');
  await phone.type(/^Daily limit/, '50');
  await phone.pickDate(/^End/, '2027-04-01');
  await phone.tap('Save trip');
  await phone.sees('The end can’t be before the start.');
  await phone.tap('Clear end');
  await phone.tap('Save trip');
  for (const amount of ['10.30', '22,10', '£17.60']) await phone.addExpense(amount);
  await expect(phone.all('budget-summary')).toContainText(/Near limit£50\.00of £50\.00/);
  await expect(phone.find('1 April · £50.01 · Over limit', 'img')).toBeVisible();
  await phone.sees('Today, Fri 2 Apr');
  await phone.sees('Yesterday, Thu 1 Apr');
});

test('a new home currency relabels nothing until the trip is converted', async ({ phone }) => {
  await phone.startAsGuest();
  await phone.tap('Budget');
  await phone.addExpense('40');
  await expectTotal(phone, '£40.00');
  await phone.tap('Back');
  await phone.menu('Settings');
  await phone.pick(/^Home currency/, 'us dollar');
  await phone.tap('Back');
  await phone.tap('Budget');
  await expectTotal(phone, '£40.00');
  await phone.tap('Convert');
  await phone.type('Rate: 1 GBP in USD', '1.25');
  await phone.tap('Convert trip');
  await expectTotal(phone, '$50.00');
});

test('saving a trip downloads its open cities, and no locked one', async ({ phone }) => {
  await phone.startAsGuest();
  await phone.tap('Budget');
  await phone.tap('Plan a trip first');
  for (const city of ['Porto', 'Berlin']) {
    await phone.pick(/^Cities/, city, 'checkbox');
    await phone.tap('Done');
  }
  await phone.tap('Back');
  await phone.tap('Keep editing');
  await phone.tap('Save trip');
  await expect.poll(phone.stored).toContain('catalogue/cities/berlin');
  expect(await phone.stored()).not.toContain('catalogue/cities/porto');
  await phone.set('network', 'airplane');
  await phone.relaunch();
  await phone.openCity('Berlin');
});

test('deleting a trip says what goes with it, and spares an entry written offline elsewhere', async ({
  phone,
  unbox,
}) => {
  const account = await newAccount({ records: livedInTrip({ expenses: 3, entries: 1 }) });
  const other = await unbox();
  for (const one of [phone, other]) {
    await one.signIn(account);
    await one.tap('Journal');
    await one.sees('Portugal, slowly');
  }
  await other.set('network', 'airplane');
  await other.addEntry('Meanwhile, on the night train.');
  await phone.tap('Edit trip');
  await phone.tap('Delete trip');
  await phone.sees('3 expenses and 1 journal entry go with it.');
  await phone.tap('Delete trip');
  await expect.poll(() => onServer(account.uid, 'trips')).toMatchObject([{ deleted: true }]);
  await other.set('network', 'online');
  await other.sees('Recovered trip');
  await expect.poll(() => onServer(account.uid, 'journal')).toHaveLength(2);
  await phone.foreground();
  await expect(phone.all('entry')).toHaveText([/Meanwhile, on the night train\./]);
});

test('records go in the trip under way, not a later one, and can be moved', async ({ phone }) => {
  await phone.signIn(await newAccount({ records: livedInTrip({ expenses: 1, entries: 0 }) }), 'Lisbon');
  await phone.tap('Budget');
  await phone.tap(/Change trip/);
  await phone.tap('New trip');
  await phone.type('Name', 'Some day');
  await phone.pickDate(/^Start/, '2099-07-01');
  await phone.tap('Save trip');
  await phone.sees('No expenses yet');
  await phone.tap('Back');
  await phone.all('place-card').first().click();
  await phone.tap('Add to journal');
  await expect(phone.find('Trip: Portugal, slowly')).toBeVisible();

  await phone.relaunch();
  await phone.tap('Budget');
  await phone.tap(/^Pastel de nata/);
  await phone.tap('Trip: Portugal, slowly');
  await phone.tap(/^Some day/, 'radio');
  await phone.sees('The date is outside this trip');
  await phone.tap('Save expense');
  await expect(phone.all('budget-summary')).toContainText(/still to come.*£2\.24/);
});
