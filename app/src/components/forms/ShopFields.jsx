import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormTextField } from '../ui/FormTextField';
import { SwitchRow } from '../ui/SwitchRow';
import { StateField } from './StateField';

const CAPITALS = { autoCapitalize: 'characters', autoCorrect: false, autoComplete: 'off' };

/** The fields of `useShopForm`. */
export function ShopFields({ control }) {
  const { t } = useTranslation();
  const { field: registered } = useController({
    control,
    name: 'gstRegistered',
    rules: { deps: ['address', 'gstin'] },
  });
  return (
    <>
      <FormTextField
        control={control}
        name="name"
        testID="shop-name"
        label={t('shop.name')}
        autoCapitalize="words"
      />
      <FormTextField
        control={control}
        name="address"
        testID="shop-address"
        label={t('shop.address')}
        autoComplete="street-address"
      />
      <StateField
        control={control}
        name="stateCode"
        deps="gstin"
        testID="shop-state"
        label={t('shop.state')}
      />
      <SwitchRow
        testID="shop-gst-registered"
        label={t('shop.gstRegistered')}
        caption={t('shop.gstRegisteredHint')}
        value={registered.value}
        onChange={registered.onChange}
      />
      <FormTextField
        control={control}
        name="gstin"
        testID="shop-gstin"
        label={t(registered.value ? 'shop.gstin' : 'shop.gstinOptional')}
        {...CAPITALS}
      />
      <FormTextField
        control={control}
        name="invoicePrefix"
        testID="shop-prefix"
        label={t('shop.prefix')}
        hint={t('shop.prefixHint')}
        {...CAPITALS}
      />
    </>
  );
}
