import { execFile } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { createServer } from 'node:net';
import { tmpdir, userInfo } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import { startDaemon, WITH_SBIN } from './daemon.js';

async function freePort() {
  const probe = createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const { port } = probe.address();
  await once(probe.close(), 'close');
  return port;
}

/** A throwaway MariaDB on loopback, with its data in a temporary folder and its settings untouched. */
export async function startMariaDb() {
  const folder = await mkdtemp(path.join(tmpdir(), 'kirana-mariadb-'));
  const [port, password] = [await freePort(), randomBytes(16).toString('hex')];
  const initFile = path.join(folder, 'init.sql');
  const common = ['--no-defaults', `--datadir=${folder}/data`, `--user=${userInfo().username}`];
  let daemon;

  async function start() {
    daemon = startDaemon('mariadbd', [
      ...common,
      '--bind-address=127.0.0.1',
      `--port=${port}`,
      `--socket=${folder}/socket`,
      `--init-file=${initFile}`,
      '--skip-name-resolve',
    ]);
    await daemon.until((output) => output.includes('ready for connections'));
  }

  async function stop() {
    await daemon?.stop();
    await rm(folder, { recursive: true, force: true });
  }

  try {
    await writeFile(
      initFile,
      `GRANT ALL ON *.* TO kirana@'127.0.0.1' IDENTIFIED BY '${password}';\n`,
    );
    await promisify(execFile)('mariadb-install-db', [...common, '--skip-test-db'], {
      env: WITH_SBIN,
    });
    await start();
  } catch (error) {
    await stop();
    throw new Error('MariaDB did not start. On Debian: apt install mariadb-server', {
      cause: error,
    });
  }
  const url = `mysql://kirana:${password}@127.0.0.1:${port}`;
  return { url, kill: () => daemon.stop(), start, stop };
}
