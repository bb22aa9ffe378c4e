import NetInfo from '@react-native-community/netinfo';
import { createEventInCalendarAsync, requestCalendarPermissionsAsync } from 'expo-calendar/legacy';
import { File, Paths } from 'expo-file-system';
import * as Location from 'expo-location';
import { shareAsync } from 'expo-sharing';
import { Linking, Platform } from 'react-native';
import { calendar } from '../../src/services/device/calendar.js';
import { connectivity } from '../../src/services/device/connectivity.js';
import { links } from '../../src/services/device/links.js';
import { location } from '../../src/services/device/location.js';
import { photoFiles } from '../../src/services/device/photoFiles.js';
import { sharing } from '../../src/services/device/sharing.js';
import { clearTemporaryFiles } from '../../src/services/device/temporaryFiles.js';
import { builtWith, testOn } from './support/build.js';

jest.mock('expo-calendar/legacy');
jest.mock('expo-location');
jest.mock('expo-sharing');

describe('location', () => {
  const fix = (latitude, longitude) => ({ coords: { latitude, longitude, altitude: 12 } });

  test.each([
    ['asks a user who was never asked', true, 'undetermined', true, 1],
    ['asks again once "Only this time" has run out', true, 'denied', true, 1],
    ['leaves a final no to Settings', true, 'denied', false, 0],
    ['doesn’t ask for what it has', true, 'granted', true, 0],
    ['only looks until the user wants a position', false, 'undetermined', true, 0],
  ])('%s', async (_, ask, status, canAskAgain, questions) => {
    Location.getForegroundPermissionsAsync.mockResolvedValue({ status, canAskAgain });
    Location.requestForegroundPermissionsAsync.mockResolvedValue({ status: 'granted' });
    expect(await location.permission({ ask })).toBe(questions ? 'granted' : status);
    expect(Location.requestForegroundPermissionsAsync).toHaveBeenCalledTimes(questions);
  });

  test.each([
    ['starts from a recent position', fix(1, 2), [[{ lat: 1, lon: 2 }]]],
    ['waits when there is none', null, []],
  ])('%s, then follows until stopped', async (_, lastKnown, first) => {
    const [onPosition, remove] = [jest.fn(), jest.fn()];
    Location.getLastKnownPositionAsync.mockResolvedValue(lastKnown);
    Location.watchPositionAsync.mockResolvedValue({ remove });
    const stop = await location.watch(onPosition);
    const [[options, report]] = Location.watchPositionAsync.mock.calls;
    report(fix(3, 4));
    expect(onPosition.mock.calls).toEqual([...first, [{ lat: 3, lon: 4 }]]);
    expect(Location.getLastKnownPositionAsync).toHaveBeenCalledWith({ maxAge: 300_000 });
    // Closing Android's dialog is a return to the foreground, which would open it again.
    expect(options.mayShowUserSettingsDialog).toBe(false);
    expect(remove).not.toHaveBeenCalled();
    stop();
    expect(remove).toHaveBeenCalled();
  });
});

describe('calendar', () => {
  const words = { title: 'Quiz', location: 'The Anchor', notes: 'Bring a pen.', timeZone: 'Asia/Tokyo' };
  const event = { ...words, startsAt: '2027-03-17T10:30:00.000Z', endsAt: '2027-03-17T12:00:00.000Z' };
  const runningOn = (version) => jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);

  test('opens the system’s form at the right instant, with no permission', async () => {
    runningOn(Platform.select({ ios: '17.0', android: 36 }));
    await calendar.add(event);
    expect(createEventInCalendarAsync).toHaveBeenCalledWith({
      ...words,
      startDate: new Date(event.startsAt),
      endDate: new Date(event.endsAt),
    });
    expect(requestCalendarPermissionsAsync).not.toHaveBeenCalled();
  });

  testOn('ios')('asks first on iOS 16', async () => {
    runningOn('16.4');
    const adding = calendar.add(event);
    expect(requestCalendarPermissionsAsync).toHaveBeenCalled();
    expect(createEventInCalendarAsync).not.toHaveBeenCalled();
    await adding;
    expect(createEventInCalendarAsync).toHaveBeenCalled();
  });
});

