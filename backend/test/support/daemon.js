import { spawn } from 'node:child_process';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

const PATIENCE_MS = 90_000;

// Debian keeps its servers in sbin, which is not on an ordinary user's PATH.
export const WITH_SBIN = { ...process.env, PATH: `${process.env.PATH}${path.delimiter}/usr/sbin` };

/** Starts a long-running program. `until(check)` waits for it, and fails if it ends first. */
export function startDaemon(command, args) {
  const child = spawn(command, args, { env: WITH_SBIN, stdio: 'pipe' });
  let output = '';
  let isRunning = true;
  const keep = (text) => (output += text);
  for (const stream of [child.stdout, child.stderr]) stream.on('data', keep);
  child.on('error', keep);
  const ended = new Promise((resolve) => child.on('close', resolve)).then(
    () => (isRunning = false),
  );

  async function until(check) {
    const deadline = performance.now() + PATIENCE_MS;
    while (isRunning && performance.now() < deadline) {
      const found = await check(output);
      if (found) return found;
      await sleep(50);
    }
    throw new Error(`${command} ${isRunning ? 'is not ready' : 'ended'}:\n${output.slice(-3_000)}`);
  }

  function stop() {
    child.kill('SIGKILL');
    return ended;
  }

  return { until, stop };
}
