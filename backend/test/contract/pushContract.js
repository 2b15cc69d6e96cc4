import assert from 'node:assert/strict';
import { it } from 'node:test';
import { newerRecord } from '@kirana/core/merge';
import { assertRejected, assertSameRecords } from '../support/assertions.js';
import {
  aCategory,
  aCustomer,
  aMove,
  anEntry,
  aProduct,
  aRevision,
  aShop,
  idsOf,
  later,
  many,
  recordsIn,
} from '../support/records.js';

const AWKWARD_TEXTS = [
  '<b>Raju</b> & Sons',
  '=1+1',
  'D\'Souza "Bakery"',
  '{{name}} $t(x) 100%',
  'श्री रामानंदाचार्य जी',
  '🙂'.repeat(60),
  "back\\slash\\' ? ?? :name $1 $$ ",
  'PRAGMA INDEX_LIST; -- IN (?) FOR UPDATE',
  '007',
];

export function pushContract({ newShop, stockedShop }) {
  it('gives back each record as it was sent, with values at their limits', async () => {
    const api = await newShop();
    const customer = aCustomer({ phone: '0123456789', deleted: true });
    const category = aCategory({ updatedAt: '1969-12-31T23:59:59.999Z' });
    const product = aProduct({ categoryId: category.id, gstRatePct: 0.25, lowStockAt: 1.005 });
    const changes = {
      customers: [customer],
      categories: [category],
      products: [product],
      ledgerEntries: [
        anEntry(customer, { amountPaise: 1e9, updatedAt: '9999-12-31T23:59:59.999Z' }),
      ],
      stockMoves: [-10_000_000, 0.001, 9_999_999.999].map((delta) => aMove(product, { delta })),
    };
    const { accepted, rejected, numbers } = await api.push(changes);
    assert.deepEqual([accepted.sort(), rejected, numbers], [idsOf(recordsIn(changes)), [], []]);
    assertSameRecords(recordsIn(await api.pull()), recordsIn(changes));
  });

  it('keeps text as text', async () => {
    const api = await newShop();
    const customers = AWKWARD_TEXTS.map((name) => aCustomer({ name }));
    const ledgerEntries = customers.map((customer) => anEntry(customer, { note: customer.name }));
    await api.push({ customers, ledgerEntries });
    assertSameRecords(recordsIn(await api.pull()), [...customers, ...ledgerEntries]);
    for (const [index, name] of AWKWARD_TEXTS.entries()) {
      await api.updateShop(aShop({ name, updatedAt: later(index + 1) }));
      assert.equal((await api.pull()).shop.name, name);
    }
  });

  it('drops unknown fields and fills in optional ones', async () => {
    const api = await newShop();
    const customer = aCustomer();
    const sent = { ...customer, phone: undefined, deleted: undefined, balancePaise: 7 };
    await api.push({ customers: [sent], suppliers: [1] });
    assert.deepEqual(recordsIn(await api.pull()), [customer]);
  });

  it('takes a newer version, and accepts a repeat or a stale one without change', async () => {
    const { api, customer } = await stockedShop();
    const renamed = { ...customer, name: 'Ramesh & Sons', updatedAt: later(1) };
    await api.push({ customers: [renamed] });
    const { customers, cursor } = await api.pull();
    assert.deepEqual(customers, [renamed]);
    for (const version of [customer, renamed]) {
      assert.deepEqual((await api.push({ customers: [version] })).accepted, [customer.id]);
    }
    assert.deepEqual(recordsIn(await api.pull(cursor)), []);
  });

  it('settles equal stamps as the phone does, in either order', async () => {
    const product = aProduct();
    const versions = [product, { ...product, lowStockAt: 12.5 }];
    for (const order of [versions, versions.toReversed()]) {
      const api = await newShop();
      for (const version of order) await api.push({ products: [version] });
      assert.deepEqual((await api.pull()).products, [newerRecord(...versions)]);
    }
  });

  it('keeps the first copy of an entry and of a move', async () => {
    const { api, customer, product } = await stockedShop();
    const [entry, move] = [anEntry(customer), aMove(product)];
    const rewritten = { ...entry, amountPaise: 1, updatedAt: later(9) };
    await api.push({ ledgerEntries: [entry, rewritten], stockMoves: [move] });
    const again = await api.push({
      ledgerEntries: [rewritten],
      stockMoves: [{ ...move, delta: 1 }],
    });
    assert.deepEqual(again.accepted, [entry.id, move.id]);
    const { ledgerEntries, stockMoves } = await api.pull();
    assert.deepEqual([ledgerEntries, stockMoves], [[entry], [move]]);
  });

  it('rejects each invalid item and takes the rest', async () => {
    const { api, customer } = await stockedShop();
    const faults = [
      { date: '2027-02-30' },
      { note: 'a\0b' },
      { note: '\ud83d' },
      { note: 'n'.repeat(201) },
      { amountPaise: 0 },
      { amountPaise: 1.5 },
      { amountPaise: '500' },
      { amountPaise: 1e9 + 1 },
      { createdAt: '2027-01-05' },
      { id: 'ABCDEF00-0000-4000-8000-000000000000' },
      { id: undefined },
    ];
    const bad = [...faults.map((fault) => anEntry(customer, fault)), null, 7, 'entry', []];
    const good = anEntry(customer);
    const answer = await api.push({ ledgerEntries: [...bad, good] });
    assertRejected(answer, bad, 'invalid');
    assert.deepEqual(answer.accepted, [good.id]);
    assert.deepEqual((await api.pull()).ledgerEntries, [good]);
  });

  it('rejects what names a missing parent, and takes it once the parent is there', async () => {
    const api = await newShop();
    const [customer, category] = [aCustomer({ deleted: true }), aCategory()];
    const [entry, product] = [anEntry(customer), aProduct({ categoryId: category.id })];
    const children = {
      products: [product],
      ledgerEntries: [entry, aRevision(entry)],
      stockMoves: [aMove(product)],
    };
    assertRejected(await api.push(children), recordsIn(children), 'missing_parent');
    await api.push({ customers: [customer], categories: [category] });
    assert.deepEqual((await api.push(children)).rejected, []);
  });

  it('never lets one id stand for two kinds of record', async () => {
    const { api, customer, product } = await stockedShop();
    const fresh = aCustomer();
    const categories = [aCategory({ id: customer.id }), aCategory({ id: fresh.id })];
    assertRejected(await api.push({ customers: [fresh], categories }), categories, 'invalid');
    const ledgerEntries = [anEntry(product)];
    assertRejected(await api.push({ ledgerEntries }), ledgerEntries, 'missing_parent');
  });

  it('takes a revision only of an original, with its customer and createdAt', async () => {
    const { api, customer } = await stockedShop();
    const [other, entry] = [aCustomer(), anEntry(customer)];
    const revision = aRevision(entry, { amountPaise: 100 });
    await api.push({ customers: [other], ledgerEntries: [revision, entry] });
    const bad = [
      aRevision(revision),
      aRevision(entry, { customerId: other.id }),
      aRevision(entry, { createdAt: later(1) }),
    ];
    assertRejected(await api.push({ ledgerEntries: bad }), bad, 'invalid');
    assertSameRecords((await api.pull()).ledgerEntries, [entry, revision]);
  });

  it('takes 500 items, and refuses more, or over 2 MB, as a whole', async () => {
    const api = await newShop();
    const customers = many(500, () => aCustomer());
    const tooLarge = { status: 413, code: 'too_large' };
    await assert.rejects(api.push({ customers, categories: [aCategory()] }), tooLarge);
    await assert.rejects(api.push({ customers, padding: 'x'.repeat(2 ** 21) }), tooLarge);
    await assert.rejects(api.push({ customers, bills: {} }), { status: 400, code: 'invalid' });
    assert.deepEqual(recordsIn(await api.pull()), []);
    assert.equal((await api.push({ customers })).accepted.length, 500);
  });
}
