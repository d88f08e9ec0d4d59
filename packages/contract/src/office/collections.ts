import {
  DISPUTE_CAUSES,
  EXPORT_STANDINGS,
  LIMITS,
  PAYMENT_ACTIONS,
  PAYMENT_METHODS,
  PAYMENT_STATES,
  PROMISE_STATUSES,
} from '@sfr/domain';
import { saying } from '@sfr/messages';
import * as z from 'zod';

import { amountSchema, daySchema, idSchema, instantSchema, messageSchema } from '../primitives';

import { editSchemaOf } from './edits';
import { endpoint, flagParam, MAX_PAGE_SIZE, pageOf, pageQuery, wholeNumberParam } from './endpoint';

const methodSchema = z.enum(PAYMENT_METHODS);
const sellerCodeSchema = z.string().max(LIMITS.codeLength);
const noteSchema = z.string().trim().max(LIMITS.noteLength);

const fromSeller = {
  id: z.string(),
  date: daySchema,
  sellerCode: z.string(),
  customerCode: z.string(),
  customerName: z.string(),
};

/** `late` ones have not been shown by the books after a week. `flagged` ones are still unshown, or lately voided. */
export const PAYMENT_VIEWS = ['unshown', 'late', 'flagged', 'held', 'entered', 'bounced', 'voided'] as const;

export const PAYMENT_STANDINGS = [...EXPORT_STANDINGS, 'unshown'] as const;

const paymentFilterSchema = z.object({
  from: daySchema.optional(),
  to: daySchema.optional(),
  seller: sellerCodeSchema.optional(),
  method: methodSchema.optional(),
  show: z.enum(PAYMENT_VIEWS).optional(),
  batch: wholeNumberParam.optional(),
  /** One document number. */
  payment: wholeNumberParam.optional(),
  /** A row of the reconciliation; `unshown` is exported, and not yet in the books. */
  standing: z.enum(PAYMENT_STANDINGS).optional(),
});

const officePaymentSchema = z.object({
  ...fromSeller,
  document: z.number(),
  /** The receipt's. */
  number: z.string(),
  createdAt: instantSchema,
  method: methodSchema,
  reference: z.string(),
  amount: amountSchema,
  allocations: z.array(z.object({ number: z.string(), amount: amountSchema })),
  onAccount: amountSchema,
  /** `posted` also when an import has shown it. */
  state: z.enum(PAYMENT_STATES),
  /** Who voided it or marked it, and why. */
  marked: z.object({ at: instantSchema, by: z.string(), reason: z.string().nullable() }).nullable(),
  flags: z.array(messageSchema),
  /** Kept out of exports, since it may have gone out before a restore. */
  held: z.boolean(),
  batch: z.number().nullable(),
  /** What the office can do with it now. */
  actions: z.array(z.enum(PAYMENT_ACTIONS)),
});

const paymentActionSchema = z.object({
  action: z.enum(PAYMENT_ACTIONS),
  documents: z.array(z.int().nonnegative()).min(1).max(MAX_PAGE_SIZE),
  reason: noteSchema.optional(),
});

const countedSchema = z.object({
  method: methodSchema,
  collected: amountSchema,
  handedOver: amountSchema,
  /** Below zero when money is missing. */
  difference: amountSchema,
});

const handoverSchema = z.object({
  at: instantSchema,
  by: z.string(),
  note: z.string(),
  /** Against what had been collected at that moment. */
  methods: z.array(countedSchema),
});

const collectionDaySchema = z.object({
  date: daySchema,
  sellerCode: z.string(),
  sellerName: z.string(),
  count: z.number(),
  /** A cheque that later bounced was still to be handed over, so only voided payments are left out. */
  collected: amountSchema,
  byMethod: z.record(methodSchema, amountSchema),
  voided: z.number(),
  /** These two go by the last handover, and are null until there is one. */
  handedOver: amountSchema.nullable(),
  differences: z.array(countedSchema).nullable(),
  /** Oldest first. None is ever changed. */
  handovers: z.array(handoverSchema),
});

const handoverRequestSchema = z.object({
  date: daySchema,
  sellerCode: sellerCodeSchema,
  /** All that the seller has handed over for that day, earlier handovers included. A method that is left out is 0. */
  amounts: z.partialRecord(methodSchema, z.number().min(0).max(LIMITS.amount).multipleOf(0.01).pipe(amountSchema)),
  note: noteSchema.default(''),
  /** How many handovers of that day the cashier saw. With any other number, this one is refused. */
  earlier: z.int().nonnegative().default(0),
});

