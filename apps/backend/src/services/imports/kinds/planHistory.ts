import type { ImportRow } from '@sfr/contract';
import { chunksOf } from '@sfr/domain';
import { forEachPaced } from '@sfr/exchange';

import { insertRows } from '../../../db/insertRows';
import { isAnyOf } from '../../../db/isAnyOf';
import { loadInSteps, withSharedTexts } from '../planning/loadInSteps';
import { namedCustomers, namedProducts } from '../planning/references';
import { KEY_GAP, replaceLists, type Replacing } from '../planning/replaceLists';
import { selectHistory } from '../records/selectRecords';
import type { Planner } from '../types';

const ORDERS_PER_DELETE = 2_000;

type Line = Omit<ImportRow<'history'>, 'row'> & { line: number; customerId: string };

const REPLACING: Replacing<Line> = {
  columns: ['customer', 'date', 'qty', 'unit_price', 'discount_pct'],
  subjectOf: ({ order, product }) => ({ code: 'subject_line', params: { product, order } }),
  listOf: ({ order }) => order,
  keyOf: ({ order, product }) => order + KEY_GAP + product,
  complete: (line, stored) => {
    if (line.unit_price === undefined) line.unit_price = stored?.unit_price ?? null;
    line.discount_pct = (line.discount_pct === undefined ? stored?.discount_pct : line.discount_pct) ?? 0;
  },
};

const looksLikeFractions = (rows: ImportRow<'history'>[]): boolean =>
  rows.some((row) => row.discount_pct) && rows.every((row) => (row.discount_pct ?? 0) < 1);

export const planHistory: Planner<'history'> = async (planning, table) => {
  const { sql, company, problems, notices } = planning;
  const customers = await namedCustomers(planning, table);
  await namedProducts(planning, table);
  if (looksLikeFractions(table.rows)) notices.push({ code: 'import_small_discounts' });

  const orders = new Map<string, { row: number; customerId: string; date: string; lines: number }>();
  const incoming: Line[] = [];
  await forEachPaced(table.rows, (row) => {
    const customer = customers.get(row.customer);
    if (!customer) return;
    const order = orders.get(row.order) ?? { row: row.row, customerId: customer.id, date: row.date, lines: 0 };
    if (order.lines === 0) orders.set(row.order, order);
    if (order.customerId !== customer.id || order.date !== row.date) {
      const why = { code: 'import_order_differs', params: { row: order.row } } as const;
      problems.add({ row: row.row, column: 'order', value: row.order, why });
    }
    order.lines += 1;
    const { product, date, qty, unit_price, discount_pct } = row;
    const place = { order: row.order, line: order.lines, customer: customer.code, customerId: customer.id };
    incoming.push(Object.assign(place, { product, date, qty, unit_price, discount_pct }));
  });

  const stored = await loadInSteps(orders.keys(), (numbers) =>
    selectHistory(sql, company)
      .where(isAnyOf(sql, 'orderNumber', numbers))
      .orderBy('orderNumber')
      .orderBy('line')
      .execute()
      .then((lines) => withSharedTexts(lines, ['order', 'customer', 'customerId', 'date', 'product'])),
  );
  const { lists, items } = await replaceLists<Line>(planning, incoming, stored, REPLACING);

  const write = async () => {
    for (const numbers of chunksOf(stored.length > 0 ? [...lists] : [], ORDERS_PER_DELETE)) {
      await sql
        .deleteFrom('historyLines')
        .where('companyId', '=', company.id)
        .where(isAnyOf(sql, 'orderNumber', numbers))
        .execute();
    }
    const lines = items.map((line) => ({
      companyId: company.id,
      orderNumber: line.order,
      line: line.line,
      customerId: line.customerId,
      date: line.date,
      productCode: line.product,
      qty: line.qty,
      unitPrice: line.unit_price ?? null,
      discountPct: line.discount_pct ?? 0,
    }));
    await insertRows(sql, 'historyLines', lines);
  };
  return { write };
};
