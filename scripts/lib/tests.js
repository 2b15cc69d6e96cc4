import { readdirSync } from 'node:fs';
import path from 'node:path';
import { ROOT } from './project.js';
import { fail, runNode } from './tools.js';

// Node 20 takes no patterns, and given a folder it would also run the support files.
const testFilesIn = (folder) =>
  readdirSync(path.join(ROOT, folder))
    .filter((name) => name.endsWith('.test.js'))
    .map((name) => path.join(folder, name));

/** Runs every check, each a function that gives true if it passed, and then names those that failed. */
export async function runChecks(checks) {
  const failed = [];
  for (const [name, passes] of Object.entries(checks)) {
    console.log(`\n== ${name}`);
    if (!(await passes())) failed.push(name);
  }
  if (failed.length > 0) fail(`Failed: ${failed.join('; ')}`);
  console.log('\nAll checks passed.');
}

export const runNodeTests = (folders, flags = []) =>
  runNode(['--test', '--test-reporter=spec', ...flags, ...folders.flatMap(testFilesIn)]);
