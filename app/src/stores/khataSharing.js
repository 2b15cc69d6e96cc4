import { toStamp } from '@kirana/core/dates';
import { formatRupees } from '@kirana/core/money';
import { i18n } from '../i18n';
import { callNumber, openSms, openWhatsApp } from '../services/contact';
import { shareKhataCsv } from '../services/documents/khataExport';
import { sharePdf } from '../services/documents/sharePdf';
import { statementHtml } from '../services/documents/statementDocument';
import { currentBook, useBookStore } from './bookStore';
import { readBillNumber } from './khataEntries';

const { t } = i18n;
const CHANNELS = { whatsApp: openWhatsApp, sms: openSms };

const currentShop = () => useBookStore.getState().shop;
const reminderNote = (customerId) => `remindedAt-${customerId}`;

export const callCustomer = (customer) => callNumber(customer.phone);

export function reminderFor({ name, balancePaise }) {
  const shop = currentShop();
  const amount = formatRupees(balancePaise);
  return t('remind.message', { lng: shop.language, name, shop: shop.name, amount });
}

/** Opens WhatsApp or SMS with the reminder written. Sending it is left to the owner. */
export async function openReminder(customer, channel) {
  await CHANNELS[channel](customer.phone, reminderFor(customer));
  await currentBook().writeNote(reminderNote(customer.id), toStamp(Date.now()));
}

export const readRemindedAt = (customerId) => currentBook().readNote(reminderNote(customerId));

async function withBillNumber(row) {
  return row.current.billId ? { ...row, billNumber: await readBillNumber(row.current) } : row;
}

export async function shareStatement(customer, shown) {
  const statement = { ...shown, rows: await Promise.all(shown.rows.map(withBillNumber)) };
  await sharePdf({
    html: statementHtml({ shop: currentShop(), customer, statement, t, language: i18n.language }),
    fileName: `${customer.name} ${statement.to}`,
  });
}

export const exportKhata = () => shareKhataCsv({ book: currentBook(), t });
