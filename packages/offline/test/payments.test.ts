import path from 'node:path';

import { allocate, creditLeftOf, promiseStatusOf } from '@sfr/domain';

import { createWorld, PASSWORD } from '../../../apps/backend/test/createWorld';
import { loadPortfolio } from '../../../apps/backend/test/loadPortfolio';
import {
  collectPayment,
  discardCustomerChange,
  disputeInvoice,
  purgeSentOrders,
  pendingStopsOf,
  recordPromise,
  refreshDebts,
  resetCompanyData,
  saveCustomer,
  selectCollecting,
  selectCreditStanding,
  selectCustomerPromises,
  selectDailySummaries,
  selectHandover,
  selectRouteDay,
  syncAll,
  uploadWork,
  voidPayment,
} from '../src';

import { ANSWER_LOST, createTestPhone, ONLINE } from './createTestPhone';
import { failure, newCustomer } from './fakeSetUp';

const TODAY = '2027-01-06';
const invoice = (number: string, balance: number, due_date: string) => ({ customer: 'C1', number, balance, due_date });
const BOOKS = [invoice('NEW', 400, '2027-02-01'), invoice('B', 1000, '2026-12-01'), invoice('A', 1000, '2026-11-01')];

const setUp = async () => {
  const world = await createWorld();
  const { accessCode } = await world.seller('S1');
  await world.seed({ customers: [{ code: 'C1', creditLimitCents: 300_000 }], products: [{ code: 'P1' }] });
  await loadPortfolio(world, BOOKS);
  const phone = await createTestPhone({ serverAddress: world.url, now: () => world.backend.now() });
  await phone.signInTo('acme', { accessCode, password: PASSWORD });
  await phone.run(syncAll());

  const collecting = () => selectCollecting(phone.state, 'C1', TODAY);
  const paying = (amount: number, rest = {}) =>
    collectPayment({
      customerId: 'C1',
      amount,
      method: 'cash',
      reference: '',
      allocations: allocate(amount, collecting().payables),
      ...rest,
    });
  const stored = () => world.backend.db.read((sql) => sql.selectFrom('payments').selectAll().execute());
  const later = (hours: number) =>
    world.clock.set(new Date(world.backend.now().getTime() + hours * 3_600_000).toISOString());
  return {
    world,
    phone,
    collecting,
    paying,
    stored,
    later,
    creditLeft: () => creditLeftOf(selectCreditStanding(phone.state, 'C1')),
  };
};

test('money goes to the oldest due first, round the seller’s own shares, and the rest stays on account', async () => {
  const { collecting } = await setUp();
  const { payables, toCollect } = collecting();
  const shares = (amount: number, own?) =>
    allocate(amount, payables, own).map((part) => `${part.number} ${part.amount}`);

  expect(toCollect).toEqual({ overdue: 2000, total: 2400 });
  expect(shares(1200.1)).toEqual(['A 1000', 'B 200.1']);
  expect(shares(2500)).toEqual(['A 1000', 'B 1000', 'NEW 400']);
  expect(shares(500, new Map([[payables[2].invoiceId, 400]]))).toEqual(['A 100', 'NEW 400']);
});

test('of two invoices of one amount only the paid one shows as collected, also when an import renumbers the rows', async () => {
  const { world, phone, paying, collecting } = await setUp();
  await phone.run(paying(1000));
  await loadPortfolio(world, [...BOOKS].reverse());
  await phone.run(refreshDebts());
  expect(collecting().payables.map(({ number }) => number)).toEqual(['B', 'NEW']);
});

test('bad input is refused in words, and a second tap cannot pay an invoice twice', async () => {
  const { phone, paying } = await setUp();
  const twice = paying(1000);
  const results = [];
  for (const thunk of [paying(0), paying(5, { method: 'cheque' }), twice, twice])
    results.push(await phone.attempt(thunk));
  expect(results.map((result) => result.ok || result.error.code)).toEqual([
    'payment_amount_zero',
    'payment_needs_cheque_number',
    true,
    'payment_above_balance',
  ]);
});

test('a payment counts once: unsent, with its answer lost, listed, and in the books', async () => {
  const { world, phone, paying, creditLeft, later, stored } = await setUp();
  const seen = [creditLeft()];
  await phone.run(paying(300));
  phone.network = ANSWER_LOST;
  await phone.attempt(uploadWork());
  phone.network = ONLINE;
  seen.push(creditLeft());
  await phone.run(refreshDebts());
  seen.push(creditLeft());
  later(1);
  await loadPortfolio(world, [BOOKS[0], BOOKS[1], { ...BOOKS[2], balance: 700 }]);
  for (const step of [refreshDebts, uploadWork, syncAll]) {
    await phone.run(step());
    seen.push(creditLeft());
  }
  expect(seen).toEqual([600, 900, 900, 900, 900, 900]);
  expect(await stored()).toHaveLength(1);
});

