import assert from 'node:assert/strict';
import { once } from 'node:events';
import http from 'node:http';
import { test } from 'node:test';
import { createSignInApi } from '../../app/src/lib/endpoints.js';
import { startServer } from './support/runningServer.js';

const PHONE = '9876543210';
const FIXED = {
  username: 'kirana',
  password: 'p&ss word',
  'meta-data': '?smpp?PE_ID=11&TEMPLATE_ID=22',
};
const SMS_FAILED = { status: 502, code: 'sms_failed' };

const answerWith = (status) => (response) => response.writeHead(status).end();
const codeIn = ({ text }) => text.match(/\d{6,}/g).join();

/** The server, and a gateway that keeps each message's parameters and answers as it is told. */
async function serverWithGateway(t) {
  const gateway = { messages: [], answer: answerWith(202) };
  const listener = http.createServer((request, response) => {
    gateway.messages.push(Object.fromEntries(new URLSearchParams(request.url.split('?')[1])));
    gateway.answer(response);
  });
  await once(listener.listen(0, '127.0.0.1'), 'listening');
  const address = `http://127.0.0.1:${listener.address().port}/cgi-bin/sendsms`;
  const server = await startServer({
    env: { SMS_GATEWAY_URL: `${address}?${new URLSearchParams(FIXED)}` },
  });
  t.after(() => server.stop().then(() => listener.close()));
  return { gateway, server, api: createSignInApi({ baseUrl: server.url }) };
}

test('the code goes to the gateway with its fixed parameters, and not to the terminal', async (t) => {
  const { gateway, server, api } = await serverWithGateway(t);
  await api.requestCode('098765 43210');
  const [{ text, ...parameters }] = gateway.messages;
  assert.deepEqual(parameters, { ...FIXED, to: `+91${PHONE}` });
  assert.equal((await api.verifyCode(PHONE, codeIn({ text }))).isNewShop, true);
  await server.kill('SIGTERM');
  assert.match(server.output(), /^.* running at \S+\nSign-in codes are sent by SMS\.\n$/);
});

test('a gateway that refuses or hangs up gives sms_failed, and the number may try again', async (t) => {
  const { gateway, server, api } = await serverWithGateway(t);
  const faults = [...[400, 403, 500, 503, 302].map(answerWith), (response) => response.destroy()];
  for (const fault of faults) {
    gateway.answer = fault;
    await assert.rejects(api.requestCode(PHONE), SMS_FAILED);
    const unsent = codeIn(gateway.messages.at(-1));
    await assert.rejects(api.verifyCode(PHONE, unsent), { code: 'new_code_needed' });
  }
  gateway.answer = answerWith(202);
  assert.deepEqual(await api.requestCode(PHONE), { retryAfterSec: 30 });

  await server.kill('SIGTERM');
  assert.match(server.output(), /"status":403/);
  for (const secret of ['ss word', 'ss+word', PHONE, ...gateway.messages.map(codeIn)]) {
    assert.ok(!server.output().includes(secret), `the log holds ${secret}`);
  }
});

test('a failing gateway gives no extra guesses', async (t) => {
  const { gateway, api } = await serverWithGateway(t);
  gateway.answer = async (response) => {
    const wrong = codeIn(gateway.messages[0]) === '111111' ? '222222' : '111111';
    await Promise.allSettled([api.verifyCode(PHONE, wrong)]);
    answerWith(500)(response);
  };
  await assert.rejects(api.requestCode(PHONE), SMS_FAILED);
  await assert.rejects(api.requestCode(PHONE), { code: 'rate_limited' });
});

test('a gateway that never answers gives sms_failed before the app gives up', async (t) => {
  const { gateway, api } = await serverWithGateway(t);
  gateway.answer = () => {};
  await assert.rejects(api.requestCode(PHONE), SMS_FAILED);
});
