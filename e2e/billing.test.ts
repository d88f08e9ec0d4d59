import { writeFileSync } from 'node:fs';
import path from 'node:path';

import { addDays, localDay } from '@sfr/domain';
import type { Page } from 'playwright-core';

import { expectFigure, goBack, openCustomer, openPhone, openTab, search, sync, takeOrder, tapRow } from './phone';
import { importFiles } from './phone/twoCompanies';
import { expectText } from './support/browser';
import { openDesk } from './support/desk';
import { describeInBrowser, withProductAndBrowser } from './support/suite';

const dayIn = (count: number) => addDays(localDay(new Date()), count);

const MASTER_DATA = {
  customers: `code,name,seller,credit_limit
    B1,Bridge Stores,S01,5000
    B2,Draft Deli,S01,1000`,
  products: `code,name,stock,price
    BP1,Catering Hamper,100,100
    BP2,Tea Chest,100,1`,
  allowed: `seller,product
    S01,BP1
    S01,BP2`,
};

const OLD_BOOKS = `customer,number,issue_date,balance\nB1,FV-1,${dayIn(-20)},2866.55`;

describeInBrowser('credit and stock count every order once', () => {
  const running = withProductAndBrowser('demo');
  const sfr = (...args: string[]) => running.product.sfr(...args, '--company', 'andina');
  const exportBatch = () => sfr('export', 'orders', '--out', path.join(running.product.folder, 'out'));
  let desk: Page;
  let phone: Page;

  const preview = async (kind: string, text: string, asOf: string) => {
    await desk.goto(`${running.product.url}/desk/imports?kind=${kind}`);
    await desk
      .getByLabel('File to import')
      .setInputFiles({ name: 'file.csv', mimeType: 'text/csv', buffer: Buffer.from(text) });
    await expectText(desk, /rows? read/);
    const read = desk.waitForResponse(new RegExp(`preview.*asOf=${asOf}`));
    await desk.getByLabel('Figures as of').fill(asOf);
    await read;
  };

  const confirmImport = async () => {
    await desk.getByRole('button', { name: 'Import', exact: true }).click();
    await expectText(desk, /Phones get this/);
  };

  const expectCredit = async (customer: string, label: string, value: string) => {
    await sync(phone);
    await openCustomer(phone, customer);
    await expectFigure(phone, label, value);
    await goBack(phone);
  };

  const order = async (customer: string, product: string, qty: number) => {
    await takeOrder(phone, customer, [[product, qty]]);
    await sync(phone);
  };

  beforeAll(async () => {
    const { browser, product } = running;
    exportBatch();
    product.sfr('company', 'set', 'andina', '--tax-rate', '0.1');
    importFiles(product, 'andina', MASTER_DATA);
    const books = path.join(product.folder, 'books.csv');
    writeFileSync(books, OLD_BOOKS);
    sfr('import', 'portfolio', books, '--force', '--through-batch', 'last');
    [desk, phone] = await Promise.all([openDesk(browser, product), openPhone(browser, product)]);
  });

  test('an order and that evening’s invoice for it count once', async () => {
    await order('Bridge Stores', 'Hamper', 10);
    exportBatch();
    await preview('portfolio', `${OLD_BOOKS}\nB1,FV-2,${dayIn(0)},1100`, dayIn(0));
    await expectText(desk, 'Bills 1 of 1 exported order. None still counts against credit.');
    await confirmImport();
    await expectCredit('Bridge Stores', 'Credit left', '$1,033.45');
  });

  test('orders that are still drafts the next day go on counting, until the office calls them posted', async () => {
    await order('Draft Deli', 'Hamper', 5);
    await order('Draft Deli', 'Hamper', 6);
    const { batch } = exportBatch();
    const books = `${OLD_BOOKS}\nB1,FV-2,${dayIn(0)},1100`;
    await preview('portfolio', books, dayIn(1));
    await expectText(desk, 'Bills 0 of 2 exported orders. 2 still count against credit.');
    await confirmImport();
    await expectCredit('Draft Deli', 'Over the limit', '$210.00');

    await preview('portfolio', books, dayIn(1));
    await desk.getByRole('button', { name: `Batches up to ${batch} are posted` }).click();
    await expectText(desk, /2 with no invoice are taken as posted/);
    await confirmImport();
    await expectCredit('Draft Deli', 'Credit left', '$1,000.00');
  });

  test('a batch that was never downloaded is in neither of next morning’s files', async () => {
    await order('Draft Deli', 'Tea Chest', 40);
    const { key } = sfr('key', 'add', 'Portal', '--scope', 'billing');
    const headers = { Authorization: `Bearer ${key}`, 'Content-Type': 'application/json' };
    await fetch(`${running.product.url}/office/companies/andina/batches/take`, { method: 'POST', headers, body: '{}' });

    await preview('stock', 'product,stock\nBP2,100', dayIn(1));
    await confirmImport();
    await preview('portfolio', `${OLD_BOOKS}\nB1,FV-2,${dayIn(0)},1000`, dayIn(1));
    await expectText(desk, 'Bills 0 of 1 exported order. 1 still counts against credit.');
    await confirmImport();

    await expectCredit('Draft Deli', 'Credit left', '$956.00');
    await openTab(phone, 'Products');
    await search(phone, 'Search products', 'Tea Chest');
    await tapRow(phone, /Tea Chest.*\b60\b/);
  });
});
