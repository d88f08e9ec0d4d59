import type { DisputeUpload } from '@sfr/contract';
import { amountProblem, disputeProblem, toCents } from '@sfr/domain';

import { addDispute } from '../payments';

import { defineIntake } from './defineIntake';
import { findCustomers } from './findCustomers';
import { ACCEPTED, rejected, type Verdict } from './verdicts';
import { arrivalColumns, markVisitMade } from './visitRecords';

/** The invoice is not looked for: it may have left the books since, and the office should hear of it all the same. */
export const acceptDisputes = defineIntake({
  name: 'disputes',
  extras: {},
  revised: 'perChange',
  open: async (arrival, disputes) => {
    const { sql, scope } = arrival;
    const { customerOf } = await findCustomers(
      sql,
      scope,
      disputes.map(({ customerId }) => customerId),
    );

    const take = async (dispute: DisputeUpload): Promise<Verdict> => {
      const stored = await sql
        .selectFrom('disputes')
        .select('sellerCode')
        .where((eb) => eb.and({ companyId: scope.companyId, id: dispute.id }))
        .executeTakeFirst();
      if (stored)
        return stored.sellerCode === scope.sellerCode ? ACCEPTED : rejected({ code: 'record_of_another_seller' });

      const customer = customerOf(dispute.customerId);
      if (!customer) return rejected({ code: 'upload_customer_first' });
      const problem = disputeProblem(dispute) ?? amountProblem(dispute.balance);
      if (problem) return rejected(problem);

      const columns = arrivalColumns(arrival, dispute, customer.id);
      const { invoiceId, number: invoiceNumber, dueDate, balance, cause, note } = dispute;
      await addDispute(sql, {
        ...columns,
        invoiceId,
        invoiceNumber,
        dueDate,
        balanceCents: toCents(balance),
        cause,
        note,
      });
      await markVisitMade(arrival, columns);
      return ACCEPTED;
    };
    return { keyOf: ({ id }) => id, take };
  },
});
