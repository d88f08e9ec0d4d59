import { CUSTOMER_STATUSES, LIMITS } from '@sfr/domain';
import * as z from 'zod';

import { daySchema } from '../primitives';

import { endpoint } from './endpoint';

const codeSchema = z.string().min(1).max(LIMITS.codeLength);

const plannerStopSchema = z.object({
  customer: z.string(),
  name: z.string(),
  address: z.string(),
  status: z.enum(CUSTOMER_STATUSES),
  /** The stop is this date's, and not its weekday's. */
  isDated: z.boolean(),
  everyWeeks: z.number(),
  week: z.number(),
  /** False in the weeks that it skips, and for an inactive customer. */
  isDue: z.boolean(),
});

const plannerDaySchema = z.object({
  date: daySchema,
  name: z.string(),
  /** The date has a route of its own, in place of its weekday's. */
  isReplaced: z.boolean(),
  stops: z.array(plannerStopSchema),
});

const stopMoveSchema = z.object({
  seller: codeSchema,
  /** A date, or a weekday's number. */
  day: z.union([daySchema, z.int().min(1).max(7)]),
  customer: codeSchema,
  /** The customer whose stop it comes before. Null puts it last. */
  before: codeSchema.nullable(),
});

export const plannerApi = {
  week: endpoint({
    method: 'GET',
    path: '/route-weeks/:seller',
    summary: "A seller's routes as they stand now, from Monday to Sunday of the week of `date`",
    access: 'read',
    params: z.object({ seller: codeSchema }),
    query: z.object({ date: daySchema }),
    answer: z.array(plannerDaySchema),
  }),
  moveStop: endpoint({
    method: 'POST',
    path: '/stop-moves',
    summary: 'Move one stop within its route, and leave the order of the others as it is',
    access: 'routes',
    body: stopMoveSchema,
  }),
};

export type PlannerStop = z.infer<typeof plannerStopSchema>;
export type PlannerDay = z.infer<typeof plannerDaySchema>;
export type StopMove = z.infer<typeof stopMoveSchema>;
