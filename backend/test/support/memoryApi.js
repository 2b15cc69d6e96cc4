import { ApiError } from '../../../app/src/lib/httpClient.js';
import { Refusal } from '../../src/utils/refusal.js';
import { createMemoryShop } from './memoryShop.js';

const overTheWire = (value) => (value === undefined ? value : JSON.parse(JSON.stringify(value)));

function connectPhone(account, clock) {
  let fault = null;
  let delayMs = 0;
  const phone = {};
  account.signedIn.add(phone);

  function answer(handle, sent) {
    if (account.deleted) throw new ApiError({ code: 'account_deleted', status: 410 });
    if (!account.signedIn.has(phone)) throw new ApiError({ code: 'signed_out', status: 401 });
    try {
      return overTheWire(handle(sent));
    } catch (error) {
      throw error instanceof Refusal ? new ApiError(error) : error;
    }
  }

  const asCall = (handle) => async (argument) => {
    const sent = overTheWire(argument);
    const failure = fault?.timesLeft > 0 ? fault : null;
    if (failure) failure.timesLeft -= 1;
    if (delayMs > 0) await new Promise((resolve) => clock.setTimeout(resolve, delayMs));
    if (!failure) return answer(handle, sent);
    if (failure.afterApplying) answer(handle, sent);
    throw new ApiError(failure);
  };

  return Object.assign(phone, {
    createShop: asCall(account.shop.createShop),
    updateShop: asCall(account.shop.updateShop),
    push: asCall(account.shop.push),
    pull: asCall(account.shop.pull),
    signOut: asCall(({ others } = {}) => {
      if (others) account.signedIn = new Set([phone]);
      else account.signedIn.delete(phone);
    }),
    deleteAccount: asCall(() => {
      account.deleted = true;
    }),

    /** Calls fail with this code. With `afterApplying` they take effect, and the reply is lost. */
    failWith(code, { times = Infinity, afterApplying = false, status, retryAfterSec } = {}) {
      fault = { code, status, retryAfterSec, afterApplying, timesLeft: times };
    },
    delayBy(ms) {
      delayMs = ms;
    },
    recover() {
      fault = null;
      delayMs = 0;
    },
    /** Another phone signed in to the same shop, with faults of its own. */
    anotherPhone: () => connectPhone(account, clock),
  });
}

const realClock = { now: () => Date.now(), setTimeout: (work, ms) => setTimeout(work, ms) };

/** A stand-in for the app's account API, for one account whose shop is not set up yet. */
export function createMemoryApi({ clock = realClock } = {}) {
  const shop = createMemoryShop(() => clock.now());
  return connectPhone({ shop, signedIn: new Set(), deleted: false }, clock);
}
