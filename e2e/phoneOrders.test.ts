import {
  addLine,
  button,
  confirmOrder,
  dialog,
  expectFigure,
  expectScreen,
  goBack,
  openOrders,
  openTab,
  row,
  search,
  showBarcode,
  startOrder,
  switchCompany,
  sync,
  takeOrder,
  tap,
  tapRow,
  typeOnKeypad,
} from './phone';
import { BARCODES, importFiles } from './phone/twoCompanies';
import { withSyncedPhone } from './phone/withSyncedPhone';
import { expectText } from './support/browser';
import { describeInBrowser } from './support/suite';

describeInBrowser('taking orders on the phone', () => {
  const { running, syncedPhone, separatePhone } = withSyncedPhone();

  test('the scanner adds one for each sighting, and says why it adds nothing', async () => {
    const page = await syncedPhone();
    await startOrder(page, 'Corner Market');
    await tap(page, 'Scan a barcode');

    await showBarcode(page, BARCODES.bread);
    await expectText(page, '1 in this order');
    await showBarcode(page, '1111111111116');
    await expectText(page, 'Product not in catalogue');
    await showBarcode(page, BARCODES.wine);
    await expectText(page, 'Not on your product list');
    await showBarcode(page, BARCODES.bread);
    await expectText(page, '2 in this order');
    await tap(page, 'Done');

    // A hardware scanner types the code and sends Enter.
    await search(page, 'Search products', BARCODES.bread);
    await page.keyboard.press('Enter');
    await expectFigure(page, 'Subtotal', '$63.15');
  });

  test('with the camera denied, the scanner explains and leads to search', async () => {
    const page = await separatePhone({ permissions: [] });
    await openTab(page, 'Products');
    await tap(page, 'Scan a barcode');

    await expectText(page, 'Camera permission is denied');
    await tap(page, 'Search instead');

    await page.getByRole('searchbox').fill(BARCODES.bread);
    await page.keyboard.press('Enter');
    await expectFigure(page, 'Supplier', 'Old Mill');
  });

  test('the keypad refuses a quantity past the limit, and an order left empty is not kept', async () => {
    const page = await syncedPhone();
    await startOrder(page, 'Corner Market');
    await tap(page, 'Suggested');
    await expectText(page, 'No history for suggestion');
    await tap(page, 'Catalogue');
    await tapRow(page, 'Rye Bread');

    await typeOnKeypad(page, 10_000);

    await expectText(page, 'Quantity must be a whole number from 1 to 9999');
    expect(await button(page, 'Add to order').isDisabled()).toBe(true);
    await goBack(page);
    await tap(page, 'View order');
    await goBack(page);
    await goBack(page);
    await openOrders(page);
    await expectText(page, 'No orders on this phone');
  });

  test('editing one line draws no other line again', async () => {
    const page = await separatePhone();
    // A line cannot be drawn without formatting its total, so every formatted number is noted.
    await page.addInitScript(`
      const { get } = Object.getOwnPropertyDescriptor(Intl.NumberFormat.prototype, 'format');
      window.formatted = [];
      Object.defineProperty(Intl.NumberFormat.prototype, 'format', {
        get() {
          return (value) => (window.formatted.push(value), get.call(this)(value));
        },
      });`);
    await page.reload();
    await startOrder(page, 'Hilltop Deli');
    await tap(page, 'Suggested');
    await row(page, /Olive Oil.*\$96\.50/).waitFor();
    await page.evaluate('window.formatted = []');

    await tapRow(page, 'Rye Bread');
    await typeOnKeypad(page, 2);
    await tap(page, 'Save line');
    await row(page, /Rye Bread.*\$42\.10/).waitFor();

    const formatted = await page.evaluate('window.formatted');
    expect(formatted).toContain(42.1);
    expect(formatted).not.toContain(96.5);
  });

  test('passing the credit limit warns and does not block; deleting asks, then gives the stock back', async () => {
    const page = await syncedPhone();
    await startOrder(page, 'Thrifty Grocer');
    await addLine(page, 'Wild Honey', 2);

    await tap(page, 'Confirm');
    await expectText(dialog(page), /credit limit/);
    await tap(page, 'Confirm anyway');
    await expectText(page, /^Ready$/);

    await tap(page, 'Delete order');
    await tap(dialog(page), 'Delete');
    await expectScreen(page, 'Visit');
    await goBack(page);
    await openTab(page, 'Products');
    await row(page, /Wild Honey.*Stock 5/).waitFor();
  });

  test('a rejected order says why, and goes up once it is corrected', async () => {
    const page = await syncedPhone();
    await takeOrder(page, 'River Cafe', [
      ['Rye Bread', 1],
      ['Aged Cheese', 1],
    ]);
    importFiles(running.product, 'hill', { products: 'code,name,active\nP3,Aged Cheese,no' });
    await sync(page);

    await tapRow(page, /River Cafe.*Aged Cheese/);
    await expectText(page, 'Rejected: correct it and confirm again');
    await tap(page, 'Confirm');
    await expectText(page.getByRole('status'), 'Aged Cheese');
    await tapRow(page, /Aged Cheese.*No longer in the catalogue/);
    await tap(page, 'Remove line');
    await confirmOrder(page);
    await tap(page, 'Done');

    await sync(page, 'Upload orders');
    await openOrders(page);
    await row(page, /River Cafe.*\$25\.05.*Sent/).waitFor();
  });

  test('a draft takes the downloaded price, and says that it changed', async () => {
    const page = await syncedPhone();
    await switchCompany(page, 'Vale Drinks');
    await startOrder(page, 'Vale Tavern');
    await addLine(page, 'Apple Juice', 2);
    await tap(page, 'Save as draft');
    await goBack(page);

    importFiles(running.product, 'vale', { products: 'code,name,price\nW2,Apple Juice,10' });
    await sync(page);

    await openOrders(page);
    await tapRow(page, 'Vale Tavern');
    await row(page, /Apple Juice.*Price changed from €6\.00.*€20\.00/).waitFor();
    await expectFigure(page, 'Total', '€22.00');
  });
});
