import { spawn } from 'node:child_process';
import { EventEmitter } from 'node:events';
import { clearTimeout, setTimeout } from 'node:timers';
import { parseMobile } from '@kirana/core/mobile';
import { freshStorage } from './freshStorage.js';
import { signInTo } from './http.js';
import { SERVER_FILE } from './serverFile.cjs';

const PATIENCE_MS = 60_000;

// Nothing else of the developer's environment gets through: it might name a real SMS gateway.
const { PATH, SystemRoot, NODE_V8_COVERAGE } = process.env;

/** All that a server has printed, over its restarts, and a way to wait for more. */
function createTerminal() {
  const events = new EventEmitter().setMaxListeners(0);
  let printed = '';
  return {
    text: () => printed,
    write(chunk) {
      printed += chunk;
      events.emit('printed');
    },
    until: (what, find) =>
      new Promise((resolve, reject) => {
        const timer = setTimeout(() => {
          events.off('printed', look);
          reject(new Error(`The server never printed ${what}:\n${printed.slice(-2000)}`));
        }, PATIENCE_MS);
        function look() {
          const found = find(printed);
          if (!found) return void events.once('printed', look);
          clearTimeout(timer);
          resolve(found);
        }
        look();
      }),
  };
}

async function launch(env, cwd, terminal) {
  const from = terminal.text().length;
  const child = spawn(process.execPath, [SERVER_FILE], { cwd, env, stdio: 'pipe' });
  for (const stream of [child.stdout, child.stderr]) stream.on('data', terminal.write);
  const killChild = () => child.kill('SIGKILL');
  process.on('exit', killChild);
  let ending;
  const ended = new Promise((resolve) => {
    child.on('close', (code, signal) => {
      process.off('exit', killChild);
      ending = { code, signal };
      terminal.write('');
      resolve(ending);
    });
  });
  const address = (text) => /running at (\S+)\n.*\n/.exec(text.slice(from))?.[1];
  const url = await terminal.until('its address', (text) => ending ?? address(text));
  if (ending)
    throw new Error(`The server exited with ${ending.code}: ${terminal.text().slice(from)}`);
  return { child, url, ended };
}

/**
 * Runs `node backend/server.js` on a free loopback port with empty storage, or with what `env` names.
 * `codeFor` gives each code once: the newest for that number, waiting until there is a new one.
 * `kill` gives the process's `{ code, signal }`; `restart` keeps the address and the data.
 */
export async function startServer({ env } = {}) {
  const storage = await freshStorage();
  const settings = { PATH, SystemRoot, NODE_V8_COVERAGE, PORT: '0', ...storage.env, ...env };
  const terminal = createTerminal();
  let running = await launch(settings, storage.folder, terminal).catch(async (error) => {
    await storage.remove();
    throw error;
  });
  const { url } = running;
  const codesGiven = new Map();

  const codesOf = (digits) =>
    terminal.text().match(new RegExp(`(?<=${digits}: )\\d{6}`, 'g')) ?? [];

  function codeFor(phone) {
    const digits = parseMobile(phone).value;
    return terminal.until(`a new code for ${phone}`, () => {
      const codes = codesOf(digits);
      if (codes.length <= (codesGiven.get(digits) ?? 0)) return null;
      codesGiven.set(digits, codes.length);
      return codes.at(-1);
    });
  }

  function signIn(phone) {
    const digits = parseMobile(phone).value;
    codesGiven.set(digits, codesOf(digits).length);
    return signInTo({ url, codeFor }, phone);
  }

  function kill(signal = 'SIGKILL') {
    running.child.kill(signal);
    return running.ended;
  }

  async function restart() {
    await kill();
    running = await launch({ ...settings, PORT: new URL(url).port }, storage.folder, terminal);
  }

  async function stop() {
    await kill();
    await storage.remove();
  }

  return { url, env: settings, output: terminal.text, codeFor, signIn, kill, restart, stop };
}
