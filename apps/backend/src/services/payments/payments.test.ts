import { randomUUID } from 'node:crypto';

import { importerOf } from '../../../test/importing';
import { openExportWorld } from '../../../test/openExportWorld';
import { replaceCustomerCode } from '../customerCodes/replaceCustomerCode';

const HEADINGS = 'customer,number,issue_date,balance';
const owing = (number: string, balance: number, issued = '2026-12-01') => `C1,${number},${issued},${balance}`;
const credit = (number: string, amount: number) => owing(number, -amount, '2027-01-06');

const setUp = async (lines = [owing('A', 1000), owing('B', 1000)]) => {
  const world = await openExportWorld();
  let receipts = 0;
  const tick = () => world.clock.set(new Date(world.backend.now().getTime() + 60_000).toISOString());
  const books = (rows: string[], options = {}) => {
    tick();
    return importerOf(world).load('portfolio', [HEADINGS, ...rows], { force: true, ...options });
  };
  await books(lines, { asOf: '2027-01-04' });

  const atVisit = () => {
    tick();
    return { id: randomUUID(), customerId: 'C1', date: '2027-01-06', createdAt: world.backend.now().toISOString() };
  };
  const payment = (amount: number, shares: Record<string, number> = {}, rest = {}) => ({
    ...atVisit(),
    number: `S1-R${(receipts += 1)}`,
    method: 'cash',
    amount,
    allocations: Object.entries(shares).map(([number, share]) => ({ invoiceId: '1', number, amount: share })),
    ...rest,
  });
  const send = async (name: string, record: object, seller = world.seller) =>
    (await seller.post(`/${name}`, { [name]: [record] }).expect(200)).body.results[0];
  const download = async () => (await world.seller.get('/portfolio').expect(200)).body;

  return {
    ...world,
    books,
    atVisit,
    payment,
    send,
    download,
    collect: (...given: Parameters<typeof payment>) => send('payments', payment(...given)),
    collected: async () => (await download()).collected.map(({ amount }) => amount),
  };
};

