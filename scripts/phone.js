// Runs the API and Expo's bundler for Expo Go. The app looks for the API on port 3000 of the
// computer that served its bundle.
import { installWhatIsMissing } from './lib/install.js';
import { fail, runExpo } from './lib/tools.js';

installWhatIsMissing();
const { startBackend } = await import('../backend/src/startBackend.js');
const backend = await startBackend({ HOST: '0.0.0.0', ...process.env, PORT: '3000' }).catch(
  (error) => fail(`The server cannot start. ${error.message}`),
);

console.log(`The API listens at ${backend.url}, unencrypted: use a Wi-Fi that you trust.`);
console.log('Scan the code below with Expo Go. Sign-in codes will appear here, in this terminal.');
const succeeded = await runExpo(['start', '--go', ...process.argv.slice(2)]);
await backend.stop();
process.exitCode = succeeded ? 0 : 1;
