import { SETTLING_S } from '../../src/services/records/pull.js';
import { change, changes } from '../fixtures/records.js';
import { openPhone } from './support/phone.js';
import { createServer } from './support/server.js';

let time;
let server;
const now = () => time;
const letWritesSettle = () => (time += SETTLING_S * 1000);

beforeEach(() => {
  time = Date.UTC(2027, 2, 16);
  server = createServer({ now });
});

async function costOfSync(phone) {
  phone.requests = [];
  phone.disk.touched = 0;
  await phone.sync();
  return {
    requests: phone.requests.length,
    documentsRead: phone.requests.flatMap(({ reply }) => reply.records).length,
    storageKeysTouched: phone.disk.touched,
  };
}

test.each([20, 20_000])('a sync with nothing new costs the same at %i records', async (count) => {
  for (const one of [
    change('profile', 'me', { updatedAt: 1 }),
    ...changes('expenses', count, { updatedAt: 1 }),
  ]) {
    time += 20_000;
    await server.cloudFor('ana').push([one]);
  }
  const phone = await openPhone(server, 'ana', { now });
  await phone.sync();
  expect(Object.keys(phone.held)).toHaveLength(count + 1);

  const idle = { requests: 5, documentsRead: 1, storageKeysTouched: 0 };
  expect(await costOfSync(phone)).toEqual(idle);
  // The last two expenses lie in the stretch that is read a second time.
  letWritesSettle();
  expect(await costOfSync(phone)).toEqual({ requests: 5, documentsRead: 3, storageKeysTouched: 1 });
  letWritesSettle();
  await phone.restart();
  expect(await costOfSync(phone)).toEqual(idle);
});

test('a slow write that lands behind the cursor is still pulled, also after a restart', async () => {
  const phone = await openPhone(server, 'ana', { now });
  await server.cloudFor('ana').push([change('trips', 'quick', { updatedAt: 1 })]);
  await phone.sync();
  await server.cloudFor('ana').push([change('trips', 'slow', { updatedAt: 1 })], { tookMs: 2000 });
  await phone.sync();

  letWritesSettle();
  await phone.restart();
  await phone.sync();
  expect(Object.keys(phone.held)).toEqual(['trips/quick', 'trips/slow']);
});

test('a first pull killed at any write is finished by the next', async () => {
  await server.cloudFor('ana').push(changes('trips', 4, { updatedAt: 1 }));
  for (const writes of [0, 1, 2, 3, 4]) {
    const phone = await openPhone(server, 'ana', { now });
    phone.disk.changesLeft = writes;
    await expect(phone.sync()).rejects.toThrow('storage/write');
    phone.disk.changesLeft = Infinity;
    await phone.restart();
    await phone.sync();
    expect(Object.keys(phone.held)).toHaveLength(4);
  }
});

test('after a sign-out killed at any write, signing in again brings every record back', async () => {
  await server.cloudFor('ana').push(changes('trips', 4, { updatedAt: 1 }));
  for (const writes of [0, 1, 2, 3, 4]) {
    const phone = await openPhone(server, 'ana', { now });
    await phone.sync();
    phone.disk.changesLeft = writes;
    await expect(phone.erase()).rejects.toThrow('storage/write');
    phone.disk.changesLeft = Infinity;
    await phone.restart();
    await phone.sync();
    expect(Object.keys(phone.held)).toHaveLength(4);
  }
});
