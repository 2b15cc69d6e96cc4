import { zodResolver } from '@hookform/resolvers/zod';
import { CODE_TRIES, codeFormSchema, formatAccountNumber } from '@kirana/core/accountForms';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/ui/AppText';
import { Button } from '../../components/ui/Button';
import { ErrorNotice } from '../../components/ui/ErrorNotice';
import { FormTextField } from '../../components/ui/FormTextField';
import { useBackButton } from '../../hooks/useBackButton';
import { useSecondsUntil } from '../../hooks/useSecondsUntil';
import { useTask } from '../../hooks/useTask';
import { requestCode, signIn } from '../../stores/sessionStore';
import { colors } from '../../theme';
import { SendingFailure } from './SendingFailure';

export function CodeForm({ sent: { phone, resendAt }, onSent, onChangeNumber }) {
  const { t } = useTranslation();
  const secondsToWait = useSecondsUntil(resendAt);
  useBackButton(onChangeNumber);
  const [triesLeft, setTriesLeft] = useState(CODE_TRIES);
  const { control, handleSubmit, setError, reset } = useForm({
    resolver: zodResolver(codeFormSchema),
    defaultValues: { code: '' },
  });

  async function verify({ code }) {
    try {
      await signIn(phone, code);
    } catch (error) {
      if (error.code === 'new_code_needed') return setTriesLeft(0);
      if (error.code !== 'code_incorrect') throw error;
      setTriesLeft(triesLeft - 1);
      setError('code', { message: error.code });
    }
  }

  const verifying = useTask(() => handleSubmit(verify)());
  const resending = useTask(async () => {
    onSent(await requestCode(phone));
    setTriesLeft(CODE_TRIES);
    reset();
  });

  return (
    <>
      <AppText>{t('welcome.codeSent', { phone: formatAccountNumber(phone) })}</AppText>
      <FormTextField
        control={control}
        name="code"
        testID="code-input"
        label={t('welcome.code')}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        onSubmitEditing={verifying.run}
      />
      <ErrorNotice error={verifying.error ?? (triesLeft <= 0 && 'new_code_needed')} />
      <Button
        testID="verify-code"
        label={t('welcome.signIn')}
        busy={verifying.busy}
        onPress={verifying.run}
      />
      <SendingFailure error={resending.error} />
      {secondsToWait > 0 ? (
        <AppText testID="resend-wait" variant="small" color={colors.muted} align="center">
          {t('welcome.resendIn', { seconds: secondsToWait })}
        </AppText>
      ) : (
        <Button
          testID="resend-code"
          look="outline"
          label={t('welcome.resend')}
          busy={resending.busy}
          onPress={resending.run}
        />
      )}
      <Button
        testID="change-number"
        look="plain"
        label={t('welcome.changeNumber')}
        onPress={onChangeNumber}
      />
    </>
  );
}
