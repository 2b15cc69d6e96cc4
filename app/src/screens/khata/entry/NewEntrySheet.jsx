import { dayInIndia } from '@kirana/core/dates';
import { blankDraft } from '@kirana/core/entryDraft';
import { newId } from '@kirana/core/ids';
import { formatRupees } from '@kirana/core/money';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useTask } from '../../../hooks/useTask';
import { useToday } from '../../../hooks/useToday';
import { dayInSentence, formatMoment } from '../../../i18n/format';
import { useBookStore } from '../../../stores/bookStore';
import { recordEntry } from '../../../stores/khataEntries';
import { customerById } from '../../../stores/khataStore';
import { EntrySheet } from './EntrySheet';

/** "Last: Got ₹500, today 7:42 pm". A back-dated entry's time would mislead, so it is left out. */
function lastEntryText(entry, t, today) {
  if (!entry) return t('entry.noneYet');
  const { type, amountPaise, date, createdAt } = entry;
  return t('entry.last', {
    what: t(`entry.did.${type}`, { amount: formatRupees(amountPaise) }),
    when:
      dayInIndia(createdAt) === date
        ? formatMoment(createdAt, t, today)
        : dayInSentence(date, t, today),
  });
}

export function NewEntrySheet({ customerId, type, onClose }) {
  const { t } = useTranslation();
  const [id] = useState(newId);
  const today = useToday();
  const [draft, setDraft] = useState(() => blankDraft(type, today));
  // A sheet left open overnight still means today.
  const [lastToday, setLastToday] = useState(today);
  if (today !== lastToday) {
    setLastToday(today);
    if (draft.date === lastToday) setDraft({ ...draft, date: today });
  }
  const customer = useBookStore(customerById(customerId));

  const saving = useTask(async (fields) => {
    await recordEntry({ ...fields, id, customerId });
    onClose();
  });

  if (!customer) return null;
  return (
    <EntrySheet
      customer={customer}
      subtitle={lastEntryText(customer.lastEntry, t, today)}
      balanceBefore={customer.balancePaise}
      draft={draft}
      setDraft={setDraft}
      task={saving}
      dirty={draft.sum !== '' || draft.note !== ''}
      onClose={onClose}
    />
  );
}
