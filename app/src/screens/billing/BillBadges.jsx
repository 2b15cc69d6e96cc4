import { useTranslation } from 'react-i18next';
import { Badge } from '../../components/ui/Badge';
import { useBookStore } from '../../stores/bookStore';

export function BillBadges({ bill }) {
  const { t } = useTranslation();
  const rejected = useBookStore((state) => state.rejectedIds.has(bill.id));
  return (
    <>
      {bill.status === 'cancelled' && (
        <Badge testID="bill-cancelled" tone="danger" label={t('invoice.cancelled')} />
      )}
      {rejected && <Badge tone="warning" label={t('common.rejected')} />}
    </>
  );
}
