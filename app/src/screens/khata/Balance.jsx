import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/ui/AppText';
import { balanceText } from '../../i18n/format';
import { useBookStore } from '../../stores/bookStore';
import { tones } from '../../theme';
import { toneOfBalance } from './tones';

/** A balance in words and colour. While the khata is still downloading it is grey, and says so. */
export function Balance({ paise, ...props }) {
  const { t } = useTranslation();
  const complete = useBookStore((state) => state.complete);
  const words = balanceText(paise, t);
  return (
    <AppText color={tones[complete ? toneOfBalance(paise) : 'neutral'].text} {...props}>
      {complete ? words : t('khata.incomplete', { figure: words })}
    </AppText>
  );
}
