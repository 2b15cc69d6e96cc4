import { arrangeCustomers, holdPlaces } from '@kirana/core/khataList';
import { searchByName } from '@kirana/core/search';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useMemo, useState } from 'react';
import { AppState } from 'react-native';
import { useBookStore } from '../../../stores/bookStore';
import { rearrangeKhata, useKhataStore } from '../../../stores/khataStore';

/** Sorts afresh only when no finger can be on the list: on coming to it, or back to the app. */
function useRearrangeOnArrival() {
  useFocusEffect(
    useCallback(() => {
      rearrangeKhata();
      const foreground = AppState.addEventListener('change', rearrangeKhata);
      return () => foreground?.remove();
    }, []),
  );
}

function useHeldRows(customers, view) {
  const arrangement = useKhataStore((state) => state.arrangement);
  const complete = useBookStore((state) => state.complete);
  const occasion = `${arrangement} ${complete} ${view.sort} ${view.filter}`;
  const [held, setHeld] = useState({});
  if (held.customers === customers && held.occasion === occasion) return held.rows;

  const rows =
    held.occasion === occasion
      ? holdPlaces(held.rows, customers, view)
      : arrangeCustomers(customers, view);
  setHeld({ customers, occasion, rows });
  return rows;
}

/** The rows of the khata list. A search looks past the filter, so nobody is added a second time. */
export function useKhataRows(query) {
  const customers = useBookStore((state) => state.customers);
  const { sort, filter } = useKhataStore((state) => state.view);
  useRearrangeOnArrival();
  const rows = useHeldRows(customers, { sort, filter });

  const searching = query.trim() !== '';
  const searched = useMemo(
    () =>
      searching && filter !== 'all' ? holdPlaces(rows, customers, { sort, filter: 'all' }) : rows,
    [searching, rows, customers, sort, filter],
  );
  return useMemo(() => searchByName(searched, query), [searched, query]);
}
