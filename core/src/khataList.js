import { compareText, isListed, standingOf } from './ledger.js';

const lastTouched = (customer) => customer.lastEntry?.createdAt ?? customer.createdAt;
const byBalance = (a, b) => b.balancePaise - a.balancePaise;
const byName = (a, b) => compareText(a.name.toLowerCase(), b.name.toLowerCase());
const NEVER = '9999-12-31';

const ORDERS = {
  balance: byBalance,
  recent: (a, b) => compareText(lastTouched(b), lastTouched(a)),
  name: byName,
  oldestDue: (a, b) => compareText(a.dueSince ?? NEVER, b.dueSince ?? NEVER) || byBalance(a, b),
};

export const KHATA_SORTS = Object.keys(ORDERS);
export const KHATA_FILTERS = ['all', 'owes', 'advance', 'settled'];
export const DEFAULT_KHATA_VIEW = { sort: 'balance', filter: 'all' };

export const passesFilter = (customer, filter) =>
  filter === 'all' || standingOf(customer.balancePaise) === filter;

/** The customers that a view shows, in its order. */
export const arrangeCustomers = (customers, { sort, filter }) =>
  customers
    .filter((customer) => isListed(customer) && passesFilter(customer, filter))
    .sort((a, b) => ORDERS[sort](a, b) || byName(a, b));

/**
 * Today's customers in the order of the rows `shown`, so that no row moves or leaves under a finger
 * when a balance changes. Those who have newly come into the view follow the rest.
 */
export function holdPlaces(shown, customers, view) {
  const unplaced = new Map();
  for (const customer of customers) unplaced.set(customer.id, customer);
  const held = [];
  for (const { id } of shown) {
    const customer = unplaced.get(id);
    unplaced.delete(id);
    if (customer && isListed(customer)) held.push(customer);
  }
  return held.concat(arrangeCustomers([...unplaced.values()], view));
}
