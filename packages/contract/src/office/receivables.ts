import { AGEING_GROUPINGS, LIMITS } from '@sfr/domain';
import * as z from 'zod';

import { amountSchema, daySchema } from '../primitives';
import { invoiceSchema } from '../seller/entities';

import { endpoint, pageOf, pageQuery, wholeNumberParam } from './endpoint';

const NAMED_BANDS = z.enum(['notDue', 'credits']);

/** `notDue`, `credits`, or an overdue bucket counted from 0. */
const bandParam = z.union([NAMED_BANDS, wholeNumberParam]);

export const ageingQuerySchema = z.object({
  by: z.enum(AGEING_GROUPINGS).default('customer'),
  asOf: daySchema.optional(),
  /** Only this seller's customers. */
  seller: z.string().max(LIMITS.codeLength).optional(),
});

const ageingFiguresSchema = z.object({
  notDue: amountSchema,
  buckets: z.array(z.number()),
  overdue: amountSchema,
  credits: amountSchema,
  total: amountSchema,
  customers: z.number(),
  /** This and the days leave out customers whose credits cover their invoices. */
  overdueCustomers: z.number(),
  worstDaysOverdue: z.number(),
});

const ageingRowSchema = ageingFiguresSchema.extend({ key: z.string(), label: z.string() });

const ageingAnswerSchema = z.object({
  /** The day that days overdue are counted to. */
  day: daySchema,
  edges: z.array(z.number()).readonly(),
  /** Accounting's date of the balances; null when no portfolio is loaded. */
  portfolioAsOf: daySchema.nullable(),
  /** The dates of the portfolios that are kept, newest first. */
  keptDays: z.array(daySchema),
  rows: z.array(ageingRowSchema),
  totals: ageingFiguresSchema,
});

const documentsQuerySchema = ageingQuerySchema.omit({ seller: true }).extend({
  key: z.string().max(LIMITS.nameLength).optional(),
  band: bandParam.optional(),
  ...pageQuery,
});

const agedDocumentSchema = invoiceSchema.extend({
  customerCode: z.string(),
  customerName: z.string(),
  daysOverdue: z.number(),
  dueInDays: z.number().nullable(),
  band: z.union([NAMED_BANDS, z.number()]),
  paid: z.number().nullable(),
});

const documentsAnswerSchema = pageOf(agedDocumentSchema).extend({ balance: amountSchema });

export const receivablesApi = {
  ageing: endpoint({
    method: 'GET',
    path: '/ageing',
    summary: 'What is owed by customer, seller or area, in ageing buckets',
    access: 'read',
    query: ageingQuerySchema,
    answer: ageingAnswerSchema,
  }),
  documents: endpoint({
    method: 'GET',
    path: '/ageing/documents',
    summary: "The open documents behind a row's `key` and a `band` of the ageing",
    access: 'read',
    query: documentsQuerySchema,
    answer: documentsAnswerSchema,
  }),
};

export type AgeingQuery = z.infer<typeof ageingQuerySchema>;
export type AgeingRow = z.infer<typeof ageingRowSchema>;
export type AgeingAnswer = z.infer<typeof ageingAnswerSchema>;
export type AgeingDocumentsQuery = z.infer<typeof documentsQuerySchema>;
export type AgeingDocumentsAnswer = z.infer<typeof documentsAnswerSchema>;
