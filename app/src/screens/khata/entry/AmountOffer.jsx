import { fullBalanceOffer, withOffer } from '@kirana/core/entryDraft';
import { wholeRupeeOffer, workingOf } from '@kirana/core/keypad';
import { formatRupees } from '@kirana/core/money';
import { useTranslation } from 'react-i18next';
import { Chip } from '../../../components/ui/Chip';
import { useBookStore } from '../../../stores/bookStore';

/** One tap in place of typing: the full balance at first, and later a sum's whole rupee. */
export function AmountOffer({ draft, balanceBefore, onChange }) {
  const { t } = useTranslation();
  const complete = useBookStore((state) => state.complete);

  const wholeRupee = wholeRupeeOffer(draft.sum);
  if (wholeRupee) {
    return (
      <Chip
        testID="whole-rupee"
        label={t('entry.wholeRupee', { amount: formatRupees(wholeRupee) })}
        onPress={() => onChange(withOffer(draft, wholeRupee, workingOf(draft.sum)))}
      />
    );
  }

  const fullBalance = complete && draft.sum === '' && fullBalanceOffer(draft, balanceBefore);
  if (!fullBalance) return null;
  return (
    <Chip
      testID="full-balance"
      tone="success"
      label={t('entry.fullBalance', { amount: formatRupees(fullBalance) })}
      onPress={() => onChange(withOffer(draft, fullBalance))}
    />
  );
}
