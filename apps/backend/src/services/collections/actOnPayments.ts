import type { OfficeCompany, OfficePayment, PaymentActionRequest } from '@sfr/contract';
import { paymentStateAfter } from '@sfr/domain';

import type { Backend } from '../../backend';
import { isAnyOf } from '../../db/isAnyOf';
import { conflict, invalid, notFound } from '../../errors';
import { companyToday } from '../companies';
import { changePayments, reviewPromises, takeBackShown } from '../payments';

import { toOfficePayments } from './listPayments';

/** Acts on all of the payments, or none. */
export const actOnPayments = async (
  backend: Backend,
  company: OfficeCompany,
  { action, documents, reason }: PaymentActionRequest,
  by: string,
): Promise<OfficePayment[]> => {
  if (action === 'bounced' && !reason) throw invalid({ code: 'enter_reason' });
  const companyId = company.id;

  return backend.db.write(companyId, async (sql, writeNumber) => {
    const isMeant = isAnyOf(sql, 'document', documents);
    const read = () =>
      sql
        .selectFrom('payments')
        .selectAll()
        .where('companyId', '=', companyId)
        .where(isMeant)
        .orderBy('document')
        .execute();
    const rows = await read();
    const payments = await toOfficePayments(sql, companyId, rows);
    for (const document of documents) {
      const payment = payments.find((candidate) => candidate.document === document);
      if (!payment) throw notFound({ code: 'no_such_payment_document', params: { document: String(document) } });
      if (!payment.actions.includes(action)) {
        throw conflict('wrong_state', {
          code: 'payment_action_refused',
          params: { number: payment.number, state: payment.state },
        });
      }
    }

    const marked = { stateAt: backend.now().toISOString(), stateBy: by, stateReason: reason || null };
    await changePayments(sql, { companyId, writeNumber }, documents, {
      state: paymentStateAfter(action),
      ...marked,
      ...(action === 'release' && { held: 0 }),
    });
    if (action === 'release') await takeBackShown(sql, companyId, documents);
    const write = { companyId, today: companyToday(backend, company), writeNumber };
    await reviewPromises(
      sql,
      write,
      rows.map(({ customerId }) => customerId),
    );
    return toOfficePayments(sql, companyId, await read());
  });
};
