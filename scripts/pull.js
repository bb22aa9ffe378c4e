import { runCommand } from './lib/command.js';
import { describeConsoleEdit } from './lib/compare.js';
import { formatProblems } from './lib/problems.js';
import { connect } from './lib/project.js';
import { pullCatalogue } from './lib/pullCatalogue.js';

await runCommand(
  'npm run content:pull -- --project <id> [folder] [--overwrite]',
  { project: { type: 'string' }, overwrite: { type: 'boolean' } },
  async ({ project, folder, overwrite }) => {
    const { pulled, left, problems } = await pullCatalogue(connect(project), { folder, overwrite });
    for (const record of pulled) console.log(`Pulled ${describeConsoleEdit(record)}`);
    for (const record of left) console.log(`Left ${describeConsoleEdit(record)}: ${record.reason}`);
    if (!pulled.length && !left.length) console.log('The files already hold every edit made in the console.');
    if (left.some(({ fileEdits }) => fileEdits.length)) {
      console.log(
        "Pull with --overwrite to take the console's side, or publish with --overwrite to take the files'.",
      );
    }
    if (problems.length) {
      console.log(
        `Some edits are invalid. Mend them, then publish with --overwrite:\n${formatProblems(problems)}`,
      );
    }
    if (left.length || problems.length) process.exitCode = 1;
  },
);
