import {
  AT_RISK_STREAK,
  daysBetween,
  LIMITS,
  LOSS_GROUPINGS,
  NO_SALE_GROUPINGS,
  TASK_KINDS,
  VISIT_GROUPINGS,
  VISIT_RESULTS,
  WHICH_KINDS,
} from '@sfr/domain';
import { saying } from '@sfr/messages';
import * as z from 'zod';

import { amountSchema, daySchema } from '../primitives';
import { competitorSchema, reasonSchema, whichSchema } from '../seller/entities';

import { editSchemaOf } from './edits';
import { endpoint, pageOf, pageQuery, wholeNumberParam } from './endpoint';

export const MAX_ANALYSIS_DAYS = 366;
const MAX_REASONS_PER_CALL = 1_000;

const periodQuery = z
  .object({ from: daySchema, to: daySchema, seller: z.string().max(LIMITS.codeLength).optional() })
  .refine(({ from, to }) => from <= to, saying({ code: 'period_backwards' }))
  .refine(
    ({ from, to }) => daysBetween(from, to) < MAX_ANALYSIS_DAYS,
    saying({ code: 'period_too_long', params: { most: MAX_ANALYSIS_DAYS } }),
  );

const named = { key: z.string(), label: z.string() };
const rate = z.number().nullable();

export const reasonInputSchema = z.object({
  code: z
    .string()
    .trim()
    .min(1, saying({ code: 'enter_code' }))
    .max(LIMITS.codeLength),
  label: z
    .string()
    .trim()
    .min(1, saying({ code: 'enter_reason_label' }))
    .max(LIMITS.nameLength),
  category: z.string().trim().max(LIMITS.nameLength),
  position: z.int().nonnegative(),
  requiresNote: z.boolean(),
  asksFollowUp: z.boolean(),
  asksWhich: z.enum(WHICH_KINDS).nullable().optional(),
  opensTask: z.enum(TASK_KINDS).nullable().optional(),
  countsAsVisited: z.boolean(),
  active: z.boolean(),
});

const reasonEditSchema = editSchemaOf(reasonInputSchema).required({ code: true });

const listedCompetitorSchema = competitorSchema.extend({ active: z.boolean() });

const reasonUseSchema = reasonSchema.extend({ uses: z.number(), lastUsedOn: daySchema.nullable() });

const noSaleTrendSchema = z.object({
  before: z.object({ from: daySchema, to: daySchema }),
  rows: z.array(z.object({ ...named, count: z.number(), share: rate, countBefore: z.number() })),
  totals: z.object({ count: z.number(), countBefore: z.number() }),
  /** Each day of the period, beside the day that stood in its place in the period before. */
  days: z.array(z.object({ date: daySchema, count: z.number(), countBefore: z.number() })),
});

const visitRatesSchema = z.object({
  planned: z.number(),
  plannedMade: z.number(),
  made: z.number(),
  ordered: z.number(),
  noSale: z.number(),
  missed: z.number(),
  notSynced: z.number(),
  assigned: z.number(),
  assignedVisited: z.number(),
  strikeRate: rate,
  compliance: rate,
  coverage: rate,
  averageOrder: amountSchema.nullable(),
  linesPerOrder: z.number().nullable(),
});

const lossSchema = z.object({
  count: z.number(),
  /** An estimate: each no-sale at its shop's usual order, with tax. */
  lost: amountSchema,
  /** No-sales at shops that have no usual order. */
  unvalued: z.number(),
  shops: z.number(),
  /** Shops that ordered again within 30 days. */
  shopsBack: z.number(),
});

const lostSalesSchema = z.object({ rows: z.array(lossSchema.extend(named)), totals: lossSchema });

export const competitorInputSchema = z.object({
  name: z
    .string()
    .trim()
    .min(1, saying({ code: 'enter_name' }))
    .max(LIMITS.nameLength),
});

const listedVisitSchema = z.object({
  id: z.string(),
  date: daySchema,
  sellerCode: z.string(),
  sellerName: z.string(),
  customerCode: z.string(),
  customerName: z.string(),
  area: z.string(),
  planned: z.boolean(),
  made: z.boolean(),
  result: z.enum(VISIT_RESULTS),
  reasonLabel: z.string().nullable(),
  which: whichSchema.nullable(),
  note: z.string().nullable(),
  visitedAt: z.string().nullable(),
  /** In metres from the customer. */
  distance: z.number().nullable(),
  followUpOn: daySchema.nullable(),
});

const customerAtRiskSchema = z.object({
  code: z.string(),
  name: z.string(),
  area: z.string(),
  sellerName: z.string(),
  noSales: z.number(),
  since: daySchema,
  reasons: z.array(z.object({ label: z.string(), count: z.number() })),
  lastOrderOn: daySchema.nullable(),
  /** The average of its last ten orders, tax included; null when none has a value. */
  usualOrder: z.number().nullable(),
  /** Null while no portfolio has been imported. */
  overdue: amountSchema.nullable(),
});

