import { historyOf, masterOf } from '@sfr/sample';
import type { AxiosResponse } from 'axios';

import {
  clearCache,
  downloadMaster,
  fetchHistory,
  recordPing,
  refreshDebts,
  selectConfirmedOrders,
  selectDownloadedVisits,
  selectInvoices,
  selectOrder,
  selectPendingCounts,
  selectPortfolioStamp,
  selectPriceLists,
  selectSyncResults,
  syncAll,
  uploadWork,
} from '..';
import type { TestPhone } from '../../test/createTestPhone';
import { failure, readyOrder, saying, smallCompany, stockOf, syncedPhone, TODAY } from '../../test/fakeSetUp';

const MASTER = {
  ...masterOf(smallCompany()),
  versions: { customers: 'c1', products: 'p1', prices: 'm1', stock: 's1' },
};

/** Answers the named call itself, and returns the query of each request that it took. */
const answerWith = (phone: TestPhone, call: string, data: object) => {
  const queries: unknown[] = [];
  phone.network = async (request, send) => {
    if (!request.url?.endsWith(call)) return send();
    queries.push(request.params);
    return { status: 200, data, headers: {} } as AxiosResponse;
  };
  return queries;
};

test("a server with only the spec's fields gives dated visits, price lists and an undated portfolio", async () => {
  const { phone } = await syncedPhone();

  expect(selectDownloadedVisits(phone.state)[0]?.date).toBe(TODAY);
  expect(selectPriceLists(phone.state)).toEqual([{ id: 'default', name: 'default' }]);
  expect(selectPortfolioStamp(phone.state)).toMatchObject({ loaded: true, asOf: null });
  expect(await phone.attempt(refreshDebts())).toEqual(failure('not_supported'));
});

test.each([{}, { status: 'ok' }, { ...MASTER, products: [{ id: 1 }] }])(
  'an incomplete answer replaces nothing',
  async (answer) => {
    const { phone } = await syncedPhone();
    const { cached } = phone.state;
    answerWith(phone, 'master', answer);

    expect(await phone.attempt(clearCache())).toEqual(failure('unreadable_answer'));
    expect(phone.state.cached).toBe(cached);
  },
);

test('a 404 on one of the six calls is a failure', async () => {
  const { phone } = await syncedPhone();
  phone.network = async () => ({ status: 404, data: '' }) as AxiosResponse;

  expect(await phone.attempt(syncAll())).toEqual(failure('not_supported'));
});

test('debts are refreshed alone, without touching the local stock', async () => {
  const { phone, customerId } = await syncedPhone();
  await readyOrder(phone, customerId, { P0001: 3 });
  const portfolio = { invoices: [], reductions: [], uninvoiced: [], invoiced: [], portfolioAsOf: null };
  answerWith(phone, 'portfolio', portfolio);
  await phone.run(refreshDebts());
  await phone.restart();

  expect(selectInvoices(phone.state)).toEqual([]);
  expect(selectPortfolioStamp(phone.state)).toMatchObject({ loaded: false });
  expect(stockOf(phone)).toBe(7);
});

test('an order that the office cancelled is reported once, and counts in no total', async () => {
  const { phone, customerId } = await syncedPhone();
  const id = await readyOrder(phone, customerId);
  await phone.run(uploadWork());
  answerWith(phone, 'history', { ...historyOf(smallCompany()), cancelled: [{ id, reason: 'Duplicate' }] });

  expect(await phone.run(fetchHistory())).toMatchObject([
    { outcome: 'ok', problems: [], notices: [{ reason: saying('Cancelled by the office: Duplicate') }] },
  ]);
  expect(await phone.run(fetchHistory())).toMatchObject([{ notices: [] }]);
  expect(selectOrder(phone.state, id)?.cancelReason).toBe('Duplicate');
  expect(selectConfirmedOrders(phone.state)).toEqual([]);
});

test('a new epoch sends the sent orders again, in the same "Sync all"', async () => {
  const { phone, server, customerId } = await syncedPhone();
  answerWith(phone, 'master', { ...MASTER, epoch: 'first' });
  const orderId = await readyOrder(phone, customerId);
  await phone.run(syncAll());

  server.orders.clear();
  answerWith(phone, 'master', { ...MASTER, epoch: 'restored' });
  await phone.run(syncAll());

  expect([...server.orders.keys()]).toEqual([orderId]);
  expect(selectPendingCounts(phone.state).orders).toBe(0);
  expect(selectSyncResults(phone.state)[1]?.message.code).toBe('got_master_after_restore');
});

test('the sequence goes on from the last one that the server has', async () => {
  const { phone, customerId } = await syncedPhone();
  answerWith(phone, 'master', { ...MASTER, lastOrderSequence: 41 });
  await phone.run(downloadMaster());

  await readyOrder(phone, customerId);
  expect(selectConfirmedOrders(phone.state)).toMatchObject([{ number: 'S01-42' }]);
});

test('no ping is recorded when the policy is off', async () => {
  const { phone } = await syncedPhone();
  answerWith(phone, 'master', { ...MASTER, trackingEnabled: false });
  await phone.run(downloadMaster());

  expect(await phone.run(recordPing({ lat: 1, lng: 1, accuracy: 5 }))).toBeNull();
  expect(selectPendingCounts(phone.state).pings).toBe(0);
});
