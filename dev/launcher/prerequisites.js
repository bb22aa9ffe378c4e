import { spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { createServer } from 'node:net';
import { delimiter, join } from 'node:path';
import { DEV_PORTS, HOST } from '../ports.js';

const onPath = (...names) =>
  names
    .flatMap((name) => process.env.PATH.split(delimiter).map((folder) => join(folder, name)))
    .find(existsSync);

export function requireEmulatorTools() {
  if (!onPath('firebase'))
    throw new Error('The Firebase CLI is missing. Install it with: npm install -g firebase-tools@14');
  if (spawnSync('java', ['-version']).status !== 0)
    throw new Error('Java is missing. The Firestore emulator needs Java 17 or later.');
}

export function findChromium() {
  const path = process.env.CHROMIUM_PATH ?? onPath('chromium', 'chromium-browser', 'google-chrome');
  if (!path || !existsSync(path))
    throw new Error('Chromium is missing. Put it on PATH, or set CHROMIUM_PATH.');
  return path;
}

/** Playwright's launch options. The browser can reach this machine only. */
export const chromiumOptions = () => ({
  executablePath: findChromium(),
  args: ['--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1, EXCLUDE localhost', '--disable-quic'],
});

async function listenOn(name, port) {
  const server = createServer().listen(port, name === 'app' ? 'localhost' : HOST);
  await once(server, 'listening').catch(() => {
    throw new Error(
      `Port ${port} (${name}) is busy. Stop whatever is using it, such as another npm run dev.`,
    );
  });
  return [name, server];
}

/** Checks that the ports are free. */
export async function claimPorts(wanted) {
  const held = await Promise.all(Object.entries(wanted).map(([name, port]) => listenOn(name, port)));
  const ports = Object.fromEntries(held.map(([name, server]) => [name, server.address().port]));
  await Promise.all(held.map(([, server]) => once(server.close(), 'close')));
  return ports;
}

/** A block below the range that the system hands to outgoing connections, which could take a port before we do. */
export async function sparePorts(triesLeft = 20) {
  const first = 20_000 + 10 * Math.floor(Math.random() * 1000);
  const block = Object.fromEntries(Object.keys(DEV_PORTS).map((name, at) => [name, first + at]));
  return claimPorts(block).catch((error) => (triesLeft ? sparePorts(triesLeft - 1) : Promise.reject(error)));
}
