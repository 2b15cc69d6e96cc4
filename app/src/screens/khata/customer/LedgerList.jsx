import { useCallback, useEffect, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/ui/AppText';
import { EmptyState } from '../../../components/ui/EmptyState';
import { List } from '../../../components/ui/List';
import { ReadPending } from '../../../components/ui/ReadPending';
import { useRead } from '../../../hooks/useRead';
import { useToday } from '../../../hooks/useToday';
import { formatMonth } from '../../../i18n/format';
import { readLedger } from '../../../stores/khataEntries';
import { useKhataStore } from '../../../stores/khataStore';
import { colors, space } from '../../../theme';
import { EntryRow } from './EntryRow';

// A screenful or two. Each further read doubles it, so a long scroll costs no more than its length.
const FIRST_LINES = 20;

const monthOf = (line) => line?.current.date.slice(0, 7);
const kindOf = (item) => (item.month ? 'month' : 'line');

const withMonthHeadings = (lines) =>
  lines.flatMap((line, index) =>
    monthOf(line) === monthOf(lines[index - 1])
      ? line
      : [{ id: monthOf(line), month: monthOf(line) }, line],
  );

/** Scrolls to the line just saved, unless it is in view already. */
function useShowSaved(list, items) {
  const lineId = useKhataStore((state) => state.spotlight?.lineId);
  const index = items.findIndex((item) => item.id === lineId);
  useEffect(() => {
    if (index < 0 || !list.current) return;
    const { startIndex, endIndex } = list.current.computeVisibleIndices();
    if (index <= startIndex || index >= endIndex) {
      list.current.scrollToIndex({ index, viewPosition: 0.5, animated: false });
    }
  }, [list, index]);
}

/** A customer's lines, newest first, read from the store only as far as the owner scrolls. */
export function LedgerList({ customer, withDeleted, onOpenLine }) {
  const { t } = useTranslation();
  const today = useToday();
  const list = useRef(null);
  const [limit, setLimit] = useState(FIRST_LINES);
  const ledger = useRead(
    useCallback(
      () => readLedger(customer.id, { limit, withDeleted }),
      [customer.id, limit, withDeleted],
    ),
    customer.revision,
  );
  const items = useMemo(() => withMonthHeadings(ledger.data?.lines ?? []), [ledger.data]);
  useShowSaved(list, items);

  const renderItem = useCallback(
    ({ item }) =>
      item.month ? (
        <AppText role="heading" variant="caption" strong color={colors.label} style={styles.month}>
          {formatMonth(item.month, t)}
        </AppText>
      ) : (
        <EntryRow line={item} today={today} onPress={onOpenLine} />
      ),
    [t, today, onOpenLine],
  );

  if (!ledger.data) return <ReadPending {...ledger} />;
  return (
    <List
      ref={list}
      testID="ledger"
      data={items}
      getItemType={kindOf}
      renderItem={renderItem}
      onEndReachedThreshold={1}
      onEndReached={() => ledger.data.hasMore && setLimit(ledger.data.lines.length * 2)}
      ListEmptyComponent={
        <EmptyState
          icon="book-outline"
          title={t(customer.revision ? 'entry.onlyDeleted' : 'entry.noneYet')}
          hint={t(customer.revision ? 'entry.onlyDeletedHint' : 'entry.noneYetHint')}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  month: { paddingHorizontal: space.lg, paddingVertical: 6, backgroundColor: colors.well },
});
