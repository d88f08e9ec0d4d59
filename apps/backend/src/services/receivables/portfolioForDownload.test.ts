import path from 'node:path';

import { createWorld } from '../../../test/createWorld';
import { loadPortfolio } from '../../../test/loadPortfolio';
import { undoPortfolio } from '../imports';

const owing = (customer: string, balance: number, rest = {}) => ({
  customer,
  number: `F-${customer}`,
  due_date: '2026-12-01',
  balance,
  ...rest,
});

const setUp = async () => {
  const world = await createWorld();
  const [seller, other] = [await world.seller('S1'), await world.seller('S2')];
  await world.seed({
    customers: [{ code: 'MINE', sellerCode: 'S1' }, { code: 'THEIRS', sellerCode: 'S2' }, { code: 'SHARED' }],
    products: [{ code: 'P1', price: 100 }],
  });
  const order = async (by, customerId: string) =>
    (await by.order({ customerId, lines: [{ productId: 'P1', qty: 1, unitPrice: 100 }] })).id;
  const download = async () => (await seller.get('/portfolio').expect(200)).body;
  const unseen = async () => (await download()).uninvoiced.map(({ orderId }) => orderId);
  return { world, seller, other, order, download, unseen };
};

test('another seller’s customers are in no section, but their orders for a shared one count', async () => {
  const { world, other, order, download } = await setUp();
  await loadPortfolio(world, [owing('MINE', 50), owing('THEIRS', 50)]);
  await loadPortfolio(world, [owing('MINE', 20), owing('THEIRS', 20)]);
  await order(other, 'THEIRS');
  const shared = await order(other, 'SHARED');

  const portfolio = await download();
  expect(JSON.stringify(portfolio)).not.toContain('THEIRS');
  expect(portfolio).toMatchObject({
    portfolioAsOf: '2027-01-06',
    invoices: [{ customerId: 'MINE', balance: 20 }],
    reductions: [{ customerId: 'MINE', previousBalance: 50, balance: 20 }],
    uninvoiced: [{ orderId: shared, customerId: 'SHARED', total: 119 }],
  });
});

test('before any import, the date is null', async () => {
  const { download } = await setUp();
  expect(await download()).toMatchObject({ portfolioAsOf: null, invoices: [] });
});

test('an order counts until a portfolio covers its batch or names it, and again when that is undone', async () => {
  const { world, seller, order, download, unseen } = await setUp();
  const exported = await order(seller, 'MINE');
  await world.sfr('export', 'orders', '--company', 'acme', '--out', path.join(world.folder, 'out'));
  const [named, waiting, withdrawn] = [
    await order(seller, 'MINE'),
    await order(seller, 'MINE'),
    await order(seller, 'MINE'),
  ];
  await seller.delete(`/orders/${withdrawn}`).expect(204);

  await loadPortfolio(world, [owing('MINE', 1)], { throughBatch: 0 });
  expect(await unseen()).toEqual([exported, named, waiting]);

  await loadPortfolio(world, [owing('MINE', 238, { order: 'S1-2' })], { throughBatch: 1 });
  expect(await unseen()).toEqual([waiting]);
  expect((await download()).invoiced).toEqual([exported, named]);

  await undoPortfolio(world.backend, world.company);
  expect(await unseen()).toEqual([exported, named, waiting]);
});

test('reductions are sent for 30 days', async () => {
  const { world, download } = await setUp();
  await loadPortfolio(world, [owing('MINE', 30)], { asOf: '2026-12-01' });
  await loadPortfolio(world, [owing('MINE', 20)], { asOf: '2026-12-06' });
  await loadPortfolio(world, [owing('MINE', 10)], { asOf: '2026-12-07' });

  expect((await download()).reductions).toMatchObject([{ noticedOn: '2026-12-07', balance: 10 }]);
});
