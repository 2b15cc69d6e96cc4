import { columnsOf, flag, plain, time } from './columns.js';

// A shop's id is its account's. Its `stamp` is that of the last push that changed something.

const PROFILE = columnsOf({
  name: plain,
  address: plain,
  stateCode: plain,
  gstin: plain,
  gstRegistered: flag,
  invoicePrefix: plain,
  language: plain,
  updatedAt: time,
});

const FIND = 'SELECT * FROM shops WHERE id = ?';
const UPDATE = `UPDATE shops SET ${PROFILE.names.map((name) => `${name} = ?`)} WHERE id = ?`;

const shopOf = ([row]) => row && { stamp: row.stamp, profile: PROFILE.toRecord(row) };

export const findShop = async (sql, shopId) => shopOf(await sql.select(FIND, [shopId]));

/** Every write to a shop begins here, so that its writes happen one after another. */
export const lockShop = async (sql, shopId) =>
  shopOf(await sql.select(`${FIND} FOR UPDATE`, [shopId]));

export const insertShop = (sql, shopId, { stamp, profile }) =>
  sql.insert(
    'shops',
    ['id', 'stamp', ...PROFILE.names],
    [[shopId, stamp, ...PROFILE.toValues(profile)]],
  );

export const updateProfile = (sql, shopId, profile) =>
  sql.run(UPDATE, [...PROFILE.toValues(profile), shopId]);

export const updateStamp = (sql, shopId, stamp) =>
  sql.run('UPDATE shops SET stamp = ? WHERE id = ?', [stamp, shopId]);

/** A map from financial year to the last invoice number given in it. */
export async function readCounters(sql, shopId) {
  const rows = await sql.select('SELECT fy, lastSeq FROM counters WHERE shopId = ?', [shopId]);
  return new Map(rows.map(({ fy, lastSeq }) => [fy, lastSeq]));
}

export const writeCounter = (sql, shopId, fy, lastSeq) =>
  sql.run('REPLACE INTO counters (shopId, fy, lastSeq) VALUES (?, ?, ?)', [shopId, fy, lastSeq]);

export async function shopsOfDeletedAccounts(sql) {
  const rows = await sql.select(
    'SELECT shops.id FROM accounts JOIN shops ON shops.id = accounts.id WHERE phone IS NULL',
  );
  return rows.map((row) => row.id);
}

export async function deleteShop(sql, shopId) {
  await sql.run('DELETE FROM counters WHERE shopId = ?', [shopId]);
  await sql.run('DELETE FROM shops WHERE id = ?', [shopId]);
}
