import { daysBetween, LIMITS } from '@sfr/domain';
import { saying } from '@sfr/messages';
import * as z from 'zod';

import { daySchema, instantSchema, orNull } from '../primitives';

import { endpoint, pageOf, pageQuery } from './endpoint';

const MAX_ABSENCE_DAYS = 92;

const sellerCodeSchema = z.string().min(1).max(LIMITS.codeLength);

export const absenceInputSchema = z
  .object({
    /** Null for a holiday, which is every seller's day off. */
    seller: sellerCodeSchema.nullable(),
    from: daySchema,
    to: daySchema,
    /** Null for a day off. */
    coveredBy: orNull(sellerCodeSchema),
  })
  .refine(({ from, to }) => from <= to, { path: ['to'], message: saying({ code: 'period_backwards' }) })
  .refine(({ from, to }) => !(daysBetween(from, to) >= MAX_ABSENCE_DAYS), {
    path: ['to'],
    message: saying({ code: 'period_too_long', params: { most: MAX_ABSENCE_DAYS } }),
  });

export const handOverSchema = z.object({
  from: sellerCodeSchema,
  to: sellerCodeSchema,
  /** Null for all of the seller's routes and customers. */
  weekday: orNull(z.literal([1, 2, 3, 4, 5, 6, 7])),
});

const absenceSchema = z.object({
  date: daySchema,
  seller: z.string().nullable(),
  coveredBy: z.string().nullable(),
  /** The stops of that day's route; for a holiday, of all routes. */
  stops: z.number(),
  by: z.string(),
});

const planChangeSchema = z.object({
  id: z.string(),
  at: instantSchema,
  seller: z.string(),
  /** Customer codes. */
  added: z.array(z.string()),
  removed: z.array(z.string()),
  by: z.string().nullable(),
});

export const coverApi = {
  absences: endpoint({
    method: 'GET',
    path: '/absences',
    summary: 'Cover, days off and holidays from today on',
    access: 'read',
    answer: z.array(absenceSchema),
  }),
  addAbsence: endpoint({
    method: 'POST',
    path: '/absences',
    summary: "Give a seller's days to another, or take them off; past days cannot change",
    access: 'routes',
    body: absenceInputSchema,
    answer: z.object({ stops: z.number() }),
  }),
  removeAbsence: endpoint({
    method: 'DELETE',
    path: '/absences/:date',
    summary: 'Give a day back to its seller; without a seller, end a holiday',
    access: 'routes',
    params: z.object({ date: daySchema }),
    query: z.object({ seller: sellerCodeSchema.optional() }),
  }),
  handOver: endpoint({
    method: 'POST',
    path: '/hand-overs',
    summary: "Give a seller's routes and customers to another for good, from today",
    access: 'routes',
    body: handOverSchema,
    answer: z.object({ stops: z.number(), customers: z.number() }),
  }),
  planChanges: endpoint({
    method: 'GET',
    path: '/plan-changes',
    summary: 'Stops that were added or removed on their own day, newest first',
    access: 'read',
    query: z.object(pageQuery),
    answer: pageOf(planChangeSchema),
  }),
};

export type AbsenceInput = z.infer<typeof absenceInputSchema>;
export type Absence = z.infer<typeof absenceSchema>;
export type HandOver = z.infer<typeof handOverSchema>;
export type ListedPlanChange = z.infer<typeof planChangeSchema>;
