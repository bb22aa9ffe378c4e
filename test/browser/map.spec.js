import { expect, test, watchRequests } from './support/fixtures.js';
import { newAccount } from './support/phone.js';

const at = (latitude, longitude) => ({ permissions: ['geolocation'], geolocation: { latitude, longitude } });
const boxes = (locator) =>
  locator.evaluateAll((nodes) => nodes.map((node) => node.getBoundingClientRect().toJSON()));

test('with a position the map and list show walks, and the position is neither sent nor stored', async ({
  unbox,
}) => {
  const phone = await unbox({ ...at(38.7131313, -9.1414141), now: new Date().setUTCHours(14) });
  const sent = watchRequests(phone);
  await phone.signIn(await newAccount(), 'Lisbon');
  await phone.tab('Map');
  await expect(phone.all('walking-ring')).toHaveCount(1);
  await phone.tap(/^Walkable now/, 'checkbox');
  await phone.all('map-pin').first().click();
  await expect(phone.all('pin-card')).toHaveAccessibleName(
    /match \d+, solo \d+, social \d+, .*About (1[0-5]|\d) min on foot/,
  );
  await phone.tap('See details');
  await phone.tap('Save');
  await phone.tap('Show to a driver');
  await phone.tap('Done');
  await phone.tap('Back');
  await phone.tab('Shortlist');
  await expect(phone.find(/^Walkable now/, 'checkbox')).toBeChecked();
  await expect(phone.all('place-card').first()).toContainText('min on foot');
  await expect.poll(() => sent.join()).toContain('/saved/');
  expect(sent.join() + (await phone.stored())).not.toMatch(/38\.71313|9\.14141/);
});

test('far from the city, the map says so and has no ring', async ({ unbox }) => {
  const phone = await unbox(at(51.5, -0.12));
  await phone.startAsGuest({ city: 'Lisbon' });
  await phone.tab('Map');
  await phone.sees('You’re not in Lisbon');
  await expect(phone.all('walking-ring')).toHaveCount(0);
});

test('the Nearby view pans, zooms and recentres, and its names never collide', async ({ unbox }) => {
  const phone = await unbox({ switches: { location: 'denied' } });
  await phone.startAsGuest({ city: 'Berlin' });
  await phone.tab('Map');
  await phone.sees('Location is off');
  await phone.all('map-pin').first().waitFor();
  const home = await boxes(phone.all('map-pin'));

  for (const button of ['Zoom in', 'Zoom out', /further out$/]) {
    await phone.tap(button);
    const all = await boxes(phone.all(/pin-name|map-pin/));
    const collides = (a) =>
      all.some(
        (b) => a !== b && a.left < b.right && b.left < a.right && a.top < b.bottom && b.top < a.bottom,
      );
    expect(all.length).toBeGreaterThan(4);
    expect(all.filter(collides)).toEqual([]);
  }

  await phone.tap('Recentre');
  await expect.poll(() => boxes(phone.all('map-pin'))).toEqual(home);
  await phone.page.mouse.move(home[0].x + 10, home[0].y + 10);
  await phone.page.mouse.down();
  await phone.page.mouse.move(home[0].x + 10, home[0].y + 70, { steps: 6 });
  await phone.page.mouse.up();
  await expect.poll(async () => (await boxes(phone.all('map-pin')))[0].y).toBeGreaterThan(home[0].y + 20);
  await expect(phone.app.getByTestId('pin-card')).toHaveCount(0);
});
