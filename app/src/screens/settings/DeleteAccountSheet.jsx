import { zodResolver } from '@hookform/resolvers/zod';
import { DELETE_WORD, deleteFormSchema } from '@kirana/core/accountForms';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Sheet } from '../../components/modals/Sheet';
import { Button } from '../../components/ui/Button';
import { ErrorNotice } from '../../components/ui/ErrorNotice';
import { FormTextField } from '../../components/ui/FormTextField';
import { Notice } from '../../components/ui/Notice';
import { useTask } from '../../hooks/useTask';
import { deleteAccount } from '../../stores/sessionStore';

export function DeleteAccountSheet({ onClose }) {
  const { t } = useTranslation();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(deleteFormSchema),
    defaultValues: { word: '' },
  });
  const deleting = useTask(() => handleSubmit(deleteAccount)());

  return (
    <Sheet
      title={t('settings.deleteTitle')}
      onClose={onClose}
      footer={
        <>
          <ErrorNotice error={deleting.error} />
          <Button
            testID="delete-confirm"
            tone="danger"
            label={t('settings.deleteConfirm')}
            busy={deleting.busy}
            onPress={deleting.run}
          />
        </>
      }
    >
      <Notice tone="warning" message={t('settings.deleteWarning')} />
      <FormTextField
        control={control}
        name="word"
        testID="delete-word"
        label={t('settings.deleteType', { word: DELETE_WORD })}
        autoCapitalize="characters"
        autoCorrect={false}
        autoComplete="off"
      />
    </Sheet>
  );
}
