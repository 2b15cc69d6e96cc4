import { changesAnything } from '@kirana/core/entries';
import { balanceApartFrom, readDraft } from '@kirana/core/entryDraft';
import { newId } from '@kirana/core/ids';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { CustomerPicker } from '../../../components/modals/CustomerPicker';
import { Chip } from '../../../components/ui/Chip';
import { ChipGroup } from '../../../components/ui/ChipGroup';
import { Row } from '../../../components/ui/Row';
import { useTask } from '../../../hooks/useTask';
import { todayInIndia } from '../../../hooks/useToday';
import { formatMoment } from '../../../i18n/format';
import { modalGone } from '../../../stores/feedbackStore';
import { changeEntry, moveEntry } from '../../../stores/khataEntries';
import { colors } from '../../../theme';
import { TONE_OF_TYPE } from '../tones';
import { EntryHistory } from './EntryHistory';
import { EntrySheet } from './EntrySheet';
import { useLiveDraft } from './useLiveDraft';

/** Edits, deletes or moves a line of `customer`, and shows its earlier values. */
export function EditEntrySheet({ customer, line: opened, onClose }) {
  const { t } = useTranslation();
  const [id] = useState(newId);
  const { line, draft, setDraft } = useLiveDraft(opened, customer.revision);
  const [moving, setMoving] = useState(false);
  const entry = line.current;
  const edits = readDraft(draft).value;

  const saving = useTask(async (changes, toCustomerId) => {
    if (entry.deleted && !changes.deleted) throw Object.assign(new Error(), { code: 'entry_gone' });
    if (toCustomerId) {
      await moveEntry({ id, line, toCustomerId, changes });
      await modalGone();
    } else if (changesAnything(entry, changes)) {
      await changeEntry({ id, entry, changes });
    }
    onClose();
  });

  const deleteAction = {
    testID: 'entry-delete',
    icon: 'trash-outline',
    color: colors.danger,
    label: t('entry.delete'),
    onPress: () => saving.run({ deleted: true }),
  };

  const kindAndMove = (
    <Row spread wrap>
      <ChipGroup
        testID="entry-type"
        label={t('entry.kind')}
        value={draft.type}
        options={Object.entries(TONE_OF_TYPE).map(([value, tone]) => ({
          value,
          tone,
          label: t(`entry.short.${value}`),
        }))}
        onChange={(type) => setDraft({ ...draft, type })}
      />
      <Chip
        testID="entry-move"
        icon="swap-horizontal"
        label={t('entry.move')}
        spokenLabel={t('entry.moveTo')}
        disabled={!edits}
        onPress={() => setMoving(true)}
      />
    </Row>
  );

  return (
    <EntrySheet
      customer={customer}
      subtitle={t('entry.writtenAt', { when: formatMoment(entry.createdAt, t, todayInIndia()) })}
      actions={[deleteAction]}
      lead={kindAndMove}
      balanceBefore={balanceApartFrom(entry, customer.balancePaise)}
      draft={draft}
      setDraft={setDraft}
      task={saving}
      dirty={!edits || changesAnything(entry, edits)}
      onClose={onClose}
    >
      {line.earlier.length > 0 && <EntryHistory line={line} />}
      {moving && (
        <CustomerPicker
          title={t('entry.moveTo')}
          exceptId={customer.id}
          onPick={(picked) => saving.run(edits, picked.id)}
          onClose={() => setMoving(false)}
        />
      )}
    </EntrySheet>
  );
}
