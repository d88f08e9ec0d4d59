import { groupBy } from '@sfr/domain';
import { someOf } from '@sfr/exchange';

import type { Sql } from '../../../db/database';
import { isAnyOf } from '../../../db/isAnyOf';
import type { Planning } from '../types';

import { createCustomerFinder, customersByEarlierCode, looseCodeOf } from './createCustomerFinder';
import { forEachStored, loadInSteps, ROWS_PER_STEP } from './loadInSteps';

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

type Coded = 'customers' | 'products';

/** Those of the codes that are not stored as they are written. */
export const unknownCodes = ({ sql, company }: Planning, table: Coded, codes: Iterable<string>) =>
  loadInSteps(codes, async (some) => {
    const stored = await sql
      .selectFrom(table)
      .select('code')
      .where('companyId', '=', company.id)
      .where(isAnyOf(sql, 'code', some))
      .execute();
    const known = new Set(stored.map(({ code }) => code));
    return some.filter((code) => !known.has(code));
  });

/** Finds, for each of these codes, the one stored code that it is another spelling of. */
export const createRespeller = async ({ sql, company }: Planning, table: Coded, codes: string[]) => {
  const wanted = new Set(codes.map(looseCodeOf));
  const spellings = new Map<string, string | undefined>();
  if (wanted.size > 0) {
    await forEachStored<{ code: string }>(
      (last) =>
        sql
          .selectFrom(table)
          .select('code')
          .where('companyId', '=', company.id)
          .where('code', '>', last?.code ?? '')
          .orderBy('code')
          .limit(ROWS_PER_STEP)
          .execute(),
      ({ code }) => {
        const key = looseCodeOf(code);
        if (wanted.has(key)) spellings.set(key, spellings.has(key) ? undefined : code);
      },
    );
  }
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
  const { problems } = planning;
  const all = faultyRows.concat(rows);
  const codes = codesIn(all, 'product');
  const unknown = await unknownCodes(planning, 'products', codes);
  if (unknown.length === 0) return codes;

  for (const code of unknown) codes.delete(code);
  const storedCodeOf = await createRespeller(planning, 'products', unknown);
  for (const row of all.filter(({ product }) => product && !codes.has(product))) {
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
