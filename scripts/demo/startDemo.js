import assert from 'node:assert/strict';
import { existsSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { createAccountApi, createSignInApi } from '../../app/src/lib/endpoints.js';
import { startBackend } from '../../backend/src/startBackend.js';
import { pushesOf } from '../../bench/seededShop.js';
import { demoShop } from './demoShop.js';

export const DEMO_PHONE = '9000000001';

/** Puts the shop in as a phone would: signs in, sets up the shop and pushes. */
async function fillShop(dataDir) {
  let code;
  const { url: baseUrl, stop } = await startBackend(
    { DATA_DIR: dataDir, PORT: '0' },
    { showCode: (_phone, sent) => (code = sent) },
  );
  try {
    const signIn = createSignInApi({ baseUrl });
    await signIn.requestCode(DEMO_PHONE);
    const api = createAccountApi({ baseUrl, tokens: await signIn.verifyCode(DEMO_PHONE, code) });
    const { shop, actions } = demoShop(Date.now());
    await api.createShop(shop);
    for (const changes of pushesOf(actions))
      assert.deepEqual((await api.push(changes)).rejected, []);
    await api.signOut();
  } finally {
    await stop();
  }
}

/** Fills the folder the first time; later runs keep whatever was changed in it. */
export async function startDemo({ dataDir, port, showCode }) {
  const filledMark = path.join(dataDir, 'filled');
  if (!existsSync(filledMark)) {
    rmSync(dataDir, { recursive: true, force: true });
    await fillShop(dataDir);
    writeFileSync(filledMark, '');
  }
  return startBackend({ DATA_DIR: dataDir, PORT: port }, { showCode });
}
