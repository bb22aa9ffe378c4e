// A throwaway copy of the whole system on spare ports, for the tests, the benchmark and the screenshots.
import { once } from 'node:events';
import { createServer } from 'node:http';
import sirv from 'sirv';
import { publishContent, startEmulators } from './emulators.js';
import { requireEmulatorTools, sparePorts } from './prerequisites.js';
import { inRoot, start, tool } from './processes.js';

/** Exports the Expo project in `root`, optimised, to .cache/`name`, and gives that folder. */
export async function exportApp(root, name, platforms) {
  const folder = inRoot('.cache', name);
  const args = ['export', ...platforms.flatMap((platform) => ['-p', platform]), '--output-dir', folder, root];
  await start(`Exporting ${root}`, tool('expo'), args, { log: `${folder}.log` }).done();
  return folder;
}

export async function serve(folder, port) {
  const server = createServer(sirv(folder, { maxAge: 3600, immutable: true })).listen(port, 'localhost');
  await once(server, 'listening');
  return `http://localhost:${server.address().port}`;
}

export async function startRig(name, { withApp = true } = {}) {
  requireEmulatorTools();
  const ports = await sparePorts();
  const folder = inRoot('.cache', name);
  await Promise.all([
    startEmulators({ ports, folder }).then(() => publishContent(`${folder}/publish.log`)),
    withApp && exportApp('dev', `${name}/web`, ['web']).then((exported) => serve(exported, ports.app)),
  ]);
}
