import { compareText } from './ledger.js';
import { searchByName } from './search.js';

export const isLow = (product) => product.qty <= product.lowStockAt;

function sortedByName(items) {
  return items
    .map((item) => [item.name.toLowerCase(), item])
    .sort(([a], [b]) => compareText(a, b))
    .map(([, item]) => item);
}

/**
 * What the shop sells: its products and the categories that hold any, each by name, and every
 * product by id. That includes deleted ones, which a half-made bill may still hold.
 */
export function catalogueOf(products, categories) {
  const listed = sortedByName(products.filter((product) => !product.deleted));
  const usedIds = new Set(listed.map((product) => product.categoryId));
  return {
    products: listed,
    categories: sortedByName(categories.filter(({ id }) => usedIds.has(id))),
    categoryNames: new Map(categories.map(({ id, name }) => [id, name])),
    productsById: new Map(products.map((product) => [product.id, product])),
  };
}

/** The products of one category, or of all, whose name or category matches the query. */
export function findProducts({ products, categoryNames }, { query, categoryId }) {
  const shelf = products.filter((product) => !categoryId || product.categoryId === categoryId);
  const textOf = (product) => `${product.name} ${categoryNames.get(product.categoryId) ?? ''}`;
  return searchByName(shelf, query, { textOf });
}

/** The products of a bill that are now low and have had no alert today. */
export function productsToAlert(bill, products, lastAlerts, today) {
  const soldIds = new Set(bill.lines.map((line) => line.productId));
  const alertedIds = lastAlerts?.day === today ? lastAlerts.productIds : [];
  return products.filter(
    (product) =>
      soldIds.has(product.id) &&
      !product.deleted &&
      isLow(product) &&
      !alertedIds.includes(product.id),
  );
}

/** `lastAlerts` after alerting about `products`. Earlier days are forgotten. */
export const withAlerts = (lastAlerts, products, today) => ({
  day: today,
  productIds: [
    ...(lastAlerts?.day === today ? lastAlerts.productIds : []),
    ...products.map(({ id }) => id),
  ],
});
