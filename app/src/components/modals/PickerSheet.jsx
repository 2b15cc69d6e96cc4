import { searchByName } from '@kirana/core/search';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../ui/EmptyState';
import { List } from '../ui/List';
import { ListRow } from '../ui/ListRow';
import { SearchBox } from '../ui/SearchBox';
import { Sheet } from './Sheet';

/**
 * Picks one of many `items`, each with an `id` and a `name`, with the khata's search.
 * `rowOf(item)` adds ListRow props; `header(query)` stands above the list.
 */
export function PickerSheet({ title, items, rowOf, header, onPick, onClose }) {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const found = useMemo(() => (query.trim() ? searchByName(items, query) : items), [items, query]);
  return (
    <Sheet tall title={title} onClose={onClose}>
      <SearchBox
        testID="picker-search"
        placeholder={t('common.search')}
        value={query}
        onChangeText={setQuery}
      />
      {header?.(query)}
      <List
        data={found}
        ListEmptyComponent={<EmptyState icon="search" title={t('common.nothingFound')} />}
        renderItem={({ item }) => (
          <ListRow
            testID="picker-row"
            label={item.name}
            {...rowOf?.(item)}
            onPress={() => {
              onPick(item);
              onClose();
            }}
          />
        )}
      />
    </Sheet>
  );
}
