import {
  MASTER_SECTIONS,
  type MasterAnswer,
  type MasterSection,
  type MasterSections,
  type OfficeCompany,
} from '@sfr/contract';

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

type Versions = MasterAnswer['versions'];

const catalogueVersions = new WeakMap<Catalogue, Versions>();

const versionsOfCatalogue = (catalogue: Catalogue): Versions => {
  const versions = catalogueVersions.get(catalogue) ?? {
    products: versionOf([...catalogue.products.values()].map(({ stock, ...product }) => product)),
    prices: versionOf([catalogue.prices, catalogue.priceBreaks]),
  };
  catalogueVersions.set(catalogue, versions);
  return versions;
};

const lastSequenceOf = async (sql: Sql, { companyId, sellerCode }: SellerDay): Promise<number> => {
  const { last } = await sql
    .selectFrom('orders')
    .select(({ fn }) => fn.max<number | null>('sequence').as('last'))
    .where((eb) => eb.and({ companyId, sellerCode }))
    .executeTakeFirstOrThrow();
  return last ?? 0;
};

const readSellerSections = async (sql: Sql, company: OfficeCompany, scope: SellerDay) => {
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
  const { routes, visits, ...withVisits } = await visitsForDownload(sql, company, scope, customerIds);

  return {
    customers: customers.map((row) => ({ ...toCustomer(row), companyId })),
    sellerProducts: allowedIds.map((productId) => ({ sellerCode, productId })),
    routes: routes.map((route) => ({ ...route, companyId })),
    visits,
    withVisits,
    competitors,
    reasons: reasons.map((row) => ({ ...toReason(row), companyId })),
    ...(await portfolioForDownload(sql, companyId, { sellerCode, customerIds, today })),
  };
};

/** Every section, less those that the phone names in `known` as `section.version`. */
export const downloadMaster = async (
  backend: Backend,
  company: OfficeCompany,
  sellerCode: string,
  known: ReadonlySet<string> = new Set(),
): Promise<MasterAnswer> => {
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
    const { portfolioAsOf, withVisits, competitors, ...sellerSections } = await readSellerSections(sql, company, scope);
    const products = [...catalogue.products.values()];
    const sections: MasterSections = {
      ...sellerSections,
      priceLists: [...catalogue.priceListIds].map((id) => ({ id, name: id })),
      products,
      stock: products.map((product) => tally.stockOf(product)),
      prices: catalogue.prices,
    };

    const versions: Versions = {
      ...versionsOfCatalogue(catalogue),
      visits: versionOf([sections.visits, withVisits]),
      reasons: versionOf([sections.reasons, competitors]),
    };
    for (const section of MASTER_SECTIONS) versions[section] ??= versionOf(sections[section]);
    const isKnown = (section: MasterSection) => known.has(`${section}.${versions[section]}`);

    const sent: Partial<MasterSections> = Object.fromEntries(
      MASTER_SECTIONS.filter((section) => !isKnown(section)).map((section) => [section, sections[section]]),
    );
    if (sent.products) {
      sent.products = products.map((product) => ({ ...product, companyId, stock: tally.stockOf(product) }));
      delete sent.stock;
    }

    return {
      company: { ...state.company, lastMasterSync: backend.now().toISOString() },
      epoch: state.epoch,
      trackingEnabled: state.company.trackingEnabled,
      lastOrderSequence: await lastSequenceOf(sql, scope),
      lastPaymentSequence: await lastPaymentSequenceOf(sql, companyId, sellerCode),
      ...(await collectionsForDownload(sql, {
        ...scope,
        customerIds: new Set(sections.customers.map(({ id }) => id)),
      })),
      portfolioAsOf,
      versions,
      ...sent,
      ...(sent.visits && withVisits),
      ...(sent.reasons && { competitors }),
      ...(sent.prices && { priceBreaks: catalogue.priceBreaks }),
    };
  });
};
