import { createHmac, randomInt, timingSafeEqual } from 'node:crypto';
import { Op } from 'sequelize';
import { Refusal } from '../utils/refusal.js';

const CODE_LIFE_MS = 5 * 60_000;
const MAX_WRONG_TRIES = 3;
const RESEND_GAP_MS = 30_000;
const HOUR_MS = 60 * 60_000;
const MAX_CODES_AN_HOUR = 5;

function sendsInLastHour(row, now) {
  const sends = row ? [...JSON.parse(row.earlierSends), row.sentAt] : [];
  return sends.filter((sentAt) => sentAt > now - HOUR_MS);
}

function secondsUntilNextCode(sends, now) {
  if (sends.length === 0) return 0;
  const hourEndsAt = sends.length >= MAX_CODES_AN_HOUR ? sends[0] + HOUR_MS : 0;
  return Math.ceil((Math.max(sends.at(-1) + RESEND_GAP_MS, hourEndsAt) - now) / 1000);
}

const isLive = (row) =>
  row && row.wrongTries < MAX_WRONG_TRIES && Date.now() < row.sentAt + CODE_LIFE_MS;

/** Sign-in codes. A number has one row, which holds its code and its counts, and not the number. */
export function createCodeService({ db, secret, sendCode }) {
  const { SignInCode } = db;
  const keyedHash = (text) => createHmac('sha256', secret).update(text).digest('hex');
  const hashOfPhone = (phone) => keyedHash(`phone ${phone}`);
  const hashOfCode = (phone, code) => keyedHash(`code ${phone} ${code}`);
  const lockRow = (phone, transaction) =>
    SignInCode.findByPk(hashOfPhone(phone), { transaction, lock: true });

  const store = (phone, codeHash) =>
    db.write(async ({ transaction }) => {
      const row = await lockRow(phone, transaction);
      const now = Date.now();
      const sends = sendsInLastHour(row, now);
      const retryAfterSec = secondsUntilNextCode(sends, now);
      if (retryAfterSec > 0) throw new Refusal('rate_limited', { retryAfterSec });

      const replaced = row && { ...row.get() };
      await (row ?? SignInCode.build({ phoneHash: hashOfPhone(phone) }))
        .set({ codeHash, wrongTries: 0, sentAt: now, earlierSends: JSON.stringify(sends) })
        .save({ transaction });
      return { replaced, retryAfterSec: secondsUntilNextCode([...sends, now], now) };
    });

  // A code that never left does not count against the number, unless someone has guessed at it.
  const withdraw = (phone, codeHash, replaced) =>
    db.write(async ({ transaction }) => {
      const row = await lockRow(phone, transaction);
      if (row?.codeHash !== codeHash || row.wrongTries > 0) return;
      await (replaced ? row.update(replaced, { transaction }) : row.destroy({ transaction }));
    });

  async function send(phone) {
    const code = String(randomInt(1_000_000)).padStart(6, '0');
    const codeHash = hashOfCode(phone, code);
    const { replaced, retryAfterSec } = await store(phone, codeHash);
    try {
      await sendCode(phone, code);
    } catch (error) {
      await withdraw(phone, codeHash, replaced);
      throw error;
    }
    return { retryAfterSec };
  }

  /** Uses up a right code and gives true, or counts a wrong try and gives false. */
  async function redeem(phone, code, transaction) {
    const row = await lockRow(phone, transaction);
    if (!isLive(row)) throw new Refusal('new_code_needed');
    const isRight = timingSafeEqual(
      Buffer.from(row.codeHash),
      Buffer.from(hashOfCode(phone, code)),
    );
    if (isRight) await row.destroy({ transaction });
    else await row.update({ wrongTries: row.wrongTries + 1 }, { transaction });
    return isRight;
  }

  const forgetOld = () =>
    db.write(({ transaction }) =>
      SignInCode.destroy({ where: { sentAt: { [Op.lte]: Date.now() - HOUR_MS } }, transaction }),
    );

  const forget = (phone, transaction) =>
    SignInCode.destroy({ where: { phoneHash: hashOfPhone(phone) }, transaction });

  return { send, redeem, forget, forgetOld };
}
