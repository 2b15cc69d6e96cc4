import fc from 'fast-check';
import { emptyDraft, parseDraft } from '../../src/billForm.js';
import { financialYear } from '../../src/dates.js';
import { GST_RATES } from '../../src/gst.js';
import { derivedId } from '../../src/ids.js';
import { catalogueOf } from '../../src/stock.js';

export const SHOP = {
  name: 'Sharma Kirana',
  address: 'Pune',
  stateCode: '27',
  gstin: '27AAPFU0939F1ZV',
  gstRegistered: true,
};

export const CUSTOMER = { id: derivedId('test', 'customer'), name: 'Ramesh' };

export const productNamed = (name, fields) => ({
  id: derivedId('test', name),
  name,
  categoryId: null,
  unit: 'pcs',
  hsn: null,
  gstRatePct: 18,
  purchasePricePaise: 8000,
  salePricePaise: 11800,
  lowStockAt: 0,
  deleted: false,
  qty: 10,
  ...fields,
});

/** The arguments of `parseDraft` for selling `[product, typed quantity]` pairs. */
export const selling = (sales, fields, shop = SHOP) => [
  {
    ...emptyDraft(derivedId('test', 'bill'), shop),
    lines: sales.map(([product, qty]) => ({ productId: product.id, typedQty: String(qty) })),
    ...fields,
  },
  {
    shop,
    ...catalogueOf(
      sales.map(([product]) => product),
      [],
    ),
  },
];

/** The bill as the phone stores it. */
export const savedBill = (sales, fields, createdAt = '2027-01-05T10:00:00.000Z') => ({
  ...parseDraft(...selling(sales, fields)).value,
  fy: financialYear(createdAt),
  status: 'active',
  createdAt,
  updatedAt: createdAt,
});

const anySale = fc.record({
  thousandths: fc.integer({ min: 10, max: 200_000 }),
  gstRatePct: fc.constantFrom(...GST_RATES),
  salePricePaise: fc.integer({ min: 100, max: 300_000 }),
  purchasePricePaise: fc.integer({ min: 0, max: 300_000 }),
});

export const anyBill = fc
  .record({
    sales: fc.array(anySale, { minLength: 1, maxLength: 14 }),
    isGst: fc.boolean(),
    paymentMode: fc.constantFrom('cash', 'upi', 'credit'),
    buyerStateCode: fc.constantFrom('27', '24'),
  })
  .map(({ sales, ...fields }) =>
    savedBill(
      sales.map(({ thousandths, ...prices }, index) => [
        productNamed(`Item ${index}`, { unit: 'kg', ...prices }),
        thousandths / 1000,
      ]),
      { ...fields, customer: CUSTOMER, buyerAddress: 'Surat' },
    ),
  );
