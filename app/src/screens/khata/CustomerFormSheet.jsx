import { customerFormSchema } from '@kirana/core/customerForm';
import { newId } from '@kirana/core/ids';
import { formatMobile } from '@kirana/core/mobile';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Sheet } from '../../components/modals/Sheet';
import { Button } from '../../components/ui/Button';
import { ErrorNotice } from '../../components/ui/ErrorNotice';
import { FormTextField } from '../../components/ui/FormTextField';
import { Row } from '../../components/ui/Row';
import { useTask } from '../../hooks/useTask';
import { todayInIndia } from '../../hooks/useToday';
import { addCustomer, editCustomer } from '../../stores/khataCustomers';
import { AddedSoFar } from './form/AddedSoFar';
import { OpeningBalanceFields } from './form/OpeningBalanceFields';
import { PhoneField } from './form/PhoneField';
import { RepeatNotice } from './form/RepeatNotice';

const BLANK = { name: '', phone: '', openingPaise: '', openingType: 'credit', openingSince: null };

const freshIds = () => ({ customer: newId(), opening: newId() });

/**
 * Adds a customer, or edits `customer`. With `inBulk` it offers "Save and add another".
 * `onPickExisting(id)` is called when the owner takes the customer that a repeat points to.
 */
export function CustomerFormSheet({
  customer,
  initial,
  inBulk = false,
  onSaved,
  onPickExisting,
  onClose,
}) {
  const { t } = useTranslation();
  const [ids, setIds] = useState(freshIds);
  const [addedIds, setAddedIds] = useState([]);
  const { control, formState, handleSubmit, reset, setFocus } = useForm({
    resolver: zodResolver(customerFormSchema),
    defaultValues: customer
      ? { ...BLANK, name: customer.name, phone: formatMobile(customer.phone ?? '') }
      : { ...BLANK, ...initial },
  });

  const saving = useTask((afterwards) =>
    handleSubmit(async (form) => {
      if (customer) await editCustomer({ ...form, id: customer.id });
      else await addCustomer(ids, form, todayInIndia());
      afterwards();
    })(),
  );

  const saveAndClose = () =>
    saving.run(() => {
      onSaved?.(customer?.id ?? ids.customer);
      onClose();
    });

  const saveAndStay = () =>
    saving.run(() => {
      setAddedIds([...addedIds, ids.customer]);
      setIds(freshIds());
      reset(BLANK, { keepFieldsRef: true });
      setFocus('name');
    });

  const pickExisting = (id) => {
    onClose();
    onPickExisting(id);
  };

  const footer = (
    <>
      <ErrorNotice error={saving.error} />
      <Row>
        {inBulk && (
          <Button
            grow
            testID="customer-save-another"
            look="outline"
            label={t('customer.saveAnother')}
            onPress={saveAndStay}
          />
        )}
        <Button
          grow
          testID="customer-save"
          label={t('common.save')}
          onPress={addedIds.length > 0 && !formState.isDirty ? onClose : saveAndClose}
        />
      </Row>
    </>
  );

  return (
    <Sheet
      title={t(customer ? 'customer.edit' : 'customer.add')}
      dirty={formState.isDirty}
      footer={footer}
      onClose={onClose}
    >
      <AddedSoFar ids={addedIds} />
      <FormTextField
        control={control}
        name="name"
        testID="customer-name"
        label={t('customer.name')}
        autoFocus={!customer}
        autoCapitalize="words"
        autoCorrect={false}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('phone')}
      />
      <PhoneField control={control} label={t('customer.phoneOptional')} />
      <RepeatNotice
        control={control}
        ownId={customer?.id ?? ids.customer}
        onPick={onPickExisting && pickExisting}
      />
      {!customer && <OpeningBalanceFields control={control} />}
    </Sheet>
  );
}
