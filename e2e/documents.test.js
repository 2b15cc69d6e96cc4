import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { readFile } from 'node:fs/promises';
import { test } from 'node:test';
import { callOk } from '../backend/test/support/http.js';
import { aCustomer, anEntry, aShop, many } from '../backend/test/support/records.js';
import { TEXT_STAYS_TEXT } from '../core/test/support/texts.js';
import { newNumber, signIn, untilSynced } from './support/account.js';
import { goOffline, newDevice, server } from './support/devices.js';

const NAME = '<b>Raju</b> & Sons';
const SCRIPTS = 'रमेश રમેશ ரமேஷ் రమేష్ Ramesh ₹';
const NOTES = [...TEXT_STAYS_TEXT, SCRIPTS];

/** One customer, who paid ₹500 ahead and then took ₹100 of goods 90 times. */
async function openFullKhata(language) {
  const number = newNumber();
  const { token } = await server.signIn(number);
  const customer = aCustomer({ name: NAME, phone: '9000000101' });
  const ledgerEntries = [
    anEntry(customer, { type: 'payment', amountPaise: 500_00, date: '2025-03-31', note: null }),
    ...many(90, (n) =>
      anEntry(customer, { amountPaise: 100_00, date: '2025-04-01', note: NOTES[n] ?? null }),
    ),
  ];
  await callOk(server.url, 'POST /shop', { token, body: aShop({ language }) });
  await callOk(server.url, 'POST /sync/push', {
    token,
    body: { customers: [customer], ledgerEntries },
  });
  const page = await newDevice({ locale: `${language}-IN` });
  await signIn(page, number);
  await untilSynced(page);
  await page.waitForFunction(() => navigator.serviceWorker.controller);
  await goOffline(page);
  return page;
}

/** A print dialog cannot be driven, so the tab takes on the document, and fonts, handed to it. */
async function printStatement(page) {
  await page.evaluate(() => {
    const adopt = (printed) => {
      const [fonts, root] = [[...printed.fonts], printed.documentElement.cloneNode(true)];
      document.fonts.clear();
      fonts.forEach((font) => document.fonts.add(font));
      document.documentElement.replaceWith(root);
    };
    const onLoad = ({ target: { contentWindow: frame } }) => {
      if (frame) frame.print = () => setTimeout(adopt, 0, frame.document);
    };
    document.addEventListener('load', onLoad, { capture: true });
  });
  for (const testID of ['customer-row', 'statement', 'statement-period-all', 'statement-share']) {
    await page.getByTestId(testID).click();
  }
  await page.locator('thead').waitFor();
}

async function fontsOfCell(page, text) {
  await page.getByText(text).evaluate((cell) => (cell.id = 'cell'));
  const browser = await page.context().newCDPSession(page);
  const { root } = await browser.send('DOM.getDocument');
  await browser.send('CSS.enable');
  const cell = await browser.send('DOM.querySelector', { nodeId: root.nodeId, selector: '#cell' });
  return (await browser.send('CSS.getPlatformFontsForNode', cell)).fonts;
}

async function pagesOfPdf(page) {
  const input = await page.pdf({ preferCSSPageSize: true });
  return execFileSync('pdftotext', ['-raw', '-', '-'], { input })
    .toString()
    .split('\f')
    .slice(0, -1);
}

// A PDF has gaps in place of spaces, and an emoji only where the machine has a font for it.
const bare = (text) => text.replace(/[\s\p{Extended_Pictographic}]/gu, '');
const holds = (text, part) => bare(text).includes(bare(part));

for (const [language, heading] of [
  ['hi', 'तारीख'],
  ['ta', 'தேதி'],
]) {
  test(`a statement prints offline, over pages, with every text intact (${language})`, async () => {
    const page = await openFullKhata(language);
    await printStatement(page);

    const fonts = await fontsOfCell(page, SCRIPTS);
    assert.ok(fonts.length >= 4);
    assert.deepEqual(
      fonts.filter((font) => !font.isCustomFont),
      [],
      'needs no system font',
    );

    const cells = await page.locator('td').allTextContents();
    const pages = await pagesOfPdf(page);
    assert.ok(pages.length >= 3);
    assert.deepEqual(
      pages.filter((text) => !holds(text, heading)),
      [],
    );
    assert.deepEqual(
      NOTES.filter((note) => !cells.includes(note)),
      [],
    );
    assert.deepEqual(
      NOTES.filter((note) => !holds(pages.join(''), note)),
      [],
    );
    assert.ok(holds(pages[0], NAME));
    assert.match(pages.at(-1), /₹9,000\.00\s+₹500\.00[^₹]+₹8,500\.00/);
  });
}

test('the khata downloads as a CSV', async () => {
  const page = await openFullKhata('en');
  await page.getByTestId('khata-menu').click();
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    page.getByTestId('export-khata').click(),
  ]);
  const lines = (await readFile(await download.path(), 'utf8')).trimEnd().split('\r\n');
  assert.match(download.suggestedFilename(), /^khata-.*\.csv$/);
  assert.equal(lines.length, 92);
  assert.ok(lines[0].startsWith('\ufeffCustomer,Phone,Date'));
  assert.equal(lines[1], `${NAME},90000 00101,2025-03-31,,,500.00,-500.00,`);
  assert.ok(lines.at(-1).endsWith(',8500.00,8500.00'));
  assert.ok(lines.some((line) => line.includes(`,${SCRIPTS},`)));
});
