import { setImmediate as letOthersRun } from 'node:timers/promises';

import type { OfficeCompany } from '@sfr/contract';
import { chunksOf, type Day } from '@sfr/domain';

import type { Backend } from '../../backend';
import { toFlag } from '../../db/columns';
import type { Sql } from '../../db/database';
import { insertRows } from '../../db/insertRows';
import { companyToday, setLastNumber } from '../companies';
import { markCustomersExported } from '../customers/customerRows';
import { changedCustomerIds } from '../exportCheck/parties';

import type { BatchSettings } from './batchRows';
import { type BatchWrite, CONTENTS, selectWritten, sumWritten } from './contents';
import { type Lease, newLeaseColumns } from './lease';
import type { ExportPlan } from './planExport';

const DOCUMENTS_PER_STATEMENT = 2_000;

/** Takes the planned documents that nobody has touched since the check: not withdrawn, held or taken by another export. */
const claimDocuments = async (sql: Sql, claim: BatchWrite, plan: ExportPlan) => {
  const { companyId, batch, writeNumber } = claim;
  const contents = CONTENTS[plan.kind];
  const changed = await sql
    .selectFrom(contents.table)
    .select('document')
    .where('companyId', '=', companyId)
    .where('writeNumber', '>', plan.writeNumber)
    .execute();
  const touched = new Set(changed.map(({ document }) => document));
  const untouched = plan.documents.filter((document) => !touched.has(document));

  for (const documents of chunksOf(untouched, DOCUMENTS_PER_STATEMENT)) {
    await contents.claim(sql, claim, documents, plan.context);
    await letOthersRun();
  }

  const claimed = selectWritten(sql, plan.kind, companyId, writeNumber);
  // eslint-disable-next-line no-restricted-syntax -- batchOrders or batchPayments, both this room's
  await sql
    .insertInto(contents.taken)
    .columns(['companyId', 'batch', 'document', 'customerId'])
    .expression(claimed.select(['companyId', 'batch', 'document', 'customerId']))
    .execute();
  const dates = await claimed
    .select(({ fn }) => [fn.min<Day | null>('date').as('firstDate'), fn.max<Day | null>('date').as('lastDate')])
    .executeTakeFirstOrThrow();
  const customers = await sql
    .selectFrom(contents.taken)
    .select('customerId')
    .distinct()
    .where((eb) => eb.and({ companyId, batch }))
    .execute();
  const totals = await sumWritten(sql, plan.kind, companyId, writeNumber);
  return { totals, ...dates, customerIds: new Set(customers.map(({ customerId }) => customerId)) };
};

/** Answers how many customers the batch carries. */
const claimCustomers = async (sql: Sql, claim: BatchWrite, plan: ExportPlan, ordering: ReadonlySet<string>) => {
  const { companyId, batch } = claim;
  const stillChanged = new Set(plan.carriedIds.length > 0 ? await changedCustomerIds(sql, companyId) : []);
  const carried = new Set(plan.carriedIds.filter((id) => stillChanged.has(id)));
  const rows = [...plan.customers]
    .filter(([id]) => ordering.has(id) || carried.has(id))
    .map(([customerId, customer]) => {
      const kept = carried.has(customerId) ? customer : { ...customer, inCustomersFile: null };
      return { companyId, batch, customerId, customer: JSON.stringify(kept), carried: toFlag(carried.has(customerId)) };
    });
  await insertRows(sql, 'batchCustomers', rows);
  await markCustomersExported(sql, companyId, carried, plan.writeNumber);
  return carried.size;
};

/**
 * Makes the batch in one transaction, with all that its files are made from, and leases it to the caller. Null when
 * nothing that was planned is left.
 */
export const claimBatch = (backend: Backend, company: OfficeCompany, plan: ExportPlan, by: string) => {
  const settings: BatchSettings = { ...plan.context, products: [...plan.products] };
  const frozen = {
    settings: JSON.stringify(settings),
    checkItems: JSON.stringify(plan.check.items.filter((item) => item.level !== 'blocking')),
  };

  return backend.db.write(company.id, async (sql, writeNumber): Promise<Lease | null> => {
    const companyId = company.id;
    const { lastBatch } = await sql
      .selectFrom('companies')
      .select('lastBatch')
      .where('id', '=', companyId)
      .executeTakeFirstOrThrow();
    const claim = { companyId, batch: lastBatch + 1, writeNumber };
    const { totals, firstDate, lastDate, customerIds } = await claimDocuments(sql, claim, plan);
    const carried = await claimCustomers(sql, claim, plan, customerIds);
    if (totals.orders + carried === 0) return null;

    const day = companyToday(backend, company);
    await setLastNumber(sql, companyId, 'lastBatch', claim.batch);
    const lease = newLeaseColumns(backend);
    await sql
      .insertInto('batches')
      .values({
        companyId,
        number: claim.batch,
        kind: plan.kind,
        day,
        firstDate: firstDate ?? day,
        lastDate: lastDate ?? day,
        createdAt: backend.now().toISOString(),
        createdBy: by,
        format: plan.check.format,
        currency: plan.context.company.currency,
        voidedOrders: 0,
        voidedCents: 0,
        voided: 0,
        ...totals,
        ...frozen,
        ...lease,
      })
      .execute();
    return { companyId, number: claim.batch, leaseId: lease.leaseId };
  });
};
