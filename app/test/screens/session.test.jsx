import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import { Directory, File, Paths } from 'expo-file-system';
import { shareText } from '../../src/services/documents/shareText';
import {
  goOffline,
  goOnline,
  launch,
  newNumber,
  openNewShop,
  otherPhone,
  phone,
  press,
  quit,
  relay,
  restart,
  setUpShop,
  signIn,
  type,
  untilSynced,
} from './support/app';
import { balances, giveCredit, saveCustomer } from './support/records';

const textsIn = (folder) =>
  folder.list().flatMap((child) => (child instanceof File ? child.textSync() : textsIn(child)));

const everythingOnPhone = () =>
  [
    ...phone.values,
    ...phone.secrets,
    ...textsIn(new Directory(Paths.document)),
    ...textsIn(new Directory(Paths.cache)),
  ].join();

/** A shop in which Ramesh owes ₹500 that the server has not heard of. The phone is left offline. */
async function shopWithUnsentCredit() {
  const number = await openNewShop();
  const ramesh = await saveCustomer('Ramesh');
  await untilSynced();
  await goOffline();
  await giveCredit(ramesh, 500);
  return number;
}

async function signOut() {
  await press('tab-settings');
  await press('sign-out');
  await press('confirm-yes');
  await screen.findByTestId('phone-input');
}

async function askToDelete(word) {
  await press('tab-settings');
  await press('delete-account');
  await type('delete-word', word);
  await press('delete-confirm');
}

const amountsOnServer = async (api) =>
  (await api.pull()).ledgerEntries.map(({ amountPaise }) => amountPaise);

test('a restart with no network goes straight to the khata', async () => {
  await shopWithUnsentCredit();
  await restart();

  expect(await screen.findByTestId('customer-row')).toHaveTextContent(/Ramesh.*₹500/);
});

test('a 401 leads to Welcome, and the same number carries on with its queue', async () => {
  const number = await shopWithUnsentCredit();
  const other = await otherPhone(number);
  await other.signOut({ others: true });
  await goOnline();
  await screen.findByText('Please sign in again. Your khata is safe on this phone.');
  expect(await amountsOnServer(other)).toEqual([]);

  await signIn(number);
  await screen.findByTestId('tab-khata');
  expect(balances()).toEqual({ Ramesh: 500 });
  await untilSynced();
  expect(await amountsOnServer(other)).toEqual([50000]);
});

test('signing out warns of unsent changes, which another number neither sees nor sends', async () => {
  const number = await shopWithUnsentCredit();
  await press('tab-settings');
  await press('sign-out');
  expect(screen.getByText(/Changes not sent yet: 1\./)).toBeVisible();
  await press('confirm-yes');
  await screen.findByTestId('phone-input');
  expect(phone.secrets.size).toBe(0);

  const neighbour = newNumber();
  await goOnline();
  await signIn(neighbour);
  await setUpShop({ name: 'Next Door' });
  await untilSynced();
  expect(screen.getByText('No customers yet — add your first')).toBeVisible();
  expect(await amountsOnServer(await otherPhone(neighbour))).toEqual([]);

  await signOut();
  await signIn(number);
  await untilSynced();
  expect(balances()).toEqual({ Ramesh: 500 });
  expect(await amountsOnServer(await otherPhone(number))).toEqual([50000]);
});

test('signing out other phones stops them and not this one', async () => {
  const lostPhone = await otherPhone(await openNewShop());
  await press('tab-settings');
  await press('sign-out-others');
  await press('confirm-yes');
  await screen.findByText('Other phones are signed out');

  await expect(lostPhone.pull()).rejects.toMatchObject({ code: 'signed_out' });
  await saveCustomer('Ramesh');
  await untilSynced();
});

test('storage that cannot be read at start says so, and Retry opens the khata', async () => {
  await shopWithUnsentCredit();
  await quit();
  const failures = ['getItem', 'multiGet', 'getAllKeys'].map((read) =>
    jest.spyOn(AsyncStorage, read).mockRejectedValue(new Error('database is locked')),
  );
  await launch();
  expect(screen.getByText('The app could not open')).toBeVisible();

  failures.forEach((failure) => failure.mockRestore());
  await press('app-retry');
  await screen.findByTestId('tab-khata');
  expect(balances()).toEqual({ Ramesh: 500 });
});

describe('deleting the account', () => {
  test('acceptance 12: returns to Welcome, and signing in again shows Shop Setup', async () => {
    const number = await openNewShop();
    await press('add-customer');
    await type('customer-name', 'Ramesh');
    await press('customer-save');
    await screen.findByTestId('customer-row');
    await untilSynced();
    await shareText({ text: 'Ramesh,500', fileName: 'khata.csv', mimeType: 'text/csv' });
    await askToDelete('DELETE');

    expect(await screen.findByTestId('phone-input')).toHaveDisplayValue('');
    expect(everythingOnPhone()).not.toMatch(new RegExp(`Ramesh|Gupta|${number}`));
    await signIn(number);
    expect(await screen.findByText('Set up your shop')).toBeVisible();
    await setUpShop();
    await untilSynced();
    expect(screen.getByText('No customers yet — add your first')).toBeVisible();
  });

  test('needs the word and a connection, and until then removes nothing', async () => {
    await shopWithUnsentCredit();
    await askToDelete('DELET');
    await screen.findByText('Type DELETE in English letters');
    await type('delete-word', 'DELETE');
    await press('delete-confirm');
    await screen.findByText(/Could not reach the server/);

    await restart();
    expect(balances()).toEqual({ Ramesh: 500 });
  });

  test('is finished by a second try when the first answer is lost', async () => {
    await openNewShop();
    await untilSynced();
    relay.fault = ({ method }) => (method === 'DELETE' ? 'loseReply' : 'drop');
    await askToDelete('DELETE');
    await screen.findByText(/Could not reach the server/);

    relay.fault = ({ method }) => (method === 'DELETE' ? undefined : 'drop');
    await press('delete-confirm');
    expect(await screen.findByText(/The account was deleted/)).toBeVisible();
  });

  test('on another phone clears this one too', async () => {
    const other = await otherPhone(await shopWithUnsentCredit());
    expect(everythingOnPhone()).toContain('Ramesh');
    await other.deleteAccount();
    await goOnline();

    await screen.findByText(/The account was deleted/);
    expect(everythingOnPhone()).not.toMatch(/Ramesh|Gupta/);
  });

  test('resumes, without the network, after the app stops halfway', async () => {
    await openNewShop();
    await saveCustomer('Ramesh');
    await untilSynced();
    const removal = jest.spyOn(AsyncStorage, 'multiRemove').mockRejectedValue(new Error('killed'));
    await askToDelete('DELETE');
    await screen.findByText('The app could not open');
    expect(everythingOnPhone()).toContain('Ramesh');

    removal.mockRestore();
    await goOffline();
    await restart();
    expect(screen.getByTestId('phone-input')).toBeVisible();
    expect(everythingOnPhone()).not.toMatch(/Ramesh|Gupta/);
  });
});
