import {
  addLine,
  button,
  choose,
  confirmOrder,
  dialog,
  expectFigure,
  expectScreen,
  exportedLines,
  field,
  goBack,
  openOrders,
  openTab,
  row,
  search,
  showBarcode,
  signIn,
  startOrder,
  switchCompany,
  sync,
  takeOrder,
  tap,
  tapRow,
} from './phone';
import { BARCODES } from './phone/twoCompanies';
import { PASSWORD, withSyncedPhone } from './phone/withSyncedPhone';
import { expectNoText, expectText } from './support/browser';
import { describeInBrowser } from './support/suite';

describeInBrowser('the acceptance checks', () => {
  const { running, accessCode, freshPhone, syncedPhone } = withSyncedPhone();

  const exportedFor = (customer: string) =>
    exportedLines(running.product, 'hill').filter((line) => line.customer_name === customer);

  test('1. a fresh install has no master data until Download fills Route, Customers and Products', async () => {
    const page = await freshPhone();
    await signIn(page, accessCode(), PASSWORD);
    await tapRow(page, 'Hill Foods');
    await expectScreen(page, 'Sync');
    await expectText(page, 'No master data');

    await sync(page, 'Download master data');

    await expectNoText(page, 'No master data');
    await openTab(page, 'Route');
    await row(page, /Corner Market.*Pending/).waitFor();
    await openTab(page, 'Customers');
    await row(page, 'Station Kiosk').waitFor();
    await openTab(page, 'Products');
    await row(page, /Rye Bread.*\$21\.05.*Stock 100/).waitFor();
  });

  test('2. in airplane mode, an order of three lines follows the formula and saves as a draft', async () => {
    const page = await syncedPhone();
    await openTab(page, 'Sync');
    await page.context().setOffline(true);
    await expectText(page, 'No connection');

    await startOrder(page, 'Corner Market');
    await addLine(page, 'Rye Bread', 30, 5);
    await addLine(page, 'Olive Oil', 30, 5);
    await addLine(page, 'Aged Cheese', 21, 25);

    await row(page, /Rye Bread.*\$599\.93/).waitFor();
    await row(page, /Olive Oil.*\$275\.03/).waitFor();
    await row(page, /Aged Cheese.*\$776\.48/).waitFor();
    await expectFigure(page, 'Subtotal', '$1,651.44');
    await expectFigure(page, 'Tax 19%', '$313.77');
    await expectFigure(page, 'Total', '$1,965.21');

    await tap(page, 'Save as draft');
    await page.context().setOffline(false);
    await page.reload();
    await openOrders(page);
    await row(page, /Corner Market.*3 lines.*\$1,965\.21.*Draft/).waitFor();
  });

  test('3. a quantity above stock warns on Confirm, becomes ready and lowers local stock', async () => {
    const page = await syncedPhone();
    await startOrder(page, 'Corner Market');
    await addLine(page, 'Wild Honey', 8);

    await tap(page, 'Confirm');
    await expectText(dialog(page), 'Wild Honey: 8 ordered, 5 in stock');
    await tap(page, 'Confirm anyway');

    await expectText(page, /^Ready$/);
    await tap(page, 'Done');
    await openTab(page, 'Products');
    await row(page, /Wild Honey.*Stock -3/).waitFor();
  });

  test('4. with out-of-stock blocked, a product with no stock cannot be added by search or by scan', async () => {
    const page = await syncedPhone();
    await switchCompany(page, 'Vale Drinks');
    await startOrder(page, 'Vale Tavern');

    await search(page, 'Search products', 'sparkling');
    await tapRow(page, 'Sparkling Water');
    await expectText(page, 'Sparkling Water cannot be added. Out of stock.');
    await tap(page, 'View order');

    await tap(page, 'Scan a barcode');
    await showBarcode(page, BARCODES.water);
    await expectText(page.getByRole('alert'), /Out of stock/i);
    await showBarcode(page, BARCODES.juice);
    await tap(page, 'Done');

    await row(page, /^1× Apple Juice/).waitFor();
    await expectFigure(page, 'Subtotal', '€6.00');
  });

  test('5. a product outside the allowed list is not found in the editor, and shows as restricted', async () => {
    const page = await syncedPhone();
    await openTab(page, 'Products');
    await tapRow(page, /Reserve Wine.*Restricted/);
    await expectFigure(page, 'Code', 'P5');
    await expectText(page, 'Not on your product list');
    await goBack(page);

    await startOrder(page, 'Corner Market');
    await search(page, 'Search products', 'Reserve Wine');
    await expectText(page, 'No product found');
  });

  test('6. a reason that requires a note saves only with one, and the visit shows no sale', async () => {
    const page = await syncedPhone();
    await tapRow(page, /Corner Market.*Pending/);
    await tap(page, 'No sale');
    await tapRow(page, 'Bought from a competitor');

    await tap(page, 'Save no-sale');
    await expectText(page, 'This reason needs a note');

    await field(page, 'Note').fill('Cheaper at the cash and carry');
    await tap(page, 'Save no-sale');
    await row(page, /Corner Market.*No sale/).waitFor();
  });

  test('7. Suggested fills in the rounded average of the last three orders', async () => {
    const page = await syncedPhone();
    await startOrder(page, 'Hilltop Deli');

    await tap(page, 'Suggested');

    // (4 + 5 + 8) ÷ 3 and (10 + 10 + 11) ÷ 3. The restricted wine is dropped.
    await row(page, /^6× Rye Bread/).waitFor();
    await row(page, /^10× Olive Oil/).waitFor();
    await expectFigure(page, 'Subtotal', '$222.80');
  });

  test('8. Upload gives a new customer a server id, sends both orders and leaves none pending', async () => {
    const page = await syncedPhone();
    await openTab(page, 'Customers');
    await tap(page, 'New customer');
    await field(page, 'Business name').fill('Bridge Bakery');
    await tap(page, 'Save');
    await takeOrder(page, 'Bridge Bakery', [['Rye Bread', 1]]);
    await takeOrder(page, 'Bridge Bakery', [['Olive Oil', 2]]);
    await openTab(page, 'Sync');
    await expectText(page, '2 orders pending upload');

    const answer = page.waitForResponse(/\/customers$/);
    expect(await sync(page, 'Upload orders')).toBe('Sync finished');

    const [{ serverId }] = (await (await answer).json()).results;
    expect(serverId).toMatch(/^[\da-f-]{36}$/);
    expect(await page.evaluate('Object.values(localStorage).join()')).toContain(`"serverId":"${serverId}"`);
    await expectText(page, '0 orders pending upload');
    await openOrders(page);
    await page.getByRole('radio', { name: 'Sent 2' }).waitFor();
    expect(exportedFor('Bridge Bakery').map((line) => line.net)).toEqual(['21.05', '19.30']);
  });

  test('9. orders stay ready when the network drops in an upload, and a retry makes no duplicate', async () => {
    const page = await syncedPhone();
    await takeOrder(page, 'River Cafe', [['Aged Cheese', 2]]);

    // The worst moment to drop: the backend has the order, and its answer is lost.
    await page.route(/\/orders$/, async (route) => {
      await route.fetch();
      await route.abort('connectionreset');
    });
    expect(await sync(page, 'Upload orders')).toMatch(/did not answer/);
    await page.reload();
    await openTab(page, 'Sync');
    await expectText(page, /^Failed$/);
    await openOrders(page);
    await row(page, /River Cafe.*Ready/).waitFor();
    await goBack(page);

    await page.unrouteAll();
    expect(await sync(page, 'Upload orders')).toBe('Sync finished');
    await expectText(page, '0 orders pending upload');
    expect(exportedFor('River Cafe').map((line) => line.net)).toEqual(['98.60']);
  });

  test('10. a sent order offers no Delete, and Print opens the print dialog', async () => {
    const page = await syncedPhone();
    await startOrder(page, 'Station Kiosk');
    await addLine(page, 'Olive Oil', 4);
    await confirmOrder(page);
    expect(await button(page, 'Delete order').count()).toBe(1);
    await tap(page, 'Done');
    await sync(page, 'Upload orders');

    await openOrders(page);
    await tapRow(page, /Station Kiosk.*Sent/);
    await button(page, 'Print').waitFor();
    expect(await button(page, 'Delete order').count()).toBe(0);

    // The browser fires `beforeprint` in the frame whose dialog it opens.
    await page.evaluate(`document.addEventListener('load', ({ target }) => {
      target.contentWindow?.addEventListener('beforeprint', () => {
        window.printed = target.contentDocument.body.textContent;
      });
    }, true)`);
    await tap(page, 'Print');
    await expectText(page, 'printed 1 time');
    const receipt = await page.evaluate('window.printed');
    for (const text of ['Hill Foods', 'Station Kiosk', 'Olive Oil', '$38.60', '$7.33', '$45.93']) {
      expect(receipt).toContain(text);
    }
  });

  test("11. today's report by supplier adds up to the day's confirmed orders", async () => {
    const page = await syncedPhone();
    await takeOrder(page, 'Corner Market', [
      ['Rye Bread', 3],
      ['Olive Oil', 7],
    ]);
    await takeOrder(page, 'Hilltop Deli', [['Aged Cheese', 1]]);
    await startOrder(page, 'River Cafe');
    await addLine(page, 'Wild Honey', 1);
    await tap(page, 'Save as draft');
    await goBack(page);

    await openTab(page, 'Reports');
    await choose(page, 'Today');
    await choose(page, 'Supplier');

    // 130.70 + 24.83 tax, and 49.30 + 9.37 tax. The draft does not count.
    await expectText(page, 'Old Mill');
    await expectFigure(page, 'Amount', '$214.20');
    expect((await page.getByTestId('report-amount').allInnerTexts()).sort()).toEqual(['$133.82', '$80.38']);
  });

  test("12. a second company shows only its own data, and the first one's unsent orders wait", async () => {
    const page = await syncedPhone();
    await takeOrder(page, 'Corner Market', [['Rye Bread', 2]]);

    await switchCompany(page, 'Vale Drinks');
    await openTab(page, 'Customers');
    await row(page, 'Vale Tavern').waitFor();
    await expectNoText(page, 'Corner Market');
    await openOrders(page);
    await expectText(page, 'No orders on this phone');
    await goBack(page);

    await switchCompany(page, 'Hill Foods');
    await openOrders(page);
    await row(page, /Corner Market.*\$50\.10.*Ready/).waitFor();
  });
});
