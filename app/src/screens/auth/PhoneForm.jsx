import { zodResolver } from '@hookform/resolvers/zod';
import { groupTypedMobile, phoneFormSchema } from '@kirana/core/accountForms';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/ui/Button';
import { TextField } from '../../components/ui/TextField';
import { useTask } from '../../hooks/useTask';
import { requestCode } from '../../stores/sessionStore';
import { SendingFailure } from './SendingFailure';

export function PhoneForm({ initialPhone, sent, onSent }) {
  const { t } = useTranslation();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(phoneFormSchema),
    defaultValues: { phone: groupTypedMobile(initialPhone) },
  });
  const { field, fieldState } = useController({ control, name: 'phone' });

  async function send({ phone }) {
    const isOnItsWay = phone === sent?.phone && Date.now() < sent.resendAt;
    onSent(isOnItsWay ? sent : await requestCode(phone));
  }

  const sending = useTask(() => handleSubmit(send)());

  return (
    <>
      <TextField
        ref={field.ref}
        testID="phone-input"
        label={t('welcome.phone')}
        hint={t('welcome.phoneHint')}
        error={fieldState.error?.message}
        prefix="+91"
        inputMode="tel"
        autoComplete="tel"
        value={field.value}
        onChangeText={(typed) => field.onChange(groupTypedMobile(typed))}
        onSubmitEditing={sending.run}
      />
      <SendingFailure error={sending.error} />
      <Button
        testID="send-code"
        label={t('welcome.sendCode')}
        busy={sending.busy}
        onPress={sending.run}
      />
    </>
  );
}