const visitListQuery = periodQuery.safeExtend({
  result: z.enum(VISIT_RESULTS).optional(),
  /** With `key`, keeps the visits of one row of that grouping. */
  by: z.enum([...NO_SALE_GROUPINGS, ...LOSS_GROUPINGS]).optional(),
  key: z.string().max(LIMITS.nameLength).default(''),
  ...pageQuery,
});

export const visitsApi = {
  reasons: endpoint({
    method: 'GET',
    path: '/reasons',
    summary: 'The non-sale reasons in their order, retired ones included, and how often each was used',
    access: 'read',
    answer: z.array(reasonUseSchema),
  }),
  saveReasons: endpoint({
    method: 'PUT',
    path: '/reasons',
    summary: 'Add or change reasons by code; a reason is retired, never deleted',
    access: 'import',
    body: z.object({ reasons: z.array(reasonInputSchema).min(1).max(MAX_REASONS_PER_CALL) }),
  }),
  addReason: endpoint({
    method: 'POST',
    path: '/reasons',
    summary: 'Add a reason under a code that no other has',
    access: 'import',
    body: reasonInputSchema,
  }),
  changeReasons: endpoint({
    method: 'PATCH',
    path: '/reasons',
    summary: 'Change some fields of some reasons, all of them or none',
    access: 'import',
    body: z.object({ reasons: z.array(reasonEditSchema).min(1).max(MAX_REASONS_PER_CALL) }),
  }),
  competitors: endpoint({
    method: 'GET',
    path: '/competitors',
    summary: 'The competitors that a no-sale can name, retired ones included',
    access: 'read',
    answer: z.array(listedCompetitorSchema),
  }),
  addCompetitor: endpoint({
    method: 'POST',
    path: '/competitors',
    summary: 'Add a competitor',
    access: 'import',
    body: competitorInputSchema,
  }),
  changeCompetitor: endpoint({
    method: 'PATCH',
    path: '/competitors/:id',
    summary: 'Rename, retire or restore a competitor',
    access: 'import',
    params: z.object({ id: z.string().max(LIMITS.idLength) }),
    body: editSchemaOf(competitorInputSchema.extend({ active: z.boolean() })),
  }),
  lostSales: endpoint({
    method: 'GET',
    path: '/analysis/lost-sales',
    summary: "An estimate of what a period's no-sales lost, by reason, product or competitor",
    access: 'read',
    query: periodQuery.safeExtend({ by: z.enum(LOSS_GROUPINGS).default('reason') }),
    answer: lostSalesSchema,
  }),
  noSales: endpoint({
    method: 'GET',
    path: '/analysis/no-sales',
    summary: "A period's no-sales by one grouping and by day, beside those of the period before",
    access: 'read',
    query: periodQuery.safeExtend({ by: z.enum(NO_SALE_GROUPINGS).default('reason') }),
    answer: noSaleTrendSchema,
  }),
  rates: endpoint({
    method: 'GET',
    path: '/analysis/rates',
    summary: "A period's strike rate, compliance and coverage, with the counts that they divide",
    access: 'read',
    query: periodQuery.safeExtend({ by: z.enum(VISIT_GROUPINGS).default('seller') }),
    answer: z.object({ rows: z.array(visitRatesSchema.extend(named)), totals: visitRatesSchema }),
  }),
  list: endpoint({
    method: 'GET',
    path: '/analysis/visits',
    summary: 'The visits behind a figure, newest first, with their notes and distance',
    access: 'read',
    query: visitListQuery,
    answer: pageOf(listedVisitSchema),
  }),
  atRisk: endpoint({
    method: 'GET',
    path: '/analysis/customers-at-risk',
    summary: 'Customers with several no-sales in a row, the largest usual order first',
    access: 'read',
    query: z.object({
      inARow: wholeNumberParam.min(2).max(100).default(AT_RISK_STREAK),
      seller: z.string().max(LIMITS.codeLength).optional(),
    }),
    answer: z.array(customerAtRiskSchema),
  }),
};

export type ReasonEdit = z.infer<typeof reasonEditSchema>;
export type ReasonInput = z.infer<typeof reasonInputSchema>;
export type ReasonUse = z.infer<typeof reasonUseSchema>;
export type NoSaleTrend = z.infer<typeof noSaleTrendSchema>;
export type VisitListQuery = z.infer<typeof visitListQuery>;
export type ListedVisit = z.infer<typeof listedVisitSchema>;
export type CustomerAtRisk = z.infer<typeof customerAtRiskSchema>;
export type LostSales = z.infer<typeof lostSalesSchema>;
export type ListedCompetitor = z.infer<typeof listedCompetitorSchema>;
