import type { Sql } from '../../db/database';
import { markCustomerUnexported } from '../customers/customerRows';
import type { BatchCustomer } from '../exportCheck/parties';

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
    if (sent) await markCustomerUnexported(sql, { companyId, id }, sent);
  }
  return carried.length;
};
