// Edits YAML by replacing stretches of its text. Printing a parsed document again would reflow lines that
// nobody touched. Each function takes a source that ends in a newline, and returns the new source.
import { Document } from 'yaml';
import { parseYaml } from './yamlFile.js';

const splice = (source, start, end, text) => source.slice(0, start) + text + source.slice(end);
const lineStart = (source, offset) => source.slice(0, offset).lastIndexOf('\n') + 1;
const nextLine = (source, offset) => source.indexOf('\n', offset) + 1;
const indentAt = (source, offset) => ' '.repeat(offset - lineStart(source, offset));

// A block's own range takes in the comments that follow it.
function endOf(source, node) {
  if (node.key) return endOf(source, node.value ?? node.key);
  if (node.items && !node.flow) return endOf(source, node.items.at(-1));
  return source.slice(0, node.range[1]).trimEnd().length;
}

function print(value, flow) {
  const options = { lineWidth: 0, flowCollectionPadding: !Array.isArray(value) };
  return new Document(value, { schema: 'failsafe', flow }).toString(options).trim();
}

const printLines = (record) =>
  Object.entries(record).map(([field, value]) => `${field}: ${print(value, Array.isArray(value))}`);

export const printRecord = (record) => `${printLines(record).join('\n')}\n`;

/** Sets a field of the record at `path`, or removes it when `value` is undefined. */
export function setField(source, path, field, value) {
  const record = parseYaml(source).getIn(path, true);
  if (record.flow) {
    return splice(
      source,
      record.range[0],
      record.range[1],
      print({ ...record.toJSON(), [field]: value }, true),
    );
  }
  const pair = record.items.find(({ key }) => key.value === field);
  const [line] = value === undefined ? [] : printLines({ [field]: value });
  if (!pair) {
    const last = record.items.findLast((item) => !item.value?.items) ?? record;
    const at = nextLine(source, endOf(source, last));
    return line ? splice(source, at, at, `${indentAt(source, record.range[0])}${line}\n`) : source;
  }
  const [start, end] = [pair.key.range[0], endOf(source, pair)];
  if (line) return splice(source, start, end, line);
  // The first field shares its line with the list's dash.
  if (pair === record.items[0]) return splice(source, start, record.items[1].key.range[0], '');
  return splice(source, lineStart(source, start), nextLine(source, end), '');
}

/** Adds a record to the list at `path`, laid out like its neighbours. The list is started if need be. */
export function appendRecord(source, path, record) {
  const list = parseYaml(source).getIn(path, true);
  const asBlock = (indent) => `${indent}- ${printLines(record).join(`\n${indent}  `)}\n`;
  if (!list?.items?.length)
    return `${setField(source, [], path[0]).trimEnd()}\n\n${path[0]}:\n${asBlock('  ')}`;
  if (list.flow) return splice(source, list.range[0], list.range[1], print([...list.toJSON(), record], true));

  const last = list.items.at(-1);
  const indent = indentAt(source, list.range[0]);
  const at = nextLine(source, endOf(source, last));
  return splice(source, at, at, last.flow ? `${indent}- ${print(record, true)}\n` : `\n${asBlock(indent)}`);
}

export function removeRecord(source, path, index) {
  const list = parseYaml(source).getIn(path, true);
  if (list.flow)
    return splice(
      source,
      list.range[0],
      list.range[1],
      print(
        list.toJSON().filter((_, i) => i !== index),
        true,
      ),
    );

  const record = list.items[index];
  const dash = [...source.slice(0, record.range[0]).matchAll(/^ *-\s/gm)].at(-1).index;
  const start = source.slice(0, dash).endsWith('\n\n') ? dash - 1 : dash;
  return splice(source, start, nextLine(source, endOf(source, record)), '');
}
