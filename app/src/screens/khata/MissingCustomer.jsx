import { useTranslation } from 'react-i18next';
import { Header } from '../../components/navigation/Header';
import { EmptyState } from '../../components/ui/EmptyState';
import { Screen } from '../../components/ui/Screen';

/** For a page whose customer has gone from the phone, as while a damaged khata downloads again. */
export function MissingCustomer({ onBack }) {
  const { t } = useTranslation();
  return (
    <Screen header={<Header title={t('tabs.khata')} onBack={onBack} />}>
      <EmptyState
        icon="person-outline"
        title={t('customer.missing')}
        action={{ label: t('common.back'), onPress: onBack }}
      />
    </Screen>
  );
}
