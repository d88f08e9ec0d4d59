import path from 'node:path';

import { tourPhone } from '../phone/tour';
import { PHONE, startBrowser } from '../support/browser';
import { startProduct } from '../support/product';

const FOLDER = path.resolve(__dirname, '../../docs/img');

const PICTURED = new Set([
  'sign-in',
  'synced',
  'route',
  'visit',
  'order',
  'quantity',
  'no-sale',
  'portfolio',
  'debts',
  'reports',
]);

/** The pictures of the seller's guide, taken in the demo as `docs/img/phone-NAME.png`. */
export const takePhonePictures = async () => {
  const product = await startProduct('demo');
  const browser = await startBrowser();
  try {
    await tourPhone(browser, product.url, PHONE, async (name, page) => {
      if (!PICTURED.has(name)) return;
      await page.mouse.move(0, 0);
      await page.getByRole('status').waitFor({ state: 'hidden' });
      await page.waitForTimeout(500);
      await page.screenshot({ path: path.join(FOLDER, `phone-${name}.png`) });
    });
  } finally {
    await browser.stop();
    await product.stop();
  }
};
