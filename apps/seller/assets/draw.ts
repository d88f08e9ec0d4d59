// Draws the icon and the splash mark with Chromium: `npx tsx apps/seller/assets/draw.ts`.
import path from 'node:path';

import { startBrowser } from '../../../e2e/support/browser';

const NAVY = '#18435A';
const PINK = '#F48FB1';

/** A road that winds from the depot to a pin. */
const ROUTE = `
  <path d="M30 75h29a9.5 9.5 0 0 0 0-19H39a9.5 9.5 0 0 1 0-19h9" fill="none" stroke="#fff" stroke-width="5.5"
    stroke-linecap="round"/>
  <circle cx="28" cy="75" r="6.5" fill="#fff"/>
  <path d="M66 45C59 37 54.5 32 54.5 26.5a11.5 11.5 0 0 1 23 0C77.5 32 73 37 66 45z
    m0-14a4.5 4.5 0 1 0 0-9 4.5 4.5 0 0 0 0 9z" fill="${PINK}" fill-rule="evenodd"/>`;

const PICTURES = [
  { name: 'icon.png', viewBox: '0 -2 100 100', background: NAVY },
  // Android masks an adaptive icon to a circle of two thirds of its width.
  { name: 'mark.png', viewBox: '-25 -27 150 150', background: 'none' },
];

const draw = async () => {
  const browser = await startBrowser();
  const page = await browser.newPage({ viewport: { width: 1024, height: 1024 } });
  for (const { name, viewBox, background } of PICTURES) {
    await page.setContent(
      `<svg viewBox="${viewBox}" style="position: fixed; inset: 0; background: ${background}">${ROUTE}</svg>`,
    );
    await page.screenshot({ path: path.join(__dirname, name), omitBackground: true });
  }
  await browser.stop();
};

void draw();