describe('a payment that arrives', () => {
  test('is stored once, comes back in both downloads, and changes no balance', async () => {
    const { payment, send, download, seller } = await setUp();
    const paid = payment(300, { A: 300 });
    const accepted = { id: paid.id, status: 'accepted', reason: null, flags: [] };
    expect([await send('payments', paid), await send('payments', { ...paid, amount: 5 })]).toEqual([
      accepted,
      accepted,
    ]);

    const expected = {
      collected: [{ paymentId: paid.id, customerId: 'C1', amount: 300 }],
      invoices: [{ balance: 1000 }, { balance: 1000 }],
    };
    expect(await download()).toMatchObject(expected);
    expect((await seller.get('/master')).body).toMatchObject({ ...expected, lastPaymentSequence: 1 });
  });

  test.each([
    ['1,100 on an invoice of 1,000', [1100, { A: 1100 }], /invoice A is 1000.00, so 100.00 is on account/, [1000]],
    ['an invoice that is not the customer’s', [50, { X: 50 }], /no open invoice X, so 50.00 is on account/, []],
    ['shares above its amount', [50, { A: 30, B: 30 }], /10.00 more than the payment/, [30, 20]],
    ['a future day', [50, { A: 50 }, { date: '2027-03-01' }], /2027-03-01, in the future/, [50]],
  ])('with %s is accepted and flagged', async (_, given, reason, shares) => {
    const { collect, download } = await setUp();
    expect(await collect(...given)).toMatchObject({ status: 'accepted', reason: expect.stringMatching(reason) });
    expect((await download()).payments).toMatchObject([
      { amount: given[0], date: '2027-01-06', allocations: shares.map((amount) => ({ amount })) },
    ]);
  });

  test.each([
    [[0], 'payment_amount_zero'],
    [[-5], 'payment_amount_zero'],
    [[1.005], 'payment_amount_decimals'],
    [[5, {}, { method: 'barter' }], 'upload_unreadable'],
    [[5, {}, { customerId: 'nobody' }], 'upload_customer_first'],
  ])('as %j is rejected, and can be sent again once put right', async (given, code) => {
    const { payment, send, collected } = await setUp();
    const bad = payment(...given);
    expect(await send('payments', bad)).toMatchObject({ status: 'rejected', code });
    await send('payments', { ...payment(5), id: bad.id });
    expect(await collected()).toEqual([5]);
  });

  test('stands beside another seller’s for the same invoice, and both are flagged', async () => {
    const { payment, send, addSeller, collected } = await setUp();
    const [mine, theirs] = [payment(1000, { A: 1000 }), payment(1000, { A: 1000 }, { number: 'S2-R1' })];
    const other = await addSeller('S2');
    await send('payments', mine);
    expect((await send('payments', theirs, other)).reason).toMatch(
      /Invoice A was also collected by S1, with receipt S1-R1/,
    );
    expect((await send('payments', mine)).reason).toMatch(/also collected by S2/);
    expect(await collected()).toEqual([1000, 1000]);
    expect(await send('payments', { ...mine, voidReason: 'Mine now' }, other)).toMatchObject({ status: 'rejected' });
  });

  test('for another seller’s customer stands, and tells its sender nothing of that customer’s debts', async () => {
    const world = await setUp();
    const other = await world.addSeller('S2');
    await importerOf(world).load('customers', ['code,name,seller', 'C1,Corner shop,S1']);
    const answer = await world.send('payments', world.payment(1100, { A: 1100 }, { number: 'S2-R1' }), other);
    expect(answer).toMatchObject({ status: 'accepted', flags: [{ code: 'payment_for_anothers_customer' }] });
    expect(JSON.stringify([answer, (await other.get('/portfolio')).body])).not.toMatch(/\b1000\b/);
    expect(await world.collected()).toEqual([1100]);
  });

  test('stays voided, whichever copy comes last', async () => {
    const { payment, send, download } = await setUp();
    const [first, second] = [payment(10), payment(20)];
    const voided = (paid: object) => ({ ...paid, voidReason: 'Wrong shop' });
    for (const copy of [first, voided(first), first, voided(second), second]) await send('payments', copy);
    expect(await download()).toMatchObject({
      collected: [],
      payments: Array(2).fill({ state: 'voided', stateReason: 'Wrong shop' }),
    });
  });

  test('after the books have shown it does not count again', async () => {
    const { payment, send, books, collected, sfr } = await setUp();
    const late = [payment(1000, { A: 1000 }), payment(300, { B: 300 })];
    await books([owing('B', 700)]);
    for (const paid of late) expect(await send('payments', paid)).toMatchObject({ reason: null });
    expect(await collected()).toEqual([]);
    await sfr('undo-portfolio');
    expect(await collected()).toEqual([1000, 300]);
  });

  test('follows its customer through a merge', async () => {
    const { collect, backend, company, download } = await setUp();
    await collect(10, {}, { customerId: 'C2' });
    await replaceCustomerCode(backend, company, { code: 'C2', newCode: 'C1', merge: true });
    await collect(20, {}, { customerId: 'C2' });
    expect((await download()).collected).toMatchObject([{ customerId: 'C1' }, { customerId: 'C1' }]);
  });
});

