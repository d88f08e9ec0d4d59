import type { ImportKind, OfficeCompany } from '@sfr/contract';
import { type RawBuilder, sql as fragment } from 'kysely';

import type { Sql } from '../../../db/database';

// Stored data under the names of its import columns: what imports compare with, tables show and downloads write.

const amountOf = (cents: string) => fragment<number | null>`${fragment.ref(cents)} / 100.0`;

export const selectCustomers = (sql: Sql, company: OfficeCompany) =>
  sql
    .selectFrom('customers')
    .select(['code', 'name', 'taxId as tax_id', 'contact', 'phone', 'address', 'area', 'priceListId as price_list'])
    .select(['shopName as shop_name', 'email', 'status', 'branch'])
    .select(amountOf('creditLimitCents').as('credit_limit'))
    .select([
      'termsDays as terms_days',
      'taxExempt as tax_exempt',
      'sellerCode as seller',
      'lat',
      'lng',
      'createdBy as created_by',
    ])
    .where('companyId', '=', company.id);

export const selectProducts = (sql: Sql, company: OfficeCompany) =>
  sql
    .selectFrom('products')
    .leftJoin('prices', (join) =>
      join
        .onRef('prices.companyId', '=', 'products.companyId')
        .onRef('prices.productCode', '=', 'products.code')
        .on('prices.priceListId', '=', company.defaultPriceListId),
    )
    .select(['code', 'name', 'barcode', 'supplier', 'packContent as pack_content', 'unit', 'stock', 'price', 'active'])
    .select(['taxPct as tax_pct', 'category', 'caseQty as case_qty'])
    .select('stockSeenBatch as seen_batch')
    .where('products.companyId', '=', company.id);

/** The ordinary prices, which have no `min_qty`, with the breaks among them. */
export const selectPrices = (sql: Sql, company: OfficeCompany) => {
  const pricesFrom = (table: 'prices' | 'priceBreaks', minQty: RawBuilder<number>) =>
    sql
      .selectFrom(table)
      .select(['productCode', 'priceListId', 'price', minQty.as('fromQty')])
      .where('companyId', '=', company.id);
  const all = pricesFrom('prices', fragment`1`).unionAll(pricesFrom('priceBreaks', fragment.ref('minQty')));
  return sql
    .selectFrom(all.as('prices'))
    .select(['productCode as product', 'priceListId as price_list', 'price', 'fromQty'])
    .select(fragment<number | null>`nullif("fromQty", 1)`.as('min_qty'));
};

export const selectStock = (sql: Sql, company: OfficeCompany) =>
  sql
    .selectFrom('products')
    .select(['code as product', 'stock', 'stockSeenBatch as seen_batch'])
    .where('companyId', '=', company.id);

export const selectAllowed = (sql: Sql, company: OfficeCompany) =>
  sql
    .selectFrom('allowedProducts')
    .select(['sellerCode as seller', 'productCode as product'])
    .where('companyId', '=', company.id);

export const selectRoutes = (sql: Sql, company: OfficeCompany) =>
  sql
    .selectFrom('routeStops as stops')
    .innerJoin('customers', (join) =>
      join.onRef('customers.companyId', '=', 'stops.companyId').onRef('customers.id', '=', 'stops.customerId'),
    )
    .select(['stops.sellerCode as seller', 'code as customer', 'sequence', 'routeName as name', 'slot', 'customerId'])
    .select(['everyWeeks as every_weeks', 'week', 'isExtra as extra'])
    .select(fragment<string | null>`case when length(slot) > 1 then slot end`.as('date'))
    .select(fragment<number | null>`case when length(slot) = 1 then cast(slot as integer) end`.as('weekday'))
    .where('stops.companyId', '=', company.id);

export const selectReasons = (sql: Sql, company: OfficeCompany) =>
  sql
    .selectFrom('reasons')
    .select(['code', 'label', 'category', 'position', 'requiresNote as requires_note'])
    .select(['asksFollowUp as asks_follow_up', 'asksWhich as asks_which', 'opensTask as opens_task'])
    .select(['countsAsVisited as visited', 'active'])
    .where('companyId', '=', company.id);

export const selectPortfolio = (sql: Sql, company: OfficeCompany) =>
  sql
    .selectFrom('companies')
    .innerJoin('portfolios', (join) =>
      join.onRef('portfolios.companyId', '=', 'companies.id').onRef('portfolios.id', '=', 'companies.portfolioId'),
    )
    .innerJoin('invoices', (join) =>
      join.onRef('invoices.companyId', '=', 'companies.id').onRef('invoices.portfolioId', '=', 'portfolios.id'),
    )
    .innerJoin('customers', (join) =>
      join.onRef('customers.companyId', '=', 'companies.id').onRef('customers.id', '=', 'invoices.customerId'),
    )
    .select(['code as customer', 'number', 'issueDate as issue_date', 'dueDate as due_date', 'kind'])
    .select([amountOf('balanceCents').$notNull().as('balance'), amountOf('amountCents').as('amount')])
    .select(['orderReference as order', 'asOf as as_of', 'line', 'customerId'])
    .where('companies.id', '=', company.id);

export const selectHistory = (sql: Sql, company: OfficeCompany) =>
  sql
    .selectFrom('historyLines as lines')
    .innerJoin('customers', (join) =>
      join.onRef('customers.companyId', '=', 'lines.companyId').onRef('customers.id', '=', 'lines.customerId'),
    )
    .select(['orderNumber as order', 'code as customer', 'date', 'productCode as product', 'qty'])
    .select(['unitPrice as unit_price', 'discountPct as discount_pct', 'line', 'customerId'])
    .where('lines.companyId', '=', company.id);

export const selectSellers = (sql: Sql, company: OfficeCompany) =>
  sql.selectFrom('companySellers').select(['code', 'name']).where('companyId', '=', company.id);

export const selectAccountingCodes = (sql: Sql, company: OfficeCompany) =>
  sql
    .selectFrom('accountingNames as names')
    .leftJoin('customers', (join) =>
      join
        .onRef('customers.companyId', '=', 'names.companyId')
        .onRef('customers.id', '=', 'names.id')
        .on('kind', '=', 'customer'),
    )
    .select([
      'kind',
      'names.id',
      'customers.code as customer',
      'names.code as accounting_code',
      'names.name as accounting_name',
    ])
    .select(fragment<string | null>`case when kind = 'product' then names.id end`.as('product'))
    .where('names.companyId', '=', company.id)
    .where('kind', 'in', ['customer', 'product']);

export const RECORD_SOURCES = {
  customers: { select: selectCustomers, orderBy: ['code'] },
  products: { select: selectProducts, orderBy: ['code'] },
  prices: { select: selectPrices, orderBy: ['product', 'price_list', 'fromQty'] },
  stock: { select: selectStock, orderBy: ['product'] },
  allowed: { select: selectAllowed, orderBy: ['seller', 'product'] },
  routes: { select: selectRoutes, orderBy: ['seller', 'slot', 'sequence', 'customer'] },
  reasons: { select: selectReasons, orderBy: ['position', 'code'] },
  portfolio: { select: selectPortfolio, orderBy: ['line'] },
  history: { select: selectHistory, orderBy: ['order', 'line'] },
  sellers: { select: selectSellers, orderBy: ['code'] },
  accounting_codes: { select: selectAccountingCodes, orderBy: ['kind', 'customer', 'product'] },
} satisfies Record<ImportKind, object>;

export type RecordOf<Select extends (...args: never[]) => { execute: () => Promise<unknown[]> }> = Awaited<
  ReturnType<ReturnType<Select>['execute']>
>[number];
