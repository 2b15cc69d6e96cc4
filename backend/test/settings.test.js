import assert from 'node:assert/strict';
import { readdirSync, statSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import { generate } from 'selfsigned';
import { readSettings } from '../src/config/settings.js';
import { freshStorage } from './support/freshStorage.js';
import { call } from './support/http.js';
import { startInProcess } from './support/inProcess.js';
import { startServer } from './support/runningServer.js';

const GATEWAY = { SMS_GATEWAY_URL: 'http://127.0.0.1:13013/cgi-bin/sendsms' };
const PRODUCTION = { NODE_ENV: 'production', ...GATEWAY, TRUST_PROXY: '1' };

test('with no settings it listens on loopback alone and trusts no proxy', () => {
  const { host, port, trustProxy, dataDir } = readSettings({});
  assert.deepEqual([host, port, trustProxy, dataDir], ['127.0.0.1', 3000, 0, path.resolve('data')]);
});

test('a setting that is wrong or missing is named', () => {
  const refusals = [
    [{ ...PRODUCTION, SMS_GATEWAY_URL: '' }, /set SMS_GATEWAY_URL/],
    [{ ...PRODUCTION, TRUST_PROXY: undefined }, /TLS_CERT and TLS_KEY, or TRUST_PROXY/],
    [{ ...PRODUCTION, TRUST_PROXY: 'False' }, /or TRUST_PROXY/],
    [{ ...PRODUCTION, TRUST_PROXY: '0' }, /or TRUST_PROXY/],
    [{ ...PRODUCTION, JWT_SECRET: 'secret' }, /JWT_SECRET must have at least 32/],
    [{ DATABASE_URL: 'mysql://127.0.0.1/kirana' }, /set JWT_SECRET/],
    [{ DATABASE_URL: 'postgres://127.0.0.1/kirana' }, /DATABASE_URL must begin with mysql:/],
    [{ SMS_GATEWAY_URL: 'sendsms' }, /SMS_GATEWAY_URL must begin with http/],
    [{ TLS_KEY: 'key.pem' }, /both TLS_CERT and TLS_KEY/],
    [{ PORT: '80a' }, /PORT must be a number/],
    [{ ACCOUNT_CALLS_A_MINUTE: '0' }, /ACCOUNT_CALLS_A_MINUTE must be a number from 1/],
  ];
  for (const [env, message] of refusals) assert.throws(() => readSettings(env), message);
  assert.equal(readSettings(PRODUCTION).trustProxy, 1);
});

test('the process says why it cannot start, and exits with 1', async (t) => {
  await assert.rejects(
    startServer({ env: { NODE_ENV: 'production' } }),
    /exited with 1.*SMS_GATEWAY_URL/,
  );
  const PORT = new URL((await startInProcess(t)).url).port;
  await assert.rejects(startServer({ env: { PORT } }), /exited with 1.*Port \d+ is in use/);
});

test('in production it serves HTTPS with the given certificate, and no plain HTTP', async (t) => {
  const { folder, remove } = await freshStorage();
  t.after(remove);
  const pems = await generate([{ name: 'commonName', value: 'localhost' }], {
    keyType: 'ec',
    algorithm: 'sha256',
    extensions: [{ name: 'subjectAltName', altNames: [{ type: 7, ip: '127.0.0.1' }] }],
  });
  const [TLS_CERT, TLS_KEY] = ['cert.pem', 'key.pem'].map((name) => path.join(folder, name));
  writeFileSync(TLS_CERT, pems.cert);
  writeFileSync(TLS_KEY, pems.private);
  const { url } = await startInProcess(t, {
    NODE_ENV: 'production',
    ...GATEWAY,
    TLS_CERT,
    TLS_KEY,
  });

  const { status, headers } = await call(url, 'GET /health', { ca: pems.cert });
  assert.equal(status, 200);
  assert.match(headers['strict-transport-security'], /^max-age=\d+$/);
  await assert.rejects(call(url, 'GET /health'), { code: 'DEPTH_ZERO_SELF_SIGNED_CERT' });
  await assert.rejects(call(url.replace('https', 'http'), 'GET /health'), { code: 'ECONNRESET' });
});

test(
  'the data folder is for its owner alone',
  { skip: process.platform === 'win32' },
  async (t) => {
    const server = await startInProcess(t, { DATABASE_URL: '', JWT_SECRET: '' });
    await server.signIn();
    const { dataDir } = server.settings;
    const modes = ['.', ...readdirSync(dataDir)].map((name) => [
      name,
      (statSync(path.join(dataDir, name)).mode & 0o777).toString(8),
    ]);
    assert.deepEqual(Object.fromEntries(modes), {
      '.': '700',
      'ledger.sqlite': '600',
      'ledger.sqlite-shm': '600',
      'ledger.sqlite-wal': '600',
      'signing-secret': '600',
    });
  },
);

// SIGKILL cannot show this: what a killed process wrote still reaches the disk.
test('SQLite syncs every commit to disk', async (t) => {
  const { db } = await startInProcess(t, { DATABASE_URL: '' });
  const FULL = 2;
  const rows = await db.write(({ sql }) => sql.select('PRAGMA synchronous'));
  assert.deepEqual(rows, [{ synchronous: FULL }]);
});
