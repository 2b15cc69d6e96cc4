import { zodResolver } from '@hookform/resolvers/zod';
import { shopFormSchema, shopFormValues } from '@kirana/core/shopForm';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useTask } from '../../hooks/useTask';
import { keepsGstin } from './keepsGstin';

/** The form of a new shop, or of `shop`'s profile. `saving.run` checks it and calls `save`. */
export function useShopForm({ shop, save }) {
  const { t } = useTranslation();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(shopFormSchema),
    defaultValues: shopFormValues(shop),
  });
  const saving = useTask(() =>
    handleSubmit(async (profile) => {
      // A GSTIN that was kept once is not asked about again.
      if (profile.gstin === shop?.gstin || (await keepsGstin(profile.gstin, t)))
        await save(profile);
    })(),
  );
  return { control, dirty: formState.isDirty, saving };
}
