// Which copy of a record counts. The phone and the server both decide here, so they agree.

const contentOf = (record) =>
  JSON.stringify(
    Object.keys(record)
      .sort()
      .map((field) => record[field]),
  );

/** The newer `updatedAt` wins; equal stamps are settled by content. A repeat gives `held`. */
export function newerRecord(held, incoming) {
  if (held.updatedAt !== incoming.updatedAt) {
    return incoming.updatedAt > held.updatedAt ? incoming : held;
  }
  return contentOf(incoming) > contentOf(held) ? incoming : held;
}

/** A saved bill changes only from active to cancelled, whatever the stamps say. */
const cancelledIfEither = (held, incoming) =>
  held.status === 'active' && incoming.status === 'cancelled'
    ? { ...held, status: 'cancelled', updatedAt: incoming.updatedAt }
    : held;

const firstStays = (held) => held;

const MERGES = {
  customers: newerRecord,
  categories: newerRecord,
  products: newerRecord,
  bills: cancelledIfEither,
  ledgerEntries: firstStays,
  stockMoves: firstStays,
};

/** What to keep when a pushed or replayed record meets `held`. Gives `held` itself if unchanged. */
export const mergeRecord = (kind, held, incoming) =>
  held ? MERGES[kind](held, incoming) : incoming;

/** What the phone keeps when the server's copy arrives. The server came first, so it leads. */
export const mergePulled = (kind, held, pulled) => (held ? MERGES[kind](pulled, held) : pulled);