const officePromiseSchema = z.object({
  ...fromSeller,
  phone: z.string(),
  dueOn: daySchema,
  amount: amountSchema,
  paid: amountSchema,
  status: z.enum(PROMISE_STATUSES),
});

const officeDisputeSchema = z.object({
  ...fromSeller,
  invoiceNumber: z.string(),
  balance: amountSchema,
  cause: z.enum(DISPUTE_CAUSES),
  note: z.string(),
  answer: z.string().nullable(),
  answeredAt: instantSchema.nullable(),
  answeredBy: z.string().nullable(),
});

export const disputeAnswerSchema = z.object({ answer: noteSchema.min(1, saying({ code: 'enter_dispute_answer' })) });

const tallySchema = z.object({ count: z.number(), amount: amountSchema });

export const collectionsAttentionSchema = z.object({
  late: tallySchema,
  flagged: tallySchema,
  held: tallySchema,
  /** Those of the last week. */
  brokenPromises: tallySchema,
  openDisputes: tallySchema,
});

const periodQuery = z.object({ from: daySchema, to: daySchema, seller: sellerCodeSchema.optional() });

export const collectionsApi = {
  days: endpoint({
    method: 'GET',
    path: '/collections',
    summary: 'What each seller collected on each day, by method, and what they handed over',
    access: 'read',
    query: periodQuery,
    answer: z.array(collectionDaySchema),
  }),
  handOver: endpoint({
    method: 'POST',
    path: '/handovers',
    summary: 'Record what a seller has handed over for a day',
    access: 'office',
    body: handoverRequestSchema,
    answer: handoverSchema,
  }),
  payments: endpoint({
    method: 'GET',
    path: '/payments',
    summary: 'Find payments, newest first; the amount leaves out voided and bounced ones unless those are asked for',
    access: 'read',
    query: paymentFilterSchema.extend(pageQuery),
    answer: pageOf(officePaymentSchema).extend({ amount: amountSchema }),
  }),
  act: endpoint({
    method: 'POST',
    path: '/payments/actions',
    summary: 'Mark payments as posted or bounced, take that back, or release held ones; all or none',
    access: 'manage',
    body: paymentActionSchema,
    answer: z.object({ payments: z.array(officePaymentSchema) }),
  }),
  promises: endpoint({
    method: 'GET',
    path: '/promises',
    summary: 'The promises to pay that are open, or that were kept or broken in the last 60 days',
    access: 'read',
    query: z.object({ status: z.enum(PROMISE_STATUSES).default('open'), seller: sellerCodeSchema.optional() }),
    answer: z.array(officePromiseSchema),
  }),
  disputes: endpoint({
    method: 'GET',
    path: '/disputes',
    summary: 'The open disputes, or those that were answered in the last 60 days',
    access: 'read',
    query: z.object({ answered: flagParam.default(false), seller: sellerCodeSchema.optional() }),
    answer: z.array(officeDisputeSchema),
  }),
  answerDispute: endpoint({
    method: 'PATCH',
    path: '/disputes/:id',
    summary: 'Answer a dispute, which closes it; the seller reads the answer',
    access: 'office',
    params: z.object({ id: idSchema }),
    body: editSchemaOf(disputeAnswerSchema),
  }),
};

export type PaymentView = (typeof PAYMENT_VIEWS)[number];
export type PaymentFilter = z.infer<typeof paymentFilterSchema>;
export type OfficePayment = z.infer<typeof officePaymentSchema>;
export type PaymentActionRequest = z.infer<typeof paymentActionSchema>;
export type CollectionDay = z.infer<typeof collectionDaySchema>;
export type CollectionPeriod = z.infer<typeof periodQuery>;
export type Handover = z.infer<typeof handoverSchema>;
export type HandoverRequest = z.infer<typeof handoverRequestSchema>;
export type OfficePromise = z.infer<typeof officePromiseSchema>;
export type OfficeDispute = z.infer<typeof officeDisputeSchema>;
export type CollectionsAttention = z.infer<typeof collectionsAttentionSchema>;
