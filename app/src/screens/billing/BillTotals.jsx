import { formatRupeesExact } from '@kirana/core/money';
import { useTranslation } from 'react-i18next';
import { FigureRow } from '../../components/ui/FigureRow';
import { taxRowsOf } from '../../i18n/billText';

export function BillTotals({ bill, testID }) {
  const { t } = useTranslation();
  const total = { id: 'total', label: t('invoice.total'), paise: bill.totalPaise };
  return [...taxRowsOf(bill, t), total].map(({ id, label, paise }) => (
    <FigureRow
      key={id}
      testID={`${testID}-${id}`}
      label={label}
      figure={formatRupeesExact(paise)}
      strong={id === 'total'}
    />
  ));
}
