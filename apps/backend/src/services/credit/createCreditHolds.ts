import type { OfficeCompany } from '@sfr/contract';
import { addAmounts, type Amount, creditHoldReasons, type Day } from '@sfr/domain';
import type { Message } from '@sfr/messages';

import type { Sql } from '../../db/database';
import type { Tables } from '../../db/tables';

import { loadCreditAccounts } from './loadCreditAccounts';

/** Gives the reasons to hold each arriving order, which uses up credit for those that follow it. */
export const createCreditHolds = async (sql: Sql, company: OfficeCompany, today: Day, customerIds: string[]) => {
  const holdsAny = company.holdOverLimit || company.holdOverdueDays !== null || company.holdNewCustomers;
  const accounts = await loadCreditAccounts(sql, company, today, holdsAny ? customerIds : []);

  return (customer: Pick<Tables['customers'], 'id' | 'awaitsAccounting'>, total: Amount): Message[] => {
    const account = accounts.get(customer.id);
    if (!account) return [];
    account.unseenOrders = addAmounts(account.unseenOrders, total);
    return creditHoldReasons(account, customer.awaitsAccounting === 1, company);
  };
};
