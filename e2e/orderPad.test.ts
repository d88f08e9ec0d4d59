import { addDays, localDay } from '@sfr/domain';
import type { Locator, Page } from 'playwright-core';

import {
  button,
  choose,
  choosePassword,
  dialog,
  expectFigure,
  expectScreen,
  exportedLines,
  field,
  goBack,
  openCustomer,
  openTab,
  row,
  search,
  signIn,
  startOrder,
  sync,
  tap,
  tapRow,
  typeOnKeypad,
  watchPadRows,
} from './phone';
import { importFiles, TIME_ZONE } from './phone/twoCompanies';
import { accessibilityProblems, expectNoText, expectText, SMALL_PHONE } from './support/browser';
import { describeInBrowser, withProductAndBrowser } from './support/suite';

const GOODS = 'Rice Beans Salt Eggs Milk Flour Sugar Coffee Cocoa Pasta Soap Oil Tuna Soda Crackers'.split(' ');
const TAX_PCTS = [0, 5, ''];
const SHOPS = ['Alder', 'Birch', 'Cedar', 'Dogwood', 'Elm', 'Fir', 'Ginkgo'];
const LAST_WEEK = addDays(localDay(new Date()), -7);

// Five goods at each rate, all at 1,000 a bag.
const FILES = {
  customers: ['code,name', ...SHOPS.map((shop) => `${shop},${shop} Shop`)],
  products: [
    'code,name,price,stock,unit,tax_pct,category,supplier,case_qty,active',
    ...GOODS.map((name, index) => `G${index},${name},1000,900,bag,${TAX_PCTS[Math.floor(index / 5)]},Food,Mill,,yes`),
    'B1,Bleach,2200,900,UND,,Cleaning,Works,12,yes',
    'B2,Brooms,5000,900,,,Cleaning,Mill,,yes',
    'X1,Lard,1000,900,,,Food,Mill,,no',
  ],
  prices: ['product,price_list,price,min_qty', 'B1,default,2000,24'],
  routes: ['seller,customer,date', ...['Fir', 'Ginkgo'].map((shop) => `S1,${shop},${localDay(new Date())}`)],
  history: [
    'order,customer,date,product,qty',
    ...SHOPS.flatMap((shop) => [...GOODS.keys()].map((index) => `${shop}1,${shop},${LAST_WEEK},G${index},1`)),
    `Birch1,Birch,${LAST_WEEK},X1,4`,
  ],
};

const quantityOf = (page: Page, product: string, qty: number | string = '') =>
  button(page, new RegExp(`^Quantity of ${product}: ${qty}`));

/** Counts what the page itself sees, so that no helper can hide a tap or a letter. */
const countInput = async (page: Page) => {
  await page.evaluate(`{
    const counts = (window.counts = { taps: 0, letters: 0 });
    addEventListener('pointerdown', () => (counts.taps += 1), true);
    addEventListener('input', () => (counts.letters += 1), true);
  }`);
  return () => page.evaluate<{ taps: number; letters: number }>('window.counts');
};

/** Two taps on one spot, whatever is there by the second. */
const doubleTap = async (page: Page, control: Locator) => {
  await control.hover();
  const { x, y, width, height } = (await control.boundingBox())!;
  await page.mouse.dblclick(x + width / 2, y + height / 2, { delay: 60 });
};

