import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { it } from 'node:test';
import { LANGUAGES } from '@kirana/core/languages';
import { APP, ROOT } from '../../../scripts/lib/project.js';
import { EXPO_ENV, toolPath } from '../../../scripts/lib/tools.js';

// What a store build would get, once every config plugin has run.
const config = JSON.parse(
  execFileSync(process.execPath, [toolPath('expo'), 'config', '--type', 'introspect', '--json'], {
    cwd: APP,
    env: { ...process.env, ...EXPO_ENV },
  }),
);
const { android, ios } = config._internal.modResults;
const { manifest } = android.manifest;
const application = manifest.application[0].$;

it("raises AsyncStorage's 6 MB cap on Android", () => {
  const cap = android.gradleProperties.find(({ key }) => key === 'AsyncStorage_db_size_in_MB');
  assert.equal(cap.value, '1024');
});

it("keeps the khata out of Android's backups", () => {
  assert.equal(application['android:allowBackup'], 'false');
});

it('allows no cleartext traffic', () => {
  assert.equal(application['android:usesCleartextTraffic'], 'false');
  assert.deepEqual(ios.infoPlist.NSAppTransportSecurity, { NSAllowsArbitraryLoads: false });
});

it('asks only for the permissions that it uses', () => {
  const asked = manifest['uses-permission']
    .filter(({ $ }) => $['tools:node'] !== 'remove')
    .map(({ $ }) => $['android:name'].replace('android.permission.', ''));
  assert.deepEqual(asked.sort(), [
    'ACCESS_NETWORK_STATE',
    'INTERNET',
    'POST_NOTIFICATIONS',
    'VIBRATE',
  ]);
  assert.deepEqual(
    Object.keys(ios.infoPlist).filter((key) => key.endsWith('UsageDescription')),
    [],
  );
});

it("declares the app's languages to iOS", () => {
  assert.deepEqual(ios.infoPlist.CFBundleLocalizations, LANGUAGES);
});

it("has the package's version", () => {
  assert.equal(config.version, JSON.parse(readFileSync(`${ROOT}/package.json`)).version);
});
