import assert from 'node:assert/strict';
import { test } from 'node:test';
import { openNewShop, signIn, untilSynced } from './support/account.js';
import { goOffline, goOnline, newDevice } from './support/devices.js';
import {
  customerNamed,
  entryOf,
  openKhata,
  rowOf,
  saveEntry,
  tap,
  textsDownTheScreen,
  typeSum,
  untilText,
} from './support/khata.js';
import { settle } from './support/looks.js';

async function enter(page, opener, sum) {
  await tap(page, opener);
  await typeSum(page, sum);
  await saveEntry(page);
}

test('₹300 owed is there after a restart with no network, and on a second device', async () => {
  const { page: first, number } = await openNewShop();
  await tap(first, 'add-customer');
  await first.getByTestId('customer-name').fill('Ramesh Traders');
  await tap(first, 'customer-save');
  await rowOf(first, 'Ramesh Traders').click();
  await enter(first, 'gave-credit', '500');
  await tap(first, 'go-back');
  await untilSynced(first);
  await first.evaluate(() => navigator.serviceWorker.ready);

  await goOffline(first);
  await rowOf(first, 'Ramesh Traders').click();
  await enter(first, 'got-payment', '200');
  await untilText(first, 'customer-balance', 'Owes ₹300');
  await first.reload();
  await untilText(first, 'total-receivable', '₹300');

  const second = await newDevice();
  await signIn(second, number);
  await untilText(second, 'total-receivable', '₹500');
  await goOnline(first);
  await untilSynced(first);
  await tap(second, 'khata-menu');
  await tap(second, 'sync-now');
  await untilText(second, 'total-receivable', '₹300');
  await rowOf(second, 'Ramesh Traders').click();
  await untilText(second, 'running-balance', 'Owes ₹300');
  assert.deepEqual(await textsDownTheScreen(second, 'running-balance'), ['Owes ₹300', 'Owes ₹500']);
});

/** The test id under each tap that reaches the page while `steps` run, the keypad's aside. */
async function tapsDuring(page, steps) {
  await page.evaluate(() => {
    window.taps = [];
    window.noteTap ??= ({ target }) =>
      window.taps.push(target.closest('[data-testid]')?.dataset.testid);
    window.addEventListener('pointerdown', window.noteTap, true);
  });
  await steps();
  return (await page.evaluate(() => window.taps)).filter((id) => !id?.startsWith('key-'));
}

test('an entry takes two taps from the list and from the customer, with the network off', async () => {
  const { page } = await openKhata({ customers: [customerNamed('Anu'), customerNamed('Bala')] });
  await goOffline(page);
  await page.getByTestId('khata-search').fill('bala');
  await rowOf(page, 'Anu').waitFor({ state: 'detached' });
  assert.deepEqual(await tapsDuring(page, () => enter(page, 'row-gave', '500')), [
    'row-gave',
    'entry-save',
  ]);
  await untilText(page, 'total-receivable', '₹500');

  await rowOf(page, 'Bala').click();
  assert.deepEqual(await tapsDuring(page, () => enter(page, 'got-payment', '200')), [
    'got-payment',
    'entry-save',
  ]);
  await untilText(page, 'customer-balance', 'Owes ₹300');
});

test('a double tap on Save makes one entry; a keyboard alone makes another', async () => {
  const { page } = await openKhata({ customers: [customerNamed('Anu')] });
  await rowOf(page, 'Anu').click();
  await tap(page, 'gave-credit');
  await typeSum(page, '75');
  await page.getByTestId('entry-save').dblclick();
  await untilText(page, 'customer-balance', 'Owes ₹75');

  await tap(page, 'gave-credit');
  await page.getByTestId('entry-sheet').waitFor();
  await page.keyboard.type('2.5*42+309');
  await page.keyboard.press('Backspace');
  await page.getByTestId('entry-note').pressSequentially('5 kg');
  await tap(page, 'key-dot');
  await page.keyboard.press('Enter');
  await untilText(page, 'running-balance', 'Owes ₹210');
  const [newest, ...older] = await textsDownTheScreen(page, 'entry-row');
  assert.match(newest, /5 kgGave ₹135/);
  assert.equal(older.length, 1);
});

