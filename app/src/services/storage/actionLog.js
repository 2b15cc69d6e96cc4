import { isDamaged, numbersAfter } from './accountStore.js';
import { ignoreFailure } from './errors.js';

// Each action `{ seq, items, since, corrects }` is one key, and a file of the same name in case the
// key-value store resets itself.

const NAME_PREFIX = 'action-';

const nameOf = (seq) => `${NAME_PREFIX}${seq}`;
const isAction = (value, seq) => value?.seq === seq && Array.isArray(value.items);

export function createActionLog(store) {
  async function remove(seqs) {
    const names = seqs.map(nameOf);
    const outcomes = await Promise.allSettled([
      store.removeMany(names),
      ...names.map(store.removeFile),
    ]);
    const failure = outcomes.find(({ status }) => status === 'rejected');
    if (failure) throw failure.reason;
  }

  async function restoreFromFile(seq) {
    const action = await store.readFile(nameOf(seq));
    // Half a file is a save that a crash cut short.
    if (isDamaged(action)) await remove([seq]).catch(ignoreFailure);
    if (!isAction(action, seq)) return null;
    await store.set(nameOf(seq), action).catch(ignoreFailure);
    return action;
  }

  /** The actions of these numbers, with null for one of which neither copy can be read. */
  async function read(seqs) {
    const values = await store.getMany(seqs.map(nameOf));
    return Promise.all(
      seqs.map((seq, index) =>
        isAction(values[index], seq) ? values[index] : restoreFromFile(seq),
      ),
    );
  }

  return {
    read,
    remove,

    async commit(action) {
      try {
        await store.writeFile(nameOf(action.seq), action);
        await store.set(nameOf(action.seq), action);
      } catch (error) {
        // iOS keeps a failed write in memory, and would put it on disk with the next one.
        await remove([action.seq]).catch(ignoreFailure);
        throw error;
      }
    },

    /** Numbers have no gaps, so this finds what came after the root without listing any keys. */
    async readFrom(firstSeq) {
      const actions = [];
      for (let seq = firstSeq; ; seq++) {
        const [action] = await read([seq]);
        if (!action) return actions;
        actions.push(action);
      }
    },

    async readAll() {
      const names = new Set([...(await store.listKeys()), ...(await store.listFiles())]);
      const seqs = numbersAfter(NAME_PREFIX, Array.from(names)).sort((a, b) => a - b);
      return (await read(seqs)).filter(Boolean);
    },
  };
}
