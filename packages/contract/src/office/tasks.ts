import { LIMITS, TASK_KINDS } from '@sfr/domain';
import { saying } from '@sfr/messages';
import * as z from 'zod';

import { daySchema, instantSchema } from '../primitives';

import { endpoint, flagParam, pageOf, pageQuery } from './endpoint';

/** A task belongs to the visit that opened it, and is named as that is. */
const taskKeySchema = z.object({
  sellerCode: z.string().max(LIMITS.codeLength),
  date: daySchema,
  customerId: z.string().max(LIMITS.idLength),
});

const listedTaskSchema = taskKeySchema.extend({
  kind: z.enum(TASK_KINDS),
  sellerName: z.string(),
  customerCode: z.string(),
  customerName: z.string(),
  customerPhone: z.string(),
  reasonLabel: z.string(),
  note: z.string().nullable(),
  answer: z.string().nullable(),
  answeredAt: instantSchema.nullable(),
  answeredBy: z.string().nullable(),
});

export const taskAnswerSchema = taskKeySchema.extend({
  answer: z
    .string()
    .trim()
    .min(1, saying({ code: 'enter_answer' }))
    .max(LIMITS.noteLength),
  /** Also makes the customer inactive. */
  retire: z.boolean().default(false),
});

export const tasksApi = {
  list: endpoint({
    method: 'GET',
    path: '/tasks',
    summary: 'The tasks that no-sales opened: those that wait, oldest first, or the answered ones, newest first',
    access: 'read',
    query: z.object({ answered: flagParam.default(false), ...pageQuery }),
    answer: pageOf(listedTaskSchema),
  }),
  answer: endpoint({
    method: 'POST',
    path: '/tasks/answers',
    summary: "Answer a task, once; the answer shows on the seller's next visit",
    access: 'import',
    body: taskAnswerSchema,
  }),
};

export type ListedTask = z.infer<typeof listedTaskSchema>;
export type TaskAnswer = z.infer<typeof taskAnswerSchema>;
