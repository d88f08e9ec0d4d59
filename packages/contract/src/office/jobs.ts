import { inEnglish, type Message } from '@sfr/messages';
import * as z from 'zod';

import { failureSchema, messageSchema } from '../primitives';

import { endpoint } from './endpoint';

/** The answer of a call whose work goes on in the background. */
export const jobStartedSchema = z.object({ jobId: z.string() });

export const jobProgressSchema = z.object({
  /** `doing` in English. */
  step: z.string(),
  doing: messageSchema.optional(),
  done: z.number(),
  total: z.number().nullable(),
});

export const progressOf = (doing: Message, done = 0, total: number | null = null): JobProgress => ({
  step: inEnglish(doing),
  doing,
  done,
  total,
});

export const jobSchema = z.object({
  state: z.enum(['running', 'done', 'failed']),
  progress: jobProgressSchema.nullable(),
  result: z.unknown(),
  failure: failureSchema.extend({ details: z.unknown().optional() }).nullable(),
});

export const jobsApi = {
  get: endpoint({
    method: 'GET',
    path: '/jobs/:jobId',
    summary: 'The progress of a long import or export, and its result once it is done',
    access: ['read', 'import', 'billing'],
    params: z.object({ jobId: z.string() }),
    answer: jobSchema,
  }),
};

export type JobProgress = z.infer<typeof jobProgressSchema>;
export type Job = z.infer<typeof jobSchema>;
