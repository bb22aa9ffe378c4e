import { readCatalogue } from './lib/catalogue.js';
import { runCommand } from './lib/command.js';
import { formatProblems } from './lib/problems.js';

await runCommand('npm run -s content:export -- [folder]', {}, ({ folder }) => {
  const { catalogue, problems } = readCatalogue(folder);
  console.log(JSON.stringify(catalogue));
  if (problems.length)
    throw new Error(`The export may lack records, as these are invalid:\n${formatProblems(problems)}`);
});
