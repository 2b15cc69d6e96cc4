import { logFailure } from '../utils/logger.js';
import { Refusal } from '../utils/refusal.js';

export const healthController = (services) => async (_req, res) => {
  await services.checkDatabase().catch((error) => {
    logFailure('The database did not answer', error);
    throw new Refusal('unavailable');
  });
  res.json({ success: true });
};
