import { test as base, expect } from '@playwright/test';
import { adminDb } from '../../../dev/seed/backend.js';
import { Phone } from './phone.js';

export { expect };

/** `phone` is a new phone, and `unbox(options)` gives more. An error or warning on any fails the test. */
export const test = base.extend({
  async unbox({ browser }, provide) {
    const phones = [];
    await provide(async (options) => {
      phones.unshift(await Phone.unbox(browser, options));
      return phones[0];
    });
    await Promise.all(phones.map(({ page }) => page.context().close()));
    expect(phones.flatMap(({ complaints }) => complaints)).toEqual([]);
  },
  phone: async ({ unbox }, provide) => provide(await unbox()),
});

export const cardNames = async (phone) =>
  (await phone.labels('place-card')).map((label) => label.split(',')[0]);

export const expectOrder = (phone, names) => expect.poll(() => cardNames(phone)).toEqual(names);

export const onServer = async (uid, kind) =>
  (await adminDb().collection(`users/${uid}/${kind}`).get()).docs.map((doc) => doc.data());

/** The addresses and bodies of all that a phone sends from now on. */
export function watchRequests(phone) {
  const sent = [];
  phone.page.on('request', (request) => sent.push(`${request.url()} ${request.postData()}`));
  return sent;
}
