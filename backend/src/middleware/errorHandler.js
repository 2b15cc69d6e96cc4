import { logFailure } from '../utils/logger.js';
import { Refusal } from '../utils/refusal.js';

function refusalFor(error, req) {
  if (error instanceof Refusal) return error;
  // Express and its body parser give a 4xx status to what the caller got wrong.
  if (error.status === 413) return new Refusal('too_large');
  if (error.status >= 400 && error.status < 500) return new Refusal('invalid');
  logFailure(`${req.method} ${req.path} failed`, error);
  return new Refusal('server');
}

export function answerError(error, req, res, next) {
  if (res.headersSent) return next(error);
  const { status, code, message, retryAfterSec } = refusalFor(error, req);
  if (retryAfterSec) res.set('Retry-After', String(retryAfterSec));
  return res.status(status).json({ success: false, code, message, retryAfterSec });
}

export function answerNotFound() {
  throw new Refusal('not_found');
}
