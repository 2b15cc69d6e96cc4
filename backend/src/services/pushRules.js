import { invoiceNumber } from '@kirana/core/gst';
import { MAX_PUSH_ITEMS } from '@kirana/core/limits';
import { mergeRecord } from '@kirana/core/merge';
import { parentsOf, RECORD_KINDS, RECORD_SCHEMAS } from '@kirana/core/records';
import { describeIssue, Refusal } from '../utils/refusal.js';

// What a push does to a shop, with no I/O. The server and its in-memory stand-in both decide here.
// An "item" is `{ kind, id, billId, record, rejection }`; `held` maps an id to `{ kind, record }`.

const invalid = (message) => ({ status: 422, code: 'invalid', message });
const textOrNull = (value) => (typeof value === 'string' ? value : null);

function billIdOf(kind, sent) {
  if (kind === 'bills') return sent?.id;
  return kind === 'ledgerEntries' || kind === 'stockMoves' ? sent?.billId : null;
}

function readItem(kind, sent) {
  const { data: record, error } = RECORD_SCHEMAS[kind].safeParse(sent);
  const rejection = error && invalid(describeIssue(error));
  const billId = textOrNull(billIdOf(kind, sent));
  return { kind, id: textOrNull(sent?.id), billId, record, rejection };
}

/** The items of a push, parents before children. Throws when the push as a whole is unfit. */
export function readPush(body) {
  const arrays = RECORD_KINDS.map((kind) => body?.[kind] ?? []);
  if (
    body === null ||
    typeof body !== 'object' ||
    Array.isArray(body) ||
    !arrays.every(Array.isArray)
  ) {
    throw new Refusal('invalid', { message: 'A push is an object of arrays.' });
  }
  if (arrays.reduce((count, array) => count + array.length, 0) > MAX_PUSH_ITEMS) {
    throw new Refusal('too_large', { message: `A push holds at most ${MAX_PUSH_ITEMS} items.` });
  }
  return RECORD_KINDS.flatMap((kind, index) => arrays[index].map((sent) => readItem(kind, sent)));
}

function faultInRevision(revision, original) {
  if (original.revises) return invalid('A revision must name an original, not another revision.');
  if (original.customerId !== revision.customerId || original.createdAt !== revision.createdAt) {
    return invalid("A revision must keep its original's customerId and createdAt.");
  }
  return undefined;
}

function faultInLinks(kind, record, find) {
  const missing = parentsOf(kind, record).find(([parentKind, id]) => find(id)?.kind !== parentKind);
  if (missing) {
    const message = `The shop's ${missing[0]} do not include ${missing[1]}.`;
    return { status: 409, code: 'missing_parent', message };
  }
  return record.revises ? faultInRevision(record, find(record.revises).record) : undefined;
}

/** Applies the items in turn, marking those that cannot be. Gives what changed, by id. */
function tryItems(items, held) {
  const changed = new Map();
  const find = (id) => changed.get(id) ?? held.get(id);
  for (const item of items) {
    if (item.rejection) continue;
    const { kind, id } = item;
    const current = find(id);
    if (current && current.kind !== kind) {
      item.rejection = invalid(`This id is already among the shop's ${current.kind}.`);
      continue;
    }
    const record = mergeRecord(kind, current?.record, item.record);
    if (record === current?.record) continue;
    item.rejection = faultInLinks(kind, record, find);
    if (!item.rejection) changed.set(id, { kind, record, isNew: !held.has(id) });
  }
  return changed;
}

/** Spreads each rejection over a bill and all that carries its id. Gives true if any spread. */
function rejectWholeBills(items) {
  const billIds = new Set(items.filter(({ kind }) => kind === 'bills').map(({ id }) => id));
  const ofBills = items.filter(({ billId }) => billId && billIds.has(billId));
  const culprits = new Map();
  for (const item of ofBills) {
    if (item.rejection && !culprits.has(item.billId)) culprits.set(item.billId, item);
  }
  const caught = ofBills.filter((item) => !item.rejection && culprits.has(item.billId));
  for (const item of caught) {
    const { id, rejection } = culprits.get(item.billId);
    item.rejection = {
      ...rejection,
      message: `Rejected with ${id?.slice(0, 36)}, of the same bill.`,
    };
  }
  return caught.length > 0;
}

function numberNewBills(changed, prefix, counters) {
  const advanced = new Map();
  for (const change of changed.values()) {
    if (change.kind !== 'bills' || !change.isNew) continue;
    const { fy, isGst } = change.record;
    const seq = isGst ? (advanced.get(fy) ?? counters.get(fy) ?? 0) + 1 : null;
    if (seq) advanced.set(fy, seq);
    change.record = { ...change.record, number: seq && invoiceNumber(prefix, fy, seq), seq };
  }
  return advanced;
}

function answerFor(items, find) {
  const answer = { accepted: [], rejected: [], numbers: [] };
  for (const { kind, id, rejection } of items) {
    if (rejection) {
      answer.rejected.push({ id, ...rejection });
      continue;
    }
    answer.accepted.push(id);
    const { number, seq } = find(id).record;
    if (kind === 'bills' && seq) answer.numbers.push({ id, number, seq });
  }
  return answer;
}

/**
 * Gives the `answer`, the `changes` to store (`{ kind, record, isNew }`) and the counters that
 * have `advanced`. `held` needs the pushed ids and their parents; `counters` maps fy to last seq.
 */
export function planPush(sentItems, { held, prefix, counters }) {
  const items = sentItems.map((item) => ({ ...item }));
  const isRevision = (item) => Number(Boolean(item.record?.revises));
  const originalsFirst = [...items].sort((a, b) => isRevision(a) - isRevision(b));
  // First of all, so that the parts of an invalid bill get its reason and not missing_parent.
  rejectWholeBills(items);
  let changed;
  // A bill that falls may have been another item's parent, so what is left is tried again.
  do changed = tryItems(originalsFirst, held);
  while (rejectWholeBills(items));

  const advanced = numberNewBills(changed, prefix, counters);
  const answer = answerFor(items, (id) => changed.get(id) ?? held.get(id));
  return { answer, changes: [...changed.values()], advanced };
}

/** Rises strictly within a shop, even when the server's clock steps back. */
export const nextStamp = (lastStamp, nowMs) => Math.max(nowMs, lastStamp + 1);
