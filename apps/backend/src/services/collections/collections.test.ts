import { randomUUID } from 'node:crypto';

import { createWorld, START } from '../../../test/createWorld';
import { loadPortfolio } from '../../../test/loadPortfolio';

const TODAY = '2027-01-06';

const INVOICES = [
  { customer: 'C1', number: 'F-1', due_date: '2026-12-27', balance: 100 },
  { customer: 'C1', number: 'F-2', due_date: '2027-01-20', balance: 200 },
  { customer: 'C2', number: 'F-3', due_date: '2027-01-01', balance: 50 },
];

const setUp = async () => {
  const world = await createWorld();
  const [seller, colleague, desk] = [await world.seller('S1'), await world.seller('S2'), await world.desk()];
  await world.seed({
    customers: [
      { code: 'C1', name: 'Bakery', sellerCode: 'S1' },
      { code: 'C2', name: 'Kiosk', sellerCode: 'S2' },
    ],
    routeStops: ['C2', 'C1'].map((customerId, index) => ({
      sellerCode: 'S1',
      slot: '4',
      routeName: '',
      sequence: index + 1,
      customerId,
    })),
  });
  await loadPortfolio(world, INVOICES);

  let receipts = 0;
  const upload = async (kind: string, given: object, by = seller) => {
    const record = { id: randomUUID(), customerId: 'C1', date: TODAY, createdAt: START, ...given };
    expect((await by.post(`/${kind}`, { [kind]: [record] })).body.results).toMatchObject([{ status: 'accepted' }]);
    return record;
  };
  const pay = (amount: number, given: object = {}, by = seller) =>
    upload('payments', { number: `R${(receipts += 1)}`, method: 'cash', amount, ...given }, by);
  const onInvoice = (number: string, amount: number) => ({ allocations: [{ number, amount }] });
  const days = async () => (await desk.get(`/collections?from=${TODAY}&to=${TODAY}`).expect(200)).body;
  const payments = async (query = '') => (await desk.get(`/payments?${query}`).expect(200)).body;
  const attention = async () => (await desk.get('/overview').expect(200)).body.collections;
  const report = async (...args: string[]) => (await world.sfr('report', ...args, '--company', 'acme', '--json')).json;
  return { world, seller, colleague, desk, upload, pay, onInvoice, days, payments, attention, report };
};

describe('a handover', () => {
  const ofDay = { date: TODAY, sellerCode: 'S1' };

  test('is compared by method, and a recount leaves the first difference on record', async () => {
    const { desk, pay, days } = await setUp();
    await pay(70.1);
    await pay(0.2);
    await pay(40, { method: 'cheque', reference: '77' });
    await pay(999, { voidReason: 'Typed wrong' });
    expect(await days()).toMatchObject([
      {
        sellerCode: 'S1',
        count: 3,
        voided: 1,
        collected: 110.3,
        byMethod: { cash: 70.3, cheque: 40 },
        handedOver: null,
      },
    ]);

    await desk.post('/handovers', { ...ofDay, amounts: { cash: 60.3, cheque: 50 }, note: 'Will look' }).expect(200);
    expect((await days())[0].differences).toMatchObject([
      { method: 'cash', difference: -10 },
      { method: 'cheque', difference: 10 },
    ]);

    await desk.post('/handovers', { ...ofDay, amounts: { cash: 70.3, cheque: 40 }, earlier: 1 }).expect(200);
    expect((await days())[0]).toMatchObject({
      handedOver: 110.3,
      differences: [],
      handovers: [
        { by: 'office@example.com', note: 'Will look', methods: [{ difference: -10 }, { difference: 10 }] },
        {},
      ],
    });
  });

  test('shows money that arrives after it, and is not rewritten by a later void', async () => {
    const { desk, pay, days } = await setUp();
    const first = await pay(30);
    await desk.post('/handovers', { ...ofDay, amounts: { cash: 0 } }).expect(200);
    await pay(30, { ...first, voidReason: 'Never taken' });
    await pay(5);

    expect((await days())[0]).toMatchObject({
      voided: 1,
      differences: [{ collected: 5, difference: -5 }],
      handovers: [{ methods: [{ collected: 30, difference: -30 }] }],
    });
  });

  test('is recorded once when two cashiers save together, and bad input is refused', async () => {
    const { desk, pay, days } = await setUp();
    await pay(30);
    const save = (given = {}) => desk.post('/handovers', { ...ofDay, amounts: { cash: 30 }, ...given });

    await save({ date: '2027-01-07' }).expect(400);
    await save({ sellerCode: 'NOBODY' }).expect(404);
    for (const cash of [-1, 0.001, '30']) await save({ amounts: { cash } }).expect(400);
    expect((await Promise.all([save(), save()])).map(({ status }) => status).sort()).toEqual([200, 409]);
    expect((await days())[0].handovers).toHaveLength(1);
  });
});

