import { parseArgs } from 'node:util';
import { CONTENT_FOLDER } from './catalogue.js';

/** Runs an editor's command with its options and `folder`. A failure is its message and exit code 1. */
export async function runCommand(usage, options, action) {
  // `| head` closes the pipe early, which is no failure.
  process.stdout.on('error', (error) => process.exit(error.code === 'EPIPE' ? 0 : 1));
  try {
    const { values, positionals } = parseArgs({
      options: { ...options, help: { type: 'boolean', short: 'h' } },
      allowPositionals: true,
    });
    if (values.help) console.log(`Usage: ${usage}`);
    else if (positionals.length > 1) throw new Error(`Usage: ${usage}`);
    else await action({ ...values, folder: positionals[0] ?? CONTENT_FOLDER });
  } catch (error) {
    console.error(error.code?.startsWith?.('ERR_PARSE_ARGS') ? `Usage: ${usage}` : error.message);
    process.exitCode = 1;
  }
}
