import { currentBook } from './bookStore';
import { syncNow } from './syncStore';

export async function retryRejected(actionId) {
  await currentBook().retryRejected(actionId);
  await syncNow();
}

export const discardRejected = (actionId) => currentBook().discardRejected(actionId);

/** Products are read only on demand. Without their names a rejection can still be dealt with. */
export const loadProductNames = () => Promise.allSettled([currentBook().loadStock()]);
