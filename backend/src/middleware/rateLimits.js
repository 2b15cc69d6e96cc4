import { rateLimit } from 'express-rate-limit';
import { Refusal } from '../utils/refusal.js';

function refuse(req, _res, next) {
  const retryAfterSec = Math.max(1, Math.ceil((req.rateLimit.resetTime - Date.now()) / 1000));
  next(new Refusal('rate_limited', { retryAfterSec }));
}

const eachMinute = { windowMs: 60_000, legacyHeaders: false, handler: refuse };

export const limitPerAddress = (limit) =>
  // Without TRUST_PROXY, forwarding headers are ignored on purpose and need no warning.
  rateLimit({ ...eachMinute, limit, validate: false });

export const limitPerAccount = (limit) =>
  rateLimit({ ...eachMinute, limit, keyGenerator: (req) => req.accountId });
