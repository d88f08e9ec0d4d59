import type { OfficeCompany } from '@sfr/contract';
import type { Product } from '@sfr/domain';

import type { Backend } from '../../backend';
import type { Sql } from '../../db/database';
import { toCustomer, toReason } from '../../db/entities';
import { allowedProductIds, type Catalogue, sellingState } from '../catalogue';
import { companyToday } from '../companies';
import { collectionsForDownload, lastPaymentSequenceOf } from '../payments';
import { portfolioForDownload } from '../receivables/portfolioForDownload';
import { markSynced } from '../sellers';
import { versionOf } from '../versionOf';
import { fixPlans, visitsForDownload } from '../visits';
import { sellerCustomers, type SellerDay } from '../visits';

interface SharedLists {
  products: Product[];
  versions: Record<'products' | 'prices' | 'priceBreaks', string>;
}

const sharedByCatalogue = new WeakMap<Catalogue, SharedLists>();

/** The stock is a list of its own, since it changes with every order and the products hardly ever. */
const sharedListsOf = (catalogue: Catalogue): SharedLists => {
  const known = sharedByCatalogue.get(catalogue);
  if (known) return known;
  const { prices, priceBreaks } = catalogue;
  const products = [...catalogue.products.values()].map((product) => ({ ...product, stock: 0 }));
  const versions = { products: versionOf(products), prices: versionOf(prices), priceBreaks: versionOf(priceBreaks) };
  sharedByCatalogue.set(catalogue, { products, versions });
  return { products, versions };
};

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
  await backend.db.write(companyId, noteDownload, { routine: true });

  return backend.db.read(async (sql) => {
    const { catalogue, ...state } = await sellingState(backend.db, sql, companyId);
    const tally = await state.countStock();
    const { products, versions } = sharedListsOf(catalogue);
    const master = {
      company: { ...withoutHolds(state.company), lastMasterSync: backend.now().toISOString() },
      epoch: state.epoch,
      trackingEnabled: state.company.trackingEnabled,
      lastOrderSequence: await lastSequenceOf(sql, scope),
      lastPaymentSequence: await lastPaymentSequenceOf(sql, companyId, sellerCode),
      priceLists: [...catalogue.priceListIds].map((id) => ({ id, name: id })),
      products,
      stock: [...catalogue.products.values()].map((product) => tally.stockOf(product)),
      prices: catalogue.prices,
      priceBreaks: catalogue.priceBreaks,
      ...(await readSellerLists(sql, company, scope)),
    };
    return { master, versions };
  });
};
