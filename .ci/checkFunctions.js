// `firebase deploy` uploads functions/ alone, while the emulators let it lean on the root's node_modules.
import { cpSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { basename, join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { inRoot, start, supervise } from '../dev/launcher/processes.js';

await supervise(async () => {
  const copy = mkdtempSync(join(tmpdir(), 'onefarer-functions-'));
  process.on('exit', () => rmSync(copy, { recursive: true }));
  cpSync(inRoot('functions'), copy, { recursive: true, filter: (path) => basename(path) !== 'node_modules' });
  // Its `engines` names the deployed runtime, which need not be this machine's, so that warning is left out.
  await start('Installing functions/', 'npm', ['ci', '--omit=dev', '--loglevel=error'], { cwd: copy }).done();

  const loaded = await import(pathToFileURL(join(copy, 'index.js')));
  const names = Object.keys(loaded).filter((name) => typeof loaded[name].run === 'function');
  if (!names.length) throw new Error('functions/index.js exports no Cloud Function.');
  console.log(`functions/ installs and loads by itself: ${names.join(', ')}.`);
});