test('an unsent payment blocks a reset, and a sent one outlives it, can be voided, and keeps its number', async () => {
  const { phone, paying, creditLeft, stored } = await setUp();
  const { id } = await phone.run(paying(300));
  expect(await phone.attempt(resetCompanyData())).toMatchObject({ error: { code: 'reset_blocked' } });
  await phone.run(uploadWork());
  await phone.run(resetCompanyData());
  await phone.run(syncAll());
  expect(selectHandover(phone.state, TODAY).byMethod).toEqual([{ method: 'cash', count: 1, amount: 300 }]);

  await phone.run(voidPayment({ paymentId: id, reason: 'Wrong shop' }));
  expect([creditLeft(), selectHandover(phone.state, TODAY).total]).toEqual([600, 0]);
  await phone.run(paying(10));
  await phone.run(syncAll());
  expect(await stored()).toMatchObject([
    { number: 'S1-R1', state: 'voided', stateReason: 'Wrong shop' },
    { number: 'S1-R2' },
  ]);
});

test('a payment that a restore lost comes back from the phone, even after a purge, and is held', async () => {
  const { world, phone, paying, creditLeft, later, stored } = await setUp();
  const backup = path.join(world.folder, 'backup.sqlite');
  await world.sfr('backup', backup);
  await phone.run(paying(300));
  await phone.run(syncAll());
  later(48);
  await phone.run(purgeSentOrders(0));

  expect((await world.sfr('restore', backup)).exitCode).toBe(0);
  await phone.attempt(syncAll());
  await phone.signInTo('acme', { accessCode: phone.state.session.account.accessCode, password: PASSWORD });
  await phone.run(syncAll());
  await phone.run(syncAll());
  expect([creditLeft(), await stored()]).toMatchObject([900, [{ number: 'S1-R1', held: 1 }]]);
});

test('a promise puts the shop on that day’s route, and turns kept or broken by itself', async () => {
  const { phone, paying, later } = await setUp();
  const statusOn = (day: string) =>
    selectCustomerPromises(phone.state, 'C1').map((promise) => promiseStatusOf(promise, day));
  await phone.run(recordPromise({ customerId: 'C1', dueOn: '2027-01-07', amount: 900 }));
  await phone.run(recordPromise({ customerId: 'C1', dueOn: '2027-01-08', amount: 500 }));
  expect(['2027-01-07', '2027-01-08'].map((day) => selectRouteDay(phone.state, day).promises.length)).toEqual([0, 1]);
  expect(pendingStopsOf(selectRouteDay(phone.state, '2027-01-08')).map(({ customer }) => customer.id)).toContain('C1');

  await phone.run(syncAll());
  expect([statusOn('2027-01-08'), statusOn('2027-01-09')]).toEqual([['open'], ['broken']]);
  later(48);
  const { id } = await phone.run(paying(500));
  expect(statusOn('2027-01-09')).toEqual(['kept']);
  await phone.run(syncAll());
  expect(selectCustomerPromises(phone.state, 'C1')).toMatchObject([{ paid: 500 }]);
  await phone.run(voidPayment({ paymentId: id, reason: 'Counterfeit' }));
  expect(statusOn('2027-01-09')).toEqual(['broken']);
});

test('a dispute marks its invoice, and makes the visit count as made on the phone and in the office', async () => {
  const { world, phone, collecting } = await setUp();
  const { invoiceId, number } = collecting().payables[0];
  const disputing = disputeInvoice({ customerId: 'C1', invoiceId, number, cause: 'returned', note: '' });
  await phone.run(disputing);
  expect(await phone.attempt(disputing)).toMatchObject({ error: { code: 'dispute_is_open' } });
  expect(selectRouteDay(phone.state, TODAY).offRoute).toMatchObject([{ visit: { status: 'pending', made: true } }]);

  await phone.run(syncAll());
  expect([[...collecting().disputeOn.keys()], collecting().toCollect.total]).toEqual([[invoiceId], 2400]);
  expect(selectDailySummaries(phone.state, { from: TODAY, to: TODAY })).toMatchObject([
    { made: 1, ordered: 0, noSale: 0 },
  ]);
  const { json } = await world.sfr('report', 'visits', '--company', 'acme', '--from', TODAY, '--to', TODAY, '--json');
  expect(json.totals).toMatchObject({ made: 1, missed: 0 });
});

test('a company can switch collecting off', async () => {
  const { world, phone, paying } = await setUp();
  await world.sfr('company', 'set', 'acme', '--collecting', 'off');
  await phone.run(syncAll());
  expect(await phone.attempt(paying(5))).toMatchObject({ error: { code: 'payment_while_off' } });
});

test('a refused new shop that has paid cannot be given up, and its money goes up once it is put right', async () => {
  const { phone, stored } = await setUp();
  const id = await phone.run(saveCustomer({ details: newCustomer() }));
  await phone.run(collectPayment({ customerId: id, amount: 50, method: 'cash', reference: '', allocations: [] }));
  const results = [{ id, status: 'rejected', reason: 'Not in your area' }];
  phone.network = async (request, send) =>
    request.url?.endsWith('/customers') ? { status: 200, headers: {}, data: { results } } : send();
  await phone.run(uploadWork());

  expect(await phone.attempt(discardCustomerChange(id))).toEqual(failure('customer_has_payments'));
  phone.network = ONLINE;
  await phone.run(saveCustomer({ id, details: newCustomer() }));
  await phone.run(uploadWork());
  expect(await stored()).toMatchObject([{ amountCents: 5_000 }]);
});
