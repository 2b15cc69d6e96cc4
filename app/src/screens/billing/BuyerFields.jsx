import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StateField } from '../../components/forms/StateField';
import { FormTextField } from '../../components/ui/FormTextField';
import { SwitchRow } from '../../components/ui/SwitchRow';

/** The GST switch of a registered shop, and what a tax invoice needs to know of its buyer. */
export function BuyerFields({ control, customer, mustBeNamed }) {
  const { t } = useTranslation();
  const { field: isGst } = useController({ control, name: 'isGst' });
  const textField = (name, testID, props) => (
    <FormTextField
      testID={testID}
      control={control}
      name={name}
      label={t(`bill.${name}`)}
      {...props}
    />
  );
  return (
    <>
      <SwitchRow
        testID="bill-gst"
        label={t('bill.gstInvoice')}
        value={isGst.value}
        onChange={isGst.onChange}
      />
      {isGst.value && (
        <>
          <StateField
            testID="buyer-state"
            control={control}
            name="buyerStateCode"
            label={t('bill.buyerState')}
          />
          {textField('buyerGstin', 'buyer-gstin', {
            autoCapitalize: 'characters',
            autoCorrect: false,
          })}
        </>
      )}
      {mustBeNamed && (
        <>
          {textField('buyerName', 'buyer-name', {
            autoCapitalize: 'words',
            placeholder: customer?.name,
          })}
          {textField('buyerAddress', 'buyer-address')}
        </>
      )}
    </>
  );
}
