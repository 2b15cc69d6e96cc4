import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/ui/Notice';
import { useBookStore } from '../../stores/bookStore';

/** Keeps counts and sums from looking true while a first download is under way. */
export function IncompleteNotice({ style }) {
  const { t } = useTranslation();
  const complete = useBookStore((state) => state.complete);
  if (complete) return null;
  return <Notice tone="warning" message={t('stock.incomplete')} style={style} />;
}
