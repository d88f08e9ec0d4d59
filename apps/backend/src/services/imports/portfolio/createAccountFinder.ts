import { randomUUID } from 'node:crypto';

import type { PortfolioAccount } from '@sfr/contract';
import { indexBy, LIMITS } from '@sfr/domain';

import { withBranch } from '../kinds/giveCodes';
import { bareTaxIdOf, createCustomerFinder, nameKeyOf, type Naming } from '../planning/createCustomerFinder';
import type { Planning } from '../types';

import { type StoredChoice, storedChoices } from './accountChoices';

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

/**
 * Finds the customer behind a report's account: by code, by the office's earlier match, then by tax ID or name. An
 * account that was ignored counts again once a customer answers to it, so that no debt stays hidden.
 */
export const createAccountFinder = async ({ sql, company, options }: Planning, chosenNow: StoredChoice[]) => {
  const { withCode, coded, candidatesFor } = await createCustomerFinder(sql, company.id);
  const choices = indexBy([...(await storedChoices(sql, company.id)), ...chosenNow], ({ accountKey }) => accountKey);
  const created = new Map<string, AccountCustomer & { tax_id: string; branch: string }>();
  const createdCodes = new Set<string>();

  /** A new customer keeps what accounting calls it, so that the next import finds it. */
  const createFor = (account: string, { customer: name, tax_id, branch }: Naming): AccountCustomer => {
    const existing = created.get(nameKeyOf(account));
    if (existing) return existing;
    const id = randomUUID();
    const wanted = tax_id ? withBranch(bareTaxIdOf(tax_id).toUpperCase(), branch) : account;
    const code = wanted.length > LIMITS.codeLength || withCode(wanted) || createdCodes.has(wanted) ? id : wanted;
    const customer = { id, code, name, tax_id: tax_id ?? '', branch: branch ?? '' };
    created.set(nameKeyOf(account), customer);
    createdCodes.add(code);
    return customer;
  };

  const place = (account: string, naming: Naming): Placement => {
    const sure = coded(naming);
    if (sure) return { state: 'found', customers: [sure] };

    const choice = choices.get(nameKeyOf(account));
    const matched = choice?.action === 'match' ? withCode(choice.customerCode ?? '') : undefined;
    if (matched) return { state: 'match', customers: [matched] };

    const candidates = candidatesFor(naming);
    if (candidates.length === 1) return { state: 'found', customers: candidates };
    if (choice?.action === 'ignore') return { state: 'ignore', customers: [] };
    if (choice?.action === 'create') {
      const madeBefore = withCode(account);
      return madeBefore
        ? { state: 'found', customers: [madeBefore] }
        : { state: 'create', customers: [createFor(account, naming)] };
    }
    // An ambiguous account is some customer's debt, which parking would hide from its seller.
    if (candidates.length > 1) return { state: 'ambiguous', customers: candidates };
    return { state: options.parkUnknown ? 'parked' : 'unknown', customers: [] };
  };

  return { place, created };
};
