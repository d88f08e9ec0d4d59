import type { BrowserContextOptions, Page } from 'playwright-core';

import { PHONE } from '../support/browser';
import { withProductAndBrowser } from '../support/suite';

import { fitBarcodeDecoder } from './camera';
import { tapRow } from './controls';
import { choosePassword, signIn, switchCompany, sync } from './session';
import { setUpTwoCompanies } from './twoCompanies';

export const PASSWORD = 'town round';

/**
 * Starts a backend with the two small companies for the enclosing `describe`. Each test opens its own copy of one phone
 * that has synced both and is on Hill Foods. After each, the console must be clean and no other host called.
 */
export const withSyncedPhone = () => {
  const running = withProductAndBrowser('serve');
  let storageState: BrowserContextOptions['storageState'];
  let accessCode: string;
  let page: Page;

  const install = async (options: BrowserContextOptions = {}) => {
    page = await running.browser.newPage({ ...PHONE, permissions: ['camera'], ...options });
    await fitBarcodeDecoder(page);
    await page.goto(running.product.url);
    return page;
  };

  beforeAll(async () => {
    const seller = setUpTwoCompanies(running.product);
    accessCode = seller.accessCode;
    await install();
    await signIn(page, accessCode, seller.oneTimeCode);
    await choosePassword(page, PASSWORD);
    await tapRow(page, 'Vale Drinks');
    await sync(page);
    await switchCompany(page, 'Hill Foods');
    await sync(page);
    storageState = await page.context().storageState();
    await page.context().close();
  });

  afterEach(async () => {
    await page.context().close();
    expect(running.browser.complaints.splice(0)).toEqual([]);
    expect([...running.browser.hosts]).toEqual([new URL(running.product.url).host]);
  });

  return {
    running,
    accessCode: () => accessCode,
    freshPhone: install,
    syncedPhone: (options?: BrowserContextOptions) => install({ ...options, storageState }),
  };
};
