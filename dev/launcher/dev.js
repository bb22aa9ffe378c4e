// npm run dev
import { DEV_PORTS } from '../ports.js';
import { seedLogins } from '../seed/logins.js';
import { publishContent, startEmulators } from './emulators.js';
import { claimPorts, requireEmulatorTools } from './prerequisites.js';
import { inRoot, start, supervise, tool } from './processes.js';

const folder = inRoot('.cache/dev');

async function startBackend(ports) {
  const emulators = await startEmulators({ ports, folder, keepData: true });
  console.log('The emulators are up. Publishing the catalogue…');
  await publishContent().catch(() => console.log('The catalogue stays as it was last published.'));
  await seedLogins();
  console.log('The catalogue and test logins are ready.');
  return emulators;
}

async function startApp(ports, address) {
  const metro = start(
    'The bundler',
    tool('expo'),
    ['start', 'dev', '--web', '--localhost', '--port', ports.app],
    { log: `${folder}/metro.log` },
  );
  await metro.until(() =>
    fetch(address).then(
      ({ ok }) => ok,
      () => false,
    ),
  );
  // Asking for the bundle builds it, so that the address opens at once.
  const [, bundle] = /<script src="([^"]+)"/.exec(await (await fetch(address)).text());
  const response = await fetch(new URL(bundle.replaceAll('&amp;', '&'), address));
  await response.arrayBuffer();
  console.log(response.ok ? 'The app is bundled.' : 'The app doesn’t compile. See .cache/dev/metro.log.');
  return metro;
}

await supervise(async () => {
  requireEmulatorTools();
  const ports = await claimPorts(DEV_PORTS);
  const address = `http://localhost:${ports.app}`;
  console.log('Starting the emulators and bundling the app. The first run takes a minute or two…');
  const servers = await Promise.all([startBackend(ports), startApp(ports, address)]);
  console.log(`\nOnefarer is running at ${address}\nCtrl-C stops it and keeps its data.`);
  await Promise.race(servers.map((server) => server.ended()));
});
