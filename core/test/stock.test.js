import assert from 'node:assert/strict';
import { test } from 'node:test';
import { newId } from '../src/ids.js';
import {
  parseStockChange,
  productFormSchema,
  productFormValues,
  productOfForm,
} from '../src/productForm.js';
import { RECORD_SCHEMAS } from '../src/records.js';
import { catalogueOf, findProducts, productsToAlert, withAlerts } from '../src/stock.js';
import { productNamed, savedBill } from './support/shopCounter.js';

const names = (items) => items.map(({ name }) => name);

function parseForm(fields) {
  const form = { ...productFormValues(null, []), name: 'Sugar', salePrice: '44', ...fields };
  return productFormSchema(form).safeParse(form);
}

test('a product form is read as typed, and opens again as the same product', () => {
  const { data } = parseForm({
    name: '  Sugar  M30 ',
    category: 'Staples',
    unit: 'kg',
    hsn: '1701 99 90',
    gstRatePct: 5,
    purchasePrice: 'Rs. 38.5',
    salePrice: '₹४४',
    openingQty: '1,000.5',
    lowStockAt: '2.5',
  });
  const id = newId();
  const { product, category, opening } = productOfForm(id, data, []);
  assert.deepEqual(product, {
    id,
    name: 'Sugar M30',
    categoryId: category.id,
    unit: 'kg',
    hsn: '17019990',
    gstRatePct: 5,
    purchasePricePaise: 3850,
    salePricePaise: 4400,
    lowStockAt: 2.5,
    deleted: false,
  });
  assert.equal(opening.delta, 1000.5);
  RECORD_SCHEMAS.products.parse({ ...product, updatedAt: '2027-01-05T10:00:00.000Z' });

  const reopened = parseForm(productFormValues(product, [category])).data;
  assert.deepEqual(productOfForm(id, reopened, [category]), {
    product,
    category: undefined,
    opening: undefined,
  });
});

test('every wrong field of a product is named at once', () => {
  const { error } = parseForm({ name: ' ', hsn: '170', salePrice: '', openingQty: '1.5' });
  assert.deepEqual(Object.fromEntries(error.issues.map(({ path, message }) => [path, message])), {
    name: 'name_empty',
    hsn: 'hsn_shape',
    salePrice: 'amount_empty',
    openingQty: 'qty_whole',
  });
});

test('a category typed in another case, or on two phones, is one category', () => {
  const save = (category, held) => productOfForm(newId(), parseForm({ category }).data, held);
  assert.equal(save('Dal', []).category.id, save('DAL ', []).category.id);
  const { product, category } = save('dal', [{ id: 'held', name: 'Dal' }]);
  assert.deepEqual([product.categoryId, category], ['held', undefined]);
});

test('a restock adds what is typed, and a correction makes it the count', () => {
  const product = { unit: 'kg', qty: -0.1 };
  assert.deepEqual(parseStockChange('5', 'restock', product), { value: 5 });
  assert.deepEqual(parseStockChange('0', 'restock', product), { error: 'qty_zero' });
  assert.deepEqual(parseStockChange('0.2', 'adjust', product), { value: 0.3 });
  assert.deepEqual(parseStockChange('0', 'adjust', { unit: 'pcs', qty: 4 }), { value: -4 });
  assert.deepEqual(parseStockChange('10000000', 'adjust', product), { error: 'stock_too_large' });
});

test('the catalogue lists live products, and the categories that hold them, by name', () => {
  const { products, categories } = catalogueOf(
    [
      productNamed('Tea', { categoryId: 'drinks' }),
      productNamed('atta'),
      productNamed('Bidi', { categoryId: 'tobacco', deleted: true }),
    ],
    [
      { id: 'tobacco', name: 'Tobacco' },
      { id: 'drinks', name: 'Drinks' },
    ],
  );
  assert.deepEqual([names(products), names(categories)], [['atta', 'Tea'], ['Drinks']]);
});

test('products are found by name, by category and by digits in the name', () => {
  const catalogue = catalogueOf(
    [productNamed('Toor', { categoryId: 'dal' }), productNamed('Dalda'), productNamed('555 Soap')],
    [{ id: 'dal', name: 'Dal' }],
  );
  const found = (query, categoryId) => names(findProducts(catalogue, { query, categoryId })).sort();
  assert.deepEqual(found('dal'), ['Dalda', 'Toor']);
  assert.deepEqual(found('dal', 'dal'), ['Toor']);
  assert.deepEqual(found('', 'dal'), ['Toor']);
  assert.deepEqual(found('555'), ['555 Soap']);
});

test('a sold product at or under its threshold alerts once a day', () => {
  const [at, under, above, unsold] = [5, -1, 5.001, 0].map((qty) =>
    productNamed(`Left ${qty}`, { qty, lowStockAt: 5 }),
  );
  const bill = savedBill([at, under, above].map((product) => [product, 1]));
  const due = (alerts, day) => productsToAlert(bill, [at, under, above, unsold], alerts, day);

  assert.deepEqual(due(null, '2027-01-05'), [at, under]);
  const first = withAlerts(null, [at], '2027-01-05');
  assert.deepEqual(due(first, '2027-01-05'), [under]);
  const both = withAlerts(first, [under], '2027-01-05');
  assert.deepEqual(due(both, '2027-01-05'), []);
  assert.deepEqual(due(both, '2027-01-06'), [at, under]);
  assert.deepEqual(due(withAlerts(both, [at], '2027-01-06'), '2027-01-06'), [under]);
});
