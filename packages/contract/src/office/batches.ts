import { BATCH_STATUSES, LIMITS, BATCH_KINDS } from '@sfr/domain';
import { saying } from '@sfr/messages';
import * as z from 'zod';

import { amountSchema, daySchema, instantSchema, messageSchema } from '../primitives';

import { endpoint, FILE, pageOf, pageQuery, wholeNumberParam, flagParam } from './endpoint';
import {
  blockedOrderSchema,
  checkItemSchema,
  controlTotalsSchema,
  exportCheckSchema,
  documentNamesSchema,
} from './exportCheck';
import { jobStartedSchema } from './jobs';

/** The most orders in a batch that is answered as JSON. */
export const MAX_ORDERS_TAKEN = 1_000;

const MAX_VOIDED_AT_ONCE = 100_000;

export const batchSchema = controlTotalsSchema.extend({
  number: z.number(),
  kind: z.enum(BATCH_KINDS),
  status: z.enum(BATCH_STATUSES),
  createdAt: instantSchema,
  createdBy: z.string(),
  format: z.string(),
  currency: z.string(),
  firstDate: daySchema,
  lastDate: daySchema,
  deliveredAt: instantSchema.nullable(),
  deliveredBy: z.string().nullable(),
  voidedOrders: z.number(),
  voidedTotal: amountSchema,
});

export const batchFileSchema = z.object({
  number: z.number(),
  kind: z.enum([...BATCH_KINDS, 'customers']),
  name: z.string(),
  size: z.number(),
  sha256: z.string(),
  orders: z.number(),
  firstDocument: z.number().nullable(),
  lastDocument: z.number().nullable(),
  /** Nothing in it stands any more. */
  isVoided: z.boolean(),
});

const batchVoidSchema = z.object({
  number: z.number(),
  at: instantSchema,
  by: z.string(),
  reason: z.string(),
  why: messageSchema,
  orders: z.number(),
  total: amountSchema,
  /** The first few of the orders that it freed. */
  documents: z.array(z.number()),
});

/** Whoever has said that they have a batch's files, the earliest first. */
const holdersSchema = z.array(z.object({ by: z.string(), at: instantSchema }));

export const batchDetailSchema = batchSchema.extend({
  holders: holdersSchema,
  names: documentNamesSchema,
  formatLabel: z.string(),
  documentPrefix: z.string(),
  /** What the target does when it is given the same orders again. */
  secondImport: z.string(),
  secondImportWhy: messageSchema,
  /** Empty while the files of an interrupted export have not been made. Downloading makes them. */
  files: z.array(batchFileSchema),
  voids: z.array(batchVoidSchema),
  checkItems: z.array(checkItemSchema),
});

const kindSchema = z.enum(BATCH_KINDS).optional().describe('`orders` when left out');

export const exportRequestSchema = z.object({
  kind: kindSchema,
  /** The profile's, when left out. */
  format: z.string().max(LIMITS.nameLength).optional(),
  /** Only what is dated up to this day. */
  to: daySchema.optional(),
  seller: z.string().max(LIMITS.codeLength).optional(),
});

export const exportOutcomeSchema = z.object({
  /** Null when nothing could go. */
  batch: batchSchema.nullable(),
  /** The batch is an earlier one that was never delivered, as it was made. Export again for the waiting orders. */
  resumed: z.boolean(),
  blocked: z.array(blockedOrderSchema),
});

/** Without `files` and `documents`, the whole batch is voided. */
export const voidRequestSchema = z.object({
  reason: z
    .string()
    .trim()
    .min(1, saying({ code: 'enter_reason' }))
    .max(LIMITS.noteLength),
  files: z.array(z.int()).min(1).max(MAX_VOIDED_AT_ONCE).optional(),
  documents: z.array(z.int()).min(1).max(MAX_VOIDED_AT_ONCE).optional(),
});

const batchParams = z.object({ batch: wholeNumberParam });

const downloadQuery = z.object({
  willAcknowledge: flagParam.optional().describe('The download does not count as delivered until it is acknowledged'),
});

export const batchesApi = {
  check: endpoint({
    method: 'GET',
    path: '/export-check',
    summary: 'What an export would take, and what its target would refuse or distort. Nothing changes',
    access: ['read', 'billing'],
    query: exportRequestSchema,
    answer: exportCheckSchema.extend({
      undelivered: batchSchema.nullable(),
      held: z.number(),
      names: documentNamesSchema,
    }),
  }),
  start: endpoint({
    method: 'POST',
    path: '/batches',
    summary: 'Export the waiting orders or payments to files, as a job whose result is `{ batch, resumed, blocked }`',
    access: 'billing',
    body: exportRequestSchema,
    answer: jobStartedSchema,
  }),
  take: endpoint({
    method: 'POST',
    path: '/batches/take',
    summary: 'Take the next batch as JSON. The same batch is answered until it is acknowledged',
    access: 'billing',
    body: exportRequestSchema
      .omit({ format: true })
      .extend({ limit: z.int().min(1).max(MAX_ORDERS_TAKEN).default(MAX_ORDERS_TAKEN) }),
    answer: exportOutcomeSchema.extend({
      customers: z.array(z.unknown()).describe('Customers that sellers created or edited. Store these first'),
      orders: z.array(z.unknown()).describe('As in a file of the json format'),
      payments: z.array(z.unknown()).optional().describe('The same, for `kind: payments`'),
    }),
  }),
  acknowledge: endpoint({
    method: 'POST',
    path: '/batches/:batch/acknowledgement',
    summary: 'Record that accounting has the batch. It can be repeated',
    access: 'billing',
    params: batchParams,
    query: z.object({ file: wholeNumberParam.optional().describe('Only this file has arrived') }),
    answer: batchSchema.extend({ holders: holdersSchema }),
  }),
  list: endpoint({
    method: 'GET',
    path: '/batches',
    summary: 'The batches with their control totals, newest first',
    access: ['read', 'billing'],
    query: z.object({ kind: kindSchema, ...pageQuery }),
    answer: pageOf(batchSchema),
  }),
  get: endpoint({
    method: 'GET',
    path: '/batches/:batch',
    summary: 'A batch with its files, their checksums and its voids',
    access: ['read', 'billing'],
    params: batchParams,
    answer: batchDetailSchema,
  }),
  download: endpoint({
    method: 'GET',
    path: '/batches/:batch/download',
    summary: "A batch's only file, or all of its files as one zip",
    access: 'billing',
    params: batchParams,
    query: downloadQuery,
    answer: FILE,
  }),
  downloadFile: endpoint({
    method: 'GET',
    path: '/batches/:batch/files/:file',
    summary: 'One file of a batch, by its number',
    access: 'billing',
    params: batchParams.extend({ file: wholeNumberParam }),
    query: downloadQuery,
    answer: FILE,
  }),
  void: endpoint({
    method: 'POST',
    path: '/batches/:batch/voids',
    summary: 'Free a whole batch, or chosen files, orders or payments of it, to be exported anew',
    access: 'manage',
    params: batchParams,
    body: voidRequestSchema,
    answer: z.object({ freed: controlTotalsSchema, warning: z.string(), why: messageSchema }),
  }),
};

export type Batch = z.infer<typeof batchSchema>;
export type BatchFile = z.infer<typeof batchFileSchema>;
export type BatchDetail = z.infer<typeof batchDetailSchema>;
export type ExportRequest = z.infer<typeof exportRequestSchema>;
export type ExportOutcome = z.infer<typeof exportOutcomeSchema>;
export type VoidRequest = z.infer<typeof voidRequestSchema>;
