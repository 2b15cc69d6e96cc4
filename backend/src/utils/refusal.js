const REFUSALS = {
  invalid: [400, 'The request could not be read.'],
  code_incorrect: [400, 'Code incorrect.'],
  unauthorized: [401, 'Sign in again.'],
  not_found: [404, 'There is nothing at this address.'],
  shop_missing: [409, 'Set up the shop first.'],
  account_deleted: [410, 'This account has been deleted.'],
  too_large: [413, 'The request is too large.'],
  new_code_needed: [429, 'New code needed.'],
  rate_limited: [429, 'Too many requests. Wait, then try again.'],
  server: [500, 'The server failed. Try again later.'],
  sms_failed: [502, 'The code could not be sent. Try again.'],
  unavailable: [503, 'The database is not answering.'],
};

/** An answer other than success. The app translates `code`; `message` is for a developer. */
export class Refusal extends Error {
  constructor(code, { message, retryAfterSec } = {}) {
    const [status, usualMessage] = REFUSALS[code];
    super(message ?? usualMessage);
    Object.assign(this, { code, status, retryAfterSec });
  }
}

/** Names the first thing that a zod schema found wrong. */
export function describeIssue({ issues: [{ path, message }] }) {
  return path.length > 0 ? `${path.join('.')}: ${message}` : message;
}

export function parseOrRefuse(schema, input) {
  const { data, error } = schema.safeParse(input);
  if (error) throw new Refusal('invalid', { message: describeIssue(error) });
  return data;
}
