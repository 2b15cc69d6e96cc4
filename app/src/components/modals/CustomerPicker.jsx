import { arrangeCustomers } from '@kirana/core/khataList';
import { formatMobile } from '@kirana/core/mobile';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { balanceText } from '../../i18n/format';
import { useBookStore } from '../../stores/bookStore';
import { PickerSheet } from './PickerSheet';

/** Picks a customer, the most recent first. */
export function CustomerPicker({ exceptId, ...props }) {
  const { t } = useTranslation();
  const customers = useBookStore((state) => state.customers);
  const choices = useMemo(
    () =>
      arrangeCustomers(customers, { sort: 'recent', filter: 'all' }).filter(
        ({ id }) => id !== exceptId,
      ),
    [customers, exceptId],
  );
  const rowOf = ({ phone, balancePaise }) => ({
    caption: [phone && formatMobile(phone), balanceText(balancePaise, t)]
      .filter(Boolean)
      .join(' · '),
  });
  return <PickerSheet items={choices} rowOf={rowOf} {...props} />;
}
