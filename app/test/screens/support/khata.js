// Steps in the khata, through the real screens.
import { screen, waitFor, within } from '@testing-library/react-native';
import { press, type, untilGone } from './app';
import { rowOf, tap } from './counter';

const KEY_NAMES = { '.': 'dot', '+': 'plus', '−': 'minus', '×': 'times' };

export async function addCustomer(name, { phone = '', opening = '' } = {}) {
  await press('add-customer');
  await type('customer-name', name);
  await type('customer-phone', phone);
  await type('customer-opening', opening);
  await press('customer-save');
  await untilGone('customer-save');
}

export async function openCustomer(name) {
  await tap(await rowOf('customer-row', name));
  await screen.findByTestId('customer-balance');
}

export const pressInRow = async (name, testID) =>
  tap(within(await rowOf('customer-row', name)).getByTestId(testID));

export async function typeSum(sum) {
  for (const key of sum) await press(`key-${KEY_NAMES[key] ?? key}`);
}

export async function saveEntry() {
  await press('entry-save');
  await untilGone('entry-sheet');
}

/** On a customer's page: `opener` is 'gave-credit' or 'got-payment'. */
export async function enter(opener, sum) {
  await press(opener);
  await typeSum(sum);
  await saveEntry();
}

export const openEntry = async (text) => tap(await rowOf('entry-row', text));

export async function chooseFromMenu(testID) {
  await press('customer-menu');
  await press(testID);
}

// A recycling list keeps its cells in any order; each knows its index.
function indexInList(node) {
  return node.props.index ?? indexInList(node.parent);
}

const inListOrder = (testID) =>
  screen.queryAllByTestId(testID).sort((a, b) => indexInList(a) - indexInList(b));

export const expectRunningBalances = (expected) =>
  waitFor(() =>
    expect(inListOrder('running-balance').map((text) => text.props.children)).toEqual(expected),
  );

export const expectCustomers = (names) =>
  waitFor(() =>
    expect(
      inListOrder('customer-row').map((row) => within(row).getAllByText(/./)[0].props.children),
    ).toEqual(names),
  );
