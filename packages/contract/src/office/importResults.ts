import type { BillingSummary } from '@sfr/domain';
import * as z from 'zod';

import { amountSchema, daySchema, instantSchema, messageSchema } from '../primitives';

import { IMPORT_KINDS } from './importColumns';

export const importKindSchema = z.enum(IMPORT_KINDS);

export const cellSchema = z.union([z.string(), z.number(), z.boolean(), z.null()]);

/** A record under the names of its import columns. */
export const recordSchema = z.record(z.string(), cellSchema);

const importProblemSchema = z.object({
  /** As the spreadsheet counts them; null when the whole file is at fault. */
  row: z.number().nullable(),
  column: z.string().nullable(),
  value: z.string().nullable(),
  /** `why` in English. */
  message: z.string(),
  why: messageSchema,
  /** The setting that would settle it. */
  setting: z
    .enum(['mapping', 'separator', 'dateOrder', 'decimalMark', 'accounts', 'asOf', 'priceList', 'blankTax'])
    .optional(),
});

const importChangeSchema = z.object({
  action: z.enum(['added', 'changed', 'removed']),
  /** `about` in English. */
  subject: z.string(),
  about: messageSchema,
  fields: z.array(z.object({ column: z.string(), before: cellSchema, after: cellSchema })),
});

const fileLayoutSchema = z.object({
  headingRow: z.number(),
  headings: z.array(z.string()),
  /** Each heading's first value, to recognise it by. */
  examples: z.array(z.string()),
  /** The heading that each column was read from. */
  mapping: z.record(z.string(), z.string()),
  /** Headings that are price lists or weekdays. */
  alsoRead: z.array(z.string()),
  /** The accounting package's file that has these headings. */
  recognised: z.object({ package: z.string(), title: z.string() }).nullable(),
});

export const portfolioAccountSchema = z.object({
  /** As the file names it. */
  account: z.string(),
  state: z.enum(['unknown', 'ambiguous', 'match', 'create', 'ignore', 'parked']),
  /** The customer that it was matched to, or those that it could be. */
  customers: z.array(z.object({ code: z.string(), name: z.string() })),
  documents: z.number(),
  balance: amountSchema,
});

const portfolioSummarySchema = z.object({
  asOf: daySchema,
  /** The last export batch that the office has called posted. */
  throughBatch: z.number(),
  billing: z.object({
    exported: z.number(),
    billed: z.number(),
    billedShort: z.number(),
    posted: z.number(),
    counting: z.number(),
    postableBatch: z.number().nullable(),
  }) satisfies z.ZodType<BillingSummary>,
  /** Of every document in the file, ignored accounts included. */
  totalRead: amountSchema,
  fileTotal: amountSchema.nullable(),
  ignored: z.number(),
  /** Of unknown accounts that were set aside so that the rest could load. */
  parked: amountSchema,
  /** How many documents stand on more than one row. */
  repeated: z.number(),
  /** What the portfolio comes to after the import, and came to before. */
  total: amountSchema,
  previousTotal: amountSchema.nullable(),
  /** Those that do not simply name one customer. */
  accounts: z.array(portfolioAccountSchema),
});

const countsSchema = z.object({ rows: z.number(), added: z.number(), changed: z.number(), removed: z.number() });

export const importResultSchema = countsSchema.extend({
  kind: importKindSchema,
  /** The first of the changes. */
  changes: z.array(importChangeSchema),
  /** The first of the problems. Any problem stops the whole import. */
  problems: z.array(importProblemSchema),
  problemCount: z.number(),
  /** Doubts that stop the import unless it is forced. */
  doubts: z.array(z.string()),
  notices: z.array(z.string()),
  /** The same doubts and notices, for the reader to word. */
  codedDoubts: z.array(messageSchema),
  codedNotices: z.array(messageSchema),
  /** The price lists that the file names. */
  priceLists: z.array(z.string()),
  layout: fileLayoutSchema.nullable(),
  portfolio: portfolioSummarySchema.nullable(),
});

export const importLogEntrySchema = countsSchema.extend({
  position: z.number(),
  kind: importKindSchema,
  /** `from` in English. */
  source: z.string(),
  from: messageSchema,
  /** Why nothing was imported; null when it went in. */
  refusal: messageSchema.nullable(),
  importedBy: z.string(),
  importedAt: instantSchema,
  forced: z.boolean(),
  undoneAt: instantSchema.nullable(),
  canUndo: z.boolean(),
});

export type Cell = z.infer<typeof cellSchema>;
export type MasterRecord = z.infer<typeof recordSchema>;
export type ImportProblem = z.infer<typeof importProblemSchema>;
export type ImportChange = z.infer<typeof importChangeSchema>;
export type FileLayout = z.infer<typeof fileLayoutSchema>;
export type PortfolioAccount = z.infer<typeof portfolioAccountSchema>;
export type PortfolioImportSummary = z.infer<typeof portfolioSummarySchema>;
export type ImportResult = z.infer<typeof importResultSchema>;
export type ImportLogEntry = z.infer<typeof importLogEntrySchema>;
