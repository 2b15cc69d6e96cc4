import { randomBytes } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

async function runOnTestDatabase(statement) {
  const { createConnection } = await import('mysql2/promise');
  const connection = await createConnection(process.env.TEST_DATABASE_URL);
  await connection.query(statement).finally(() => connection.end());
}

/**
 * Settings that give a server empty storage: a temporary folder and, when TEST_DATABASE_URL names
 * a MySQL or MariaDB server, a new database on it.
 */
export async function freshStorage() {
  const folder = await mkdtemp(path.join(tmpdir(), 'kirana-server-'));
  const env = { DATA_DIR: path.join(folder, 'data') };
  const database = `kirana_test_${randomBytes(8).toString('hex')}`;
  if (process.env.TEST_DATABASE_URL) {
    await runOnTestDatabase(`CREATE DATABASE ${database}`);
    env.DATABASE_URL = new URL(`/${database}`, process.env.TEST_DATABASE_URL).href;
    env.JWT_SECRET = randomBytes(32).toString('hex');
  }
  async function remove() {
    if (env.DATABASE_URL) await runOnTestDatabase(`DROP DATABASE IF EXISTS ${database}`);
    await rm(folder, { recursive: true, force: true });
  }
  return { folder, env, remove };
}
