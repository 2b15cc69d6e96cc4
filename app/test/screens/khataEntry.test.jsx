import { dayInIndia, shiftDay } from '@kirana/core/dates';
import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { impactAsync } from 'expo-haptics';
import { DeviceEventEmitter, Platform } from 'react-native';
import {
  goOffline,
  goOnline,
  openNewShop,
  otherPhone,
  phone,
  press,
  restart,
  type,
  untilGone,
  untilSynced,
} from './support/app';
import { expectText, rowOf } from './support/counter';
import {
  addCustomer,
  enter,
  expectRunningBalances,
  openCustomer,
  pressInRow,
  saveEntry,
  typeSum,
} from './support/khata';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(async () => {}),
}));

const RAMESH = 'Ramesh Traders';

async function openRamesh(fields) {
  const number = await openNewShop();
  await addCustomer(RAMESH, fields);
  await openCustomer(RAMESH);
  return number;
}

async function entriesOnServer(number) {
  await untilSynced();
  return (await (await otherPhone(number)).pull()).ledgerEntries;
}

test('acceptance 2: a new customer is listed with a balance of ₹0', async () => {
  await openNewShop();
  expect(await screen.findByText('No customers yet — add your first')).toBeOnTheScreen();
  await addCustomer(RAMESH);
  expect(await rowOf('customer-row', RAMESH)).toHaveTextContent(/Settled ₹0/);
  expect(screen.getAllByTestId('customer-row')).toHaveLength(1);
});

test('acceptance 3: ₹500 credit and ₹200 payment leave ₹300 owed, with running balances', async () => {
  const number = await openRamesh();
  await goOffline();
  await enter('gave-credit', '500');
  await enter('got-payment', '200');
  await expectText('customer-balance', 'Owes ₹300');
  await expectRunningBalances(['Owes ₹300', 'Owes ₹500']);
  expect(screen.getAllByTestId('entry-unsent')).toHaveLength(2);

  await restart();
  await expectText('total-receivable', '₹300');
  await goOnline();
  expect((await entriesOnServer(number)).map((entry) => entry.amountPaise).sort()).toEqual([
    20000, 50000,
  ]);
});

test('from the list, the sheet names the customer and shows where the sum leaves them', async () => {
  const number = await openNewShop();
  await addCustomer(RAMESH, { phone: '+91 98765 43210', opening: '1,000' });
  await type('khata-search', 'रमेश');
  await pressInRow(RAMESH, 'row-gave');
  const sheet = within(await screen.findByTestId('entry-sheet'));
  expect(sheet.getByText('Ramesh Traders · ••3210')).toBeOnTheScreen();
  expect(sheet.getByText(/^Last: Gave ₹1,000, today \d+:\d\d [ap]m$/)).toBeOnTheScreen();

  await typeSum('2.5×41+30');
  await expectText('entry-amount', '₹132.50');
  await expectText('balance-after', 'Owes ₹1,132.50');
  await press('whole-rupee');
  await press('date-yesterday');
  await saveEntry();

  expect(screen.getByTestId('khata-search')).toHaveDisplayValue('');
  await expectText('toast', /Ramesh Traders: Gave ₹133 · Owes ₹1,133/);
  expect(await entriesOnServer(number)).toContainEqual(
    expect.objectContaining({
      amountPaise: 13300,
      note: '2.5×41+30',
      date: shiftDay(dayInIndia(Date.now()), -1),
    }),
  );
});

test('a double tap on Save makes one entry, and Undo takes it back', async () => {
  await openRamesh();
  await press('gave-credit');
  await typeSum('75');
  const save = screen.getByTestId('entry-save');
  await act(async () => {
    fireEvent.press(save);
    fireEvent.press(save);
  });
  await expectRunningBalances(['Owes ₹75']);

  await press('undo');
  await expectRunningBalances([]);
  await expectText('customer-balance', 'Settled ₹0');
  await press('redo');
  await expectRunningBalances(['Owes ₹75']);
});

test('the full balance settles a customer in one chip, with a haptic tick', async () => {
  await openRamesh({ opening: '340.50' });
  await press('got-payment');
  await press('full-balance');
  await saveEntry();
  await expectText('customer-balance', 'Settled ₹0');
  expect(impactAsync).toHaveBeenCalled();
});

test('a failed write keeps the sheet and the amount, says why, and can be tried again', async () => {
  await openRamesh();
  await untilSynced();
  await press('gave-credit');
  await typeSum('500');
  phone.storageFull = true;
  await press('entry-save');
  await expectText('error-notice', /storage is full/);
  await expectText('entry-amount', '₹500');

  phone.storageFull = false;
  await saveEntry();
  await expectRunningBalances(['Owes ₹500']);
});

test('an amount or note past a limit is named, and closing asks before losing it', async () => {
  await openRamesh();
  await press('gave-credit');
  await typeSum('10−25');
  await press('entry-save');
  expect(await screen.findByText('The amount cannot be less than zero')).toBeOnTheScreen();
  await typeSum('+20');
  await type('entry-note', 'x'.repeat(201));
  await press('entry-save');
  expect(await screen.findByText('A note can have at most 200 characters')).toBeOnTheScreen();

  await press('sheet-close');
  await press('confirm-no');
  await expectText('entry-amount', '₹5');
  await press('sheet-close');
  await press('confirm-yes');
  await untilGone('entry-sheet');
  await expectText('customer-balance', 'Settled ₹0');
});

test('a hardware keyboard types the sum and saves it', async () => {
  await openRamesh();
  await press('gave-credit');
  const keyboard = await screen.findByTestId('hardware-keys', { includeHiddenElements: true });
  for (const text of ['1', '12*39', '12×3'])
    await act(async () => void fireEvent.changeText(keyboard, text));
  // A busy phone delivers several keys with no render between them.
  await act(async () => ['12×3+', '12×3+4', '12×3+45'].forEach(keyboard.props.onChangeText));
  await act(async () => void fireEvent(keyboard, 'submitEditing'));
  await expectRunningBalances(['Owes ₹81']);
});

test('the keypad makes way for the note’s keyboard, and Save stays', async () => {
  await openRamesh();
  await press('gave-credit');
  await typeSum('40');
  await act(async () => {
    fireEvent(screen.getByTestId('entry-note'), 'focus');
    const endCoordinates = { screenX: 0, screenY: 400, width: 360, height: 300 };
    DeviceEventEmitter.emit(Platform.OS === 'ios' ? 'keyboardWillShow' : 'keyboardDidShow', {
      endCoordinates,
    });
  });
  await untilGone('key-1');
  await type('entry-note', 'Milk');
  await saveEntry();
  expect(await rowOf('entry-row', 'Milk')).toHaveTextContent(/Gave ₹40/);
});
