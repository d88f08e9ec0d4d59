import { readFileSync } from 'node:fs';

import { localDay } from '@sfr/domain';

import {
  addLine,
  choose,
  choosePassword,
  dialog,
  expectScreen,
  field,
  goBack,
  openCustomer,
  openOrders,
  openTab,
  row,
  signIn,
  startOrder,
  sync,
  takeOrder,
  tap,
  tapRow,
} from './phone';
import { importFiles } from './phone/twoCompanies';
import { PASSWORD, withSyncedPhone } from './phone/withSyncedPhone';
import { expectText } from './support/browser';
import { describeInBrowser } from './support/suite';

describeInBrowser('signing in, customers and settings on the phone', () => {
  const { running, accessCode, freshPhone, syncedPhone, separatePhone } = withSyncedPhone();

  test('sign-in names what is wrong, and keeps what was typed', async () => {
    const page = await freshPhone();
    await tap(page, 'Sign in');
    await expectText(page, 'Enter your access code');

    await signIn(page, 'AAAA-BBBB-CCCC', PASSWORD);
    await expectText(page, 'Access code not recognised');

    await page.context().setOffline(true);
    await signIn(page, accessCode(), PASSWORD);
    await expectText(page, 'first sign-in on this phone needs a connection');
    expect(await field(page, 'Access code').inputValue()).toBe(accessCode());
  });

  test('signing out keeps unsent work; re-entry works offline, and only sync asks for a new sign-in', async () => {
    const page = await syncedPhone();
    await takeOrder(page, 'Corner Market', [['Rye Bread', 1]]);
    await page.context().setOffline(true);
    await tap(page, 'Settings');
    await tap(page, 'Sign out');
    await tap(dialog(page), 'Sign out');

    await signIn(page, accessCode(), PASSWORD);
    await tapRow(page, 'Hill Foods');
    await row(page, /Corner Market.*Ordered/).waitFor();

    await page.context().setOffline(false);
    expect(await sync(page)).toMatch(/sign-in has expired/);
    await expectText(page, '1 order pending upload');
  });

  test('the customer form checks its fields, asks before dropping them, and takes a GPS position', async () => {
    const page = await separatePhone({
      permissions: ['geolocation'],
      geolocation: { latitude: 4.6, longitude: -74.08 },
    });
    await openTab(page, 'Customers');
    await tap(page, 'New customer');
    await field(page, 'Phone').fill('555 0100');
    await tap(page, 'Save');
    await expectText(page, 'Enter the business name');

    await goBack(page);
    await tap(dialog(page), 'Keep editing');
    expect(await field(page, 'Phone').inputValue()).toBe('555 0100');
    expect(await field(page, 'Credit limit').isEditable()).toBe(false);

    await field(page, 'Business name').fill('<b>Abbey</b> Stores');
    await tap(page, 'Capture');
    await expectText(page, '4.60000, -74.08000');
    await tap(page, 'Save');
    await tapRow(page, /<b>Abbey<\/b> Stores.*New/);

    await tap(page, 'Edit customer');
    await field(page, 'Area').fill('West');
    await goBack(page);
    await tap(dialog(page), 'Discard');
    await expectScreen(page, 'Visit');
  });

  test('a second customer with the same tax ID is pointed out, and a rejected edit can be given up', async () => {
    const page = await syncedPhone();
    importFiles(running.product, 'hill', { customers: 'code,name,tax_id\nC3,River Cafe,900.123-7' });
    await sync(page);
    await openCustomer(page, 'Station Kiosk');
    await tap(page, 'Edit customer');
    await field(page, 'Tax ID').fill('9001237');
    await expectText(page, 'River Cafe has this tax ID too');
    await field(page, 'Business name').fill('Platform Kiosk');
    await tap(page, 'Save');
    await expectScreen(page, 'Visit');
    await goBack(page);

    running.product.sfr('seller', 'add', 'S2', '--name', 'Rail seller', '--company', 'hill');
    importFiles(running.product, 'hill', { customers: 'code,name,seller\nC4,Station Kiosk,S2' });
    await sync(page, 'Upload orders');
    importFiles(running.product, 'hill', { customers: 'code,name,seller\nC4,Station Kiosk,S1' });
    await tapRow(page, /Platform Kiosk.*belongs to another seller/);
    await tap(page, 'Edit customer');
    await tap(page, 'Give up');
    await tap(dialog(page), 'Give up');

    await openCustomer(page, 'Station Kiosk');
    await expectScreen(page, 'Visit');
  });

  test('the note for closing the day survives leaving the screen', async () => {
    const page = await syncedPhone();
    importFiles(running.product, 'hill', {
      reasons: 'code,label,requires_note,visited\nVAN,Van broke down,yes,no',
    });
    await sync(page);
    await openTab(page, 'Route');
    const openNote = async () => {
      await tap(page, 'Close the day');
      await tap(page, /^One reason for/);
      await tapRow(dialog(page), 'Van broke down');
    };

    await openNote();
    await field(page, 'Note').fill('Waiting for the tow');
    await goBack(page);
    await goBack(page);
    await openNote();

    expect(await field(page, 'Note').inputValue()).toBe('Waiting for the tow');
  });

  test('reset is refused while an order waits, and afterwards counts the drafts that it erases', async () => {
    const page = await syncedPhone();
    await takeOrder(page, 'Station Kiosk', [['Rye Bread', 1]]);
    await startOrder(page, 'River Cafe');
    await addLine(page, 'Olive Oil', 1);
    await tap(page, 'Save as draft');
    await goBack(page);

    await tap(page, 'Settings');
    await tapRow(page, 'Reset company data');
    await expectText(dialog(page), '1 order ready to upload');
    await tap(page, 'Go to Sync');
    await sync(page);

    await tap(page, 'Settings');
    await tapRow(page, 'Reset company data');
    await expectText(dialog(page), '1 draft will be lost');
    await tap(page, 'Reset');
    await expectText(page, 'No master data');
  });

  test('purge removes old sent orders only, and clearing the cache removes none', async () => {
    const page = await separatePhone();
    await takeOrder(page, 'Hilltop Deli', [['Rye Bread', 1]]);
    await sync(page);
    await takeOrder(page, 'River Cafe', [['Olive Oil', 1]]);
    await page.clock.setFixedTime(Date.now() + 40 * 86_400_000);

    await tap(page, 'Settings');
    await tapRow(page, 'Purge uploaded orders');
    expect(await field(page, 'Older than, in days').inputValue()).toBe('30');
    await tap(page, 'Purge');
    await expectText(page, '1 order purged');
    await tapRow(page, 'Clear cache');
    await expectScreen(page, 'Sync');
    await expectText(page, 'Results');

    await openOrders(page);
    await choose(page, 'All 1');
    await row(page, /River Cafe.*Ready/).waitFor();
    await goBack(page);

    await openTab(page, 'Reports');
    await choose(page, 'Dates');
    await page.getByLabel('From').fill(localDay(new Date()));
    await expectText(page, 'Some orders of this period were purged');
    await tap(page, 'Share');
    const [download] = await Promise.all([page.waitForEvent('download'), tapRow(dialog(page), 'a row per line')]);
    const [, ...rows] = readFileSync(await download.path(), 'utf8')
      .trim()
      .split('\r\n');
    expect(rows).toEqual([expect.stringMatching(/COPY.*River Cafe.*Olive Oil.*9\.65/)]);
  });

  test("at midnight, Route leaves yesterday's stops behind", async () => {
    const page = await separatePhone();
    await page.clock.install();
    await page.reload();
    await row(page, 'Corner Market').waitFor();
    // The jump would time out an icon font that is still loading.
    await page.waitForFunction(() => [...document.fonts].some(({ status }) => status === 'loaded'));
    await page.clock.runFor(1_000);

    await page.clock.fastForward('25:00:00');

    await expectText(page, 'No route for today');
  });

  test('storage that cannot be read is an error, never an empty app', async () => {
    const page = await separatePhone();
    await page.addInitScript(`
      const { getItem } = Storage.prototype;
      Storage.prototype.getItem = function (key) {
        if (!window.repaired && key.startsWith('sfr/')) throw new Error('I/O error');
        return getItem.call(this, key);
      };`);
    await page.reload();
    await expectText(page, 'Your saved data could not be opened');

    await page.evaluate('window.repaired = true');
    await tap(page, 'Try again');
    await row(page, 'Corner Market').waitFor();
  });

  test('a crash in one screen offers a way back, and loses nothing', async () => {
    const page = await syncedPhone();
    await takeOrder(page, 'Corner Market', [['Rye Bread', 1]]);
    await page.evaluate(`{
      const key = Object.keys(localStorage).find((key) => key.includes('/orders/'));
      const order = JSON.parse(localStorage[key]);
      localStorage[key] = JSON.stringify({ ...order, lines: order.lines.map((line) => ({ ...line, productName: { broken: true } })) });
    }`);
    await page.reload();
    await openOrders(page);

    await tapRow(page, 'Corner Market');
    await expectText(page, 'This screen could not be shown');
    await tap(page, 'Go back');

    await row(page, /Corner Market.*Ready/).waitFor();
    expect(running.browser.complaints.splice(0)).not.toEqual([]);
  });

  // From here on the other phones' sign-in is void.
  test('when the office ends the sign-in, only sync stops, and the waiting order goes up after a new one', async () => {
    const page = await syncedPhone();
    running.product.sfr('seller', 'sign-out', 'S1', '--company', 'hill');

    const refusal = page.waitForResponse((response) => response.status() === 401);
    expect(await sync(page)).toMatch(/sign-in has expired/);
    await refusal;
    await takeOrder(page, 'Corner Market', [['Rye Bread', 1]]);

    await openTab(page, 'Sync');
    await tap(page, 'Sign in');
    await signIn(page, accessCode(), PASSWORD);
    await expectScreen(page, 'Sync');
    expect(await sync(page)).toBe('Sync finished');
    await expectText(page, '0 orders pending upload');
  });

  // Last, since the other phones' password stops working.
  test('a changed password is the one that signs in', async () => {
    const page = await freshPhone();
    await signIn(page, accessCode(), PASSWORD);
    await tapRow(page, 'Hill Foods');
    await tap(page, 'Settings');
    await tapRow(page, 'Change password');
    await page.getByLabel('Current password').fill(PASSWORD);
    await choosePassword(page, 'short');
    await expectText(page.getByRole('alert'), 'Use at least 8 characters');
    await choosePassword(page, 'country round');
    await expectText(page, 'Password changed');

    await tap(page, 'Sign out');
    await tap(dialog(page), 'Sign out');
    await signIn(page, accessCode(), PASSWORD);
    await expectText(page, 'Wrong password');
    await signIn(page, accessCode(), 'country round');
    await expectScreen(page, 'Choose a company');
  });
});
