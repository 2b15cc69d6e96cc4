import { ApiError } from '../../../src/lib/httpClient.js';
import { spoil } from '../support/rejectingApi.js';

const FAILURES = [
  { code: 'network' },
  { code: 'timeout' },
  { code: 'server', status: 503 },
  { code: 'rate_limited', status: 429, retryAfterSec: 5 },
];

/**
 * Holds every request and reply until `step` moves one on, so that they overtake each other, get
 * lost and come twice.
 */
export function createNetwork(random) {
  const inFlight = [];
  const rejects = new Set();
  let isHealed = false;

  const unlucky = (share) => !isHealed && random.chance(share);
  const failure = () => new ApiError(random.pick(FAILURES));

  async function deliver(send, { resolve, reject }) {
    if (unlucky(0.1)) return reject(failure());
    if (unlucky(0.01)) return reject(new ApiError({ code: 'signed_out', status: 401 }));
    if (unlucky(0.1)) inFlight.push(send);
    const answer = await send();
    // A page that was the last when it was cut may as well be one of several.
    if (answer.customers?.length + answer.ledgerEntries?.length > 0 && unlucky(0.3)) {
      answer.hasMore = true;
    }
    inFlight.push(() => (unlucky(0.15) ? reject(failure()) : resolve(answer)));
  }

  const held = (send) =>
    new Promise((resolve, reject) => inFlight.push(() => deliver(send, { resolve, reject })));

  return {
    /** The server rejects the records of these ids until the network is healed. */
    rejects,
    connect: (currentApi) => ({
      push(changes) {
        const sent = spoil(structuredClone(changes), rejects);
        return held(() => currentApi().push(sent));
      },
      pull: (since) => held(() => currentApi().pull(since)),
      updateShop: (profile) => held(() => currentApi().updateShop(profile)),
    }),
    isBusy: () => inFlight.length > 0,
    step: () => inFlight.splice(random.between(0, inFlight.length - 1), 1)[0]?.(),
    heal() {
      isHealed = true;
      rejects.clear();
    },
  };
}
