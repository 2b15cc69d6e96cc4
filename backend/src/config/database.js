import { migrate } from '../migrations/index.js';
import { defineModels } from '../models/index.js';
import { connectMysql } from './mysql.js';
import { connectSqlite } from './sqlite.js';

/**
 * Opens and migrates MySQL at `url`, or else the SQLite file. Gives the Sequelize models and:
 * - `write(work)`: runs `work({ transaction, sql })` in one transaction and resolves once it is on
 *   disk. After a deadlock the work runs again, so it must do nothing outside the database.
 * - `read(work)`: runs `work(sql)` outside any transaction.
 *
 * `sql` is `{ select, run, insert }` on the driver's own connection. Sync uses it because
 * Sequelize's query layer costs several times what a one-entry push does.
 */
export async function openDatabase({ url, sqliteFile }) {
  const engine = url ? connectMysql(url) : connectSqlite(sqliteFile);
  const { sequelize, sqlOn } = engine;
  await migrate(engine).catch(async (error) => {
    await engine.close();
    throw error;
  });

  const write = (work) =>
    engine.transact((transaction) => work({ transaction, sql: sqlOn(transaction.connection) }));

  async function read(work) {
    const connection = await sequelize.connectionManager.getConnection();
    try {
      return await work(sqlOn(connection));
    } finally {
      sequelize.connectionManager.releaseConnection(connection);
    }
  }

  const { flushLog, close } = engine;
  return { ...defineModels(sequelize), sequelize, write, read, flushLog, close };
}
