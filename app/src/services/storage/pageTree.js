import { compareText } from '@kirana/core/ledger';

// Items in key order, in a tree of bounded pages. A page is `{ items }` or `{ children }`.
//
// A "part" describes one item or one whole page: its `first` key, its `count` of items, the span
// `from`..`to` of its dates, and sums. A child, and the tree itself, is a part with a `page`
// number. Reads choose by parts, and so open only the pages they need.

const CHILDREN_PER_PAGE = 20;

function combine(parts) {
  const whole = {};
  for (const field in parts[0]) {
    if (field === 'page' || field === 'item') continue;
    let value = parts[0][field];
    for (let index = 1; index < parts.length && field !== 'first'; index++) {
      const other = parts[index][field];
      if (field === 'from') value = other < value ? other : value;
      else if (field === 'to') value = other > value ? other : value;
      else value += other;
    }
    whole[field] = value;
  }
  return whole;
}

/** The last page of a tree grows at its end and is filled up; any other is split evenly. */
function split(entries, { capacity, weightOf = () => 1 }, isLast) {
  const total = entries.reduce((sum, entry) => sum + weightOf(entry), 0);
  const most = isLast ? capacity : Math.ceil(total / Math.ceil(total / capacity));
  const runs = [];
  let weight = Infinity;
  for (const entry of entries) {
    weight += weightOf(entry);
    if (weight > most) {
      runs.push([]);
      weight = weightOf(entry);
    }
    runs.at(-1).push(entry);
  }
  return runs;
}

const childFor = (children, key) =>
  Math.max(
    0,
    children.findLastIndex((child) => child.first <= key),
  );

export const byNewestKey = (a, b) => compareText(b.first, a.first);

// Parts never overlap in keys, so a page sorts ahead of every item that is not inside it and that
// one of its own could precede.
const byNewestDate = (a, b) => compareText(b.to, a.to) || byNewestKey(a, b);

/**
 * `keyOf(item)` never changes for an item. `figuresOf(item)` gives its dates and sums. A page holds
 * items up to `capacity` by `weightOf`. The pages of a `resident` tree stay in memory once read.
 */
export function defineTree({ keyOf, figuresOf, capacity, weightOf, resident = false }) {
  function partOf(item) {
    const part = figuresOf(item);
    part.first = keyOf(item);
    part.count = 1;
    part.item = item;
    return part;
  }

  const partsOf = (page) => page.children ?? page.items.map(partOf);

  function matches(page, ref) {
    try {
      const found = combine(partsOf(page));
      return Object.keys(ref).every((field) => field === 'page' || ref[field] === found[field]);
    } catch {
      return false;
    }
  }

  const shape = { resident, matches };

  function addPages(draft, field, entries, isLast) {
    const limits = field === 'items' ? { capacity, weightOf } : { capacity: CHILDREN_PER_PAGE };
    return split(entries, limits, isLast).map((run) => {
      const page = { [field]: run };
      const ref = combine(partsOf(page));
      ref.page = draft.add(page, shape);
      return ref;
    });
  }

  function editItems(items, edits) {
    const byKey = new Map(items.map((item) => [keyOf(item), item]));
    for (const { key, change } of edits) {
      const item = change(byKey.get(key));
      if (item) byKey.set(key, item);
      else byKey.delete(key);
    }
    return Array.from(byKey.keys())
      .sort()
      .map((key) => byKey.get(key));
  }

  async function editChildren(draft, children, edits, isLast) {
    const shares = [];
    for (const one of edits) (shares[childFor(children, one.key)] ??= []).push(one);
    const lastIndex = isLast ? children.length - 1 : -1;
    const edited = children.map((child, index) =>
      shares[index] ? editPage(draft, child, shares[index], index === lastIndex) : child,
    );
    return (await Promise.all(edited)).flat();
  }

  /** Gives the pages that take this one's place: itself, none, one or several. */
  async function editPage(draft, ref, edits, isLast) {
    const { items, children } = ref ? await draft.read(ref, shape) : { items: [] };
    const before = items ?? children;
    const after = items
      ? editItems(items, edits)
      : await editChildren(draft, children, edits, isLast);
    if (after.length === before.length && after.every((entry, index) => entry === before[index])) {
      return ref ? [ref] : [];
    }
    if (ref) draft.drop(ref.page);
    return addPages(draft, items ? 'items' : 'children', after, isLast);
  }

  /**
   * Gives the tree after `edits`, each `{ key, change(heldItem) }`, where `change` gives the item to
   * keep, if any. An empty tree is null, and an unchanged tree is the very one given.
   */
  async function edit(draft, tree, edits) {
    let refs = await editPage(draft, tree, edits, true);
    while (refs.length > 1) refs = addPages(draft, 'children', refs, true);
    return refs[0] ?? null;
  }

  async function find(pages, ref, key) {
    if (!ref) return undefined;
    const { items, children } = await pages.read(ref, shape);
    if (items) return items.find((item) => keyOf(item) === key);
    return find(pages, children[childFor(children, key)], key);
  }

  async function readAll(pages, ref) {
    if (!ref) return [];
    const { items, children } = await pages.read(ref, shape);
    return items ?? (await Promise.all(children.map((child) => readAll(pages, child)))).flat();
  }

  /**
   * The wanted parts in `order`, after opening the pages that `choose(parts)` names, round by
   * round, until it names none.
   */
  async function openParts(pages, tree, { wants, choose, order = byNewestDate }) {
    let parts = tree && wants(tree) ? [tree] : [];
    for (;;) {
      const chosen = new Set(choose(parts).filter((part) => part.page));
      if (chosen.size === 0) return parts;
      const opened = await Promise.all(Array.from(chosen, (ref) => pages.read(ref, shape)));
      const inner = opened.flatMap((page) => partsOf(page).filter(wants).reverse());
      parts = parts
        .filter((part) => !chosen.has(part))
        .concat(inner)
        .sort(order);
    }
  }

  /** The first `limit` wanted items in `order`. `wants` is asked of pages as well as of items. */
  async function newest(pages, tree, { wants, limit = Infinity, order }) {
    function choose(parts) {
      let end = 0;
      for (let covered = 0; covered < limit && end < parts.length; end++) {
        covered += parts[end].count;
      }
      return parts.slice(0, end);
    }
    const parts = await openParts(pages, tree, { wants, choose, order });
    return parts.slice(0, limit).map((part) => part.item);
  }

  return { edit, find, readAll, openParts, newest };
}
