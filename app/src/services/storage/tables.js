import { fromThousandths, toThousandths } from '@kirana/core/quantity';
import { editOfEntry, ledgerTree, readLedgerSummary } from './ledgerPages.js';
import { defineTree } from './pageTree.js';

// Customers, products and categories are tables of rows `{ id, record, history, summary }`, where
// `history` is the tree of a customer's lines or a product's moves. A row has no `record` while
// only its history has arrived.

export const rowTree = defineTree({
  keyOf: (row) => row.id,
  figuresOf: (row) => ({ sum: row.history?.sum ?? 0 }),
  capacity: 16,
  resident: true,
});

// The phone only counts stock, so it keeps no more of a move than that takes.
const moveTree = defineTree({
  keyOf: (move) => move.id,
  figuresOf: (move) => ({ sum: toThousandths(move.delta) }),
  capacity: 48,
});

const editOfMove = ({ id }, decide) => ({
  key: id,
  change(held) {
    const kept = decide(held);
    if (kept?.delta === held?.delta) return held;
    return kept && { id, delta: kept.delta };
  },
});

export const TABLES = {
  customers: {
    history: {
      kind: 'ledgerEntries',
      ownerField: 'customerId',
      tree: ledgerTree,
      editOf: editOfEntry,
      summarise: readLedgerSummary,
    },
    // Field by field: without a JIT, spreading the record took a third of start-up.
    viewOf: ({ record, history, summary }) => ({
      id: record.id,
      name: record.name,
      phone: record.phone,
      createdAt: record.createdAt,
      updatedAt: record.updatedAt,
      deleted: record.deleted,
      balancePaise: history?.sum ?? 0,
      lastEntry: summary?.lastEntry ?? null,
      dueSince: summary?.dueSince ?? null,
      revision: history?.page ?? 0,
    }),
  },
  categories: { viewOf: ({ record }) => record },
  products: {
    history: { kind: 'stockMoves', ownerField: 'productId', tree: moveTree, editOf: editOfMove },
    viewOf: ({ record, history }) => ({ ...record, qty: fromThousandths(history?.sum ?? 0) }),
  },
};
