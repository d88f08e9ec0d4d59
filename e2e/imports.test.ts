import path from 'node:path';

import type { Page } from 'playwright-core';

import { describeWithData, outsideData } from '../test/outsideData';

import { addLine, choosePassword, confirmOrder, openTab, pickCompany, signIn, sync, tap, tapRow } from './phone';
import { TIME_ZONE } from './phone/twoCompanies';
import { accessibilityProblems, DESK, expectText } from './support/browser';
import { choose, goToPage, signInToDesk } from './support/desk';
import { describeInBrowser, withProductAndBrowser } from './support/suite';

const PASSWORD = 'north wind';

const portfolioFile = (name: string) => path.join(__dirname, '../apps/backend/test/fixtures/portfolio', `${name}.csv`);

const csv = (...lines: string[]) => ({ name: 'file.csv', mimeType: 'text/csv', buffer: Buffer.from(lines.join('\n')) });

const chooseFile = (desk: Page, file: string | ReturnType<typeof csv>) =>
  desk.getByLabel('File to import').setInputFiles(file);

const importShown = async (desk: Page) => {
  await tap(desk, 'Import');
  await expectText(desk, /^\w+ imported$/);
};

describeInBrowser('a new company on an empty server', () => {
  const running = withProductAndBrowser('serve');

  const openNewDesk = async (id: string) => {
    const { product, browser } = running;
    const terms = ['--currency', 'USD', '--tax-rate', '0.19', '--max-discount', '10', '--time-zone', TIME_ZONE];
    product.sfr('company', 'add', id, '--name', id, ...terms);
    const { email, oneTimeCode } = product.sfr('user', 'add', `${id}@example.com`, '--company', id);

    const desk = await browser.newPage(DESK);
    await desk.goto(`${product.url}/desk/`);
    await signInToDesk(desk, email, oneTimeCode);
    await desk.getByLabel('New password').fill(PASSWORD);
    await desk.getByLabel('Repeat it').fill(PASSWORD);
    await tap(desk, 'Save password');
    await goToPage(desk, 'Imports');
    return desk;
  };

  afterEach(() => expect(running.browser.complaints).toEqual([]));

  describeWithData('northwind')("with Northwind's raw files", () => {
    test('gets from its spreadsheets to an uploaded order', async () => {
      const desk = await openNewDesk('northwind');
      await chooseFile(desk, outsideData('northwind', 'customers.csv'));
      await expectText(desk, '91 rows read: 91 to add');
      await importShown(desk);
      await choose(desk, 'What to import', 'Products');
      await expectText(desk, 'Adds new products');
      await chooseFile(desk, outsideData('northwind', 'products.csv'));
      await expectText(desk, '77 rows read: 77 to add');
      await importShown(desk);

      await goToPage(desk, 'Sellers');
      await tap(desk, 'Add seller');
      await desk.getByLabel('Seller code').fill('S1');
      await desk.getByLabel('Name', { exact: true }).fill('North seller');
      await tap(desk, 'Add');
      const accessCode = await desk.getByLabel('Access code', { exact: true }).innerText();
      const oneTimeCode = await desk.getByLabel('One-time code', { exact: true }).innerText();
      await tap(desk, 'Close');

      await goToPage(desk, 'Routes');
      await tap(desk, 'Add a stop');
      await desk.getByRole('combobox', { name: 'Customer' }).fill('berglunds');
      await desk.getByRole('option', { name: 'BERGS' }).click();
      await choose(desk, 'Comes', /^Only on/);
      await tap(desk, 'Save');
      await desk.getByRole('cell', { name: /^Berglunds snabbköp/ }).waitFor();

      const phone = await running.browser.newPage();
      await phone.goto(running.product.url);
      await signIn(phone, accessCode, oneTimeCode);
      await choosePassword(phone, PASSWORD);
      await pickCompany(phone, 'northwind');
      await sync(phone);
      await openTab(phone, 'Route');
      await tapRow(phone, 'Berglunds snabbköp');
      await tap(phone, /^New order/);
      await addLine(phone, 'Côte de Blaye', 2);
      await confirmOrder(phone);
      await tap(phone, 'Done');
      expect(await sync(phone, 'Upload orders')).toBe('Sync finished');

      const { totals } = running.product.sfr('report', 'sales', '--company', 'northwind');
      expect(totals).toEqual({ qty: 2, net: 527, tax: 100.13, amount: 627.13 });
    });
  });

  test('maps headings, settles accounts and dates, confirms a doubt and undoes it', async () => {
    const desk = await openNewDesk('debts');
    const portfolioTotal = () => running.product.sfr('report', 'ageing', '--company', 'debts').totals.total;

    await chooseFile(desk, csv('Ref,Shop', '007,Café Peña', 'C2,TF Supermarkets'));
    await expectText(desk, 'No heading was found for code, name');
    await choose(desk, 'Code', 'Ref');
    await choose(desk, 'Name', 'Shop');
    await importShown(desk);

    await desk.goto(`${running.product.url}/desk/imports?kind=portfolio`);
    await chooseFile(desk, portfolioFile('ageing-report'));
    await expectText(desk.getByRole('group', { name: "The file's own total" }), '$1,481.54');
    expect(await accessibilityProblems(desk)).toEqual([]);
    const accounts = desk.getByRole('grid', { name: 'Accounts' });
    await tap(accounts.getByRole('row', { name: 'Norte' }), 'Ignore');
    await expectText(desk, '$351.04 of it is ignored');
    await tap(accounts.getByRole('row', { name: 'Total Foods' }), 'Match');
    await desk.getByRole('combobox', { name: 'Customer' }).fill('super');
    await desk.getByRole('option', { name: 'C2' }).click();
    await tap(desk.getByRole('dialog'), 'Match');
    await importShown(desk);
    expect(portfolioTotal()).toBe(1130.5);

    await chooseFile(desk, portfolioFile('ambiguous-dates'));
    await expectText(desk, 'Set the date order');
    await choose(desk, 'Date order', 'Day first');
    await expectText(desk, 'under half of the current 3');
    expect(await desk.getByRole('button', { name: 'Import', exact: true }).isDisabled()).toBe(true);
    await desk.getByLabel('this is the right file').check();
    await importShown(desk);
    expect(portfolioTotal()).toBe(10);

    await tap(desk.getByRole('row', { name: 'ambiguous-dates.csv' }), 'Undo');
    await tap(desk, 'Undo the import');
    await expectText(desk, 'The import was undone');
    expect(portfolioTotal()).toBe(1130.5);

    await goToPage(desk, 'Master data');
    await desk.getByRole('gridcell', { name: 'Café Peña' }).click();
    await desk.getByLabel('Credit limit', { exact: true }).and(desk.locator('input')).fill('2500.5');
    await tap(desk, 'Save');
    await desk.getByRole('gridcell', { name: '$2,500.50' }).waitFor();
  });
});
