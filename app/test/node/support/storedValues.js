import assert from 'node:assert/strict';
import { ACCOUNT_ID, addCustomer } from './phone.js';

export const keyOf = (name) => `books/${ACCOUNT_ID}/${name}`;

export const namesLike = (map, prefix) =>
  [...map.keys()].filter((key) => key.startsWith(keyOf(prefix)));

/** The device holds the pages that the root leads to, and no others. */
export function assertNothingStray({ values, texts }) {
  const reached = [];
  function follow(key) {
    for (const [, number] of values.get(key).matchAll(/"page":(\d+)/g)) {
      reached.push(keyOf(`page-${number}`));
      follow(reached.at(-1));
    }
  }
  follow(keyOf('root'));
  assert.deepEqual(namesLike(values, 'page-').sort(), reached.sort());
  assert.deepEqual(namesLike(values, 'action-').sort(), namesLike(texts, 'action-').sort());
}

/** Whatever crashes left behind is gone after the next save. */
export async function assertTidiesUp({ book, device }) {
  await addCustomer(book);
  await book.close();
  assertNothingStray(device);
}
