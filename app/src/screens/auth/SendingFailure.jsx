import { useTranslation } from 'react-i18next';
import { ErrorNotice } from '../../components/ui/ErrorNotice';

/** Why no code went out, with the length of the wait when the server names one. */
export function SendingFailure({ error }) {
  const { t } = useTranslation();
  if (!error?.retryAfterSec) return <ErrorNotice error={error} />;
  const minutes = Math.ceil(error.retryAfterSec / 60);
  return <ErrorNotice error={error} message={t('welcome.waitMinutes', { minutes })} />;
}
