import { createStore, del, get, promisifyRequest, set } from 'idb-keyval';

// A database of its own, so that the copies outlive damage to the key-value one.
const store = createStore('kirana-files', 'files');

const everythingIn = (folder) => IDBKeyRange.bound(`${folder}/`, `${folder}/\uffff`);

export const files = {
  write: (path, text) => set(path, text, store),
  read: async (path) => (await get(path, store)) ?? null,
  async list(folder) {
    const paths = await store('readonly', (rows) =>
      promisifyRequest(rows.getAllKeys(everythingIn(folder))),
    );
    return [...new Set(paths.map((path) => path.slice(folder.length + 1).split('/')[0]))];
  },
  remove: (path) => del(path, store),
  removeFolder: (folder) => del(everythingIn(folder), store),
};
