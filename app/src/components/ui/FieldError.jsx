import { useTranslation } from 'react-i18next';
import { errorText } from '../../i18n/format';
import { tones } from '../../theme';
import { AppText } from './AppText';

/** The words for an error code, to stand beside what it is about. */
export function FieldError({ error }) {
  const { t } = useTranslation();
  return (
    <AppText
      role="alert"
      accessibilityLiveRegion="polite"
      variant="small"
      color={tones.danger.text}
    >
      {errorText(error, t)}
    </AppText>
  );
}
