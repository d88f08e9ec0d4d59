import { importerOf } from '../../../../test/importing';
import { openExportWorld } from '../../../../test/openExportWorld';
import { runSfr } from '../../../../test/runSfr';
import { exportBatch } from '../../batches/exportBatch';
import { companyOverview } from '../../home/companyOverview';
import { setAccountingName } from '../../profile/accountingNames';

const HEADINGS = 'customer,number,issue_date,amount,balance';
const OLD_DEBT = 'C1,OLD,2026-12-01,5000,5000';

/** An order is 11.90 a unit, and the clock starts on 6 January. */
const setUp = async () => {
  const world = await openExportWorld();
  const { load, sfrImport } = importerOf(world);
  const desk = await world.desk();
  const books = (lines: string[] = [], options = {}) =>
    load('portfolio', [HEADINGS, OLD_DEBT, ...lines], { force: true, ...options });
  await books();
  await load('stock', ['product,stock', 'P1,100']);

  const master = async () => (await world.seller.get('/master').expect(200)).body;
  return {
    ...world,
    desk,
    load,
    sfrImport,
    books,
    master,
    buy: (qty: number, customerId = 'C1') => world.order({ customerId, lines: [{ productId: 'P1', qty }] }),
    counted: async () => (await master()).uninvoiced.map(({ total }) => total),
    stock: async () => (await master()).products[0].stock,
    onJanuary: (day: number) => world.clock.set(`2027-01-${String(day).padStart(2, '0')}T15:00:00Z`),
  };
};

test('that evening’s invoice bills its order, a draft still counts, and undoing takes it back', async () => {
  const { buy, exportNow, sfrImport, counted, sfr, books, onJanuary } = await setUp();
  for (const qty of [10, 30, 100]) await buy(qty);
  await exportNow();

  const { portfolio } = await books(['C1,A,2027-01-06,119,119', 'C1,B,2027-01-06,1000,1000']);
  expect(portfolio?.billing).toEqual({
    exported: 3,
    billed: 2,
    billedShort: 1,
    posted: 0,
    counting: 1,
    postableBatch: 1,
  });
  expect(await counted()).toEqual([357]);
  await sfr('undo-portfolio');
  expect(await counted()).toEqual([119, 357, 1190]);

  onJanuary(7);
  await books();
  expect(await counted()).toEqual([119, 357, 1190]);
  await sfrImport('portfolio', [HEADINGS, OLD_DEBT], '--through-batch', 'last');
  expect(await counted()).toEqual([]);
  await sfr('export', 'void', '1', '--order', '2', '--reason', 'Left out');
  expect(await counted()).toEqual([357]);
});

test('an order with no invoice counts for the company’s days, and Home warns from the third', async () => {
  const { buy, exportNow, counted, onJanuary, environment, backend, company, books } = await setUp();
  await buy(10);
  await exportNow();
  const stateOn = async (day: number) => {
    onJanuary(day);
    const { unbilledBatches } = await backend.db.read((sql) =>
      companyOverview(sql, company, `2027-01-${day < 10 ? 0 : ''}${day}`),
    );
    return [(await counted()).length, unbilledBatches.length];
  };
  expect([await stateOn(8), await stateOn(9), await stateOn(13), await stateOn(14)]).toEqual([
    [1, 0],
    [1, 1],
    [1, 1],
    [0, 1],
  ]);

  await runSfr(environment, ['company', 'set', 'acme', '--unbilled-days', '10']);
  expect(await stateOn(14)).toEqual([1, 1]);
  await books(['C1,A,2027-01-14,119,119']);
  expect(await stateOn(14)).toEqual([0, 0]);
});

test('a cash customer’s order stops once anything else in its batch is billed', async () => {
  const { buy, exportNow, counted, load, books } = await setUp();
  await load('customers', ['code,name,credit_limit', 'C2,Cash,0']);
  await buy(10);
  await buy(1, 'C2');
  await exportNow();
  await buy(2, 'C2');
  await exportNow();
  await books(['C1,A,2027-01-06,119,119']);
  expect(await counted()).toEqual([23.8]);
});

test('an order is billed under the accounting name that it went out with', async () => {
  const { buy, exportNow, counted, books, backend, company } = await setUp();
  await setAccountingName(backend, company, { kind: 'customer', code: 'C2', accountingCode: 'C1', accountingName: '' });
  await buy(10, 'C2');
  await exportNow();
  await books(['C1,A,2027-01-06,119,119']);
  expect(await counted()).toEqual([]);
});

test('an undelivered batch is never seen, nor by figures that came before its delivery', async () => {
  const { buy, counted, stock, books, load, onJanuary, backend, company, exportNow } = await setUp();
  await buy(40);
  await exportBatch(backend, company, { by: 'test', handOver: async () => {} });
  onJanuary(20);
  await books(['C1,A,2027-01-07,476,476'], { throughBatch: 'last' });
  await load('stock', ['product,stock', 'P1,100']);
  expect([await counted(), await stock()]).toEqual([[476], 60]);

  await exportNow();
  expect([await counted(), await stock()]).toEqual([[476], 60]);
});

test.each([
  ['the stock', ['stock', 'books']],
  ['the portfolio', ['books', 'stock']],
])('a count allows for its own day’s billed orders when %s comes first', async (_, files) => {
  const { buy, exportNow, stock, books, load } = await setUp();
  await buy(40);
  await buy(5);
  await exportNow();
  for (const file of files) {
    await (file === 'stock' ? load('stock', ['product,stock', 'P1,60']) : books(['C1,A,2027-01-06,476,476']));
  }
  expect(await stock()).toBe(55);
});

test('a morning’s count does not allow for what is billed that evening', async () => {
  const { buy, exportNow, stock, books } = await setUp();
  await buy(40);
  await exportNow();
  await books(['C1,A,2027-01-06,476,476']);
  expect(await stock()).toBe(60);
});

test('losing the numbers needs confirming, and neither that nor ignoring an account shows a debt as paid', async () => {
  const { load, master, books } = await setUp();
  const unnumbered = ['customer,issue_date,balance', 'C1,2026-12-01,5000'];
  await expect(load('portfolio', unnumbered)).rejects.toThrow('No document numbers were read');
  await load('portfolio', unnumbered, { force: true });

  const line = 'Staff,S-1,2027-01-01,9,9';
  await books([line], { accounts: [{ account: 'Staff', action: 'match', customer: 'C2' }] });
  await books([line], { accounts: [{ account: 'Staff', action: 'ignore' }] });
  expect((await master()).reductions).toEqual([]);
});

test('an overpaid invoice keeps its amount, and a credit’s is below zero however it is printed', async () => {
  const { books, desk } = await setUp();
  const documents = async () => (await desk.get('/ageing/documents?band=credits')).body.rows;
  await books(['C1,A,2027-01-01,100,-20']);
  expect(await documents()).toMatchObject([{ kind: 'invoice', amount: 100, paid: 120 }]);
  await books(['C1,N1,2027-01-01,100,-20', 'C1,N2,2027-01-01,50,-50']);
  expect(await documents()).toMatchObject([
    { kind: 'credit_note', amount: -100, paid: 80 },
    { amount: -50, paid: 0 },
  ]);
});
