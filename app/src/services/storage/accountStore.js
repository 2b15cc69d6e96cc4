import { asStorageError } from './errors.js';

/** AsyncStorage's multiGet is quadratic in its keys, and one call should not hold up the next. */
export const KEYS_PER_CALL = 200;

const DAMAGED = Symbol('damaged');

/** Gives null for nothing, and for text that is not JSON a value that passes no check. */
function parse(text) {
  try {
    return JSON.parse(text ?? null);
  } catch {
    return DAMAGED;
  }
}

export const isDamaged = (value) => value === DAMAGED;

async function guarded(work) {
  try {
    return await work();
  } catch (error) {
    throw asStorageError(error);
  }
}

async function inCalls(items, call) {
  const answers = [];
  for (let start = 0; start < items.length; start += KEYS_PER_CALL) {
    answers.push(await guarded(() => call(items.slice(start, start + KEYS_PER_CALL))));
  }
  return answers;
}

/** One account's share of the key-value store and of the files, holding JSON values. */
export function accountStore({ keyValue, files, accountId }) {
  const folder = `books/${accountId}`;
  const fullName = (name) => `${folder}/${name}`;
  const textPair = ([key, value]) => [fullName(key), JSON.stringify(value)];

  return {
    get: async (key) => parse(await guarded(() => keyValue.getItem(fullName(key)))),
    set: (key, value) => guarded(() => keyValue.setItem(...textPair([key, value]))),
    async getMany(keys) {
      const pairs = await inCalls(keys.map(fullName), (some) => keyValue.multiGet(some));
      const texts = new Map(pairs.flat());
      return keys.map((key) => parse(texts.get(fullName(key))));
    },
    setMany: (pairs) => inCalls(pairs, (some) => keyValue.multiSet(some.map(textPair))),
    removeMany: (keys) => inCalls(keys.map(fullName), (some) => keyValue.multiRemove(some)),
    async listKeys() {
      const keys = await guarded(() => keyValue.getAllKeys());
      const prefix = fullName('');
      return keys.filter((key) => key.startsWith(prefix)).map((key) => key.slice(prefix.length));
    },

    readFile: async (name) => parse(await guarded(() => files.read(fullName(name)))),
    writeFile: (name, value) => guarded(() => files.write(...textPair([name, value]))),
    removeFile: (name) => guarded(() => files.remove(fullName(name))),
    listFiles: () => guarded(() => files.list(folder)),
    removeAllFiles: () => guarded(() => files.removeFolder(folder)),
  };
}

/** The numbers of those names that are `<prefix><number>`. */
export const numbersAfter = (prefix, names) =>
  names
    .filter((name) => name.startsWith(prefix))
    .map((name) => Number(name.slice(prefix.length)))
    .filter(Number.isInteger);
