import { readdirSync } from 'node:fs';
import path from 'node:path';
import { ROOT } from './project.js';
import { runNode } from './tools.js';

// Node 20 takes no patterns, and given a folder it would also run the support files.
const testFilesIn = (folder) =>
  readdirSync(path.join(ROOT, folder))
    .filter((name) => name.endsWith('.test.js'))
    .map((name) => path.join(folder, name));

export const runNodeTests = (folders, flags = []) =>
  runNode(['--test', '--test-reporter=spec', ...flags, ...folders.flatMap(testFilesIn)]);
