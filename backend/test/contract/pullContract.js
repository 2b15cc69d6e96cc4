import assert from 'node:assert/strict';
import { it } from 'node:test';
import { RECORD_KINDS } from '@kirana/core/records';
import {
  aBill,
  aCustomer,
  aMove,
  anEntry,
  aShop,
  idsOf,
  later,
  many,
  pullAll,
  recordsIn,
} from '../support/records.js';

const sizesOf = (pages) => pages.map((page) => recordsIn(page).length);

export function pullContract({ newShop, stockedShop }) {
  it('gives an empty shop a cursor that finds its first push', async () => {
    const api = await newShop();
    const { cursor, ...rest } = await api.pull();
    const noRecords = Object.fromEntries(RECORD_KINDS.map((kind) => [kind, []]));
    assert.deepEqual(rest, { shop: aShop(), ...noRecords, hasMore: false });
    const customer = aCustomer();
    await api.push({ customers: [customer] });
    assert.deepEqual((await api.pull(cursor)).customers, [customer]);
  });

  it('gives only what is new, whatever the clock of the phone that sent it', async () => {
    const { api, customer } = await stockedShop();
    let { cursor } = await api.pull();
    for (const at of ['2099-01-01T00:00:00.000Z', '2001-01-01T00:00:00.000Z']) {
      const entry = anEntry(customer, { createdAt: at, updatedAt: at, date: at.slice(0, 10) });
      await api.push({ ledgerEntries: [entry] });
      const page = await api.pull(cursor);
      assert.deepEqual(recordsIn(page), [entry]);
      assert.ok(page.cursor > cursor);
      ({ cursor } = page);
    }
  });

  it('leaves the cursor as it was when there is nothing new', async () => {
    const { api } = await stockedShop();
    for (const since of [(await api.pull()).cursor, '2999-01-01T05:30:00+05:30']) {
      const page = await api.pull(since);
      assert.deepEqual([recordsIn(page), page.cursor, page.hasMore], [[], since, false]);
    }
  });

  it('refuses a since that is not a time', async () => {
    const api = await newShop();
    for (const since of ['yesterday', '5', '2027-01-05', '2027-02-30T00:00:00.000Z']) {
      await assert.rejects(api.pull(since), { status: 400, code: 'invalid' });
    }
  });

  it('fills a page to 2,000 items at most, and never splits a push', async () => {
    const { api, customer, product } = await stockedShop();
    const sent = [customer, product];
    for (const size of [498, 500, 500, 500, 1, 500, 500, 500, 500, 3]) {
      const changes = {
        ledgerEntries: many(size - 1, () => anEntry(customer)),
        stockMoves: [aMove(product)],
      };
      await api.push(changes);
      sent.push(...recordsIn(changes));
    }
    const all = await pullAll(api);
    assert.deepEqual(sizesOf(all.pages), [2_000, 1_501, 503]);
    assert.deepEqual(idsOf(recordsIn(all)), idsOf(sent));
    for (const page of all.pages) assert.deepEqual(page.shop, aShop());
  });

  it('counts a long bill by its lines, and still gives a heavy push whole', async () => {
    const { api, product } = await stockedShop();
    for (const count of [11, 5, 5, 1]) {
      await api.push({ bills: many(count, () => aBill(product, { lineCount: 200 })) });
    }
    assert.deepEqual(sizesOf((await pullAll(api)).pages), [2, 11, 10, 1]);
  });

  it('gives a changed record again, once, in its newest form', async () => {
    const { api, customer } = await stockedShop();
    const { cursor } = await api.pull();
    const versions = [1, 2].map((n) => ({ ...customer, name: `Name ${n}`, updatedAt: later(n) }));
    for (const version of versions) await api.push({ customers: [version] });
    assert.deepEqual(recordsIn(await api.pull(cursor)), [versions[1]]);
  });
}
