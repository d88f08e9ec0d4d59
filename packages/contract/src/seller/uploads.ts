import { CUSTOMER_EDITABLE_FIELDS, LIMITS, ORDER_DECIMALS } from '@sfr/domain';
import { saying } from '@sfr/messages';
import * as z from 'zod';

import {
  amountSchema,
  daySchema,
  idSchema,
  instantSchema,
  latitudeSchema,
  longitudeSchema,
  messageSchema,
  orNull,
  taxRateSchema,
  unitPriceSchema,
} from '../primitives';

import { whichSchema } from './entities';
import { disputeSchema, paymentUploadSchema, promiseUploadSchema } from './payments';

// These check the shape. The backend parses each record apart and then applies the rules, so a bad one fails alone.

/** The length is checked before the items are, so that an endless list is refused at once. */
const listOf = <Item extends z.ZodType>(most: number, item: Item, tooMany?: string) =>
  z.array(z.unknown()).max(most, tooMany).pipe(z.array(item));

const textOrBlank = z
  .string()
  .nullish()
  .transform((text) => text ?? '');

/** A client that raises `revision` with every upload is safe from its own requests arriving late. */
const revisedSchema = z.object({
  installId: idSchema.optional(),
  revision: z.int().nonnegative().optional(),
});

/** Values of some of a customer's fields. */
export const customerValuesSchema = z.record(z.string(), z.union([z.string(), z.number(), z.null()]));

export const customerUploadSchema = revisedSchema.extend({
  id: idSchema,
  serverId: orNull(idSchema),
  /** For an edit, the fields to take; without it, all of them. */
  changed: listOf(LIMITS.codeLength, z.enum(CUSTOMER_EDITABLE_FIELDS)).nullish(),
  /** For each field in `changed`, the value that the seller started from. */
  base: customerValuesSchema.nullish(),
  /** The same in every upload until one is answered, so that the server can tell what it has had already. */
  editId: idSchema.nullish(),
  shopName: z.string().nullish(),
  email: z.string().nullish(),
  taxId: textOrBlank,
  name: textOrBlank,
  contact: textOrBlank,
  phone: textOrBlank,
  address: textOrBlank,
  area: textOrBlank,
  priceListId: orNull(z.string().max(LIMITS.idLength)),
  lat: orNull(z.number()),
  lng: orNull(z.number()),
});

export const orderUploadSchema = revisedSchema.extend({
  id: idSchema,
  number: idSchema,
  customerId: idSchema,
  visitId: orNull(z.string().max(LIMITS.nameLength)),
  createdAt: instantSchema,
  date: daySchema.nullish(),
  taxRate: taxRateSchema.nullish(),
  decimals: z.literal(ORDER_DECIMALS).nullish(),
  note: orNull(z.string().max(LIMITS.noteLength)),
  deliveryDate: orNull(daySchema),
  poNumber: orNull(z.string().max(LIMITS.codeLength)),
  /** A server once accepted it, and it goes up again because the `epoch` changed. */
  resent: z.boolean().optional(),
  subtotal: amountSchema,
  tax: amountSchema,
  total: amountSchema,
  lines: listOf(
    LIMITS.linesPerOrder,
    z.object({
      id: idSchema,
      productId: idSchema,
      qty: z.number(),
      unitPrice: unitPriceSchema,
      discountPct: z.number().default(0),
      taxRate: taxRateSchema.nullish(),
      lineTotal: amountSchema,
    }),
    saying({ code: 'order_too_many_lines', params: { most: LIMITS.linesPerOrder } }),
  ),
});

export const visitUploadSchema = z.object({
  id: z.string().min(1).max(LIMITS.nameLength),
  installId: idSchema,
  revision: z.int().nonnegative(),
  routeId: orNull(z.string().max(LIMITS.nameLength)),
  customerId: idSchema,
  date: daySchema,
  status: z.enum(['pending', 'ordered', 'no_sale']),
  nonSaleReasonId: orNull(idSchema),
  reasonLabel: orNull(z.string().max(LIMITS.nameLength)),
  countsAsVisited: orNull(z.boolean()),
  which: orNull(whichSchema),
  note: orNull(z.string().max(LIMITS.noteLength)),
  visitedAt: orNull(instantSchema),
  lat: orNull(latitudeSchema),
  lng: orNull(longitudeSchema),
  followUpOn: orNull(daySchema),
});

export const pingUploadSchema = z.object({
  id: idSchema,
  lat: latitudeSchema,
  lng: longitudeSchema,
  accuracy: orNull(z.number()),
  at: instantSchema,
});

export const uploadResultSchema = z.object({
  id: z.string(),
  status: z.enum(['accepted', 'rejected']),
  /** In English. `code` and `params` say the same, for the reader to word. */
  reason: orNull(z.string()),
  ...messageSchema.partial().shape,
});

/** `POST /companies/{id}/NAME` takes `{ NAME: [records] }`, and answers `{ results }` with one for each. */
export const UPLOADS = {
  customers: {
    record: customerUploadSchema,
    result: uploadResultSchema.extend({
      serverId: orNull(z.string()),
      /** The stored values that stand in place of the seller's, which wait for the office. */
      standing: customerValuesSchema.optional(),
    }),
    perBatch: LIMITS.customersPerBatch,
  },
  orders: { record: orderUploadSchema, result: uploadResultSchema, perBatch: LIMITS.ordersPerBatch },
  visits: { record: visitUploadSchema, result: uploadResultSchema, perBatch: LIMITS.visitsPerBatch },
  payments: {
    record: paymentUploadSchema,
    /** A payment that is accepted with `flags` has them in `reason` too. */
    result: uploadResultSchema.extend({ flags: z.array(messageSchema).default([]) }),
    perBatch: LIMITS.paymentsPerBatch,
  },
  promises: { record: promiseUploadSchema, result: uploadResultSchema, perBatch: LIMITS.paymentsPerBatch },
  disputes: { record: disputeSchema, result: uploadResultSchema, perBatch: LIMITS.paymentsPerBatch },
};

export const pingsAnswerSchema = z.object({ accepted: z.number() });

export type Revised = z.infer<typeof revisedSchema>;
export type CustomerUpload = z.infer<typeof customerUploadSchema>;
export type OrderUpload = z.infer<typeof orderUploadSchema>;
export type VisitUpload = z.infer<typeof visitUploadSchema>;
export type PingUpload = z.infer<typeof pingUploadSchema>;
export type UploadResult = z.infer<typeof uploadResultSchema>;
export type UploadName = keyof typeof UPLOADS;
export type UploadOf<Name extends UploadName> = z.infer<(typeof UPLOADS)[Name]['record']>;
export type UploadResultOf<Name extends UploadName> = z.infer<(typeof UPLOADS)[Name]['result']>;

export interface UploadAnswer {
  results: UploadResult[];
}
