import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { LineCounter, parseDocument, visit } from 'yaml';

const NO_BREAK_SPACE = '\u00a0';
const QUOTE_IT = 'put the whole text in "double quotes"';
const STARTS_WITH_SIGN = `the text starts with a sign that YAML reads as its own: ${QUOTE_IT}`;
const SYNTAX_HINTS = {
  BAD_SCALAR_START: STARTS_WITH_SIGN,
  BLOCK_AS_IMPLICIT_KEY: `a colon and a space start a new field: ${QUOTE_IT}, or mend the next line's indent`,
  DUPLICATE_KEY: 'this field is given twice; a new record starts with "- id:"',
  MULTILINE_IMPLICIT_KEY: 'is not "field: value", with a space after the colon',
  MULTIPLE_DOCS: 'a second document starts here: remove the "---"',
  TAB_AS_INDENT: 'indent with spaces, not tabs',
  UNEXPECTED_TOKEN: `cannot be read: mend the indent, or ${QUOTE_IT}`,
};

/** Every value is read as text and typed later by its field, so 000 stays 000 and NO stays Norway. */
export const parseYaml = (source, lineCounter) =>
  parseDocument(source.replaceAll(NO_BREAK_SPACE, ' ').replace(/\r(?!\n)/g, '\n'), {
    schema: 'failsafe',
    prettyErrors: false,
    lineCounter,
  });

export const cityFile = (id) => `cities/${id}.yaml`;

// Valid YAML that would silently lose text, such as an empty file or the address "Calle 10 #5-22".
function findTraps(doc) {
  if (!doc.contents) return [{ pos: [0], message: 'is empty' }];
  const traps = [];
  visit(doc, {
    Scalar(_, node) {
      if (node.anchor || node.tag) traps.push({ pos: node.range, message: STARTS_WITH_SIGN });
      if (node.type === 'PLAIN' && /^(\S| \d+\S*$| \d+\w?-\d)/.test(node.comment ?? '')) {
        traps.push({
          pos: node.range,
          message: `"#${node.comment}" would be read as a comment: ${QUOTE_IT}`,
        });
      }
    },
    Alias(_, node) {
      if (!node.resolve(doc)) traps.push({ pos: node.range, message: STARTS_WITH_SIGN });
    },
  });
  return traps;
}

/** Gives `{ file, data, lineOf(path) }`, or nothing after adding to `problems` why the file can't be read. */
export function readYamlFile(folder, file, problems) {
  let source;
  try {
    source = new TextDecoder('utf-8', { fatal: true }).decode(readFileSync(join(folder, file)));
  } catch (error) {
    const causes = { ENOENT: 'is missing', ERR_ENCODING_INVALID_ENCODED_DATA: 'must be saved as UTF-8' };
    problems.push({ file, message: causes[error.code] ?? error.message });
    return undefined;
  }

  const lines = new LineCounter();
  const doc = parseYaml(source, lines);
  // One slip in the syntax sets off many errors, and only the first points at it.
  const errors = doc.errors.length ? doc.errors.slice(0, 1) : findTraps(doc);
  for (const { pos, code, message } of errors) {
    problems.push({ file, line: lines.linePos(pos[0]).line, message: SYNTAX_HINTS[code] ?? message });
  }
  if (errors.length) return undefined;

  const lineOf = (path) => {
    if (!path.length) return 1;
    const range = doc.getIn(path, true)?.range;
    return range ? lines.linePos(range[0]).line : lineOf(path.slice(0, -1));
  };
  return { file, data: doc.toJS(), lineOf };
}

/** The files of a subfolder as `{ name, file }`. A misnamed one is a problem, or it would go unpublished unseen. */
export function listYamlFiles(folder, subfolder, problems) {
  if (!existsSync(join(folder, subfolder))) {
    problems.push({ file: `${subfolder}/`, message: 'is missing' });
    return [];
  }
  return readdirSync(join(folder, subfolder))
    .filter((entry) => /^[^.].*\.ya?ml(\.txt)?$/i.test(entry))
    .sort()
    .flatMap((entry) => {
      const file = `${subfolder}/${entry}`;
      const name = /^([a-zA-Z\d-]+)\.yaml$/.exec(entry)?.[1];
      if (!name)
        problems.push({ file, message: 'must be named with letters, digits and hyphens, then ".yaml"' });
      return name ? { name, file } : [];
    });
}
