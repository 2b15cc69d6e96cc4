import { screen, waitFor } from '@testing-library/react-native';
import {
  openNewShop,
  otherPhone,
  phone,
  press,
  relay,
  restart,
  launch,
  newNumber,
  signIn,
  type,
  untilGone,
} from './support/app';
import { aCustomer, anEntry, aShop, many } from '../../../backend/test/support/records';
import { expectText, rowOf } from './support/counter';
import {
  addCustomer,
  chooseFromMenu,
  enter,
  expectCustomers,
  openCustomer,
  pressInRow,
  saveEntry,
  typeSum,
} from './support/khata';

async function openThreeCustomers() {
  await openNewShop();
  await addCustomer('Anu', { opening: '100', phone: '9988776655' });
  await addCustomer('Bala', { opening: '900' });
  await addCustomer('Chitra');
  await expectCustomers(['Bala', 'Anu', 'Chitra']);
}

test('a save leaves the rows where they are, until the owner comes back to the list', async () => {
  await openThreeCustomers();
  await pressInRow('Chitra', 'row-gave');
  await typeSum('5000');
  await saveEntry();
  await expectText('total-receivable', '₹6,000');
  await expectCustomers(['Bala', 'Anu', 'Chitra']);

  await press('tab-stock');
  await press('tab-khata');
  await expectCustomers(['Chitra', 'Bala', 'Anu']);
});

test('the order and filter are remembered, and a search looks past the filter', async () => {
  await openThreeCustomers();
  await press('khata-view');
  await press('sort-name');
  await press('filter-owes');
  await press('view-done');
  await restart();
  await expectCustomers(['Anu', 'Bala']);

  await type('khata-search', 'chitra');
  await expectCustomers(['Chitra']);
  await type('khata-search', '7766');
  await expectCustomers(['Anu']);

  // A new customer whom the filter would hide is shown.
  await addCustomer('Dev');
  await expectCustomers(['Anu', 'Bala', 'Chitra', 'Dev']);
});

test('a search that finds nobody offers to add that name', async () => {
  await openNewShop();
  await type('khata-search', 'Zubin');
  await press('add-typed');
  await press('customer-save');
  await expectCustomers(['Zubin']);
});

test('copying from paper counts as it goes, points to a repeat, and adds up behind the total', async () => {
  await openNewShop();
  await press('add-customer');
  await type('customer-name', 'Anu');
  await type('customer-opening', '₹1,200');
  await press('customer-save-another');
  await expectText('added-so-far', /1 customer added · Owes ₹1,200/);
  expect(screen.getByTestId('customer-name')).toHaveDisplayValue('');

  await type('customer-name', 'anu');
  await expectText('customer-repeat', /Anu is already in the khata/);
  await type('customer-opening', '12,5');
  await press('customer-save-another');
  expect(await screen.findByText(/The comma is out of place/)).toBeOnTheScreen();
  await type('customer-opening', '50');
  await press('opening-payment');
  await press('customer-save-another');
  await expectText('added-so-far', /2 customers added · Owes ₹1,200 · Advance ₹50/);

  await press('customer-save');
  await untilGone('customer-save');
  await press('open-dues');
  await expectText('dues-receivable', '₹1,200');
  await expectText('dues-advances', '₹50');
  await expectText('dues-age-0', '₹1,200');
});

test('a customer is edited, is deleted only when settled, and comes back with Undo', async () => {
  await openNewShop();
  await addCustomer('Anu', { opening: '100' });
  await openCustomer('Anu');
  await chooseFromMenu('edit-customer');
  await type('customer-name', 'Anu Nair');
  await press('customer-save');
  await untilGone('customer-save');
  await chooseFromMenu('delete-customer');
  await expectText('toast', /balance is not ₹0/);

  await enter('got-payment', '100');
  await chooseFromMenu('delete-customer');
  await screen.findByText('No customers yet — add your first');
  await press('undo');
  await expectCustomers(['Anu Nair']);
});

test('the khata is shared as a CSV', async () => {
  await openNewShop();
  await addCustomer('Anu', { opening: '100' });
  await press('khata-menu');
  await press('export-khata');
  await waitFor(() =>
    expect(phone.sharedFiles.map(({ uri }) => uri)).toEqual([expect.stringMatching(/\.csv$/)]),
  );
});

test('a half-done download is marked and offers nothing that needs a true balance', async () => {
  const number = newNumber();
  const api = await otherPhone(number);
  const anu = aCustomer({ name: 'Anu' });
  await api.createShop(aShop({ language: 'en' }));
  await api.push({ customers: [anu], ledgerEntries: [anEntry(anu)] });
  // More than one pull holds, so the download needs a second page.
  const bala = aCustomer({ name: 'Bala' });
  for (let push = 0; push < 5; push += 1) {
    await api.push({ customers: [bala], ledgerEntries: many(450, () => anEntry(bala)) });
  }
  relay.fault = ({ path }) => (path.includes('since=') ? { status: 503 } : undefined);
  await launch();
  await signIn(number);

  expect(await rowOf('customer-row', 'Anu')).toHaveTextContent(/Owes ₹500 \(incomplete\)/);
  await openCustomer('Anu');
  expect(screen.getByTestId('remind')).toBeDisabled();
  expect(screen.getByTestId('statement')).toBeDisabled();
  await press('got-payment');
  expect(screen.queryByTestId('full-balance')).not.toBeOnTheScreen();
  await typeSum('200');
  await saveEntry();
  await expectText('customer-balance', 'Owes ₹300 (incomplete)');

  relay.fault = null;
  await press('sync-retry');
  await expectText('customer-balance', 'Owes ₹300');
});
