// What a browser can't show.
import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo, DeviceEventEmitter, Linking, Platform } from 'react-native';
import { builtWith, testOn } from '../phone/support/build.js';
import { launch, launchInCity, tap, type } from './support/app.js';

describe('the Map tab', () => {
  const mapsShown = () =>
    [
      screen.UNSAFE_queryByType('MapView') && 'streets',
      screen.queryByTestId('nearby-map') && 'nearby',
    ].filter(Boolean);

  test('shows streets when online, where a pin leads to its place', async () => {
    await launchInCity();
    await tap('Map');
    expect(mapsShown()).toEqual(['streets']);
    fireEvent.press(
      screen.UNSAFE_getAllByProps({ title: 'Long Table' }).find(({ props }) => props.coordinate),
    );
    await tap(/^Long Table.*solo 20, social 90.*4 min on foot/);
    expect(screen.getByRole('heading', { name: 'Long Table' })).toBeOnTheScreen();
  });

  test('switches to Nearby and back', async () => {
    await launchInCity();
    await tap('Map', 'Show the Nearby view');
    expect(mapsShown()).toEqual(['nearby']);
    fireEvent(screen.getByTestId('nearby-map'), 'layout', {
      nativeEvent: { layout: { width: 390, height: 560 } },
    });
    await tap('Quiet Counter');
    expect(screen.getByTestId('pin-card')).toHaveAccessibleName(/^Quiet Counter/);
    await tap('Show streets');
    expect(mapsShown()).toEqual(['streets']);
  });

  test('shows Nearby for as long as the phone is offline', async () => {
    const watch = jest.fn(() => () => {});
    await launchInCity({ connectivity: { watch } });
    await tap('Map');
    const [setOnline] = watch.mock.lastCall;
    await act(async () => setOnline(false));
    expect(mapsShown()).toEqual(['nearby']);
    await act(async () => setOnline(true));
    expect(mapsShown()).toEqual(['streets']);
  });

  test('needs a Maps key for streets on Android only', async () => {
    builtWith({ hasMapsKey: false });
    await launchInCity();
    await tap('Map');
    expect(mapsShown()).toEqual([Platform.select({ ios: 'streets', android: 'nearby' })]);
  });

  test('keeps its pins without location, and offers Settings in place of the ring', async () => {
    await launchInCity({ location: { permission: async () => 'denied' } });
    await tap('Map', 'Open location settings');
    expect(screen.UNSAFE_getAllByType('Marker')).toHaveLength(3);
    expect(screen.UNSAFE_queryByType('Circle')).toBeNull();
    expect(Linking.openSettings).toHaveBeenCalled();
  });
});

test('without a storefront, Plans says so and offers no price, Buy or Restore', async () => {
  await launchInCity();
  await tap('Menu', 'Plans');
  expect(screen.getByText('Purchases are not available in this version.')).toBeOnTheScreen();
  expect(screen.queryAllByText(/^Buy|^Restore|a month/)).toEqual([]);
});

test.each([
  ['Plans', ['Plans']],
  ['About', ['Settings', 'About Onefarer']],
])('%s links to the privacy policy, as the stores require', async (_, way) => {
  await launchInCity();
  await tap('Menu', ...way, 'Privacy policy');
  expect(Linking.openURL).toHaveBeenCalledWith('https://example.com/privacy');
});

test('a crashing screen shows a way back, and what was typed or saved survives it', async () => {
  const logged = jest.spyOn(console, 'error').mockImplementation(() => {});
  await launchInCity({
    DatePicker() {
      throw new Error('The picker broke.');
    },
  });
  await tap(/^Quiet Counter/, 'Save', 'Add to journal');
  await type('Entry', 'Half a thought');
  await tap(/^Date/);
  logged.mockRestore();
  expect(screen.getByText('This screen hit a problem')).toBeOnTheScreen();

  await tap('Go back');
  expect(screen.getByLabelText(/^Saved\./)).toBeOnTheScreen();
  await tap('Add to journal');
  expect(screen.getByLabelText('Entry')).toHaveDisplayValue('Half a thought');
});

describe('a screen reader', () => {
  // Android speaks what changes inside a live region, and only a View can be one.
  const isLive = (node) =>
    Boolean(node) && ((node.type === 'View' && Boolean(node.props['aria-live'])) || isLive(node.parent));

  function expectSpoken(text, node) {
    if (Platform.OS === 'android') expect(isLive(node)).toBe(true);
    else expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(expect.stringMatching(text));
  }

  test('hears the new order after a Tonight switch', async () => {
    await launchInCity();
    await tap('Social-leaning');
    const order = /ranked for a night in company.*First: Long Table/;
    expectSpoken(order, screen.getByLabelText(order));
  });

  test('hears why a field or an answer was refused', async () => {
    await launch();
    await tap('Sign in', 'Sign in');
    expectSpoken('Enter your email.', screen.getByText('Enter your email.'));
    await tap('Back', 'Continue as guest', 'Next');
    expectSpoken('Choose a pace to go on.', screen.getByText('Choose a pace to go on.'));
  });
});

describe('Android’s back button', () => {
  const pressBack = () => act(async () => DeviceEventEmitter.emit('hardwareBackPress'));

  testOn('android')('steps back through the quiz and keeps the answers', async () => {
    await launch();
    await tap('Continue as guest', /^Slow/, 'Next');
    await pressBack();
    expect(screen.getByLabelText(/^Slow/)).toBeChecked();
  });

  testOn('android')('closes a sheet first, then asks before dropping a form', async () => {
    await launchInCity();
    await tap('Budget', 'Add expense');
    await type('Amount', '12');
    await tap(/^Currency/);
    await pressBack();
    expect(screen.queryByLabelText('Search', { includeHiddenElements: true })).toBeNull();
    expect(screen.queryByText('Leave without saving?')).toBeNull();
    await pressBack();
    expect(screen.getByText('Leave without saving?')).toBeOnTheScreen();
  });
});
