import assert from 'node:assert/strict';

/** The answer is a refusal in the contract's form, with this status and code. */
export function assertRefused({ status, body }, expectedStatus, expectedCode, what) {
  assert.deepEqual(
    { status, success: body.success, code: body.code, message: typeof body.message },
    { status: expectedStatus, success: false, code: expectedCode, message: 'string' },
    what && `${what} answered ${status} ${JSON.stringify(body)}`,
  );
}

/** A push rejected exactly these records, in this order, with this code. */
export function assertRejected({ rejected }, records, code) {
  const status = { invalid: 422, missing_parent: 409 }[code];
  assert.deepEqual(
    rejected.map(({ message, ...rest }) => ({ ...rest, hasMessage: message.length > 0 })),
    records.map((record) => ({ id: record?.id ?? null, status, code, hasMessage: true })),
  );
}

export function assertSameRecords(actual, expected) {
  const byId = (records) => records.toSorted((a, b) => (a.id < b.id ? -1 : 1));
  assert.deepEqual(byId(actual), byId(expected));
}
