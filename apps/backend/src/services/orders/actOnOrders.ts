import { type OfficeCompany, type OfficeOrder, type OrderActionRequest, orderActionSchema } from '@sfr/contract';
import { canApplyAction, indexBy, type OrderAction, stateAfterAction } from '@sfr/domain';

import type { Backend } from '../../backend';
import { insertRows } from '../../db/insertRows';
import { isAnyOf } from '../../db/isAnyOf';
import { conflict, invalid, notFound } from '../../errors';
import { parseInput } from '../../parseInput';
import { keptName } from '../profile/keptName';
import { getProfile } from '../profile/profile';

import { readOfficeOrders } from './officeOrders';

const DONE: Record<OrderAction, string> = {
  hold: 'held',
  release: 'released',
  cancel: 'cancelled',
  billed: 'marked as billed',
};

const refusalFor = (order: OfficeOrder, action: OrderAction) => {
  const name = `Order ${order.documentLabel}`;
  if (action === 'billed' && !order.everExported) {
    return conflict('wrong_state', `${name} was never exported, so accounting cannot have it`);
  }
  if (order.batch !== null) {
    return conflict(
      'already_exported',
      `${name} is in batch ${order.batch}. Void it there before it is ${DONE[action]}`,
    );
  }
  if (order.state === DONE[action]) return conflict('wrong_state', `${name} is already ${order.state}`);
  return conflict('wrong_state', `${name} is ${order.state}, so it cannot be ${DONE[action]}`);
};

/** Acts on all of the orders, or none. */
export const actOnOrders = async (backend: Backend, company: OfficeCompany, input: OrderActionRequest, by: string) => {
  const { action, ...request } = parseInput(orderActionSchema, input);
  const documents = [...new Set(request.documents)];
  const reason = request.reason?.trim() || null;
  if (action === 'cancel' && reason === null) throw invalid('Give the reason for cancelling: the seller sees it');

  return backend.db.write(company.id, async (sql, writeNumber): Promise<OfficeOrder[]> => {
    const orders = indexBy(await readOfficeOrders(sql, company.id, documents), (order) => order.document);
    for (const document of documents) {
      const order = orders.get(document);
      if (!order) throw notFound(`There is no order with the document number ${document}`);
      if (!canApplyAction(action, order)) throw refusalFor(order, action);
    }

    const { documentPrefix } = await getProfile(sql, company.id);
    await sql
      .updateTable('orders')
      .set({
        state: stateAfterAction(action),
        stateReason: action === 'release' ? null : reason,
        holdReasons: null,
        writeNumber,
      })
      .$if(action === 'billed', (update) => update.set({ exportedName: keptName(documentPrefix) }))
      // With no batch to go by, the next imports of stock and balances are taken to allow for it.
      .$if(action === 'billed', (update) =>
        update.set((eb) => ({ invoicedWriteNumber: eb.fn.coalesce('invoicedWriteNumber', eb.val(writeNumber)) })),
      )
      .where('companyId', '=', company.id)
      .where(isAnyOf(sql, 'document', documents))
      .execute();
    const event = { companyId: company.id, writeNumber, action, at: backend.now().toISOString(), by, reason };
    await insertRows(
      sql,
      'orderEvents',
      documents.map((document) => ({ ...event, document })),
    );
    return readOfficeOrders(sql, company.id, documents);
  });
};
