import { dayInIndia } from '@kirana/core/dates';
import { newId } from '@kirana/core/ids';
import { act } from '@testing-library/react-native';
import { currentBook, useBookStore } from '../../../src/stores/bookStore';

// Short ways to some data, for tests that are not about the screens that make it.

export async function saveCustomer(name) {
  const id = newId();
  await act(() => currentBook().saveCustomer({ id, name, phone: null }));
  return id;
}

export async function giveCredit(customerId, rupees) {
  const entry = { id: newId(), customerId, type: 'credit', amountPaise: rupees * 100, note: null };
  await act(() => currentBook().addEntry({ ...entry, date: dayInIndia(Date.now()) }));
}

/** Each customer's balance in rupees, by name. */
export const balances = () =>
  Object.fromEntries(
    useBookStore.getState().customers.map(({ name, balancePaise }) => [name, balancePaise / 100]),
  );
