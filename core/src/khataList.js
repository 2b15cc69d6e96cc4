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

const passes = (customer, filter) =>
  filter === 'all' || standingOf(customer.balancePaise) === filter;

/** The customers that a view shows, in its order. */
export const arrangeCustomers = (customers, { sort, filter }) =>
  customers
    .filter((customer) => isListed(customer) && passes(customer, filter))
    .sort((a, b) => ORDERS[sort](a, b) || byName(a, b));

/** Each shown customer's row number, to hold a list still with `holdPlaces`. */
export const placesOf = (arranged) => new Map(arranged.map(({ id }, index) => [id, index]));

/**
 * Today's customers in an earlier arrangement, so that no row moves or leaves under a finger when
 * a balance changes. Those who have newly come into the view follow the rest.
 */
export function holdPlaces(customers, places, view) {
  const held = new Array(places.size);
  const newcomers = [];
  for (const customer of customers) {
    const place = places.get(customer.id);
    if (place === undefined) newcomers.push(customer);
    else if (isListed(customer)) held[place] = customer;
  }
  return [...held.filter(Boolean), ...arrangeCustomers(newcomers, view)];
}
