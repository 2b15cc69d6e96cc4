import assert from 'node:assert/strict';
import { test } from 'node:test';
import { openNewShop, signIn, untilSynced } from './support/account.js';
import { goOffline, goOnline, newDevice, server } from './support/devices.js';
import { rowOf, tap } from './support/khata.js';

async function addCustomer(page, name) {
  await tap(page, 'add-customer');
  await page.getByTestId('customer-name').fill(name);
  await tap(page, 'customer-save');
  await rowOf(page, name).waitFor();
}

/** The keys and values of every IndexedDB database, as text. */
const everythingStored = async (page) =>
  JSON.stringify(await page.context().storageState({ indexedDB: true }));

const emptyKeyValueStore = (page) =>
  page.evaluate(
    () =>
      new Promise((resolve) => {
        indexedDB.open('kirana-values').onsuccess = ({ target }) => {
          const transaction = target.result.transaction('values', 'readwrite');
          transaction.objectStore('values').clear();
          transaction.oncomplete = resolve;
        };
      }),
  );

test('the browser’s language is taken at first, and a choice outlasts a reload', async () => {
  const page = await newDevice({ locale: 'mr-IN' });
  await page.getByText('तुमचा मोबाइल नंबर').waitFor();
  await tap(page, 'language-te');
  await page.getByText('మీ మొబైల్ నంబర్').waitFor();

  await page.reload();
  await page.getByText('మీ మొబైల్ నంబర్').waitFor();
  assert.equal(await page.locator('html').getAttribute('lang'), 'te');
});

test('a second tab waits, and takes over with all that the first one saved', async () => {
  const { page: first } = await openNewShop();
  const second = await first.context().newPage();
  await second.goto(server.url);
  await second.getByText('Already open in another tab').waitFor();

  await first.bringToFront();
  await addCustomer(first, 'Ramesh');
  assert.equal(await second.getByTestId('tab-khata').count(), 0);
  await first.close();
  await rowOf(second, 'Ramesh').waitFor();
});

test('an emptied store is refilled from the file copies and the server', async () => {
  const { page } = await openNewShop({ serviceWorkers: 'block' });
  await addCustomer(page, 'Ramesh');
  await untilSynced(page);
  await page.route('**/sync/**', (request) => request.abort());
  await addCustomer(page, 'Suresh');
  await page.getByTestId('sync-failed').waitFor();
  await emptyKeyValueStore(page);
  await page.reload();
  await page.getByTestId('sync-restored').waitFor();
  await rowOf(page, 'Suresh').waitFor();
  assert.equal(await rowOf(page, 'Ramesh').count(), 0);

  await page.unrouteAll();
  await rowOf(page, 'Ramesh').waitFor();
  await untilSynced(page);
});

test('a phone signed out by another keeps its unsent work for the next sign-in', async () => {
  const { page: lost, number } = await openNewShop();
  await goOffline(lost);
  await addCustomer(lost, 'Ramesh');
  await lost.getByText('1 waiting · Offline').waitFor();

  const other = await newDevice();
  await signIn(other, number);
  await tap(other, 'tab-settings');
  await tap(other, 'sign-out-others');
  await tap(other, 'confirm-yes');
  await other.getByText('Other phones are signed out').waitFor();

  await goOnline(lost);
  await lost.getByText('Please sign in again.').waitFor();
  await signIn(lost, number);
  await untilSynced(lost);
  await tap(other, 'sync-now');
  await tap(other, 'tab-khata');
  await rowOf(other, 'Ramesh').waitFor();
});

test('deleting the account leaves nothing of it in the browser', async () => {
  const { page, number } = await openNewShop();
  await addCustomer(page, 'Ramesh');
  await untilSynced(page);
  assert.match(await everythingStored(page), /Ramesh/);
  await tap(page, 'tab-settings');
  await tap(page, 'delete-account');
  await page.getByTestId('delete-word').fill('DELETE');
  await tap(page, 'delete-confirm');

  await page.getByText('The account was deleted').waitFor();
  assert.doesNotMatch(await everythingStored(page), new RegExp(`Ramesh|Gupta|Token|${number}`));
  await signIn(page, number);
  await page.getByText('Set up your shop').waitFor();
});
