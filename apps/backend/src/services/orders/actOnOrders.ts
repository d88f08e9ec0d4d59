import { type OfficeCompany, type OfficeOrder, type OrderActionRequest, orderActionSchema } from '@sfr/contract';
import { canApplyAction, indexBy, type OrderAction, stateAfterAction } from '@sfr/domain';

import type { Backend } from '../../backend';
import { insertRows } from '../../db/insertRows';
import { isAnyOf } from '../../db/isAnyOf';
import { conflict, invalid, notFound } from '../../errors';
import { parseInput } from '../../parseInput';
import { keepingStock } from '../catalogue';
import { getProfile } from '../profile/profile';

import { keptName } from './keptName';
import { readOfficeOrders } from './officeOrders';

const BEING = {
  waiting: 'being_waiting',
  held: 'being_held',
  exported: 'being_exported',
  withdrawn: 'being_withdrawn',
  cancelled: 'being_cancelled',
} as const;

const DONE = { hold: BEING.held, release: 'being_released', cancel: BEING.cancelled, billed: 'being_billed' } as const;

const refusalFor = ({ documentLabel: name, batch, ...order }: OfficeOrder, action: OrderAction) => {
  const [state, done] = [{ code: BEING[order.state] }, { code: DONE[action] }];
  if (action === 'billed' && !order.everExported) {
    return conflict('wrong_state', { code: 'order_never_exported', params: { name } });
  }
  if (batch !== null) return conflict('already_exported', { code: 'order_in_batch', params: { name, batch, done } });
  if (state.code === done.code) return conflict('wrong_state', { code: 'order_already_so', params: { name, state } });
  return conflict('wrong_state', { code: 'order_in_other_state', params: { name, state, done } });
};

/** Acts on all of the orders, or none. */
export const actOnOrders = async (backend: Backend, company: OfficeCompany, input: OrderActionRequest, by: string) => {
  const { action, ...request } = parseInput(orderActionSchema, input);
  const documents = [...new Set(request.documents)];
  const reason = request.reason?.trim() || null;
  if (action === 'cancel' && reason === null) throw invalid({ code: 'cancel_needs_reason' });

  return backend.db.write(company.id, async (sql, writeNumber): Promise<OfficeOrder[]> => {
    const orders = indexBy(await readOfficeOrders(sql, company.id, documents), (order) => order.document);
    for (const document of documents) {
      const order = orders.get(document);
      if (!order) throw notFound({ code: 'no_such_order', params: { document } });
      if (!canApplyAction(action, order)) throw refusalFor(order, action);
    }

    const { documentPrefix } = await getProfile(sql, company.id);
    const update = sql
      .updateTable('orders')
      .set({
        state: stateAfterAction(action),
        stateReason: action === 'release' ? null : reason,
        holdReasons: null,
        writeNumber,
      })
      .$if(action === 'billed', (query) => query.set({ exportedName: keptName(documentPrefix) }))
      // With no batch to go by, the next imports of stock and balances are taken to allow for it.
      .$if(action === 'billed', (query) =>
        query.set((eb) => ({ invoicedWriteNumber: eb.fn.coalesce('invoicedWriteNumber', eb.val(writeNumber)) })),
      )
      .where('companyId', '=', company.id)
      .where(isAnyOf(sql, 'document', documents));
    await keepingStock(sql, company.id, documents, () => update.execute());
    const event = { companyId: company.id, writeNumber, action, at: backend.now().toISOString(), by, reason };
    await insertRows(
      sql,
      'orderEvents',
      documents.map((document) => ({ ...event, document })),
    );
    return readOfficeOrders(sql, company.id, documents);
  });
};
