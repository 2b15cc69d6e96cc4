import assert from 'node:assert/strict';
import { test } from 'node:test';
import { assertRefused } from './support/assertions.js';
import { PHONE, startInProcess } from './support/inProcess.js';
import { aShop } from './support/records.js';

const request = (server, phone = PHONE) =>
  server.call('POST /auth/otp/request', { body: { phone } });
const verify = (server, code, phone = PHONE) =>
  server.call('POST /auth/otp/verify', { body: { phone, code } });
const otherThan = (code) => (code === '111111' ? '222222' : '111111');

async function newCode(server) {
  assert.equal((await request(server)).status, 200);
  return server.codeFor(PHONE);
}

test('a code is never in the answer or the database, and works once', async (t) => {
  const server = await startInProcess(t);
  assert.deepEqual((await request(server)).body, { retryAfterSec: 30 });
  const code = server.codeFor(PHONE);
  assert.match(code, /^\d{6}$/);
  assert.doesNotMatch(JSON.stringify(await server.tables()), new RegExp(`\\b${code}\\b|${PHONE}`));

  assertRefused(await verify(server, code, '9876543211'), 429, 'new_code_needed');
  const { body } = await verify(server, code);
  assert.deepEqual(Object.keys(body).sort(), ['accountId', 'isNewShop', 'refreshToken', 'token']);
  assertRefused(await verify(server, code), 429, 'new_code_needed');
});

test('the shop is new until it has been set up', async (t) => {
  const server = await startInProcess(t);
  await server.signIn();
  const { token, isNewShop } = await server.signIn();
  assert.equal(isNewShop, true);
  assert.equal((await server.call('POST /shop', { token, body: aShop() })).status, 201);
  assert.equal((await server.call('POST /shop', { token, body: aShop() })).status, 200);
  assert.equal((await server.signIn()).isNewShop, false);
});

test('every usual spelling of a number is one account, with one limit', async (t) => {
  const server = await startInProcess(t);
  const { accountId } = await server.signIn();
  for (const typed of [
    '098765 43210',
    '+91 98765-43210',
    '919876543210',
    '0091 9876543210',
    '९८७६५४३२१०',
  ]) {
    await request(server, typed);
    assertRefused(await request(server), 429, 'rate_limited');
    assert.equal((await verify(server, server.codeFor(PHONE), typed)).body.accountId, accountId);
  }
  for (const typed of ['987654321', '1234567890', '+1 415 555 2671', `${PHONE} 9876543211`, null]) {
    assertRefused(await request(server, typed), 400, 'invalid', typed);
  }
});

test('a code may be typed in Indian digits or with spaces, and a short one costs no try', async (t) => {
  const server = await startInProcess(t);
  const code = await newCode(server);
  for (const short of ['', '1', '123', '12345'])
    assertRefused(await verify(server, short), 400, 'invalid');
  const typed = code.replace(/\d/g, (digit) => `${'०१२३४५६७८९'[digit]} `);
  assert.equal((await verify(server, typed)).status, 200);
});

test('after three wrong tries even the right code fails, until a new one is sent', async (t) => {
  const server = await startInProcess(t);
  const code = await newCode(server);
  for (let tries = 0; tries < 3; tries += 1) {
    assertRefused(await verify(server, otherThan(code)), 400, 'code_incorrect');
  }
  assertRefused(await verify(server, code), 429, 'new_code_needed');

  server.moveClock(30_000);
  const next = await newCode(server);
  await verify(server, otherThan(next));
  await verify(server, otherThan(next));
  assert.equal((await verify(server, next)).status, 200);
});

test('a code lives five minutes', async (t) => {
  const server = await startInProcess(t);
  const inTime = await newCode(server);
  server.moveClock(299_999);
  assert.equal((await verify(server, inTime)).status, 200);
  const late = await newCode(server);
  server.moveClock(300_000);
  assertRefused(await verify(server, late), 429, 'new_code_needed');
});

test('a number gets one code in 30 s and five an hour, until it signs in', async (t) => {
  const server = await startInProcess(t);
  async function assertMustWait(seconds) {
    const answer = await request(server);
    assertRefused(answer, 429, 'rate_limited');
    assert.equal(answer.headers['retry-after'], String(seconds));
  }
  for (let sent = 1; sent < 5; sent += 1) {
    await newCode(server);
    server.moveClock(29_000);
    await assertMustWait(1);
    server.moveClock(1_000);
  }
  assert.deepEqual((await request(server)).body, { retryAfterSec: 3_480 });
  server.moveClock(480_000);
  await server.dailyJob.task.execute();
  await assertMustWait(3_000);
  assert.equal((await request(server, '9876543211')).status, 200);

  server.moveClock(3_000_000);
  await verify(server, await newCode(server));
  assert.deepEqual((await request(server)).body, { retryAfterSec: 30 });
});