describe('an import', () => {
  const UNCHANGED = [owing('A', 1000), owing('B', 1000)];

  test.each([
    ['leaves a payment that it does not show', [[300, { A: 300 }]], UNCHANGED, [300]],
    ['shows one whose invoice fell by that much', [[300, { A: 300 }]], [owing('A', 700), owing('B', 1000)], []],
    ['or left', [[300, { A: 300 }]], [owing('B', 1000)], []],
    ['but not by less', [[300, { A: 300 }]], [owing('A', 800), owing('B', 1000)], [300]],
    ['nor when another invoice of that amount left', [[1000, { A: 1000 }]], [owing('A', 1000)], [1000]],
    ['nor when its due date moved', [[1000, { A: 1000 }]], [owing('A', 1000, '2026-12-20'), owing('B', 1000)], [1000]],
    [
      'gives one fall to one payment',
      [
        [200, { A: 200 }],
        [300, { A: 300 }],
      ],
      [owing('A', 700), owing('B', 1000)],
      [200],
    ],
    [
      'shows a credit of its amount, once',
      [
        [300, { A: 300 }],
        [300, { B: 300 }],
      ],
      [...UNCHANGED, credit('RC-7', 300)],
      [300],
    ],
    ['or of its number', [[300, { A: 300 }]], [...UNCHANGED, credit('s1-r1', 120)], []],
    ['leaves what is on account until that shows too', [[1100, { A: 1000 }]], [owing('B', 1000)], [100]],
    ['which may be as a credit', [[1100, { A: 1000 }]], [owing('B', 1000), credit('RC-7', 100)], []],
    ['or as an overpaid invoice', [[1100, { A: 1000 }]], [owing('A', -100), owing('B', 1000)], []],
    ['or on another invoice', [[1100, { A: 1000 }]], [owing('B', 900)], []],
  ])('%s, until it is undone', async (_, payments, lines, left) => {
    const { collect, books, collected, sfr } = await setUp();
    for (const given of payments) await collect(...given);
    await books([...lines, 'C2,Z,2027-01-01,1']);
    expect(await collected()).toEqual(left);
    await sfr('undo-portfolio');
    expect(await collected()).toEqual(payments.map(([amount]) => amount));
  });

  test.each([
    ['an invoice that fell', [300, { A: 300 }], [owing('A', 600), owing('B', 1000)]],
    ['an invoice that left', [300, { A: 300 }], [owing('B', 1000)]],
    ['a fall of what is on account', [300], [owing('A', 700), owing('B', 1000)]],
    ['an overpaid invoice', [300], [owing('A', -300), owing('B', 1000)]],
  ])('of yesterday’s books shows none of today’s money by %s', async (_, given, lines) => {
    const { collect, books, collected } = await setUp();
    await collect(...given);
    await books(lines, { asOf: '2027-01-05' });
    await collect(1);
    expect(await collected()).toEqual([300, 1]);
  });

  test('adds up falls over several days, and takes none from before the payment or of an earlier one', async () => {
    const { collect, books, collected } = await setUp([owing('A', 1000)]);
    await books([owing('A', 700)]);
    await collect(300, { A: 300 });
    await books([owing('A', 600)]);
    await collect(200, { A: 200 });
    expect(await collected()).toEqual([300, 200]);
    await books([owing('A', 350)]);
    expect(await collected()).toEqual([200]);
    await books([owing('A', 100)]);
    expect(await collected()).toEqual([]);
  });
});

describe('a promise', () => {
  const promising = async () => {
    const world = await setUp();
    const promise = () => world.send('promises', { ...world.atVisit(), dueOn: '2027-01-08', amount: 500 });
    return { ...world, promise, paid: async () => (await world.download()).promises.map(({ paid }) => paid) };
  };

  test('counts a later payment once, and not one from just before it, also when the books show them', async () => {
    const { collect, promise, paid, books } = await promising();
    await collect(500, { A: 500 });
    await promise();
    await collect(200, { A: 200 });
    expect(await paid()).toEqual([200]);
    await books([owing('A', 300), owing('B', 1000)]);
    expect(await paid()).toEqual([200]);
  });

  test('is kept by money that went straight to the office, but not by money that came too late', async () => {
    const { promise, paid, books, sfr, clock } = await promising();
    await promise();
    await books([owing('A', 500), owing('B', 1000)]);
    expect(await paid()).toEqual([500]);
    await sfr('undo-portfolio');
    clock.set('2027-01-12T15:00:00Z');
    await books([owing('A', 500), owing('B', 1000)]);
    expect(await paid()).toEqual([0]);
  });

  test('for a day gone by is rejected, and one that is withdrawn goes', async () => {
    const { send, atVisit, paid } = await promising();
    expect(await send('promises', { ...atVisit(), dueOn: '2027-01-05', amount: 5 })).toMatchObject({
      code: 'promise_bad_day',
    });
    const promise = { ...atVisit(), dueOn: '2027-01-07', amount: 5 };
    for (const copy of [promise, { ...promise, withdrawn: true }, promise]) await send('promises', copy);
    expect(await paid()).toEqual([]);
  });
});

test('a dispute is stored once, and its invoice stays a debt', async () => {
  const { send, atVisit, download } = await setUp();
  const dispute = { ...atVisit(), invoiceId: '1', number: 'A', balance: 1000, cause: 'other', note: 'Never ordered' };
  expect(await send('disputes', { ...dispute, note: ' ' })).toMatchObject({ code: 'dispute_needs_note' });
  for (const copy of [dispute, dispute]) await send('disputes', copy);
  expect(await download()).toMatchObject({
    disputes: [{ number: 'A', answer: null }],
    invoices: [{ balance: 1000 }, {}],
  });
});
