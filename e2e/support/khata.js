import { dayInIndia, toStamp } from '@kirana/core/dates';
import { createAccountApi } from '../../app/src/lib/endpoints.js';
import { aCustomer, anEntry, aShop } from '../../backend/test/support/records.js';
import { newNumber, signIn, untilSynced } from './account.js';
import { newDevice, server } from './devices.js';

const DAY_MS = 24 * 60 * 60 * 1000;
const KEY_NAMES = { '.': 'dot', '+': 'plus', '−': 'minus', '×': 'times' };

/** An entry of `rupees` (a payment when negative), written `daysAgo`. */
export function entryOf(customer, rupees, daysAgo = 0, fields = {}) {
  const at = toStamp(Date.now() - daysAgo * DAY_MS);
  return anEntry(customer, {
    type: rupees > 0 ? 'credit' : 'payment',
    amountPaise: Math.round(Math.abs(rupees) * 100),
    date: dayInIndia(at),
    createdAt: at,
    updatedAt: at,
    ...fields,
  });
}

export const customerNamed = (name, phone = null) => aCustomer({ name, phone });

/** A device on the khata of a shop that already holds these records. */
export async function openKhata({ customers, ledgerEntries = [], shop, ...device }) {
  const number = newNumber();
  const api = createAccountApi({ baseUrl: server.url, tokens: await server.signIn(number) });
  await api.createShop(aShop({ language: device.locale?.slice(0, 2) ?? 'en', ...shop }));
  await api.push({ customers });
  for (let start = 0; start < ledgerEntries.length; start += 500) {
    await api.push({ ledgerEntries: ledgerEntries.slice(start, start + 500) });
  }
  const page = await newDevice(device);
  await signIn(page, number);
  await untilSynced(page);
  return { page, api };
}

export const tap = (page, testID) => page.getByTestId(testID).click();

export async function typeSum(page, sum) {
  for (const key of sum) await tap(page, `key-${KEY_NAMES[key] ?? key}`);
}

export async function saveEntry(page) {
  await tap(page, 'entry-save');
  await page.getByTestId('entry-sheet').waitFor({ state: 'detached' });
}

export const rowOf = (page, name) => page.getByTestId('customer-row').filter({ hasText: name });

/** Waits for a control to hold exactly this text. */
export const untilText = (page, testID, text) =>
  page
    .getByTestId(testID)
    .and(page.getByText(text, { exact: true }))
    .first()
    .waitFor();

/** The texts of a list's rows from top to bottom; a recycling list keeps its nodes in any order. */
export const textsDownTheScreen = (page, testID) =>
  page
    .getByTestId(testID)
    .evaluateAll((nodes) =>
      nodes
        .sort((a, b) => a.getBoundingClientRect().top - b.getBoundingClientRect().top)
        .map((node) => node.textContent),
    );
