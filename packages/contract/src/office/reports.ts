import { LIMITS, REPORT_CELL_KINDS, REPORT_GROUPINGS } from '@sfr/domain';
import * as z from 'zod';

import { daySchema } from '../primitives';

import { endpoint, FILE, wholeNumberParam } from './endpoint';

const reportCellsSchema = z.array(z.union([z.string(), z.number(), z.null()]));

const plainTableSchema = z.object({
  title: z.string(),
  subtitle: z.string(),
  columns: z.array(z.object({ heading: z.string(), kind: z.enum(REPORT_CELL_KINDS) })),
  rows: z.array(reportCellsSchema),
  totals: reportCellsSchema.nullable(),
});

const reportTableSchema = plainTableSchema.extend({ sheets: z.array(plainTableSchema).optional() });

export const reportSummarySchema = z.object({
  name: z.string(),
  title: z.string(),
  description: z.string(),
  /** The first is the default. */
  groupings: z.array(z.enum(REPORT_GROUPINGS)),
  /** Whether it takes `from` and `to`, `asOf`, or `batch`. */
  period: z.enum(['range', 'as-of', 'batch']),
  takesSeller: z.boolean().optional(),
});

const readerSchema = z.object({
  locale: z
    .string()
    .regex(/^[a-z]{2}(-([A-Z]{2}|\d{3}))?$/)
    .optional()
    .describe('Such as es-CO: the language and the figures of tables, workbooks and pages. English without it'),
});

export const reportQuerySchema = readerSchema.extend({
  by: z.string().max(LIMITS.codeLength).optional(),
  from: daySchema.optional(),
  to: daySchema.optional(),
  asOf: daySchema.optional(),
  batch: wholeNumberParam.optional(),
  seller: z.string().max(LIMITS.codeLength).optional(),
});

export const REPORT_FILE_TYPES = ['csv', 'xlsx', 'html'] as const;

const reportParams = z.object({ name: z.string().max(LIMITS.codeLength) });

export const reportsApi = {
  list: endpoint({
    method: 'GET',
    path: '/reports',
    summary: 'The reports, and how each can be grouped',
    access: 'read',
    query: readerSchema,
    answer: z.array(reportSummarySchema),
  }),
  run: endpoint({
    method: 'GET',
    path: '/reports/:name',
    summary: "A report's rows and totals, and the same figures as a table",
    access: 'read',
    params: reportParams,
    query: reportQuerySchema,
    answer: z.object({ rows: z.array(z.unknown()), totals: z.unknown(), table: reportTableSchema }),
  }),
  download: endpoint({
    method: 'GET',
    path: '/reports/:name/file',
    summary: 'A report as CSV, as a workbook, or as a page to print',
    access: 'read',
    params: reportParams,
    query: reportQuerySchema.extend({ type: z.enum(REPORT_FILE_TYPES).default('csv') }),
    answer: FILE,
  }),
};

export type ReportSummary = z.infer<typeof reportSummarySchema>;
export type ReportQuery = z.infer<typeof reportQuerySchema>;
export type ReportFileType = (typeof REPORT_FILE_TYPES)[number];
