const MAX_VALUE_BYTES = 2 * 1024 * 1024;

class Crash extends Error {}

const bytesOf = (text) => Buffer.byteLength(text);

/**
 * A phone's AsyncStorage and files, with the real ones' limits: a value over 2 MB is written and
 * never read, `multiSet` and `multiRemove` are not atomic, a failed write still reads back, a file
 * can be left half written, and the disk can fill. `pause` is awaited in each call.
 */
export function createFakeDevice({ values = new Map(), texts = new Map(), pause = () => {} } = {}) {
  const counts = { reads: 0, bytesRead: 0, writes: 0, bytesWritten: 0, listings: 0 };
  let writesUntilCrash = Infinity;
  let refuses = () => null;
  let life = { isOver: false };

  function read(text) {
    counts.reads += 1;
    if (text === undefined) return null;
    const bytes = bytesOf(text);
    if (bytes > MAX_VALUE_BYTES) throw new Error('Row too big to fit into CursorWindow');
    counts.bytesRead += bytes;
    return text;
  }

  /** With no `text` this removes the name. */
  function write(map, name, text) {
    if (writesUntilCrash-- === 0) {
      if (map === texts && text) map.set(name, text.slice(0, text.length / 2));
      crash();
      throw new Crash();
    }
    const refusal = refuses({ name, text, isFile: map === texts });
    if (refusal && !refusal.readsBack) throw refusal;
    if (text === undefined) map.delete(name);
    else map.set(name, text);
    if (refusal) throw refusal;
    counts.writes += 1;
    counts.bytesWritten += bytesOf(text ?? '');
  }

  function crash() {
    life.isOver = true;
    writesUntilCrash = Infinity;
  }

  const namesIn = (folder) => [...texts.keys()].filter((path) => path.startsWith(`${folder}/`));

  /** What one run of the app is given. After a crash, none of it works again. */
  function boot() {
    life.isOver = true;
    const ownLife = (life = { isOver: false });
    const whileAlive = (calls) =>
      Object.fromEntries(
        Object.entries(calls).map(([name, call]) => [
          name,
          async (...args) => {
            await pause();
            if (ownLife.isOver) throw new Crash();
            return call(...args);
          },
        ]),
      );
    return {
      keyValue: whileAlive({
        getItem: (key) => read(values.get(key)),
        multiGet: (keys) => keys.map((key) => [key, read(values.get(key))]),
        setItem: (key, text) => write(values, key, text),
        multiSet: (pairs) => pairs.forEach(([key, text]) => write(values, key, text)),
        removeItem: (key) => write(values, key),
        multiRemove: (keys) => keys.forEach((key) => write(values, key)),
        getAllKeys() {
          counts.listings += 1;
          return [...values.keys()];
        },
      }),
      files: whileAlive({
        read: (path) => read(texts.get(path)),
        write: (path, text) => write(texts, path, text),
        list: (folder) => namesIn(folder).map((path) => path.slice(folder.length + 1)),
        remove: (path) => write(texts, path),
        removeFolder: (folder) => namesIn(folder).forEach((path) => write(texts, path)),
      }),
    };
  }

  return {
    values,
    texts,
    counts,
    boot,
    crash,
    hasCrashed: () => life.isOver,
    /** The app dies in place of a write, once this many more have been made. */
    crashAfterWrites(count) {
      writesUntilCrash = count;
    },
    /** `decide({ name, text, isFile })` gives the error that a write fails with, if any. */
    refuseWrites(decide = () => null) {
      refuses = decide;
    },
    copy: () => createFakeDevice({ values: new Map(values), texts: new Map(texts), pause }),
  };
}

export const diskFull = ({ text }) =>
  text !== undefined && new Error('database or disk is full (code 13 SQLITE_FULL)');

export const failedButReadsBack = () =>
  Object.assign(new Error('Failed to write manifest file.'), { readsBack: true });
