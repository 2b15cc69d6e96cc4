import { createAccountApi } from '../../../app/src/lib/endpoints.js';
import { startServer } from './runningServer.js';

/**
 * The server as it is deployed: one process on SQLite, or two sharing a MariaDB database.
 * A phone uses the app's own API client, and its calls go to the processes in turn.
 */
export async function startDeployment() {
  const limits = { SIGN_IN_CALLS_A_MINUTE: '100000', ACCOUNT_CALLS_A_MINUTE: '100000' };
  const servers = [await startServer({ env: limits })];
  if (servers[0].env.DATABASE_URL) servers.push(await startServer({ env: servers[0].env }));

  let turns = 0;
  const inTurn = (choices) => choices[turns++ % choices.length];

  async function signIn(phone) {
    const tokens = await servers[0].signIn(phone);
    const clients = servers.map(({ url }) => createAccountApi({ baseUrl: url, tokens }));
    const calls = Object.keys(clients[0]).map((name) => [
      name,
      (argument) => inTurn(clients)[name](argument),
    ]);
    return { ...Object.fromEntries(calls), tokens, anotherPhone: () => signIn(phone) };
  }

  let accounts = 0;
  return {
    servers,
    nextUrl: () => inTurn(servers).url,
    newAccount: () => signIn(String(9_000_000_000 + accounts++)),
    async stop() {
      for (const server of servers.toReversed()) await server.stop();
    },
  };
}
