import { readFileSync } from 'node:fs';

import { accessibilityProblems, expectText } from './support/browser';
import { choose, openDesk } from './support/desk';
import { describeInBrowser, withProductAndBrowser } from './support/suite';

const dollars = (amount) => amount.toLocaleString('en-US', { style: 'currency', currency: 'USD' });

describeInBrowser("the desk's reports and layouts", () => {
  const running = withProductAndBrowser('demo');
  const sfr = (...args) => running.product.sfr(...args, '--company', 'andina');

  afterEach(() => expect(running.browser.complaints).toEqual([]));

  test('a report shows, downloads and prints the figures that sfr gives', async () => {
    const { rows, totals } = sfr('report', 'sales', '--by', 'supplier');
    const page = await openDesk(running.browser, running.product, '/reports?from=2000-01-01');
    await choose(page, 'Group by', 'Supplier');
    await expectText(page.getByRole('grid'), rows[0].label);
    await expectText(page.getByRole('group', { name: 'Totals' }), dollars(totals.amount));

    const [download] = await Promise.all([
      page.waitForEvent('download'),
      page.getByRole('link', { name: 'CSV' }).click(),
    ]);
    expect(
      readFileSync(await download.path(), 'utf8')
        .trimEnd()
        .split('\r\n')
        .slice(1),
    ).toEqual(
      rows.map((row) =>
        [row.label, row.qty, ...[row.net, row.tax, row.amount].map((amount) => amount.toFixed(2))].join(),
      ),
    );

    await page.evaluate(() => {
      const catchPrint = ({ target }) => {
        const frame = target.contentWindow;
        if (frame) frame.print = () => (window.printed = frame.document.body.innerText);
      };
      document.addEventListener('load', catchPrint, true);
    });
    await page.getByRole('button', { name: 'Print' }).click();
    const printed = await (await page.waitForFunction(() => window.printed)).jsonValue();
    expect(printed).toContain('Sales by supplier');
    expect(printed.trim().endsWith(dollars(totals.amount))).toBe(true);

    await page.getByLabel('To', { exact: true }).fill('2000-01-02');
    await expectText(page, 'There is nothing to report');
  });

  test('a layout is edited with a live preview, saved, and exported by its name', async () => {
    const page = await openDesk(running.browser, running.product, '/layouts');
    const preview = page.getByRole('region', { name: 'Preview' });
    await page
      .getByRole('link', { name: /^Sage 50/ })
      .first()
      .click();
    await expectText(preview, 'Type,Account Reference,');

    await choose(page, 'Delimiter', 'Semicolon');
    await page.getByLabel('Heading of column 1', { exact: true }).fill('Tipo');
    await page.getByRole('button', { name: 'Move column 1 down' }).click();
    await expectText(preview, 'Account Reference;Tipo;');

    await page.getByLabel('Value of column 3').selectOption('qty');
    await expectText(page, "A row per order has no place for a line's value");
    await page.getByRole('button', { name: 'Remove column 3' }).click();
    expect(await accessibilityProblems(page)).toEqual([]);

    await page.getByRole('link', { name: 'Cancel' }).click();
    await page.getByRole('button', { name: 'Keep editing' }).click();
    await page.getByLabel('Name', { exact: true }).fill('Old billing');
    await page.getByRole('button', { name: 'Save layout' }).click();
    await expectText(page.getByRole('region', { name: 'Your layouts' }), 'Delimited text, 9 columns');

    const { files } = sfr('export', 'orders', '--format', 'Old billing', '--out', 'out');
    expect(readFileSync(files[0], 'latin1')).toMatch(/^Account Reference;Tipo;Department Code;.*\r\n\w+;SI;0;/);
  });
});
