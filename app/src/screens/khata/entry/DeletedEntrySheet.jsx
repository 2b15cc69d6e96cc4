import { newId } from '@kirana/core/ids';
import { movedTo } from '@kirana/core/moves';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Sheet } from '../../../components/modals/Sheet';
import { Button } from '../../../components/ui/Button';
import { ErrorNotice } from '../../../components/ui/ErrorNotice';
import { Notice } from '../../../components/ui/Notice';
import { useTask } from '../../../hooks/useTask';
import { useBookStore } from '../../../stores/bookStore';
import { changeEntry } from '../../../stores/khataEntries';
import { EntryHistory } from './EntryHistory';

export function DeletedEntrySheet({ customer, line, onClose }) {
  const { t } = useTranslation();
  const [id] = useState(newId);
  const restoring = useTask(async () => {
    await changeEntry({ id, entry: line.current, changes: { deleted: false } });
    onClose();
  });

  // Restoring an entry that was moved would count it under both customers.
  const holder = useBookStore((state) => movedTo(line.current, state.customers));
  const footer = holder ? (
    <Notice testID="entry-held" message={t('entry.moveBackHint', { name: holder.name })} />
  ) : (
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
