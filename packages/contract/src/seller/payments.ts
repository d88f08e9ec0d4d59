import {
  type Allocation,
  type AnsweredDispute,
  type Collected,
  DISPUTE_CAUSES,
  type FollowedPromise,
  LIMITS,
  PAYMENT_METHODS,
  PAYMENT_STATES,
  type StatedPayment,
} from '@sfr/domain';
import * as z from 'zod';

import { amountSchema, daySchema, idSchema, instantSchema, orNull } from '../primitives';

const textUpTo = (most: number) =>
  z
    .string()
    .max(most)
    .nullish()
    .transform((text) => text ?? '');

const invoiceReference = {
  invoiceId: textUpTo(LIMITS.idLength),
  number: textUpTo(LIMITS.nameLength),
  dueDate: orNull(daySchema),
};

const madeAtVisit = { id: idSchema, customerId: idSchema, date: daySchema, createdAt: instantSchema };

const allocationSchema = z.object({ ...invoiceReference, amount: amountSchema }) satisfies z.ZodType<Allocation>;

export const paymentSchema = z.object({
  ...madeAtVisit,
  number: idSchema,
  method: z.enum(PAYMENT_METHODS),
  reference: textUpTo(LIMITS.noteLength),
  amount: amountSchema,
  allocations: z.array(z.unknown()).max(LIMITS.allocationsPerPayment).default([]).pipe(z.array(allocationSchema)),
});

export const promiseSchema = z.object({ ...madeAtVisit, dueOn: daySchema, amount: amountSchema });

export const disputeSchema = z.object({
  ...madeAtVisit,
  ...invoiceReference,
  balance: amountSchema,
  cause: z.enum(DISPUTE_CAUSES),
  note: textUpTo(LIMITS.noteLength),
});

export const paymentUploadSchema = paymentSchema.extend({
  /** Sent again with this, the payment is voided. Nothing else of it can change. */
  voidReason: orNull(z.string().trim().min(1).max(LIMITS.noteLength)),
  /** A server once accepted it, and it goes up again because the `epoch` changed. */
  resent: z.boolean().optional(),
});

export const promiseUploadSchema = promiseSchema.extend({ withdrawn: z.boolean().default(false) });

/** They come with every master and portfolio download, under no version: the first release's phones refuse a new one. */
export const collectionSections = {
  collected: z
    .array(
      z.object({
        paymentId: z.string(),
        customerId: z.string(),
        amount: amountSchema,
        allocations: z.array(allocationSchema).default([]),
      }) satisfies z.ZodType<Collected>,
    )
    .default([]),
  /** The seller's own of the last week, and those that bounced lately. */
  payments: z
    .array(
      paymentSchema.extend({
        customerName: z.string(),
        state: z.enum(PAYMENT_STATES),
        stateReason: orNull(z.string()),
      }) satisfies z.ZodType<StatedPayment>,
    )
    .default([]),
  promises: z
    .array(promiseSchema.extend({ sellerCode: z.string(), paid: amountSchema }) satisfies z.ZodType<FollowedPromise>)
    .default([]),
  disputes: z
    .array(disputeSchema.extend({ answer: orNull(z.string()) }) satisfies z.ZodType<AnsweredDispute>)
    .default([]),
};

export type PaymentUpload = z.infer<typeof paymentUploadSchema>;
export type PromiseUpload = z.infer<typeof promiseUploadSchema>;
export type DisputeUpload = z.infer<typeof disputeSchema>;
export type CollectionSections = {
  [Name in keyof typeof collectionSections]: z.infer<(typeof collectionSections)[Name]>;
};
