import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { accountStore } from '../../src/services/storage/accountStore.js';
import { createPageStore } from '../../src/services/storage/pageStore.js';
import { byNewestKey, defineTree } from '../../src/services/storage/pageTree.js';
import { createFakeDevice } from './support/fakeDevice.js';
import { ACCOUNT_ID } from './support/phone.js';
import { assertNothingStray } from './support/storedValues.js';

const CAPACITY = 2;

const tree = defineTree({
  keyOf: (item) => item.key,
  figuresOf: (item) => ({ sum: item.value }),
  capacity: CAPACITY,
});

const key = fc.integer({ min: 100, max: 300 }).map(String);
const change = fc.record({ key, value: fc.option(fc.nat(99), { freq: 3 }) });
const batch = fc.record({
  changes: fc.array(change, { maxLength: 80, size: 'max' }),
  isKept: fc.boolean(),
});

test('a tree holds what a Map holds, in bounded pages, and leaves no page behind', () =>
  fc.assert(
    fc.asyncProperty(fc.array(batch, { minLength: 1 }), key, async (batches, sought) => {
      const device = createFakeDevice();
      const store = accountStore({ ...device.boot(), accountId: ACCOUNT_ID });
      const expected = new Map();
      let pages = createPageStore(store);
      let root = null;

      for (const { changes, isKept } of batches) {
        const draft = pages.draft();
        const edits = changes.map((one) => ({ key: one.key, change: () => one.value && one }));
        const edited = await tree.edit(draft, root, edits);
        if (!isKept) continue;
        draft.keep();
        root = edited;
        for (const one of changes) expected.set(one.key, one.value ? one : undefined);
        await pages.writeNew();
        await pages.removeDropped();
        pages = createPageStore(store, pages.toSaved());
      }

      const items = [...expected.keys()].sort().flatMap((one) => expected.get(one) ?? []);
      assert.equal(JSON.stringify(await tree.readAll(pages, root)), JSON.stringify(items));
      assert.equal((await tree.find(pages, root, sought))?.value, expected.get(sought)?.value);
      assert.equal(
        root?.sum ?? 0,
        items.reduce((sum, item) => sum + item.value, 0),
      );
      const last = await tree.newest(pages, root, { wants: Boolean, limit: 5, order: byNewestKey });
      assert.equal(JSON.stringify(last), JSON.stringify(items.slice(-5).reverse()));

      for (const text of device.values.values()) {
        assert.ok((JSON.parse(text).items?.length ?? 0) <= CAPACITY);
      }
      await store.set('root', root);
      assertNothingStray(device);
    }),
    { seed: 7, numRuns: 100 },
  ));
