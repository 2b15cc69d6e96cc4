import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { openNewShop, otherPhone, phone, press, type, untilSynced, untilGone } from './support/app';
import {
  addProduct,
  addToBill,
  expectStock,
  expectText,
  GST_SHOP,
  rowOf,
  saveBill,
  SOAP,
  SUGAR,
  tap,
} from './support/counter';

async function billsOnServer(number) {
  await untilSynced();
  return (await (await otherPhone(number)).pull()).bills;
}

test('a one-item cash bill takes two taps, and without GST has no tax or number', async () => {
  await openNewShop();
  await addProduct(SOAP);
  await press('tab-bill');

  await press('bill-product');
  await press('bill-save');

  await expectText('invoice-total', '₹118.00');
  expect(screen.getByText('Bill of supply/Estimate')).toBeVisible();
  expect(screen.getByText('Cash')).toBeVisible();
  expect(screen.queryByText(/GST|Taxable|Pending number/)).not.toBeOnTheScreen();
});

test('a double tap on Save makes one bill, and the next bill starts empty', async () => {
  const number = await openNewShop();
  await addProduct(SOAP);
  await addToBill('Soap');
  const save = await screen.findByTestId('bill-save');
  await act(async () => [save, save].forEach((button) => fireEvent.press(button)));
  await press('bill-done');

  await screen.findByTestId('bill-product');
  expect(screen.queryByTestId('bill-line')).not.toBeOnTheScreen();
  expect(await billsOnServer(number)).toHaveLength(1);
  await expectStock('Soap', '9 pcs');
});

test('a half-made bill survives other tabs, follows a new price, and is cleared only on a yes', async () => {
  await openNewShop();
  await addProduct(SUGAR);
  await addToBill('Sugar', '2.5');
  await press('payment-upi');

  await press('tab-stock');
  await press('product-row');
  await type('product-sale-price', '50');
  await press('product-save');
  await untilGone('product-save');
  await press('tab-bill');
  await expectText('bill-save', 'Save ₹125');
  expect(screen.getByTestId('payment-upi')).toBeChecked();

  await press('bill-clear');
  await press('confirm-no');
  expect(screen.getByTestId('line-qty')).toHaveDisplayValue('2.5');
  await press('bill-clear');
  await press('confirm-yes');
  await untilGone('bill-line');
});

test('a wrong quantity is answered on its line and kept; more than the stock warns and sells', async () => {
  await openNewShop();
  await addProduct(SOAP);
  await addToBill('Soap');
  for (const [typed, message] of [
    ['0', /more than 0/],
    ['1.5', /whole number/],
    ['10000', /at most 9,999/],
  ]) {
    await type('line-qty', typed);
    await press('bill-save');
    expect(within(screen.getByTestId('bill-line')).getByText(message)).toBeVisible();
    await expectText('error-notice', /Correct the marked quantity/);
    expect(screen.getByTestId('line-qty')).toHaveDisplayValue(typed);
  }

  await type('line-qty', '१२');
  await untilGone('error-notice');
  expect(screen.getByText('Stock shows 10 pcs. You can still sell.')).toBeVisible();
  await saveBill();
  await press('bill-done');
  await expectStock('Soap', '−2 pcs');
});

test('credit asks for a customer, who can be added from the bill', async () => {
  await openNewShop();
  await addProduct(SOAP);
  await addToBill('Soap');
  await press('payment-credit');
  await press('sheet-close');
  await press('bill-save');
  await screen.findByText('Choose the customer who will owe this');

  await press('bill-customer');
  await type('picker-search', 'Meena');
  await press('bill-new-customer');
  await press('customer-save');
  await expectText('bill-customer', /Meena/);
  await untilGone(/who will owe/);
  await saveBill();
  await press('bill-done');
  await press('tab-khata');
  await expectText('total-receivable', '₹118');
});

test("a buyer's GSTIN is checked, needs a name and address, and is questioned if mistyped", async () => {
  const number = await openNewShop(GST_SHOP);
  await addProduct(SOAP);
  await addToBill('Soap');
  await press('bill-details');
  await type('buyer-gstin', '24aapfu0939f1zv');
  await press('bill-save');
  await screen.findByText('The first two digits do not match the chosen state');
  expect(screen.getAllByText(/is needed with a GSTIN/)).toHaveLength(2);

  await press('buyer-state');
  await press('state-24');
  await type('buyer-name', 'Patel Stores');
  await type('buyer-address', 'Ring Road, Surat');
  await press('bill-save');
  await screen.findByText('This GSTIN looks mistyped. Keep it?');
  await press('confirm-yes');
  await screen.findByTestId('invoice-igst');
  expect(await billsOnServer(number)).toMatchObject([
    { buyerName: 'Patel Stores', buyerAddress: 'Ring Road, Surat', buyerGstin: '24AAPFU0939F1ZV' },
  ]);
});

test('a registered shop can switch GST off for one bill', async () => {
  const number = await openNewShop(GST_SHOP);
  await addProduct(SOAP);
  await addToBill('Soap');
  await press('bill-details');
  await expectText('draft-cgst', '₹9.00');
  await press('bill-gst');
  await untilGone('draft-cgst');
  await saveBill();
  expect(await billsOnServer(number)).toMatchObject([{ isGst: false, number: null, cgstPaise: 0 }]);
});

test('when the phone is full the bill stays on screen, and saves once there is room', async () => {
  const number = await openNewShop();
  await addProduct(SOAP);
  await untilSynced();
  await addToBill('Soap', '3');
  phone.storageFull = true;
  await press('bill-save');
  await expectText('error-notice', /storage is full/);

  phone.storageFull = false;
  await tap(within(await rowOf('bill-line', 'Soap')).getByTestId('line-more'));
  await saveBill();
  expect(await billsOnServer(number)).toMatchObject([{ totalPaise: 4 * 11800 }]);
});

test('an invoice is shared as a PDF with the particulars of Rule 46, and names stay text', async () => {
  await openNewShop({ ...GST_SHOP, name: '<b>Raju</b> & Sons' });
  await addProduct({ ...SOAP, name: '<i>साबुन</i> {{name}}' });
  await press('tab-bill');
  await press('bill-product');
  await saveBill();
  await expectText('bill-number', /0001$/);
  await press('bill-share');

  await waitFor(() => expect(phone.sharedFiles).toHaveLength(1));
  expect(phone.sharedFiles[0].uri).toMatch(/INV[^/]+0001\.pdf$/);
  for (const text of [
    'Tax invoice',
    '&lt;b&gt;Raju&lt;/b&gt; &amp; Sons',
    '12 Market Road, Pune',
    `GSTIN ${GST_SHOP.gstin}`,
    '&lt;i&gt;साबुन&lt;/i&gt; {{name}}',
    '3401',
    '1 pcs',
    '18%',
    '₹100.00',
    'Maharashtra (27)',
    'Reverse charge',
    'Authorised signature',
  ]) {
    expect(phone.printedHtml[0]).toContain(text);
  }
});
