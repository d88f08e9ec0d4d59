import { setImmediate as letOthersRun } from 'node:timers/promises';

import type { OfficeCompany } from '@sfr/contract';
import { chunksOf } from '@sfr/domain';

import type { Backend } from '../../backend';
import { toFlag } from '../../db/columns';
import type { Sql } from '../../db/database';
import { insertRows } from '../../db/insertRows';
import { isAnyOf } from '../../db/isAnyOf';
import { companyToday } from '../companies';
import { changedCustomerIds } from '../exportCheck/parties';
import { SUMMED_ORDERS } from '../orders/controlTotals';
import { keptName } from '../profile/keptName';

import type { BatchSettings } from './batchRows';
import { type Lease, newLeaseColumns } from './lease';
import type { ExportPlan } from './planExport';

const ORDERS_PER_STATEMENT = 2_000;

interface Claim {
  companyId: string;
  batch: number;
  writeNumber: number;
}

/** Takes the planned orders that nobody has touched since the check: not withdrawn, held or taken by another export. */
const claimOrders = async (sql: Sql, { companyId, batch, writeNumber }: Claim, plan: ExportPlan) => {
  const changed = await sql
    .selectFrom('orders')
    .select('document')
    .where('companyId', '=', companyId)
    .where('writeNumber', '>', plan.writeNumber)
    .execute();
  const touched = new Set(changed.map((order) => order.document));
  const untouched = plan.documents.filter((document) => !touched.has(document));

  for (const documents of chunksOf(untouched, ORDERS_PER_STATEMENT)) {
    await sql
      .updateTable('orders')
      .set({ state: 'exported', batch, everExported: 1, writeNumber })
      .set({ exportedName: keptName(plan.context.profile.documentPrefix) })
      .where('companyId', '=', companyId)
      .where('state', '=', 'waiting')
      .where(isAnyOf(sql, 'document', documents))
      .execute();
    await letOthersRun();
  }

  // No other write has this number.
  const claimed = sql.selectFrom('orders').where((eb) => eb.and({ companyId, writeNumber }));
  await sql
    .insertInto('batchOrders')
    .columns(['companyId', 'batch', 'document', 'customerId'])
    .expression(claimed.select(['companyId', 'batch', 'document', 'customerId']))
    .execute();
  const totals = await claimed
    .select(SUMMED_ORDERS)
    .select(({ fn }) => [fn.min('date').as('firstDate'), fn.max('date').as('lastDate')])
    .executeTakeFirstOrThrow();
  const customers = await sql
    .selectFrom('batchOrders')
    .select('customerId')
    .distinct()
    .where((eb) => eb.and({ companyId, batch }))
    .execute();
  return { totals, customerIds: new Set(customers.map((order) => order.customerId)) };
};

/** A customer who was edited again since the check stays marked, so that the next batch carries that edit. */
const claimCustomers = async (sql: Sql, claim: Claim, plan: ExportPlan, ordering: ReadonlySet<string>) => {
  const { companyId, batch } = claim;
  const stillChanged = await changedCustomerIds(sql, companyId);
  const carried = new Set(stillChanged.filter((id) => plan.customers.get(id)?.inCustomersFile));
  const rows = [...plan.customers]
    .filter(([id]) => ordering.has(id) || carried.has(id))
    .map(([customerId, customer]) => {
      const kept = carried.has(customerId) ? customer : { ...customer, inCustomersFile: null };
      return { companyId, batch, customerId, customer: JSON.stringify(kept), carried: toFlag(carried.has(customerId)) };
    });
  await insertRows(sql, 'batchCustomers', rows);
  await sql
    .updateTable('customers')
    .set({ awaitsAccounting: 0, unexportedFields: null })
    .where('companyId', '=', companyId)
    .where(isAnyOf(sql, 'id', carried))
    .where('writeNumber', '<=', plan.writeNumber)
    .execute();
};

/**
 * Makes the batch in one transaction, with all that its files are made from, and leases it to the caller. Null when
 * none of the planned orders is left.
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
    const { totals, customerIds } = await claimOrders(sql, claim, plan);
    if (totals.orders === 0) return null;

    await claimCustomers(sql, claim, plan, customerIds);
    await sql.updateTable('companies').set({ lastBatch: claim.batch }).where('id', '=', companyId).execute();
    const lease = newLeaseColumns(backend);
    await sql
      .insertInto('batches')
      .values({
        companyId,
        number: claim.batch,
        day: companyToday(backend, company),
        createdAt: backend.now().toISOString(),
        createdBy: by,
        format: plan.check.format,
        currency: plan.context.company.currency,
        voidedOrders: 0,
        voidedCents: 0,
        ...totals,
        ...frozen,
        ...lease,
      })
      .execute();
    return { companyId, number: claim.batch, leaseId: lease.leaseId };
  });
};
