import { financialYear, toStamp } from '@kirana/core/dates';
import { screen, waitFor, within } from '@testing-library/react-native';
import {
  goOffline,
  goOnline,
  openNewShop,
  phone,
  press,
  type,
  untilSynced,
  untilGone,
} from './support/app';
import {
  addProduct,
  addToBill,
  cancelOpenBill,
  expectStock,
  expectText,
  GST_SHOP,
  rowOf,
  saveBill,
  sell,
  sellElsewhere,
  SOAP,
  SUGAR,
  tap,
} from './support/counter';

const invoiceNumber = (serial) => `INV/${financialYear(Date.now()).slice(2)}/${serial}`;

async function openGstShopWithSoap() {
  const number = await openNewShop(GST_SHOP);
  await addProduct(SOAP);
  return number;
}

async function billSoapTo(stateCode) {
  await openGstShopWithSoap();
  await addToBill('Soap');
  await press('bill-details');
  await press('buyer-state');
  await press(`state-${stateCode}`);
  await saveBill();
}

test('acceptance 4: selling 2.5 kg of 10 kg leaves 7.5 kg', async () => {
  await openNewShop();
  await addProduct(SUGAR);
  await expectStock('Sugar', '10 kg');
  await sell('Sugar', '2.5');
  await expectStock('Sugar', '7.5 kg');
});

test('acceptance 5: a sale within the state is split into CGST and SGST', async () => {
  await billSoapTo('27');
  await expectText('invoice-taxable', '₹100.00');
  await expectText('invoice-cgst', '₹9.00');
  await expectText('invoice-sgst', '₹9.00');
  await expectText('invoice-total', '₹118.00');
  expect(screen.queryByTestId('invoice-igst')).not.toBeOnTheScreen();
  expect(screen.getByText(/HSN 3401/)).toBeVisible();
  expect(screen.getByText('One hundred and eighteen rupees only')).toBeVisible();
});

test('acceptance 6: a sale to another state carries IGST alone', async () => {
  await billSoapTo('24');
  await expectText('invoice-igst', '₹18.00');
  expect(screen.queryByText(/CGST|SGST/)).not.toBeOnTheScreen();
  expect(screen.getByText('Gujarat (24)')).toBeVisible();
});

test('acceptance 7: the invoice after 0041 is 0042', async () => {
  const number = await openGstShopWithSoap();
  const { numbers } = await sellElsewhere(number, Array(41).fill(toStamp(Date.now())));
  expect(numbers.at(-1).number).toBe(invoiceNumber('0041'));
  await addToBill('Soap');
  await saveBill();
  await expectText('bill-number', invoiceNumber('0042'));
});

test('acceptance 8: an offline invoice gets its number on reconnecting, and stock moves once', async () => {
  await openGstShopWithSoap();
  await sell('Soap');
  await untilSynced();

  await goOffline();
  await addToBill('Soap', '2');
  await saveBill();
  await expectText('bill-number', 'Pending number');
  await press('bill-done');
  await expectStock('Soap', '7 pcs');
  await press('tab-bill');
  await press('bill-history');
  await tap(await rowOf('bill-row', 'Pending number'));

  await goOnline();
  await expectText('bill-number', invoiceNumber('0002'));
  await untilSynced();
  await press('bill-done');
  await press('go-back');
  await expectStock('Soap', '7 pcs');
});

test('acceptance 9: a sale that leaves 4 with a threshold of 5 notifies and shows a badge', async () => {
  await openNewShop();
  await addProduct({ ...SOAP, qty: '6', lowAt: '5' });
  await expectStock('Soap', '6 pcs');
  expect(screen.queryByText('Low stock')).not.toBeOnTheScreen();

  await sell('Soap', '2');
  await waitFor(() =>
    expect(phone.notifications).toEqual([
      { title: 'Soap is running low', body: '4 pcs left. Time to restock.' },
    ]),
  );
  await press('tab-stock');
  expect(within(await rowOf('product-row', 'Soap')).getByText('Low stock')).toBeVisible();
});

test('acceptance 10: a credit bill is owed until it is cancelled, which restores the stock', async () => {
  await openNewShop();
  await press('add-customer');
  await type('customer-name', 'Ramesh');
  await press('customer-save');
  await untilGone('customer-save');
  await addProduct({ name: 'Ghee', price: '250', qty: '3' });

  await addToBill('Ghee');
  await press('payment-credit');
  await press('picker-row');
  await saveBill();
  await press('bill-done');
  await expectStock('Ghee', '2 pcs');
  await press('tab-khata');
  await expectText('customer-row', /Owes.*₹250|₹250.*Owes/);

  await press('tab-bill');
  await press('bill-history');
  await press('bill-row');
  await cancelOpenBill();
  await press('bill-done');
  await press('go-back');
  await expectStock('Ghee', '3 pcs');
  await press('tab-khata');
  await expectText('customer-row', /Settled.*₹0|₹0.*Settled/);
  await untilSynced();
});

test('acceptance 11: taxable ₹100 at a cost of ₹80 is a profit of ₹20 and a margin of 20%', async () => {
  await openGstShopWithSoap();
  await sell('Soap');
  await press('tab-reports');
  await expectText('report-sales', '₹118');
  await expectText('report-profit', '₹20');
  await expectText('report-margin', '20%');
});
