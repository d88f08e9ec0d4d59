import path from 'node:path';

import { addDays, createFormats, creditLeftOf } from '@sfr/domain';
import { inEnglish } from '@sfr/messages';
import {
  deleteOrder,
  refreshDebts,
  selectCreditStanding,
  selectCreditWarning,
  selectCustomerDebt,
  selectDebtList,
  selectStatement,
  syncAll,
  uploadWork,
} from '@sfr/offline';
import fc from 'fast-check';

import { createWorld, PASSWORD } from '../apps/backend/test/createWorld';
import { loadPortfolio } from '../apps/backend/test/loadPortfolio';
import { statementPage } from '../apps/seller/src/printing/statementPage';
import { ANSWER_LOST, createTestPhone, ONLINE } from '../packages/offline/test/createTestPhone';
import { draftOrder, readyOrder } from '../packages/offline/test/fakeSetUp';

// The phone's real store against the real backend, with no browser.

const TODAY = '2027-01-06';
const TERMS = { C0: 0, C1: 30, C2: 45 };

const setUp = async () => {
  const world = await createWorld({ company: { taxRate: 0 } });
  const { accessCode } = await world.seller('S1');
  await world.seed({
    customers: Object.entries(TERMS).map(([code, termsDays]) => ({ code, termsDays, creditLimitCents: 100_000 })),
    products: [{ code: 'P1', price: 600 }],
  });
  const phone = await createTestPhone({ serverAddress: world.url, now: world.backend.now });
  await phone.signInTo('acme', { accessCode, password: PASSWORD });
  await phone.run(syncAll());
  return { world, phone };
};

describe('phone, desk, statement and `sfr report ageing`', () => {
  const documents = fc.record({
    customer: fc.constantFrom(...Object.keys(TERMS)),
    cents: fc
      .oneof(fc.integer({ min: -50_000, max: 200_000 }), fc.bigInt(1n, 99_999_999_999n).map(Number))
      .filter(Boolean),
    issuedDaysAgo: fc.integer({ min: 0, max: 200 }),
    dueAfterDays: fc.option(fc.integer({ min: 0, max: 60 })),
  });
  const edgeLists = fc.uniqueArray(fc.integer({ min: 1, max: 120 }), { minLength: 1, maxLength: 4 });

  /** The rules once more, in whole cents and day offsets, with none of the product's code. */
  const expectedOf = (own, edges: number[], daysLater: number) => {
    const sum = (isIn) => own.filter(isIn).reduce((cents, document) => cents + document.cents, 0) / 100;
    const late = (document) => document.issuedDaysAgo + daysLater - (document.dueAfterDays ?? TERMS[document.customer]);
    const between = (from: number, to: number) =>
      sum((document) => document.cents > 0 && late(document) > from && late(document) <= to);
    return {
      notDue: between(-Infinity, 0),
      buckets: [0, ...edges].map((from, bucket) => between(from, edges[bucket] ?? Infinity)),
      overdue: between(0, Infinity),
      credits: sum(({ cents }) => cents < 0),
      total: sum(() => true),
    };
  };

  const printedFigures = (statement) => {
    const page = statementPage(statement, {
      t: inEnglish,
      formats: { ...createFormats('USD'), money: (amount) => `[${amount}]` },
    });
    const amountsIn = (part: RegExp) =>
      [...part.exec(page)![0].matchAll(/\[(.*?)\]/g)].map(([, amount]) => Number(amount));
    const [notDue, ...rest] = amountsIn(/<table class="ageing">.*?<\/table>/s);
    return {
      notDue,
      buckets: rest.slice(0, -1),
      credits: rest.at(-1),
      total: amountsIn(/<tr class="total">.*?<\/tr>/s)[0],
    };
  };

  test('agree on any portfolio, with any edges, on any later day', async () => {
    const { world, phone } = await setUp();
    const desk = await world.desk();

    const property = fc.asyncProperty(
      fc.array(documents, { minLength: 1, maxLength: 25, size: 'max' }),
      edgeLists,
      fc.nat(40),
      async (portfolio, someEdges, daysLater) => {
        const edges = [...someEdges].sort((a, b) => a - b);
        const day = addDays(TODAY, daysLater);
        await world.sfr('company', 'set', 'acme', '--ageing-edges', edges.join());
        await loadPortfolio(
          world,
          portfolio.map(({ customer, cents, issuedDaysAgo, dueAfterDays }, index) => ({
            customer,
            number: `F-${index}`,
            balance: cents / 100,
            issue_date: addDays(TODAY, -issuedDaysAgo),
            due_date: dueAfterDays === null ? null : addDays(TODAY, dueAfterDays - issuedDaysAgo),
          })),
        );
        await phone.run(syncAll());

        const command = (await world.sfr('report', 'ageing', '--company', 'acme', '--as-of', day, '--json')).json;
        const page = (await desk.get(`/ageing?asOf=${day}`).expect(200)).body;
        const listed = selectDebtList(phone.state, { today: day, filter: 'all', sort: 'amount', query: 'C' });
        expect(command.totals).toMatchObject(expectedOf(portfolio, edges, daysLater));
        expect(page.totals).toMatchObject(expectedOf(portfolio, edges, daysLater));

        for (const code of new Set(portfolio.map(({ customer }) => customer))) {
          const expected = expectedOf(
            portfolio.filter(({ customer }) => customer === code),
            edges,
            daysLater,
          );
          expect(command.rows.find(({ key }) => key === code)).toMatchObject(expected);
          expect(page.rows.find(({ key }) => key === code)).toMatchObject(expected);
          expect(selectCustomerDebt(phone.state, code, day)).toMatchObject(expected);
          expect(listed.find(({ customer }) => customer.code === code)?.debt).toMatchObject(expected);
          expect(expected).toMatchObject(printedFigures(selectStatement(phone.state, code, day)));
        }
      },
    );
    await fc.assert(property, { numRuns: 20 });
  });
});

