import { fieldsOfSearch } from '@kirana/core/customerForm';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';
import { SyncBanner } from '../../../components/sync/SyncBanner';
import { Button } from '../../../components/ui/Button';
import { Row } from '../../../components/ui/Row';
import { Screen } from '../../../components/ui/Screen';
import { SearchBox } from '../../../components/ui/SearchBox';
import { useTask } from '../../../hooks/useTask';
import { rearrangeKhata } from '../../../stores/khataStore';
import { syncNow } from '../../../stores/syncStore';
import { space } from '../../../theme';
import { CustomerFormSheet } from '../CustomerFormSheet';
import { NewEntrySheet } from '../entry/NewEntrySheet';
import { CustomerList } from './CustomerList';
import { KhataHeader } from './KhataHeader';
import { KhataViewButton } from './KhataViewButton';
import { NoCustomers } from './NoCustomers';
import { useSearchUntilSave } from './useSearchUntilSave';

export function KhataScreen({ navigation }) {
  const { t } = useTranslation();
  const [typed, setTyped] = useSearchUntilSave(navigation);
  const [entering, setEntering] = useState(null);
  const [adding, setAdding] = useState(null);
  const query = typed.trim();

  const refresh = useTask(async () => {
    await syncNow();
    rearrangeKhata();
  });

  const openCustomer = useCallback(
    (customerId) => {
      Keyboard.dismiss();
      navigation.navigate('Customer', { customerId });
    },
    [navigation],
  );

  const openEntry = useCallback((customerId, type) => setEntering({ customerId, type }), []);

  return (
    <Screen
      header={<KhataHeader onRefresh={refresh.run} />}
      footer={
        <Button
          testID="add-customer"
          icon="person-add"
          look="outline"
          label={t('customer.add')}
          onPress={() => setAdding({})}
        />
      }
    >
      <Row style={styles.searchRow}>
        <SearchBox
          testID="khata-search"
          placeholder={t('khata.search')}
          value={typed}
          onChangeText={setTyped}
          style={styles.search}
        />
        <KhataViewButton />
      </Row>
      <CustomerList
        query={query}
        refreshing={refresh.busy}
        onRefresh={refresh.run}
        onOpen={openCustomer}
        onEnter={openEntry}
        ListEmptyComponent={
          <NoCustomers query={query} onAddTyped={() => setAdding(fieldsOfSearch(query))} />
        }
      />
      {/* Below the list, so that its coming and going moves no row. */}
      <SyncBanner style={styles.banner} />
      {entering && <NewEntrySheet {...entering} onClose={() => setEntering(null)} />}
      {adding && (
        <CustomerFormSheet
          inBulk
          initial={adding}
          onPickExisting={openCustomer}
          onClose={() => setAdding(null)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: space.lg, marginTop: space.sm },
  searchRow: { paddingHorizontal: space.lg, paddingVertical: space.sm },
  search: { flex: 1 },
});
