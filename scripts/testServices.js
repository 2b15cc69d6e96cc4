import { spawnSync } from 'node:child_process';
import { WITH_SBIN } from '../backend/test/support/daemon.js';
import { startMariaDb } from '../backend/test/support/mariadb.js';
import { ROOT } from './lib/project.js';
import { runChecks, runNodeTests } from './lib/tests.js';
import { runNode } from './lib/tools.js';

const NODE_TEST = ['--test', '--test-reporter=spec'];

async function runSuiteOnMariaDb() {
  const mariaDb = await startMariaDb();
  process.env.TEST_DATABASE_URL = mariaDb.url;
  try {
    // Two files at a time keep the servers' pools within MariaDB's 151 connections.
    return await runNodeTests(['backend/test', 'app/test/node'], ['--test-concurrency=2']);
  } finally {
    delete process.env.TEST_DATABASE_URL;
    await mariaDb.stop();
  }
}

/** Kannel listens on every interface, so it gets a network of its own that has only loopback. */
function runKannelTest() {
  const inNamespace = [
    '--map-root-user',
    '--net',
    'sh',
    '-c',
    'ip link set lo up && exec "$@"',
    'sh',
  ];
  const test = [process.execPath, ...NODE_TEST, 'backend/test/services/kannel.test.js'];
  const options = { cwd: ROOT, env: WITH_SBIN, stdio: 'inherit' };
  const { status, error } = spawnSync('unshare', [...inNamespace, ...test], options);
  if (error) console.error(`This test needs Linux, for unshare: ${error.message}`);
  return status === 0;
}

const CHECKS = {
  'The server and sync suites on MariaDB': runSuiteOnMariaDb,
  'Start-up races, deadlocks and an outage of MariaDB': () =>
    runNode([...NODE_TEST, 'backend/test/services/mariadb.test.js']),
  'Sign-in through Kannel': runKannelTest,
};

await runChecks(CHECKS);