describe('credit', () => {
  const creditLeft = (phone) => creditLeftOf(selectCreditStanding(phone.state, 'C0'));

  const invoiceEverything = async (world) => {
    await world.sfr('export', 'orders', '--company', 'acme', '--out', path.join(world.folder, 'out'));
    await loadPortfolio(world, [{ customer: 'C0', due_date: TODAY, balance: 600 }], { throughBatch: 1 });
  };

  test('of two orders of 600 taken offline on a limit of 1,000, the second warns', async () => {
    const { phone } = await setUp();
    const first = await readyOrder(phone, 'C0', { P1: 1 });
    expect(selectCreditWarning(phone.state, first)).toBeNull();

    const second = await draftOrder(phone, 'C0', { P1: 1 });
    expect(selectCreditWarning(phone.state, second)).toMatchObject({ kind: 'withUnseenOrders', excess: 200 });
  });

  test('an order counts once: ready, sent, listed by the backend, and invoiced', async () => {
    const { world, phone } = await setUp();
    await readyOrder(phone, 'C0', { P1: 1 });
    const seen = [creditLeft(phone)];
    for (const step of [uploadWork, refreshDebts, syncAll]) {
      await phone.run(step());
      seen.push(creditLeft(phone));
    }
    await invoiceEverything(world);
    await phone.run(refreshDebts());
    await phone.restart();

    expect([...seen, creditLeft(phone)]).toEqual([400, 400, 400, 400, 400]);
    expect(selectCreditStanding(phone.state, 'C0')).toMatchObject({ totalDue: 600, unseenOrders: 0 });
  });

  test('it counts once too when the phone never heard that it had arrived', async () => {
    const { world, phone } = await setUp();
    await readyOrder(phone, 'C0', { P1: 1 });
    phone.network = ANSWER_LOST;
    await phone.attempt(uploadWork());
    phone.network = ONLINE;

    await phone.run(refreshDebts());
    expect(creditLeft(phone)).toBe(400);
    await invoiceEverything(world);
    await phone.run(refreshDebts());
    expect(creditLeft(phone)).toBe(400);
    await phone.run(uploadWork());
    expect(creditLeft(phone)).toBe(400);
  });

  test('a deleted order gives its credit back, although the last download lists it', async () => {
    const { phone } = await setUp();
    const orderId = await readyOrder(phone, 'C0', { P1: 1 });
    phone.network = ANSWER_LOST;
    await phone.attempt(uploadWork());
    phone.network = ONLINE;
    await phone.run(refreshDebts());

    await phone.run(deleteOrder(orderId));
    expect(creditLeft(phone)).toBe(1_000);
    await phone.run(uploadWork());
    expect(creditLeft(phone)).toBe(1_000);
  });
});

test('a search finds the customer of a just-paid invoice, who owes nothing now', async () => {
  const { world, phone } = await setUp();
  await loadPortfolio(world, [{ customer: 'C0', number: 'FV-1177', due_date: TODAY, balance: 5 }]);
  await loadPortfolio(world, []);
  await phone.run(refreshDebts());

  const found = (query: string) => selectDebtList(phone.state, { today: TODAY, filter: 'all', sort: 'amount', query });
  expect([found(''), found('#1177')]).toMatchObject([[], [{ customer: { code: 'C0' } }]]);
});

test('with no portfolio, a debt is unknown and not zero', async () => {
  const { world, phone } = await setUp();
  expect([selectCustomerDebt(phone.state, 'C0', TODAY), selectStatement(phone.state, 'C0', TODAY)]).toEqual([
    null,
    null,
  ]);

  await loadPortfolio(world, [{ customer: 'C1', due_date: TODAY, balance: 5 }]);
  await phone.run(refreshDebts());
  expect(selectCustomerDebt(phone.state, 'C0', TODAY)).toMatchObject({ total: 0 });
});
