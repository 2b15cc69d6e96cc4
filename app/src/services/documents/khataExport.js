import { khataCsv } from '@kirana/core/csv';
import { dayInIndia } from '@kirana/core/dates';
import { shareText } from './shareText';

export async function shareKhataCsv({ book, t }) {
  const text = await khataCsv({
    customers: book.getState().customers,
    readLines: async ({ id }) => (await book.readLedger(id)).lines,
    headingOf: (column) => t(`documents.${column}`),
  });
  await shareText({ text, fileName: `khata-${dayInIndia(Date.now())}.csv`, mimeType: 'text/csv' });
}
