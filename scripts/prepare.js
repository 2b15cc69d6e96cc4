// npm runs this before it packs the project or installs it from git: the package ships the built app.
import { INSTALLING, installWhatIsMissing } from './lib/install.js';
import { buildWebIfStale } from './lib/webBuild.js';

if (process.env.npm_command !== 'ci' && !process.env[INSTALLING]) {
  installWhatIsMissing();
  await buildWebIfStale();
}
