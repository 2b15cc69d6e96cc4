import { parentsOf } from '@kirana/core/records';
import { KEYS_PER_CALL } from './accountStore.js';
import { Damage } from './errors.js';
import { changesOf, idOf } from './items.js';

// The actions that the server has yet to accept, oldest first. The root holds their numbers, so
// start-up can count them without reading them. An action that the server refused in whole or part
// has a "mark" `{ code, ids }`: the items that are left, and why (null once they may go again).

const EMPTY = { next: 1, runs: [], marks: {}, finished: [] };

function runsOf(numbers) {
  const runs = [];
  for (const number of numbers) {
    const last = runs[runs.length - 1];
    if (last?.[1] === number - 1) last[1] = number;
    else runs.push([number, number]);
  }
  return runs;
}

const parentIdsOf = (items) =>
  items
    .flatMap(({ kind, record }) => (kind === 'shop' ? [] : parentsOf(kind, record)))
    .map(([, id]) => id);

/** `saved` is what `toSaved` gave when the root was last written. */
export function createOutbox(log, saved = EMPTY) {
  const actions = new Map();
  const marks = new Map(Object.entries(saved.marks).map(([seq, held]) => [Number(seq), held]));
  const holders = new Map();
  let { next } = saved;
  let finished = [...saved.finished];
  let unread = [];
  let view = null;

  for (const [first, last] of saved.runs) {
    for (let seq = first; seq <= last; seq++) unread.push(seq);
  }
  for (const seq of unread) actions.set(seq, null);

  const codeOf = (seq) => marks.get(seq)?.code;

  /** Sets what is left of an action. With nothing left it is finished. */
  function put(action, items) {
    const { seq } = action;
    for (const id of actions.get(seq)?.items.map(idOf) ?? []) {
      holders.get(id).delete(seq);
      if (holders.get(id).size === 0) holders.delete(id);
    }
    for (const id of items.map(idOf)) holders.set(id, (holders.get(id) ?? new Set()).add(seq));
    actions.set(seq, { ...action, items });
    view = null;
    if (items.length > 0) return;
    actions.delete(seq);
    marks.delete(seq);
    finished.push(seq);
  }

  function mark(seq, code, items = actions.get(seq).items) {
    marks.set(seq, { code, ids: items.map(idOf) });
    put(actions.get(seq), items);
  }

  async function load() {
    let isLost = false;
    while (unread.length > 0) {
      const seqs = unread.slice(0, KEYS_PER_CALL);
      (await log.read(seqs)).forEach((action, index) => {
        const ids = marks.get(seqs[index])?.ids;
        const items = action?.items.filter((item) => !ids || ids.includes(idOf(item)));
        put(action ?? { seq: seqs[index] }, items ?? []);
        isLost ||= !action;
      });
      unread = unread.slice(KEYS_PER_CALL);
    }
    // The pages hold something that the server will now never get.
    if (isLost) throw new Damage();
  }

  /** True if the action was refused only because a record that it names has yet to be accepted. */
  function isWaiting(seq) {
    const awaited = (id) => holders.has(id) && !holders.get(id).has(seq);
    return codeOf(seq) === 'missing_parent' && parentIdsOf(actions.get(seq).items).some(awaited);
  }

  const isRejected = (seq) => Boolean(codeOf(seq)) && !isWaiting(seq);

  /** The unsent items of that id, oldest first, each with the `action` that holds it. */
  const unsentOf = (id) =>
    Array.from(holders.get(id) ?? [], (seq) => actions.get(seq))
      .sort((a, b) => a.seq - b.seq)
      .map((action) => ({ ...action.items.find((item) => idOf(item) === id), action }));

  /**
   * The unsent items of these ids, with all that are only more of the same thing: their later
   * versions, an entry's revisions, a bill's moves and entries. Oldest first.
   */
  function withFollowers(ids, fromSeq = 0) {
    const follows = (item) =>
      [idOf(item), item.record.revises, item.record.billId].some((id) => ids.includes(id));
    return Array.from(actions.values())
      .filter((action) => action.seq >= fromSeq)
      .flatMap((action) => action.items.filter(follows));
  }

  function withdraw(items) {
    for (const action of Array.from(actions.values())) {
      const left = action.items.filter((item) => !items.includes(item));
      if (left.length < action.items.length) mark(action.seq, null, left);
    }
  }

  function add(action) {
    if (action.corrects) withdraw(withFollowers(action.corrects));
    put(action, action.items);
    next = action.seq + 1;
  }

  /** Takes the server's answer to the actions of these numbers. */
  function settle(seqs, { accepted, rejected }) {
    const acceptedIds = new Set(accepted);
    const codes = new Map(rejected.map(({ id, code }) => [id, code]));
    for (const seq of seqs.filter((one) => actions.has(one))) {
      const left = actions.get(seq).items.filter((item) => !acceptedIds.has(idOf(item)));
      const reasons = left.map((item) => codes.get(idOf(item)) ?? 'invalid');
      mark(seq, reasons.find((code) => code !== 'missing_parent') ?? 'missing_parent', left);
    }
    for (const [seq, { code }] of marks) {
      const parentIds = code === 'missing_parent' ? parentIdsOf(actions.get(seq).items) : [];
      if (parentIds.some((id) => acceptedIds.has(id))) mark(seq, null);
    }
  }

  /** Calls `take` with each action that may be sent now, in order, for as long as it gives true. */
  function eachSendable(take) {
    // A later version of a refused record stays behind it.
    const heldBack = new Set();
    for (const action of actions.values()) {
      const ids = action.items.map(idOf);
      if (codeOf(action.seq) || ids.some((id) => heldBack.has(id))) {
        ids.forEach((id) => heldBack.add(id));
      } else if (!take(action)) return;
    }
  }

  function makeView() {
    const refused = unread.length > 0 ? [] : Array.from(marks.keys()).filter(isRejected);
    const rejected = refused.sort((a, b) => a - b).map((seq) => actions.get(seq));
    return {
      unsentCount: actions.size,
      unsentIds: new Set(holders.keys()),
      rejected: rejected.map(({ seq, items }) => ({
        actionId: seq,
        code: codeOf(seq),
        changes: changesOf(items),
      })),
      rejectedIds: new Set(rejected.flatMap(({ items }) => items.map(idOf))),
    };
  }

  return {
    load,
    add,
    settle,
    withdraw,
    withFollowers,
    eachSendable,
    unsentOf,
    isShort: () => unread.length <= KEYS_PER_CALL,
    nextSeq: () => next,
    allItems: () => Array.from(actions.values()).flatMap((action) => action.items),
    rejectedAction: (seq) => (isRejected(seq) ? actions.get(seq) : undefined),
    rejectedOf: (id) => unsentOf(id).find(({ action }) => isRejected(action.seq)),
    retry: (seq) => mark(seq, null),
    view: () => (view ??= makeView()),
    toSaved: () => ({
      next,
      runs: runsOf(actions.keys()),
      marks: Object.fromEntries(marks),
      finished,
    }),
    /** Only once the root that no longer counts them is written. */
    async removeFinished() {
      await log.remove(finished);
      finished = [];
    },
  };
}
