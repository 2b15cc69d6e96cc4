import assert from 'node:assert/strict';
import { test } from 'node:test';
import { assertRefused } from './support/assertions.js';
import { startInProcess } from './support/inProcess.js';
import { aShop, many } from './support/records.js';

const signInCall = (server, forwardedFor) =>
  server.call('POST /auth/refresh', {
    body: { refreshToken: 'none' },
    headers: { 'x-forwarded-for': forwardedFor },
  });

async function assertLimit(server, limit, send) {
  for (let sent = 0; sent < limit; sent += 20) {
    const answers = await Promise.all(many(20, (index) => send(sent + index)));
    assert.ok(answers.every(({ status }) => status !== 429));
  }
  server.moveClock(15_000);
  const answer = await send(limit);
  assertRefused(answer, 429, 'rate_limited');
  assert.equal(answer.headers['retry-after'], '45');
}

test('an address gets 300 sign-in calls a minute, whatever it says it forwards', async (t) => {
  const server = await startInProcess(t);
  await assertLimit(server, 300, (count) => signInCall(server, `192.0.2.${count % 250}`));
  server.moveClock(45_000);
  assert.equal((await signInCall(server, '192.0.2.1')).status, 401);
});

test('behind a proxy, the address is the one that the proxy added', async (t) => {
  const server = await startInProcess(t, { TRUST_PROXY: 'true', SIGN_IN_CALLS_A_MINUTE: '20' });
  await assertLimit(server, 20, (count) => signInCall(server, `198.51.100.${count}, 192.0.2.1`));
  assert.equal((await signInCall(server, '192.0.2.2')).status, 401);
});

test('an account gets 1,200 calls a minute, and its neighbour its own', async (t) => {
  const server = await startInProcess(t);
  const [busy, neighbour] = [await server.signIn(), await server.signIn('9876500000')];
  await assertLimit(server, 1_200, () => server.call('GET /sync/pull', { token: busy.token }));
  const { status } = await server.call('POST /shop', { token: neighbour.token, body: aShop() });
  assert.equal(status, 201);
});
