import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useRead } from '../../hooks/useRead';
import { useBookStore } from '../../stores/bookStore';
import { readBillNumber } from '../../stores/khataEntries';

/** "Bill INV/26-27/0042" for the entry of a credit bill, or just "Bill" while it has no number. */
export function useBillLabel({ billId, date }) {
  const { t } = useTranslation();
  const billsRevision = useBookStore((state) => state.billsRevision);
  const read = useCallback(() => readBillNumber({ billId, date }), [billId, date]);
  const { data: number, loading } = useRead(read, billsRevision);
  return number && !loading ? `${t('tabs.bill')} ${number}` : t('tabs.bill');
}
