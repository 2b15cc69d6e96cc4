import assert from 'node:assert/strict';
import { test } from 'node:test';
import { customerFormSchema, fieldsOfSearch, findRepeat } from '../src/customerForm.js';
import { arrangeCustomers, DEFAULT_KHATA_VIEW, holdPlaces } from '../src/khataList.js';

const customer = (name, balancePaise, fields) => ({
  id: name,
  name,
  phone: null,
  balancePaise,
  createdAt: '2026-01-01T00:00:00.000Z',
  lastEntry: null,
  dueSince: null,
  deleted: false,
  ...fields,
});

const KHATA = [
  customer('anu', -50, { lastEntry: { createdAt: '2026-12-01T00:00:00.000Z' } }),
  customer('Bala', 100, { dueSince: '2026-02-01', phone: '9876543210' }),
  customer('Chitra', 900, { dueSince: '2026-06-01' }),
  customer('Dev', 0, { createdAt: '2026-11-01T00:00:00.000Z' }),
  customer('Gone', 0, { deleted: true }),
];

const initials = (customers) => customers.map(({ name }) => name[0].toUpperCase()).join('');
const arranged = (view, khata = KHATA) =>
  initials(arrangeCustomers(khata, { ...DEFAULT_KHATA_VIEW, ...view }));

test('the list has four orders and four filters', () => {
  assert.deepEqual(
    ['balance', 'recent', 'name', 'oldestDue'].map((sort) => arranged({ sort })),
    ['CBDA', 'ADBC', 'ABCD', 'BCDA'],
  );
  assert.deepEqual(
    ['owes', 'advance', 'settled'].map((filter) => arranged({ filter })),
    ['CB', 'A', 'D'],
  );
});

test('a deleted customer who turns out to have a balance is shown again', () => {
  assert.equal(arranged({}, [customer('Gone', -1, { deleted: true })]), 'G');
});

test('rows hold their places when balances change, and newcomers follow', () => {
  const view = { sort: 'balance', filter: 'owes' };
  const shown = arrangeCustomers(KHATA, view);
  const later = [
    customer('Chitra', 0),
    customer('Bala', 100),
    customer('Esha', 5000),
    customer('Dev', 0),
  ];
  const held = holdPlaces(shown, later, view);
  assert.equal(initials(held), 'CBE');
  assert.equal(held[0].balancePaise, 0);
});

test('the customer form reads what people type and names what is wrong', () => {
  const typed = {
    name: '  Ramesh   Traders ',
    phone: '+91 98765-43210',
    openingPaise: '₹1,250.50',
    openingType: 'credit',
    openingSince: null,
  };
  assert.deepEqual(customerFormSchema.parse(typed), {
    ...typed,
    name: 'Ramesh Traders',
    phone: '9876543210',
    openingPaise: 125050,
  });
  assert.equal(customerFormSchema.parse({ ...typed, phone: ' ' }).phone, null);

  const { error } = customerFormSchema.safeParse({
    ...typed,
    name: 'a'.repeat(61),
    phone: '98',
    openingPaise: '12,5',
  });
  assert.deepEqual(
    error.issues.map(({ message }) => message),
    ['name_too_long', 'mobile_length', 'amount_comma'],
  );
});

test('a repeated number or name points to the customer who has it', () => {
  const repeatOf = (fields) => findRepeat(KHATA, { id: 'new', name: '', phone: '', ...fields });
  assert.deepEqual(repeatOf({ phone: '098765 43210' }), { customer: KHATA[1], field: 'phone' });
  assert.deepEqual(repeatOf({ name: ' ANU ' }), { customer: KHATA[0], field: 'name' });
  assert.equal(repeatOf({ name: 'Gone' }), null);
  assert.equal(repeatOf({ id: 'Bala', name: 'Bala', phone: '9876543210' }), null);
});

test('a fruitless search starts the form with a name, a number or both', () => {
  assert.deepEqual(fieldsOfSearch('Suresh 98765 43210'), { name: 'Suresh', phone: '98765 43210' });
  assert.deepEqual(['Raju 2', '+91 ९८७६५'].map(fieldsOfSearch), [
    { name: 'Raju 2' },
    { phone: '+91 ९८७६५' },
  ]);
});
