import Papa from 'papaparse';
import { compareText, isListed } from './ledger.js';
import { formatMobile } from './mobile.js';
import { rupeesAsDecimal } from './money.js';

const KHATA_COLUMNS = ['customer', 'phone', 'date', 'note', 'gave', 'got', 'balance', 'balanceNow'];

// Without it Excel reads the file in the computer's old code page and garbles Indian scripts.
const BYTE_ORDER_MARK = '\ufeff';
const LINE_END = '\r\n';
const READ_AS_FORMULA = /^\s*[=+\-@＝＋－＠]/;
const READ_AS_DATE = /^\d+[-/:]\d+(?:[-/:]\d+)?$/;

/** A leading apostrophe is how a spreadsheet is told that a cell is text. */
const asText = (text) =>
  READ_AS_FORMULA.test(text) || READ_AS_DATE.test(text) ? `'${text}` : text;

const csvLines = (rows) => Papa.unparse(rows, { newline: LINE_END }) + LINE_END;

/** Oldest first. Only the last row has the balance now, so that its column can be summed. */
function customerRows({ name, phone }, linesNewestFirst) {
  // With its space a number is not turned into 9.88E+09.
  const who = [asText(name), phone ? formatMobile(phone) : ''];
  const rows = linesNewestFirst.map(({ current, balancePaise: afterPaise }) => {
    const amount = rupeesAsDecimal(current.amountPaise);
    const [gave, got] = current.type === 'credit' ? [amount, ''] : ['', amount];
    return [
      ...who,
      current.date,
      asText(current.note ?? ''),
      gave,
      got,
      rupeesAsDecimal(afterPaise),
      '',
    ];
  });
  rows[0] ??= [...who, '', '', '', '', '', ''];
  rows[0][KHATA_COLUMNS.indexOf('balanceNow')] = rupeesAsDecimal(
    linesNewestFirst[0]?.balancePaise ?? 0,
  );
  return rows.reverse();
}

/**
 * The whole khata, by customer name. `readLines(customer)` resolves to their lines, newest first,
 * with running balances; one customer is read at a time. An advance is a negative balance.
 */
export async function khataCsv({ customers, readLines, headingOf }) {
  const byName = (a, b) => compareText(a.name.toLowerCase(), b.name.toLowerCase());
  const parts = [BYTE_ORDER_MARK, csvLines([KHATA_COLUMNS.map(headingOf)])];
  for (const customer of customers.filter(isListed).sort(byName)) {
    parts.push(csvLines(customerRows(customer, await readLines(customer))));
  }
  return parts.join('');
}
