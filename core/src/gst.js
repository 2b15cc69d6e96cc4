import { divideHalfUp } from './decimal.js';
import { toThousandths } from './quantity.js';
import { stateTaxName } from './states.js';

export const GST_RATES = [0, 0.25, 3, 5, 12, 18, 28];

const MAX_INVOICE_NUMBER_LENGTH = 16;

/** Quantity × a price in paise, rounded half up to the paisa. */
export const priceOfQuantity = (qty, paise) =>
  divideHalfUp(BigInt(toThousandths(qty)) * BigInt(paise), 1000);

/** A line's sums. The rate includes tax; a non-GST bill takes none out. */
export function lineSums({ qty, ratePaise, gstRatePct }, isGst) {
  const totalPaise = priceOfQuantity(qty, ratePaise);
  const taxablePaise = isGst
    ? divideHalfUp(BigInt(totalPaise) * 10_000n, 10_000 + gstRatePct * 100)
    : totalPaise;
  return { taxablePaise, taxPaise: totalPaise - taxablePaise, totalPaise };
}

/** A buyer whose state is unknown counts as being in the seller's. */
export const isInterState = (sellerStateCode, buyerStateCode) =>
  Boolean(buyerStateCode) && buyerStateCode !== sellerStateCode;

/** A bill's sums, from lines that hold their own. */
export function billSums(lines, interState) {
  const sumOf = (field) => lines.reduce((sum, line) => sum + line[field], 0);
  const taxPaise = sumOf('taxPaise');
  const cgstPaise = interState ? 0 : Math.floor(taxPaise / 2);
  return {
    taxablePaise: sumOf('taxablePaise'),
    cgstPaise,
    sgstPaise: interState ? 0 : taxPaise - cgstPaise,
    igstPaise: interState ? taxPaise : 0,
    totalPaise: sumOf('totalPaise'),
  };
}

/** The most readable form that keeps within the 16 characters that GST rules allow. */
export function invoiceNumber(prefix, fy, seq) {
  const years = fy.slice(2);
  const joinedYears = years.replace('-', '');
  const serial = String(seq).padStart(4, '0');
  const readable = [`${prefix}/${years}/${serial}`, `${prefix}/${joinedYears}/${serial}`];
  return (
    readable.find((number) => number.length <= MAX_INVOICE_NUMBER_LENGTH) ??
    `${prefix}${joinedYears}${serial}`
  );
}

/** The tax of a GST bill as it is printed: `{ name, paise }` for IGST, or for CGST and its twin. */
export function taxLinesOf(sums, sellerStateCode, buyerStateCode) {
  if (isInterState(sellerStateCode, buyerStateCode)) {
    return [{ name: 'IGST', paise: sums.igstPaise }];
  }
  return [
    { name: 'CGST', paise: sums.cgstPaise },
    { name: stateTaxName(sellerStateCode), paise: sums.sgstPaise },
  ];
}
