import { dayInIndia } from '@kirana/core/dates';
import { taxLinesOf } from '@kirana/core/gst';
import { formatRupees } from '@kirana/core/money';
import { formatQuantity } from '@kirana/core/quantity';
import { amountInWords } from '@kirana/core/words';
import { formatDay, formatTime } from './format';

// What the screen and the PDF both say of a bill, so that the two cannot differ.

/** "7.5 kg". */
export const quantityText = (qty, unit, t) => `${formatQuantity(qty)} ${t(`unit.${unit}`)}`;

/** "₹44 / kg". */
export const priceText = ({ salePricePaise, unit }, t) =>
  `${formatRupees(salePricePaise)} / ${t(`unit.${unit}`)}`;

export const billKindText = (bill, t) =>
  t(bill.isGst ? 'invoice.taxInvoice' : 'invoice.billOfSupply');

/** Only a GST bill has a number, or waits for one. */
export const billNumberText = (bill, t) =>
  bill.isGst ? (bill.number ?? t('invoice.pendingNumber')) : null;

export function totalInWords({ totalPaise }) {
  const words = amountInWords(totalPaise);
  return `${words[0].toUpperCase()}${words.slice(1)} only`;
}

const stateText = (code, t) => `${t(`states.${code}`)} (${code})`;

/** The seller and any named buyer, as `{ role, name, details }`. */
export function partiesOf(bill, t) {
  const party = (role, name, address, gstin) => ({
    role: t(`invoice.${role}`),
    name,
    details: [address, gstin && `GSTIN ${gstin}`].filter(Boolean),
  });
  return [
    party('seller', bill.seller.name, bill.seller.address, bill.seller.gstin),
    party('buyer', bill.buyerName, bill.buyerAddress, bill.buyerGstin),
  ].filter(({ name }) => name);
}

/** The date, the payment and what else a tax invoice must state, as `{ label, text }`. */
export function particularsOf(bill, t) {
  const day = formatDay(dayInIndia(bill.createdAt), t, { year: true });
  const always = [
    { label: t('invoice.date'), text: `${day}, ${formatTime(bill.createdAt, t)}` },
    { label: t('bill.payment'), text: t(`bill.mode.${bill.paymentMode}`) },
  ];
  if (!bill.isGst) return always;
  const placeOfSupply = stateText(bill.buyerStateCode ?? bill.seller.stateCode, t);
  return [
    ...always,
    { label: t('invoice.placeOfSupply'), text: placeOfSupply },
    { label: t('invoice.reverseCharge'), text: t('invoice.no') },
  ];
}

/** The rows above a bill's total, as `{ id, label, paise }`. A non-GST bill has none. */
export function taxRowsOf(bill, t) {
  if (!bill.isGst) return [];
  const taxes = taxLinesOf(bill, bill.seller.stateCode, bill.buyerStateCode);
  return [
    { id: 'taxable', label: t('invoice.taxable'), paise: bill.taxablePaise },
    ...taxes.map(({ name, paise }) => ({ id: name.toLowerCase(), label: name, paise })),
  ];
}
