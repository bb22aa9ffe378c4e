import { PassThrough, Readable } from 'node:stream';
import { confirmProject } from '../../scripts/lib/confirm.js';
import { checkProject } from '../../scripts/lib/project.js';

const answering = (line, isTTY = true) => ({
  stdin: Object.assign(Readable.from([`${line}\n`]), { isTTY }),
  stdout: new PassThrough(),
});

test('the project must be named, and a demo one needs the emulator', () => {
  expect(() => checkProject(undefined, true)).toThrow('Name the Firebase project');
  expect(() => checkProject('demo-onefarer', false)).toThrow('set FIRESTORE_EMULATOR_HOST');
});

test.each([
  ['onefarer', true],
  ['onefarer-staging', false],
  ['yes', false],
  ['', false],
])('typing %j confirms the project onefarer: %s', async (line, confirmed) => {
  expect(await confirmProject('onefarer', answering(line))).toBe(confirmed);
});

test('a confirmation cannot be piped in', async () => {
  await expect(confirmProject('onefarer', answering('onefarer', false))).rejects.toThrow('in a terminal');
});
