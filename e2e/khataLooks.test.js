// Walks through every khata screen. With SCREENSHOT_DIR set, it also keeps a picture of each.
import { join } from 'node:path';
import { test } from 'node:test';
import { LANGUAGES } from '@kirana/core/languages';
import { aRevision } from '../backend/test/support/records.js';
import { goOffline } from './support/devices.js';
import {
  customerNamed,
  entryOf,
  openKhata,
  rowOf,
  saveEntry,
  tap,
  typeSum,
} from './support/khata.js';
import { assertAccessible, assertNothingClipped } from './support/looks.js';

const LONG_NAME = 'श्री रामानंदाचार्य जी किराणा भंडार और जनरल स्टोर';

function busyKhata() {
  const customers = [
    customerNamed('Ramesh Traders', '9876543210'),
    customerNamed(LONG_NAME, '9123456780'),
    customerNamed('முருகன்'),
    customerNamed('Anu', '9988776655'),
    customerNamed('లక్ష్మి'),
  ];
  const [ramesh, wholesaler, murugan, anu] = customers;
  const mistyped = entryOf(ramesh, 4500, 1, { note: 'Atta 10 kg, toor dal, 2 soaps' });
  const ledgerEntries = [
    entryOf(ramesh, 1200, 95),
    entryOf(ramesh, 860.5, 52, { note: '45+30+785.5' }),
    entryOf(ramesh, -1500, 20),
    mistyped,
    aRevision(mistyped, { amountPaise: 45_000, updatedAt: new Date().toISOString() }),
    entryOf(wholesaler, 1_23_456.5, 70),
    entryOf(murugan, 340, 3),
    entryOf(anu, -50, 2),
  ];
  return { customers, ledgerEntries };
}

async function walkThroughList(page, look) {
  await look('list');
  for (const [opener, name] of [
    ['open-dues', 'dues'],
    ['khata-view', 'sort'],
    ['khata-menu', 'menu'],
  ]) {
    await tap(page, opener);
    await look(name);
    await tap(page, 'sheet-close');
  }
  await tap(page, 'add-customer');
  await page.getByTestId('customer-name').fill('anu');
  await page.getByTestId('customer-opening').fill('1,250');
  await look('customer-form');
  await tap(page, 'sheet-close');
  await look('discard');
  await tap(page, 'confirm-yes');
  await rowOf(page, LONG_NAME).getByTestId('row-got').click();
  await look('payment');
  await tap(page, 'sheet-close');
}

async function walkThroughCustomer(page, look) {
  await rowOf(page, 'Ramesh Traders').click();
  await tap(page, 'gave-credit');
  await typeSum(page, '2.5×41+30');
  await look('credit');
  await tap(page, 'date-other');
  await look('calendar');
  await page.getByTestId('sheet-close').last().click();
  await saveEntry(page);
  await look('customer');
  await page.getByTestId('entry-edited').click();
  await look('edit');
  await tap(page, 'sheet-close');
  await tap(page, 'remind');
  await look('remind');
  await tap(page, 'sheet-close');
  await tap(page, 'statement');
  await tap(page, 'statement-period-custom');
  await look('statement');
}

for (const language of LANGUAGES) {
  for (const [width, height] of [
    [320, 568],
    [360, 740],
  ]) {
    test(`nothing is clipped on the khata's screens in ${language} at ${width} wide`, async () => {
      const { page } = await openKhata({ ...busyKhata(), locale: `${language}-IN`, width, height });
      await goOffline(page);
      async function look(screen) {
        await assertNothingClipped(page, { except: [LONG_NAME] });
        if (language === 'en') await assertAccessible(page);
        const folder = process.env.SCREENSHOT_DIR;
        if (folder)
          await page.screenshot({ path: join(folder, `${language}-${width}-${screen}.png`) });
      }
      await walkThroughList(page, look);
      await walkThroughCustomer(page, look);
    });
  }
}
