import { useRead } from '../../hooks/useRead';
import { useBookStore } from '../../stores/bookStore';
import { loadStock, selectCatalogue } from '../../stores/stockStore';

/** The catalogue, loaded when first needed. Until then it is null and `pending` suits ReadPending. */
export function useCatalogue() {
  const catalogue = useBookStore(selectCatalogue);
  const { error, retry } = useRead(loadStock, catalogue === null);
  return { catalogue, pending: { error, retry } };
}
