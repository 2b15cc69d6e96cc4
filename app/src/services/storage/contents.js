import { mergePulled, mergeRecord, newerRecord } from '@kirana/core/merge';
import { billTree, keyOfBill } from './billPages.js';
import { groupBy } from './items.js';
import { rowTree, TABLES } from './tables.js';

/** The shop's profile and the four trees that hold all else. */
export const EMPTY_CONTENTS = {
  shop: null,
  customers: null,
  categories: null,
  products: null,
  bills: null,
};

function isSame(a, b) {
  if (!a || !b || typeof a !== 'object') return a === b;
  const fields = Object.keys(a);
  return fields.length === Object.keys(b).length && fields.every((key) => isSame(a[key], b[key]));
}

// A "rule" is given an item and the copy held, if any, and gives the copy to keep, if any.

const newerShop = (held, shop) => (held ? newerRecord(held, shop) : shop);

export function asSaved({ kind, record }, held) {
  if (kind === 'shop') return newerShop(held, record);
  const stored = kind === 'bills' ? { ...record, number: null, seq: null } : record;
  return mergeRecord(kind, held, stored);
}

export function asPulled({ kind, record }, held) {
  const kept = kind === 'shop' ? newerShop(held, record) : mergePulled(kind, held, record);
  return isSame(kept, held) ? held : kept;
}

/** Takes back what a rejected item wrote, unless a later copy has replaced that. */
export const asWithdrawn = ({ record, before }, held) =>
  held?.updatedAt === record.updatedAt ? before : held;

export const asNumbered = ({ numbering }, held) => held && { ...held, ...numbering };

const applyInTurn = (items, rule, held) => items.reduce((kept, item) => rule(item, kept), held);

async function editRow(draft, table, row, items, rule) {
  const { history: spec } = TABLES[table];
  const own = items.filter((item) => item.kind === table);
  const edits = items
    .filter((item) => item.kind !== table)
    .map((item) => spec.editOf(item.record, (held) => rule(item, held)));

  const record = applyInTurn(own, rule, row.record);
  let { history, summary } = row;
  if (edits.length > 0) history = (await spec.tree.edit(draft, history, edits)) ?? undefined;
  if (history !== row.history) summary = await spec.summarise?.(draft, history);
  const isUnchanged = record === row.record && history === row.history;
  return isUnchanged ? null : { id: row.id, record, history, summary };
}

async function editTable(draft, table, tree, items, rule) {
  const { kind: historyKind, ownerField } = TABLES[table].history ?? {};
  const itemsByRow = groupBy(
    items.filter(({ kind }) => kind === table || kind === historyKind),
    ({ kind, record }) => (kind === table ? record.id : record[ownerField]),
  );
  const edited = await Promise.all(
    Array.from(itemsByRow, async ([id, itsItems]) => {
      const row = (await rowTree.find(draft, tree, id)) ?? { id };
      return editRow(draft, table, row, itsItems, rule);
    }),
  );
  const rows = edited.filter(Boolean);
  if (rows.length === 0) return { tree, rows };
  const edits = rows.map((row) => ({
    key: row.id,
    change: () => (row.record || row.history ? row : undefined),
  }));
  return { tree: await rowTree.edit(draft, tree, edits), rows };
}

/**
 * Works out the contents after `items`, in a draft. Saves, replays and pulls all pass through here.
 * Gives `{ contents, rows }`, the latter being `[table, changed rows]` pairs.
 */
export async function applyItems(draft, held, items, rule) {
  const ofKind = (kind) => items.filter((item) => item.kind === kind);
  const contents = { ...held, shop: applyInTurn(ofKind('shop'), rule, held.shop) ?? null };

  const billEdits = ofKind('bills').map((item) => ({
    key: keyOfBill(item.record),
    change: (bill) => rule(item, bill),
  }));
  if (billEdits.length > 0) contents.bills = await billTree.edit(draft, held.bills, billEdits);

  const rows = [];
  for (const table of Object.keys(TABLES)) {
    const edited = await editTable(draft, table, held[table], items, rule);
    contents[table] = edited.tree;
    if (edited.rows.length > 0) rows.push([table, edited.rows]);
  }
  return { contents, rows };
}