test('the second half of a double tap on a row’s Gave types nothing into the sheet', async () => {
  const { page } = await openKhata({
    customers: ['Anu', 'Bala', 'Chitra'].map((name) => customerNamed(name)),
  });
  await settle(page);
  // A stopped clock keeps the two taps a double tap on a machine of any speed.
  await page.clock.install();
  await page.clock.pauseAt(Date.now() + 60_000);
  const { x, y, width, height } = await rowOf(page, 'Chitra').getByTestId('row-gave').boundingBox();
  const tapThere = () => page.touchscreen.tap(x + width / 2, y + height / 2);
  await tapThere();
  await page.clock.runFor(150);
  await tapThere();
  await page.clock.runFor(1000);
  assert.equal(await page.getByTestId('entry-amount').textContent(), '₹0');
  await tapThere();
  await page.clock.runFor(100);
  assert.match(await page.getByTestId('entry-amount').textContent(), /^₹[1-9]$/);
});

test('a phone whose clock is a year ahead is told so', async () => {
  const { page } = await openKhata({ customers: [] });
  assert.equal(await page.getByTestId('wrong-clock').count(), 0);
  await page.clock.setFixedTime(Date.now() + 365 * 24 * 60 * 60 * 1000);
  await page.reload();
  await page.getByTestId('wrong-clock').waitFor();
});

const scrollBy = async (page, pixels) => {
  await page.mouse.move(100, 450);
  await page.mouse.wheel(0, pixels);
  await settle(page);
};

test('a long list keeps its place through a save, and through a search', async () => {
  const customers = Array.from({ length: 60 }, (_, index) => customerNamed(`Shop ${100 + index}`));
  const { page } = await openKhata({ customers: [...customers, customerNamed('Zubin')] });
  await scrollBy(page, 1800);
  const row = rowOf(page, 'Shop 122');
  const { y } = await row.boundingBox();

  await row.getByTestId('row-gave').click();
  await typeSum(page, '900');
  await saveEntry(page);
  await settle(page);
  assert.equal((await row.boundingBox()).y, y);

  await page.getByTestId('khata-search').fill('zubin');
  await row.waitFor({ state: 'hidden' });
  await enter(page, 'row-gave', '5');
  await row.waitFor();
  await settle(page);
  assert.equal((await row.boundingBox()).y, y);

  await page.getByTestId('khata-search').fill('Yusuf');
  await tap(page, 'add-typed');
  await tap(page, 'customer-save');
  await rowOf(page, 'Yusuf').waitFor();
  await settle(page);
  assert.ok(
    (await rowOf(page, 'Yusuf').boundingBox()).y < 600,
    'a new customer is brought into view',
  );
});

test('a long ledger scrolls to its first entry with only a screenful of rows in the page', async () => {
  const anu = customerNamed('Anu');
  const ledgerEntries = Array.from({ length: 600 }, (_, daysAgo) => entryOf(anu, 10, daysAgo));
  const { page } = await openKhata({ customers: [anu], ledgerEntries });
  await rowOf(page, 'Anu').click();
  await untilText(page, 'running-balance', 'Owes ₹6,000');
  const first = page.getByTestId('running-balance').getByText('Owes ₹10', { exact: true });
  for (let turns = 0; turns < 60 && !(await first.isVisible()); turns += 1)
    await scrollBy(page, 20_000);
  assert.deepEqual((await textsDownTheScreen(page, 'running-balance')).slice(-2), [
    'Owes ₹20',
    'Owes ₹10',
  ]);
  assert.ok((await page.getByTestId('entry-row').count()) < 60);

  await enter(page, 'got-payment', '1');
  await untilText(page, 'running-balance', 'Owes ₹5,999');
});
