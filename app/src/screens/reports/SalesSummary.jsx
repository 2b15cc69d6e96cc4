import { formatRupees } from '@kirana/core/money';
import { formatQuantity } from '@kirana/core/quantity';
import { comparableQuantity } from '@kirana/core/reports';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/ui/AppText';
import { Card } from '../../components/ui/Card';
import { EmptyState } from '../../components/ui/EmptyState';
import { StatCard } from '../../components/ui/StatCard';
import { StatGrid } from '../../components/ui/StatGrid';
import { quantityText } from '../../i18n/billText';
import { colors } from '../../theme';
import { BarChart } from './BarChart';

export function SalesSummary({ report }) {
  const { t } = useTranslation();
  const { billCount, salesPaise, profitPaise, marginPct } = report;
  const tone = profitPaise < 0 ? 'danger' : 'success';
  return (
    <>
      <Card>
        <AppText variant="caption" color={colors.label}>
          {t('report.sales')} · {t('report.bills', { count: billCount })}
        </AppText>
        <AppText testID="report-sales" variant="h1">
          {formatRupees(salesPaise)}
        </AppText>
      </Card>
      <StatGrid>
        <StatCard
          testID="report-profit"
          label={t('report.profit')}
          figure={formatRupees(profitPaise)}
          tone={tone}
        />
        <StatCard
          testID="report-margin"
          label={t('report.margin')}
          figure={marginPct === null ? '–' : `${formatQuantity(marginPct)}%`}
          tone={tone}
        />
      </StatGrid>
      {billCount === 0 ? (
        <EmptyState
          icon="bar-chart-outline"
          title={t('report.noSalesTitle')}
          hint={t('report.noSalesHint')}
        />
      ) : (
        <>
          <BarChart
            testID="top-by-quantity"
            title={t('report.topByQuantity')}
            items={report.topByQuantity}
            sizeOf={comparableQuantity}
            figureOf={({ qty, unit }) => quantityText(qty, unit, t)}
          />
          <BarChart
            testID="top-by-revenue"
            title={t('report.topByRevenue')}
            items={report.topByRevenue}
            sizeOf={({ paise }) => paise}
            figureOf={({ paise }) => formatRupees(paise)}
          />
        </>
      )}
    </>
  );
}
