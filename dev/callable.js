import { HOST, PROJECT_ID } from './ports.js';

/** Calls a function on the emulator from outside the app. */
export async function callEmulator(ports, name, data, idToken) {
  const response = await fetch(`http://${HOST}:${ports.functions}/${PROJECT_ID}/us-central1/${name}`, {
    method: 'POST',
    headers: { 'content-type': 'application/json', ...(idToken && { authorization: `Bearer ${idToken}` }) },
    body: JSON.stringify({ data }),
  });
  const { result, error } = await response.json();
  if (error) throw new Error(`${name}: ${error.message}`);
  return result;
}
