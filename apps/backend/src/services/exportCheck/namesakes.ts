import type { AccountingNameKind } from '@sfr/contract';
import { foldText, groupBy, taxIdKey } from '@sfr/domain';
import type { FrozenOrder, OrderFormat } from '@sfr/exchange';

import type { Sql } from '../../db/database';

import type { Finding } from './Finding';

/** By our own code, a finding for each record that the target could not tell from another. */
export type Namesakes = Record<AccountingNameKind, ReadonlyMap<string, Finding>>;

const NONE: ReadonlyMap<string, Finding> = new Map();

/** Whoever has an accounting name was given it on purpose, even one that another record has. */
const withAccountingName = (sql: Sql, companyId: string, kind: AccountingNameKind) =>
  sql
    .selectFrom('accountingNames')
    .select('id')
    .where((eb) => eb.and({ companyId, kind }))
    .where('name', '<>', '');

const groupsSharingAName = <Named extends { name: string }>(records: Named[]): Named[][] =>
  [...groupBy(records, ({ name }) => foldText(name).replace(/\s+/g, ' ')).values()].filter(({ length }) => length > 1);

const customerNamesakes = async (sql: Sql, companyId: string, target: string) => {
  const customers = await sql
    .selectFrom('customers')
    .select(['code', 'name', 'taxId', 'createdBy'])
    .where('companyId', '=', companyId)
    .where('id', 'not in', withAccountingName(sql, companyId, 'customer'))
    .orderBy('code')
    .execute();

  const findings = new Map<string, Finding>();
  for (const group of groupsSharingAName(customers)) {
    const taxIds = new Set(group.map(({ taxId }) => taxIdKey(taxId)));
    const areBranches = taxIds.size === 1 && !taxIds.has('');
    const fromAccounting = group.filter(({ createdBy }) => createdBy === null);

    for (const customer of group) {
      // The name belongs to the customer that came from accounting, whatever sellers have added since.
      const rivals = customer.createdBy === null ? fromAccounting : group;
      const other = rivals.find((rival) => rival !== customer);
      if (!other) continue;
      const message =
        `Customers ${customer.code} and ${other.code} are both called "${customer.name}", so ${target} would bill ` +
        `them as one. Give ${customer.code} the name that it has in accounting`;
      const fix = { place: 'customer', key: customer.code } as const;
      findings.set(customer.code, { kind: 'same_name', level: areBranches ? 'warning' : 'blocking', message, fix });
    }
  }
  return findings;
};

const productNamesakes = async (sql: Sql, companyId: string, target: string) => {
  const products = await sql
    .selectFrom('products')
    .select(['code', 'name'])
    .where('companyId', '=', companyId)
    .where('active', '=', 1)
    .where('code', 'not in', withAccountingName(sql, companyId, 'product'))
    .execute();

  return new Map(
    groupsSharingAName(products)
      .flat()
      .map(({ code, name }): [string, Finding] => {
        const message =
          `Product ${code} is not the only one called "${name}", so ${target} would take them for one item. ` +
          'Give it the name that it has in accounting';
        return [code, { kind: 'same_name', level: 'warning', message, fix: { place: 'product', key: code } }];
      }),
  );
};

/** Looks through all of the company's records, since the other one may have ordered last month. */
export const loadNamesakes = async (sql: Sql, companyId: string, format: OrderFormat): Promise<Namesakes> => ({
  customer: format.matchesByName?.customer ? await customerNamesakes(sql, companyId, format.label) : NONE,
  product: format.matchesByName?.product ? await productNamesakes(sql, companyId, format.label) : NONE,
});

export const namesakeFindings = ({ customer, lines }: FrozenOrder, namesakes: Namesakes): Finding[] =>
  [namesakes.customer.get(customer.ownCode), ...lines.map(({ ownCode }) => namesakes.product.get(ownCode))].filter(
    (finding) => finding !== undefined,
  );
