import type { OfficeCompany } from '@sfr/contract';

import type { Backend } from '../../backend';
import type { Sql } from '../../db/database';
import { toCompany, toCustomer, toReason } from '../../db/entities';
import { allowedProductIds, loadStock, sharedCatalogue } from '../catalogue';
import { companyToday } from '../companies';
import { collectionsForDownload, lastPaymentSequenceOf } from '../payments';
import { portfolioForDownload } from '../receivables/portfolioForDownload';
import { markSynced } from '../sellers';
import { fixPlans, visitsForDownload } from '../visits';
import { sellerCustomers, type SellerDay } from '../visits';

const lastSequenceOf = async (sql: Sql, { companyId, sellerCode }: SellerDay): Promise<number> => {
  const { last } = await sql
    .selectFrom('orders')
    .select(({ fn }) => fn.max<number | null>('sequence').as('last'))
    .where((eb) => eb.and({ companyId, sellerCode }))
    .executeTakeFirstOrThrow();
  return last ?? 0;
};

const readSellerLists = async (sql: Sql, company: OfficeCompany, scope: SellerDay) => {
  const { companyId, sellerCode, today } = scope;
  const customers = await sellerCustomers(sql, scope).selectAll().orderBy('code').execute();
  const customerIds = new Set(customers.map((customer) => customer.id));
  const reasons = await sql
    .selectFrom('reasons')
    .selectAll()
    .where('companyId', '=', companyId)
    .orderBy('position')
    .orderBy('code')
    .execute();
  const allowedIds = await allowedProductIds(sql, companyId, sellerCode);
  const competitors = await sql
    .selectFrom('competitors')
    .select(['id', 'name'])
    .where((eb) => eb.and({ companyId, active: 1 }))
    .orderBy('name')
    .execute();
  const { routes, ...visitLists } = await visitsForDownload(sql, company, scope, customerIds);

  return {
    customers: customers.map((row) => ({ ...toCustomer(row), companyId })),
    sellerProducts: allowedIds.map((productId) => ({ sellerCode, productId })),
    routes: routes.map((route) => ({ ...route, companyId })),
    ...visitLists,
    competitors,
    reasons: reasons.map((row) => ({ ...toReason(row), companyId })),
    ...(await portfolioForDownload(sql, companyId, { sellerCode, customerIds, today })),
    ...(await collectionsForDownload(sql, { ...scope, customerIds })),
  };
};

/** Holds are the office's business, and change nothing on the phone. */
const withoutHolds = ({ holdOverLimit, holdOverdueDays, holdNewCustomers, ...company }: OfficeCompany) => company;

/** All of a seller's master data, with the versions of the lists that every seller shares. */
export const readMaster = async (backend: Backend, company: OfficeCompany, sellerCode: string) => {
  const companyId = company.id;
  const scope = { companyId, sellerCode, today: companyToday(backend, company) };
  const noteDownload = async (sql: Sql, writeNumber: number) => {
    await fixPlans(sql, { ...scope, writeNumber });
    await markSynced(sql, companyId, sellerCode, backend.now());
  };
  await backend.db.write(companyId, noteDownload);

  return backend.db.read(async (sql) => {
    const stored = await sql.selectFrom('companies').selectAll().where('id', '=', companyId).executeTakeFirstOrThrow();
    const { listsWithPrices, versions, ...catalogue } = await sharedCatalogue(backend.db, sql, companyId);
    const master = {
      company: { ...withoutHolds(toCompany(stored)), lastMasterSync: backend.now().toISOString() },
      epoch: stored.epoch,
      trackingEnabled: stored.trackingEnabled === 1,
      lastOrderSequence: await lastSequenceOf(sql, scope),
      lastPaymentSequence: await lastPaymentSequenceOf(sql, companyId, sellerCode),
      priceLists: [...new Set([stored.defaultPriceListId, ...listsWithPrices])].map((id) => ({ id, name: id })),
      ...catalogue,
      // A list of its own, since it changes with every order and the products hardly ever.
      stock: [...(await loadStock(sql, companyId)).values()],
      ...(await readSellerLists(sql, company, scope)),
    };
    return { master, versions };
  });
};
