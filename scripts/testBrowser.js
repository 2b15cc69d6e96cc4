import { findChromium } from './lib/chromium.js';
import { installWhatIsMissing } from './lib/install.js';
import { runNodeTests } from './lib/tests.js';
import { fail } from './lib/tools.js';
import { buildWebIfStale } from './lib/webBuild.js';

console.log(`Testing in ${findChromium()}`);
installWhatIsMissing();
await buildWebIfStale();
if (!(await runNodeTests(['e2e']))) fail('The browser tests failed.');
