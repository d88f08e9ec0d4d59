import { readFileSync } from 'node:fs';
import path from 'node:path';

import { createWorld } from '../../../test/createWorld';
import { loadPortfolio } from '../../../test/loadPortfolio';

const JANUARY = [
  { customer: 'C1', number: 'F-1', due_date: '2026-11-20', balance: 1_250.5 },
  { customer: 'C1', number: 'F-2', issue_date: '2026-12-20', balance: 80 },
  { customer: 'C2', number: 'F-3', due_date: '2026-09-01', amount: 1_000, balance: 351.04 },
  { customer: 'C3', number: 'F-4', due_date: '2027-01-05', balance: 100 },
  { customer: 'C3', number: 'N-1', issue_date: '2026-12-01', balance: -200 },
];

const setUp = async () => {
  const world = await createWorld();
  await world.seller('S1');
  await world.seed({
    customers: [
      { code: 'C1', sellerCode: 'S1', area: 'North', termsDays: 30 },
      { code: 'C2', sellerCode: 'S1' },
      { code: 'C3', area: 'North' },
      { code: 'C4' },
    ],
  });
  const report = async (...args: string[]) =>
    (await world.sfr('report', 'ageing', '--company', 'acme', '--json', ...args)).json;
  return { world, report };
};

test('ages by customer, seller and area, to the same totals', async () => {
  const { world, report } = await setUp();
  await loadPortfolio(world, JANUARY);
  const totals = { notDue: 80, buckets: [100, 1_250.5, 0, 351.04], overdue: 1_701.54, credits: -200, total: 1_581.54 };

  expect(await report()).toMatchObject({
    rows: [
      { key: 'C1', label: 'Customer C1', notDue: 80, overdue: 1_250.5, total: 1_330.5 },
      { key: 'C2', worstDaysOverdue: 127, total: 351.04 },
      { key: 'C3', overdue: 100, overdueCustomers: 0, total: -100 },
    ],
    totals,
  });
  expect(await report('--by', 'seller')).toMatchObject({
    rows: [
      { key: 'S1', label: 'Seller S1', total: 1_681.54 },
      { key: '', label: 'No seller', total: -100 },
    ],
    totals,
  });
  expect(await report('--by', 'area')).toMatchObject({
    rows: [
      { key: 'North', label: 'North', total: 1_230.5 },
      { key: '', label: 'No area', total: 351.04 },
    ],
    totals,
  });
});

test('counts days on the company’s calendar, not in UTC', async () => {
  const { world, report } = await setUp();
  await loadPortfolio(world, [{ customer: 'C1', due_date: '2027-01-06', balance: 10 }]);

  world.clock.set('2027-01-07T04:59:00Z');
  expect((await report()).totals.overdue).toBe(0);
  world.clock.set('2027-01-07T05:00:00Z');
  expect((await report()).totals.overdue).toBe(10);
});

test('a month-end is run again from the portfolio kept for it', async () => {
  const { world, report } = await setUp();
  const owing = (balance: number) => [{ customer: 'C1', number: 'F-1', due_date: '2026-11-20', balance }];
  for (const [asOf, balance] of [
    ['2026-11-30', 500],
    ['2026-12-15', 400],
    ['2026-12-31', 300],
    ['2027-01-04', 200],
    ['2027-01-05', 100],
  ]) {
    await loadPortfolio(world, owing(balance), { asOf });
  }

  expect((await report('--as-of', '2026-11-30')).totals).toMatchObject({ buckets: [500, 0, 0, 0] });
  expect((await report('--as-of', '2026-12-31')).totals).toMatchObject({ buckets: [0, 300, 0, 0] });
  expect((await report()).totals).toMatchObject({ total: 100, portfolioAsOf: '2027-01-05' });

  const asOf = (...args: string[]) => world.sfr('report', 'ageing', '--company', 'acme', '--as-of', ...args);
  expect(await asOf('2026-10-31')).toMatchObject({
    exitCode: 1,
    stderr: expect.stringContaining('The earliest day is 2026-11-30'),
  });
  const file = path.join(world.folder, 'ageing.csv');
  await asOf('2026-12-05', '--out', file);
  expect(readFileSync(file, 'utf8')).toMatch(/,Balances of\s.*,2026-11-30\s/s);
});

test('no portfolio is not the same as no debts', async () => {
  const { world, report } = await setUp();
  expect(await report()).toMatchObject({ rows: [], totals: { portfolioAsOf: null } });
  expect((await world.sfr('report', 'ageing', '--company', 'acme')).stdout).toContain('No portfolio loaded');
});

test('a row, a band or both lead to their documents, a page at a time', async () => {
  const { world } = await setUp();
  await loadPortfolio(world, JANUARY);
  const desk = await world.desk();
  const behind = async (query: string) => {
    const { rows, count, balance } = (await desk.get(`/ageing/documents?${query}`).expect(200)).body;
    return [rows.map(({ number }) => number), count, balance];
  };

  expect(await behind('key=C1')).toEqual([['F-1', 'F-2'], 2, 1_330.5]);
  expect(await behind('band=3')).toEqual([['F-3'], 1, 351.04]);
  expect(await behind('by=seller&key=&band=credits')).toEqual([['N-1'], 1, -200]);
  expect(await behind('page=1&pageSize=3')).toEqual([['F-2', 'N-1'], 5, 1_581.54]);
  expect(await behind('key=nobody')).toEqual([[], 0, 0]);
  for (const query of ['band=late', 'by=colour', 'asOf=2027-02-30'])
    await desk.get(`/ageing/documents?${query}`).expect(400);
});
