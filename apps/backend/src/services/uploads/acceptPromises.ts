import type { PromiseUpload } from '@sfr/contract';
import { promiseProblem, toCents } from '@sfr/domain';

import { toFlag } from '../../db/columns';
import { addPromise, reviewPromises, withdrawPromise } from '../payments';

import { defineIntake } from './defineIntake';
import { findCustomers } from './findCustomers';
import { ACCEPTED, rejected, type Verdict } from './verdicts';
import { arrivalColumns, booksWriteNumberAt, markVisitMade } from './visitRecords';

/** A promise never changes, and once withdrawn stays so, in whatever order its copies arrive. */
export const acceptPromises = defineIntake({
  name: 'promises',
  extras: {},
  revised: 'perChange',
  open: async (arrival, promises) => {
    const { sql, scope, writeNumber } = arrival;
    const { customerOf } = await findCustomers(
      sql,
      scope,
      promises.map(({ customerId }) => customerId),
    );

    const take = async (promise: PromiseUpload): Promise<Verdict> => {
      const stored = await sql
        .selectFrom('promises')
        .select('sellerCode')
        .where((eb) => eb.and({ companyId: scope.companyId, id: promise.id }))
        .executeTakeFirst();
      if (stored) {
        if (stored.sellerCode !== scope.sellerCode) return rejected({ code: 'record_of_another_seller' });
        if (promise.withdrawn) await withdrawPromise(sql, { ...scope, writeNumber }, promise.id);
        return ACCEPTED;
      }

      const customer = customerOf(promise.customerId);
      if (!customer) return rejected({ code: 'upload_customer_first' });
      const problem = promiseProblem(promise);
      if (problem) return rejected(problem);

      const columns = arrivalColumns(arrival, promise, customer.id);
      await addPromise(sql, {
        ...columns,
        dueOn: promise.dueOn,
        amountCents: toCents(promise.amount),
        paidCents: 0,
        withdrawn: toFlag(promise.withdrawn),
        booksWriteNumber: await booksWriteNumberAt(arrival, columns.createdAt),
      });
      await markVisitMade(arrival, columns);
      return ACCEPTED;
    };

    const customerIds = promises.flatMap(({ customerId }) => customerOf(customerId)?.id ?? []);
    return { keyOf: ({ id }) => id, take, store: () => reviewPromises(sql, { ...scope, writeNumber }, customerIds) };
  },
});
