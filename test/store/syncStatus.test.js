import { MINUTE_MS } from '../../src/constants/time.js';
import { editRecords } from '../../src/store/records.js';
import { selectToast } from '../../src/store/session.js';
import { selectSyncStatus } from '../../src/store/sync.js';
import { TIMEOUT_MS } from '../../src/utils/promises.js';
import { change } from '../fixtures/records.js';
import { fails, neverAnswers, pass, phoneWorld } from './support/phones.js';

const COULD_NOT_SYNC = 'Couldn’t sync. Your changes are kept on this phone.';

const world = phoneWorld();
let phone;
beforeEach(async () => {
  phone = await world.newPhone({ user: 'ana' });
});

const status = () => phone.select(selectSyncStatus);

test('being offline is a quiet status, and a reconnect sends what waited, also after a relaunch', async () => {
  await phone.setOnline(false);
  await phone.edit(change('expenses', 'soup'));
  expect(phone.toasts).toEqual([]);
  await phone.launch();
  expect([status(), phone.toasts]).toEqual(['Offline · 1 change waiting', []]);
  await phone.setOnline(true);
  expect([status(), world.idsOf('ana', 'expenses')]).toEqual(['Up to date', ['soup']]);
});

test('a server that never answers holds up no edit, and is reported when the time is up', async () => {
  phone.trouble = { pull: neverAnswers, push: neverAnswers, read: neverAnswers };
  await phone.launch();
  await phone.edit(change('expenses', 'soup'));
  expect([status(), phone.idsOf('expenses')]).toEqual(['Syncing…', ['soup']]);
  await pass(TIMEOUT_MS.usual);
  expect(phone.toasts).toEqual([COULD_NOT_SYNC]);

  phone.trouble = {};
  await pass(MINUTE_MS);
  expect([status(), world.idsOf('ana', 'expenses')]).toEqual(['Up to date', ['soup']]);
});

test('a run of failures backs off and shows one toast, and a failed Retry shows another', async () => {
  phone.trouble.push = fails;
  await phone.edit(change('expenses', 'soup'));
  await pass(2 * MINUTE_MS);
  expect(phone.requests.filter((name) => name === 'push')).toHaveLength(5);
  expect([status(), phone.toasts]).toEqual(['Failed · 1 change waiting', [COULD_NOT_SYNC]]);

  const { label, action } = phone.select(selectToast).button;
  await phone.run(action);
  expect([label, phone.toasts.length]).toEqual(['Retry', 2]);
  phone.trouble = {};
  await phone.run(action);
  expect([status(), phone.toasts.length]).toEqual(['Up to date', 2]);
});

test('losing the connection mid-sync shows no toast, and does not silence a real failure later', async () => {
  phone.trouble.push = neverAnswers;
  await phone.edit(change('expenses', 'soup'));
  await phone.setOnline(false);
  await pass(MINUTE_MS);
  expect(phone.toasts).toEqual([]);
  phone.trouble.push = fails;
  await phone.setOnline(true);
  expect(phone.toasts).toEqual([COULD_NOT_SYNC]);
});

test('a refused record is reported once and kept, while later edits go through', async () => {
  await phone.edit(change('expenses', 'bad', { amount: 0 }));
  await phone.edit(change('expenses', 'soup'));
  expect(phone.toasts).toEqual(['The server refused 1 change. Your copy is kept on this phone.']);
  expect([phone.idsOf('expenses'), world.idsOf('ana', 'expenses')]).toEqual([['bad', 'soup'], ['soup']]);
});

test('an edit made during a failing pass does not wait for the back-off', async () => {
  const release = phone.holdReplies('push');
  await phone.edit(change('expenses', 'bad', { amount: 0 }));
  await phone.store.dispatch(editRecords([change('expenses', 'soup')]));
  await release();
  expect(world.idsOf('ana', 'expenses')).toEqual(['soup']);
});
