import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';
import { APP, ROOT } from './project.js';

/** Keeps Expo's commands from calling Expo's servers. */
export const EXPO_ENV = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

/** The script behind an installed package's command. Node runs it alike on every system. */
export function toolPath(name) {
  const manifest = createRequire(path.join(APP, 'package.json')).resolve(`${name}/package.json`);
  const { bin } = JSON.parse(readFileSync(manifest, 'utf8'));
  return path.join(path.dirname(manifest), bin[name] ?? bin);
}

/** Runs Node on this terminal and gives whether it succeeded. */
export async function runNode(args, { cwd = ROOT, env, stdio = 'inherit' } = {}) {
  const child = spawn(process.execPath, args, { cwd, env: { ...process.env, ...env }, stdio });
  const [exitCode] = await once(child, 'exit');
  return exitCode === 0;
}

export const runExpo = (args, { env, stdio } = {}) =>
  runNode([toolPath('expo'), ...args], { cwd: APP, env: { ...EXPO_ENV, ...env }, stdio });

export function fail(message) {
  console.error(`\n${message}`);
  process.exit(1);
}
