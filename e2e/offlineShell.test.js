import assert from 'node:assert/strict';
import { cpSync, mkdtempSync, readFileSync, renameSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { test } from 'node:test';
import { chromium } from 'playwright-core';
import { startServer } from '../backend/test/support/runningServer.js';
import { findChromium } from '../scripts/lib/chromium.js';
import { WEB_BUILD } from '../scripts/lib/webBuild.js';

/** A server with its own copy of the build, and a browser that has opened it once. */
async function visitOnce(t) {
  const folder = mkdtempSync(path.join(tmpdir(), 'kirana-shell-'));
  const build = path.join(folder, 'build');
  cpSync(process.env.WEB_DIR ?? WEB_BUILD, build, { recursive: true });
  const server = await startServer({ env: { WEB_DIR: build } });
  let browser;
  t.after(async () => {
    await Promise.all([browser?.close(), server.stop()]);
    rmSync(folder, { recursive: true });
  });

  async function restartBrowser() {
    await browser?.close();
    browser = await chromium.launchPersistentContext(path.join(folder, 'profile'), {
      executablePath: findChromium(),
    });
    const page = await browser.newPage();
    // The browser's ordinary cache must not be what makes this work.
    await (await browser.newCDPSession(page)).send('Network.clearBrowserCache');
    await page.goto(server.url);
    return page;
  }

  const page = await restartBrowser();
  await page.waitForFunction(() => navigator.serviceWorker.controller);
  return { page, server, build, restartBrowser };
}

function releaseNewBuild(build) {
  const pageFile = path.join(build, 'index.html');
  const page = readFileSync(pageFile, 'utf8');
  const [oldScript] = page.match(/\/_expo\/[^"]+/);
  const newScript = oldScript.replace(/\w{32}/, '0'.repeat(32));
  renameSync(path.join(build, oldScript), path.join(build, newScript));
  writeFileSync(pageFile, page.replace(oldScript, newScript));
  return { oldScript, newScript };
}

const scriptOf = (page) => page.locator('script[src^="/_expo"]').getAttribute('src');

async function untilDropped(page, file) {
  while (await page.evaluate(async (kept) => Boolean(await caches.match(kept)), file)) {
    await page.waitForTimeout(50);
  }
}

test('the app opens after a restart with the server gone, with the fonts of every script', async (t) => {
  const { server, restartBrowser } = await visitOnce(t);
  await server.kill();
  const page = await restartBrowser();
  await page.getByTestId('language-ta').click();
  await page.waitForFunction(() =>
    [...document.fonts].some((font) => font.family.includes('Tamil') && font.status === 'loaded'),
  );
});

test("the API's answers are never kept", async (t) => {
  const { page, server } = await visitOnce(t);
  const health = () =>
    page.evaluate(() =>
      fetch('/health').then(
        ({ ok }) => ok,
        () => 'unreachable',
      ),
    );
  assert.equal(await health(), true);
  await server.kill();
  assert.equal(await health(), 'unreachable');
});

test('a new build replaces the kept one', { timeout: 120_000 }, async (t) => {
  const { page, server, build, restartBrowser } = await visitOnce(t);
  const { oldScript, newScript } = releaseNewBuild(build);
  await page.reload();
  await untilDropped(page, oldScript);
  await server.kill();
  const reopened = await restartBrowser();
  await reopened.getByTestId('phone-input').waitFor();
  assert.equal(await scriptOf(reopened), newScript);
});
