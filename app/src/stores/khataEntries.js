import { newId } from '@kirana/core/ids';
import { originalIdOf } from '@kirana/core/ledger';
import { formatRupees } from '@kirana/core/money';
import { i18n } from '../i18n';
import { balanceText } from '../i18n/format';
import { tick } from '../services/haptics';
import { currentBook, useBookStore } from './bookStore';
import { showToast, showUndoToast } from './feedbackStore';
import { customerById, putInSpotlight } from './khataStore';

const { t } = i18n;

/** "Ramesh: Gave ₹500 · Owes ₹800". A balance that is still downloading is left out. */
function reportOn(customerId, event) {
  const state = useBookStore.getState();
  const { name, balancePaise } = customerById(customerId)(state);
  return `${name}: ${event}${state.complete ? ` · ${balanceText(balancePaise, t)}` : ''}`;
}

function announce(entry, event, undo) {
  tick();
  putInSpotlight({ customerId: entry.customerId, lineId: originalIdOf(entry) });
  showUndoToast(reportOn(entry.customerId, event), async () => {
    await undo();
    showToast({ message: reportOn(entry.customerId, t('entry.undone')), tone: 'primary' });
  });
}

const revise = (entry, changes, id = newId()) => currentBook().reviseEntry({ id, entry, changes });

export async function recordEntry(fields) {
  const entry = await currentBook().addEntry(fields);
  const event = t(`entry.did.${entry.type}`, { amount: formatRupees(entry.amountPaise) });
  announce(entry, event, () => revise(entry, { deleted: true }));
}

/** Edits, deletes or restores `entry`. `id` is the revision's. */
export async function changeEntry({ id, entry, changes }) {
  const revision = await revise(entry, changes, id);
  const event = { true: 'deleted', false: 'restored' }[changes.deleted] ?? 'edited';
  announce(revision, t(`entry.event.${event}`), () => revise(revision, entry));
}

export async function moveEntry(move) {
  const { removal, addition } = await currentBook().moveEntry(move);
  announce(addition, t('entry.movedHere'), () =>
    currentBook().undoMove({ removal, addition, restorationId: newId(), removalId: newId() }),
  );
}

export const readLedger = (customerId, options) => currentBook().readLedger(customerId, options);

export const readDues = (today) => currentBook().readDues(today);
