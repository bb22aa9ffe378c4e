import { createHash } from 'node:crypto';

/** Gives `pick(list)`, whose choices follow from the seed alone. */
export function createDice(seed) {
  let bytes = createHash('sha512').update(String(seed)).digest();
  let used = 0;
  return (list) => {
    if (used === bytes.length) [bytes, used] = [createHash('sha512').update(bytes).digest(), 0];
    used += 2;
    return list[bytes.readUInt16BE(used - 2) % list.length];
  };
}

/** A list in which each name comes as often as its weight says. */
export const weighted = (weights) =>
  Object.entries(weights).flatMap(([name, weight]) => Array(weight).fill(name));
