import type { Backend } from '../../backend';
import { insertRows } from '../../db/insertRows';
import { conflict, forbidden } from '../../errors';
import type { CompanyRef } from '../access';
import { keepingStock } from '../catalogue';

/** Also for an order that has not arrived, so that an upload still on its way cannot bring it back. */
export const withdrawOrder = (
  backend: Backend,
  { id: companyId }: CompanyRef,
  sellerCode: string,
  orderId: string,
): Promise<void> =>
  backend.db.write(companyId, async (sql, writeNumber) => {
    const order = await sql
      .selectFrom('orders')
      .select(['document', 'sellerCode', 'everExported'])
      .where((eb) => eb.and({ companyId, id: orderId }))
      .executeTakeFirst();
    if (order && order.sellerCode !== sellerCode) throw forbidden({ code: 'withdrawal_anothers_order' });
    if (order?.everExported) {
      throw conflict('already_exported', { code: 'withdrawal_exported' });
    }

    const withdrawal = { companyId, sellerCode, orderId, at: backend.now().toISOString() };
    await insertRows(sql, 'withdrawals', [withdrawal], { key: ['companyId', 'sellerCode', 'orderId'] });
    await keepingStock(sql, companyId, order ? [order.document] : [], () =>
      sql
        .updateTable('orders')
        .set({ state: 'withdrawn', stateReason: null, holdReasons: null, writeNumber })
        .where((eb) => eb.and({ companyId, id: orderId }))
        .where('state', 'in', ['waiting', 'held'])
        .execute(),
    );
  });
