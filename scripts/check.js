import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { checkCatalogue } from './lib/checkCatalogue.js';
import { runCommand } from './lib/command.js';
import { formatProblems } from './lib/problems.js';
import { cityFile } from './lib/yamlFile.js';

await runCommand(
  'npm run content:check -- [folder] [--city lisbon,porto] [--unchecked]',
  { city: { type: 'string' }, unchecked: { type: 'boolean' } },
  ({ folder, city, unchecked: listUnchecked }) => {
    const files = city?.split(',').map((id) => cityFile(id.trim()));
    const unknown = files?.find((file) => !existsSync(join(folder, file)));
    if (unknown) throw new Error(`There is no ${join(folder, unknown)}.`);

    const show = (heading, found) => {
      const chosen = found.filter(
        ({ file }) => !files || files.includes(file) || !file.startsWith('cities/'),
      );
      if (chosen.length) console.log(`${heading}\n${formatProblems(chosen)}\n`);
      return chosen.length;
    };
    const { catalogue, problems, shortfalls, unchecked } = checkCatalogue(folder);
    const invalid = show('Invalid, which blocks publishing:', problems);
    if (invalid) process.exitCode = 1;
    if (listUnchecked) return console.log(`${show('No checkedAt:', unchecked)} unchecked.`);

    const short = show('Short of the editorial standard:', shortfalls);
    if (short) process.exitCode = 1;
    const counts = ['cities', 'places', 'meetups'].map((name) => `${name}: ${catalogue[name].length}`);
    console.log(`${invalid} invalid, ${short} short of the standard (${counts.join(', ')}).`);
  },
);
