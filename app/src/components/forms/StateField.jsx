import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { PickerField } from '../ui/PickerField';
import { StateSheet } from './StateSheet';

/** A react-hook-form field that holds a GST state code, or '' for none. `deps` are checked again with it. */
export function StateField({ control, name, deps, label, ...props }) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name, rules: { deps } });
  const [picking, setPicking] = useState(false);
  return (
    <>
      <PickerField
        label={label}
        text={field.value ? t(`states.${field.value}`) : null}
        placeholder={t('shop.chooseState')}
        error={fieldState.error?.message}
        onPress={() => setPicking(true)}
        {...props}
      />
      {picking && (
        <StateSheet title={label} onPick={field.onChange} onClose={() => setPicking(false)} />
      )}
    </>
  );
}
