import type { Sql } from '../../../db/database';
import { isAnyOf } from '../../../db/isAnyOf';
import type { Planning } from '../types';

import { loadInSteps } from './loadInSteps';

const CODES_LISTED = 10;

interface Rows<Row> {
  rows: Row[];
  faultyRows: (Partial<Row> & { row: number })[];
}

export const listed = (codes: string[]): string => {
  const more = codes.length > CODES_LISTED ? ` and ${codes.length - CODES_LISTED} more` : '';
  return codes.slice(0, CODES_LISTED).join(', ') + more;
};

/** Customers by the codes that they had before one was replaced or merged. */
export const customersByEarlierCode = async (sql: Sql, companyId: string) => {
  const earlier = await sql
    .selectFrom('customerAliases as aliases')
    .innerJoin('customers', (join) =>
      join.onRef('customers.companyId', '=', 'aliases.companyId').onRef('customers.id', '=', 'aliases.customerId'),
    )
    .select(['aliases.code as alias', 'customers.id', 'customers.code'])
    .where('aliases.companyId', '=', companyId)
    .execute();
  return new Map(earlier.map(({ alias, id, code }) => [alias, { id, code }]));
};

/** Finds the customers with these codes, now or earlier. */
export const customersByCode = async (sql: Sql, companyId: string, codes: Iterable<string>) => {
  const customers = await customersByEarlierCode(sql, companyId);
  const current = await loadInSteps(codes, (some) =>
    sql
      .selectFrom('customers')
      .select(['id', 'code'])
      .where('companyId', '=', companyId)
      .where(isAnyOf(sql, 'code', some))
      .execute(),
  );
  for (const customer of current) customers.set(customer.code, customer);
  return customers;
};

const check = async <
  Column extends 'customer' | 'product',
  Row extends Record<Column, string> & { row: number },
  Known,
>(
  { problems }: Planning,
  { rows, faultyRows }: Rows<Row>,
  column: Column,
  lookUp: (codes: Set<string>) => Promise<Map<string, Known>>,
): Promise<Map<string, Known>> => {
  const all = faultyRows.concat(rows);
  const codes = new Set<string>();
  for (const row of all) if (row[column] !== undefined) codes.add(row[column]);

  const known = await lookUp(codes);
  for (const row of all) {
    const value = row[column];
    if (value === undefined || known.has(value)) continue;
    problems.add({ row: row.row, column, value, why: { code: 'import_unknown_code', params: { column } } });
  }
  return known;
};

/** The customers that the rows name. Each row that names none is a problem. */
export const namedCustomers = <Row extends { row: number; customer: string }>(planning: Planning, table: Rows<Row>) =>
  check(planning, table, 'customer', (codes) => customersByCode(planning.sql, planning.company.id, codes));

/** The products that the rows name. Each row that names none is a problem. */
export const namedProducts = <Row extends { row: number; product: string }>(planning: Planning, table: Rows<Row>) =>
  check(planning, table, 'product', async (codes) => {
    const { sql, company } = planning;
    const products = await sql
      .selectFrom('products')
      .select('code')
      .where('companyId', '=', company.id)
      .where(isAnyOf(sql, 'code', codes))
      .execute();
    return new Map(products.map((product) => [product.code, product]));
  });
