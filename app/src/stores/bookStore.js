import { create } from 'zustand';

const CLOSED = {
  book: null,
  shop: null,
  customers: [],
  products: null,
  categories: null,
  billsRevision: 0,
  complete: false,
  restored: false,
  unsentCount: 0,
  unsentIds: new Set(),
  rejected: [],
  rejectedIds: new Set(),
};

/** The signed-in account's book, and its latest snapshot, for screens to select from. */
export const useBookStore = create(() => CLOSED);

let stopMirroring = null;

export function detachBook() {
  stopMirroring?.();
  useBookStore.setState(CLOSED, true);
}

export function attachBook(book) {
  stopMirroring?.();
  const mirror = () => useBookStore.setState({ ...book.getState(), book }, true);
  stopMirroring = book.subscribe(mirror);
  mirror();
}

export const currentBook = () => useBookStore.getState().book;
