import { TABLES } from './tables.js';

/** The state that screens read. Whatever did not change keeps its identity. */
export function createSnapshots() {
  const views = new Map();
  const lists = { customers: [], categories: null, products: null };
  const listeners = new Set();
  let state = {};

  function changeRows(table, rows) {
    const byId = views.get(table);
    if (!byId) return;
    for (const row of rows) {
      if (row.record) byId.set(row.id, TABLES[table].viewOf(row));
      else byId.delete(row.id);
    }
    lists[table] = Array.from(byId.values());
  }

  return {
    changeRows,
    shownTables: () => Array.from(views.keys()),
    showTable(table, rows) {
      views.set(table, new Map());
      changeRows(table, rows);
    },
    publish(fields) {
      const next = { ...lists, ...fields };
      if (Object.keys(next).every((field) => next[field] === state[field])) return;
      state = next;
      for (const listener of listeners) listener(state);
    },
    getState: () => state,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
