import assert from 'node:assert/strict';
import { test } from 'node:test';
import { codeFormSchema, deleteFormSchema } from '../src/accountForms.js';

test('a code is read however it is typed or pasted', () => {
  for (const code of ['012345', ' 012 345 ', '012-345', '०१२३४५', 'Code 012345, for 5 minutes']) {
    assert.deepEqual(codeFormSchema.parse({ code }), { code: '012345' });
  }
});

test('anything but six digits is refused before it costs a try', () => {
  for (const code of ['', '12345', '1234567', '12345a', '9876543210']) {
    assert.equal(codeFormSchema.safeParse({ code }).error.issues[0].message, 'code_length');
  }
});

test('only the word DELETE confirms a deletion', () => {
  const confirms = (word) => deleteFormSchema.safeParse({ word }).success;
  assert.deepEqual(['DELETE', 'delete ', ' Delete'].map(confirms), [true, true, true]);
  assert.deepEqual(['', 'DELET', 'DELETE IT', 'yes'].map(confirms), [false, false, false, false]);
});
