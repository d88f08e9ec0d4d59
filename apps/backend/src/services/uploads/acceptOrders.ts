import { orderUploadSchema, type UploadResult } from '@sfr/contract';

import type { Backend } from '../../backend';
import type { Sql } from '../../db/database';
import { isAnyOf } from '../../db/isAnyOf';
import type { CompanyRef } from '../access';
import { markSynced } from '../sellers';

import { createOrderIntake } from './createOrderIntake';
import { loadEarlierAnswers } from './loadEarlierAnswers';
import { idOfRecord, parseRecords, readableRecords, resultOf } from './parseRecords';

const WITHDRAWN = 'This order was deleted. Take it again as a new order';
const ANOTHER_SELLERS = "This order's id belongs to another seller's order. Take it again as a new order";

/** The answer for each of these ids that is settled already: null for an order that we hold, or why it is refused. */
const settledAnswers = async (sql: Sql, companyId: string, sellerCode: string, ids: string[]) => {
  const held = await sql
    .selectFrom('orders')
    .select(['id', 'sellerCode'])
    .where('companyId', '=', companyId)
    .where(isAnyOf(sql, 'id', ids))
    .execute();
  const withdrawn = await sql
    .selectFrom('withdrawals')
    .select('orderId')
    .where((eb) => eb.and({ companyId, sellerCode }))
    .where(isAnyOf(sql, 'orderId', ids))
    .execute();

  const answers = new Map<string, string | null>();
  for (const order of held) answers.set(order.id, order.sellerCode === sellerCode ? null : ANOTHER_SELLERS);
  for (const { orderId } of withdrawn) answers.set(orderId, WITHDRAWN);
  return answers;
};

/** The UUID is looked up before any check, so a repeated upload is accepted whatever has changed since. */
export const acceptOrders = async (
  backend: Backend,
  { id: companyId }: CompanyRef,
  sellerCode: string,
  records: readonly unknown[],
): Promise<UploadResult[]> => {
  const parsed = parseRecords(records, orderUploadSchema);

  const takeAll = async (sql: Sql, writeNumber: number) => {
    const ids = records.map(idOfRecord);
    const settled = await settledAnswers(sql, companyId, sellerCode, ids);
    const refusals = await loadEarlierAnswers(sql, { companyId, sellerCode, kind: 'order' }, ids);
    const orders = readableRecords(parsed);
    const intake = await createOrderIntake(backend, sql, { companyId, sellerCode, writeNumber, orders });

    const results = parsed.map((entry) => {
      const { id } = 'record' in entry ? entry.record : entry;
      const answer = settled.get(id);
      if (answer !== undefined) return resultOf(id, answer);
      if (!('record' in entry)) return entry;

      // The seller may be correcting a refused order, so no copy that is still on its way can be let in.
      const earlierRefusal = refusals.answerTo(id, entry.record);
      if (earlierRefusal) return resultOf(id, earlierRefusal);

      const reason = intake.take(entry.record);
      if (reason === null) settled.set(id, null);
      else refusals.add(id, entry.record, reason);
      return resultOf(id, reason);
    });

    await intake.store();
    await refusals.store();
    await markSynced(sql, companyId, sellerCode, backend.now());
    return { results, intake };
  };

  const { results, intake } = await backend.db.write(companyId, takeAll, { routine: true });
  intake.afterCommit();
  return results;
};
