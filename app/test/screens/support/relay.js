import { once } from 'node:events';
import { createServer, request } from 'node:http';
import { text } from 'node:stream/consumers';
import { phone } from './phone';

/**
 * The network between the phone and the real server. `relay.fault`, when set, sees each request
 * as `{ method, path, body }` and gives what befalls it: nothing, 'drop', 'hang', 'loseReply',
 * `{ status }` to answer in the server's place, or `{ body }` to alter what the server receives.
 */
export async function startRelay(serverUrl) {
  const relay = { fault: null };

  async function carry(incoming, outgoing) {
    const { method, url: path } = incoming;
    const sent = await text(incoming);
    const fate = phone.online
      ? relay.fault?.({ method, path, body: sent ? JSON.parse(sent) : null })
      : 'drop';
    if (fate === 'hang') return;
    if (fate === 'drop') return outgoing.destroy();
    if (fate?.status) return outgoing.writeHead(fate.status).end();

    const body = fate?.body ? JSON.stringify(fate.body) : sent;
    const headers = { ...incoming.headers, 'content-length': Buffer.byteLength(body) };
    const onward = request(`${serverUrl()}${path}`, { method, headers, agent: false }).end(body);
    const [reply] = await once(onward, 'response');
    if (fate === 'loseReply') return outgoing.destroy(void reply.resume());
    reply.pipe(outgoing.writeHead(reply.statusCode, { ...reply.headers, connection: 'close' }));
  }

  const listener = createServer((incoming, outgoing) =>
    carry(incoming, outgoing).catch(() => outgoing.destroy()),
  );
  await once(listener.listen(0, '127.0.0.1'), 'listening');

  return Object.assign(relay, {
    url: `http://127.0.0.1:${listener.address().port}`,
    cutConnections: () => listener.closeAllConnections(),
    stop: () => once(listener.close(), 'close'),
  });
}
