import { failure } from './failures.js';

export const TIMEOUT_MS = { usual: 15_000, long: 60_000 };

/** Every network call goes through this, so that a silent server is an error instead of a wait. */
export function inTime(promise, ms = TIMEOUT_MS.usual) {
  let timer;
  const late = new Promise((_, reject) => {
    timer = setTimeout(() => reject(failure('timeout')), ms);
  });
  return Promise.race([promise, late]).finally(() => clearTimeout(timer));
}

/** Gives a function that runs the tasks handed to it one after another. */
export function createTurns() {
  let last = Promise.resolve();
  return (task) => {
    const result = last.then(task);
    last = result.catch(() => {});
    return result;
  };
}
