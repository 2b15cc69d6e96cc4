// Serves a made-up shop from a data folder of its own. No setting but PORT is read, so the shop can
// never land in a real database, and no SMS is sent.
import path from 'node:path';
import { installWhatIsMissing } from './lib/install.js';
import { ROOT } from './lib/project.js';
import { fail } from './lib/tools.js';
import { buildWebIfStale } from './lib/webBuild.js';

installWhatIsMissing();
await buildWebIfStale();
const { DEMO_PHONE, startDemo } = await import('./demo/startDemo.js');

const { url, stop } = await startDemo({
  dataDir: path.join(ROOT, 'demo-data'),
  // Not npm start's port: a browser keeps what it has stored apart by port.
  port: process.env.PORT ?? '3001',
  showCode: (phone, code) => console.log(`Sign-in code for ${phone}: ${code}`),
}).catch((error) => fail(`The demo cannot start. ${error.message}`));

for (const signal of ['SIGTERM', 'SIGINT']) process.on(signal, stop);
console.log(`
The demo shop is running at ${url}
Sign in with ${DEMO_PHONE}. The code will appear here, in this terminal.
Its people and phone numbers are made up. Delete the demo-data folder to start afresh.`);
