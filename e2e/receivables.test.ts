import { addDays, localDay } from '@sfr/domain';
import type { Page } from 'playwright-core';

import {
  addLine,
  choose,
  expectFigure,
  expectScreen,
  goBack,
  openPhone,
  openTab,
  search,
  startOrder,
  tap,
  tapRow,
} from './phone';
import { importFiles } from './phone/twoCompanies';
import { accessibilityProblems, expectNoText, expectText } from './support/browser';
import { choose as chooseOnDesk, goToPage, openDesk } from './support/desk';
import { describeInBrowser, withProductAndBrowser } from './support/suite';

const daysAgo = (count: number) => addDays(localDay(new Date()), -count);

const MASTER_DATA = {
  customers: `code,name,seller,area,credit_limit
    R1,Quay <b>Stores</b>,S01,Quay,2000
    R2,Prepaid Pantry,S01,Quay,
    R3,Rival Round Shop,S02,Hills,`,
  products: `code,name,stock,price
    RP1,Catering Hamper,50,100`,
  allowed: `seller,product
    S01,RP1`,
  routes: `seller,customer,sequence,name,date
    S01,R1,1,Quay round,${daysAgo(0)}
    S01,R2,2,Quay round,${daysAgo(0)}`,
};

const portfolioOf = (oldestBalance: number) => `customer,number,issue_date,due_date,amount,balance
R1,FV-1001,${daysAgo(130)},${daysAgo(100)},1000,${oldestBalance}
R1,FV-1002,${daysAgo(75)},${daysAgo(45)},1250.50,1250.50
R1,FV-1003,${daysAgo(27)},${daysAgo(-3)},80,80
R2,FV-2001,${daysAgo(40)},${daysAgo(10)},100,100
R2,RC-2002,${daysAgo(5)},,-200,-200
R3,FV-SECRET,${daysAgo(40)},${daysAgo(10)},777,777`;

const expectRows = async (page: Page, testId: string, texts: RegExp[]) => {
  const rows = page.getByTestId(testId).filter({ visible: true });
  for (const text of texts) await rows.filter({ hasText: text }).waitFor();
  await rows.nth(texts.length).waitFor({ state: 'detached' });
};

