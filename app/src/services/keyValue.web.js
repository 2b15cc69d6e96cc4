import { createStore, del, delMany, get, getMany, keys, set, setMany } from 'idb-keyval';

// AsyncStorage's own browser version sits on localStorage, which a real shop would outgrow.
const store = createStore('kirana-values', 'values');

export const keyValue = {
  getItem: async (key) => (await get(key, store)) ?? null,
  setItem: (key, value) => set(key, value, store),
  removeItem: (key) => del(key, store),
  async multiGet(wanted) {
    const values = await getMany(wanted, store);
    return wanted.map((key, index) => [key, values[index] ?? null]);
  },
  multiSet: (pairs) => setMany(pairs, store),
  multiRemove: (unwanted) => delMany(unwanted, store),
  getAllKeys: () => keys(store),
};
