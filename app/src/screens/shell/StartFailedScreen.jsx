import { useTranslation } from 'react-i18next';
import { useTask } from '../../hooks/useTask';
import { errorText } from '../../i18n/format';
import { startApp, useSessionStore } from '../../stores/sessionStore';
import { MessageScreen } from './MessageScreen';

export function StartFailedScreen() {
  const { t } = useTranslation();
  const reason = useSessionStore((state) => state.reason);
  const start = useTask(startApp);
  return (
    <MessageScreen
      icon="alert-circle-outline"
      tone="danger"
      title={t('shell.failed')}
      hint={errorText(reason, t)}
      onRetry={start.run}
    />
  );
}
