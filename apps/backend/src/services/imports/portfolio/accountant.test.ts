import fc from 'fast-check';

import { importerOf } from '../../../../test/importing';
import { openExportWorld, rowsOfCsv } from '../../../../test/openExportWorld';

// A month against an accountant who knows only the exported files, and shares no code with the rule.

const DAYS = 30;
const LIMIT_DAYS = 7;
const dayOf = (day: number) => new Date(Date.UTC(2027, 0, 6 + day)).toISOString().slice(0, 10);

const orderPlans = fc.record({
  customer: fc.constantFrom('C1', 'C2'),
  size: fc.nat(9),
  /** Past the company's limit, or never, now and then. */
  billedAfterDays: fc.constantFrom(0, 0, 1, 1, 2, 4, 9, 99),
  share: fc.constantFrom(1, 1, 1, 0.9, 0.6),
  naming: fc.constantFrom('our name', 'seller number', 'order cell', 'own number', 'own number', 'own number'),
  paidAfterDays: fc.constantFrom(0, 3, 10, 99),
});

const dayPlans = fc.record({
  orders: fc.array(orderPlans, { maxLength: 2 }),
  steps: fc.shuffledSubarray(['export', 'book', 'import', 'import'], { minLength: 2 }),
  firstHour: fc.nat(19),
});

const playMonth = async (month) => {
  const world = await openExportWorld({ company: { taxRate: 0 } });
  const { load } = importerOf(world);
  const orders = [];
  let invoiceCount = 0;

  /** Amounts say which order is meant only if no other, unbilled or unseen, is within reach of them. */
  const freeTotal = ({ customer, size }) =>
    Array.from({ length: 10 }, (_, step) => 3 ** ((size + step) % 10)).find((total) =>
      orders.every((other) => other.customer !== customer || other.total !== total || other.isListed),
    );

  const book = (day: number) => {
    for (const order of orders) {
      if (order.invoice || !(day >= order.deliveredOn + order.billedAfterDays)) continue;
      const ownNumber = `FV${9000 + (invoiceCount += 1)}`;
      const number = { 'our name': order.name, 'seller number': order.number }[order.naming] ?? ownNumber;
      order.invoice = { number, day, amount: (order.total * order.share).toFixed(2) };
    }
  };

  const importAndCheck = async (day: number) => {
    const open = orders.filter(({ invoice, paidAfterDays }) => invoice && day < invoice.day + paidAfterDays);
    const lines = open.map(({ customer, invoice, naming, name }) =>
      [customer, invoice.number, dayOf(invoice.day), invoice.amount, naming === 'order cell' ? name : ''].join(),
    );
    await load('portfolio', ['customer,number,issue_date,balance,order', 'C1,OLD,2026-01-01,1,', ...lines], {
      force: true,
    });
    for (const order of open) order.isListed = true;

    const { uninvoiced } = (await world.seller.get('/portfolio').expect(200)).body;
    const expected = orders.filter(({ isListed, deliveredOn = day }) => !isListed && day - deliveredOn <= LIMIT_DAYS);
    expect({ day, ids: uninvoiced.map(({ orderId }) => orderId) }).toEqual({ day, ids: expected.map(({ id }) => id) });
  };

  for (const [day, plan] of month.entries()) {
    const at = (hour: number) =>
      world.clock.set(new Date(Date.parse(`${dayOf(day)}T00:30:00-05:00`) + hour * 3_600_000).toISOString());
    at(plan.firstHour);
    for (const planned of plan.orders) {
      const total = freeTotal(planned);
      if (total === undefined) continue;
      const lines = [{ productId: 'P1', unitPrice: total }];
      const { id, number } = await world.order({ customerId: planned.customer, lines });
      orders.push({ ...planned, id, number, total });
    }
    for (const [index, step] of plan.steps.entries()) {
      at(plan.firstHour + index + 1);
      if (step === 'book') book(day);
      if (step === 'import') await importAndCheck(day);
      if (step !== 'export') continue;
      for (const row of (await world.exportNow()).json.files.flatMap(rowsOfCsv)) {
        Object.assign(
          orders.find(({ id }) => id === row.order_id),
          { name: row.document, deliveredOn: day },
        );
      }
    }
  }
  return orders.filter(({ isListed }) => isListed).length;
};

test('after every import of a month, each order is either on an invoice or counted, and never both', async () => {
  let billed = 0;
  const months = fc.array(dayPlans, { minLength: DAYS, maxLength: DAYS });
  await fc.assert(
    fc.asyncProperty(months, async (month) => void (billed += await playMonth(month))),
    { numRuns: 4, endOnFailure: true },
  );
  expect(billed).toBeGreaterThan(20);
}, 120_000);
