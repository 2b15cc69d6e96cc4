// Steps at the counter, through the real screens.
import { emptyDraft, parseDraft } from '@kirana/core/billForm';
import { financialYear } from '@kirana/core/dates';
import { newId } from '@kirana/core/ids';
import { catalogueOf } from '@kirana/core/stock';
import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { otherPhone, press, type, untilGone, untilSynced } from './app';

export const GST_SHOP = { gstin: '27AAPFU0939F1ZV', stateCode: '27' };

/** ₹118 with 18% GST, bought for ₹80. */
export const SOAP = { name: 'Soap', price: '118', cost: '80', gst: 18, hsn: '3401', qty: '10' };
export const SUGAR = { name: 'Sugar', unit: 'kg', price: '44', qty: '10' };

export const tap = (control) => act(async () => void fireEvent.press(control));

export const expectText = (testID, text) =>
  waitFor(() => expect(screen.getByTestId(testID)).toHaveTextContent(text));

/** The visible row with that test id which shows `name`. */
export const rowOf = (testID, name) =>
  waitFor(() => {
    const row = screen.getAllByTestId(testID).find((each) => within(each).queryByText(name));
    expect(row).toBeDefined();
    return row;
  });

/** The first text of each visible row, top to bottom. */
export const namesIn = (testID, box = screen) =>
  box.queryAllByTestId(testID).map((row) => within(row).getAllByText(/./)[0].props.children);

export async function openProductForm() {
  await press('tab-stock');
  await tap(await screen.findByRole('button', { name: 'Add product' }));
}

export async function addProduct({ name, unit = 'pcs', gst = 0, price, ...optional }) {
  const { cost = '', qty = '', lowAt = '', hsn = '', category = '' } = optional;
  await openProductForm();
  await type('product-name', name);
  await press(`product-unit-${unit}`);
  await press(`product-gst-${gst}`);
  await type('product-sale-price', price);
  await type('product-purchase-price', cost);
  await type('product-opening', qty);
  await type('product-low-at', lowAt);
  await type('product-hsn', hsn);
  await type('product-category', category);
  await press('product-save');
  await untilGone('product-save');
}

export async function expectStock(name, text) {
  await press('tab-stock');
  const row = await rowOf('product-row', name);
  await waitFor(() => expect(within(row).getByTestId('product-qty')).toHaveTextContent(text));
}

export async function addToBill(name, qty) {
  await press('tab-bill');
  await tap(await rowOf('bill-product', name));
  if (qty === undefined) return;
  const field = within(await rowOf('bill-line', name)).getByTestId('line-qty');
  await act(async () => void fireEvent.changeText(field, qty));
}

/** Leaves the saved bill open. */
export async function saveBill() {
  await press('bill-save');
  await screen.findByTestId('invoice-total');
}

export async function sell(name, qty) {
  await addToBill(name, qty);
  await saveBill();
  await press('bill-done');
}

export async function cancelOpenBill() {
  await press('bill-cancel');
  await press('confirm-yes');
  await screen.findByTestId('bill-cancelled');
}

/** Another phone bills one of the shop's first product at each stamp. Gives the server's answer. */
export async function sellElsewhere(number, stamps) {
  await untilSynced();
  const api = await otherPhone(number);
  const { shop, products } = await api.pull();
  const counter = { shop, ...catalogueOf(products, []) };
  const lines = [{ productId: products[0].id, typedQty: '1' }];
  const bills = stamps.map((createdAt) => ({
    ...parseDraft({ ...emptyDraft(newId(), shop), lines }, counter).value,
    fy: financialYear(createdAt),
    status: 'active',
    createdAt,
    updatedAt: createdAt,
  }));
  return api.push({ bills });
}
