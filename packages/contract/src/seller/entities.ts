import {
  AMOUNT_DECIMALS,
  type Company,
  type Customer,
  CUSTOMER_STATUSES,
  DEFAULT_AGEING_EDGES,
  DOCUMENT_KINDS,
  type HistoryOrder,
  type Invoice,
  type NonSaleReason,
  ORDER_DECIMALS,
  type Price,
  type PriceBreak,
  type PriceList,
  type Product,
  type Reduction,
  type Route,
  type SellerProduct,
  type UninvoicedOrder,
  type Competitor,
  type FollowUp,
  type Task,
  TASK_KINDS,
  type Which,
  WHICH_KINDS,
  LIMITS,
} from '@sfr/domain';
import { LANGUAGES } from '@sfr/messages';
import * as z from 'zod';

import { amountSchema, daySchema, orNull, taxRateSchema, unitPriceSchema } from '../primitives';

// Fields beyond the spec's data model have defaults, so that a server with only the spec's fields reads too.

export const companySchema = z.object({
  id: z.string(),
  name: z.string(),
  currency: z.string().regex(/^[A-Za-z]{3}$/),
  language: z.enum(LANGUAGES).catch('en'),
  taxRate: taxRateSchema,
  decimals: z.literal(ORDER_DECIMALS).default(AMOUNT_DECIMALS),
  showPricesWithTax: z.boolean().default(false),
  maxDiscountPct: z.number().min(0).max(100),
  blockOutOfStock: z.boolean(),
  collecting: z.boolean().default(false),
  defaultPriceListId: orNull(z.string()),
  ageingEdges: z.array(z.number()).readonly().default(DEFAULT_AGEING_EDGES),
}) satisfies z.ZodType<Company>;

export const customerSchema = z.object({
  id: z.string(),
  serverId: orNull(z.string()),
  code: z.string().default(''),
  taxId: z.string().default(''),
  name: z.string(),
  contact: z.string().default(''),
  phone: z.string().default(''),
  address: z.string().default(''),
  area: z.string().default(''),
  priceListId: orNull(z.string()),
  creditLimit: orNull(amountSchema),
  termsDays: z.number().default(0),
  taxExempt: z.boolean().optional(),
  shopName: z.string().optional(),
  email: z.string().optional(),
  status: z.enum(CUSTOMER_STATUSES).optional(),
  lat: orNull(z.number()),
  lng: orNull(z.number()),
  syncState: z.enum(['synced', 'new', 'edited']).default('synced'),
  updatedAt: z.string(),
}) satisfies z.ZodType<Customer>;

export const productSchema = z.object({
  id: z.string(),
  code: z.string(),
  barcode: orNull(z.string()),
  name: z.string(),
  supplierId: z.string(),
  supplierName: z.string(),
  packContent: z.number(),
  unit: z.string(),
  stock: z.number(),
  active: z.boolean(),
  taxRate: taxRateSchema.nullish(),
  category: z.string().nullish(),
  caseQty: z.int().nonnegative().nullish(),
}) satisfies z.ZodType<Product>;

export const priceListSchema = z.object({ id: z.string(), name: z.string() }) satisfies z.ZodType<PriceList>;

export const priceSchema = z.object({
  productId: z.string(),
  priceListId: z.string(),
  price: unitPriceSchema,
}) satisfies z.ZodType<Price>;

export const priceBreakSchema = priceSchema.extend({ minQty: z.number() }) satisfies z.ZodType<PriceBreak>;

export const sellerProductSchema = z.object({
  sellerCode: z.string(),
  productId: z.string(),
}) satisfies z.ZodType<SellerProduct>;

export const routeSchema = z.object({
  id: z.string(),
  sellerCode: z.string(),
  date: daySchema,
  name: z.string(),
}) satisfies z.ZodType<Route>;

export const whichSchema = z.object({
  kind: z.enum(WHICH_KINDS),
  id: z.string().min(1).max(LIMITS.nameLength),
  label: z.string().max(LIMITS.nameLength),
}) satisfies z.ZodType<Which>;

/** A Visit, except that the spec's has no date of its own: it then takes its route's. */
export const visitSchema = z.object({
  id: z.string(),
  routeId: orNull(z.string()),
  customerId: z.string(),
  date: orNull(daySchema),
  sequence: z.number().default(0),
  status: z.enum(['pending', 'ordered', 'no_sale']),
  nonSaleReasonId: orNull(z.string()),
  reasonLabel: orNull(z.string()),
  countsAsVisited: orNull(z.boolean()),
  which: orNull(whichSchema),
  note: orNull(z.string()),
  visitedAt: orNull(z.string()),
  lat: orNull(z.number()),
  lng: orNull(z.number()),
  followUpOn: orNull(daySchema),
  collectedAt: z.string().nullish(),
  sellerName: z.string().optional(),
});

export const followUpSchema = visitSchema.extend({
  date: daySchema,
  isSellers: z.boolean(),
}) satisfies z.ZodType<FollowUp>;

export const taskSchema = z.object({
  id: z.string(),
  customerId: z.string(),
  date: daySchema,
  reasonLabel: z.string(),
  note: orNull(z.string()),
  answer: orNull(z.string()),
  answeredOn: orNull(daySchema),
}) satisfies z.ZodType<Task>;

/** The stops that a past day ended with. */
export const pastPlanSchema = z.object({ date: daySchema, customerIds: z.array(z.string()) });

export type PastPlan = z.infer<typeof pastPlanSchema>;

export const competitorSchema = z.object({ id: z.string(), name: z.string() }) satisfies z.ZodType<Competitor>;

export const reasonSchema = z.object({
  id: z.string(),
  code: z.string(),
  label: z.string(),
  category: z.string().default(''),
  position: z.number().default(0),
  requiresNote: z.boolean(),
  asksFollowUp: z.boolean().default(false),
  asksWhich: orNull(z.enum(WHICH_KINDS)),
  opensTask: orNull(z.enum(TASK_KINDS)),
  countsAsVisited: z.boolean().default(true),
  active: z.boolean().default(true),
}) satisfies z.ZodType<NonSaleReason>;

export const invoiceSchema = z.object({
  id: z.string(),
  customerId: z.string(),
  number: z.string(),
  kind: z.enum(DOCUMENT_KINDS).default('invoice'),
  issueDate: orNull(daySchema),
  dueDate: orNull(daySchema),
  amount: orNull(amountSchema),
  balance: amountSchema,
}) satisfies z.ZodType<Invoice>;

export const reductionSchema = z.object({
  customerId: z.string(),
  number: z.string(),
  dueDate: orNull(daySchema),
  previousBalance: amountSchema,
  balance: amountSchema,
  noticedOn: daySchema,
}) satisfies z.ZodType<Reduction>;

export const uninvoicedOrderSchema = z.object({
  orderId: z.string(),
  customerId: z.string(),
  total: amountSchema,
}) satisfies z.ZodType<UninvoicedOrder>;

export const historyOrderSchema = z.object({
  id: z.string(),
  customerId: z.string(),
  date: daySchema,
  productId: z.string(),
  qty: z.number(),
  orderId: orNull(z.string()),
  number: orNull(z.string()),
  productName: orNull(z.string()),
  lineTotal: orNull(amountSchema),
  orderTotal: orNull(amountSchema),
}) satisfies z.ZodType<HistoryOrder>;
