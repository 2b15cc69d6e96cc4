import { dayInIndia } from '@kirana/core/dates';
import { reportOf } from '@kirana/core/reports';
import { i18n } from '../i18n';
import { invoiceHtml } from '../services/documents/invoiceDocument';
import { sharePdf } from '../services/documents/sharePdf';
import { tick } from '../services/haptics';
import { currentBook } from './bookStore';
import { alertAboutLowStock } from './lowStockAlerts';

/** What finds a bill again: the params of the BillView route. */
export const placeOfBill = ({ id, createdAt }) => ({ id, date: dayInIndia(createdAt) });

export async function saveBill(draft) {
  const book = currentBook();
  const bill = await book.saveBill(draft);
  tick();
  alertAboutLowStock(book, bill);
  return bill;
}

export const cancelBill = (bill) => currentBook().cancelBill(bill);

export const readBill = async (place) => currentBook().readBill(place);

export const readBills = async (filter) => currentBook().readBills(filter);

export async function readReport(range) {
  const { bills } = await readBills({ ...range, status: 'active' });
  return reportOf(bills);
}

export function shareBill(bill) {
  const { t, language } = i18n;
  const fileName = bill.number ?? `${t('tabs.bill')} ${dayInIndia(bill.createdAt)}`;
  return sharePdf({ html: invoiceHtml({ bill, t, language }), fileName });
}
