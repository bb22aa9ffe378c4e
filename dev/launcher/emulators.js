import { existsSync, mkdirSync, rmSync, symlinkSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, relative } from 'node:path';
import { HOST, PROJECT_ID } from '../ports.js';
import { inRoot, start } from './processes.js';

function writeConfig(folder, ports) {
  const at = (name) => [name, { host: HOST, port: ports[name] }];
  const emulators = Object.fromEntries(
    ['auth', 'firestore', 'functions', 'hub', 'logging', 'eventarc', 'tasks'].map(at),
  );
  emulators.firestore.websocketPort = ports.firestoreSocket;
  const config = {
    firestore: { rules: 'firestore.rules' },
    functions: { source: relative(folder, inRoot('dev/functions')) },
    emulators: { ...emulators, ui: { enabled: false }, singleProjectMode: false },
  };
  mkdirSync(join(folder, 'configstore'), { recursive: true });
  writeFileSync(join(folder, 'firebase.json'), JSON.stringify(config));
  rmSync(join(folder, 'firestore.rules'), { force: true });
  symlinkSync(inRoot('firestore.rules'), join(folder, 'firestore.rules'));
  // Settings of its own keep the CLI away from the developer's login and from its message of the day.
  writeFileSync(
    join(folder, 'configstore/firebase-tools.json'),
    JSON.stringify({ motd: { fetched: Date.now() } }),
  );
}

/** Starts Auth, Firestore and Functions, and points this process and its children at them. */
export async function startEmulators({ ports, folder, keepData }) {
  writeConfig(folder, ports);
  const data = join(folder, 'data');
  const keeping = keepData ? ['--export-on-exit', data, ...(existsSync(data) ? ['--import', data] : [])] : [];
  // The CLI finds a project's running emulators through a file in the temp folder, so each set has its own.
  const temp = join(tmpdir(), `onefarer-${ports.hub}`);
  mkdirSync(temp, { recursive: true });
  process.on('exit', () => rmSync(temp, { recursive: true, force: true }));
  const emulators = start(
    'The emulators',
    'firebase',
    ['emulators:start', '--only', 'auth,firestore,functions', '--project', PROJECT_ID, ...keeping],
    {
      cwd: folder,
      log: join(folder, 'emulators.log'),
      stopsItsChildren: true,
      env: {
        XDG_CONFIG_HOME: folder,
        TMPDIR: temp,
        npm_config_offline: 'true',
        FIREBASE_FUNCTIONS_DISCOVERY_OUTPUT_PATH: 'true',
        FUNCTIONS_DISCOVERY_TIMEOUT: '120',
      },
    },
  );
  await emulators.until(() => emulators.logged().includes('All emulators ready'));
  Object.assign(process.env, {
    GCLOUD_PROJECT: PROJECT_ID,
    FIRESTORE_EMULATOR_HOST: `${HOST}:${ports.firestore}`,
    FIREBASE_AUTH_EMULATOR_HOST: `${HOST}:${ports.auth}`,
    FUNCTIONS_EMULATOR_HOST: `${HOST}:${ports.functions}`,
    ONEFARER_PORTS: JSON.stringify(ports),
  });
  return emulators;
}

export const publishContent = (log) =>
  start('Publishing the catalogue', process.execPath, ['scripts/publish.js', '--project', PROJECT_ID], {
    log,
  }).done();
