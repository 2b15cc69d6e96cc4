import { RECORD_KINDS } from '@kirana/core/records';

// An "item" is `{ kind, record }`, the kind being one of the synced arrays or 'shop'. In an action
// it also holds `before`, the copy that it replaced, if there was one.

export const idOf = ({ kind, record }) => (kind === 'shop' ? kind : record.id);

/** The items of a push or of a pulled page, parents first. */
export const itemsOf = (changes) =>
  RECORD_KINDS.flatMap((kind) => (changes[kind] ?? []).map((record) => ({ kind, record })));

export function changesOf(items) {
  const changes = {};
  for (const { kind, record } of items) {
    if (kind === 'shop') changes.shop = record;
    else (changes[kind] ??= []).push(record);
  }
  return changes;
}

export function groupBy(values, keyOf) {
  const groups = new Map();
  for (const value of values) {
    const key = keyOf(value);
    if (groups.has(key)) groups.get(key).push(value);
    else groups.set(key, [value]);
  }
  return groups;
}
