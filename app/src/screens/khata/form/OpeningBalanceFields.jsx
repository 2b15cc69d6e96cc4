import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { DateField } from '../../../components/modals/DateField';
import { ChipGroup } from '../../../components/ui/ChipGroup';
import { FormTextField } from '../../../components/ui/FormTextField';

/** What the paper khata says. Its direction and date are asked only once there is an amount. */
export function OpeningBalanceFields({ control }) {
  const { t } = useTranslation();
  const typed = useWatch({ control, name: 'openingPaise' });
  const { field: type } = useController({ control, name: 'openingType' });
  const { field: since } = useController({ control, name: 'openingSince' });
  return (
    <>
      <FormTextField
        control={control}
        name="openingPaise"
        testID="customer-opening"
        label={t('customer.opening')}
        prefix="₹"
        inputMode="decimal"
      />
      {typed !== '' && (
        <>
          <ChipGroup
            testID="opening"
            label={t('customer.opening')}
            value={type.value}
            onChange={type.onChange}
            options={[
              { value: 'credit', label: t('khata.filter.owes'), tone: 'danger' },
              { value: 'payment', label: t('khata.filter.advance'), tone: 'success' },
            ]}
          />
          <DateField
            testID="opening-since"
            label={t('customer.since')}
            value={since.value}
            onChange={since.onChange}
          />
        </>
      )}
    </>
  );
}
