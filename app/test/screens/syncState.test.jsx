import { screen, waitFor } from '@testing-library/react-native';
import { aCustomer, aShop } from '../../../backend/test/support/records';
import {
  goOffline,
  goOnline,
  launch,
  newNumber,
  otherPhone,
  phone,
  press,
  quit,
  relay,
  setAppState,
  signIn,
  untilGone,
  untilSynced,
} from './support/app';
import { balances, giveCredit } from './support/records';
import { shopWithRamesh, untilStatusIs } from './support/syncSteps';

test('being offline is calm: a count of what waits, and no banner', async () => {
  const { ramesh } = await shopWithRamesh();
  await untilStatusIs(/All saved · Last synced/);
  await goOffline();
  await giveCredit(ramesh, 500);
  await giveCredit(ramesh, 20);
  await press('sync-now');
  await untilStatusIs(/2 waiting · Offline · Last synced/);
  expect(screen.queryByTestId('sync-failed')).toBeNull();

  await goOnline();
  await untilStatusIs(/All saved/);
});

test('a failing server gets a banner, and Retry sends what was kept', async () => {
  const { number, ramesh } = await shopWithRamesh();
  // In the background no retry is scheduled, so only the button can clear the banner.
  await setAppState('background');
  relay.fault = () => ({ status: 503 });
  await giveCredit(ramesh, 500);
  await screen.findByText('Could not sync. Your entries are safe on this phone.');

  relay.fault = null;
  await press('sync-retry');
  await untilStatusIs(/All saved/);
  expect(screen.queryByTestId('sync-failed')).toBeNull();
  expect((await (await otherPhone(number)).pull()).ledgerEntries).toHaveLength(1);
});

test('returning to the app fetches what another phone wrote', async () => {
  const other = await otherPhone((await shopWithRamesh()).number);
  await setAppState('background');
  await other.push({ customers: [aCustomer({ name: 'Suresh' })] });
  await setAppState('active');

  await waitFor(() => expect(balances()).toEqual({ Ramesh: 0, Suresh: 0 }));
});

test('a first download shows its progress, and never passes for the whole khata', async () => {
  const number = newNumber();
  const other = await otherPhone(number);
  await other.createShop(aShop());
  for (let pushes = 0; pushes < 5; pushes += 1) {
    await other.push({ customers: Array.from({ length: 500 }, () => aCustomer()) });
  }
  relay.fault = ({ path }) => (path.includes('since=') ? 'hang' : undefined);
  await launch();
  await signIn(number);
  await press('tab-settings');
  await screen.findByText(/Downloading your khata: 2,000 so far/);
  await untilStatusIs(/Not complete/);

  await goOffline();
  await screen.findByText(/Connect to the internet to download the rest/);
  relay.cutConnections();
  relay.fault = null;
  await goOnline();
  await untilGone('sync-downloading');
  await untilStatusIs(/All saved/);
});

test('after AsyncStorage resets itself, everything comes back and the app says so', async () => {
  const { ramesh } = await shopWithRamesh();
  await giveCredit(ramesh, 300);
  await untilSynced();
  await goOffline();
  await giveCredit(ramesh, 500);
  await quit();
  phone.values.clear();
  await launch();
  await press('tab-settings');
  await screen.findByText(/This phone's storage was damaged/);
  await screen.findByText(/Balances are not complete/);

  await goOnline();
  await untilSynced();
  expect(balances()).toEqual({ Ramesh: 800 });
  await press('sync-dismiss');
  await untilGone('sync-restored');
});
