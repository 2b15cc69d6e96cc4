import { setTimeout as sleep } from 'node:timers/promises';
import { Sequelize } from 'sequelize';

// 1213 is a deadlock, or on Galera a clash between nodes. 1062 is two servers making the same row,
// such as a first sign-in: run again, the loser finds the winner's.
const LOST_RACE = [1213, 1062];
const MAX_ATTEMPTS = 8;

export async function prepareSession(connection) {
  // At the default level, a transaction that waited for a shop's lock still sees the older counter.
  await connection.promise().query('SET SESSION TRANSACTION ISOLATION LEVEL READ COMMITTED');
  // Nothing is cut short silently, and a backslash means what the driver's escaping assumes.
  await connection.promise().query("SET SESSION sql_mode = 'STRICT_ALL_TABLES'");
}

export function sqlOn(connection) {
  const run = (text, values) =>
    new Promise((resolve, reject) => {
      connection.query(text, values, (error, result) => (error ? reject(error) : resolve(result)));
    });
  const insert = (table, columns, rows) =>
    run('INSERT INTO ?? (??) VALUES ?', [table, columns, rows]);
  return { select: run, run, insert };
}

export function connectMysql(url) {
  const sequelize = new Sequelize(url, {
    logging: false,
    pool: { max: 20, acquire: 8_000, idle: 60_000 },
    dialectOptions: { charset: 'utf8mb4', typeCast: true },
    hooks: { afterConnect: prepareSession },
  });

  async function transact(work, attempt = 1) {
    try {
      return await sequelize.transaction(work);
    } catch (error) {
      const { errno } = error.parent ?? error;
      if (!LOST_RACE.includes(errno) || attempt === MAX_ATTEMPTS) throw error;
      await sleep(Math.random() * 5 * 2 ** attempt);
      return transact(work, attempt + 1);
    }
  }

  /** Keeps other servers waiting while `work` runs. It locks a row, which Galera also allows. */
  async function alone(work) {
    await sequelize.query('CREATE TABLE IF NOT EXISTS migration_lock (id INT PRIMARY KEY)');
    return transact(async (transaction) => {
      const lock = 'INSERT INTO migration_lock VALUES (1) ON DUPLICATE KEY UPDATE id = 1';
      await sequelize.query(lock, { transaction });
      return work();
    });
  }

  return { sequelize, sqlOn, transact, alone, close: () => sequelize.close() };
}
