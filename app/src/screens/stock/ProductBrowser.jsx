import { findProducts } from '@kirana/core/stock';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ChipGroup } from '../../components/ui/ChipGroup';
import { EmptyState } from '../../components/ui/EmptyState';
import { SearchBox } from '../../components/ui/SearchBox';
import { space } from '../../theme';
import { CardList } from '../../components/ui/CardList';
import { IncompleteNotice } from './IncompleteNotice';

const ALL = '';

/** The products under a search box and category chips, for the Stock and Bill tabs alike. */
export function ProductBrowser({ catalogue, renderProduct, testID }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [query, setQuery] = useState('');
  const [chosenId, setChosenId] = useState(ALL);
  // A category loses its chip with its last product, and must not go on filtering unseen.
  const categoryId = catalogue.categories.some(({ id }) => id === chosenId) ? chosenId : ALL;
  const products = useMemo(
    () => findProducts(catalogue, { query, categoryId }),
    [catalogue, query, categoryId],
  );

  const list = useRef(null);
  useEffect(() => {
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [query, categoryId]);

  const emptyState = (icon, textKey) => (
    <EmptyState
      icon={icon}
      title={t(`stock.${textKey}Title`)}
      hint={t(`stock.${textKey}Hint`)}
      action={{
        testID: `${testID}-add-missing`,
        icon: 'add',
        label: t('stock.addProduct'),
        onPress: () => navigation.navigate('ProductForm', { name: query }),
      }}
    />
  );

  return (
    <View style={styles.browser}>
      <IncompleteNotice style={styles.inGutter} />
      {catalogue.products.length === 0 ? (
        emptyState('cube-outline', 'empty')
      ) : (
        <>
          <SearchBox
            testID={`${testID}-search`}
            placeholder={t('stock.search')}
            value={query}
            onChangeText={setQuery}
            style={styles.inGutter}
          />
          {catalogue.categories.length > 0 && (
            <ChipGroup
              scroll
              testID={`${testID}-category`}
              label={t('stock.categories')}
              options={[
                { value: ALL, label: t('common.all') },
                ...catalogue.categories.map(({ id, name }) => ({ value: id, label: name })),
              ]}
              value={categoryId}
              onChange={setChosenId}
            />
          )}
          <CardList
            ref={list}
            data={products}
            renderItem={({ item }) => renderProduct(item)}
            ListEmptyComponent={emptyState('search', 'noMatch')}
          />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  browser: { flex: 1, gap: space.xs, paddingTop: space.md },
  inGutter: { marginHorizontal: space.lg },
});
