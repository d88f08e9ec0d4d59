import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { addDays, localDay } from '@sfr/domain';
import type { Page } from 'playwright-core';

import {
  choose,
  dialog,
  expectFigure,
  expectScreen,
  field,
  goBack,
  openCustomer,
  openPhone,
  openTab,
  sync,
  tap,
  tapRow,
  typeOnKeypad,
} from './phone';
import { importFiles } from './phone/twoCompanies';
import { accessibilityProblems, expectNoText, expectText } from './support/browser';
import { describeInBrowser, withProductAndBrowser } from './support/suite';

const daysAgo = (count: number) => addDays(localDay(new Date()), -count);

const booksOf = (balances: Record<string, number>) =>
  ['customer,number,issue_date,due_date,balance']
    .concat(
      Object.entries({ 'FV-1': 100, 'FV-2': 45, 'FV-3': -3 }).flatMap(([number, late]) =>
        balances[number] ? `K1,${number},${daysAgo(late + 30)},${daysAgo(late)},${balances[number]}` : [],
      ),
    )
    .join('\n');

describeInBrowser('a payment, from the counter to the books', () => {
  const running = withProductAndBrowser('demo');
  const sfr = (...args: string[]) => running.product.sfr(...args, '--company', 'costa');
  let phone: Page;

  const printed = async () => {
    await tap(phone, 'Print');
    return phone.frameLocator('#print-frame').locator('body').textContent();
  };

  beforeAll(async () => {
    const { browser, product } = running;
    sfr('undo-portfolio');
    importFiles(product, 'costa', {
      customers: 'code,name,seller,credit_limit\nK1,Kiln <b>Stores</b>,S01,2000',
      portfolio: booksOf({ 'FV-1': 351.04, 'FV-2': 1250.5, 'FV-3': 80 }),
    });
    phone = await openPhone(browser, product, { company: 'Costa Drinks' });
    await phone.context().setOffline(true);
    await openCustomer(phone, 'Kiln');
  });

  test('offline, all that is overdue is paid in three taps, and the balance stays accounting’s', async () => {
    await expectFigure(phone, 'Credit left', '€318.46');
    await tap(phone, 'Collect');
    await tap(phone, 'Collect €1,601.54');
    await tap(phone, 'Issue receipt');
    await expectScreen(phone, 'Receipt S01-R1');
    expect(await printed()).toMatch(/Receipt S01-R1.*Kiln <b>Stores<\/b>.*Cash.*FV-1\s*€351\.04.*FV-2\s*€1,250\.50/s);

    await tap(phone, 'Done');
    await expectFigure(phone, 'Total due', '€1,681.54');
    await expectText(phone, '€1,601.54 collected, not yet in the books');
    await expectFigure(phone, 'Credit left', '€1,920.00');
  });

  test('a cheque from an invoice needs its number, leaves the rest on account, and is voided with a reason', async () => {
    await tap(phone, 'Portfolio');
    expect(await printed()).toMatch(
      /€351\.04 collected, not yet in the books.*Balance after those payments\s*€80\.00/s,
    );
    await tapRow(phone, 'FV-3');
    await tap(dialog(phone), 'Collect');
    await typeOnKeypad(phone, 100);
    await choose(phone, 'Cheque');
    await expectText(phone, 'Enter the cheque’s number');
    await field(phone, 'Cheque number').fill('0042');
    await expectText(phone, 'Goes to FV-3 · €20.00 stays on account');
    expect(await accessibilityProblems(phone)).toEqual([]);
    await tap(phone, 'Collect €100.00');
    await tap(phone, 'Issue receipt');

    await tap(phone, 'Void');
    await tap(phone, 'Void €100.00');
    await expectText(phone, /Give the reason/);
    await field(phone, 'Reason').fill('Unsigned');
    await tap(phone, 'Void €100.00');
    await expectScreen(phone, 'Receipt S01-R2');
    await tap(phone, 'Done');
  });

  test('an invoice is disputed, a promise is taken, and the day’s cash is added up', async () => {
    await tapRow(phone, 'FV-3');
    await tap(dialog(phone), 'Dispute');
    await choose(phone, 'Wrong price');
    await tap(phone, 'Save dispute');
    await expectText(phone.getByTestId('document').filter({ hasText: 'FV-3' }), 'In dispute');
    await goBack(phone);
    await tap(phone, 'Promise to pay');
    await tap(phone, 'Save promise');
    await expectText(phone, /^Promised €80\.00 for/);

    await goBack(phone);
    await openTab(phone, 'Route');
    await tap(phone, 'Cash to hand over');
    await expectFigure(phone, 'Cash (1)', '€1,601.54');
    expect(await printed()).toMatch(/S01-R1.*S01-R2.*Voided.*Total\s*€1,601\.54/s);
    await goBack(phone);
  });

  test('the office gets it, exports it once, and the new books take its place', async () => {
    await phone.context().setOffline(false);
    expect(await sync(phone)).toBe('Sync finished');
    const today = daysAgo(0);
    expect(sfr('report', 'collections', '--from', today, '--to', today).totals).toMatchObject({
      count: 1,
      amount: 1601.54,
    });

    const exporting = () => sfr('export', 'payments', '--out', path.join(running.product.folder, 'out'));
    const { payments, total, files } = exporting();
    expect([payments, total, exporting().batch]).toEqual([1, 1601.54, null]);
    expect(readFileSync(files[0], 'utf8')).toMatch(/S01-R1.*FV-1,351\.04.*S01-R1.*FV-2,1250\.50/s);

    const books = path.join(running.product.folder, 'books.csv');
    writeFileSync(books, booksOf({ 'FV-3': 80 }));
    sfr('import', 'portfolio', books, '--force');
    await sync(phone);
    await openCustomer(phone, 'Kiln');
    await expectFigure(phone, 'Total due', '€80.00');
    await expectFigure(phone, 'Credit left', '€1,920.00');
    await expectNoText(phone, /collected, not yet/);
    await expectText(phone.getByTestId('payment').filter({ hasText: 'S01-R1' }), 'In the books');
    expect(running.browser.complaints).toEqual([]);
  });
});
