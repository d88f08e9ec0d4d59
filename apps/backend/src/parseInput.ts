import { fieldProblemsOf } from '@sfr/contract';
import { inEnglish, type Message } from '@sfr/messages';
import type * as z from 'zod';

import { invalid } from './errors';

const PROBLEMS_SHOWN = 20;

/** Each has its `path` dotted, as in `lines.0.qty`; it is empty for the value as a whole. */
const problemsOf = (error: z.ZodError, value: unknown) =>
  fieldProblemsOf(error.issues.slice(0, PROBLEMS_SHOWN), value).map(({ path, why }) => ({
    path: path.map(String).join('.'),
    message: inEnglish(why),
    why,
  }));

/** Why a schema refused `value`, field by field. */
export const whyInvalid = (error: z.ZodError, value: unknown): Message => ({
  code: 'field_problems',
  params: {
    problems: problemsOf(error, value).map(({ path, why }) =>
      path === '' ? why : { code: 'field_problem', params: { field: path, problem: why } },
    ),
  },
});

/** The parsed value, or a refusal whose `details` name each field. */
export const parseInput = <Schema extends z.ZodType>(schema: Schema, value: unknown): z.output<Schema> => {
  const parsed = schema.safeParse(value);
  if (parsed.success) return parsed.data;
  throw invalid(whyInvalid(parsed.error, value), problemsOf(parsed.error, value));
};
