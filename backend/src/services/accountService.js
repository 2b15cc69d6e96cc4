import { setImmediate as nextTurn } from 'node:timers/promises';
import { newId } from '@kirana/core/ids';
import { deleteSomeRecords } from '../models/recordQueries.js';
import { deleteShop, findShop, lockShop, shopsOfDeletedAccounts } from '../models/shopQueries.js';
import { Refusal } from '../utils/refusal.js';

// Small enough that other shops' pushes get their turn while a large one is erased.
const ERASE_BATCH = 1_000;

export function createAccountService({ db, codes, sessions }) {
  const { Account } = db;

  async function signIn(phone, code) {
    const signedIn = await db.write(async ({ sql, transaction }) => {
      if (!(await codes.redeem(phone, code, transaction))) return null;
      const { id: accountId } =
        (await Account.findOne({ where: { phone }, transaction, lock: true })) ??
        (await Account.create({ id: newId(), phone }, { transaction }));
      const tokens = await sessions.open(accountId, transaction);
      return { ...tokens, isNewShop: !(await findShop(sql, accountId)), accountId };
    });
    // Thrown out here, so that the wrong try has been committed.
    if (!signedIn) throw new Refusal('code_incorrect');
    return signedIn;
  }

  /** Frees the number and signs every phone out. The shop's rows wait for `eraseDeleted`. */
  const markDeleted = (accountId) =>
    db.write(async ({ transaction }) => {
      const account = await Account.findByPk(accountId, { transaction, lock: true });
      await codes.forget(account.phone, transaction);
      await sessions.endAll(accountId, transaction);
      await account.update({ phone: null }, { transaction });
    });

  // The shop's own row goes last, so an erasure that was cut short is found again.
  const eraseBatch = (shopId) =>
    db.write(async ({ sql }) => {
      await lockShop(sql, shopId);
      const hadRecords = await deleteSomeRecords(sql, shopId, ERASE_BATCH);
      if (!hadRecords) await deleteShop(sql, shopId);
      return hadRecords;
    });

  async function eraseDeleted(stopSignal) {
    for (const shopId of await db.read(shopsOfDeletedAccounts)) {
      while (!stopSignal.aborted && (await eraseBatch(shopId))) await nextTurn();
    }
    // SQLite's write-ahead log still holds the pages as they were.
    await db.flushLog?.();
  }

  return { signIn, markDeleted, eraseDeleted };
}