describe('a payment', () => {
  test('that two sellers collect stands twice, and both are flagged', async () => {
    const { colleague, pay, onInvoice, payments, attention } = await setUp();
    await pay(100, onInvoice('F-1', 100));
    await pay(100, onInvoice('F-1', 100), colleague);
    await pay(1);

    const twice = {
      state: 'collected',
      flags: expect.arrayContaining([expect.objectContaining({ code: 'payment_collected_twice' })]),
    };
    expect(await payments('show=flagged')).toMatchObject({ rows: [twice, twice], amount: 200 });
    expect((await attention()).flagged).toEqual({ count: 2, amount: 200 });
  });

  test('is raised on Home after a week, until the books show it or the office marks it', async () => {
    const { world, desk, pay, onInvoice, payments, attention } = await setUp();
    await pay(100, onInvoice('F-1', 100));
    await pay(25, onInvoice('F-2', 25));
    world.clock.set('2027-01-12T15:00:00.000Z');
    expect((await attention()).late.count).toBe(0);
    world.clock.set('2027-01-13T14:00:00.000Z');
    expect((await attention()).late).toEqual({ count: 2, amount: 125 });

    await loadPortfolio(world, INVOICES.slice(1));
    expect((await payments('show=late')).rows).toMatchObject([{ number: 'R2' }]);
    await desk.post('/payments/actions', { action: 'posted', documents: [2] }).expect(200);
    expect((await attention()).late.count).toBe(0);
    expect((await payments()).rows).toMatchObject([
      { state: 'posted', marked: { by: 'office@example.com' } },
      { state: 'posted', marked: null },
    ]);
  });

  test('that bounces breaks the promise that it kept, and is still part of the handover', async () => {
    const { world, desk, upload, pay, days, payments, attention } = await setUp();
    await upload('promises', { dueOn: TODAY, amount: 80 });
    await pay(80, { method: 'cheque', reference: '77' });
    world.clock.set('2027-01-08T15:00:00.000Z');
    const act = (action: string, reason?: string) => desk.post('/payments/actions', { action, reason, documents: [1] });
    const promised = async (status: string) => (await desk.get(`/promises?status=${status}`)).body;
    expect(await promised('kept')).toMatchObject([{ customerName: 'Bakery', paid: 80 }]);

    await act('bounced').expect(400);
    await act('bounced', 'No funds').expect(200);
    await act('bounced', 'No funds').expect(409);
    expect(await promised('broken')).toMatchObject([{ paid: 0 }]);
    expect((await attention()).brokenPromises).toEqual({ count: 1, amount: 80 });
    expect(await payments()).toMatchObject({ count: 1, amount: 0 });
    expect((await days())[0].collected).toBe(80);

    await act('reopen').expect(200);
    expect(await promised('broken')).toEqual([]);
  });

  test('is found by its batch and its standing, and is flagged when voided after its export', async () => {
    const { world, pay, payments } = await setUp();
    const [first] = [await pay(10), await pay(20)];
    await world.sfr('export', 'payments', '--company', 'acme', '--out', world.folder);
    await pay(10, { ...first, voidReason: 'Wrong shop' });
    await pay(40);

    const queries = [
      'batch=1',
      'standing=reversed',
      'standing=unshown',
      'standing=waiting',
      'payment=2',
      'show=flagged',
    ];
    const amounts = await Promise.all(queries.map(async (query) => (await payments(query)).amount));
    expect(amounts).toEqual([30, 10, 20, 40, 20, 10]);
  });

  test('that was voided shows its reason, and stops an action on several as a whole', async () => {
    const { desk, pay, payments } = await setUp();
    await pay(10);
    await pay(20, { voidReason: 'Wrong shop' });

    await desk.post('/payments/actions', { action: 'posted', documents: [1, 2] }).expect(409);
    await desk.post('/payments/actions', { action: 'posted', documents: [1, 3] }).expect(404);
    expect((await payments()).rows).toMatchObject([
      { state: 'voided', marked: { by: 'S1', reason: 'Wrong shop' }, actions: [] },
      { state: 'collected' },
    ]);
  });
});

