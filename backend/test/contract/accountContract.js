import assert from 'node:assert/strict';
import { it } from 'node:test';
import { aShop, later } from '../support/records.js';

export function accountContract({ newAccount, newShop }) {
  it('refuses sync and profile edits until the shop is set up', async () => {
    const api = await newAccount();
    const missing = { status: 409, code: 'shop_missing' };
    await assert.rejects(api.push({}), missing);
    await assert.rejects(api.pull(), missing);
    await assert.rejects(api.updateShop(aShop()), missing);
    assert.deepEqual(await api.createShop({ ...aShop(), unknown: 1 }), aShop());
  });

  it('keeps the newest profile, whichever call brings it', async () => {
    const api = await newShop();
    const renamed = aShop({ name: 'शर्मा किराना', gstin: null, updatedAt: later(5) });
    assert.deepEqual(await api.updateShop(renamed), renamed);
    assert.deepEqual(await api.updateShop(aShop({ updatedAt: later(4) })), renamed);
    assert.deepEqual(await api.createShop(aShop()), renamed);
    const inTamil = aShop({ language: 'ta', updatedAt: later(6) });
    assert.deepEqual(await api.createShop(inTamil), inTamil);
    assert.deepEqual((await api.pull()).shop, inTamil);
  });

  it('refuses a profile that breaks a rule', async () => {
    const api = await newShop();
    for (const fault of [{ stateCode: '24' }, { invoicePrefix: 'INVOICE' }, { name: ' ' }]) {
      const profile = aShop({ ...fault, updatedAt: later(1) });
      await assert.rejects(api.updateShop(profile), { status: 400, code: 'invalid' });
    }
    assert.deepEqual((await api.pull()).shop, aShop());
  });

  it('signs out this phone, or every other', async () => {
    const kept = await newShop();
    const [leaving, lost] = [await kept.anotherPhone(), await kept.anotherPhone()];
    await leaving.signOut({ others: false });
    await assert.rejects(leaving.pull(), { code: 'signed_out' });
    await assert.rejects(leaving.signOut({ others: true }), { code: 'signed_out' });
    assert.deepEqual((await lost.pull()).shop, aShop());

    await kept.signOut({ others: true });
    await assert.rejects(lost.pull(), { code: 'signed_out' });
    assert.deepEqual((await kept.pull()).shop, aShop());
  });

  it('tells every phone that the account is deleted', async () => {
    const api = await newShop();
    const other = await api.anotherPhone();
    await api.deleteAccount();
    const deleted = { status: 410, code: 'account_deleted' };
    await assert.rejects(api.deleteAccount(), deleted);
    await assert.rejects(other.pull(), deleted);
    await assert.rejects(other.createShop(aShop()), deleted);
  });
}
