import * as z from 'zod/mini';
import { orBlank, parseName, textUpTo, typedField } from './fields.js';
import { parseGstin } from './gstin.js';
import { MAX_ADDRESS_LENGTH } from './limits.js';
import { PREFIX_SHAPE } from './records.js';
import { STATE_CODES } from './states.js';
import { plainDigits } from './text.js';

const DEFAULT_PREFIX = 'INV';

const parseState = (code) =>
  STATE_CODES.includes(code) ? { value: code } : { error: 'state_empty' };

function parsePrefix(typed) {
  const value = plainDigits(typed).replace(/\s/g, '').toUpperCase() || DEFAULT_PREFIX;
  return PREFIX_SHAPE.test(value) ? { value } : { error: 'prefix_invalid' };
}

// Runs even when other fields have failed (they are then undefined), so all faults show at once.
const fieldRule = (field, message, holds) =>
  z.refine(holds, { path: [field], message, when: () => true });

export const shopFormSchema = z
  .object({
    name: typedField(parseName),
    address: typedField(textUpTo(MAX_ADDRESS_LENGTH, 'shop_address_too_long')),
    stateCode: typedField(parseState),
    gstRegistered: z.boolean(),
    gstin: typedField(orBlank((typed) => parseGstin(typed, ''))),
    invoicePrefix: typedField(parsePrefix),
  })
  .check(
    fieldRule(
      'gstin',
      'gstin_state',
      ({ gstin, stateCode }) => !gstin || !stateCode || gstin.startsWith(stateCode),
    ),
    // A tax invoice is not valid without the seller's GSTIN and address.
    fieldRule('gstin', 'shop_gstin_needed', (shop) => !shop.gstRegistered || shop.gstin !== null),
    fieldRule(
      'address',
      'shop_address_needed',
      (shop) => !shop.gstRegistered || shop.address !== '',
    ),
  );

/** What the form starts with: the profile, or blanks for a new shop. */
export const shopFormValues = (shop) => ({
  name: shop?.name ?? '',
  address: shop?.address ?? '',
  stateCode: shop?.stateCode ?? '',
  gstRegistered: shop?.gstRegistered ?? false,
  gstin: shop?.gstin ?? '',
  invoicePrefix: shop?.invoicePrefix ?? DEFAULT_PREFIX,
});
