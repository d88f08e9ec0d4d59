import { createHash } from 'node:crypto';

import type { Sql } from '../../db/database';
import { spell } from '../access';

/** Sage takes account references of eight characters at most. */
const CODE_LENGTH = 8;
const PREFIX = 'N';

const isTaken = async (sql: Sql, companyId: string, code: string): Promise<boolean> => {
  const holdersIn = (table: 'customers' | 'customerAliases') =>
    sql.selectFrom(table).select('code').where('companyId', '=', companyId).where('code', '=', code);
  return (await holdersIn('customers').unionAll(holdersIn('customerAliases')).execute()).length > 0;
};

/**
 * The code follows from the customer's id, not from a counter. So it stays clear of the series that accounting numbers its
 * own customers in, and a customer uploaded again after a restore gets the code that accounting already has.
 */
export const newCustomerCode = async (sql: Sql, companyId: string, customerId: string): Promise<string> => {
  for (let attempt = 0; ; attempt += 1) {
    const hash = createHash('sha256').update(`${customerId} ${attempt}`).digest();
    const code = (PREFIX + spell(hash)).slice(0, CODE_LENGTH);
    if (!(await isTaken(sql, companyId, code))) return code;
  }
};
