import BetterSqlite from 'better-sqlite3';
import { Sequelize, Transaction } from 'sequelize';

export function openSqliteHandle(file) {
  const database = new BetterSqlite(file);
  database.pragma('journal_mode = WAL');
  database.pragma('synchronous = FULL');
  // Deleted rows are overwritten, so that an erased account cannot be read out of the file.
  database.pragma('secure_delete = ON');
  return { database, sql: sqlOf(database) };
}

// Statements are written for MySQL. Here a list is bound as JSON, so that one prepared statement
// serves every length, and no row needs a lock because a transaction holds the whole file.
const inSqliteTerms = (text) =>
  text.replaceAll('IN (?)', 'IN (SELECT value FROM json_each(?))').replace(' FOR UPDATE', '');
const bindable = (value) => (Array.isArray(value) ? JSON.stringify(value) : value);

function sqlOf(database) {
  const statements = new Map();
  function prepared(text) {
    if (!statements.has(text)) statements.set(text, database.prepare(inSqliteTerms(text)));
    return statements.get(text);
  }
  return {
    select: async (text, values = []) => prepared(text).all(values.map(bindable)),
    run: async (text, values = []) => prepared(text).run(values.map(bindable)),
    async insert(table, columns, rows) {
      const marks = columns.map(() => '?');
      const statement = prepared(`INSERT INTO ${table} (${columns}) VALUES (${marks})`);
      for (const row of rows) statement.run(row);
    },
  };
}

/** Runs one of Sequelize's statements and answers as the `sqlite3` package would. */
function execute(database, text, parameters, done) {
  let rows = [];
  let outcome = {};
  try {
    const statement = database.prepare(text);
    const named = Object.fromEntries(
      Object.entries(parameters).map(([name, value]) => [name.slice(1), value]),
    );
    if (statement.reader) rows = statement.all(named);
    else outcome = statement.run(named);
  } catch (error) {
    return done(error);
  }
  return done.call({ changes: outcome.changes, lastID: outcome.lastInsertRowid }, null, rows);
}

/**
 * better-sqlite3 in the shape of the `sqlite3` package. Sequelize opens a connection for each
 * transaction, so closing one only hands it back to `idleHandles`.
 */
const dialectModuleOver = (idleHandles) => ({
  Database: class {
    constructor(file, _mode, opened) {
      this.handle = idleHandles.pop() ?? openSqliteHandle(file);
      queueMicrotask(() => opened(null));
    }
    serialize(work) {
      work();
    }
    all(text, parameters, done) {
      execute(this.handle.database, text, done ? parameters : {}, done ?? parameters);
    }
    run(text, parameters, done) {
      this.all(text, parameters, done);
    }
    close(closed) {
      // A commit that failed, as on a full disk, can leave its transaction open.
      if (this.handle.database.inTransaction) this.handle.database.exec('ROLLBACK');
      idleHandles.push(this.handle);
      closed?.();
    }
  },
});

export function connectSqlite(file) {
  const idleHandles = [];
  const sequelize = new Sequelize({
    dialect: 'sqlite',
    dialectModule: dialectModuleOver(idleHandles),
    storage: file,
    foreignKeys: false,
    transactionType: Transaction.TYPES.IMMEDIATE,
    logging: false,
  });

  // One write at a time: a second would wait for the file's lock with the event loop blocked.
  let lastWrite = Promise.resolve();
  function inTurn(work) {
    const result = lastWrite.then(work);
    lastWrite = result.catch(() => {});
    return result;
  }

  return {
    sequelize,
    sqlOn: (connection) => connection.handle.sql,
    transact: (work) => inTurn(() => sequelize.transaction(work)),
    alone: inTurn,
    flushLog: () => inTurn(() => sequelize.query('PRAGMA wal_checkpoint(TRUNCATE)')),
    close: () =>
      inTurn(async () => {
        await sequelize.close();
        for (const { database } of idleHandles) database.close();
      }),
  };
}
