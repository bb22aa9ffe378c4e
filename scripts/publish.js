import { createInterface } from 'node:readline/promises';
import { runCommand } from './lib/command.js';
import { describePlan } from './lib/describePlan.js';
import { connect, usesEmulator } from './lib/project.js';
import { publishCatalogue } from './lib/publishCatalogue.js';

const SHORT_LIST = 10;

async function isConfirmed(project) {
  const terminal = createInterface({ input: process.stdin, output: process.stdout });
  const answer = await terminal.question(`Travellers will see this. Type "${project}" to publish: `);
  terminal.close();
  return answer.trim() === project;
}

await runCommand(
  'npm run content:publish -- --project <id> [folder] [--dry-run] [--overwrite]',
  { project: { type: 'string' }, 'dry-run': { type: 'boolean' }, overwrite: { type: 'boolean' } },
  async ({ project, folder, overwrite, 'dry-run': dryRun }) => {
    const db = connect(project);
    const asks = !usesEmulator() && !dryRun;
    if (asks && !process.stdin.isTTY)
      throw new Error(`Publishing to ${project} needs a confirmation: run this in a terminal.`);

    const approve = (plan) => {
      console.log(describePlan(plan, asks || dryRun ? Infinity : SHORT_LIST));
      return asks && plan.changes.length ? isConfirmed(project) : !dryRun;
    };
    const { approved, changes } = await publishCatalogue(db, { folder, overwrite, approve });
    if (changes.length) console.log(approved ? `Published to ${project}.` : 'Nothing was written.');
    if (asks && !approved) process.exitCode = 1;
  },
);
