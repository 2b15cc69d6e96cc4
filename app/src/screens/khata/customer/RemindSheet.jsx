import { phoneFormSchema } from '@kirana/core/customerForm';
import { formatMobile } from '@kirana/core/mobile';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Sheet } from '../../../components/modals/Sheet';
import { AppText } from '../../../components/ui/AppText';
import { Button } from '../../../components/ui/Button';
import { ErrorNotice } from '../../../components/ui/ErrorNotice';
import { Row } from '../../../components/ui/Row';
import { useTask } from '../../../hooks/useTask';
import { editCustomer } from '../../../stores/khataCustomers';
import { openReminder, reminderFor } from '../../../stores/khataSharing';
import { colors, radius, space } from '../../../theme';
import { PhoneField } from '../form/PhoneField';

/** Shows the reminder and opens it in WhatsApp or SMS, asking for a missing number on the way. */
export function RemindSheet({ customer, onClose }) {
  const { t } = useTranslation();
  const [knownPhone] = useState(customer.phone);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(phoneFormSchema),
    defaultValues: { phone: knownPhone ?? '' },
  });

  async function open(phone, channel) {
    if (phone !== customer.phone) await editCustomer({ ...customer, phone });
    await openReminder({ ...customer, phone }, channel);
    onClose();
  }

  const opening = useTask((channel) =>
    knownPhone
      ? open(customer.phone, channel)
      : handleSubmit(({ phone }) => open(phone, channel))(),
  );

  const footer = (
    <>
      <ErrorNotice error={opening.error} />
      <Row>
        <Button
          grow
          testID="remind-sms"
          icon="chatbubble-outline"
          look="outline"
          label={t('remind.sms')}
          onPress={() => opening.run('sms')}
        />
        <Button
          grow
          testID="remind-whatsapp"
          icon="logo-whatsapp"
          tone="success"
          label={t('remind.whatsApp')}
          onPress={() => opening.run('whatsApp')}
        />
      </Row>
    </>
  );

  return (
    <Sheet
      title={t('remind.title')}
      subtitle={knownPhone ? `${customer.name} · ${formatMobile(knownPhone)}` : customer.name}
      dirty={formState.isDirty}
      footer={footer}
      onClose={onClose}
    >
      <AppText testID="reminder-text" style={styles.message}>
        {reminderFor(customer)}
      </AppText>
      {!knownPhone && <PhoneField autoFocus control={control} label={t('remind.askPhone')} />}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  message: { padding: space.md, borderRadius: radius.card, backgroundColor: colors.well },
});
