import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { test } from 'node:test';
import Papa from 'papaparse';
import { TEXT_STAYS_TEXT } from '../core/test/support/texts.js';
import { openKhata, rowOf, saveEntry, tap, typeSum, untilText } from './support/khata.js';

/** Keeps what would go to WhatsApp or the printer inside the page, to be read back. */
function catchWhatLeaves() {
  window.open = (link) => void (window.openedLink = String(link));
  const catchPrinting = ({ target }) => {
    const printed = target.contentWindow;
    if (printed) printed.print = () => (window.printedText = printed.document.body.innerText);
  };
  document.addEventListener('load', catchPrinting, true);
}

const caught = async (page, name) =>
  (await page.waitForFunction((key) => window[key], name)).jsonValue();

for (const text of TEXT_STAYS_TEXT) {
  test(`${text} stays text on screen, in the reminder, the statement and the CSV`, async () => {
    const { page } = await openKhata({ customers: [], shop: { name: text } });
    await page.evaluate(catchWhatLeaves);
    await tap(page, 'add-customer');
    await page.getByTestId('customer-name').fill(text);
    await page.getByTestId('customer-phone').fill('9876543210');
    await tap(page, 'customer-save');
    await rowOf(page, text).click();
    await tap(page, 'gave-credit');
    await typeSum(page, '300');
    await page.getByTestId('entry-note').fill(text);
    await saveEntry(page);
    assert.ok((await page.getByTestId('toast').innerText()).includes(`${text}: Gave ₹300`));
    await page.getByTestId('entry-row').getByText(text, { exact: true }).waitFor();

    await tap(page, 'remind');
    await tap(page, 'remind-whatsapp');
    const message = new URL(await caught(page, 'openedLink')).searchParams.get('text');
    assert.ok(message.startsWith(`Namaste ${text}. Your balance at ${text} is ₹300.`), message);

    await tap(page, 'statement');
    await untilText(page, 'statement-closing', 'Owes ₹300.00');
    await tap(page, 'statement-share');
    const timesPrinted = (await caught(page, 'printedText')).split(text).length - 1;
    assert.equal(timesPrinted, 3, 'as the shop, the customer and the note');

    await page.reload();
    await tap(page, 'khata-menu');
    const [download] = await Promise.all([
      page.waitForEvent('download'),
      tap(page, 'export-khata'),
    ]);
    const [, row] = Papa.parse(await readFile(await download.path(), 'utf8')).data;
    const asCell = text.startsWith('=') ? `'${text}` : text;
    assert.equal(row.filter((cell) => cell === asCell).length, 2, 'as the name and the note');
  });
}
