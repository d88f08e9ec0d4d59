import path from 'node:path';

import type { Page } from 'playwright-core';
import { readSheet } from 'read-excel-file/node';

import { describeWithData, outsideData } from '../test/outsideData';

import { addLine, choosePassword, confirmOrder, openTab, pickCompany, signIn, sync, tap, tapRow } from './phone';
import { TIME_ZONE } from './phone/twoCompanies';
import { accessibilityProblems, DESK, expectText } from './support/browser';
import { choose, goToPage, signInToDesk } from './support/desk';
import { describeInBrowser, withProductAndBrowser } from './support/suite';

const PASSWORD = 'north wind';

const portfolioFile = (name: string) => path.join(__dirname, '../apps/backend/test/fixtures/portfolio', `${name}.csv`);

const packageFile = (name: string) => path.join(__dirname, '../apps/backend/test/fixtures/packages', name);

const csv = (...lines: string[]) => ({ name: 'file.csv', mimeType: 'text/csv', buffer: Buffer.from(lines.join('\n')) });

const chooseFile = (desk: Page, file: string | ReturnType<typeof csv>) =>
  desk.getByLabel('File to import').setInputFiles(file);

const importShown = async (desk: Page) => {
  await tap(desk, 'Import');
  await expectText(desk, /^[\w -]+ imported$/);
};

describeInBrowser('a new company on an empty server', () => {
  const running = withProductAndBrowser('serve');

  const openNewDesk = async (id: string, currency = 'USD') => {
    const { product, browser } = running;
    const terms = ['--currency', currency, '--tax-rate', '0.19', '--max-discount', '10', '--time-zone', TIME_ZONE];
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

  test('gets from a Colombian company’s own files to its first export, with no column mapped', async () => {
    const desk = await openNewDesk('farol', 'COP');
    const preview = async (kind: string, file: string | ReturnType<typeof csv>) => {
      await desk.goto(`${running.product.url}/desk/imports?kind=${kind}`);
      await chooseFile(desk, typeof file === 'string' ? packageFile(`set-up/${file}`) : file);
    };

    await choose(desk, 'Your accounting package', 'Siigo');
    await tap(desk, 'Export orders for Siigo');
    await expectText(desk, 'Orders now go out for Siigo');

    await preview('products', 'productos-iva-listas.xlsx');
    await expectText(desk, 'Say which is the default');
    expect(await accessibilityProblems(desk)).toEqual([]);
    await choose(desk, 'Default price list', 'TAT');
    await importShown(desk);
    await preview('products', 'siigo-productos.xlsx');
    await expectText(desk, 'Read as Productos y servicios, from Siigo');
    await choose(desk, 'A blank tax means', 'No tax');
    await importShown(desk);
    for (const [kind, file] of [
      ['sellers', csv('Código;Nombre', '01;Ruta centro')],
      ['customers', 'clientes-con-sucursales.xlsx'],
      ['prices', 'listas-en-columnas.csv'],
      ['routes', 'rutero-quincenal.xlsx'],
      ['portfolio', 'cartera-por-sucursal.csv'],
      ['history', 'ventas.csv'],
      ['reasons', 'causales.csv'],
    ] as const) {
      await preview(kind, file);
      await importShown(desk);
    }

    await goToPage(desk, 'Sellers');
    await tap(desk, /Ruta centro/);
    await desk.getByRole('menuitem', { name: 'Issue a one-time code' }).click();
    const accessCode = await desk.getByLabel('Access code', { exact: true }).innerText();
    const oneTimeCode = await desk.getByLabel('One-time code', { exact: true }).innerText();
    await tap(desk, 'Close');

    const phone = await running.browser.newPage();
    await phone.goto(running.product.url);
    await signIn(phone, accessCode, oneTimeCode);
    await choosePassword(phone, PASSWORD);
    await pickCompany(phone, 'farol');
    await sync(phone);
    await openTab(phone, 'Customers');
    await tapRow(phone, 'El Farol Norte');
    await expectText(phone, '263,150');
    await tap(phone, /^New order/);
    await addLine(phone, 'ARROZ 500 G', 10);
    await confirmOrder(phone);
    await tap(phone, 'Done');
    expect(await sync(phone, 'Upload orders')).toBe('Sync finished');

    await goToPage(desk, 'Export');
    const [download] = await Promise.all([desk.waitForEvent('download'), tap(desk, 'Export 1 order')]);
    const [headings, line] = await readSheet(await download.path());
    expect(Object.fromEntries(headings.map((heading, index) => [heading, String(line[index])]))).toMatchObject({
      'Identificación tercero': '900111222',
      Sucursal: '1',
      'Código producto': '1001',
      'Valor unitario': '2150',
      'Valor Forma de Pago': '21500',
    });
  });

  test('shows on Home what an unattended import refused or parked, until it is settled', async () => {
    const desk = await openNewDesk('mornings');
    const morning = (...args: string[]) =>
      running.product.trySfr(
        'import',
        'portfolio',
        packageFile('receivables/xero-aged-detail.xlsx'),
        '--company',
        'mornings',
        ...args,
      );
    await chooseFile(desk, csv('code,name', 'LAMP01,Lamplight Stores', 'PINE02,Piñón Market'));
    await importShown(desk);

    expect(morning().status).toBe(1);
    await desk.goto(`${running.product.url}/desk/`);
    await expectText(desk, 'Portfolio: an import was refused');
    await desk.getByRole('link', { name: 'Settle' }).click();
    await tap(desk.getByRole('row', { name: 'xero-aged-detail.xlsx' }), 'Refused');
    await expectText(desk.getByRole('dialog'), '"WREN03": No customer has this code');

    expect(morning('--park-unknown').status).toBe(0);
    await desk.goto(`${running.product.url}/desk/`);
    await expectText(desk, '$980.00 is parked');
    await desk.getByRole('link', { name: 'Settle' }).click();
    await tap(desk.getByRole('grid', { name: 'Parked accounts' }), 'Create');
    await expectText(desk, 'Becomes a new customer');
    expect(morning().status).toBe(0);
    expect(running.product.sfr('report', 'ageing', '--company', 'mornings').totals.total).toBe(128_460.75);
  });

  test('maps headings, settles accounts and dates, confirms a doubt and undoes it', async () => {
    const desk = await openNewDesk('debts');
    const portfolioTotal = () => running.product.sfr('report', 'ageing', '--company', 'debts').totals.total;

    await chooseFile(desk, csv('Ref,Shop', '007,Café Peña', 'C2,TF Supermarkets'));
    await expectText(desk, 'No heading was found for code, name');
    await choose(desk, 'Code *', 'Ref');
    await choose(desk, /^Name \*/, 'Shop');
    await importShown(desk);

    await desk.goto(`${running.product.url}/desk/imports?kind=portfolio`);
    await chooseFile(desk, portfolioFile('ageing-report'));
    await desk.getByRole('combobox', { name: /^Order/ }).click();
    await desk.getByRole('option', { name: 'Num' }).click();
    await expectText(desk.getByRole('combobox', { name: /^Order/ }), 'Num');
    await expectText(desk.getByRole('combobox', { name: 'Number' }), 'Num');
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
