import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { addDays, localDay } from '@sfr/domain';
import type { Page } from 'playwright-core';

import { choose, dialog, expectFigure, goBack, openCustomer, openOrders, sync, takeOrder, tap, tapRow } from './phone';
import { importFiles } from './phone/twoCompanies';
import { withSyncedPhone } from './phone/withSyncedPhone';
import { accessibilityProblems, DESK, expectNoText, expectText } from './support/browser';
import { goToPage, signInToDesk } from './support/desk';
import { describeInBrowser } from './support/suite';

const daysAgo = (count: number) => addDays(localDay(new Date()), -count);

const OVERDUE = `C1,FV-1,${daysAgo(40)},351.04`;
const NOT_DUE = `C1,FV-2,${daysAgo(-10)},80`;
const booksOf = (...rows: string[]) => ['customer,number,due_date,balance', ...rows].join('\n');

describeInBrowser("the office's side of collecting", () => {
  const { running, syncedPhone } = withSyncedPhone();
  const sfr = (...args: string[]) => running.product.sfr(...args, '--company', 'hill');
  let desk: Page;

  const stat = (label: string) => desk.getByRole('group', { name: label, exact: true });
  const openView = async (name: string) => {
    await goToPage(desk, 'Collections');
    // The page that is being left can have a tab of the same name.
    await desk.getByRole('heading', { name: 'Collections', level: 1 }).waitFor();
    await desk.getByRole('tab', { name }).click();
  };

  beforeAll(async () => {
    const { product, browser } = running;
    importFiles(product, 'hill', { portfolio: booksOf(OVERDUE, NOT_DUE) });
    desk = await browser.newPage(DESK);
    await desk.goto(`${product.url}/desk/`);
    await signInToDesk(desk, 'cashier@example.com', sfr('user', 'add', 'cashier@example.com').oneTimeCode);
    for (const label of ['New password', 'Repeat it']) await desk.getByLabel(label).fill('a long password');
    await tap(desk, 'Save password');
  });

  test('an overdue shop’s order is held, the seller sees that, and one click releases it', async () => {
    running.product.sfr('company', 'set', 'hill', '--hold-overdue-days', '30');
    const phone = await syncedPhone();
    await takeOrder(phone, 'Corner Market', [['Olive Oil', 2]]);
    await sync(phone);
    await openOrders(phone);
    await expectText(phone, /The office is holding this order.*\$351\.04 is overdue, by up to 40 days/);

    await goToPage(desk, 'Orders');
    await expectText(desk.getByRole('row', { name: /Corner Market/ }), '$431.04');
    await tap(desk, /^Release order/);
    await expectText(desk, /^Released order/);
    await goBack(phone);
    await sync(phone);
    await openOrders(phone);
    await expectText(phone, 'Corner Market');
    await expectNoText(phone, /is holding/);
  });

  test('money collected offline is handed over, exported and shown by the books, and the figures agree at each step', async () => {
    const phone = await syncedPhone();
    await sync(phone);
    await phone.context().setOffline(true);
    await openCustomer(phone, 'Corner Market');
    for (const name of ['Collect', 'Collect $351.04', 'Issue receipt', 'Done', 'Portfolio']) await tap(phone, name);
    await tapRow(phone, 'FV-2');
    await tap(dialog(phone), 'Dispute');
    await choose(phone, 'Wrong price');
    await tap(phone, 'Save dispute');
    await expectText(phone, 'In dispute');
    await goBack(phone);
    await goBack(phone);
    await phone.context().setOffline(false);
    expect(await sync(phone)).toBe('Sync finished');

    await openView('Handovers');
    await expectText(stat('Not handed over yet'), '$351.04');
    await tap(desk, 'Record handover');
    await dialog(desk).getByLabel('Cash').fill('350');
    await tap(dialog(desk), 'Record handover');
    await expectText(stat('Missing'), '$1.04');
    await desk.getByRole('gridcell', { name: 'Town seller' }).click();
    await tap(desk, 'Count again');
    await dialog(desk).getByLabel('Cash').fill('351.04');
    await tap(dialog(desk), 'Record handover');
    await expectText(dialog(desk), 'Agrees');
    await expectText(dialog(desk).getByRole('table').first(), '$1.04 short');
    await tap(dialog(desk), 'Close');
    await expectText(stat('Handed over'), '$351.04');
    expect(await accessibilityProblems(desk)).toEqual([]);

    await openView('Disputes');
    await desk.getByRole('gridcell', { name: 'FV-2' }).click();
    await dialog(desk).getByLabel('Answer').fill('The list price stands');
    await tap(desk, 'Send the answer');
    await expectText(desk, 'No such disputes.');

    await desk.goto(`${running.product.url}/desk/export?kind=payments`);
    const [download] = await Promise.all([desk.waitForEvent('download'), tap(desk, /^Export 1 payment/)]);
    expect(readFileSync(await download.path(), 'utf8')).toMatch(/S1-R1.*FV-1,351\.04/);
    await openView('Payments');
    await expectText(desk.getByRole('row', { name: /S1-R1/ }), 'Not yet in the books');

    const books = path.join(running.product.folder, 'books.csv');
    writeFileSync(books, booksOf(NOT_DUE));
    sfr('import', 'portfolio', books, '--force');
    await desk.reload();
    await expectText(desk.getByRole('row', { name: /S1-R1/ }), /^In the books/);
    await sync(phone);
    await openCustomer(phone, 'Corner Market');
    await expectFigure(phone, 'Total due', '$80.00');
    await expectText(phone, 'The list price stands');
    await expectNoText(phone, /collected, not yet/);
  });
});
