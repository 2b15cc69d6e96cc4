import { RECORD_KINDS } from '@kirana/core/records';
import { RECORD_TABLES } from './recordTables.js';

const overAllTables = (selectFrom) =>
  RECORD_KINDS.map((kind) => selectFrom(RECORD_TABLES[kind].name, kind)).join(' UNION ALL ');

const LOCATE = overAllTables(
  (table, kind) => `SELECT '${kind}' AS kind, id FROM ${table} WHERE shopId = ? AND id IN (?)`,
);

const IN_RANGE = 'WHERE shopId = ? AND stamp > ? AND stamp <= ?';
const FIRST_STAMPS = `SELECT kind, stamp, SUM(weight) AS weight FROM (${overAllTables(
  (table, kind) =>
    `SELECT * FROM (SELECT '${kind}' AS kind, stamp, weight FROM ${table} ${IN_RANGE}
      ORDER BY stamp LIMIT ?) AS ${table}`,
)}) AS heads GROUP BY stamp, kind ORDER BY stamp`;

/** `{ kind, id }` for each id that the shop has, of those that `idsToFind(kind)` gives. */
export const locateRecords = (sql, shopId, idsToFind) =>
  sql.select(
    LOCATE,
    RECORD_KINDS.flatMap((kind) => [shopId, idsToFind(kind)]),
  );

async function selectRecords(sql, kind, clause, values) {
  const { name, columns } = RECORD_TABLES[kind];
  const rows = await sql.select(`SELECT * FROM ${name} ${clause}`, values);
  return rows.map(columns.toRecord);
}

export const recordsById = (sql, shopId, kind, ids) =>
  selectRecords(sql, kind, 'WHERE shopId = ? AND id IN (?)', [shopId, ids]);

export const recordsBetween = (sql, shopId, kind, { after, upTo }) =>
  selectRecords(sql, kind, `${IN_RANGE} ORDER BY stamp, id`, [shopId, after, upTo]);

/** `{ kind, stamp, weight }`, oldest first, summed over each table's first `limit` rows in range. */
export async function firstStamps(sql, shopId, { after, upTo }, limit) {
  const values = RECORD_KINDS.flatMap(() => [shopId, after, upTo, limit]);
  const rows = await sql.select(FIRST_STAMPS, values);
  // MySQL gives a sum as text.
  return rows.map((row) => ({ ...row, weight: Number(row.weight) }));
}

/** Stores `[{ record, weight }]` under `stamp`. The shop must not hold their ids. */
export function insertRecords(sql, shopId, kind, stamp, weighed) {
  const { name, columns } = RECORD_TABLES[kind];
  return sql.insert(
    name,
    ['shopId', 'stamp', 'weight', ...columns.names],
    weighed.map(({ record, weight }) => [shopId, stamp, weight, ...columns.toValues(record)]),
  );
}

export const deleteRecords = (sql, shopId, kind, ids) =>
  sql.run(`DELETE FROM ${RECORD_TABLES[kind].name} WHERE shopId = ? AND id IN (?)`, [shopId, ids]);

/** Deletes up to `limit` of the shop's records. Gives false when there were none. */
export async function deleteSomeRecords(sql, shopId, limit) {
  for (const kind of RECORD_KINDS) {
    const some = `SELECT id FROM ${RECORD_TABLES[kind].name} WHERE shopId = ? LIMIT ?`;
    const ids = (await sql.select(some, [shopId, limit])).map((row) => row.id);
    if (ids.length > 0) {
      await deleteRecords(sql, shopId, kind, ids);
      return true;
    }
  }
  return false;
}
