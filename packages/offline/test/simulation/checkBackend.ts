import assert from 'node:assert/strict';

import { groupBy, toCents } from '@sfr/domain';

import type { Sql } from '../../../../apps/backend/src/db/database';
import { selectOffers, selectOrder, selectPendingCounts } from '../../src';

import { PRODUCT_IDS, storedOrders } from './office';
import { checkAddresses } from './sharedEdits';
import type { Company, ExpectedOrder, History, Seat } from './types';

const readTables = async (history: History, company: Company) => {
  const read = async (sql: Sql) => ({
    lines: await sql.selectFrom('orderLines').selectAll().where('companyId', '=', company.id).execute(),
    batched: await sql.selectFrom('batchOrders').selectAll().where('companyId', '=', company.id).execute(),
    visits: await sql.selectFrom('visits').selectAll().where('companyId', '=', company.id).execute(),
    customers: await sql.selectFrom('customers').selectAll().where('companyId', '=', company.id).execute(),
  });
  return { orders: await storedOrders(history, company), ...(await history.world.backend.db.read(read)) };
};

type Tables = Awaited<ReturnType<typeof readTables>>;

const checkOrder = (expected: ExpectedOrder, stored: Tables['orders'], tables: Tables) => {
  const [fate] = expected.fates;
  const [order] = stored;
  const liveBatches = tables.batched.filter(
    ({ document, voiding }) => document === order?.document && voiding === null,
  );
  const name = `Order ${expected.id} (${fate})`;

  if (fate === 'draft') return assert.equal(order, undefined, `${name} was uploaded`);
  if (fate === 'deleted' || expected.wasCancelled) {
    assert.ok(!order || ['withdrawn', 'cancelled'].includes(order.state), `${name} is ${order?.state}`);
    return assert.equal(liveBatches.length, 0, `${name} is in a batch`);
  }
  assert.ok(order, `${name} is lost`);
  assert.equal(stored.length, 1, `${name} is doubled`);
  assert.equal(liveBatches.length, 1, `${name} is ${order.state}, in ${liveBatches.length} live batches`);
  assert.equal(order.sellerCode, expected.seat.handset.sellerCode);
  assert.equal(order.totalCents, toCents(expected.total!), `${name} has another total`);
  const lines = tables.lines.filter(({ document }) => document === order.document);
  assert.deepEqual(
    new Map(lines.map(({ productCode, qty }) => [productCode, qty])),
    expected.quantities,
    `${name} has other lines`,
  );
};

const checkSeat = (seat: Seat, { visits, customers }: Tables) => {
  const { sellerCode, field } = seat.handset;
  for (const [key, notes] of seat.outcomes) {
    const visit = visits.find((row) => row.sellerCode === sellerCode && `${row.date} ${row.customerId}` === key);
    assert.ok(
      notes.includes(visit?.note ?? null),
      `The visit ${key} of ${sellerCode} has ${visit?.note}, not ${JSON.stringify(notes)}`,
    );
  }
  for (const id of seat.createdCustomerIds)
    assert.ok(
      customers.some((row) => row.id === id),
      `Customer ${id} is lost`,
    );
  for (const [id, values] of seat.edits) {
    const value = customers.find((row) => row.id === id)?.[field];
    assert.ok(values.includes(value!), `The ${field} of ${id} is ${value}, not ${JSON.stringify(values)}`);
  }
};

/** Checks the company once everything is uploaded and exported. Returns the stock that its phones must show. */
export const checkBackend = async (history: History, company: Company): Promise<number[]> => {
  const tables = await readTables(history, company);
  await checkAddresses(history, company);
  const storedById = groupBy(tables.orders, ({ id }) => id);
  for (const { id } of tables.orders) {
    assert.equal(history.orders.get(id)?.seat.company, company, `Order ${id} is doubled, or in the wrong company`);
  }

  const expectedOrders = [...history.orders.values()].filter(({ seat }) => seat.company === company);
  for (const order of expectedOrders) checkOrder(order, storedById.get(order.id) ?? [], tables);
  for (const seat of history.handsets.flatMap(({ seats }) => seats))
    if (seat.company === company) checkSeat(seat, tables);

  return PRODUCT_IDS.map((productId) => {
    const { stock, seenBatch } = company.importedStock.get(productId)!;
    const unseen = expectedOrders.filter(({ id }) => (storedById.get(id)?.[0]?.batch ?? 0) > seenBatch);
    return unseen.reduce((left, { quantities }) => left - (quantities.get(productId) ?? 0), stock);
  });
};

export const checkPhoneAtRest = (history: History, seat: Seat, stocks: number[]) => {
  const { state } = seat.handset.phone;
  const { drafts, rejectedVisits, ...pending } = selectPendingCounts(state);
  assert.deepEqual(
    Object.entries(pending).filter(([, count]) => count > 0),
    [],
  );
  assert.deepEqual(
    PRODUCT_IDS.map((id) => selectOffers(state)(id, null).stock),
    stocks,
    'The stock does not add up',
  );
  for (const { id, wasCancelled } of history.orders.values()) {
    const order = selectOrder(state, id);
    if (order) assert.equal(order.cancelReason !== null, wasCancelled, `Order ${id} hides its cancellation`);
  }
};
