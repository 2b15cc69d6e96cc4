import { DEFAULT_KHATA_VIEW } from '@kirana/core/khataList';
import { create } from 'zustand';
import { currentBook, useBookStore } from './bookStore';

const VIEW_NOTE = 'khataView';
const SPOTLIGHT_MS = 4000;

/**
 * How the khata is shown. The list holds its order until `arrangement` changes. `spotlight` is the
 * `{ customerId, lineId }` just saved.
 */
export const useKhataStore = create(() => ({
  view: DEFAULT_KHATA_VIEW,
  arrangement: 0,
  spotlight: null,
}));

const { getState, setState } = useKhataStore;

export const rearrangeKhata = () => setState({ arrangement: getState().arrangement + 1 });

// The view is a convenience: if the phone cannot keep it, the list still works.
const keepDefault = () => {};

export function chooseKhataView(change) {
  const view = { ...getState().view, ...change };
  setState({ view });
  currentBook().writeNote(VIEW_NOTE, view).catch(keepDefault);
}

useBookStore.subscribe(({ book }, previous) => {
  if (book === previous.book) return;
  setState({ view: DEFAULT_KHATA_VIEW, spotlight: null });
  book?.readNote(VIEW_NOTE).then((view) => view && setState({ view }), keepDefault);
});

let spotlightTimer;

export function putInSpotlight(spotlight) {
  clearTimeout(spotlightTimer);
  spotlightTimer = setTimeout(() => setState({ spotlight: null }), SPOTLIGHT_MS);
  setState({ spotlight });
}

/** Calls `listener` at each save, and gives the call that stops that. */
export const onKhataSave = (listener) =>
  useKhataStore.subscribe(({ spotlight }, previous) => {
    if (spotlight && spotlight !== previous.spotlight) listener();
  });

export const customerById = (id) => (state) =>
  state.customers.find((customer) => customer.id === id);
