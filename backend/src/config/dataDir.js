import { randomBytes } from 'node:crypto';
import { appendFileSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

function privateFile(folder, name) {
  const file = path.join(folder, name);
  appendFileSync(file, '', { mode: 0o600 });
  return file;
}

/** Makes the folder, the SQLite file and the signing secret, all for their owner alone. */
export function prepareDataDir(folder) {
  mkdirSync(folder, { recursive: true, mode: 0o700 });
  const secretFile = privateFile(folder, 'signing-secret');
  let secret = readFileSync(secretFile, 'utf8').trim();
  if (secret === '') {
    secret = randomBytes(32).toString('hex');
    writeFileSync(secretFile, secret, { flush: true });
  }
  // SQLite gives its side files the mode of this one.
  return { sqliteFile: privateFile(folder, 'ledger.sqlite'), secret };
}
