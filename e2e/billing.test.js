import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createAccountApi } from '../app/src/lib/endpoints.js';
import { aProduct } from '../backend/test/support/records.js';
import { openNewShop } from './support/account.js';
import { goOffline, goOnline, server } from './support/devices.js';
import { assertAccessible, assertNothingClipped, settle } from './support/looks.js';

const GST_SHOP = { gstin: '27AAPFU0939F1ZV' };

// Screens under the top one stay in the page.
const shown = (page, testID) => page.getByTestId(testID).filter({ visible: true });
const untilText = (page, testID, hasText) => shown(page, testID).filter({ hasText }).waitFor();

async function tap(page, ...testIDs) {
  for (const testID of testIDs) await shown(page, testID).first().click();
}

async function assertLooksRight(page) {
  await assertAccessible(page);
  await assertNothingClipped(page);
}

async function fillProductForm(page) {
  await tap(page, 'tab-stock', 'stock-add-missing', 'product-unit-kg', 'product-gst-18');
  for (const [field, text] of Object.entries({
    name: 'Kaju',
    'sale-price': '118',
    'purchase-price': '80',
    opening: '10',
    'low-at': '8',
    category: 'Dry fruit',
    hsn: '0801',
  })) {
    await page.getByTestId(`product-${field}`).fill(text);
  }
}

for (const device of [
  { locale: 'en-IN', width: 360 },
  { locale: 'ta-IN', width: 320 },
]) {
  test(`a shop bills offline, cancels a bill and reads its report (${device.locale})`, async () => {
    const { page } = await openNewShop({ ...device, shop: GST_SHOP });
    await fillProductForm(page);
    await assertLooksRight(page);
    await tap(page, 'product-save');

    await goOffline(page);
    await tap(page, 'tab-bill', 'bill-product');
    await shown(page, 'line-qty').fill('2.5');
    await assertLooksRight(page);
    await tap(page, 'bill-details');
    await assertLooksRight(page);
    await tap(page, 'bill-save');
    await untilText(page, 'invoice-cgst', '₹22.50');
    assert.doesNotMatch(await shown(page, 'bill-number').innerText(), /INV/);
    await assertLooksRight(page);
    await goOnline(page);
    await untilText(page, 'bill-number', /^INV\/\d\d-\d\d\/0001$/);

    await tap(page, 'bill-done', 'bill-product', 'bill-save');
    await untilText(page, 'bill-number', /0002$/);
    await tap(page, 'bill-cancel', 'confirm-yes');
    await shown(page, 'bill-cancelled').waitFor();
    await tap(page, 'bill-done', 'bill-history');
    await untilText(page, 'bill-row', '0001');
    await assertLooksRight(page);

    await tap(page, 'go-back', 'tab-stock');
    await untilText(page, 'product-qty', /^7\.5 /);
    await assertLooksRight(page);

    await tap(page, 'tab-reports');
    await untilText(page, 'report-sales', /^₹295$/);
    await untilText(page, 'report-profit', /^₹50$/);
    await untilText(page, 'report-margin', /^20%$/);
    await untilText(page, 'restock-row', 'Kaju');
    await assertLooksRight(page);
  });
}

test('a long list mounts only a screenful of rows, also while another screen covers it', async () => {
  const { page, number } = await openNewShop();
  const api = createAccountApi({ baseUrl: server.url, tokens: await server.signIn(number) });
  await api.push({ products: Array.from({ length: 400 }, () => aProduct()) });
  await page.reload();
  await tap(page, 'tab-stock');
  await shown(page, 'product-row').first().waitFor();
  await tap(page, 'tab-bill', 'bill-product', 'bill-save');
  await shown(page, 'invoice-total').waitFor();
  await settle(page);
  for (const row of ['product-row', 'bill-product']) {
    const mounted = await page.getByTestId(row).count();
    assert.ok(mounted < 100, `${mounted} of ${row}`);
  }
});
