import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { Linking } from 'react-native';
import { TEXT_STAYS_TEXT } from '../../../core/test/support/texts';
import { i18n } from '../../src/i18n';
import { callNumber, openSms, openWhatsApp } from '../../src/services/contact';
import { clearDocuments } from '../../src/services/documents/folder';
import { shareKhataCsv } from '../../src/services/documents/khataExport';
import { html } from '../../src/services/documents/page';
import { sharePdf } from '../../src/services/documents/sharePdf';
import { phone } from '../screens/support/phone';

const lastShared = () => new File(phone.sharedFiles.at(-1).uri);

const filesIn = (folder) =>
  folder.list().flatMap((child) => (child instanceof Directory ? filesIn(child) : [child.name]));

test('a template keeps its values as text, and nests other templates', () => {
  const items = ['<b>', 0, null, false].map((value) => html`<i title="${'"\'&'}">${value}</i>`);
  expect(String(html`${items}`).split('<i title="&quot;&#39;&amp;">')).toEqual([
    '',
    '&lt;b&gt;</i>',
    '0</i>',
    '</i>',
    '</i>',
  ]);
});

test('a PDF is printed on A4 and shared under its own name', async () => {
  await sharePdf({ html: '<p>हिसाब</p>', fileName: 'INV/26-27/0042' });
  expect(printToFileAsync).toHaveBeenCalledWith(
    expect.objectContaining({ width: 595, height: 842 }),
  );
  expect(phone.sharedFiles).toMatchObject([{ mimeType: 'application/pdf' }]);
  expect(lastShared().name).toBe('INV-26-27-0042.pdf');
  expect(await lastShared().text()).toBe('<p>हिसाब</p>');
});

test.each([
  ['../../<b>Raju</b> & Sons.pdf', 'b-Raju-b-Sons.pdf'],
  ['श्री रामानंदाचार्य जी', 'श्री-रामानंदाचार्य-जी.pdf'],
  ['🙂', 'pdf.pdf'],
  ['த'.repeat(200), `${'த'.repeat(60)}.pdf`],
])('the name %s gives one safe file', async (fileName, safeName) => {
  await sharePdf({ html: '', fileName });
  expect(filesIn(Paths.cache).map(decodeURIComponent)).toEqual([safeName]);
});

test('only the latest document is kept, and none after clearing', async () => {
  await sharePdf({ html: '', fileName: 'first' });
  await sharePdf({ html: '', fileName: 'second' });
  expect(filesIn(Paths.cache)).toEqual(['second.pdf']);

  await printToFileAsync({ html: 'printed just before a crash' });
  await clearDocuments();
  await clearDocuments();
  expect(filesIn(Paths.cache)).toEqual([]);
});

test("the khata is shared as a CSV with headings in the owner's language", async () => {
  const current = { type: 'credit', amountPaise: 50_000, date: '2026-12-01', note: null };
  const book = {
    getState: () => ({ customers: [{ id: 'a', name: 'रमेश', phone: null, balancePaise: 50_000 }] }),
    readLedger: async () => ({ lines: [{ current, balancePaise: 50_000 }] }),
  };
  await shareKhataCsv({ book, t: i18n.getFixedT('hi') });
  expect(phone.sharedFiles).toMatchObject([{ mimeType: 'text/csv' }]);
  expect(lastShared().name).toMatch(/^khata-\d{4}-\d\d-\d\d\.csv$/);
  expect(Buffer.from(await lastShared().bytes()).toString()).toBe(
    '\ufeffग्राहक,फ़ोन,तारीख,नोट,उधार दिया,पैसे मिले,बाकी,आज का बाकी\r\n' +
      'रमेश,,2026-12-01,,500.00,,500.00,500.00\r\n',
  );
});

test('a call opens the dialler', async () => {
  await callNumber('9876543210');
  expect(Linking.openURL).toHaveBeenCalledWith('tel:+919876543210');
});

test.each(TEXT_STAYS_TEXT)('%s reaches WhatsApp and SMS whole', async (text) => {
  await openWhatsApp('9876543210', text);
  await openSms('9876543210', text);
  const [address, sent] = Linking.openURL.mock.lastCall[0].split('?text=');
  expect([address, decodeURIComponent(sent)]).toEqual(['https://wa.me/919876543210', text]);
  expect(phone.textMessages).toEqual([{ to: '+919876543210', text }]);
});
