import { formatRupees } from '@kirana/core/money';
import { rangeOfPeriod, REPORT_PERIODS } from '@kirana/core/reports';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Header } from '../../components/navigation/Header';
import { AppText } from '../../components/ui/AppText';
import { Card } from '../../components/ui/Card';
import { ChipGroup } from '../../components/ui/ChipGroup';
import { EmptyState } from '../../components/ui/EmptyState';
import { ReadPending } from '../../components/ui/ReadPending';
import { Row } from '../../components/ui/Row';
import { Screen } from '../../components/ui/Screen';
import { useRead } from '../../hooks/useRead';
import { useToday } from '../../hooks/useToday';
import { billKindText, billNumberText } from '../../i18n/billText';
import { formatRecentDay, formatTime } from '../../i18n/format';
import { placeOfBill, readBills } from '../../stores/billStore';
import { useBookStore } from '../../stores/bookStore';
import { colors, space } from '../../theme';
import { PeriodPicker } from '../reports/PeriodPicker';
import { CardList } from '../../components/ui/CardList';
import { IncompleteNotice } from '../stock/IncompleteNotice';
import { BillBadges } from './BillBadges';

const FIRST_BATCH = 40;
const PERIODS = ['all', ...REPORT_PERIODS];
const STATUSES = ['all', 'active', 'cancelled'];

function BillCard({ bill, today, onOpen }) {
  const { t } = useTranslation();
  const place = placeOfBill(bill);
  const caption = [
    `${formatRecentDay(place.date, t, today)}, ${formatTime(bill.createdAt, t)}`,
    t(`bill.mode.${bill.paymentMode}`),
    bill.buyerName,
  ];
  return (
    <Card testID="bill-row" onPress={() => onOpen(place)}>
      <Row style={styles.top}>
        <AppText strong style={styles.fill}>
          {billNumberText(bill, t) ?? billKindText(bill, t)}
        </AppText>
        <AppText strong style={bill.status === 'cancelled' && styles.struck}>
          {formatRupees(bill.totalPaise)}
        </AppText>
      </Row>
      <Row spread wrap>
        <AppText variant="caption" color={colors.muted} style={styles.shrink}>
          {caption.filter(Boolean).join(' · ')}
        </AppText>
        <BillBadges bill={bill} />
      </Row>
    </Card>
  );
}

function BillList({ from, to, status, today, onOpen }) {
  const { t } = useTranslation();
  const [limit, setLimit] = useState(FIRST_BATCH);
  const revision = useBookStore((state) => state.billsRevision);
  const { data, ...pending } = useRead(
    useCallback(() => readBills({ from, to, status, limit }), [from, to, status, limit]),
    revision,
  );
  if (!data) return <ReadPending {...pending} />;
  return (
    <CardList
      data={data.bills}
      renderItem={({ item }) => <BillCard bill={item} today={today} onOpen={onOpen} />}
      // Each batch is read from the newest bill again; doubling keeps the total work linear.
      onEndReached={() => data.hasMore && setLimit(2 * data.bills.length)}
      ListFooterComponent={data.hasMore ? <ReadPending /> : null}
      ListEmptyComponent={
        <EmptyState
          icon="receipt-outline"
          title={t('billHistory.emptyTitle')}
          hint={t('billHistory.emptyHint')}
        />
      }
    />
  );
}

export function BillHistoryScreen({ navigation }) {
  const { t } = useTranslation();
  const today = useToday();
  const [choice, setChoice] = useState({ period: 'all' });
  const [status, setStatus] = useState('all');
  const filter = {
    ...(choice.period !== 'all' && rangeOfPeriod(choice, today)),
    ...(status !== 'all' && { status }),
  };
  return (
    <Screen header={<Header title={t('billHistory.title')} onBack={navigation.goBack} />}>
      <View>
        <PeriodPicker
          testID="history-period"
          periods={PERIODS}
          choice={choice}
          onChange={setChoice}
        />
        <ChipGroup
          scroll
          testID="history-status"
          label={t('billHistory.show')}
          options={STATUSES.map((value) => ({ value, label: t(`billHistory.status.${value}`) }))}
          value={status}
          onChange={setStatus}
        />
        <IncompleteNotice style={styles.inGutter} />
      </View>
      <BillList
        key={JSON.stringify(filter)}
        {...filter}
        today={today}
        onOpen={(place) => navigation.navigate('BillView', place)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  top: { alignItems: 'flex-start' },
  fill: { flex: 1 },
  shrink: { flexShrink: 1 },
  struck: { color: colors.muted, textDecorationLine: 'line-through' },
  inGutter: { marginHorizontal: space.lg },
});
