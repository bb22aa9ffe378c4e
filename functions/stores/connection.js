import { HttpsError } from 'firebase-functions/https';
import { error as logError } from 'firebase-functions/logger';
import { SECOND } from '../durations.js';

export const REQUEST_TIMEOUT = 8 * SECOND;

function orNull(read) {
  try {
    return read();
  } catch {
    return null;
  }
}

/** A store's key. Refuses when the secret is unset, is not JSON or lacks one of `fields`. */
export function requireKey(readSecret, fields) {
  const key = orNull(readSecret);
  if (fields.every((field) => key?.[field])) return key;
  throw new HttpsError('failed-precondition', 'The server has no key for this store.');
}

/** One request, with a time limit that covers the body too. `body` is null unless it is JSON. */
export async function send({ fetch, timeout }, url, { token, json }) {
  const response = await fetch(url, {
    method: json ? 'POST' : 'GET',
    headers: { Authorization: `Bearer ${token}`, ...(json && { 'Content-Type': 'application/json' }) },
    body: json && JSON.stringify(json),
    signal: AbortSignal.timeout(timeout),
  });
  const text = await response.text();
  return { ok: response.ok, status: response.status, body: orNull(() => JSON.parse(text)) };
}

export function successfulBody({ ok, status, body }) {
  if (!ok) throw new Error(`HTTP ${status}`);
  return body;
}

/** An unknown state or a missing date must count as no answer, never as the end of a plan. */
export function requireComplete(subscription) {
  const { receipt, productId, state, paidUntil } = subscription;
  const dated = Number.isFinite(paidUntil) || (paidUntil === null && state !== 'active');
  if (!receipt || !productId || !state || !dated) throw new Error('Incomplete subscription');
  return subscription;
}

/** Logs whatever goes wrong in a call to a store, and reports it as `unavailable`. */
export const guarded = (storeName, call) => async (argument) => {
  try {
    return await call(argument);
  } catch (error) {
    // Only the message: a request error can hold credentials.
    logError(`${storeName} gave no usable answer`, { reason: error.message });
    throw error instanceof HttpsError ? error : new HttpsError('unavailable', `${storeName} is unavailable.`);
  }
};
