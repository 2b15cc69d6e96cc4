import assert from 'node:assert/strict';
import { after, describe, it } from 'node:test';
import { accountContract } from './contract/accountContract.js';
import { billContract } from './contract/billContract.js';
import { pullContract } from './contract/pullContract.js';
import { pushContract } from './contract/pushContract.js';
import { startDeployment } from './support/deployment.js';
import { createMemoryApi } from './support/memoryApi.js';
import { aCustomer, aProduct, aShop } from './support/records.js';

const deployment = await startDeployment();
after(deployment.stop);

const BACKENDS = { 'the real server': deployment.newAccount, 'the stand-in': createMemoryApi };

for (const [name, newAccount] of Object.entries(BACKENDS)) {
  async function newShop() {
    const api = await newAccount();
    await api.createShop(aShop());
    return api;
  }

  async function stockedShop() {
    const [api, customer, product] = [await newShop(), aCustomer(), aProduct()];
    await api.push({ customers: [customer], products: [product] });
    return { api, customer, product };
  }

  describe(name, () => {
    for (const contract of [accountContract, pushContract, billContract, pullContract]) {
      contract({ newAccount, newShop, stockedShop });
    }
  });
}

describe('faults of the stand-in', () => {
  it('fails a number of calls, before or after they take effect', async () => {
    const api = createMemoryApi();
    await api.createShop(aShop());
    const [dropped, replyLost] = [aCustomer(), aCustomer()];
    api.failWith('network', { times: 1 });
    await assert.rejects(api.push({ customers: [dropped] }), { code: 'network' });
    api.failWith('timeout', { afterApplying: true });
    await assert.rejects(api.push({ customers: [replyLost] }), { code: 'timeout' });
    await assert.rejects(api.pull(), { code: 'timeout' });
    api.recover();
    assert.deepEqual((await api.pull()).customers, [replyLost]);
  });

  it('holds a call back until its clock says so', async () => {
    const timers = [];
    const clock = { now: Date.now, setTimeout: (fire, ms) => timers.push({ fire, ms }) };
    const api = createMemoryApi({ clock });
    api.delayBy(3_000);
    const creating = api.createShop(aShop());
    await assert.rejects(api.anotherPhone().pull(), { code: 'shop_missing' });
    assert.equal(timers[0].ms, 3_000);
    timers[0].fire();
    assert.deepEqual(await creating, aShop());
  });
});
