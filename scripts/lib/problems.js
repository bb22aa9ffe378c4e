/** A problem with one field of a record. `origin` is `{ source, path, id }`: where the record was read. */
export const problemAt = ({ source, path, id }, field, message) => ({
  file: source.file,
  line: source.lineOf([...path, ...(field?.match(/[^.[\]"]+/g) ?? [])]),
  record: id,
  field,
  message,
});

export const formatProblem = ({ file, line, record, field, message }) =>
  [line ? `${file}:${line}` : file, record, field, message].filter(Boolean).join(': ');

export const formatProblems = (problems) =>
  [...problems]
    .sort((a, b) => a.file.localeCompare(b.file) || (a.line ?? 0) - (b.line ?? 0))
    .map(formatProblem)
    .join('\n');

const letterPairs = (word) =>
  [...` ${word.toLowerCase()}`].map((letter, i, all) => letter + (all[i + 1] ?? ' '));

/** `; did you mean "…"?` when one of `known` is spelt much like `word`. */
export function didYouMean(word, known) {
  const typed = letterPairs(word);
  const likeness = (candidate) => {
    const pairs = letterPairs(candidate);
    return (2 * pairs.filter((pair) => typed.includes(pair)).length) / (pairs.length + typed.length);
  };
  const [best] = [...known].sort((a, b) => likeness(b) - likeness(a));
  return best && likeness(best) >= 0.5 ? `; did you mean "${best}"?` : '';
}
