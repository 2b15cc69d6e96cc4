import { searchByName } from '@kirana/core/search';
import { STATE_CODES, STATE_NAMES } from '@kirana/core/states';
import { compareText } from '@kirana/core/ledger';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { colors } from '../../theme';
import { Sheet } from '../modals/Sheet';
import { AppText } from '../ui/AppText';
import { EmptyState } from '../ui/EmptyState';
import { ListRow } from '../ui/ListRow';
import { SearchBox } from '../ui/SearchBox';

// A state is found by its name in the owner's language, its English name or its GST code.
const SEARCHED = {
  textOf: ({ code, name }) => `${name} ${STATE_NAMES.get(code)}`,
  digitsOf: ({ code }) => code,
};

export function StateSheet({ title, onPick, onClose }) {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const states = STATE_CODES.map((code) => ({ code, name: t(`states.${code}`) })).sort((a, b) =>
    compareText(a.name, b.name),
  );
  const found = query.trim() ? searchByName(states, query, SEARCHED) : states;

  return (
    <Sheet tall title={title} onClose={onClose}>
      <SearchBox
        testID="picker-search"
        placeholder={t('common.search')}
        value={query}
        onChangeText={setQuery}
      />
      <ScrollView keyboardShouldPersistTaps="handled">
        {found.map(({ code, name }) => (
          <ListRow
            key={code}
            testID={`state-${code}`}
            label={name}
            trailing={<AppText color={colors.muted}>{code}</AppText>}
            onPress={() => {
              onPick(code);
              onClose();
            }}
          />
        ))}
        {found.length === 0 && <EmptyState icon="search" title={t('common.nothingFound')} />}
      </ScrollView>
    </Sheet>
  );
}
