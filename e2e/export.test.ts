import { readFileSync } from 'node:fs';

import { localDay, sumOf } from '@sfr/domain';
import { demoCompanies } from '@sfr/sample';
import Papa from 'papaparse';
import type { Locator, Page } from 'playwright-core';

import { addLine, confirmOrder, openPhone, readFigure, startOrder, sync, tap } from './phone';
import { accessibilityProblems, expectText, expectNoText } from './support/browser';
import { choose, goToPage, openDesk } from './support/desk';
import { describeInBrowser, withProductAndBrowser } from './support/suite';

const [, costa] = demoCompanies(localDay(new Date()));

const press = (within: Page | Locator, name: string) => within.getByRole('button', { name, exact: true }).click();

const follow = (within: Page | Locator, name: string) =>
  within.getByRole('link', { name, exact: true }).first().click();

const downloadBy = async (page: Page, button: string) => {
  const [download] = await Promise.all([page.waitForEvent('download'), press(page, button)]);
  return { name: download.suggestedFilename(), text: readFileSync(await download.path(), 'utf8') };
};

const rowsOf = (text: string) => Papa.parse<Record<string, string>>(text, { header: true, skipEmptyLines: true }).data;

describeInBrowser('the accounting export', () => {
  const running = withProductAndBrowser();

  afterEach(() => expect(running.browser.complaints.splice(0)).toEqual([]));

  test('an order taken on the phone is exported on the desk, downloaded again unchanged, voided and exported anew', async () => {
    const customer = costa.customers.find(({ sellerCode }) => sellerCode === 'S01')!;
    const product = costa.products.find(({ stock }) => stock >= 50)!;
    const phone = await openPhone(running.browser, running.product, { company: costa.company.name });
    await startOrder(phone, customer.name);
    await addLine(phone, product.code, 3);
    const total = await readFigure(phone, 'Total');
    await confirmOrder(phone);
    await tap(phone, 'Done');
    expect(await sync(phone, 'Upload orders')).toBe('Sync finished');
    await phone.context().close();

    const desk = await openDesk(running.browser, running.product);
    await choose(desk, 'Company', costa.company.name);
    await goToPage(desk, 'Export');
    const first = await downloadBy(desk, 'Export 1 order');
    await expectText(desk, `total ${total}`);
    expect(first.name).toBe('costa-batch-00001.csv');
    expect(rowsOf(first.text)).toMatchObject([
      {
        document: '1',
        customer_code: customer.code,
        product_code: product.code,
        qty: '3',
        gross: total.replace(/[^\d.]/g, ''),
      },
    ]);

    await follow(desk, 'Open the batch');
    expect(await downloadBy(desk, 'Download again')).toEqual(first);
    await press(desk, 'Void batch');
    await expectText(desk, 'If it is already imported');
    await press(desk, 'Void');
    await expectText(desk, 'Give the reason');
    await desk.getByLabel('Reason').fill('Imported into the wrong company');
    await press(desk, 'Void');
    await expectText(desk, /by office@example.com: Imported into the wrong company/);
    await press(desk.getByRole('dialog'), 'Close');

    await goToPage(desk, 'Export');
    await expectText(desk, 'Accounting may have the order from an earlier batch');
    expect(await downloadBy(desk, 'Export 1 order')).toEqual({ name: 'costa-batch-00002.csv', text: first.text });
  });

  test('a blocked order leads to its fix, a held one is left out, and the reconciliation leads to it', async () => {
    const desk = await openDesk(running.browser, running.product, '/orders?state=waiting');
    const office = `${running.product.url}/office/companies/andina`;
    const {
      rows: [held, blocked],
      count,
    } = await (await desk.request.get(`${office}/orders?state=waiting`)).json();
    const tooLong = { kind: 'customer', code: blocked.customerCode, accountingCode: 'NINE-LONG', accountingName: '' };
    await desk.request.put(`${office}/accounting-names`, { data: tooLong });

    await desk.getByRole('gridcell', { name: held.number, exact: true }).click();
    await press(desk, 'Hold order');
    await press(desk, `Hold order ${held.document}`);
    await expectText(desk, 'Held by office@example.com');
    await press(desk.getByRole('dialog'), 'Close');

    await goToPage(desk, 'Export profile');
    await choose(desk, 'Format', 'Sage 50');
    await desk.getByLabel('Document prefix').fill('SO-');
    await press(desk, 'Save');
    await expectText(desk, 'The profile is saved');

    await goToPage(desk, 'Orders');
    await expectText(desk.getByRole('row', { name: blocked.number }), 'Blocked');

    await goToPage(desk, 'Export');
    await expectText(desk, 'will wait');
    expect(await accessibilityProblems(desk)).toEqual([]);
    await follow(desk, 'Open the customer');
    await desk.getByRole('textbox', { name: 'Code in accounting' }).fill('FIXED');
    await press(desk, 'Save');
    await expectText(desk, 'Saved what accounting calls');

    await goToPage(desk, 'Export');
    await follow(desk, 'Open the codes');
    await desk.getByLabel('Sales account').fill('4100');
    await press(desk, 'Confirm the codes');
    await expectText(desk, 'are confirmed');

    await follow(desk, 'Go to the export');
    await expectText(desk, 'Check before export');
    await expectNoText(desk, /will wait|default codes/);
    const { text } = await downloadBy(desk, `Export ${count - 1} orders`);
    expect(rowsOf(text)).toContainEqual(
      expect.objectContaining({
        Reference: `SO-${blocked.document}`,
        'Account Reference': 'FIXED',
        'Nominal A/C Ref': '4100',
      }),
    );

    await desk.goto(`${running.product.url}/desk/reconciliation?from=${held.date}`);
    await follow(desk, 'Held');
    await expectText(desk.getByRole('grid'), `SO-${held.document}`);
  });

  test('payments are exported on their own tab, and the reconciliation opens those that went', async () => {
    const desk = await openDesk(running.browser, running.product, '/export');
    const check = `${running.product.url}/office/companies/andina/export-check?kind=payments`;
    const { ready } = await (await desk.request.get(check)).json();
    await desk.getByRole('tab', { name: 'Payments' }).click();
    await choose(desk, 'Format', 'CSV');
    const rows = rowsOf((await downloadBy(desk, `Export ${ready.orders} payments`)).text);
    expect(sumOf(rows, (row) => Number(row.amount))).toBe(ready.total);
    await expectText(desk, 'Nothing is waiting here');

    await desk.goto(`${running.product.url}/desk/reconciliation?kind=payments&from=${rows[0].date}`);
    await follow(desk, 'Exported');
    await expectText(desk.getByRole('grid').first(), rows[0].receipt);
  });

  describe('when the newest batch goes out again', () => {
    const reopenExport = async () => {
      const desk = await openDesk(running.browser, running.product, '/export');
      const office = `${running.product.url}/office/companies/andina`;
      const [{ number }] = (await (await desk.request.get(`${office}/batches`)).json()).rows;
      await desk.request.post(`${office}/batches/${number}/voids`, { data: { reason: 'Again' } });
      await desk.reload();
      return { desk, office, exportButton: desk.getByRole('button', { name: /^Export \d+ orders$/ }) };
    };

    test('a file that left the server and never arrived is no success, and is offered again', async () => {
      const { desk, exportButton } = await reopenExport();
      await desk.route('**/download?*', (route) => route.fetch().then(() => route.abort()), { times: 1 });
      await exportButton.click();
      await expectText(desk, 'its file did not arrive');
      await expectNoText(desk, 'is exported');

      await desk.getByRole('button', { name: /^Download batch/ }).click();
      await expectText(desk, 'came first, as it was made');
      await expectNoText(desk, 'comes first');
    });

    test('whoever else got the same file meanwhile is named', async () => {
      const { desk, office, exportButton } = await reopenExport();
      const { key } = await (
        await desk.request.post(`${office}/api-keys`, { data: { name: 'Billing', scopes: ['billing'] } })
      ).json();
      const asColleague = { method: 'POST', headers: { Authorization: `Bearer ${key}` } };
      await desk.route('**/download?*', async (route) => {
        await fetch(
          route
            .request()
            .url()
            .replace(/download.*/, 'acknowledgement'),
          asColleague,
        );
        await route.continue();
      });
      await exportButton.click();
      await expectText(desk, /Billing also has batch \d+/);
    });

    test('the way back from a fix keeps the format and the seller', async () => {
      const { desk } = await reopenExport();
      await choose(desk, 'Format', 'Xero');
      await choose(desk, 'Seller', /S01/);
      await follow(desk, 'Open the codes');
      await follow(desk, 'Go to the export');
      await expectText(desk, 'Check before export');
      expect(new URL(desk.url()).search).toBe('?format=xero&seller=S01');
    });
  });

  test('a layout that is saved with a mistake out of view shows that mistake', async () => {
    const desk = await openDesk(running.browser, running.product, '/layouts?from=siigo');
    await desk.getByLabel('Name', { exact: true }).fill('Ours');
    const width = desk.getByLabel('Width of column 31');
    await width.fill('0');
    await press(desk, 'Save layout');
    await width.and(desk.locator(':focus')).waitFor();
    expect((await width.boundingBox())!.y).toBeLessThan(desk.viewportSize()!.height * 0.7);
  });
});
