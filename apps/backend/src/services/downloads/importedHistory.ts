import type { OfficeCompany } from '@sfr/contract';
import { groupBy, type HistoryOrder, lineTotalOf, orderTotalsOf, qtyProblem } from '@sfr/domain';
import { sql as fragment } from 'kysely';

import type { Sql } from '../../db/database';
import { isAnyOf } from '../../db/isAnyOf';
import type { Tables } from '../../db/tables';
import type { Catalogue } from '../catalogue';

type Line = Omit<Tables['historyLines'], 'companyId'>;

const newestFirst = fragment<number>`dense_rank() over (partition by "customerId" order by date desc, "orderNumber" desc)`;

/** Null for a line that no order of ours could hold, such as a return or one with no price. */
const totalOf = ({ qty, unitPrice, discountPct }: Line) =>
  unitPrice === null || qtyProblem(qty) ? null : lineTotalOf({ qty, unitPrice, discountPct });

/** A history file has no tax, so an order's total takes the company's present rate. */
const toRows = (lines: Line[], taxRate: number, catalogue: Catalogue): HistoryOrder[] => {
  const lineTotals = lines.map(totalOf);
  const totalled = lineTotals.flatMap((lineTotal) => (lineTotal === null ? [] : [{ lineTotal }]));
  const orderTotal = totalled.length === lines.length ? orderTotalsOf(totalled, taxRate).total : null;

  return lines.map((line, index) => ({
    id: `${line.orderNumber}:${line.line}`,
    customerId: line.customerId,
    date: line.date,
    productId: line.productCode,
    qty: line.qty,
    orderId: line.orderNumber,
    number: line.orderNumber,
    productName: catalogue.products.get(line.productCode)?.name ?? null,
    lineTotal: lineTotals[index] ?? null,
    orderTotal,
  }));
};

/** Each customer's last `count` orders that came from history files, newest first. */
export const importedHistory = async (
  sql: Sql,
  { company, catalogue }: { company: OfficeCompany; catalogue: Catalogue },
  customerIds: ReadonlySet<string>,
  count: number,
) => {
  const ranked = sql
    .selectFrom('historyLines')
    .select(['orderNumber', 'line', 'customerId', 'date', 'productCode', 'qty', 'unitPrice', 'discountPct'])
    .select(newestFirst.as('place'))
    .where('companyId', '=', company.id)
    .where(isAnyOf(sql, 'customerId', customerIds));
  const lines = await sql
    .selectFrom(ranked.as('ranked'))
    .selectAll()
    .where('place', '<=', count)
    .orderBy('customerId')
    .orderBy('place')
    .orderBy('line')
    .execute();

  return [...groupBy(lines, (line) => line.orderNumber)].flatMap(([number, ofOrder]) =>
    ofOrder.slice(0, 1).map(({ customerId, date }) => ({
      number,
      customerId,
      date,
      rows: toRows(ofOrder, company.taxRate, catalogue),
    })),
  );
};
