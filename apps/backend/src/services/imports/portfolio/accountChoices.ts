import type { AccountChoice } from '@sfr/contract';
import { indexBy } from '@sfr/domain';

import type { Sql } from '../../../db/database';
import { insertRows } from '../../../db/insertRows';
import type { Tables } from '../../../db/tables';
import { invalid } from '../../../errors';
import { nameKeyOf } from '../planning/createCustomerFinder';
import { customersByCode } from '../planning/references';

export type StoredChoice = Tables['portfolioAccounts'];

/** The choices as they are stored. A match must name a customer. */
export const checkedChoices = async (
  sql: Sql,
  companyId: string,
  choices: AccountChoice[],
): Promise<StoredChoice[]> => {
  if (choices.length === 0) return [];
  const customers = await customersByCode(sql, companyId, new Set(choices.map(({ customer }) => customer ?? '')));
  const rows = choices.map(({ account, action, customer = '' }) => {
    if (action === 'match' && !customers.has(customer)) {
      throw invalid({ code: 'account_match_unknown', params: { account, customer } });
    }
    return { companyId, accountKey: nameKeyOf(account), action, customerCode: action === 'match' ? customer : null };
  });
  return [...indexBy(rows, ({ accountKey }) => accountKey).values()];
};

export const saveChoices = (sql: Sql, choices: StoredChoice[]): Promise<void> =>
  insertRows(sql, 'portfolioAccounts', choices, {
    key: ['companyId', 'accountKey'],
    update: ['action', 'customerCode'],
  });

export const storedChoices = (sql: Sql, companyId: string): Promise<StoredChoice[]> =>
  sql.selectFrom('portfolioAccounts').selectAll().where('companyId', '=', companyId).execute();
