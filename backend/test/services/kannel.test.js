import assert from 'node:assert/strict';
import { networkInterfaces } from 'node:os';
import { test } from 'node:test';
import { fileURLToPath } from 'node:url';
import { createSignInApi } from '../../../app/src/lib/endpoints.js';
import { startDaemon } from '../support/daemon.js';
import { startServer } from '../support/runningServer.js';

// Kannel's fake SMSC listens on every interface, so there must be none but loopback.
assert.deepEqual(Object.keys(networkInterfaces()), ['lo'], 'Run this with npm run test:services');

const CONFIG = fileURLToPath(new URL('kannel.conf', import.meta.url));
const PHONE = '9876543210';

const gatewayUrl = (password) =>
  `http://127.0.0.1:13013/cgi-bin/sendsms?username=kirana&password=${password}&from=KIRANA` +
  '&meta-data=%3Fsmpp%3FPE_ID%3D1101%26TEMPLATE_ID%3D1107';

async function kannelStatus() {
  const response = await fetch('http://127.0.0.1:13000/status.txt?password=test').catch(() => null);
  return (await response?.text()) ?? '';
}

async function startKannel(t) {
  async function start(command, args, readyStatus) {
    const daemon = startDaemon(command, args);
    t.after(daemon.stop);
    await daemon.until(async () => readyStatus.test(await kannelStatus()));
    return daemon;
  }
  await start('bearerbox', [CONFIG], /Status: running/);
  const smsbox = await start('smsbox', [CONFIG], /smsbox:.*on-line/);
  const smsc = await start(
    '/usr/lib/kannel/test/fakesmsc',
    ['-H', '127.0.0.1', '-r', '10000', '-m', '0', '1 2 text unused'],
    /FAKE:10000 \(online/,
  );
  return { smsbox, smsc };
}

test('Kannel', async (t) => {
  const { smsbox, smsc } = await startKannel(t);

  async function apiWith(password) {
    const server = await startServer({ env: { SMS_GATEWAY_URL: gatewayUrl(password) } });
    t.after(server.stop);
    return createSignInApi({ baseUrl: server.url });
  }
  const api = await apiWith('test');

  await t.test('carries one SMS whose only six-digit number signs in', async () => {
    await api.requestCode('+91 98765 43210');
    const [, from, to, text] = await smsc.until((output) =>
      /Got message 1: <(\S+) (\S+) text (.*)>/.exec(output),
    );
    assert.deepEqual([from, to], ['KIRANA', `+91${PHONE}`]);
    assert.match(text, /^\d{6} is your Kirana Shop Ledger sign-in code\..* Do not share it\.$/);
    assert.equal((await api.verifyCode(PHONE, text.match(/\d{6}/g).join())).isNewShop, true);
  });

  await t.test('gives sms_failed for a wrong password, and when it is down', async () => {
    await assert.rejects((await apiWith('wrong')).requestCode(PHONE), { code: 'sms_failed' });
    await smsbox.stop();
    await assert.rejects(api.requestCode(PHONE), { code: 'sms_failed' });
  });
});
