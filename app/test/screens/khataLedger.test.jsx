import { dayInIndia, monthRange } from '@kirana/core/dates';
import { revisionOf } from '@kirana/core/entries';
import { newId } from '@kirana/core/ids';
import { screen, waitFor, within } from '@testing-library/react-native';
import { Linking } from 'react-native';
import {
  openNewShop,
  otherPhone,
  phone,
  press,
  setAppState,
  type,
  untilGone,
  untilSynced,
} from './support/app';
import { expectText, rowOf, tap } from './support/counter';
import {
  addCustomer,
  chooseFromMenu,
  enter,
  expectRunningBalances,
  openCustomer,
  openEntry,
  saveEntry,
  typeSum,
} from './support/khata';

const lastMonth = () => monthRange(dayInIndia(Date.now()), -1);

/** Anu's page, after ₹500 credit and ₹200 payment. */
async function openAnu(others = []) {
  const number = await openNewShop();
  for (const name of ['Anu', ...others]) await addCustomer(name);
  await openCustomer('Anu');
  await enter('gave-credit', '500');
  await enter('got-payment', '200');
  return number;
}

async function redateToLastMonth(text) {
  await openEntry(text);
  await press('date-other');
  await press('calendar-previousMonth');
  await press(`day-${lastMonth().from}`);
  await saveEntry();
}

test('an edit moves later balances, says what it was, and can be undone', async () => {
  await openAnu();
  await openEntry('Gave ₹500');
  await typeSum('450');
  await expectText('balance-after', 'Owes ₹250');
  await saveEntry();
  await expectRunningBalances(['Owes ₹250', 'Owes ₹450']);
  await expectText('entry-edited', /Edited · was Gave ₹500/);

  await press('undo');
  await expectRunningBalances(['Owes ₹300', 'Owes ₹500']);
  await openEntry('Gave ₹500');
  const versions = await screen.findAllByTestId('entry-version');
  expect(versions).toHaveLength(3);
  expect(versions[1]).toHaveTextContent(/Gave ₹450.*Edited · today/);
  expect(versions[2]).toHaveTextContent(/Gave ₹500.*Written · today/);
});

test('a changed kind or date takes effect at once', async () => {
  await openAnu();
  await redateToLastMonth('Got ₹200');
  await expectRunningBalances(['Owes ₹300', 'Advance ₹200']);

  await openEntry('Got ₹200');
  await press('entry-type-credit');
  await saveEntry();
  await expectRunningBalances(['Owes ₹700', 'Owes ₹200']);
  await expectText('due-since', /^Due since 1 \w{3}.* · \d+ days$/);
});

test('a deleted entry can be shown and restored', async () => {
  await openAnu();
  await openEntry('Gave ₹500');
  await press('entry-delete');
  await expectRunningBalances(['Advance ₹200']);

  await chooseFromMenu('toggle-deleted');
  await openEntry('Deleted');
  await press('entry-restore');
  await expectRunningBalances(['Owes ₹300', 'Owes ₹500']);
});

test('an entry moves to another customer, and back with Undo', async () => {
  await openAnu(['Bala']);
  await openEntry('Gave ₹500');
  await press('entry-move');
  await tap(await rowOf('picker-row', 'Bala'));
  await expectRunningBalances(['Advance ₹200']);
  await expectText('toast', /Bala: Entry moved here · Owes ₹500/);

  await press('undo');
  await expectRunningBalances(['Owes ₹300', 'Owes ₹500']);
  await expectText('entry-moved', /Was once moved to Bala/);
  await press('go-back');
  expect(await rowOf('customer-row', 'Bala')).toHaveTextContent(/Settled ₹0/);
});

test('a moved entry says where it went and came from, and cannot be restored twice over', async () => {
  await openAnu(['Bala']);
  await openEntry('Gave ₹500');
  await press('entry-move');
  await tap(await rowOf('picker-row', 'Bala'));
  await untilGone('entry-sheet');
  await chooseFromMenu('toggle-deleted');
  await openEntry('Moved to Bala');
  await expectText('entry-held', /now stands with Bala/);
  expect(screen.queryByTestId('entry-restore')).not.toBeOnTheScreen();

  await press('sheet-close');
  await press('go-back');
  await openCustomer('Bala');
  await expectText('entry-moved', /Moved from Anu/);
});

test('an open edit takes up another phone’s correction instead of overwriting it', async () => {
  const number = await openAnu();
  await untilSynced();
  await openEntry('Gave ₹500');
  await type('entry-note', 'Rice');
  const api = await otherPhone(number);
  const credit = (await api.pull()).ledgerEntries.find((entry) => entry.type === 'credit');
  await api.push({
    ledgerEntries: [
      revisionOf(credit, { id: newId(), changes: { amountPaise: 250_00 } }, Date.now()),
    ],
  });
  await setAppState('background');
  await setAppState('active');
  await expectText('entry-amount', '₹250');
  await saveEntry();
  expect(await rowOf('entry-row', 'Rice')).toHaveTextContent(/Gave ₹250/);
});

test('Remind asks for a missing number, opens WhatsApp or SMS, and notes when', async () => {
  Linking.openURL.mockResolvedValue(true);
  await openAnu();
  const message =
    'Namaste Anu. Your balance at Gupta Kirana is ₹300. Please pay when it is convenient. Thank you.';
  await press('remind');
  await press('remind-whatsapp');
  expect(await screen.findByText('Type the mobile number')).toBeOnTheScreen();
  await type('customer-phone', '099887 76655');
  await press('remind-whatsapp');
  await expectText('reminded-at', /^Reminder opened today/);
  const link = new URL(Linking.openURL.mock.lastCall[0]);
  expect([link.origin + link.pathname, link.searchParams.get('text')]).toEqual([
    'https://wa.me/919988776655',
    message,
  ]);

  await press('remind');
  await press('remind-sms');
  await untilGone('remind-sms');
  expect(JSON.stringify(phone.textMessages)).toContain(message);

  await press('call-customer');
  expect(Linking.openURL).toHaveBeenLastCalledWith('tel:+919988776655');
});

test('a statement shows its period and is shared as a PDF', async () => {
  await openAnu();
  await redateToLastMonth('Gave ₹500');
  await press('statement');
  await expectText('statement-opening', 'Owes ₹500.00');
  await expectText('statement-closing', 'Owes ₹300.00');
  expect(within(screen.getByTestId('statement-row')).getByText('Got ₹200.00')).toBeOnTheScreen();

  await press('statement-period-lastMonth');
  await expectText('statement-opening', 'Settled ₹0.00');
  await expectText('statement-closing', 'Owes ₹500.00');
  await press('statement-share');
  await waitFor(() => expect(phone.sharedFiles).toHaveLength(1));
  expect(String(phone.printedHtml)).toMatch(/Anu[^]*₹500\.00/);
});
