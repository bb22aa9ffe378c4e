// index.js with the real Firebase SDK. Only `fetch` and native code are replaced.
const FIREBASE = { apiKey: 'key', projectId: 'demo-entry', appId: 'app' };

const server = jest.fn(async () => ({ ok: true, json: async () => [] }));
let unmount;

/** Each boot has fresh modules, as a launch does. */
function boot(extra) {
  jest.resetModules();
  require('./support/build.js').builtWith(extra);
  const register = jest.spyOn(require('expo'), 'registerRootComponent');
  // After Expo, which installs a fetch of its own.
  global.fetch = server;
  require('../../index.js');
  const [[Root]] = register.mock.calls;
  const { render, fireEvent, waitFor } = require('@testing-library/react-native/pure');
  const screen = render(require('react').createElement(Root));
  ({ unmount } = screen);
  return { screen, fireEvent, waitFor };
}

jest.mock('expo', () => ({ ...jest.requireActual('expo'), registerRootComponent() {} }));
jest.mock('expo-splash-screen');

jest.useFakeTimers();

afterEach(() => unmount());

test('a build without Firebase settings names those that it lacks, and asks no server', async () => {
  const { screen } = boot({ firebase: { projectId: 'demo-entry' } });
  await screen.findByText('Set FIREBASE_API_KEY and FIREBASE_APP_ID, then build again.');
  expect(require('expo-splash-screen').hide).toHaveBeenCalled();
  expect(server).not.toHaveBeenCalled();
});

test('a build with settings opens on Welcome and asks its own project for the catalogue', async () => {
  const { screen, fireEvent } = boot({ firebase: FIREBASE });
  fireEvent.press(await screen.findByLabelText('Continue as guest'));
  expect(require('expo-splash-screen').hide).toHaveBeenCalled();
  await screen.findByText('Nothing is published here yet. Try again later.');
  expect(new Set(server.mock.calls.map(([url]) => url.split('?')[0]))).toEqual(
    new Set([
      'https://firestore.googleapis.com/v1/projects/demo-entry/databases/(default)/documents:runQuery',
    ]),
  );
});

test('Firebase looks for the last session in AsyncStorage', async () => {
  const { waitFor } = boot({ firebase: FIREBASE });
  const { getItem } = require('@react-native-async-storage/async-storage');
  await waitFor(() => expect(getItem).toHaveBeenCalledWith('firebase:authUser:key:[DEFAULT]'));
});
