import { screen, waitFor } from '@testing-library/react-native';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { openNewShop, phone, press, restart, type, untilGone } from './support/app';
import {
  addProduct,
  expectStock,
  expectText,
  namesIn,
  openProductForm,
  sell,
  SOAP,
  SUGAR,
  tap,
} from './support/counter';

const expectListed = (names) => waitFor(() => expect(namesIn('product-row').sort()).toEqual(names));

/** Alerts go out in turn, so once this last product's has, no earlier one is still to come. */
async function alertsUpTo(name) {
  await sell(name);
  await waitFor(() => expect(phone.notifications.at(-1)?.title).toMatch(name));
  return phone.notifications.map(({ title }) => title.split(' ')[0]);
}

async function openShopLowOnSoapAndSugar() {
  await openNewShop();
  await addProduct({ ...SOAP, lowAt: '20' });
  await addProduct({ ...SUGAR, lowAt: '20' });
}

test('a wrong product is answered beside its fields, and leaving asks before losing it', async () => {
  await openNewShop();
  await openProductForm();
  await type('product-sale-price', '12,5');
  await type('product-opening', '2.5');
  await type('product-hsn', '17');
  await press('product-save');
  for (const message of [
    /Type the name/,
    /comma is out of place/,
    /whole number/,
    /4 to 8 digits/,
  ]) {
    expect(await screen.findByText(message)).toBeVisible();
  }
  await press('product-unit-kg');
  await untilGone(/whole number/);

  await press('go-back');
  await press('confirm-no');
  expect(screen.getByTestId('product-sale-price')).toHaveDisplayValue('12,5');
  await press('go-back');
  await press('confirm-yes');
  await screen.findByText('No products yet');
});

test('stock is searched across scripts and filtered by category', async () => {
  await openNewShop();
  await addProduct({ name: 'हल्दी', price: '20', category: 'Masala' });
  await addProduct({ name: 'Jeera', price: '30', category: 'masala' });
  await addProduct(SOAP);

  await tap(await screen.findByRole('radio', { name: 'Masala' }));
  await expectListed(['Jeera', 'हल्दी']);
  expect(screen.getAllByRole('radio')).toHaveLength(2);
  await type('stock-search', 'haldi');
  await expectListed(['हल्दी']);

  await type('stock-search', 'Hing');
  await press('stock-add-missing');
  expect(await screen.findByTestId('product-name')).toHaveDisplayValue('Hing');
});

test('a product is restocked, recounted and deleted', async () => {
  await openNewShop();
  await addProduct(SUGAR);
  await press('row-restock');
  await type('stock-quantity', '0');
  await press('stock-save');
  await screen.findByText('The quantity must be more than 0');
  await type('stock-quantity', '25.5');
  await press('stock-save');
  await untilGone('stock-save');
  await expectStock('Sugar', '35.5 kg');

  await press('product-row');
  await press('correct-count');
  await type('stock-quantity', '30');
  await press('stock-save');
  await expectText('stock-count', '30 kg');

  await press('product-delete');
  await press('confirm-yes');
  await screen.findByText('No products yet');
});

test('a low product alerts once a day, also across a restart', async () => {
  await openShopLowOnSoapAndSugar();
  await alertsUpTo('Soap');
  await restart();
  await sell('Soap');
  expect(await alertsUpTo('Sugar')).toEqual(['Soap', 'Sugar']);

  const trigger = Platform.OS === 'android' ? { channelId: 'low-stock' } : null;
  expect(Notifications.scheduleNotificationAsync).toHaveBeenLastCalledWith(
    expect.objectContaining({ trigger }),
  );
});

test('without permission there is no alert, and the badge still shows', async () => {
  phone.notificationsAllowed = false;
  await openShopLowOnSoapAndSugar();
  await sell('Soap');
  await waitFor(() => expect(Notifications.requestPermissionsAsync).toHaveBeenCalled());
  await expectStock('Soap', '9 pcs');
  expect(screen.getAllByText('Low stock')).toHaveLength(2);

  phone.notificationsAllowed = true;
  expect(await alertsUpTo('Sugar')).toEqual(['Sugar']);
});

test('there is no alert while they are switched off in Settings', async () => {
  await openShopLowOnSoapAndSugar();
  const switchAlerts = async (checked) => {
    await press('tab-settings');
    await tap(await screen.findByRole('switch'));
    await screen.findByRole('switch', { checked });
  };
  await switchAlerts(false);
  await sell('Soap');
  await switchAlerts(true);
  expect(await alertsUpTo('Sugar')).toEqual(['Sugar']);
});
