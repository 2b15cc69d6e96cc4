import { useTranslation } from 'react-i18next';
import { ShopFields } from '../../components/forms/ShopFields';
import { useShopForm } from '../../components/forms/useShopForm';
import { Sheet } from '../../components/modals/Sheet';
import { Button } from '../../components/ui/Button';
import { ErrorNotice } from '../../components/ui/ErrorNotice';
import { showToast } from '../../stores/feedbackStore';
import { saveShopProfile } from '../../stores/settingsStore';

export function ShopProfileSheet({ shop, onClose }) {
  const { t } = useTranslation();

  async function save(profile) {
    await saveShopProfile(profile);
    onClose();
    showToast({ message: t('shop.saved') });
  }

  const { control, dirty, saving } = useShopForm({ shop, save });
  return (
    <Sheet
      title={t('shop.profile')}
      dirty={dirty}
      onClose={onClose}
      footer={
        <>
          <ErrorNotice error={saving.error} />
          <Button testID="shop-save" label={t('common.save')} onPress={saving.run} />
        </>
      }
    >
      <ShopFields control={control} />
    </Sheet>
  );
}
