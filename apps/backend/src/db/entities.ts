import type { OfficeCompany } from '@sfr/contract';
import {
  type Cents,
  type Customer,
  fromCents,
  type Invoice,
  type NonSaleReason,
  type Price,
  type Product,
  rateOfPercent,
  type Reduction,
} from '@sfr/domain';

import type { Tables } from './tables';

const amountOrNull = (cents: Cents | null) => (cents === null ? null : fromCents(cents));

export const toCompany = (row: Tables['companies']): OfficeCompany => ({
  id: row.id,
  name: row.name,
  currency: row.currency,
  language: row.language,
  taxRate: row.taxRate,
  decimals: row.decimals,
  showPricesWithTax: row.showPricesWithTax === 1,
  maxDiscountPct: row.maxDiscountPct,
  blockOutOfStock: row.blockOutOfStock === 1,
  collecting: row.collecting === 1,
  defaultPriceListId: row.defaultPriceListId,
  ageingEdges: JSON.parse(row.ageingEdges) as number[],
  unbilledDays: row.unbilledDays,
  holdOverLimit: row.holdOverLimit === 1,
  holdOverdueDays: row.holdOverdueDays,
  holdNewCustomers: row.holdNewCustomers === 1,
  timeZone: row.timeZone,
  trackingEnabled: row.trackingEnabled === 1,
});

export const toCustomer = (row: Tables['customers']): Customer => ({
  id: row.id,
  serverId: row.id,
  code: row.code,
  taxId: row.taxId,
  name: row.name,
  contact: row.contact,
  phone: row.phone,
  address: row.address,
  area: row.area,
  priceListId: row.priceListId,
  creditLimit: amountOrNull(row.creditLimitCents),
  termsDays: row.termsDays,
  taxExempt: row.taxExempt === 1,
  shopName: row.shopName,
  email: row.email,
  status: row.status,
  lat: row.lat,
  lng: row.lng,
  syncState: 'synced',
  updatedAt: row.updatedAt,
});

/** With the imported stock, which does not allow for orders taken since. */
export const toProduct = (
  row: Omit<Tables['products'], 'companyId' | 'stockSeenBatch' | 'stockWriteNumber' | 'stockDay'>,
): Product => ({
  id: row.code,
  code: row.code,
  barcode: row.barcode,
  name: row.name,
  supplierId: row.supplier,
  supplierName: row.supplier,
  packContent: row.packContent,
  unit: row.unit,
  taxRate: rateOfPercent(row.taxPct),
  category: row.category || null,
  caseQty: row.caseQty,
  stock: row.stock,
  active: row.active === 1,
});

export const toPrice = (row: Omit<Tables['prices'], 'companyId'>): Price => ({
  productId: row.productCode,
  priceListId: row.priceListId,
  price: row.price,
});

export const toReason = (row: Tables['reasons']): NonSaleReason => ({
  id: row.code,
  code: row.code,
  label: row.label,
  category: row.category,
  position: row.position,
  requiresNote: row.requiresNote === 1,
  asksFollowUp: row.asksFollowUp === 1,
  asksWhich: row.asksWhich,
  opensTask: row.opensTask,
  countsAsVisited: row.countsAsVisited === 1,
  active: row.active === 1,
});

export const toInvoice = (row: Omit<Tables['invoices'], 'companyId' | 'portfolioId' | 'orderReference'>): Invoice => ({
  id: String(row.line),
  customerId: row.customerId,
  number: row.number,
  kind: row.kind,
  issueDate: row.issueDate,
  dueDate: row.dueDate,
  amount: amountOrNull(row.amountCents),
  balance: fromCents(row.balanceCents),
});

export const toReduction = (row: Omit<Tables['reductions'], 'companyId' | 'portfolioId' | 'line'>): Reduction => ({
  customerId: row.customerId,
  number: row.number,
  dueDate: row.dueDate,
  previousBalance: fromCents(row.previousBalanceCents),
  balance: fromCents(row.balanceCents),
  noticedOn: row.noticedOn,
});
