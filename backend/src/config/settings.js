import path from 'node:path';
import { fileURLToPath } from 'node:url';

const BUILT_WEB_APP = fileURLToPath(new URL('../../../app/dist', import.meta.url));
const MIN_SECRET_LENGTH = 32;

function demand(holds, message) {
  if (!holds) throw new Error(message);
}

function wholeNumber(env, name, { usual, least, most }) {
  if (!env[name]) return usual;
  const value = /^\d+$/.test(env[name].trim()) ? Number(env[name]) : NaN;
  demand(value >= least && value <= most, `${name} must be a number from ${least} to ${most}.`);
  return value;
}

// The message leaves the value out, since these addresses hold passwords.
function address(env, name, schemes) {
  if (!env[name]) return null;
  const scheme = URL.canParse(env[name]) && new URL(env[name]).protocol.slice(0, -1);
  demand(schemes.includes(scheme), `${name} must begin with ${schemes.join(':// or ')}://.`);
  return env[name];
}

/** A count of proxies or a list of their addresses. "true" is one proxy, never "trust anyone". */
function trustedProxies(typed) {
  const value = typed?.trim().toLowerCase();
  if (!value || value === 'false') return 0;
  if (value === 'true') return 1;
  return /^\d+$/.test(value) ? Number(value) : value;
}

function checkFitForProduction({ smsGatewayUrl, tls, trustProxy, jwtSecret }) {
  demand(smsGatewayUrl, 'In production, set SMS_GATEWAY_URL: codes must not go to a log.');
  demand(tls || trustProxy, 'In production, set TLS_CERT and TLS_KEY, or TRUST_PROXY, for HTTPS.');
  demand(
    !jwtSecret || jwtSecret.length >= MIN_SECRET_LENGTH,
    `In production, JWT_SECRET must have at least ${MIN_SECRET_LENGTH} characters.`,
  );
}

/** Reads the environment, or throws an error that says which setting to change. */
export function readSettings(env) {
  const callsAMinute = (name, usual) => wholeNumber(env, name, { usual, least: 1, most: 1e9 });
  const settings = {
    port: wholeNumber(env, 'PORT', { usual: 3000, least: 0, most: 65_535 }),
    host: env.HOST || '127.0.0.1',
    dataDir: path.resolve(env.DATA_DIR || 'data'),
    webDir: path.resolve(env.WEB_DIR || BUILT_WEB_APP),
    databaseUrl: address(env, 'DATABASE_URL', ['mysql']),
    jwtSecret: env.JWT_SECRET || null,
    smsGatewayUrl: address(env, 'SMS_GATEWAY_URL', ['http', 'https']),
    tls: env.TLS_CERT ? { certFile: env.TLS_CERT, keyFile: env.TLS_KEY } : null,
    trustProxy: trustedProxies(env.TRUST_PROXY),
    signInCallsAMinute: callsAMinute('SIGN_IN_CALLS_A_MINUTE', 300),
    accountCallsAMinute: callsAMinute('ACCOUNT_CALLS_A_MINUTE', 1_200),
  };
  demand(!env.TLS_CERT === !env.TLS_KEY, 'Set both TLS_CERT and TLS_KEY, or neither.');
  demand(
    !settings.databaseUrl || settings.jwtSecret,
    'With DATABASE_URL, set JWT_SECRET, the same on every server.',
  );
  if (env.NODE_ENV === 'production') checkFitForProduction(settings);
  return settings;
}
