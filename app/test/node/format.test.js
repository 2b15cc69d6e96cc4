import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { createFakeDevice } from './support/fakeDevice.js';
import { contentsOf, entryOf, startPhone } from './support/phone.js';
import { keyOf } from './support/storedValues.js';

// What a phone held under format 1, stopped before its last save had reached the pages. Never
// regenerate it: phones in use hold the same.
const stored = JSON.parse(readFileSync(new URL('./fixtures/format-1.json', import.meta.url)));

const storedDevice = () =>
  createFakeDevice({
    values: new Map(Object.entries(stored.values)),
    texts: new Map(Object.entries(stored.files)),
  });

test('a book of format 1 opens whole, and takes more entries', async () => {
  const phone = await startPhone({ device: storedDevice() });
  const { shop, customers, products, categories, ledgers, bills } = await contentsOf(phone.book);
  const [{ id, name, balancePaise, dueSince }] = customers;
  assert.deepEqual([name, balancePaise, dueSince], ['Ramesh', 453_00, '2026-12-11']);
  assert.equal(ledgers[id].length, 25);
  assert.equal(ledgers[id].find((line) => line.earlier.length > 0).current.note, 'दूध');
  assert.deepEqual(
    [shop.name, products[0].qty, categories[0].name, bills[0].number],
    ['Sharma Kirana', 7.5, 'Grains', 'INV/26-27/0001'],
  );
  assert.equal(await phone.book.readNote('order'), 'name');

  await phone.book.addEntry(entryOf(id, 47));
  const { complete, restored, unsentCount, rejected } = phone.state();
  assert.deepEqual([complete, restored, unsentCount, rejected.length], [true, false, 4, 1]);
  assert.equal(phone.customer(id).balancePaise, 500_00);
});

const NEWER = {
  'its root': ({ values }) => values.set(keyOf('root'), '{"format":2}'),
  'its files, after a reset': ({ values, texts }) => {
    values.clear();
    texts.set(keyOf('format-2'), 'null');
  },
};

for (const [where, makeNewer] of Object.entries(NEWER)) {
  test(`a book with a newer format in ${where} is refused untouched`, async () => {
    const device = storedDevice();
    makeNewer(device);
    await assert.rejects(startPhone({ device }), { code: 'format_too_new' });
    assert.equal(device.counts.writes, 0);
  });
}
