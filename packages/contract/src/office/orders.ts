import { LIMITS, ORDER_ACTIONS, ORDER_STATES, BILLING_STANDINGS, EXPORT_STANDINGS } from '@sfr/domain';
import * as z from 'zod';

import { amountSchema, daySchema, instantSchema, messageSchema, unitPriceSchema } from '../primitives';

import { endpoint, flagParam, MAX_PAGE_SIZE, pageOf, pageQuery, wholeNumberParam } from './endpoint';
import { checkItemSchema, controlTotalsSchema } from './exportCheck';

export const officeOrderSchema = z.object({
  document: z.number(),
  /** The name that it was exported under, and until then its number with the profile's prefix. */
  documentLabel: z.string(),
  id: z.string(),
  number: z.string(),
  date: daySchema,
  receivedAt: instantSchema,
  sellerCode: z.string(),
  customerCode: z.string(),
  customerName: z.string(),
  currency: z.string(),
  taxRate: z.number(),
  note: z.string().nullable(),
  deliveryDate: daySchema.nullable(),
  poNumber: z.string().nullable(),
  lineCount: z.number(),
  subtotal: amountSchema,
  tax: amountSchema,
  total: amountSchema,
  state: z.enum(ORDER_STATES),
  /** Why it is held or cancelled. */
  stateReason: z.string().nullable(),
  stateWhy: messageSchema.nullable(),
  batch: z.number().nullable(),
  everExported: z.boolean(),
  priceDiffers: z.boolean(),
  /** An imported invoice has named it. */
  invoiced: z.boolean(),
  invoiceNumber: z.string().nullable(),
  /** That invoice's amount, where it is less than the order's total. */
  billedForLess: amountSchema.nullable(),
});

const officeOrderLineSchema = z.object({
  line: z.number(),
  productCode: z.string(),
  productName: z.string(),
  qty: z.number(),
  unitPrice: unitPriceSchema,
  listPrice: unitPriceSchema.nullable(),
  discountPct: z.number(),
  taxRate: z.number(),
  net: amountSchema,
  tax: amountSchema,
});

const orderEventSchema = z.object({
  action: z.enum([...ORDER_ACTIONS, 'receive', 'withdraw', 'export', 'void']),
  at: instantSchema,
  by: z.string(),
  reason: z.string().nullable(),
  why: messageSchema.nullable(),
  batch: z.number().nullable(),
});

/** The customer's account today. `overdue` leaves out what sellers have collected, and `unseenOrders` includes this one. */
const orderCreditSchema = z.object({
  creditLimit: amountSchema.nullable(),
  totalDue: amountSchema,
  collected: amountSchema,
  unseenOrders: amountSchema,
  overdue: amountSchema,
  daysOverdue: z.number(),
  /** Over the limit, overdue, or both. */
  concerns: z.array(messageSchema),
});

export const orderDetailSchema = officeOrderSchema.extend({
  /** Null unless the order is waiting or held. */
  credit: orderCreditSchema.nullable(),
  lines: z.array(officeOrderLineSchema),
  /** Oldest first. */
  events: z.array(orderEventSchema),
  /** What the check before export says about it, while it can still be exported. */
  checkItems: z.array(checkItemSchema),
});

export const orderFilterSchema = z.object({
  search: z.string().max(LIMITS.nameLength).optional(),
  state: z.enum(ORDER_STATES).optional(),
  seller: z.string().max(LIMITS.codeLength).optional(),
  from: daySchema.optional(),
  to: daySchema.optional(),
  batch: wholeNumberParam.optional(),
  /** Only exported orders that no imported invoice has named. */
  uninvoiced: flagParam.optional(),
  /** Only exported orders that stand so with accounting. The `marked` ones are `billed` too. */
  billing: z.enum([...BILLING_STANDINGS, 'marked']).optional(),
});

export const orderActionSchema = z.object({
  action: z.enum(ORDER_ACTIONS),
  documents: z.array(z.int().nonnegative()).min(1).max(MAX_PAGE_SIZE),
  reason: z.string().max(LIMITS.noteLength).optional(),
});

