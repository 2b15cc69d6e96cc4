import { khataTotals } from '@kirana/core/dues';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components/ui/Notice';
import { balanceText } from '../../../i18n/format';
import { useBookStore } from '../../../stores/bookStore';

/** The count and total of the customers copied in this sitting, to check against the paper book. */
export function AddedSoFar({ ids }) {
  const { t } = useTranslation();
  const customers = useBookStore((state) => state.customers);
  if (ids.length === 0) return null;
  const added = new Set(ids);
  const { receivablePaise, advancePaise } = khataTotals(
    customers.filter(({ id }) => added.has(id)),
  );
  const totals = [receivablePaise, -advancePaise]
    .filter(Boolean)
    .map((paise) => balanceText(paise, t));
  const message = [t('customer.addedSoFar', { count: ids.length }), ...totals].join(' · ');
  return <Notice testID="added-so-far" tone="success" message={message} />;
}
