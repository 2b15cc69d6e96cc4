import cron from 'node-cron';
import { logFailure, logger } from '../utils/logger.js';

/** Erases deleted accounts each night, and at start for a server that is off at night. */
export function startDailyJob({ accounts, codes, sessions }) {
  const stopping = new AbortController();
  let lastRun = Promise.resolve();

  async function clearOut() {
    await codes.forgetOld();
    await sessions.forgetOld();
    await accounts.eraseDeleted(stopping.signal);
  }

  function run() {
    lastRun = lastRun.then(clearOut).catch((error) => logFailure('The daily job failed', error));
    return lastRun;
  }

  const task = cron.schedule('30 2 * * *', run, { timezone: 'Asia/Kolkata', logger });

  async function stop() {
    stopping.abort();
    await task.destroy();
    await lastRun;
  }

  return { task, firstRun: run(), stop };
}