describeInBrowser('receivables, from the desk to the counter', () => {
  const running = withProductAndBrowser('demo');
  const answers: Promise<string>[] = [];
  let desk: Page;
  let phone: Page;

  beforeAll(async () => {
    const { browser, product } = running;
    importFiles(product, 'costa', MASTER_DATA);
    importFiles(product, 'andina', MASTER_DATA);

    desk = await openDesk(browser, product, '/imports?kind=portfolio');
    const file = { name: 'open-items.csv', mimeType: 'text/csv', buffer: Buffer.from(portfolioOf(351.04)) };
    await desk.getByLabel('File to import').setInputFiles(file);
    // The file is far shorter than the demo's portfolio, so it needs confirming.
    await desk.getByRole('checkbox').check();
    await desk.getByRole('button', { name: 'Import', exact: true }).click();
    await desk.getByRole('gridcell', { name: 'open-items.csv' }).waitFor();

    phone = await openPhone(browser, product, {
      prepare: async (page) =>
        page.on('response', (answer) => answer.url().includes('/companies/') && answers.push(answer.text())),
    });
    await phone.context().setOffline(true);
  });

  test('the desk ages the file, and a figure leads to its documents', async () => {
    await goToPage(desk, 'Ageing');
    await expectText(desk.getByRole('group', { name: 'Total due' }), '$2,358.54');

    await chooseOnDesk(desk, 'Group by', 'Area');
    await desk
      .getByRole('row', { name: /^Quay \$/ })
      .getByRole('button', { name: '$1,250.50' })
      .click();
    await desk.getByRole('dialog', { name: 'Quay · 31–60 days' }).getByRole('gridcell', { name: 'FV-1002' }).waitFor();
    expect(await accessibilityProblems(desk)).toEqual([]);
  });

  test('another seller’s customers are in no download', async () => {
    const downloaded = (await Promise.all(answers)).join();
    expect(downloaded).toContain('FV-1001');
    expect(downloaded).not.toMatch(/FV-SECRET|Rival Round Shop/);
  });

  test('offline, an invoice is two taps from Route', async () => {
    await expectText(phone, '$1,601.54 overdue at 1 stop');
    await tapRow(phone, '$1,601.54 overdue · 100 days');
    await expectFigure(phone, 'Total due', '$1,681.54');
    await expectFigure(phone, 'Oldest invoice', '130 days old');
    await expectFigure(phone, 'Credit left', '$318.46');

    await tap(phone, 'Portfolio');
    await expectRows(phone, 'document', [
      /FV-1001\$351\.04.*100 days overdue.*\$648\.96\spaid/,
      /FV-1002.*45 days overdue/,
      /FV-1003.*Due in 3 days/,
    ]);
  });

  test('a bucket filters, a number is found, and the statement prints names as text', async () => {
    await phone.getByRole('checkbox', { name: '31–60 days: $1,250.50' }).click();
    await expectRows(phone, 'document', [/FV-1002/]);
    await search(phone, 'Find an invoice', 'fv1003');
    await expectRows(phone, 'document', [/FV-1003/]);
    await tap(phone, 'Close search');

    await tap(phone, 'Print');
    const statement = await phone.frameLocator('#print-frame').locator('body').textContent();
    expect(statement).toMatch(/Quay <b>Stores<\/b>.*Total due \$1,681\.54.*FV-1001.*FV-1002.*FV-1003/s);
  });

  test('debts are refreshed alone, and show what was paid', async () => {
    await tap(phone, 'Refresh debts');
    await expectText(phone.getByRole('status'), /connection|reach|answer/i);
    await expectFigure(phone, 'Total due', '$1,681.54');

    importFiles(running.product, 'andina', { portfolio: portfolioOf(51.04) });
    await phone.context().setOffline(false);
    await tap(phone, 'Refresh debts');
    await expectFigure(phone, 'Total due', '$1,381.54');
    await choose(phone, 'Recently reduced');
    await expectRows(phone, 'reduction', [/FV-1001-\$300\.00.*From \$351\.04 to \$51\.04/]);
    await goBack(phone);
    await goBack(phone);
  });

  test('the Debts list words a negative balance as credit, and opens the invoice that was searched for', async () => {
    await openTab(phone, 'Customers');
    await choose(phone, 'Debts');
    await expectRows(phone, 'debtor', [/Quay <b>Stores/]);
    await choose(phone, 'In credit');
    await expectRows(phone, 'debtor', [/Prepaid Pantry\$100\.00.*In credit/]);

    await choose(phone, /^All \d/);
    await search(phone, 'Search debts', 'r2');
    await expectRows(phone, 'debtor', [/Prepaid Pantry/]);
    await search(phone, 'Search debts', 'FV-1002');
    await tapRow(phone, 'has FV-1002');
    await expectScreen(phone, 'Portfolio');
    await expectRows(phone, 'document', [/FV-1002/]);
    await tap(phone, 'Show all');
    await expectRows(phone, 'document', [/FV-1001/, /FV-1002/, /FV-1003/]);
  });

  test('three days later, the days have counted on and the figures are called old', async () => {
    await phone.clock.install({ time: Date.now() + 3 * 86_400_000 });
    await phone.reload();
    await startOrder(phone, 'Quay <b>');
    await expectFigure(phone, 'Credit left', '$618.46');
    await addLine(phone, 'Hamper', 6);
    await expectFigure(phone, 'Over the limit', '$95.54');
    await expectText(phone, /^3 days old/);

    await goBack(phone);
    await expectFigure(phone, 'Worst overdue', '103 days');
    await expectText(phone, 'These debts are 3 days old');
  });

  test('with no portfolio, nothing reads as "owes nothing"', async () => {
    const { browser, product } = running;
    product.sfr('undo-portfolio', '--company', 'costa');
    const page = await openPhone(browser, product, { company: 'Costa Drinks' });

    await expectText(page, 'No portfolio loaded: debts are unknown');
    await tapRow(page, 'Quay');
    await expectText(page, 'What this customer owes is unknown.');
    await expectNoText(page, 'Total due');
    expect(browser.complaints).toEqual([]);
  });
});
