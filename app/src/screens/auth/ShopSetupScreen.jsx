import { formatAccountNumber } from '@kirana/core/accountForms';
import { useTranslation } from 'react-i18next';
import { ShopFields } from '../../components/forms/ShopFields';
import { useShopForm } from '../../components/forms/useShopForm';
import { Header } from '../../components/navigation/Header';
import { Button } from '../../components/ui/Button';
import { ErrorNotice } from '../../components/ui/ErrorNotice';
import { Screen } from '../../components/ui/Screen';
import { useBackButton } from '../../hooks/useBackButton';
import { confirmDiscard } from '../../stores/feedbackStore';
import { setUpShop, signOut, useSessionStore } from '../../stores/sessionStore';

export function ShopSetupScreen() {
  const { t } = useTranslation();
  const phone = useSessionStore((state) => state.phone);
  const { control, dirty, saving } = useShopForm({ save: setUpShop });

  async function backToWelcome() {
    if (!dirty || (await confirmDiscard(t))) await signOut();
  }
  useBackButton(backToWelcome);

  return (
    <Screen
      scroll
      header={
        <Header
          title={t('shop.setUp')}
          subtitle={formatAccountNumber(phone)}
          onBack={backToWelcome}
        />
      }
      footer={
        <>
          <ErrorNotice error={saving.error} />
          <Button
            testID="shop-save"
            label={t('shop.start')}
            busy={saving.busy}
            onPress={saving.run}
          />
        </>
      }
    >
      <ShopFields control={control} />
    </Screen>
  );
}