describe('links', () => {
  test.each([
    ['+351 21 342-1623', 'tel:+351213421623'],
    ['#9110', 'tel:%239110'],
  ])('dials %s', async (number, url) => {
    await links.call(number);
    expect(Linking.openURL).toHaveBeenCalledWith(url);
  });

  test('a device that can’t call says so', async () => {
    Linking.openURL.mockRejectedValueOnce(new Error('Unable to open URL'));
    Linking.canOpenURL.mockResolvedValue(false);
    await expect(links.call('112')).rejects.toThrow('Unable to open URL');
  });

  testOn('ios')('a cancelled call is no failure', async () => {
    Linking.openURL.mockRejectedValueOnce(new Error('Unable to open URL'));
    Linking.canOpenURL.mockResolvedValue(true);
    await expect(links.call('112')).resolves.toBeUndefined();
  });

  test('hands the maps app a position, and a name that can’t break the link', async () => {
    await links.openInMaps({ lat: 38.7, lon: -9.1, name: 'Pão & Co (old)' });
    const name = 'P%C3%A3o%20%26%20Co%20%28old%29';
    expect(Linking.openURL).toHaveBeenCalledWith(
      Platform.select({
        ios: `maps://?ll=38.7,-9.1&q=${name}`,
        android: `geo:38.7,-9.1?q=38.7,-9.1(${name})`,
      }),
    );
  });

  test('opens this platform’s own subscriptions page', async () => {
    await links.manageSubscriptions();
    const host = Platform.select({ ios: 'apps.apple.com', android: 'play.google.com' });
    expect(Linking.openURL).toHaveBeenCalledWith(expect.stringContaining(`https://${host}/`));
  });

  test('offers only the policies that the build was given', () => {
    builtWith({ policies: { privacy: 'https://example.com/privacy', terms: '' } });
    expect(links.policies().map(({ title }) => title)).toEqual(['Privacy policy']);
    links.policies()[0].open();
    expect(Linking.openURL).toHaveBeenCalledWith('https://example.com/privacy');
  });
});

test('photos are kept by id in the documents folder, which the system never clears', async () => {
  expect(await photoFiles.ids()).toEqual([]);
  await photoFiles.write('dawn', '/9j/AAAA');
  await photoFiles.write('dusk', '/9j/BBBB');
  expect(await photoFiles.uri('dawn')).toBe(`${Paths.document.uri}photos/dawn.jpg`);
  expect([...(await new File(await photoFiles.uri('dawn')).bytes())]).toEqual([255, 216, 255, 0, 0, 0]);
  expect(await photoFiles.read('dusk')).toBe('/9j/BBBB');

  await photoFiles.remove('dawn');
  expect(await photoFiles.ids()).toEqual(['dusk']);
  expect([await photoFiles.uri('dawn'), await photoFiles.read('dawn')]).toEqual([null, null]);
});

test('an export is shared as a file, which a second export replaces and signing out removes', async () => {
  const file = { name: 'Kraków-expenses.csv', mimeType: 'text/csv' };
  await sharing.shareFile({ ...file, text: 'a longer first export' });
  await sharing.shareFile({ ...file, text: 'zł,12' });
  const [uri, options] = shareAsync.mock.lastCall;
  expect(decodeURI(uri)).toBe(`${Paths.cache.uri}exports/Kraków-expenses.csv`);
  expect(await new File(uri).text()).toBe('zł,12');
  expect(options.mimeType).toBe('text/csv');
  await clearTemporaryFiles();
  expect(new File(uri).exists).toBe(false);
});

test('connectivity pings no outside address, and takes "unknown" for online', () => {
  const listener = jest.fn();
  connectivity.watch(listener);
  expect(NetInfo.configure.mock.lastCall[0].reachabilityShouldRun()).toBe(false);
  const [report] = NetInfo.addEventListener.mock.lastCall;
  [null, false, true].forEach((isConnected) => report({ isConnected }));
  expect(listener.mock.calls.flat()).toEqual([true, false, true]);
});
