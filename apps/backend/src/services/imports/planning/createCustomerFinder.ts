import { foldText, groupBy, indexBy, taxIdKey } from '@sfr/domain';

import type { Sql } from '../../../db/database';

export interface KnownCustomer {
  id: string;
  code: string;
  name: string;
  shopName: string;
  taxId: string;
  branch: string;
}

/** What a row says about who its customer is. */
export interface Naming {
  customer: string;
  tax_id?: string | null;
  branch?: string | null;
}

/** "007 - Café Peña" and "Café Peña (007)". */
const CODE_AND_NAME = [/^(?<code>\S+)\s+(?:[-–:]\s+)?(?<name>.+)$/, /^(?<name>.+) \((?<code>[^()]+)\)$/];
const CHECK_DIGIT = /(?<=^[\d. ]{6,})-\s?[\dk]$/i;

/** Names are the same whatever their case, accents and punctuation. */
export const nameKeyOf = (name: string): string =>
  foldText(name)
    .replace(/[.,'’"]/g, '')
    .replace(/\s+/g, ' ')
    .trim();

/** Spreadsheets change a code's letter case, and drop the zeros before a number. */
export const looseCodeOf = (code: string): string => code.toLowerCase().replace(/^0+(?=\d+$)/, '');

/** The main shop is branch 0, or has none. */
export const branchKeyOf = (branch: string | null | undefined): string =>
  nameKeyOf(branch ?? '').replace(/^0+|^(principal|main)$/, '');

/** A tax ID without its dots or its check digit, which files give or leave out as they please. */
export const bareTaxIdOf = (taxId: string): string => taxIdKey(taxId.replace(CHECK_DIGIT, ''));

const once = <Value>(make: () => Value) => {
  let value: Value | undefined;
  return () => (value ??= make());
};

const inBranch = (customers: KnownCustomer[], branch: Naming['branch']): KnownCustomer[] =>
  typeof branch === 'string' && customers.some((customer) => customer.branch !== '')
    ? customers.filter((customer) => branchKeyOf(customer.branch) === branchKeyOf(branch))
    : customers;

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

/** Finds the customers that a file can mean by what it writes. Only a code is sure; the rest may fit several. */
export const createCustomerFinder = async (sql: Sql, companyId: string) => {
  const customers: KnownCustomer[] = await sql
    .selectFrom('customers')
    .select(['id', 'code', 'name', 'shopName', 'taxId', 'branch'])
    .where('companyId', '=', companyId)
    .orderBy('code')
    .execute();
  const earlier = await customersByEarlierCode(sql, companyId);
  const byCode = indexBy(customers, ({ code }) => code);
  const indexed = (keyOf: (customer: KnownCustomer) => string) => {
    const index = once(() => groupBy(customers, keyOf));
    return (key: string) => (key === '' ? [] : (index().get(key) ?? []));
  };
  const byLooseCode = indexed(({ code }) => looseCodeOf(code));
  const byTaxId = indexed(({ taxId }) => looseCodeOf(taxIdKey(taxId)));
  const byBareTaxId = indexed(({ taxId }) => looseCodeOf(bareTaxIdOf(taxId)));
  const byName = indexed(({ name }) => nameKeyOf(name));
  const byShopName = indexed(({ shopName }) => nameKeyOf(shopName));

  const withCode = (code: string) => byCode.get(code) ?? byCode.get(earlier.get(code)?.code ?? '');

  const withTaxId = (taxId: string): KnownCustomer[] => {
    const sameBare = byBareTaxId(looseCodeOf(bareTaxIdOf(taxId)));
    const mayBeSame = sameBare.filter((customer) => !(CHECK_DIGIT.test(taxId) && CHECK_DIGIT.test(customer.taxId)));
    return [...new Set([...byTaxId(looseCodeOf(taxIdKey(taxId))), ...mayBeSame])];
  };

  const withName = (name: string): KnownCustomer[] => {
    const named = byName(nameKeyOf(name));
    return named.length > 0 ? named : byShopName(nameKeyOf(name));
  };

  const withText = (text: string): KnownCustomer[] => {
    const withBoth = CODE_AND_NAME.flatMap((pattern) => {
      const { code = '', name = '' } = pattern.exec(text)?.groups ?? {};
      const coded = [withCode(code) ?? withTaxId(code)].flat();
      return coded.filter((customer) => nameKeyOf(customer.name) === nameKeyOf(name));
    });
    const found = [...new Set([...withTaxId(text), ...withName(text), ...withBoth, ...byLooseCode(looseCodeOf(text))])];
    // "Acme:Back bar" is a job or a site of Acme's.
    return found.length === 0 && text.includes(':') ? withText(text.slice(0, text.indexOf(':')).trim()) : found;
  };

  /** The customer with this very code, or its sister in the branch named. A tax ID is no code, however alike they look. */
  const coded = ({ customer, tax_id: taxId, branch }: Naming): KnownCustomer | undefined => {
    const found = customer === taxId ? undefined : withCode(customer);
    if (!found || inBranch([found], branch).length > 0) return found;
    const sisters = inBranch(withTaxId(found.taxId), branch);
    return sisters.length === 1 ? sisters[0] : undefined;
  };

  /** A tax ID is tried before a name, which then only tells its branches apart. */
  const candidatesFor = ({ customer, tax_id: taxId, branch }: Naming): KnownCustomer[] => {
    const ofTaxId = taxId ? withTaxId(taxId) : [];
    if (ofTaxId.length === 0) {
      // A namesake with another tax ID is another business.
      return inBranch(
        withText(customer).filter((other) => !taxId || other.taxId === '' || customer === taxId),
        branch,
      );
    }
    const inItsBranch = inBranch(ofTaxId, branch);
    const named = inItsBranch.filter(({ name, shopName }) =>
      [name, shopName].map(nameKeyOf).includes(nameKeyOf(customer)),
    );
    return named.length > 0 ? named : inItsBranch;
  };

  return { withCode, withTaxId, withName, coded, candidatesFor };
};
