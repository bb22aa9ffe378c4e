// The app's own Firebase clients, against the emulators and against a server that never answers.
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { deleteApp, getApps, initializeApp } from 'firebase/app';
import { connectAuthEmulator, initializeAuth } from 'firebase/auth';
import { connectFirestoreEmulator, getFirestore, setLogLevel } from 'firebase/firestore/lite';
import { connectFunctionsEmulator, getFunctions } from 'firebase/functions';
import { HOST, PROJECT_ID } from '../../dev/ports.js';
import { createAccounts } from '../../src/services/firebase/accounts.js';
import { createCloudRecords } from '../../src/services/firebase/cloudRecords.js';
import { createContent } from '../../src/services/firebase/content.js';
import { createEntitlements } from '../../src/services/firebase/entitlements.js';
import { describeFailure } from '../../src/utils/failures.js';
import { TIMEOUT_MS } from '../../src/utils/promises.js';
import { change } from '../fixtures/records.js';
import { emulatorHost } from '../functions/support/project.js';
import { onServer, openPhone } from './support/phone.js';

function connect(ports = JSON.parse(emulatorHost('ONEFARER_PORTS'))) {
  const app = initializeApp({ projectId: PROJECT_ID, apiKey: 'none' }, randomUUID());
  const firebase = { auth: initializeAuth(app), db: getFirestore(app), functions: getFunctions(app) };
  connectAuthEmulator(firebase.auth, `http://${HOST}:${ports.auth}`, { disableWarnings: true });
  connectFirestoreEmulator(firebase.db, HOST, ports.firestore);
  connectFunctionsEmulator(firebase.functions, HOST, ports.functions);
  return {
    firebase: () => firebase,
    accounts: createAccounts(() => firebase),
    cloudFor: (uid, photoFiles) => createCloudRecords({ db: firebase.db, uid, photoFiles }),
  };
}

const newLogin = () => ({ email: `${randomUUID()}@example.com`, password: 'a long password' });

beforeAll(() => setLogLevel('silent'));
afterAll(() => Promise.all(getApps().map(deleteApp)));

test('a wrong password and an unknown address get one message, and a reset tells nothing', async () => {
  const login = newLogin();
  await connect().accounts.create(login);
  const { accounts } = connect();
  for (const wrong of [{ ...login, password: 'another password' }, newLogin()])
    expect(await accounts.signIn(wrong).catch(describeFailure)).toBe('That email and password don’t match.');
  expect(await accounts.create(login).catch(describeFailure)).toMatch('already has an account');
  for (const { email } of [login, newLogin()])
    await expect(accounts.sendReset(email)).resolves.toBeUndefined();
});

test('deleting an account needs its password, and a second phone cannot refill it', async () => {
  const login = newLogin();
  const [first, second] = [connect(), connect()];
  const { uid } = await first.accounts.create(login);
  expect(await second.accounts.signIn(login)).toEqual({ uid, email: login.email });
  const phone = await openPhone(second, uid);
  await phone.edit(change('profile', 'me'), change('trips', 'coast'));
  await phone.sync();

  expect(await first.accounts.remove('another password').catch(describeFailure)).toMatch('don’t match');
  expect(await onServer(second, uid)).toEqual(phone.held);
  await first.accounts.remove(login.password);

  await phone.edit(change('profile', 'me'), change('journal', 'late'));
  expect(await phone.sync()).toEqual({ refused: 2 });
  expect(await onServer(second, uid)).toEqual({});
});

describe('a server that never answers', () => {
  const silent = createServer(() => {});
  beforeAll(() => once(silent.listen(0, HOST), 'listening'));
  afterAll(() => {
    jest.useRealTimers();
    silent.close().closeAllConnections();
  });

  test('makes every call time out', async () => {
    const { port } = silent.address();
    const { accounts, cloudFor, firebase } = connect({ auth: port, firestore: port, functions: port });
    const cloud = cloudFor('ana');
    jest.useFakeTimers();
    const calls = [
      accounts.signIn(newLogin()),
      accounts.create(newLogin()),
      accounts.sendReset(newLogin().email),
      cloud.pull('profile'),
      cloud.pull('trips'),
      cloud.push([change('trips', 'coast', { updatedAt: 1 })]),
      cloud.fetchPhoto('one'),
      createContent(firebase).fetchIndex(),
      createContent(firebase).fetchCity('lisbon'),
      createEntitlements(firebase).read('ana'),
      createEntitlements(firebase).askAboutRenewals(),
    ].map((call) => call.catch(({ code }) => code));
    await jest.advanceTimersByTimeAsync(TIMEOUT_MS.long);
    expect(await Promise.all(calls)).toEqual(calls.map(() => 'timeout'));
  });
});
