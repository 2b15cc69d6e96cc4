import { useTranslation } from 'react-i18next';
import { errorText } from '../../i18n/format';
import { Notice } from './Notice';

/** Says why something failed, given an error code or a thrown error; nothing without one. */
export function ErrorNotice({ error, ...props }) {
  const { t } = useTranslation();
  if (!error) return null;
  return <Notice testID="error-notice" tone="danger" message={errorText(error, t)} {...props} />;
}
