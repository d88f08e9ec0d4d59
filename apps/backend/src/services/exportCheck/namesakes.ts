import type { AccountingNameKind } from '@sfr/contract';
import { foldText, groupBy, taxIdKey } from '@sfr/domain';
import { type FrozenOrder, type FormatFacts } from '@sfr/exchange';
import { type Message } from '@sfr/messages';

import type { Sql } from '../../db/database';
import { isAnyOf } from '../../db/isAnyOf';

import type { Finding } from './Finding';

/** By our own code, a finding for each record that the target could not tell from another. */
export type Namesakes = Record<AccountingNameKind | 'sharedCodes', ReadonlyMap<string, Finding>>;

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

const customerNamesakes = async (sql: Sql, companyId: string, format: Message) => {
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
      const why = {
        code: 'customers_share_name',
        params: { code: customer.code, other: other.code, name: customer.name, format },
      } as const;
      const fix = { place: 'customer', key: customer.code } as const;
      findings.set(customer.code, { kind: 'same_name', level: areBranches ? 'warning' : 'blocking', why, fix });
    }
  }
  return findings;
};

const productNamesakes = async (sql: Sql, companyId: string, format: Message) => {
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
        const why = { code: 'products_share_name', params: { code, name, format } } as const;
        return [code, { kind: 'same_name', level: 'warning', why, fix: { place: 'product', key: code } }];
      }),
  );
};

/** Branches may share one on purpose, so it is only a note. */
const customersSharingACode = async (sql: Sql, companyId: string) => {
  const given = await sql
    .selectFrom('accountingNames as names')
    .innerJoin('customers', (join) =>
      join.onRef('customers.companyId', '=', 'names.companyId').onRef('customers.id', '=', 'names.id'),
    )
    .select(['customers.code', 'names.code as shared'])
    .where((eb) => eb.and({ 'names.companyId': companyId, 'names.kind': 'customer' }))
    .where('names.code', '<>', '')
    .execute();
  const recoded = new Set(given.map(({ code }) => code));
  const owners = await sql
    .selectFrom('customers')
    .select(['code', 'code as shared'])
    .where('companyId', '=', companyId)
    .where(
      isAnyOf(
        sql,
        'code',
        given.map(({ shared }) => shared),
      ),
    )
    .execute();

  const findings = new Map<string, Finding>();
  const customers = [...owners.filter(({ code }) => !recoded.has(code)), ...given];
  for (const [shared, group] of groupBy(customers, (customer) => customer.shared)) {
    for (const { code } of group) {
      const other = group.find((rival) => rival.code !== code)?.code;
      if (other === undefined) continue;
      const why = { code: 'customers_share_code', params: { code, other, shared } } as const;
      findings.set(code, { kind: 'same_code', level: 'note', why, fix: { place: 'customer', key: code } });
    }
  }
  return findings;
};

/** Looks through all of the company's records, since the other one may have ordered last month. */
export const loadNamesakes = async (sql: Sql, companyId: string, format: FormatFacts): Promise<Namesakes> => ({
  customer: format.matchesByName?.customer ? await customerNamesakes(sql, companyId, format.label) : NONE,
  product: format.matchesByName?.product ? await productNamesakes(sql, companyId, format.label) : NONE,
  sharedCodes: await customersSharingACode(sql, companyId),
});

export const namesakeFindings = ({ customer, lines }: FrozenOrder, namesakes: Namesakes): Finding[] =>
  [
    namesakes.customer.get(customer.ownCode),
    ...lines.map(({ productCode }) => namesakes.product.get(productCode)),
  ].filter((finding) => finding !== undefined);
