import { installWhatIsMissing } from './lib/install.js';
import { buildWebIfStale } from './lib/webBuild.js';

installWhatIsMissing();
await buildWebIfStale();
await import('../backend/server.js');
