import { execFile } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

export const HOBART = 'cities/hobart.yaml';

/** A fresh copy of the sample content folder for each test. */
export function sampleWorkspace() {
  const workspace = {
    read: (file) => readFileSync(join(workspace.folder, file), 'utf8'),
    write: (file, content) => writeFileSync(join(workspace.folder, file), content),
    replace(file, before, after) {
      expect(workspace.read(file)).toMatch(before);
      workspace.write(
        file,
        workspace.read(file).replace(before, () => after),
      );
    },
    /** Runs a command as an editor would, and gives its `status`, `stdout` and `stderr`. */
    run: (command, args = [], env = {}) =>
      new Promise((resolve) => {
        const line = [`scripts/${command}.js`, workspace.folder, ...args];
        execFile(process.execPath, line, { env: { ...process.env, ...env } }, (error, stdout, stderr) =>
          resolve({ status: error ? error.code : 0, stdout, stderr }),
        );
      }),
  };
  beforeEach(() => {
    workspace.folder = mkdtempSync(join(tmpdir(), 'onefarer-content-'));
    cpSync('test/content/sample', workspace.folder, { recursive: true });
  });
  afterEach(() => rmSync(workspace.folder, { recursive: true }));
  return workspace;
}
