import { MAX_PUSH_BYTES, MAX_PUSH_ITEMS } from '@kirana/core/limits';
import { RECORD_KINDS } from '@kirana/core/records';
import { asNumbered, asPulled } from './contents.js';
import { ignoreFailure } from './errors.js';
import { changesOf, groupBy, idOf } from './items.js';

// A character takes up to three bytes.
const MAX_PUSH_CHARS = Math.floor(MAX_PUSH_BYTES / 3);
// A save waits for at most one slice of a download.
const ITEMS_PER_SLICE = 500;

const isOfShop = (items) => items[0]?.kind === 'shop';
const rowIdOf = (record) => record.customerId ?? record.productId ?? record.id;

/** Puts what belongs to one page side by side, so that the page is written once. */
function inPageOrder(pulled) {
  return RECORD_KINDS.flatMap((kind) => {
    let records = pulled.flatMap((page) => page[kind]);
    if (kind !== 'bills') {
      const byRow = groupBy(records, rowIdOf);
      records = Array.from(byRow.keys())
        .sort()
        .flatMap((id) => byRow.get(id));
    }
    return records.map((record) => ({ kind, record }));
  });
}

/** What the sync engine needs of a book. */
export function createSyncPort(writer) {
  const { outbox } = writer;

  function nextBatch(mostActions) {
    const seqs = [];
    const items = [];
    const ids = new Set();
    let chars = 0;
    outbox.eachSendable((action) => {
      chars += JSON.stringify(changesOf(action.items)).length;
      const fits =
        seqs.length < mostActions &&
        items.length + action.items.length <= MAX_PUSH_ITEMS &&
        chars <= MAX_PUSH_CHARS &&
        !isOfShop(items) &&
        !isOfShop(action.items) &&
        action.items.every((item) => !ids.has(idOf(item)));
      if (seqs.length > 0 && !fits) return false;
      seqs.push(action.seq);
      items.push(...action.items);
      action.items.forEach((item) => ids.add(idOf(item)));
      return true;
    });
    return seqs.length > 0 ? { seqs, ids: Array.from(ids), changes: changesOf(items) } : null;
  }

  return {
    setWorkListener: writer.setWorkListener,

    /** The next request as `{ seqs, ids, changes }`, or null. The shop's profile goes alone. */
    nextBatch: (mostActions = Infinity) =>
      writer.run(async () => {
        await outbox.load();
        return nextBatch(mostActions);
      }),

    /** Takes the server's answer to a batch. */
    settle: (batch, { accepted = [], rejected = [], numbers = [] }) =>
      writer.run(async () => {
        const numbered = numbers.map(({ id, number, seq }) => ({
          kind: 'bills',
          record: batch.changes.bills.find((bill) => bill.id === id),
          numbering: { number, seq },
        }));
        await writer.apply(numbered, asNumbered);
        outbox.settle(batch.seqs, { accepted, rejected });
        writer.touch();
        await writer.checkpoint().catch(ignoreFailure);
      }),

    /** Where a pull starts, and how many customers and products the book has. */
    position() {
      const { customers, products } = writer.contents();
      const rows = (customers?.count ?? 0) + (products?.count ?? 0);
      return { cursor: writer.progress().cursor, rewinds: writer.rewinds(), rows };
    },

    /**
     * Stores pages that were pulled in turn from `position`, and after them their cursor. Gives
     * false if the cursor was put back meanwhile, so that the pull must start from there.
     */
    async storePulled(position, pulled) {
      const { shop, cursor, hasMore } = pulled.at(-1);
      const items = [{ kind: 'shop', record: shop }, ...inPageOrder(pulled)];
      const isVoid = () => writer.rewinds() !== position.rewinds;

      for (let start = 0; start < items.length && !isVoid(); start += ITEMS_PER_SLICE) {
        await writer.run(async () => {
          if (isVoid()) return;
          await writer.apply(items.slice(start, start + ITEMS_PER_SLICE), asPulled);
          if (start + ITEMS_PER_SLICE >= items.length) {
            const complete = writer.progress().complete || !hasMore;
            writer.setProgress({ cursor: cursor ?? null, complete });
          }
          await writer.checkpoint();
        });
      }
      return !isVoid();
    },
  };
}
