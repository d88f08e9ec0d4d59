import type { Sql } from '../../db/database';
import { type BatchCustomer, unexportedFieldsOf } from '../exportCheck/parties';

import type { BatchRow } from './batchRows';

/** Marks the customers of a voided customers file again, so that the next batch carries them. Answers how many. */
export const handBackCustomers = async (sql: Sql, { companyId, number }: BatchRow): Promise<number> => {
  const carried = await sql
    .updateTable('batchCustomers')
    .set({ carried: 0 })
    .where((eb) => eb.and({ companyId, batch: number, carried: 1 }))
    .returning(['customerId', 'customer'])
    .execute();

  for (const { customerId: id, customer } of carried) {
    const { inCustomersFile: sent }: BatchCustomer = JSON.parse(customer);
    const current = await sql
      .selectFrom('customers')
      .select(['unexportedFields', 'awaitsAccounting'])
      .where((eb) => eb.and({ companyId, id }))
      .executeTakeFirst();
    // One that was merged away since has nothing left to tell accounting.
    if (!current || !sent) continue;
    const fields = [...new Set([...sent.changed, ...unexportedFieldsOf(current)])];
    await sql
      .updateTable('customers')
      .set({
        awaitsAccounting: sent.change === 'new' ? 1 : current.awaitsAccounting,
        unexportedFields: fields.length > 0 ? JSON.stringify(fields) : null,
      })
      .where((eb) => eb.and({ companyId, id }))
      .execute();
  }
  return carried.length;
};