export const reconciliationSchema = z.object({
  received: controlTotalsSchema,
  /** They add up to what was received. */
  states: z.array(controlTotalsSchema.extend({ state: z.enum(ORDER_STATES) })),
  /** The period's part of each batch, and under null the orders marked as billed. They add up to the exported state. */
  batches: z.array(controlTotalsSchema.extend({ batch: z.number().nullable() })),
  /** Exported orders that no imported invoice has named. Null until a portfolio is imported. */
  uninvoiced: controlTotalsSchema.nullable(),
  /** They add up to the exported state. `difference` is how much less than its orders accounting billed. */
  billing: z.array(controlTotalsSchema.extend({ standing: z.enum(BILLING_STANDINGS), difference: amountSchema })),
  /** Orders that the period leaves out because they are dated after today. */
  postdated: controlTotalsSchema,
});

const paymentTotalsSchema = z.object({ payments: z.number(), total: amountSchema });

export const paymentReconciliationSchema = z.object({
  received: paymentTotalsSchema,
  /** They add up to what was received. */
  standings: z.array(paymentTotalsSchema.extend({ standing: z.enum(EXPORT_STANDINGS) })),
  /** The period's part of each batch. They add up to the exported and the reversed. */
  batches: z.array(paymentTotalsSchema.extend({ batch: z.number() })),
  /** Exported payments that no imported portfolio has shown yet. */
  unshown: paymentTotalsSchema,
});

/** `blocked` is a waiting order that the check keeps out of an export in the profile's format. */
const listedOrderSchema = officeOrderSchema.extend({ blocked: z.boolean(), credit: orderCreditSchema.nullable() });

export type ListedOrder = z.infer<typeof listedOrderSchema>;

export const ordersApi = {
  list: endpoint({
    method: 'GET',
    path: '/orders',
    summary:
      'Find orders, newest first; the totals leave out withdrawn and cancelled ones unless that state is asked for',
    access: 'read',
    query: orderFilterSchema.extend(pageQuery),
    answer: pageOf(listedOrderSchema).extend({ totals: controlTotalsSchema }),
  }),
  get: endpoint({
    method: 'GET',
    path: '/orders/:document',
    summary: 'An order with its lines and what has happened to it',
    access: 'read',
    params: z.object({ document: wholeNumberParam }),
    answer: orderDetailSchema,
  }),
  act: endpoint({
    method: 'POST',
    path: '/orders/actions',
    summary:
      'Hold, release, cancel or mark orders as billed, all or none; cancelling needs a reason, which the seller sees',
    access: 'manage',
    body: orderActionSchema,
    answer: z.object({ orders: z.array(officeOrderSchema) }),
  }),
  reconcile: endpoint({
    method: 'GET',
    path: '/reconciliation',
    summary: 'What became of the orders dated in a period, in count and money',
    access: 'read',
    query: orderFilterSchema.pick({ from: true, to: true }),
    answer: reconciliationSchema,
  }),
  reconcilePayments: endpoint({
    method: 'GET',
    path: '/reconciliation/payments',
    summary: 'What became of the payments dated in a period, in count and money',
    access: 'read',
    query: orderFilterSchema.pick({ from: true, to: true }),
    answer: paymentReconciliationSchema,
  }),
};

export type OfficeOrder = z.infer<typeof officeOrderSchema>;
export type OrderCredit = z.infer<typeof orderCreditSchema>;
export type OrderDetail = z.infer<typeof orderDetailSchema>;
export type OrderEvent = z.infer<typeof orderEventSchema>;
export type OrderFilter = z.infer<typeof orderFilterSchema>;
export type OrderActionRequest = z.infer<typeof orderActionSchema>;
export type Reconciliation = z.infer<typeof reconciliationSchema>;
export type PaymentReconciliation = z.infer<typeof paymentReconciliationSchema>;
