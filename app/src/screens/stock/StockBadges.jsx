import { isLow } from '@kirana/core/stock';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../components/ui/Badge';
import { useBookStore } from '../../stores/bookStore';

export function StockBadges({ product }) {
  const { t } = useTranslation();
  const rejected = useBookStore((state) => state.rejectedIds.has(product.id));
  return (
    <>
      {isLow(product) && <Badge testID="low-stock" tone="danger" label={t('stock.low')} />}
      {rejected && <Badge tone="warning" label={t('common.rejected')} />}
    </>
  );
}
