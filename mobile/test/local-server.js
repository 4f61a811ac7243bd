import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';
import { client } from '../src/services/api';

/**
 * Points the real API client at a server on loopback for this file's tests. A test sets `answer(request)`, which gives
 * `{status, headers, body}`, or null to cut the connection. `requests` lists what arrived.
 */
export function startLocalServer() {
  const local = {};
  const server = createServer(async (incoming, response) => {
    const request = { url: incoming.url, headers: incoming.headers, body: await text(incoming) };
    local.requests.push(request);
    const answer = await local.answer(request);
    if (!answer) return incoming.socket.destroy();
    const { status = 200, headers, body = {} } = answer;
    response.writeHead(status, { connection: 'close', ...headers });
    return response.end(typeof body === 'string' ? body : JSON.stringify(body));
  });

  beforeAll(async () => {
    await new Promise((resolve) => server.listen(0, '127.0.0.1', resolve));
    Object.assign(client.defaults, { baseURL: `http://127.0.0.1:${server.address().port}`, proxy: false });
  });
  beforeEach(() => Object.assign(local, { requests: [], answer: () => ({}) }));
  afterAll(() => {
    server.closeAllConnections();
    server.close();
  });
  return local;
}

export const refusal = (status, code, field) => ({ status, body: { error: { code, field, message: `No: ${code}` } } });
