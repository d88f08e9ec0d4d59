import * as z from 'zod';

import { amountSchema, messageSchema } from '../primitives';

import { formatFindingSchema } from './layouts';

/** What a batch, a selection or a check adds up to. Payments are counted in `orders`, and have no lines or tax. */
export const controlTotalsSchema = z.object({
  orders: z.number(),
  lines: z.number(),
  subtotal: amountSchema,
  tax: amountSchema,
  total: amountSchema,
});

/** A `blocking` item keeps its orders waiting; with a `warning` the target shows something else; a `note` informs. */
export const CHECK_LEVELS = ['blocking', 'warning', 'note'] as const;

const FIX_PLACES = formatFindingSchema.shape.fix.unwrap().shape.place.options;

export const checkItemSchema = z.object({
  kind: z.string(),
  level: z.enum(CHECK_LEVELS),
  /** `why` in English. */
  message: z.string(),
  why: messageSchema,
  /** Where it is put right. `key` is our own code of a customer or product. Without one, see the orders themselves. */
  fix: z.object({ place: z.enum([...FIX_PLACES, 'books', 'entered_payments']), key: z.string() }).nullable(),
  orders: z.number(),
  /** The first few of those orders. */
  documents: z.array(z.number()),
});

export const blockedOrderSchema = z.object({
  document: z.number(),
  number: z.string(),
  /** `whys` in English. */
  reasons: z.array(z.string()),
  whys: z.array(messageSchema),
});

/** What each document that an answer mentions is called: an order's name, or a payment's receipt. */
export const documentNamesSchema = z.record(z.string(), z.string());

export const exportCheckSchema = z.object({
  format: z.string(),
  /** The orders that an export would take now. */
  ready: controlTotalsSchema,
  /** How many customers would go in the customers file. */
  customers: z.number(),
  items: z.array(checkItemSchema),
  /** Only so many items of one kind are listed. */
  itemsLeftOut: z.number(),
  blocked: z.array(blockedOrderSchema),
  /** How much more than our total the target will show, after its own rounding. */
  roundingDifference: z.number(),
});

export type ControlTotals = z.infer<typeof controlTotalsSchema>;
export type CheckItem = z.infer<typeof checkItemSchema>;
export type BlockedOrder = z.infer<typeof blockedOrderSchema>;
export type ExportCheck = z.infer<typeof exportCheckSchema>;
