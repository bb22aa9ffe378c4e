// A throwaway copy of the whole system on spare ports, for the tests, the benchmark and the screenshots.
import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import { createServer } from 'node:http';
import sirv from 'sirv';
import { publishContent, startEmulators } from './emulators.js';
import { requireEmulatorTools, sparePorts } from './prerequisites.js';
import { inRoot, start, tool } from './processes.js';

/** Exports the Expo project in `root`, optimised, to .cache/`name`, and gives that folder. */
export async function exportApp(root, name, flags = ['-p', 'web']) {
  const folder = inRoot('.cache', name);
  const args = ['export', ...flags, '--output-dir', folder, root];
  await start(`Exporting ${root}`, tool('expo'), args, { log: `${folder}.log` }).done();
  return folder;
}

/** The production entry's Hermes bytecode, as `[platform, bytes]`. */
export async function exportPhoneBundles() {
  // As in a release build, the debug tables go to a source map and not into the bytecode.
  const folder = await exportApp('.', 'phones', ['--source-maps', '-p', 'ios', '-p', 'android']);
  const { fileMetadata } = JSON.parse(readFileSync(`${folder}/metadata.json`));
  return Object.entries(fileMetadata).map(([platform, { bundle }]) => [
    platform,
    readFileSync(`${folder}/${bundle}`),
  ]);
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
    withApp && exportApp('dev', `${name}/web`).then((exported) => serve(exported, ports.app)),
  ]);
}
