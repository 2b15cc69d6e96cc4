import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SyncBanner } from '../../../components/sync/SyncBanner';
import { Button } from '../../../components/ui/Button';
import { Row } from '../../../components/ui/Row';
import { Screen } from '../../../components/ui/Screen';
import { useBookStore } from '../../../stores/bookStore';
import { customerById } from '../../../stores/khataStore';
import { space } from '../../../theme';
import { DeletedEntrySheet } from '../entry/DeletedEntrySheet';
import { EditEntrySheet } from '../entry/EditEntrySheet';
import { NewEntrySheet } from '../entry/NewEntrySheet';
import { MissingCustomer } from '../MissingCustomer';
import { TONE_OF_TYPE } from '../tones';
import { BalanceCard } from './BalanceCard';
import { CustomerHeader } from './CustomerHeader';
import { LedgerList } from './LedgerList';

export function CustomerScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { customerId } = route.params;
  const customer = useBookStore(customerById(customerId));
  const [newType, setNewType] = useState(null);
  const [openLine, setOpenLine] = useState(null);
  const [withDeleted, setWithDeleted] = useState(false);

  const open = useCallback(
    (line) => {
      const { billId, date } = line.current;
      if (billId) navigation.navigate('BillView', { id: billId, date });
      else setOpenLine(line);
    },
    [navigation],
  );

  if (!customer) return <MissingCustomer onBack={navigation.goBack} />;

  const entryButton = (type, testID) => (
    <Button
      grow
      testID={testID}
      tone={TONE_OF_TYPE[type]}
      label={t(`entry.action.${type}`)}
      style={styles.entryButton}
      onPress={() => setNewType(type)}
    />
  );
  const LineSheet = openLine?.current.deleted ? DeletedEntrySheet : EditEntrySheet;

  return (
    <Screen
      header={
        <CustomerHeader
          customer={customer}
          withDeleted={withDeleted}
          onToggleDeleted={() => setWithDeleted(!withDeleted)}
          onBack={() => navigation.goBack()}
        />
      }
      footer={
        <Row style={styles.entryButtons}>
          {entryButton('credit', 'gave-credit')}
          {entryButton('payment', 'got-payment')}
        </Row>
      }
    >
      <BalanceCard
        customer={customer}
        onStatement={() => navigation.navigate('Statement', { customerId })}
      />
      <LedgerList customer={customer} withDeleted={withDeleted} onOpenLine={open} />
      <SyncBanner style={styles.banner} />
      {newType && (
        <NewEntrySheet customerId={customerId} type={newType} onClose={() => setNewType(null)} />
      )}
      {openLine && (
        <LineSheet customer={customer} line={openLine} onClose={() => setOpenLine(null)} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: space.lg, marginTop: space.sm },
  entryButtons: { alignItems: 'stretch' },
  entryButton: { minHeight: 56 },
});
