import assert from 'node:assert/strict';
import { test } from 'node:test';
import { LANGUAGES } from '@kirana/core/languages';
import { newNumber, setUpShop } from './support/account.js';
import { newDevice, server } from './support/devices.js';
import { tap } from './support/khata.js';
import { assertAccessible, assertNothingClipped } from './support/looks.js';

for (const language of LANGUAGES) {
  test(`the account screens fit 320 wide and pass axe in ${language}`, async () => {
    const page = await newDevice({ locale: `${language}-IN`, width: 320, serviceWorkers: 'block' });
    const shown = (testID) => page.getByTestId(testID).filter({ visible: true }).last();
    async function check(testID) {
      await shown(testID).waitFor();
      await assertNothingClipped(page);
      await assertAccessible(page);
    }

    const number = newNumber();
    await check('phone-input');
    await shown('phone-input').fill(number);
    await tap(page, 'send-code');
    await tap(page, 'verify-code');
    await check('code-input');
    await shown('code-input').fill(await server.codeFor(number));
    await tap(page, 'verify-code');

    await tap(page, 'shop-save');
    await check('shop-name');
    await tap(page, 'shop-state');
    await check('state-26');
    await tap(page, 'state-26');
    await check('shop-state');
    await setUpShop(page);

    await tap(page, 'tab-settings');
    await tap(page, 'delete-account');
    await check('delete-word');
    await tap(page, 'sheet-close');

    await page.route('**/shop', (request) => request.fulfill({ status: 400 }));
    await page.route('**/sync/pull*', (request) => request.fulfill({ status: 503 }));
    await tap(page, 'shop-profile');
    await tap(page, 'shop-save');
    await check('sync-failed');
    await tap(page, 'sign-out');
    await check('confirm-no');
    await tap(page, 'confirm-no');
    await shown('sync-review').click();
    await check('rejected-row');
  });
}

test('the checks themselves notice cut text and faint text', async () => {
  const page = await newDevice();
  const label = page.getByText('Your mobile number');
  await label.evaluate((node) => {
    node.style.cssText = 'width: 40px; overflow: hidden; white-space: nowrap';
  });
  await assert.rejects(assertNothingClipped(page), /cut at the side/);

  await label.evaluate((node) => {
    node.style.cssText = 'width: 80px; height: 20px; overflow: hidden';
  });
  await assert.rejects(assertNothingClipped(page), /cut at the foot/);

  await label.evaluate((node) => {
    node.style.cssText = 'color: #ddd';
  });
  await assert.rejects(assertAccessible(page), /color-contrast/);
});
