import * as z from 'zod/mini';
import { orBlank, parseName, textUpTo, typedField } from './fields.js';
import { GST_RATES } from './gst.js';
import { derivedId } from './ids.js';
import { MAX_NAME_LENGTH, MAX_STOCK_QTY } from './limits.js';
import { parseAmount, rupeesAsTyped } from './money.js';
import { addQuantities, parseRestockQuantity, parseStockCount, UNITS } from './quantity.js';
import { HSN_SHAPE } from './records.js';
import { plainDigits } from './text.js';

function parseHsn(typed) {
  // Tariff books print a code as 1701 99 90 or 1701.99.90.
  const value = plainDigits(typed).replace(/[\s.]/g, '');
  return HSN_SHAPE.test(value) ? { value } : { error: 'hsn_shape' };
}

const parsePrice = (typed) => parseAmount(typed, { allowZero: true });

/** The unit chosen in the form decides whether its quantities may have decimals. */
export function productFormSchema({ unit }) {
  const count = typedField(orBlank((typed) => parseStockCount(typed, unit)));
  return z.object({
    name: typedField(parseName),
    category: typedField(orBlank(textUpTo(MAX_NAME_LENGTH, 'name_too_long'))),
    unit: z.enum(UNITS),
    hsn: typedField(orBlank(parseHsn)),
    gstRatePct: z.literal(GST_RATES),
    purchasePrice: typedField(orBlank(parsePrice)),
    salePrice: typedField(parsePrice),
    openingQty: count,
    lowStockAt: count,
  });
}

/** What the form starts with, for a product or for a new one. */
export const productFormValues = (product, categories) => ({
  name: product?.name ?? '',
  category: categories.find(({ id }) => id === product?.categoryId)?.name ?? '',
  unit: product?.unit ?? 'pcs',
  hsn: product?.hsn ?? '',
  gstRatePct: product?.gstRatePct ?? 0,
  purchasePrice: product?.purchasePricePaise ? rupeesAsTyped(product.purchasePricePaise) : '',
  salePrice: product ? rupeesAsTyped(product.salePricePaise) : '',
  openingQty: '',
  lowStockAt: product?.lowStockAt ? String(product.lowStockAt) : '',
});

function categoryNamed(name, categories) {
  const key = name.toLowerCase();
  const held = categories.find((category) => category.name.toLowerCase() === key);
  // The id follows from the name, so two phones that each add "Dal" offline make one category.
  const id = held?.id ?? derivedId('category', key);
  return { id, added: held ? undefined : { id, name } };
}

/** A parsed form as the product, with the new category and opening move that it may need. */
export function productOfForm(id, form, categories) {
  const category = form.category && categoryNamed(form.category, categories);
  return {
    product: {
      id,
      name: form.name,
      categoryId: category?.id ?? null,
      unit: form.unit,
      hsn: form.hsn,
      gstRatePct: form.gstRatePct,
      purchasePricePaise: form.purchasePrice ?? 0,
      salePricePaise: form.salePrice,
      lowStockAt: form.lowStockAt ?? 0,
      deleted: false,
    },
    category: category?.added,
    opening: form.openingQty ? { id: derivedId(id, 'opening'), delta: form.openingQty } : undefined,
  };
}

/**
 * The change in stock that a typed quantity means: a `restock` adds it, and an `adjust` makes it
 * the count. Gives `{ value }` or `{ error }`.
 */
export function parseStockChange(typed, reason, { unit, qty }) {
  if (reason === 'restock') return parseRestockQuantity(typed, unit);
  const { value, error } = parseStockCount(typed, unit);
  if (error) return { error };
  const delta = addQuantities(value, -qty);
  return Math.abs(delta) > MAX_STOCK_QTY ? { error: 'stock_too_large' } : { value: delta };
}

export const stockChangeSchema = (reason, product) =>
  z.object({ quantity: typedField((typed) => parseStockChange(typed, reason, product)) });
