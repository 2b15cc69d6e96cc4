import { textUpTo } from './fields.js';
import { amountOfSum, ERASE, isOperator, isWorkingOf, pressKey, workingOf } from './keypad.js';
import { signedPaise } from './ledger.js';
import { MAX_NOTE_LENGTH } from './limits.js';
import { checkAmount, rupeesAsTyped } from './money.js';

// A draft is the entry sheet's state: `{ type, sum, date, note }`, and
//   offered: the sum was put there for the owner, so the next digit starts afresh;
//   working: the sum that an offered whole rupee replaced;
//   refusal: why the last key, or Save, was not taken.

export const blankDraft = (type, date) => ({ type, sum: '', date, note: '' });

/** A note that is only the amount's own sum goes with the amount, and so leaves when that changes. */
export function draftOfEntry({ type, amountPaise, date, note }) {
  const working = note && isWorkingOf(note, amountPaise) ? note : null;
  return withOffer({ type, date, note: working ? '' : (note ?? '') }, amountPaise, working);
}

/** The draft after its entry changed from `before` to `after`. What the owner typed stays. */
export function followChange(draft, before, after) {
  const [was, now] = [draftOfEntry(before), draftOfEntry(after)];
  const following = (field) => (draft[field] === was[field] ? now : draft);
  return {
    ...following('sum'),
    type: following('type').type,
    date: following('date').date,
    note: following('note').note,
  };
}

export function withKey({ type, sum, date, note, offered }, key) {
  const startsAfresh = offered && key !== ERASE && !isOperator(key);
  const { value, error } = pressKey(startsAfresh ? '' : sum, key);
  return { type, sum: value, date, note, refusal: error };
}

export const withoutSum = ({ type, date, note }) => ({ type, sum: '', date, note });

/** The draft after a Save that its amount did not pass. */
export const withAmountChecked = (draft) => ({ ...draft, refusal: amountOfSum(draft.sum).error });

/** What to say beside the amount. Zero or less may be a step on the way, so it waits for Save. */
export function problemWhileTyping({ sum, refusal }) {
  const { error } = amountOfSum(sum);
  return refusal ?? (error === 'amount_too_large' ? error : undefined);
}

export const withOffer = ({ type, date, note }, paise, working = null) => ({
  type,
  sum: rupeesAsTyped(paise),
  date,
  note,
  offered: true,
  working,
});

/** The customer's balance without the entry being edited, if there is one. */
export const balanceApartFrom = (entry, balancePaise) =>
  balancePaise - (entry ? signedPaise(entry) : 0);

export const balanceAfter = (draft, balanceBefore) =>
  balanceBefore + signedPaise({ type: draft.type, amountPaise: amountOfSum(draft.sum).value ?? 0 });

/** The payment that would settle the customer, or null when there is none to offer. */
export const fullBalanceOffer = (draft, balanceBefore) =>
  (draft.type === 'payment' && checkAmount(balanceBefore).value) || null;

export const parseNote = textUpTo(MAX_NOTE_LENGTH, 'note_too_long');

/** Gives `{ value }`, the fields of an entry, or `{ error }`. */
export function readDraft(draft) {
  const amount = amountOfSum(draft.sum);
  const note = parseNote(draft.note);
  if (amount.error || note.error) return { error: amount.error ?? note.error };
  return {
    value: {
      type: draft.type,
      amountPaise: amount.value,
      date: draft.date,
      note: note.value || draft.working || workingOf(draft.sum),
    },
  };
}
