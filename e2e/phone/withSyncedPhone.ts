import type { BrowserContextOptions, Page } from 'playwright-core';

import { PHONE } from '../support/browser';
import { withProductAndBrowser } from '../support/suite';

import { fitCamera } from './camera';
import { tapRow } from './controls';
import { choosePassword, signIn, switchCompany, sync } from './session';
import { setUpTwoCompanies } from './twoCompanies';

export const PASSWORD = 'town round';

/** Runs before the app, so that the app of the test before cannot write into the storage of the next. */
const fillingStorage = (
  first: string,
) => `if (window === top && location.protocol === 'http:' && sessionStorage.nextStorage !== '') {
  localStorage.clear();
  Object.assign(localStorage, JSON.parse(sessionStorage.nextStorage ?? ${JSON.stringify(first)}));
  sessionStorage.nextStorage = '';
}`;

/**
 * Starts a backend with the two small companies for the enclosing `describe`. Each test gets its own copy of one phone
 * that has synced both and is on Hill Foods. After each, the console must be clean and no other host called.
 */
export const withSyncedPhone = () => {
  const running = withProductAndBrowser('serve');
  let syncedStorage: string;
  let accessCode: string;
  let shared: Page;
  let separate: Page | undefined;

  const install = async (storage: string, options: BrowserContextOptions = {}) => {
    const page = await running.browser.newPage({ ...PHONE, permissions: ['camera'], ...options });
    await fitCamera(page);
    await page.addInitScript(fillingStorage(storage));
    await page.goto(running.product.url);
    return page;
  };

  // A reload costs a quarter of a new page, which compiles the whole app again.
  const restartWith = async (storage: string) => {
    await shared.unrouteAll();
    await shared.context().setOffline(false);
    await shared.evaluate((next) => sessionStorage.setItem('nextStorage', next), storage);
    await shared.reload();
    return shared;
  };

  beforeAll(async () => {
    const seller = setUpTwoCompanies(running.product);
    accessCode = seller.accessCode;
    shared = await install('{}');
    await signIn(shared, accessCode, seller.oneTimeCode);
    await choosePassword(shared, PASSWORD);
    await tapRow(shared, 'Vale Drinks');
    await sync(shared);
    await switchCompany(shared, 'Hill Foods');
    await sync(shared);
    syncedStorage = await shared.evaluate(() => JSON.stringify(localStorage));
  });

  afterEach(async () => {
    await separate?.context().close();
    separate = undefined;
    expect(running.browser.complaints.splice(0)).toEqual([]);
    expect([...running.browser.hosts]).toEqual([new URL(running.product.url).host]);
  });

  return {
    running,
    accessCode: () => accessCode,
    freshPhone: () => restartWith('{}'),
    syncedPhone: () => restartWith(syncedStorage),
    /** For a test that changes what a reload keeps: the clock, permissions or start-up scripts. */
    separatePhone: async (options?: BrowserContextOptions) => (separate = await install(syncedStorage, options)),
  };
};
