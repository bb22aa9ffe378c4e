// Child processes, each in a process group of its own, so that stopping one takes its children too.
import { spawn } from 'node:child_process';
import { mkdirSync, openSync, readFileSync } from 'node:fs';
import { dirname, join, relative } from 'node:path';
import { setTimeout as pause } from 'node:timers/promises';

const ROOT = join(import.meta.dirname, '../..');
export const inRoot = (...parts) => join(ROOT, ...parts);
export const tool = (name) => inRoot('node_modules/.bin', name);

// The tools look for updates, telemetry and cloud metadata unless told not to.
Object.assign(process.env, {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_NO_DEPENDENCY_VALIDATION: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
  METADATA_SERVER_DETECTION: 'none',
  NO_UPDATE_NOTIFIER: '1',
  BROWSER: 'none',
});

const running = new Set();
let stopping = false;

function signal(child, name, wholeGroup) {
  try {
    process.kill(wholeGroup ? -child.pid : child.pid, name);
  } catch {
    // It has gone already.
  }
}

/** Output goes to `log`, or to the terminal without one. `done` rejects if the process fails. */
export function start(name, command, args, { log, env, cwd = ROOT, stopsItsChildren } = {}) {
  if (stopping) throw new Error('Stopped.');
  if (log) mkdirSync(dirname(log), { recursive: true });
  const output = log ? openSync(log, 'w') : 'inherit';
  const child = spawn(command, args, {
    cwd,
    env: { ...process.env, ...env },
    detached: true,
    stdio: ['ignore', output, output],
  });
  const exited = new Promise((resolve) => child.on('exit', resolve).on('error', () => resolve(1)));
  const logged = () => readFileSync(log, 'utf8');
  const failure = () =>
    new Error(
      log
        ? `${logged().trim().split('\n').slice(-12).join('\n')}\n${name} stopped. See ${relative(ROOT, log)}.`
        : `${name} failed.`,
    );

  async function stop() {
    signal(child, 'SIGINT', !stopsItsChildren);
    await Promise.race([exited, pause(30_000, null, { ref: false })]);
    signal(child, 'SIGKILL', true);
  }
  running.add(stop);

  return {
    logged,
    done: async () => {
      if ((await exited) !== 0) throw failure();
      running.delete(stop);
    },
    /** For a server: rejects whenever it ends. */
    ended: () => exited.then(() => Promise.reject(failure())),
    async until(isReady) {
      while (!(await isReady())) {
        if ((await Promise.race([exited, pause(200, 'running')])) !== 'running') throw failure();
      }
    },
  };
}

/** Runs a command's work. However that ends, Ctrl-C included, nothing is left running. */
export async function supervise(work) {
  async function finish(code) {
    if (stopping) return;
    stopping = true;
    await Promise.all([...running].map((stop) => stop()));
    process.exit(code);
  }
  for (const name of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(name, () => finish(130));
  try {
    await work();
    await finish(0);
  } catch (error) {
    if (!stopping) console.error(error.message);
    await finish(1);
  }
}
