import { runCommand } from './lib/command.js';
import { confirmProject } from './lib/confirm.js';
import { describePlan } from './lib/describePlan.js';
import { connect, usesEmulator } from './lib/project.js';
import { publishCatalogue } from './lib/publishCatalogue.js';

const SHORT_LIST = 10;

await runCommand(
  'npm run content:publish -- --project <id> [folder] [--dry-run] [--overwrite]',
  { project: { type: 'string' }, 'dry-run': { type: 'boolean' }, overwrite: { type: 'boolean' } },
  async ({ project, folder, overwrite, 'dry-run': dryRun }) => {
    const asks = !usesEmulator() && !dryRun;
    const approve = (plan) => {
      console.log(describePlan(plan, asks || dryRun ? Infinity : SHORT_LIST));
      return asks && plan.changes.length ? confirmProject(project, process) : !dryRun;
    };
    const { approved, changes } = await publishCatalogue(connect(project), { folder, overwrite, approve });
    if (changes.length) console.log(approved ? `Published to ${project}.` : 'Nothing was written.');
    if (asks && !approved) process.exitCode = 1;
  },
);
