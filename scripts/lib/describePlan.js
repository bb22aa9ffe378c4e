import { describeConsoleEdit } from './compare.js';

const SIGNS = { add: '+', change: '~', remove: '-' };

const describeChange = ({ action, path, fields, consoleEdits }) =>
  [
    `  ${SIGNS[action]} ${path}`,
    fields && `(${fields.join(', ')})`,
    consoleEdits.length && 'undoes a console edit',
  ]
    .filter(Boolean)
    .join(' ');

/** With more than `limit` changes, only their counts are given. */
export function describePlan({ changes, kept }, limit) {
  const counts = Object.keys(SIGNS).map(
    (kind) => `${changes.filter(({ action }) => action === kind).length} to ${kind}`,
  );
  return [
    ...(kept.length
      ? ['Edited in the console and left as they are; content:pull brings them into the files:']
      : []),
    ...kept.map((record) => `  ${describeConsoleEdit(record)}`),
    changes.length ? `Catalogue: ${counts.join(', ')}.` : 'Catalogue: nothing to publish.',
    ...(changes.length > limit ? [] : changes.map(describeChange)),
  ].join('\n');
}
