import { describeIf } from '../../test/outsideData';

import { type Browser, hasChromium, startBrowser } from './browser';
import { type Product, startProduct } from './product';

export const describeInBrowser = describeIf(hasChromium, 'Chromium on the PATH, or its path in CHROMIUM');

/** Starts the product and a browser for the enclosing `describe`. Read the fields inside tests, not before. */
export const withProductAndBrowser = (command: 'demo' | 'serve' = 'demo') => {
  const running = {} as { product: Product; browser: Browser };
  beforeAll(async () => {
    running.product = await startProduct(command);
    running.browser = await startBrowser();
  });
  afterAll(async () => {
    await running.browser?.stop();
    await running.product?.stop();
  });
  return running;
};
