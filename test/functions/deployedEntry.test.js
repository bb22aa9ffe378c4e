import * as deployed from '../../functions/index.js';
import { expectRefusal } from './support/common.js';

jest.mock('firebase-functions/logger');

const ASKS_A_STORE = ['verifyPurchase', 'refreshEntitlement', 'checkExpiry'];

test('exports the four functions and nothing else', () => {
  expect(new Set(Object.keys(deployed))).toEqual(new Set([...ASKS_A_STORE, 'deleteAccount']));
});

test('binds the store keys to the functions that ask a store, and to no other', () => {
  const keys = '[{"key":"APP_STORE_KEY"},{"key":"PLAY_STORE_KEY"}]';
  const bound = Object.entries(deployed).filter(([, { __endpoint }]) =>
    JSON.stringify(__endpoint).includes(keys),
  );
  expect(new Set(bound.map(([name]) => name))).toEqual(new Set(ASKS_A_STORE));
});

test.each(['apple', 'google'])('refuses a purchase from %s without its key', async (store) => {
  delete process.env.APP_STORE_KEY;
  delete process.env.PLAY_STORE_KEY;
  const request = { auth: { uid: 'ana' }, data: { store, receipt: '1' } };
  await expectRefusal(deployed.verifyPurchase.run(request), 'failed-precondition');
});
