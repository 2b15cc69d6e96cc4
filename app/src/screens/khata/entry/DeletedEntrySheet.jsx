import { newId } from '@kirana/core/ids';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Sheet } from '../../../components/modals/Sheet';
import { Button } from '../../../components/ui/Button';
import { ErrorNotice } from '../../../components/ui/ErrorNotice';
import { useTask } from '../../../hooks/useTask';
import { changeEntry } from '../../../stores/khataEntries';
import { EntryHistory } from './EntryHistory';

export function DeletedEntrySheet({ customer, line, onClose }) {
  const { t } = useTranslation();
  const [id] = useState(newId);
  const restoring = useTask(async () => {
    await changeEntry({ id, entry: line.current, changes: { deleted: false } });
    onClose();
  });

  const footer = (
    <>
      <ErrorNotice error={restoring.error} />
      <Button
        testID="entry-restore"
        icon="arrow-undo"
        label={t('entry.restore')}
        onPress={restoring.run}
      />
    </>
  );

  return (
    <Sheet
      title={t('entry.deletedTitle')}
      subtitle={customer.name}
      footer={footer}
      onClose={onClose}
    >
      <EntryHistory line={line} />
    </Sheet>
  );
}