test("an answer closes a dispute, and does not overwrite a colleague's unseen", async () => {
  const { desk, upload, attention } = await setUp();
  const { id } = await upload('disputes', { number: 'F-2', balance: 200, cause: 'wrong_price', note: 'Agreed 180' });
  expect((await attention()).openDisputes).toEqual({ count: 1, amount: 200 });
  const answer = (text: string) => desk.patch(`/disputes/${id}`, { answer: text, base: { answer: '' } });

  await answer(' ').expect(400);
  await answer('Credit note of 20 follows').expect(204);
  await answer('The price stands').expect(409);
  expect((await desk.get('/disputes')).body).toEqual([]);
  expect((await desk.get('/disputes?answered=true')).body).toMatchObject([
    { invoiceNumber: 'F-2', answer: 'Credit note of 20 follows' },
  ]);
});

test('the collections report adds up the same in every grouping', async () => {
  const { colleague, pay, report } = await setUp();
  await pay(0.1);
  await pay(0.2, { method: 'card', date: '2027-01-05', createdAt: '2027-01-05T15:00:00.000Z' });
  await pay(50, { customerId: 'C2' }, colleague);
  await pay(7, { voidReason: 'Wrong shop' });

  const figures = async (...args: string[]) => {
    const { rows, totals } = await report('collections', ...args);
    return [...rows.map(({ key, count, amount }: Record<string, unknown>) => [key, count, amount]), totals];
  };
  const totals = { count: 3, amount: 50.3 };
  expect(await figures()).toEqual([['S2', 1, 50], ['S1', 2, 0.3], totals]);
  expect(await figures('--by', 'method')).toEqual([['cash', 2, 50.1], ['card', 1, 0.2], totals]);
  expect(await figures('--by', 'date')).toEqual([['2027-01-05', 1, 0.2], [TODAY, 2, 50.1], totals]);
  expect(await figures('--by', 'customer')).toEqual([['C2', 1, 50], ['C1', 2, 0.3], totals]);
  expect((await figures('--seller', 'S1', '--from', TODAY)).at(-1)).toEqual({ count: 1, amount: 0.1 });
});

test("the collection sheet and the ageing narrow to a seller, and the sheet to a day's route", async () => {
  const { upload, pay, onInvoice, report } = await setUp();
  await pay(40, onInvoice('F-1', 30));
  await upload('disputes', { number: 'F-2', balance: 200, cause: 'returned' });
  await upload('promises', { dueOn: '2027-01-08', amount: 60, createdAt: '2027-01-06T15:00:01.000Z' });

  expect(await report('collection-sheet', '--seller', 'S1')).toMatchObject({
    rows: [
      {
        number: 'F-1',
        daysOverdue: 10,
        balance: 100,
        collected: 30,
        toCollect: 70,
        note: expect.stringMatching(/^Promised/),
      },
      { number: 'F-2', toCollect: 200, note: 'Disputed' },
      { number: 'On account', toCollect: -10 },
    ],
    totals: { balance: 300, collected: 40, toCollect: 260 },
  });
  const route = (day: string) => report('collection-sheet', '--by', 'route', '--seller', 'S1', '--as-of', day);
  expect((await route('2027-01-07')).rows.map(({ key }: { key: string }) => key)).toEqual(['C2', 'C1', 'C1', 'C1']);
  expect((await route(TODAY)).rows).toEqual([]);
  expect(await report('ageing', '--seller', 'S2')).toMatchObject({ rows: [{ key: 'C2' }], totals: { total: 50 } });
});
