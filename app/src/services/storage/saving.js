import { RECORD_SCHEMAS, shopSchema } from '@kirana/core/records';
import { BookError } from './errors.js';
import { idOf } from './items.js';

/** The item that saves `fields` in its synced form, in place of `before` if there is one. */
export function itemOf(kind, fields, before) {
  const { data, error } = (kind === 'shop' ? shopSchema : RECORD_SCHEMAS[kind]).safeParse(fields);
  if (error) throw new BookError('invalid', error);
  return { kind, record: data, before: before ?? undefined };
}

/** The earlier of two pull cursors, null being the very start. */
export const earlierCursor = (a, b) => (a === null || (b !== null && a < b) ? a : b);

export function createSaving(writer) {
  const { outbox } = writer;
  // A form makes its ids when it opens, so an id can come twice only while the app keeps running.
  const savedSinceStart = new Map();

  /** An item that corrects a rejected one takes over what is needed to discard that one. */
  function actionOf(items) {
    const action = { since: writer.progress().cursor };
    action.items = items.map((item) => {
      const rejected = outbox.rejectedOf(idOf(item));
      // Cancelling a rejected bill does not correct it.
      if (!rejected || rejected.record.status !== item.record.status) return item;
      action.since = earlierCursor(action.since, rejected.action.since);
      (action.corrects ??= []).push(idOf(item));
      return { ...item, before: rejected.before };
    });
    return action;
  }

  return {
    /** Runs `build`, which gives `{ items, result }`, and commits the items as one action. */
    save: (build) =>
      writer.run(async () => {
        await outbox.load();
        const { items, result } = await build();
        if (items.length > 0) await writer.commit(actionOf(items));
        for (const item of items) savedSinceStart.set(idOf(item), item.record);
        return result;
      }),

    /** The record that this phone has already saved under that id, if any. */
    savedAs: (id) => outbox.unsentOf(id).at(-1)?.record ?? savedSinceStart.get(id),
    rejectedOf: outbox.rejectedOf,
    forget: (id) => savedSinceStart.delete(id),
  };
}
