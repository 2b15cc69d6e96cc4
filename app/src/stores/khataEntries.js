import { newId } from '@kirana/core/ids';
import { originalIdOf } from '@kirana/core/ledger';
import { formatRupees } from '@kirana/core/money';
import { idsOfMove, removalIdOfUndo } from '@kirana/core/moves';
import { firstDayOf, statementOf } from '@kirana/core/statement';
import { shortened } from '@kirana/core/text';
import { i18n } from '../i18n';
import { balanceText } from '../i18n/format';
import { tick } from '../services/haptics';
import { currentBook, useBookStore } from './bookStore';
import { showToast, showUndoToast } from './feedbackStore';
import { customerById, putInSpotlight } from './khataStore';

const { t } = i18n;
const NAME_LENGTH_IN_TOAST = 30;

/** "Ramesh: Gave ₹500 · Owes ₹800". A balance that is still downloading is left out. */
function reportOn(customerId, event) {
  const state = useBookStore.getState();
  const { name, balancePaise } = customerById(customerId)(state);
  const balance = state.complete ? ` · ${balanceText(balancePaise, t)}` : '';
  return `${shortened(name, NAME_LENGTH_IN_TOAST)}: ${event}${balance}`;
}

function announce(entry, event, undo) {
  tick();
  putInSpotlight({ customerId: entry.customerId, lineId: originalIdOf(entry) });
  showUndoToast(reportOn(entry.customerId, event), undo);
}

const revise = (entry, changes, id = newId()) => currentBook().reviseEntry({ id, entry, changes });

/** Undo goes back to the values `before`. It can be hit by mistake, so it offers Redo in turn. */
function announceChange(entry, event, before) {
  announce(entry, event, async () => {
    const undone = await revise(entry, before);
    const redo = async () => announceChange(await revise(undone, entry), event, before);
    showUndoToast(reportOn(entry.customerId, t('entry.undone')), redo, 'redo');
  });
}

export async function recordEntry(fields) {
  // A deleted customer who is being dealt with would otherwise vanish again on reaching ₹0.
  if (customerById(fields.customerId)(useBookStore.getState()).deleted) {
    await currentBook().setCustomerDeleted(fields.customerId, false);
  }
  const entry = await currentBook().addEntry(fields);
  const event = t(`entry.did.${entry.type}`, { amount: formatRupees(entry.amountPaise) });
  announceChange(entry, event, { deleted: true });
}

/** Edits, deletes or restores `entry`. `id` is the revision's. */
export async function changeEntry({ id, entry, changes }) {
  const revision = await revise(entry, changes, id);
  const event = { true: 'deleted', false: 'restored' }[changes.deleted] ?? 'edited';
  announceChange(revision, t(`entry.event.${event}`), entry);
}

export async function moveEntry({ id, line, toCustomerId, changes }) {
  const { removal, addition } = await currentBook().moveEntry({
    ...idsOfMove(line, toCustomerId, id),
    entry: line.current,
    toCustomerId,
    changes,
  });
  announce(addition, t('entry.movedHere'), async () => {
    const removalId = removalIdOfUndo(removal, newId());
    await currentBook().undoMove({ removal, addition, restorationId: newId(), removalId });
    showToast({ message: reportOn(removal.customerId, t('entry.undone')) });
  });
}

export const readLedger = async (customerId, options) =>
  currentBook().readLedger(customerId, options);

export async function readStatement(customerId, choice, today) {
  const { lines, balancePaise } = await readLedger(customerId, { from: firstDayOf(choice, today) });
  return statementOf(lines, choice, today, balancePaise);
}

export const readLine = async (entry) => currentBook().readLine(entry);

export const readBillNumber = async ({ billId, date }) =>
  (await currentBook().readBill({ id: billId, date }))?.number;

export const readDues = async (today) => currentBook().readDues(today);
