import path from 'node:path';

import type { Page } from 'playwright-core';

import { tourPhone } from '../phone/tour';
import { type Browser, PHONE } from '../support/browser';

const FOLDER = path.resolve(__dirname, '../../docs/img');

const PICTURED = new Set([
  'sign-in',
  'synced',
  'route',
  'visit',
  'pad',
  'order',
  'quantity',
  'no-sale',
  'portfolio',
  'debts',
  'collect',
  'receipt',
  'reports',
]);

export const takePicture = async (page: Page, name: string) => {
  await page.mouse.move(0, 0);
  await page.getByRole('status').waitFor({ state: 'hidden' });
  await page.waitForTimeout(500);
  await page.screenshot({ path: path.join(FOLDER, `${name}.png`) });
};

/** The pictures of the seller's guide, taken in the demo as `docs/img/phone-NAME.png`. */
export const takePhonePictures = (browser: Browser, url: string) =>
  tourPhone(browser, url, PHONE, async (name, page) => {
    if (PICTURED.has(name)) await takePicture(page, `phone-${name}`);
  });
