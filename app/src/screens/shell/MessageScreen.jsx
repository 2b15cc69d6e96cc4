import { useTranslation } from 'react-i18next';
import { Header } from '../../components/navigation/Header';
import { EmptyState } from '../../components/ui/EmptyState';
import { Screen } from '../../components/ui/Screen';

/** A whole page that says why the app cannot go on. */
export function MessageScreen({ onRetry, ...message }) {
  const { t } = useTranslation();
  const action = onRetry && { testID: 'app-retry', label: t('common.retry'), onPress: onRetry };
  return (
    <Screen scroll header={<Header title={t('welcome.appName')} />}>
      <EmptyState action={action} {...message} />
    </Screen>
  );
}
