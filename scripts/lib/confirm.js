import { createInterface } from 'node:readline/promises';

/** Takes the project's id rather than a yes, so that habit cannot publish to the wrong one. */
export async function confirmProject(projectId, { stdin, stdout }) {
  if (!stdin.isTTY)
    throw new Error(`Publishing to ${projectId} needs a confirmation: run this in a terminal.`);
  const terminal = createInterface({ input: stdin, output: stdout });
  const answer = await terminal.question(`Travellers will see this. Type "${projectId}" to publish: `);
  terminal.close();
  return answer.trim() === projectId;
}
