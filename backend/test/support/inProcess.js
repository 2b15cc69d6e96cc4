import { startBackend } from '../../src/startBackend.js';
import { freshStorage } from './freshStorage.js';
import { call, signInTo } from './http.js';

export const PHONE = '9876543210';

/** A server inside the test's own process, so that the test can move its clock and read its tables. */
export async function startInProcess(t, env) {
  let now = Date.now();
  t.mock.method(Date, 'now', () => now);
  const storage = await freshStorage();
  const codes = new Map();
  const backend = await startBackend(
    { PORT: '0', ...storage.env, ...env },
    { showCode: (phone, code) => codes.set(phone, code) },
  );
  t.after(() => backend.stop().then(storage.remove));

  async function tables() {
    const names = await backend.db.sequelize.getQueryInterface().showAllTables();
    const rowsOf = (name) => backend.db.read((sql) => sql.select(`SELECT * FROM ${name}`));
    return Object.fromEntries(
      await Promise.all(names.map(async (name) => [name, await rowsOf(name)])),
    );
  }

  const server = {
    ...backend,
    tables,
    codeFor: (phone) => codes.get(phone),
    call: (route, options) => call(backend.url, route, options),
    signIn: (phone = PHONE) => signInTo(server, phone),
    moveClock(ms) {
      now += ms;
    },
  };
  return server;
}
