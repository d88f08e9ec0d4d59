import type { OfficeCompany } from '@sfr/contract';
import { creditConcernsOf, type Day } from '@sfr/domain';

import type { Sql } from '../../db/database';
import { loadCreditAccounts } from '../credit/loadCreditAccounts';

import type { Finding } from './Finding';
import type { Parties } from './parties';

/** A warning for each of these customers who is over the limit or overdue, by id. */
export const loadCreditFindings = async (sql: Sql, company: OfficeCompany, today: Day, { customers }: Parties) => {
  const findings = new Map<string, Finding>();
  for (const [id, account] of await loadCreditAccounts(sql, company, today, customers.keys())) {
    const concerns = creditConcernsOf(account);
    if (concerns.length === 0) continue;
    const params = { name: customers.get(id)?.inOrders.name ?? '', totalDue: account.totalDue, concerns };
    findings.set(id, { kind: 'credit', level: 'warning', why: { code: 'credit_of_customer', params }, fix: null });
  }
  return findings;
};
