import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { shopSchema } from '../src/records.js';
import { shopFormSchema, shopFormValues } from '../src/shopForm.js';

const filled = { ...shopFormValues(null), name: 'Gupta Kirana', stateCode: '27' };
const read = (typed) => shopFormSchema.safeParse({ ...filled, ...typed });
const faults = (typed) =>
  Object.fromEntries(read(typed).error.issues.map(({ path, message }) => [path[0], message]));

test('a name and a state are enough for a shop', () => {
  assert.deepEqual(read({}).data, {
    name: 'Gupta Kirana',
    address: '',
    stateCode: '27',
    gstRegistered: false,
    gstin: null,
    invoicePrefix: 'INV',
  });
});

test('case, spaces and Indian digits make no difference', () => {
  const { data } = read({ gstin: ' २७ aapfu 0939 f1zv', invoicePrefix: ' gk १ ' });
  assert.equal(data.gstin, '27AAPFU0939F1ZV');
  assert.equal(data.invoicePrefix, 'GK1');
  assert.equal(read({ invoicePrefix: '  ' }).data.invoicePrefix, 'INV');
});

test('each fault is named at its own field, and all at once', () => {
  assert.deepEqual(faults({ name: ' ', gstin: '24AAPFU0939F1ZV', invoicePrefix: 'TOOLONG' }), {
    name: 'name_empty',
    gstin: 'gstin_state',
    invoicePrefix: 'prefix_invalid',
  });
  assert.deepEqual(faults({ stateCode: '', gstin: '27AAPFU0939F1ZV' }), {
    stateCode: 'state_empty',
  });
  assert.deepEqual(faults({ gstin: '27AAPFU0939F1Z' }), { gstin: 'gstin_length' });
  assert.deepEqual(faults({ gstin: '271234567890123' }), { gstin: 'gstin_shape' });
  assert.deepEqual(faults({ address: 'x'.repeat(301) }), { address: 'shop_address_too_long' });
});

test('a registered shop needs what its tax invoices must print', () => {
  assert.deepEqual(faults({ gstRegistered: true }), {
    gstin: 'shop_gstin_needed',
    address: 'shop_address_needed',
  });
  assert.deepEqual(faults({ gstRegistered: true, address: 'Pune', gstin: '27' }), {
    gstin: 'gstin_length',
  });
});

test('whatever the form accepts, the server accepts, and editing it changes nothing', () => {
  const text = fc.string({ unit: 'binary', maxLength: 70 });
  const typedShop = fc.record({
    name: text,
    address: text,
    gstRegistered: fc.boolean(),
    gstin: fc.constantFrom('', '27aapfu0939f1zv', '24AAPFU0939F1ZV'),
    invoicePrefix: fc.oneof(fc.stringMatching(/^[a-z0-9/ -]{0,7}$/), text),
  });
  fc.assert(
    fc.property(typedShop, (typed) => {
      const { data } = read(typed);
      fc.pre(Boolean(data));
      shopSchema.parse({ ...data, language: 'hi', updatedAt: '2026-12-01T00:00:00.000Z' });
      assert.deepEqual(shopFormSchema.parse(shopFormValues(data)), data);
    }),
    { seed: 27, numRuns: 200 },
  );
});
