export const indexById = (items) => Object.fromEntries(items.map((item) => [item.id, item]));

/** A Map of lists, in the order in which each key first appears. */
export function groupBy(items, keyOf) {
  const groups = new Map();
  for (const item of items) {
    const key = keyOf(item);
    if (groups.has(key)) groups.get(key).push(item);
    else groups.set(key, [item]);
  }
  return groups;
}

export const toggled = (list, value) =>
  list.includes(value) ? list.filter((v) => v !== value) : [...list, value];

export const chunks = (list, size) =>
  Array.from({ length: Math.ceil(list.length / size) }, (_, at) => list.slice(at * size, (at + 1) * size));

/** Flattens groups into the rows of one virtual list: `{ key, heading, items }`, then `{ key, item }` each. */
export const headedRows = (groups) =>
  [...groups].flatMap(([heading, items]) => [
    { key: `heading/${heading}`, heading, items },
    ...items.map((item, at) => ({ key: item.id, item, isFirst: at === 0, isLast: at === items.length - 1 })),
  ]);
