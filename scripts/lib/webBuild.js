import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { APP, ROOT } from './project.js';
import { fail, runExpo } from './tools.js';

export const WEB_BUILD = path.join(APP, 'dist');

const STAMP = path.join(WEB_BUILD, '.sources');
const SOURCES = [
  'package-lock.json',
  'core/src',
  ...['App.jsx', 'index.js', 'app.json', 'metro.config.cjs', '.env', 'assets', 'public', 'src'].map(
    (name) => `app/${name}`,
  ),
];

function filesAt(place) {
  if (!existsSync(place)) return [];
  if (statSync(place).isFile()) return [place];
  return readdirSync(place)
    .sort()
    .flatMap((name) => filesAt(path.join(place, name)));
}

function hashOfSources() {
  const hash = createHash('sha256').update(process.env.EXPO_PUBLIC_API_URL ?? '');
  for (const file of SOURCES.flatMap((source) => filesAt(path.join(ROOT, source)))) {
    hash.update(path.relative(ROOT, file)).update(readFileSync(file));
  }
  return hash.digest('hex');
}

/** Prints to stderr, which leaves `npm pack` its one line of output. */
export async function buildWebIfStale() {
  const sources = hashOfSources();
  if (existsSync(STAMP) && readFileSync(STAMP, 'utf8') === sources) return;
  console.error('Building the browser app. This takes about a minute.');
  // Metro's cache would keep the API address of an earlier build.
  const built = await runExpo(['export', '--platform', 'web', '--clear'], {
    stdio: ['ignore', 2, 2],
  });
  if (!built) fail('The browser app could not be built. The reason is above.');
  writeFileSync(STAMP, sources);
}
