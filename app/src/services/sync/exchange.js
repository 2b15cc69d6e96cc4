import { RECORD_KINDS } from '@kirana/core/records';
import { ApiError } from '../../lib/httpClient.js';

// A download touches each customer's and product's last page once per store. Holding back items in
// proportion to their number keeps the cost of an item the same in a shop of any size.
const HELD_ITEMS_PER_ROW = 4;
const MOST_HELD_ITEMS = 30_000;

const isRefusedWhole = ({ status }) => status === 400 || status === 413;
const countOf = (page) => RECORD_KINDS.reduce((sum, kind) => sum + page[kind].length, 0);

/** A Wi-Fi sign-in page also answers 200. */
function expectAnswer(isWellFormed) {
  if (!isWellFormed) throw new ApiError({ code: 'server' });
}

async function send(api, { ids, changes }) {
  if (changes.shop) {
    expectAnswer((await api.updateShop(changes.shop))?.updatedAt);
    return { accepted: ids };
  }
  const answer = await api.push(changes);
  expectAnswer(Array.isArray(answer?.accepted) && Array.isArray(answer.rejected));
  return answer;
}

async function pushAll(port, api) {
  let mostActions = Infinity;
  for (let batch; (batch = await port.nextBatch(mostActions));) {
    try {
      await port.settle(batch, await send(api, batch));
    } catch (error) {
      if (!isRefusedWhole(error)) throw error;
      // Halving finds the action at fault, or a size that a proxy lets through.
      if (batch.seqs.length > 1) mostActions = Math.ceil(batch.seqs.length / 2);
      else {
        const code = error.status === 413 ? 'too_large' : 'invalid';
        await port.settle(batch, { rejected: batch.ids.map((id) => ({ id, code })) });
      }
    }
  }
}

async function pullPage(api, since) {
  const page = await api.pull(since ?? undefined);
  expectAnswer(page?.shop && RECORD_KINDS.every((kind) => Array.isArray(page[kind])));
  expectAnswer(!page.hasMore || page.cursor > (since ?? ''));
  return page;
}

/** Pulls as much as is worth storing at once, and stores it. Gives true if there is more. */
async function pullSome(port, api, onPulled) {
  const position = port.position();
  const enough = Math.min(position.rows * HELD_ITEMS_PER_ROW, MOST_HELD_ITEMS);
  const pages = [];
  let held = 0;
  try {
    do {
      // What is saved during a long download does not wait for its end.
      await pushAll(port, api);
      pages.push(await pullPage(api, pages.at(-1)?.cursor ?? position.cursor));
      held += countOf(pages.at(-1));
      onPulled(countOf(pages.at(-1)));
    } while (pages.at(-1).hasMore && held < enough);
  } catch (error) {
    if (pages.length > 0) await port.storePulled(position, pages);
    throw error;
  }
  return !(await port.storePulled(position, pages)) || pages.at(-1).hasMore;
}

/** Sends all that can be sent and takes all that is new. `onPulled` hears each page's size. */
export async function exchange(port, api, onPulled) {
  while (await pullSome(port, api, onPulled));
}
