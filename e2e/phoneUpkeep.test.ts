import {
  addLine,
  choose,
  choosePassword,
  dialog,
  expectScreen,
  field,
  goBack,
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
import { PASSWORD, withSyncedPhone } from './phone/withSyncedPhone';
import { expectText } from './support/browser';
import { describeInBrowser } from './support/suite';

describeInBrowser('signing in, customers and settings on the phone', () => {
  const { running, accessCode, freshPhone, syncedPhone } = withSyncedPhone();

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
    await tap(page, 'Sign in');
    await signIn(page, accessCode(), PASSWORD);
    await expectScreen(page, 'Sync');
    expect(await sync(page)).toBe('Sync finished');
    await expectText(page, '0 orders pending upload');
  });

  test('the customer form checks its fields, asks before dropping them, and takes a GPS position', async () => {
    const page = await syncedPhone({ permissions: ['geolocation'], geolocation: { latitude: 4.6, longitude: -74.08 } });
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
    const page = await syncedPhone();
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
  });

  test("at midnight, Route leaves yesterday's stops behind", async () => {
    const page = await syncedPhone();
    await page.clock.install();
    await page.reload();
    await row(page, 'Corner Market').waitFor();

    await page.clock.fastForward('25:00:00');

    await expectText(page, 'No route for today');
  });

  test('storage that cannot be read is an error, never an empty app', async () => {
    const page = await syncedPhone();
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

  // Last, since the other phones' password stops working.
  test('a changed password is the one that signs in', async () => {
    const page = await syncedPhone();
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
