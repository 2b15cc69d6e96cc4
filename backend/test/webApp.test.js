import assert from 'node:assert/strict';
import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import { gunzipSync } from 'node:zlib';
import { freshStorage } from './support/freshStorage.js';
import { startInProcess } from './support/inProcess.js';
import { aCustomer, aShop, many } from './support/records.js';

const BUNDLE = `index-${'0a'.repeat(16)}.js`;
const SCRIPT = 'console.log("khata");\n'.repeat(500);
const GZIP = { 'accept-encoding': 'gzip' };

async function serveBuild(t) {
  const { folder, remove } = await freshStorage();
  t.after(remove);
  const WEB_DIR = path.join(folder, 'dist');
  mkdirSync(WEB_DIR);
  const files = {
    'index.html': '<title>Khata</title>',
    [BUNDLE]: SCRIPT,
    '../beside.txt': 'private',
  };
  for (const [name, text] of Object.entries(files)) writeFileSync(path.join(WEB_DIR, name), text);
  return startInProcess(t, { WEB_DIR });
}

test('the page is checked on each visit, and its bundle is compressed and kept', async (t) => {
  const server = await serveBuild(t);
  const page = await server.call('GET /');
  assert.deepEqual(
    [page.body, page.headers['cache-control']],
    ['<title>Khata</title>', 'no-cache'],
  );
  const again = await server.call('GET /', { headers: { 'if-none-match': page.headers.etag } });
  assert.equal(again.status, 304);

  const bundle = await server.call(`GET /${BUNDLE}`, { headers: GZIP });
  assert.equal(gunzipSync(bundle.bytes).toString(), SCRIPT);
  assert.match(bundle.headers['cache-control'], /immutable/);
  for (const missing of ['/index-old.js', '/../beside.txt']) {
    assert.equal((await server.call(`GET ${missing}`)).status, 404);
  }
});

test('the page may run only its own scripts, and stays on plain HTTP on loopback', async (t) => {
  const { headers } = await (await serveBuild(t)).call('GET /');
  const policy = headers['content-security-policy'].split(';');
  assert.ok(policy.includes("script-src 'self'"));
  assert.ok(!policy.includes('upgrade-insecure-requests'));
  assert.equal(headers['strict-transport-security'], undefined);
});

test('with no build, the page says how to make one', async (t) => {
  const server = await startInProcess(t, { WEB_DIR: 'no-such-folder' });
  assert.match((await server.call('GET /')).body, /npm start/);
});

test('a pull is compressed, never cached, and readable from another origin', async (t) => {
  const server = await startInProcess(t);
  const { token } = await server.signIn();
  await server.call('POST /shop', { token, body: aShop() });
  await server.call('POST /sync/push', { token, body: { customers: many(50, () => aCustomer()) } });
  const { bytes, headers } = await server.call('GET /sync/pull', { token, headers: GZIP });
  assert.equal(JSON.parse(gunzipSync(bytes)).customers.length, 50);
  assert.equal(headers['cache-control'], 'no-store');
  assert.equal(headers['access-control-allow-origin'], '*');
  assert.equal(headers['access-control-expose-headers'], 'Date,Retry-After');
});
