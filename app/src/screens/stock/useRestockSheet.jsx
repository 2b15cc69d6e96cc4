import { useState } from 'react';
import { StockChangeSheet } from './StockChangeSheet';

/** For a list of ProductCards: `restock(productId)` opens `sheet`, which the screen renders. */
export function useRestockSheet(catalogue) {
  const [productId, restock] = useState(null);
  const product = catalogue?.productsById.get(productId);
  const sheet = product && (
    <StockChangeSheet product={product} reason="restock" onClose={() => restock(null)} />
  );
  return { restock, sheet };
}
