// Draws the pictures in app/assets: a bound khata with a rupee sign. Run it after changing them.
import path from 'node:path';
import { chromium } from 'playwright-core';
import { findChromium } from './lib/chromium.js';
import { APP } from './lib/project.js';

const BLUE = '#3e60ab';
const DARK_BLUE = '#243a75';
const PAGES = '#c9d6f2';
const RIBBON = '#f5a623';

// Shapes are centred on 0,0 in a field 1,024 wide.
const COVER = 'M-170-300H190a40 40 0 0 1 40 40V180a40 40 0 0 1-40 40H-230V-240a60 60 0 0 1 60-60Z';
const FOOT = 'M-230 190H230V260a40 40 0 0 1-40 40H-175a55 55 0 0 1-55-55Z';

const rupee = (colour) =>
  `<path d="M-55-175H135M-55-98H135M-55-175H-5C112-175 112-20-5-20H-48L85 110" fill="none"
     stroke="${colour}" stroke-width="36" stroke-linecap="round" stroke-linejoin="round"/>`;

const colourBook = `
  <path d="${COVER}" fill="white"/>
  <path d="M-145-300H-170a60 60 0 0 0-60 60V245H-145Z" fill="${DARK_BLUE}"/>
  <path d="${FOOT}" fill="${DARK_BLUE}"/>
  <path d="M-172 212H230V278H-172a33 33 0 0 1 0-66Z" fill="${PAGES}"/>
  <path d="M80 240H160V360L120 330 80 360Z" fill="${RIBBON}"/>
  ${rupee(BLUE)}`;

// Android tints this one itself, so only its outline counts.
const plainBook = `
  <mask id="book" maskUnits="userSpaceOnUse" x="-512" y="-512" width="1024" height="1024">
    <path d="${COVER}" fill="white"/><path d="${FOOT}" fill="white"/>
    <path d="M-145-300V190M-175 235H230" stroke="black" stroke-width="26" stroke-linecap="round"/>
    ${rupee('black')}
  </mask>
  <rect x="-512" y="-512" width="1024" height="1024" fill="white" mask="url(#book)"/>`;

const ground = (radius) =>
  `<rect x="-512" y="-512" width="1024" height="1024" rx="${radius}" fill="${BLUE}"/>`;
const scaled = (shape, scale) => `<g transform="scale(${scale})">${shape}</g>`;

// An adaptive icon may be cut to a circle 61% of its width, hence the smaller book.
const PICTURES = {
  'icon.png': { size: 1024, art: ground(0) + scaled(colourBook, 1.1) },
  'adaptive-icon.png': { size: 1024, art: scaled(colourBook, 0.76) },
  'monochrome-icon.png': { size: 1024, art: scaled(plainBook, 0.76) },
  'notification-icon.png': { size: 96, art: scaled(plainBook, 1.5) },
  'favicon.png': { size: 48, art: ground(200) + scaled(colourBook, 1.3) },
};

const browser = await chromium.launch({ executablePath: findChromium() });
const page = await browser.newPage();
for (const [name, { size, art }] of Object.entries(PICTURES)) {
  await page.setContent(
    `<svg width="${size}" height="${size}" viewBox="-512 -512 1024 1024">${art}</svg>`,
  );
  await page
    .locator('svg')
    .screenshot({ path: path.join(APP, 'assets', name), omitBackground: true });
}
await browser.close();
