import { onSchedule } from 'firebase-functions/scheduler';
import { recheckPurchases } from './billing/check.js';
import { fromStored, purchases } from './documents.js';

// A page is checked at once, so this also bounds the requests that are open at the stores.
const PAGE_SIZE = 20;

export const createCheckExpiry = (services) =>
  onSchedule({ schedule: 'every 15 minutes', timeoutSeconds: 540, secrets: services.secrets }, async () => {
    // Longest overdue first: what a run has no time for leads the next one.
    const due = purchases(services.db)
      .where('nextCheckAt', '<=', new Date(services.clock()))
      .orderBy('nextCheckAt')
      .limit(PAGE_SIZE);

    let page = await due.get();
    while (!page.empty) {
      await recheckPurchases(services, page.docs.map(fromStored));
      page = await due.startAfter(page.docs.at(-1)).get();
    }
  });
