import type { OfficeCompany } from '@sfr/contract';
import {
  type Decimals,
  groupBy,
  type HistoryOrder,
  lineTotalOf,
  orderTotalsOf,
  qtyProblem,
  rateOfPercent,
  taxRateFor,
} from '@sfr/domain';
import { sql as fragment } from 'kysely';

import type { Sql } from '../../db/database';
import { isAnyOf } from '../../db/isAnyOf';
import type { Tables } from '../../db/tables';

type Line = Omit<Tables['historyLines'], 'companyId'> &
  Pick<Tables['customers'], 'taxExempt'> & { productName: string | null; taxPct: number | null };

/** The longer number is the later one, so that 100 comes after 99. */
const newestFirst = fragment<number>`dense_rank() over (partition by "customerId" order by date desc, length("orderNumber") desc, "orderNumber" desc)`;

/** Null for a line that no order of ours could hold, such as a return or one with no price. */
const totalOf = ({ qty, unitPrice, discountPct }: Line, decimals: Decimals) =>
  unitPrice === null || qtyProblem(qty) ? null : lineTotalOf({ qty, unitPrice, discountPct }, decimals);

/** A history file has no tax, so an order's total takes the rates that its lines would have today. */
const toRows = (lines: Line[], company: OfficeCompany): HistoryOrder[] => {
  const lineTotals = lines.map((line) => totalOf(line, company.decimals));
  const totalled = lines.flatMap(({ taxPct, taxExempt }, index) => {
    const lineTotal = lineTotals[index] ?? null;
    const taxRate = taxRateFor({ taxRate: rateOfPercent(taxPct) }, { taxExempt: taxExempt === 1 }, company);
    return lineTotal === null ? [] : [{ lineTotal, taxRate }];
  });
  const isPriced = totalled.length === lines.length;
  const orderTotal = isPriced ? orderTotalsOf(totalled, company.taxRate, company.decimals).total : null;

  return lines.map((line, index) => ({
    id: `${line.orderNumber}:${line.line}`,
    customerId: line.customerId,
    date: line.date,
    productId: line.productCode,
    qty: line.qty,
    orderId: line.orderNumber,
    number: line.orderNumber,
    productName: line.productName,
    lineTotal: lineTotals[index] ?? null,
    orderTotal,
  }));
};

/** Each customer's last `count` orders that came from history files, newest first. */
export const importedHistory = async (
  sql: Sql,
  company: OfficeCompany,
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
    .innerJoin('customers', (join) =>
      join.on('customers.companyId', '=', company.id).onRef('customers.id', '=', 'customerId'),
    )
    .leftJoin('products', (join) =>
      join.on('products.companyId', '=', company.id).onRef('products.code', '=', 'productCode'),
    )
    .selectAll('ranked')
    .select(['taxExempt', 'products.name as productName', 'taxPct'])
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
      rows: toRows(ofOrder, company),
    })),
  );
};
