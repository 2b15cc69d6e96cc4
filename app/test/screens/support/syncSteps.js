import { screen, waitFor } from '@testing-library/react-native';
import { openNewShop, press, untilSynced } from './app';
import { saveCustomer } from './records';

/** Waits for the sync line of the Settings tab. */
export const untilStatusIs = (text) =>
  waitFor(() => expect(screen.getByTestId('sync-now')).toHaveTextContent(text));

/** A synced shop with Ramesh in it, on the Settings tab. */
export async function shopWithRamesh() {
  const number = await openNewShop();
  const ramesh = await saveCustomer('Ramesh');
  await untilSynced();
  await press('tab-settings');
  return { number, ramesh };
}
