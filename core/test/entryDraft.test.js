import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  balanceAfter,
  balanceApartFrom,
  blankDraft,
  draftOfEntry,
  followChange,
  fullBalanceOffer,
  problemWhileTyping,
  readDraft,
  withAmountChecked,
  withKey,
  withOffer,
} from '../src/entryDraft.js';
import { ERASE } from '../src/keypad.js';
import { entriesOf } from './support/entries.js';

const DAY = '2026-12-01';
const pressing = (keys, draft = blankDraft('credit', DAY)) =>
  Array.from(keys).reduce(withKey, draft);
const [entry] = entriesOf([[DAY, 500]]);

test('a sum is kept as the note unless a note is typed', () => {
  const draft = pressing('45+30');
  assert.deepEqual(readDraft(draft).value, {
    type: 'credit',
    amountPaise: 7500,
    date: DAY,
    note: '45+30',
  });
  assert.equal(readDraft({ ...draft, note: ' two  soaps ' }).value.note, 'two soaps');
  assert.equal(readDraft(pressing('75')).value.note, null);
});

test('the whole rupee keeps the sum it came from, until another amount is typed', () => {
  const rounded = withOffer(pressing('2.5×41'), 10300, '2.5×41');
  assert.equal(readDraft(rounded).value.note, '2.5×41');
  assert.equal(readDraft(pressing('90', rounded)).value.note, null);
});

test('an offered amount gives way to a digit, and carries on with an operator or erase', () => {
  const offered = draftOfEntry(entry);
  assert.deepEqual(
    [['4'], ['+', '5'], [ERASE]].map((keys) => pressing(keys, offered).sum),
    ['4', '500+5', '50'],
  );
});

test('the balance after an edit counts the entry once', () => {
  const before = balanceApartFrom(entry, 80000);
  assert.equal(balanceAfter(draftOfEntry(entry), before), 80000);
  assert.equal(balanceAfter({ ...pressing('100'), type: 'payment' }, before), 20000);
});

test('the full balance is offered only to pay what is owed', () => {
  const payment = blankDraft('payment', DAY);
  assert.deepEqual(
    [30000, 0, -100, 2e9].map((paise) => fullBalanceOffer(payment, paise)),
    [30000, null, null, null],
  );
  assert.equal(fullBalanceOffer(blankDraft('credit', DAY), 30000), null);
});

test('a sum that dips below zero is named only on Save, and too much at once', () => {
  assert.equal(problemWhileTyping(pressing('10−25')), undefined);
  assert.equal(problemWhileTyping(withAmountChecked(pressing('10−25'))), 'amount_negative');
  assert.equal(problemWhileTyping(pressing('100000000')), 'amount_too_large');
});

test('a note takes 200 characters, counting an emoji as one', () => {
  const withNote = (note) => readDraft({ ...pressing('5'), note });
  assert.equal(withNote('🙂'.repeat(200)).value.note, '🙂'.repeat(200));
  assert.deepEqual(withNote('a'.repeat(201)), { error: 'note_too_long' });
});

test('a note that was the amount’s sum goes when the amount changes, and no other note does', () => {
  const noteAfter = (note, keys) =>
    readDraft(pressing(keys, draftOfEntry({ ...entry, note }))).value.note;
  assert.deepEqual(
    ['', '9'].map((keys) => noteAfter('450+50', keys)),
    ['450+50', null],
  );
  assert.equal(noteAfter('499.5+0.2', '9'), null);
  assert.deepEqual(
    ['2+2', '500', '1.23456+2'].map((note) => noteAfter(note, '9')),
    ['2+2', '500', '1.23456+2'],
  );
});

test('a draft follows another phone’s change, but for what the owner has typed', () => {
  const corrected = { ...entry, amountPaise: 5000, note: 'theirs' };
  const followed = (draft) => readDraft(followChange(draft, entry, corrected)).value;
  const same = { type: 'credit', date: DAY };
  assert.deepEqual(followed({ ...draftOfEntry(entry), note: 'mine' }), {
    ...same,
    amountPaise: 5000,
    note: 'mine',
  });
  assert.deepEqual(followed(pressing('70', draftOfEntry(entry))), {
    ...same,
    amountPaise: 7000,
    note: 'theirs',
  });
});
