import { LIMITS, ORDER_STATES } from '@sfr/domain';
import { saying } from '@sfr/messages';
import * as z from 'zod';

import { amountSchema, daySchema, instantSchema, messageSchema, unitPriceSchema } from '../primitives';
import { customerSchema, visitSchema } from '../seller/entities';

import { endpoint, MAX_PAGE_SIZE, wholeNumberParam } from './endpoint';

const feedQuery = z.object({
  cursor: z
    .string()
    .max(2 * LIMITS.nameLength)
    .regex(/^(\w+:)?\d{1,15}(\..+)?$/s, saying({ code: 'bad_cursor' }))
    .default('0'),
  limit: wholeNumberParam.min(1).max(MAX_PAGE_SIZE).default(200),
});

/** Each record comes as it stands now, and again whenever it changes. An answer with no rows is the end for now. */
const feedOf = <Row extends z.ZodType>(row: Row) => z.object({ rows: z.array(row), cursor: z.string() });

const feedOrderSchema = z.object({
  id: z.string(),
  document: z.number(),
  number: z.string(),
  state: z.enum(ORDER_STATES),
  stateReason: z.string().nullable(),
  stateWhy: messageSchema.nullable(),
  batch: z.number().nullable(),
  sellerCode: z.string(),
  customerId: z.string(),
  customerCode: z.string(),
  customerName: z.string(),
  date: daySchema,
  createdAt: instantSchema,
  receivedAt: instantSchema,
  currency: z.string(),
  taxRate: z.number(),
  note: z.string().nullable(),
  deliveryDate: daySchema.nullable(),
  poNumber: z.string().nullable(),
  subtotal: amountSchema,
  tax: amountSchema,
  total: amountSchema,
  lines: z.array(
    z.object({
      productCode: z.string(),
      productName: z.string(),
      qty: z.number(),
      unitPrice: unitPriceSchema,
      discountPct: z.number(),
      taxRate: z.number(),
      net: amountSchema,
      tax: amountSchema,
    }),
  ),
});

const feedCustomerSchema = customerSchema.extend({
  sellerCode: z.string().nullable(),
  /** The code of the seller who created it on a phone. */
  createdBy: z.string().nullable(),
  /** The ids of customers that were merged into this one. */
  formerIds: z.array(z.string()),
});

const positionsSchema = z.object({
  type: z.literal('FeatureCollection'),
  features: z.array(
    z.object({
      type: z.literal('Feature'),
      geometry: z.discriminatedUnion('type', [
        z.object({ type: z.literal('Point'), coordinates: z.array(z.number()) }),
        z.object({ type: z.literal('LineString'), coordinates: z.array(z.array(z.number())) }),
      ]),
      properties: z.object({
        sellerCode: z.string(),
        sellerName: z.string(),
        /** Of the latest position. */
        at: instantSchema,
        accuracy: z.number().nullable(),
        /** For a track, one for each coordinate. */
        times: z.array(instantSchema).optional(),
      }),
    }),
  ),
});

const feedEndpoint = <Row extends z.ZodType>(subject: string, row: Row) =>
  endpoint({
    method: 'GET',
    path: `/feeds/${subject}`,
    summary: `The ${subject} that changed after a cursor, for viewing`,
    access: 'read',
    query: feedQuery,
    answer: feedOf(row),
  });

export const feedsApi = {
  orders: feedEndpoint('orders', feedOrderSchema),
  visits: feedEndpoint('visits', visitSchema.extend({ sellerCode: z.string() })),
  customers: feedEndpoint('customers', feedCustomerSchema),
  positions: endpoint({
    method: 'GET',
    path: '/positions',
    summary: "Each seller's latest position, as GeoJSON",
    access: 'read',
    answer: positionsSchema,
  }),
  tracks: endpoint({
    method: 'GET',
    path: '/tracks',
    summary: "Each seller's track on a day of the company (today by default), as GeoJSON",
    access: 'read',
    query: z.object({ day: daySchema.optional(), seller: z.string().max(LIMITS.codeLength).optional() }),
    answer: positionsSchema,
  }),
};

export type FeedQuery = z.infer<typeof feedQuery>;
export type FeedOrder = z.infer<typeof feedOrderSchema>;
export type FeedCustomer = z.infer<typeof feedCustomerSchema>;
export type Positions = z.infer<typeof positionsSchema>;
