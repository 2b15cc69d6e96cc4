const LOCK = 'kirana-writer';

let held;

/**
 * Resolves once this tab is the only one that may touch the store. While another tab is,
 * it calls `onWaiting` and queues behind it. The lock goes when its tab closes.
 */
export function becomeOnlyWriter(onWaiting) {
  held ??= new Promise((resolve, reject) => {
    const holdForever = () => new Promise(() => resolve());
    navigator.locks
      .request(LOCK, { ifAvailable: true }, (lock) => {
        if (lock) return holdForever();
        onWaiting();
        return navigator.locks.request(LOCK, holdForever);
      })
      .catch(reject);
  });
  return held;
}
