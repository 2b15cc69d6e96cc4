import { screen, waitFor } from '@testing-library/react-native';
import {
  goOffline,
  goOnline,
  launch,
  newNumber,
  openNewShop,
  otherPhone,
  phone,
  press,
  relay,
  restart,
  setUpShop,
  signIn,
  type,
  untilGone,
  untilSynced,
} from './support/app';
import { balances } from './support/records';
import { aCustomer, aShop } from '../../../backend/test/support/records';

const shopOnServer = async (number) => (await (await otherPhone(number)).pull()).shop;

async function reachSetup() {
  const number = newNumber();
  await launch();
  await signIn(number);
  return number;
}

async function fillInShop(gstin) {
  await type('shop-name', 'Gupta Kirana');
  await press('shop-state');
  await press('state-27');
  await type('shop-gstin', gstin);
}

describe('Shop Setup', () => {
  test('saves the profile, in the language picked on Welcome', async () => {
    const number = newNumber();
    await launch();
    await press('language-gu');
    await signIn(number);
    await type('shop-prefix', 'gk');
    await setUpShop({ name: ' ગુપ્તા  સ્ટોર ', gstin: '27 aapfu 0939 f1zv' });

    expect(await shopOnServer(number)).toMatchObject({
      name: 'ગુપ્તા સ્ટોર',
      stateCode: '27',
      gstin: '27AAPFU0939F1ZV',
      gstRegistered: true,
      invoicePrefix: 'GK',
      language: 'gu',
    });
  });

  test('names what is missing, and is still there after a restart', async () => {
    await reachSetup();
    await press('shop-save');
    await screen.findByText('Type the name');
    expect(screen.getByText('Choose your state')).toBeVisible();

    await restart();
    expect(screen.getByText('Set up your shop')).toBeVisible();
  });

  test('refuses the GSTIN of another state until the state is put right', async () => {
    await reachSetup();
    await fillInShop('24AAPFU0939F1ZV');
    await press('shop-save');
    await screen.findByText(/do not match the chosen state/);

    await press('shop-state');
    await press('state-24');
    await untilGone(/do not match the chosen state/);
  });

  test('asks once about a GSTIN with a wrong check character', async () => {
    const number = await reachSetup();
    await fillInShop('27AAPFU0939F1ZA');
    await press('shop-save');
    await screen.findByText('This GSTIN looks mistyped. Keep it?');
    await press('confirm-no');
    expect(screen.getByTestId('shop-gstin')).toHaveDisplayValue('27AAPFU0939F1ZA');
    await press('shop-save');
    await press('confirm-yes');

    await press('tab-settings');
    await press('shop-profile');
    await press('shop-save');
    await screen.findByText('Shop profile saved');
    expect(await shopOnServer(number)).toMatchObject({ gstin: '27AAPFU0939F1ZA' });
  });

  test.each(['தமிழ்', 'tamil', '33'])('finds a state in Tamil by "%s"', async (query) => {
    phone.languageCode = 'ta';
    await reachSetup();
    await press('shop-state');
    await type('picker-search', query);

    expect(screen.getAllByTestId(/^state-/)[0]).toHaveTextContent('தமிழ்நாடு33');
    expect(screen.queryByTestId('state-27')).toBeNull();
  });

  test('keeps the form when the answer is lost, and a second Save works', async () => {
    await reachSetup();
    await fillInShop('');
    relay.fault = () => 'loseReply';
    await press('shop-save');
    await screen.findByText(/Could not reach the server/);

    relay.fault = null;
    await press('shop-save');
    expect(await screen.findByTestId('tab-khata')).toBeVisible();
  });

  test('downloads the khata of a shop that another phone set up meanwhile', async () => {
    const other = await otherPhone(await reachSetup());
    await other.createShop(aShop());
    await other.push({ customers: [aCustomer({ name: 'Ramesh' })] });
    await setUpShop();
    await untilSynced();

    expect(balances()).toEqual({ Ramesh: 0 });
  });

  test('leads back to Welcome for someone who signed in with the wrong number', async () => {
    await reachSetup();
    await press('go-back');

    expect(await screen.findByTestId('phone-input')).toBeVisible();
  });
});

describe('Settings', () => {
  test('a profile edited offline shows at once and reaches the server later', async () => {
    const number = await openNewShop();
    await goOffline();
    await press('tab-settings');
    await press('shop-profile');
    expect(screen.getByTestId('shop-name')).toHaveDisplayValue('Gupta Kirana');
    await type('shop-name', 'Gupta & Sons');
    await press('shop-save');
    await screen.findByText('Shop profile saved');
    expect(screen.getByTestId('shop-profile')).toHaveTextContent(/Gupta & Sons/);

    await goOnline();
    await untilSynced();
    expect(await shopOnServer(number)).toMatchObject({ name: 'Gupta & Sons' });
  });

  test('a new language shows without a restart and becomes the shop’s', async () => {
    const number = await openNewShop();
    await press('tab-settings');
    await press('language-hi');
    await screen.findByText('दुकान की जानकारी');

    const other = await otherPhone(number);
    await waitFor(async () => expect((await other.pull()).shop.language).toBe('hi'), {
      interval: 250,
    });
  });

  test('alerts stay off over a restart, and come on only with permission', async () => {
    await openNewShop();
    await press('tab-settings');
    expect(screen.getByTestId('low-stock-alerts')).toBeChecked();
    await press('low-stock-alerts');
    await restart();
    await press('tab-settings');
    expect(screen.getByTestId('low-stock-alerts')).not.toBeChecked();

    phone.notificationsAllowed = false;
    await press('low-stock-alerts');
    await screen.findByText(/Allow notifications for this app/);
    expect(screen.getByTestId('low-stock-alerts')).not.toBeChecked();

    phone.notificationsAllowed = true;
    await press('low-stock-alerts');
    await waitFor(() => expect(screen.getByTestId('low-stock-alerts')).toBeChecked());
  });
});
