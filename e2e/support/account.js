import { newDevice, server } from './devices.js';

let numbersUsed = 0;

/** A mobile number that this file's server has not seen. */
export const newNumber = () => String(98765_00000 + (numbersUsed += 1));

export async function signIn(page, number) {
  await page.getByTestId('phone-input').fill(number);
  await page.getByTestId('send-code').click();
  const codeField = page.getByTestId('code-input');
  await codeField.waitFor();
  await codeField.fill(await server.codeFor(number));
  await page.getByTestId('verify-code').click();
  await codeField.waitFor({ state: 'detached' });
}

export async function setUpShop(
  page,
  { name = 'Gupta Kirana', address = '12 Market Road, Pune', stateCode = '27', gstin } = {},
) {
  await page.getByTestId('shop-name').fill(name);
  await page.getByTestId('shop-address').fill(address);
  await page.getByTestId('shop-state').click();
  await page.getByTestId(`state-${stateCode}`).click();
  if (gstin) {
    await page.getByTestId('shop-gst-registered').click();
    await page.getByTestId('shop-gstin').fill(gstin);
  }
  await page.getByTestId('shop-save').click();
  await page.getByTestId('tab-khata').waitFor();
}

/** A new device on the empty khata of a new shop. Takes `newDevice`'s options, and `shop`. */
export async function openNewShop({ shop, ...device } = {}) {
  const page = await newDevice(device);
  const number = newNumber();
  await signIn(page, number);
  await setUpShop(page, shop);
  return { page, number };
}

/** Waits until the visible sync status says that the server has everything. */
export const untilSynced = (page) =>
  page.getByTestId('sync-saved').filter({ visible: true }).first().waitFor();
