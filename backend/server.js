import { config as loadEnvFile } from 'dotenv';
import { startBackend } from './src/startBackend.js';

loadEnvFile({ quiet: true });

try {
  const { url, settings, stop } = await startBackend(process.env);
  for (const signal of ['SIGTERM', 'SIGINT']) process.on(signal, stop);
  console.log(`Kirana Shop Ledger is running at ${url}`);
  console.log(
    settings.smsGatewayUrl
      ? 'Sign-in codes are sent by SMS.'
      : 'No SMS gateway is set, so sign-in codes will appear here, in this terminal.',
  );
} catch (error) {
  console.error(`The server cannot start. ${error.message}`);
  process.exitCode = 1;
}
