import { KEYS_PER_CALL, numbersAfter } from './accountStore.js';
import { Damage } from './errors.js';

// Pages are numbered and never overwritten: a change writes new ones, and they count only once the
// book's root names them. A crash between any two writes so leaves the last root's pages whole.

const KEY_PREFIX = 'page-';
const RECENT_PAGES = 300;

const keyOf = (number) => `${KEY_PREFIX}${number}`;

/** Reads that arrive while one call is under way share the next call. */
function batchedReader(store) {
  const waiting = [];
  let reading = false;

  async function drain() {
    reading = true;
    await null;
    while (waiting.length > 0) {
      const batch = waiting.splice(0, KEYS_PER_CALL);
      await store.getMany(batch.map(({ key }) => key)).then(
        (values) => batch.forEach(({ resolve }, index) => resolve(values[index])),
        (error) => batch.forEach(({ reject }) => reject(error)),
      );
    }
    reading = false;
  }

  return (key) =>
    new Promise((resolve, reject) => {
      waiting.push({ key, resolve, reject });
      if (!reading) drain();
    });
}

/** `saved` is what `toSaved` gave when the root was last written. */
export function createPageStore(store, saved = { next: 1, dropped: [] }) {
  const readKey = batchedReader(store);
  const unwritten = new Map();
  const resident = new Map();
  const recent = new Map();
  let { next, dropped } = saved;
  let writtenBelow = next;
  // Pages from this number up were left by a crash, or by a book that had to start again.
  let straysFrom = next;

  function remember(number, page, shape) {
    if (shape.resident) return resident.set(number, page);
    recent.delete(number);
    recent.set(number, page);
    if (recent.size > RECENT_PAGES) recent.delete(recent.keys().next().value);
  }

  async function read(ref, shape) {
    let page = unwritten.get(ref.page) ?? resident.get(ref.page) ?? recent.get(ref.page);
    if (!page) {
      page = await readKey(keyOf(ref.page));
      if (!shape.matches(page, ref)) throw new Damage();
    }
    remember(ref.page, page, shape);
    return page;
  }

  function drop(number) {
    for (const held of [unwritten, resident, recent]) held.delete(number);
    if (number < writtenBelow) dropped.push(number);
  }

  /** Changes that nothing else sees until `keep`. To give them up, let go of the draft. */
  function draft() {
    const added = new Map();
    const replaced = [];
    return {
      read: (ref, shape) => added.get(ref.page)?.page ?? read(ref, shape),
      add(page, shape) {
        added.set(next, { page, shape });
        return next++;
      },
      drop: (number) => replaced.push(number),
      keep() {
        for (const [number, { page, shape }] of added) {
          unwritten.set(number, page);
          remember(number, page, shape);
        }
        replaced.forEach(drop);
      },
    };
  }

  async function removeStrays() {
    const numbers = numbersAfter(KEY_PREFIX, await store.listKeys());
    await store.removeMany(numbers.filter((number) => number >= straysFrom).map(keyOf));
    straysFrom = null;
  }

  return {
    read,
    draft,
    async writeNew() {
      if (straysFrom !== null) await removeStrays();
      writtenBelow = next;
      await store.setMany(Array.from(unwritten, ([number, page]) => [keyOf(number), page]));
      unwritten.clear();
    },
    toSaved: () => ({ next, dropped }),
    /** Only once the root that no longer names them is written. */
    async removeDropped() {
      await store.removeMany(dropped.map(keyOf));
      dropped = [];
    },
    dropAll() {
      for (const held of [unwritten, resident, recent]) held.clear();
      dropped = [];
      straysFrom = 0;
    },
  };
}
