import assert from 'node:assert/strict';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { after, test } from 'node:test';
import { inspect } from 'node:util';
import { aShop } from '../../../backend/test/support/records.js';
import { startServer } from '../../../backend/test/support/runningServer.js';
import { createAccountApi, createSignInApi } from '../../src/lib/endpoints.js';

const server = await startServer();
after(server.stop);

const apiOf = (tokens, onToken) => createAccountApi({ baseUrl: server.url, tokens, onToken });

/** The address of a loopback server that answers as `handle` does. */
async function standIn(t, handle) {
  const http = createServer(handle).listen(0, '127.0.0.1');
  await once(http, 'listening');
  t.after(() => http.close());
  return `http://127.0.0.1:${http.address().port}`;
}

test("a refusal carries the server's code and its wait", async () => {
  const signIn = createSignInApi({ baseUrl: server.url });
  await signIn.requestCode('9800000001');
  const code = await server.codeFor('9800000001');
  const tooSoon = await signIn.requestCode('9800000001').catch((error) => error);
  assert.deepEqual([tooSoon.code, tooSoon.retryAfterSec > 0], ['rate_limited', true]);
  const wrong = code === '111111' ? '222222' : '111111';
  await assert.rejects(signIn.verifyCode('9800000001', wrong), { code: 'code_incorrect' });
  assert.equal((await signIn.verifyCode('9800000001', code)).isNewShop, true);
});

test('calls that meet an expired token share one refresh, even if it cannot be stored', async (t) => {
  const tokens = await server.signIn('9800000002');
  await apiOf(tokens).createShop(aShop());
  const onToken = t.mock.fn(() => Promise.reject(new Error('The keychain is locked')));
  const api = apiOf({ ...tokens, token: 'expired' }, onToken);
  const [page] = await Promise.all([api.pull(), api.push({}), api.updateShop(aShop())]);
  assert.deepEqual([page.shop, onToken.mock.callCount()], [aShop(), 1]);
});

test('a signed-out phone and a deleted account each get their own code', async () => {
  const lost = apiOf(await server.signIn('9800000003'));
  const kept = apiOf(await server.signIn('9800000003'));
  await kept.createShop(aShop());
  await kept.signOut({ others: true });
  await assert.rejects(lost.pull(), { code: 'signed_out' });
  await kept.deleteAccount();
  await assert.rejects(kept.pull(), { code: 'account_deleted', status: 410 });
});

test('a failure on the way has a code, and holds no token or ledger contents', async (t) => {
  const failures = {
    network: (request) => request.socket.destroy(),
    server: (_, response) => response.writeHead(502).end('<h1>Bad Gateway</h1>'),
  };
  for (const [code, handle] of Object.entries(failures)) {
    const tokens = { token: 'secret', refreshToken: 'secret' };
    const api = createAccountApi({ baseUrl: await standIn(t, handle), tokens });
    const error = await api.push({ customers: [{ name: 'secret' }] }).catch((thrown) => thrown);
    assert.equal(error.code, code);
    assert.doesNotMatch(inspect(error, { depth: null }), /secret/);
  }
});

test('a refresh that fails for want of a server signs nobody out', async (t) => {
  const baseUrl = await standIn(t, ({ url }, response) =>
    response.writeHead(url === '/auth/refresh' ? 503 : 401).end(),
  );
  const api = createAccountApi({ baseUrl, tokens: { token: 'a', refreshToken: 'b' } });
  await assert.rejects(api.pull(), { code: 'server', status: 503 });
});
