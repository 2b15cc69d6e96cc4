// Builds what a phone would run, which catches imports that only the browser accepts.
import { mkdtempSync, readFileSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { fail, runExpo } from './lib/tools.js';

const MOST_ANDROID_BYTES = 4_500_000;

const folder = mkdtempSync(path.join(tmpdir(), 'kirana-bundles-'));
process.on('exit', () => rmSync(folder, { recursive: true, force: true }));

const options = ['-p', 'android', '-p', 'ios', '--output-dir', folder];
const exported = await runExpo(['export', ...options]);
if (!exported) fail('The phone bundles could not be built.');

const { fileMetadata } = JSON.parse(readFileSync(path.join(folder, 'metadata.json'), 'utf8'));
const bytes = statSync(path.join(folder, fileMetadata.android.bundle)).size;
const megabytes = (count) => `${(count / 1e6).toFixed(2)} MB`;
console.log(`Android bytecode: ${megabytes(bytes)}, of at most ${megabytes(MOST_ANDROID_BYTES)}`);
if (bytes > MOST_ANDROID_BYTES) fail('The Android bundle has grown too large.');
