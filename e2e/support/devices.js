// Importing this starts a real server and Chromium for the test file. After each test its devices
// are closed, and the test fails if any of their pages threw.
import assert from 'node:assert/strict';
import { existsSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { after, afterEach } from 'node:test';
import { fileURLToPath } from 'node:url';
import { startServer } from '../../backend/test/support/runningServer.js';
import { launchChromium } from './chromium.js';

const WEB_DIR = resolve(
  process.env.WEB_DIR ?? fileURLToPath(new URL('../../app/dist', import.meta.url)),
);
assert.ok(existsSync(join(WEB_DIR, 'index.html')), `No browser build in ${WEB_DIR}`);

const browser = await launchChromium();
export const server = await startServer({ env: { WEB_DIR } });

const contexts = [];
const pageErrors = [];

afterEach(async () => {
  await Promise.all(contexts.splice(0).map((context) => context.close()));
  assert.deepEqual(pageErrors.splice(0), []);
});

after(() => Promise.all([browser.close(), server.stop()]));

/** A phone-sized page with storage of its own, on the app's first screen. */
export async function newDevice({ locale = 'en-IN', width = 360, height = 740, ...options } = {}) {
  const context = await browser.newContext({
    locale,
    viewport: { width, height },
    hasTouch: true,
    timezoneId: 'Asia/Kolkata',
    ...options,
  });
  contexts.push(context);
  context.on('weberror', (failure) => pageErrors.push(failure.error().stack));
  const page = await context.newPage();
  await page.goto(server.url);
  return page;
}

export const goOffline = (page) => page.context().setOffline(true);
export const goOnline = (page) => page.context().setOffline(false);
