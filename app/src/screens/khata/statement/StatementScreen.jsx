import { monthRange } from '@kirana/core/dates';
import { STATEMENT_PERIODS } from '@kirana/core/statement';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { DateRangeFields } from '../../../components/modals/DateRangeFields';
import { Header } from '../../../components/navigation/Header';
import { Button } from '../../../components/ui/Button';
import { ChipGroup } from '../../../components/ui/ChipGroup';
import { EmptyState } from '../../../components/ui/EmptyState';
import { ErrorNotice } from '../../../components/ui/ErrorNotice';
import { List } from '../../../components/ui/List';
import { ReadPending } from '../../../components/ui/ReadPending';
import { Screen } from '../../../components/ui/Screen';
import { useRead } from '../../../hooks/useRead';
import { useTask } from '../../../hooks/useTask';
import { useToday } from '../../../hooks/useToday';
import { useBookStore } from '../../../stores/bookStore';
import { readStatement } from '../../../stores/khataEntries';
import { shareStatement } from '../../../stores/khataSharing';
import { customerById } from '../../../stores/khataStore';
import { space } from '../../../theme';
import { MissingCustomer } from '../MissingCustomer';
import { StatementRow } from './StatementRow';
import { StatementSummary } from './StatementSummary';

export function StatementScreen({ navigation, route }) {
  const { t } = useTranslation();
  const today = useToday();
  const { customerId } = route.params;
  const customer = useBookStore(customerById(customerId));
  const complete = useBookStore((state) => state.complete);
  const [choice, setChoice] = useState({
    period: 'thisMonth',
    from: monthRange(today).from,
    to: today,
  });
  const reading = useRead(
    useCallback(() => readStatement(customerId, choice, today), [customerId, choice, today]),
    customer?.revision,
  );
  const statement = complete && reading.data;
  const sharing = useTask(() => shareStatement(customer, statement));

  if (!customer) return <MissingCustomer onBack={navigation.goBack} />;

  const periodAndSummary = statement && (
    <>
      <View style={styles.period}>
        <ChipGroup
          testID="statement-period"
          label={t('statementPage.period')}
          value={choice.period}
          options={STATEMENT_PERIODS.map((value) => ({
            value,
            label: t(`statementPage.periods.${value}`),
          }))}
          onChange={(period) => setChoice({ ...choice, period })}
        />
        {choice.period === 'custom' && (
          <DateRangeFields
            range={choice}
            onChange={(range) => setChoice({ ...choice, ...range })}
          />
        )}
      </View>
      <StatementSummary statement={statement} />
    </>
  );

  return (
    <Screen
      header={
        <Header
          title={t('statementPage.title')}
          subtitle={customer.name}
          onBack={() => navigation.goBack()}
        />
      }
      footer={
        <>
          <ErrorNotice error={complete ? sharing.error : 'book_incomplete'} />
          <Button
            testID="statement-share"
            icon="share-social-outline"
            label={t('common.sharePdf')}
            busy={sharing.busy}
            disabled={!statement || reading.loading}
            onPress={sharing.run}
          />
        </>
      }
    >
      {statement ? (
        <List
          data={statement.rows}
          renderItem={({ item }) => <StatementRow line={item} />}
          ListHeaderComponent={periodAndSummary}
          ListEmptyComponent={
            <EmptyState title={t('statementPage.empty')} hint={t('statementPage.emptyHint')} />
          }
        />
      ) : (
        <ReadPending {...reading} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  period: { gap: space.xs, paddingHorizontal: space.lg, paddingVertical: space.sm },
});
