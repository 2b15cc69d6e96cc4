import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import http from 'node:http';
import https from 'node:https';
import { isIPv6 } from 'node:net';
import { createApp } from './app.js';
import { prepareDataDir } from './config/dataDir.js';
import { openDatabase } from './config/database.js';
import { readSettings } from './config/settings.js';
import { startDailyJob } from './services/dailyJob.js';
import { createServices } from './services/index.js';

const STOP_GRACE_MS = 10_000;
// Longer than a phone's 30 s between pulls and a proxy's usual 60 s, so neither meets a closing socket.
const KEEP_ALIVE_MS = 65_000;

function createServer(tls, app) {
  const options = { keepAliveTimeout: KEEP_ALIVE_MS };
  if (!tls) return http.createServer(options, app);
  const [cert, key] = [tls.certFile, tls.keyFile].map((file) => readFileSync(file));
  return https.createServer({ ...options, cert, key }, app);
}

async function listen({ port, host, tls }, app) {
  const server = createServer(tls, app).listen(port, host);
  await once(server, 'listening').catch((error) => {
    if (error.code !== 'EADDRINUSE') throw error;
    throw new Error(`Port ${port} is in use. Stop what is using it, or set PORT to another.`);
  });
  return server;
}

function addressOf(server, { host, tls }) {
  const name = isIPv6(host) ? `[${host}]` : host;
  return `${tls ? 'https' : 'http'}://${name}:${server.address().port}`;
}

/** Takes no new request, and lets those under way finish. */
async function drain(server) {
  const sweep = setInterval(() => server.closeIdleConnections(), 50);
  const deadline = setTimeout(() => server.closeAllConnections(), STOP_GRACE_MS);
  await new Promise((resolve) => server.close(resolve));
  clearInterval(sweep);
  clearTimeout(deadline);
}

/**
 * Starts the server in this process with the settings in `env`.
 * With no SMS gateway, `showCode(phone, code)` gets each sign-in code in place of the terminal.
 */
export async function startBackend(env, { showCode } = {}) {
  const settings = readSettings(env);
  const { sqliteFile, secret } = settings.databaseUrl ? {} : prepareDataDir(settings.dataDir);
  const db = await openDatabase({ url: settings.databaseUrl, sqliteFile });
  try {
    const services = createServices({
      db,
      secret: settings.jwtSecret ?? secret,
      smsGatewayUrl: settings.smsGatewayUrl,
      showCode,
    });
    const server = await listen(settings, createApp(services, settings));
    const dailyJob = startDailyJob(services);
    let stopped;
    const stop = () => (stopped ??= Promise.all([drain(server), dailyJob.stop()]).then(db.close));
    return { url: addressOf(server, settings), settings, db, dailyJob, stop };
  } catch (error) {
    await db.close();
    throw error;
  }
}
