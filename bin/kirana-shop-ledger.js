#!/usr/bin/env node
import { readFileSync } from 'node:fs';

const USAGE = `Usage: kirana-shop-ledger [--help | --version]

Serves the API and the browser app. Settings come from the environment, or from a .env file in the
current folder:

  PORT, HOST       where it listens (3000, 127.0.0.1)
  DATA_DIR         where the ledger is kept (./data)
  SMS_GATEWAY_URL  a Kannel sendsms address; with none, sign-in codes are printed here

docs/server.md lists the rest, with those for HTTPS and MySQL.`;

const [option] = process.argv.slice(2);
if (option === undefined) {
  await import('../backend/server.js');
} else if (option === '--version') {
  console.log(JSON.parse(readFileSync(new URL('../package.json', import.meta.url))).version);
} else if (option === '--help' || option === '-h') {
  console.log(USAGE);
} else {
  console.error(`Unknown option: ${option}\n\n${USAGE}`);
  process.exitCode = 2;
}
