import { type Bill, type BillableOrder, type Day, toCents } from '@sfr/domain';

import { toFlag } from '../../db/columns';
import type { Sql } from '../../db/database';
import { isAnyOf } from '../../db/isAnyOf';
import { keepingStock } from '../catalogue';

interface Billing {
  bills: readonly Bill<BillableOrder & { isPosted: boolean }>[];
  /** The orders that the books of `asOf` have, though no invoice names them. */
  posted: ReadonlySet<number>;
  asOf: Day;
}

export const markBilled = (sql: Sql, companyId: string, { bills, posted, asOf }: Billing, writeNumber: number) =>
  keepingStock(sql, companyId, new Set([...bills.map(({ order }) => order.document), ...posted]), async () => {
    const update = sql.updateTable('orders').where('companyId', '=', companyId);
    for (const { order, invoiceNumber, amount, isShort, bookedOn } of bills) {
      await update
        .set({
          invoicedWriteNumber: writeNumber,
          invoiceNumber,
          billedCents: toCents(amount),
          billedShort: toFlag(isShort),
        })
        .$if(!order.isPosted, (query) => query.set({ bookedOn }))
        .where('document', '=', order.document)
        .execute();
    }
    await update
      .set({ postedWriteNumber: writeNumber, bookedOn: asOf })
      .where(isAnyOf(sql, 'document', posted))
      .execute();
  });

export const undoBilling = async (sql: Sql, companyId: string, writeNumber: number): Promise<void> => {
  const marked = await sql
    .selectFrom('orders')
    .select('document')
    .where('companyId', '=', companyId)
    .where((eb) => eb.or({ invoicedWriteNumber: writeNumber, postedWriteNumber: writeNumber }))
    .execute();
  const documents = marked.map(({ document }) => document);
  const update = sql
    .updateTable('orders')
    .where('companyId', '=', companyId)
    .where(isAnyOf(sql, 'document', documents));
  await keepingStock(sql, companyId, documents, async () => {
    await update
      .set({ invoicedWriteNumber: null, invoiceNumber: null, billedCents: null, billedShort: 0 })
      .where('invoicedWriteNumber', '=', writeNumber)
      .execute();
    await update.set({ postedWriteNumber: null }).where('postedWriteNumber', '=', writeNumber).execute();
  });
};
