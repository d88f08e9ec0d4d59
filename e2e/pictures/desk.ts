import path from 'node:path';

import { type Browser, expectText } from '../support/browser';
import { openDesk } from '../support/desk';
import type { Product } from '../support/product';

const FOLDER = path.resolve(__dirname, '../../docs/img');
const CHART_ANIMATION_MS = 800;

/** Each picture's address, and a text that shows once the page has loaded. */
const PAGES = {
  home: ['/', 'Needs attention'],
  imports: ['/imports?kind=portfolio', 'portfolio.csv'],
  export: ['/export?format=xero', 'default codes'],
  routes: ['/routes', 'Every week'],
  collections: ['/collections', 'Not handed over yet'],
  ageing: ['/ageing', 'By days overdue'],
  visits: ['/visits', 'Day by day'],
} as const;

/** The pictures of the office guide, taken in the demo as `docs/img/desk-NAME.png`. */
export const takeDeskPictures = async (browser: Browser, product: Product) => {
  const page = await openDesk(browser, product);
  for (const [name, [address, loaded]] of Object.entries(PAGES)) {
    await page.goto(`${product.url}/desk${address}`);
    await expectText(page, loaded);
    await page.waitForTimeout(CHART_ANIMATION_MS);
    await page.screenshot({ path: path.join(FOLDER, `desk-${name}.png`) });
  }
  await page.context().close();
};
