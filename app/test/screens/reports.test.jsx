import { dayInIndia, shiftDay, startOfDayStamp } from '@kirana/core/dates';
import { FlashList } from '@shopify/flash-list';
import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { openNewShop, press, restart, untilSynced } from './support/app';
import {
  addProduct,
  addToBill,
  cancelOpenBill,
  expectText,
  namesIn,
  saveBill,
  sell,
  sellElsewhere,
  SOAP,
  SUGAR,
} from './support/counter';

const daysAgo = (days) => shiftDay(dayInIndia(Date.now()), -days);
const expectBills = (count) =>
  waitFor(() => expect(screen.queryAllByTestId('bill-row').length).toBe(count));

/** A shop that sold one ₹118 soap at the first moment of each of these days. */
async function openShopThatSold(days) {
  const number = await openNewShop();
  await addProduct(SOAP);
  await sellElsewhere(
    number,
    days.map((ago) => startOfDayStamp(daysAgo(ago))),
  );
  await restart();
  await untilSynced();
}

test('a period without sales shows zeros and no margin, and then follows new sales', async () => {
  await openNewShop();
  await addProduct(SOAP);
  await press('tab-reports');
  await screen.findByText('No sales in these days');
  await expectText('report-profit', '₹0');
  await expectText('report-margin', '–');

  await sell('Soap');
  await press('tab-reports');
  await expectText('report-sales', '₹118');
});

test('best sellers and restocking leave out a cancelled bill', async () => {
  await openNewShop();
  await addProduct({ ...SOAP, lowAt: '9' });
  await addProduct({ ...SUGAR, lowAt: '9' });
  await sell('Soap', '2');
  await sell('Sugar', '3');
  await addToBill('Soap', '5');
  await saveBill();
  await cancelOpenBill();
  await press('bill-done');

  await press('tab-reports');
  await expectText('report-sales', '₹368');
  const chart = (testID) => namesIn('top-product', within(screen.getByTestId(testID)));
  expect(chart('top-by-quantity')).toEqual(['Sugar', 'Soap']);
  expect(chart('top-by-revenue')).toEqual(['Soap', 'Sugar']);
  await waitFor(() => expect(namesIn('restock-row')).toEqual(['Sugar', 'Soap']));
  expect(screen.getByText('Sells 3 kg a day')).toBeVisible();
});

test('each period holds its first day and not the day before', async () => {
  await openShopThatSold([0, 1, 6, 7, 29, 30]);
  await press('tab-reports');
  await expectText('report-sales', '₹118');
  await press('report-period-week');
  await expectText('report-sales', '₹354');
  await press('report-period-month');
  await expectText('report-sales', '₹590');

  await press('report-period-custom');
  await press('range-to');
  if (!screen.queryByTestId(`day-${daysAgo(1)}`)) await press('calendar-previousMonth');
  await press(`day-${daysAgo(1)}`);
  await expectText('report-sales', '₹236');
});

test('past bills are filtered by date and by status', async () => {
  await openShopThatSold([0, 3, 40]);
  await press('tab-bill');
  await press('bill-history');
  await expectBills(3);
  await press('history-period-week');
  await expectBills(2);
  await press('history-period-today');
  await expectBills(1);
  await press('bill-row');
  await cancelOpenBill();
  await press('bill-done');

  await press('history-status-active');
  await screen.findByText('No bills here');
  await press('history-period-all');
  await expectBills(2);
  await press('history-status-cancelled');
  await expectBills(1);
});

test('past bills are read a batch at a time, as the list reaches its end', async () => {
  await openShopThatSold(Array.from({ length: 45 }, (_, days) => days));
  await press('tab-bill');
  await press('bill-history');
  await screen.findAllByTestId('bill-row');
  const list = () => screen.UNSAFE_getAllByType(FlashList).at(-1);
  expect(list().props.data.length).toBe(40);
  await act(async () => void fireEvent(list(), 'endReached'));
  await waitFor(() => expect(list().props.data.length).toBe(45));
});
