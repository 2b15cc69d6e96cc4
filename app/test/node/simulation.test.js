import { test } from 'node:test';
import { createMemoryApi } from '../../../backend/test/support/memoryApi.js';
import { startServer } from '../../../backend/test/support/runningServer.js';
import { createAccountApi } from '../../src/lib/endpoints.js';
import { simulate } from './simulation/simulate.js';
import { createFakeClock } from './support/fakeClock.js';

const SEEDS = 200;
const SEEDS_ON_REAL_SERVER = 8;

test('three phones and the stand-in server end with every saved action, once', async () => {
  for (let seed = SEEDS_ON_REAL_SERVER + 1; seed <= SEEDS; seed++) {
    await simulate(seed, createMemoryApi({ clock: createFakeClock() }).anotherPhone);
  }
});

test('three phones and the real server end with every saved action, once', async (t) => {
  const server = await startServer();
  t.after(server.stop);
  for (let seed = 1; seed <= SEEDS_ON_REAL_SERVER; seed++) {
    const { refreshToken } = await server.signIn(String(9_800_000_000 + seed));
    // Each start of the app finds its token no longer good.
    const tokens = { token: 'expired', refreshToken };
    await simulate(seed, () => createAccountApi({ baseUrl: server.url, tokens }));
  }
});
