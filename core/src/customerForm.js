import * as z from 'zod/mini';
import { orBlank, parseName, typedField } from './fields.js';
import { isListed } from './ledger.js';
import { parseMobile } from './mobile.js';
import { parseAmount } from './money.js';
import { plainDigits, tidyText } from './text.js';

export const customerFormSchema = z.object({
  name: typedField(parseName),
  phone: typedField(orBlank(parseMobile)),
  openingPaise: typedField(orBlank((typed) => parseAmount(typed, { allowZero: true }))),
  openingType: z.enum(['credit', 'payment']),
  openingSince: z.nullable(z.iso.date()),
});

export const phoneFormSchema = z.object({ phone: typedField(parseMobile) });

const comparable = (name) => tidyText(name).toLowerCase();

/** Another customer who already has this typed phone number or name: `{ customer, field }`. */
export function findRepeat(customers, { id, name, phone }) {
  const others = customers.filter((customer) => customer.id !== id && isListed(customer));
  const digits = parseMobile(phone).value;
  const samePhone = digits && others.find((customer) => customer.phone === digits);
  if (samePhone) return { customer: samePhone, field: 'phone' };
  const typedName = comparable(name);
  const sameName = others.find((customer) => customer.name.toLowerCase() === typedName);
  return sameName ? { customer: sameName, field: 'name' } : null;
}

const TRAILING_NUMBER = /\s(\+?\d[\d\s-]{9,})$/;

/** The form's first values after a search that found nobody: digits are a number, not a name. */
export function fieldsOfSearch(query) {
  const text = plainDigits(query);
  if (/^[\d\s+()-]+$/.test(text)) return { phone: query };
  const number = TRAILING_NUMBER.exec(text);
  return number ? { name: text.slice(0, number.index), phone: number[1] } : { name: query };
}
