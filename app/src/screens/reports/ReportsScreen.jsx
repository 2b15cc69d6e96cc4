import { rangeOfPeriod, REPORT_PERIODS, restockSoon } from '@kirana/core/reports';
import { useIsFocused } from '@react-navigation/native';
import { useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Header } from '../../components/navigation/Header';
import { AppText } from '../../components/ui/AppText';
import { ReadPending } from '../../components/ui/ReadPending';
import { Screen } from '../../components/ui/Screen';
import { useRead } from '../../hooks/useRead';
import { useToday } from '../../hooks/useToday';
import { quantityText } from '../../i18n/billText';
import { readReport } from '../../stores/billStore';
import { useBookStore } from '../../stores/bookStore';
import { colors, space } from '../../theme';
import { CardList } from '../../components/ui/CardList';
import { IncompleteNotice } from '../stock/IncompleteNotice';
import { ProductCard } from '../stock/ProductCard';
import { useCatalogue } from '../stock/useCatalogue';
import { useRestockSheet } from '../stock/useRestockSheet';
import { PeriodPicker } from './PeriodPicker';
import { SalesSummary } from './SalesSummary';

/** The tab stays mounted, and would otherwise read its whole period again after every sale. */
function useRevisionWhileShown() {
  const shown = useIsFocused();
  const latest = useBookStore((state) => state.billsRevision);
  const [revision, setRevision] = useState(latest);
  if (shown && revision !== latest) setRevision(latest);
  return revision;
}

function Report({ report, from, to, catalogue }) {
  const { t } = useTranslation();
  const { restock, sheet } = useRestockSheet(catalogue);
  const low = useMemo(
    () => restockSoon(catalogue.products, report, { from, to }),
    [catalogue, report, from, to],
  );

  const renderItem = ({ item: { product, perDay } }) => (
    <ProductCard
      testID="restock-row"
      product={product}
      caption={t('report.perDay', { quantity: quantityText(perDay, product.unit, t) })}
      onRestock={restock}
    />
  );

  return (
    <>
      <CardList
        data={low}
        keyExtractor={({ product }) => product.id}
        renderItem={renderItem}
        ListHeaderComponent={
          <View style={styles.summary}>
            <IncompleteNotice />
            <SalesSummary report={report} />
            <AppText role="heading" variant="h5">
              {t('report.restockSoon')}
            </AppText>
          </View>
        }
        ListEmptyComponent={
          <AppText variant="small" color={colors.muted}>
            {t('report.nothingLow')}
          </AppText>
        }
      />
      {sheet}
    </>
  );
}

export function ReportsScreen() {
  const { t } = useTranslation();
  const [choice, setChoice] = useState({ period: 'today' });
  const { from, to } = rangeOfPeriod(choice, useToday());
  const { catalogue, pending } = useCatalogue();
  const read = useRead(
    useCallback(() => readReport({ from, to }), [from, to]),
    useRevisionWhileShown(),
  );
  return (
    <Screen header={<Header title={t('tabs.reports')} />}>
      <PeriodPicker
        testID="report-period"
        periods={REPORT_PERIODS}
        choice={choice}
        onChange={setChoice}
      />
      {catalogue && read.data && !read.loading ? (
        <Report report={read.data} from={from} to={to} catalogue={catalogue} />
      ) : (
        <ReadPending {...(catalogue ? read : pending)} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ summary: { gap: space.md, paddingBottom: space.sm } });
