import { installWhatIsMissing } from './lib/install.js';
import { APP } from './lib/project.js';
import { runNodeTests } from './lib/tests.js';
import { fail, runNode, toolPath } from './lib/tools.js';

const CHECKS = {
  Lint: () => runNode([toolPath('eslint'), '.']),
  Formatting: () => runNode([toolPath('prettier'), '--check', '.']),
  'Rules, server, store and sync': () =>
    runNodeTests(['core/test', 'backend/test', 'app/test/node']),
  'Screens, as Android and as iOS': () => runNode([toolPath('jest')], { cwd: APP }),
};

installWhatIsMissing();
const failed = [];
for (const [name, passes] of Object.entries(CHECKS)) {
  console.log(`\n== ${name}`);
  if (!(await passes())) failed.push(name);
}
if (failed.length > 0) fail(`Failed: ${failed.join('; ')}`);
console.log('\nAll checks passed.');
