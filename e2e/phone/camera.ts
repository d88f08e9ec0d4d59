import type { Page } from 'playwright-core';

/**
 * Chromium on Linux has a test camera but no barcode decoder, so only the decoder is replaced: on every frame it reports
 * the code that is in view. Call this before the app loads.
 */
export const fitBarcodeDecoder = (page: Page) =>
  page.addInitScript(`
    window.BarcodeDetector = class {
      async detect() {
        if (!window.codeInView) return [];
        window.framesWithCode += 1;
        return [{ rawValue: window.codeInView }];
      }
    };`);

/** Holds a barcode before the open scanner for five frames. */
export const showBarcode = async (page: Page, code: string) => {
  await page.evaluate(`window.framesWithCode = 0; window.codeInView = ${JSON.stringify(code)}`);
  await page.waitForFunction(() => Reflect.get(window, 'framesWithCode') >= 5);
  await page.evaluate('window.codeInView = null');
};
