import { chromium } from 'playwright-core';
import { findChromium } from '../../scripts/lib/chromium.js';

// The tests need nothing beyond loopback, so the browser is kept from calling home.
const QUIET = [
  '--disable-gpu',
  '--disable-quic',
  '--no-first-run',
  '--disable-background-networking',
  '--disable-component-update',
  '--disable-sync',
];

export const launchChromium = () =>
  chromium.launch({ executablePath: findChromium(), args: QUIET });
