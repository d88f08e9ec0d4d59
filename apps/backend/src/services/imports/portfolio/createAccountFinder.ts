import { randomUUID } from 'node:crypto';

import type { PortfolioAccount } from '@sfr/contract';
import { groupBy, indexBy, LIMITS, taxIdKey } from '@sfr/domain';

import { customersByEarlierCode } from '../planning/references';
import type { Planning } from '../types';

import { accountKeyOf, type StoredChoice, storedChoices } from './accountChoices';

export interface AccountCustomer {
  id: string;
  code: string;
  name: string;
}

/** `found` is an account that simply names one customer. */
export interface Placement {
  state: PortfolioAccount['state'] | 'found';
  customers: AccountCustomer[];
}

/** "007 - Café Peña" and "Café Peña (007)". */
const CODE_AND_NAME = [/^(?<code>\S+)\s+(?:[-–:]\s+)?(?<name>.+)$/, /^(?<name>.+) \((?<code>[^()]+)\)$/];

const once = <Value>(make: () => Value) => {
  let value: Value | undefined;
  return () => (value ??= make());
};

/**
 * Finds the customer behind a report's account: by code, by the office's earlier match, then by tax ID or name. An
 * account that was ignored counts again once a customer answers to it, so that no debt stays hidden.
 */
export const createAccountFinder = async ({ sql, company }: Planning, chosenNow: StoredChoice[]) => {
  const customers = await sql
    .selectFrom('customers')
    .select(['id', 'code', 'name', 'taxId'])
    .where('companyId', '=', company.id)
    .orderBy('code')
    .execute();
  const byCode = indexBy(customers, ({ code }) => code);
  const earlier = await customersByEarlierCode(sql, company.id);
  const withCode = (code: string) => byCode.get(code) ?? byCode.get(earlier.get(code)?.code ?? '');
  const byTaxId = once(() => groupBy(customers, ({ taxId }) => taxIdKey(taxId)));
  const byName = once(() => groupBy(customers, ({ name }) => accountKeyOf(name)));
  const byLooseCode = once(() => groupBy(customers, ({ code }) => code.toLowerCase()));

  const choices = indexBy([...(await storedChoices(sql, company.id)), ...chosenNow], ({ accountKey }) => accountKey);
  const created = new Map<string, AccountCustomer>();

  const candidatesFor = (account: string): AccountCustomer[] => {
    const withBoth = CODE_AND_NAME.flatMap((pattern) => {
      const { code = '', name = '' } = pattern.exec(account)?.groups ?? {};
      const customer = withCode(code);
      return customer && accountKeyOf(customer.name) === accountKeyOf(name) ? [customer] : [];
    });
    const withTaxId = taxIdKey(account) === '' ? [] : (byTaxId().get(taxIdKey(account)) ?? []);
    const withName = byName().get(accountKeyOf(account)) ?? [];
    return [...new Set([...withTaxId, ...withName, ...withBoth, ...(byLooseCode().get(account.toLowerCase()) ?? [])])];
  };

  /** A new customer's code is the account as accounting writes it, so the next import finds it. */
  const createFor = (account: string): AccountCustomer => {
    const existing = created.get(accountKeyOf(account));
    if (existing) return existing;
    const id = randomUUID();
    const customer = { id, code: account.length <= LIMITS.codeLength ? account : id, name: account };
    created.set(accountKeyOf(account), customer);
    return customer;
  };

  const place = (account: string): Placement => {
    const coded = withCode(account);
    if (coded) return { state: 'found', customers: [coded] };

    const choice = choices.get(accountKeyOf(account));
    const matched = choice?.action === 'match' ? withCode(choice.customerCode ?? '') : undefined;
    if (matched) return { state: 'match', customers: [matched] };

    const candidates = candidatesFor(account);
    if (candidates.length === 1) return { state: 'found', customers: candidates };
    if (choice?.action === 'ignore') return { state: 'ignore', customers: [] };
    if (choice?.action === 'create') return { state: 'create', customers: [createFor(account)] };
    return { state: candidates.length === 0 ? 'unknown' : 'ambiguous', customers: candidates };
  };

  return { place, created };
};
