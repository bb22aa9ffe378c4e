import { generateKeyPairSync } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';

export const json = (status, body) => (response) =>
  response.writeHead(status, { 'Content-Type': 'application/json' }).end(JSON.stringify(body));

export const plain = (status, body) => (response) => response.writeHead(status).end(body);

/** Ways in which any server can fail. */
export const BROKEN_REPLIES = [
  ['a gateway error page', plain(502, '<html>Bad gateway</html>')],
  ['a 404 that is not the store’s own', plain(404, 'Not found')],
  ['a reply that is not JSON', plain(200, '<html>Welcome</html>')],
  ['an empty object', json(200, {})],
  ['a dropped connection', (response) => response.destroy()],
];

export const HANGS = [
  ['never answers', () => {}],
  ['stops in mid-reply', (response) => response.writeHead(200).write('{')],
];

export const UNUSABLE_SECRETS = [
  ['is empty', () => ({})],
  ['cannot be read', () => JSON.parse('')],
];

export function createKeys(type, options) {
  const { publicKey, privateKey } = generateKeyPairSync(type, options);
  return { publicKey, privateKey: privateKey.export({ type: 'pkcs8', format: 'pem' }) };
}

/**
 * A server on 127.0.0.1 for each test of the file. Its `fetch` sends every request there, with the host
 * that it was meant for as the start of the path. `replies` maps the start of such an address to a reply.
 */
export function serveStore() {
  let server;
  const store = {
    fetch(url, options) {
      const { host, pathname } = new URL(url);
      return fetch(`http://127.0.0.1:${server.address().port}/${host}${pathname}`, options);
    },
    addresses: () => store.requests.map(({ address }) => address),
  };

  beforeEach(async () => {
    const requests = [];
    Object.assign(store, { requests, replies: {} });
    server = createServer(async (request, response) => {
      const address = request.url.slice(1);
      requests.push({ address, method: request.method, headers: request.headers, body: await text(request) });
      const start = Object.keys(store.replies).find((prefix) => address.startsWith(prefix));
      (store.replies[start] ?? plain(501))(response);
    });
    await once(server.listen(0, '127.0.0.1'), 'listening');
  });

  afterEach(async () => {
    server.close().closeAllConnections();
    await once(server, 'close');
  });

  return store;
}
