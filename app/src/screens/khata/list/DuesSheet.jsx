import { AGE_BAND_LIMITS, khataTotals } from '@kirana/core/dues';
import { formatRupees } from '@kirana/core/money';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { Sheet } from '../../../components/modals/Sheet';
import { AppText } from '../../../components/ui/AppText';
import { Notice } from '../../../components/ui/Notice';
import { ReadPending } from '../../../components/ui/ReadPending';
import { StatCard } from '../../../components/ui/StatCard';
import { StatGrid } from '../../../components/ui/StatGrid';
import { useRead } from '../../../hooks/useRead';
import { useToday } from '../../../hooks/useToday';
import { useBookStore } from '../../../stores/bookStore';
import { readDues } from '../../../stores/khataEntries';

const BAND_TONES = ['neutral', 'primary', 'warning', 'danger'];

function bandLabel(band, t) {
  const after = AGE_BAND_LIMITS[band - 1];
  const upTo = AGE_BAND_LIMITS[band];
  return upTo
    ? t('dues.band', { from: after ? after + 1 : 0, to: upTo })
    : t('dues.lastBand', { after });
}

/** What stands behind the total: advances, today's turnover, and dues by age. */
export function DuesSheet({ onClose }) {
  const { t } = useTranslation();
  const today = useToday();
  const customers = useBookStore((state) => state.customers);
  const complete = useBookStore((state) => state.complete);
  const dues = useRead(
    useCallback(() => readDues(today), [today]),
    customers,
  );
  const { receivablePaise, advancePaise } = khataTotals(customers);

  const card = (testID, label, paise, tone) => (
    <StatCard key={testID} testID={testID} label={label} figure={formatRupees(paise)} tone={tone} />
  );

  return (
    <Sheet title={t('dues.title')} onClose={onClose}>
      {!complete && <Notice tone="warning" message={t('khata.incompleteHint')} />}
      {dues.data ? (
        <>
          <StatGrid>
            {card('dues-receivable', t('khata.totalReceivable'), receivablePaise, 'danger')}
            {card('dues-advances', t('dues.advances'), advancePaise, 'success')}
            {card('dues-gave-today', t('dues.gaveToday'), dues.data.gavePaise, 'neutral')}
            {card('dues-got-today', t('dues.gotToday'), dues.data.gotPaise, 'neutral')}
          </StatGrid>
          <AppText role="heading" variant="h5">
            {t('dues.byAge')}
          </AppText>
          <StatGrid>
            {dues.data.ageing.map((paise, band) =>
              card(`dues-age-${band}`, bandLabel(band, t), paise, BAND_TONES[band]),
            )}
          </StatGrid>
        </>
      ) : (
        <ReadPending {...dues} />
      )}
    </Sheet>
  );
}
