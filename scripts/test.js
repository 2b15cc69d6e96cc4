import { installWhatIsMissing } from './lib/install.js';
import { APP } from './lib/project.js';
import { runChecks, runNodeTests } from './lib/tests.js';
import { runNode, toolPath } from './lib/tools.js';

const CHECKS = {
  Lint: () => runNode([toolPath('eslint'), '.']),
  Formatting: () => runNode([toolPath('prettier'), '--check', '.']),
  'Rules, server, store and sync': () =>
    runNodeTests(['core/test', 'backend/test', 'app/test/node']),
  'Screens, as Android and as iOS': () => runNode([toolPath('jest')], { cwd: APP }),
};

installWhatIsMissing();
await runChecks(CHECKS);
