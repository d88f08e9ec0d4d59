import type { PortfolioAccount } from '@sfr/contract';
import { indexBy } from '@sfr/domain';

import type { Sql } from '../../../db/database';
import { currentPortfolio } from '../../receivables/portfolios';
import { nameKeyOf } from '../planning/createCustomerFinder';

import { storedChoices } from './accountChoices';

/**
 * The accounts whose debts the current portfolio left aside. One that is ignored since is settled. One that is matched
 * or created says so, and waits for the next import.
 */
export const parkedAccounts = async (sql: Sql, companyId: string): Promise<PortfolioAccount[]> => {
  const parked = (await currentPortfolio(sql, companyId))?.parked;
  if (!parked) return [];
  const choices = indexBy(await storedChoices(sql, companyId), ({ accountKey }) => accountKey);
  return (JSON.parse(parked) as PortfolioAccount[]).flatMap((account) => {
    const choice = choices.get(nameKeyOf(account.account));
    if (!choice) return account;
    const customers = choice.customerCode ? [{ code: choice.customerCode, name: '' }] : [];
    return choice.action === 'ignore' ? [] : { ...account, state: choice.action, customers };
  });
};
