const zustand = jest.requireActual('zustand');

const stores = [];

/** zustand's `create`, keeping track of each store that the app makes. */
export function create(initializer) {
  if (!initializer) return create;
  const store = zustand.create(initializer);
  stores.push(store);
  return store;
}

/** What ending the app's process does to its stores. */
export const forgetStores = () =>
  stores.forEach((store) => store.setState(store.getInitialState(), true));
