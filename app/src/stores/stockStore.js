import { productOfForm } from '@kirana/core/productForm';
import { catalogueOf } from '@kirana/core/stock';
import { currentBook } from './bookStore';

// Three tabs show the catalogue; it is sorted once for all of them.
const catalogues = new WeakMap();

/** Selects the catalogue from the book's state: null until the stock is loaded. */
export function selectCatalogue({ products, categories }) {
  if (!products || !categories) return null;
  if (catalogues.get(products)?.categories !== categories) {
    catalogues.set(products, { categories, catalogue: catalogueOf(products, categories) });
  }
  return catalogues.get(products).catalogue;
}

export const loadStock = async () => currentBook().loadStock();

export function saveProduct(id, form) {
  const book = currentBook();
  return book.saveProduct(productOfForm(id, form, book.getState().categories));
}

export const setProductDeleted = (id, deleted) => currentBook().setProductDeleted(id, deleted);

export const moveStock = (move) => currentBook().moveStock(move);
