import { LOGINS } from '../logins.js';
import { createAccount, tellStore } from './backend.js';
import { livedInTrip } from './samples.js';

/** Creates the test logins that don't exist yet. */
export async function seedLogins() {
  for (const { email, plans, livedIn, lapsed } of LOGINS) {
    const created = await createAccount({ email, plans, records: livedIn && livedInTrip() });
    if (created && lapsed) await tellStore(email, 'lapse', { inSeconds: -86_400 });
  }
}