describeInBrowser('the order pad', () => {
  const running = withProductAndBrowser('serve');
  let page: Page;

  beforeAll(async () => {
    const { product, browser } = running;
    const terms = '--name Sabana --currency COP --tax-rate 0.19 --max-discount 10'.split(' ');
    product.sfr('company', 'add', 'sabana', '--time-zone', TIME_ZONE, ...terms);
    const seller = product.sfr('seller', 'add', 'S1', '--name', 'Seller', '--company', 'sabana');
    importFiles(
      product,
      'sabana',
      Object.fromEntries(Object.entries(FILES).map(([kind, rows]) => [kind, rows.join('\n')])),
    );
    page = await browser.newPage({ ...SMALL_PHONE, permissions: ['clipboard-read', 'clipboard-write'] });
    await page.goto(product.url);
    await signIn(page, seller.accessCode, seller.oneTimeCode);
    await choosePassword(page, 'town round');
    await button(page, 'Sync all').or(row(page, 'Sabana')).first().waitFor();
    if (!(await button(page, 'Sync all').isVisible())) await tapRow(page, 'Sabana');
    await sync(page);
  });

  beforeEach(() => page.reload());

  afterEach(() => expect(running.browser.complaints.splice(0)).toEqual([]));

  test('15 usual products at new quantities, five of two digits, take at most 40 taps and no letter', async () => {
    const quantities = [12, 2, 3, 24, 4, 5, 36, 6, 7, 8, 10, 9, 2, 48, 3];
    await openCustomer(page, 'Alder Shop');
    const counted = await countInput(page);

    await tap(page, 'New order');
    for (const [index, name] of GOODS.entries()) {
      await quantityOf(page, name).click();
      await typeOnKeypad(page, quantities[index]!);
    }
    await tap(page, 'View order');
    await tap(page, 'Confirm');
    await expectText(page, /^Ready$/);

    expect(await counted()).toEqual({ taps: 38, letters: 0 });
    // 45,000 untaxed, 62,000 at 5% and 72,000 at 19%.
    await expectFigure(page, 'Tax', 'COP\u00a016,780');
    await expectFigure(page, 'Total', 'COP\u00a0195,780');
    await tap(page, 'Done');
    await sync(page, 'Upload orders');
    const exported = exportedLines(running.product, 'sabana');
    expect(exported.map((line) => Number(line.qty))).toEqual(quantities);
    expect(exported.reduce((sum, line) => sum + Number(line.gross), 0)).toBe(195_780);
  });

  test('repeating the last order takes at most 4 taps, and says what it left out', async () => {
    await openCustomer(page, 'Birch Shop');
    const counted = await countInput(page);

    await tap(page, 'New order');
    await tap(page, 'Order again');
    await expectText(page, 'Lard: No longer in the catalogue');
    await tap(page, 'Confirm');
    await expectText(page, /15 lines/);

    expect(await counted()).toEqual({ taps: 3, letters: 0 });
  });

  test('a past order is repeated from History, then reopened, given its details and shared as text', async () => {
    await openCustomer(page, 'Cedar Shop');
    await choose(page, 'Earlier orders');
    await tapRow(page, 'Cedar1');
    await tap(page, 'Order again');
    await tap(page, 'Confirm');

    await tap(page, 'Reopen');
    await tap(page, 'Note and delivery');
    await field(page, 'Note').fill('Back door');
    await field(page, "Customer's PO number").fill('OC-77');
    await choose(page, 'Tomorrow');
    await tap(page, 'Done');
    await tap(page, 'Confirm');
    await tap(page, 'Share the receipt');
    await tapRow(dialog(page), 'As text');

    await expectText(page, 'Copied');
    const text = await page.evaluate(() => navigator.clipboard.readText());
    expect(text).toMatch(/Cedar Shop.*Delivery: .*PO number: OC-77.*Tax 5% on .*Total: COP.16,200.*Note: Back door/s);
  });

  test('the catalogue filters, takes cases and units, and shows the next price', async () => {
    await startOrder(page, 'Dogwood Shop');
    await tap(page, 'Catalogue');
    await tap(page, /^Category/);
    await choose(dialog(page), 'Cleaning');
    await expectNoText(page, 'Beans');
    await tap(page, /^Supplier/);
    await choose(dialog(page), 'Works');
    await expectNoText(page, 'Brooms');
    await expectText(page, /2,200 per UND$/);
    await expectText(page, 'case of 12');
    await expectText(page, /From 24: COP.2,000/);

    await quantityOf(page, 'Bleach').click();
    await typeOnKeypad(page, 2);
    await tap(page, 'Cases');
    await typeOnKeypad(page, 3);
    await expectText(page, '2 cases + 3');
    await expectFigure(page, 'Total of 1 line', 'COP\u00a064,260');
    expect(await accessibilityProblems(page)).toEqual([]);

    await button(page, 'One fewer Bleach').dblclick();
    await quantityOf(page, 'Bleach', 25).waitFor();
  });

  test('search is ready for the next product, and for the next scan after an unknown code', async () => {
    await startOrder(page, 'Elm Shop');
    const box = page.getByRole('searchbox');
    await search(page, 'Search products', 'broo');
    await tap(page, 'One more Brooms');
    await box.pressSequentially('blea');
    await tap(page, 'One more Bleach');
    await expectFigure(page, 'Total of 2 lines', 'COP\u00a08,568');

    await box.pressSequentially('7701234000019\n');
    await expectText(page, 'Product not in catalogue');
    await page.keyboard.type('tuna');
    expect(await box.inputValue()).toBe('tuna');
  });

  test('a tap on plus draws one row again', async () => {
    await startOrder(page, 'Alder Shop');
    await tap(page, 'One more Beans');
    await quantityOf(page, 'Beans', 1).waitFor();
    const rowsDrawn = await watchPadRows(page);

    await tap(page, 'One more Beans');
    await quantityOf(page, 'Beans', 2).waitFor();

    expect(await rowsDrawn()).toBe(1);
  });

  test('a double tap on View order, Save line or Continue draft confirms nothing', async () => {
    const expectStillDraft = async () => {
      await button(page, 'Confirm').hover();
      expect(await button(page, 'Print').count()).toBe(0);
    };
    await startOrder(page, 'Fir Shop');
    await tap(page, 'One more Rice');
    await doubleTap(page, button(page, 'View order'));
    await expectStillDraft();

    await tapRow(page, 'Rice');
    await doubleTap(page, button(page, 'Save line'));
    await expectStillDraft();

    await goBack(page);
    await doubleTap(page, button(page, 'Continue draft'));
    await expectStillDraft();
  });

  test('a double tap on a stop in Close the day chooses no reason, and one on Delete order keeps its dialog', async () => {
    await openTab(page, 'Route');
    await tap(page, /Close the day/);
    await doubleTap(page, row(page, 'Ginkgo Shop'));
    await row(page, 'Bought from a competitor').hover();
    await goBack(page);
    await expectScreen(page, 'Close the day');
    await row(page, /Ginkgo Shop/).waitFor();
    await goBack(page);
    await row(page, /Ginkgo Shop.*Pending/).waitFor();

    await startOrder(page, 'Ginkgo Shop');
    await doubleTap(page, button(page, 'Delete order'));
    await tap(dialog(page), 'Cancel');
  });
});
