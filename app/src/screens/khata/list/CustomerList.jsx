import { useCallback, useEffect, useRef } from 'react';
import { List } from '../../../components/ui/List';
import { useKhataStore } from '../../../stores/khataStore';
import { CustomerRow } from './CustomerRow';
import { useKhataRows } from './useKhataRows';

// Every keystroke redraws all the mounted rows, and matches are seldom scrolled far.
const SEARCH_DRAW_DISTANCE = 40;

/** A search starts at its best match, and clearing it returns to where the list stood. */
function useKeptPlace(list, query) {
  const offset = useRef(0);
  useEffect(() => {
    list.current?.scrollToOffset({ offset: query ? 0 : offset.current, animated: false });
  }, [list, query]);
  return (event) => {
    if (!query) offset.current = event.nativeEvent.contentOffset.y;
  };
}

/** Brings a customer who was just added into view, ready for a first entry. */
function useReveal(list, rows) {
  const wanted = useKhataStore((state) =>
    state.spotlight?.reveal ? state.spotlight.customerId : null,
  );
  const index = wanted ? rows.findIndex(({ id }) => id === wanted) : -1;
  useEffect(() => {
    if (index >= 0) list.current?.scrollToIndex({ index, viewPosition: 0.5, animated: false });
  }, [list, index]);
}

export function CustomerList({ query, onOpen, onEnter, ...listProps }) {
  const list = useRef(null);
  const rows = useKhataRows(query);
  const notePlace = useKeptPlace(list, query);
  useReveal(list, rows);

  const renderItem = useCallback(
    ({ item }) => <CustomerRow customer={item} onOpen={onOpen} onEnter={onEnter} />,
    [onOpen, onEnter],
  );

  return (
    <List
      ref={list}
      data={rows}
      renderItem={renderItem}
      onScroll={notePlace}
      drawDistance={query ? SEARCH_DRAW_DISTANCE : undefined}
      {...listProps}
    />
  );
}
