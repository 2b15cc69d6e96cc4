/** `{ phone, lastUsedAt }`, the latter null without that session; nothing for an unknown account. */
export async function findAccountSession(sql, { accountId, tokenHash }) {
  const [row] = await sql.select(
    `SELECT phone, lastUsedAt FROM accounts
      LEFT JOIN sessions ON accountId = id AND tokenHash = ? WHERE id = ?`,
    [tokenHash, accountId],
  );
  return row;
}
