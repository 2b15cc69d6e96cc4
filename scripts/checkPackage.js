// Installs the project outside the checkout, from `npm pack`'s tarball or (with --git) from this
// repository's last commit, then has the installed command serve the app and record an entry.
import assert from 'node:assert/strict';
import { execSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { pathToFileURL } from 'node:url';
import { installWhatIsMissing } from './lib/install.js';
import { ROOT } from './lib/project.js';

installWhatIsMissing();
const { callOk, signInTo } = await import('../backend/test/support/http.js');
const { aCustomer, anEntry, aShop } = await import('../backend/test/support/records.js');
const { launchChromium } = await import('../e2e/support/chromium.js');

const PHONE = '9000000001';
const folder = mkdtempSync(path.join(tmpdir(), 'kirana-package-'));
const npm = (command, cwd) => execSync(`npm ${command} --loglevel=warn`, { cwd, stdio: 'inherit' });

function packedTarball() {
  npm(`pack --pack-destination "${folder}"`, ROOT);
  return path.join(
    folder,
    readdirSync(folder).find((name) => name.endsWith('.tgz')),
  );
}

function install() {
  const source = process.argv.includes('--git') ? `git+${pathToFileURL(ROOT)}` : packedTarball();
  writeFileSync(path.join(folder, 'package.json'), '{}');
  npm(`install "${source}" --prefix . --no-audit --no-fund`, folder);
}

function startCommand() {
  const command = spawn(path.join(folder, 'node_modules/.bin/kirana-shop-ledger'), {
    cwd: folder,
    env: { PATH: process.env.PATH, PORT: '0' },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const ended = once(command, 'close');
  const lines = createInterface(command.stdout)[Symbol.asyncIterator]();
  async function printed(shape) {
    const { value, done } = await lines.next();
    assert.ok(!done, `The command ended without printing ${shape}`);
    return shape.exec(value)?.[1] ?? printed(shape);
  }
  return { printed, stop: () => command.kill() && ended };
}

async function recordEntry(url, codeFor) {
  const { token } = await signInTo({ url, codeFor }, PHONE);
  const customer = aCustomer();
  const entry = anEntry(customer);
  await callOk(url, 'POST /shop', { token, body: aShop() });
  const changes = { customers: [customer], ledgerEntries: [entry] };
  await callOk(url, 'POST /sync/push', { token, body: changes });
  assert.deepEqual((await callOk(url, 'GET /sync/pull', { token })).ledgerEntries, [entry]);
}

async function loadApp(url) {
  const browser = await launchChromium();
  try {
    const page = await browser.newPage();
    const missing = [];
    page.on('response', (response) => response.status() >= 400 && missing.push(response.url()));
    await page.goto(url);
    await page.getByTestId('phone-input').waitFor();
    assert.deepEqual(missing, []);
  } finally {
    await browser.close();
  }
}

let command;
try {
  install();
  command = startCommand();
  const url = await command.printed(/running at (\S+)/);
  await recordEntry(url, () => command.printed(new RegExp(`${PHONE}: (\\d{6})`)));
  await loadApp(url);
  console.log('The installed command served the app and recorded an entry.');
} finally {
  await command?.stop();
  rmSync(folder, { recursive: true, force: true });
}
