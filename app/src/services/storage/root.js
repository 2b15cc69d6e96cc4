import * as z from 'zod/mini';
import { numbersAfter } from './accountStore.js';
import { BookError } from './errors.js';

// The root is the one value that is ever overwritten. Writing it is what makes new pages count.

const FORMAT = 1;

const ROOT_KEY = 'root';
// An empty file that outlives a reset of the key-value store, and so gives it away.
const MARKER_PREFIX = 'format-';

const numbers = z.array(z.int());
const tree = z.nullable(z.object({ page: z.int() }));

const rootSchema = z.object({
  format: z.literal(FORMAT),
  contents: z.object({
    shop: z.nullable(z.object({})),
    customers: tree,
    categories: tree,
    products: tree,
    bills: tree,
  }),
  progress: z.object({
    cursor: z.nullable(z.string()),
    complete: z.boolean(),
    restored: z.boolean(),
  }),
  pages: z.object({ next: z.int(), dropped: numbers }),
  outbox: z.object({
    next: z.int(),
    runs: z.array(numbers),
    marks: z.record(z.string(), z.object({ ids: z.array(z.string()) })),
    finished: numbers,
  }),
});

/** Gives `{ root }`, or without a readable one `{ isLost }`, which is false for a new book. */
export async function readRoot(store) {
  const root = await store.get(ROOT_KEY);
  if (rootSchema.safeParse(root).success) return { root };
  const formats = numbersAfter(MARKER_PREFIX, await store.listFiles());
  if (Math.max(root?.format ?? 0, ...formats) > FORMAT) throw new BookError('format_too_new');
  return { isLost: root !== null || formats.length > 0 };
}

export const writeRoot = (store, root) => store.set(ROOT_KEY, { format: FORMAT, ...root });

export const writeMarker = (store) => store.writeFile(`${MARKER_PREFIX}${FORMAT}`, null);
