import { groupBy } from '@sfr/domain';
import { someOf } from '@sfr/exchange';

import type { Sql } from '../../../db/database';
import { isAnyOf } from '../../../db/isAnyOf';
import type { Planning } from '../types';

import { createCustomerFinder, customersByEarlierCode, looseCodeOf } from './createCustomerFinder';
import { loadInSteps } from './loadInSteps';

interface Naming {
  row: number;
  customer?: string | null;
  branch?: string | null;
  product?: string | null;
}

interface Rows {
  rows: Naming[];
  faultyRows: Naming[];
}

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

const codesIn = (rows: Naming[], column: 'customer' | 'product'): Set<string> => {
  const codes = new Set<string>();
  for (const { [column]: code } of rows) if (code) codes.add(code);
  return codes;
};

/** Finds the one stored code that a file's code is, or is another spelling of. */
export const createRespeller = async ({ sql, company }: Planning, table: 'customers' | 'products') => {
  const stored = await sql.selectFrom(table).select('code').where('companyId', '=', company.id).execute();
  const spellings = new Map<string, string | undefined>();
  for (const { code } of stored) spellings.set(looseCodeOf(code), spellings.has(looseCodeOf(code)) ? undefined : code);
  return (code: string) => spellings.get(looseCodeOf(code));
};

/** The customers that the rows name, by the code that each row is given. A row that names none, or several, is a problem. */
export const namedCustomers = async ({ sql, company, problems }: Planning, { rows, faultyRows }: Rows) => {
  const all = faultyRows.concat(rows);
  const customers = await customersByCode(sql, company.id, codesIn(all, 'customer'));
  const unsure = all.filter(({ customer, branch }) => customer && (branch || !customers.has(customer)));
  if (unsure.length === 0) return customers;

  const finder = await createCustomerFinder(sql, company.id);
  for (const alike of groupBy(unsure, ({ customer, branch }) => JSON.stringify([customer, branch])).values()) {
    const naming = { customer: alike[0]?.customer ?? '', branch: alike[0]?.branch };
    const found = [finder.coded(naming) ?? finder.candidatesFor(naming)].flat();
    const [only] = found.length === 1 ? found : [];
    if (only) customers.set(only.code, only);
    const why =
      found.length === 0
        ? ({ code: 'import_unknown_code', params: { column: 'customer' } } as const)
        : ({ code: 'import_several_customers', params: { codes: someOf(found.map(({ code }) => code)) } } as const);
    for (const row of alike) {
      if (only) row.customer = only.code;
      else problems.add({ row: row.row, column: 'customer', value: naming.customer, why });
    }
  }
  return customers;
};

/** The codes of the products that the rows name, which each row is given as it is stored. One that names none is a problem. */
export const namedProducts = async (planning: Planning, { rows, faultyRows }: Rows): Promise<Set<string>> => {
  const { sql, company, problems } = planning;
  const all = faultyRows.concat(rows);
  const products = await sql
    .selectFrom('products')
    .select('code')
    .where('companyId', '=', company.id)
    .where(isAnyOf(sql, 'code', codesIn(all, 'product')))
    .execute();
  const codes = new Set(products.map(({ code }) => code));
  const unknown = all.filter(({ product }) => product && !codes.has(product));
  if (unknown.length === 0) return codes;

  const storedCodeOf = await createRespeller(planning, 'products');
  for (const row of unknown) {
    const code = storedCodeOf(row.product ?? '');
    if (code) codes.add((row.product = code));
    else
      problems.add({
        row: row.row,
        column: 'product',
        value: row.product,
        why: { code: 'import_unknown_code', params: { column: 'product' } },
      });
  }
  return codes;
};
