import type * as z from 'zod';

import { invalid } from './errors';

const PROBLEMS_SHOWN = 20;

export interface FieldProblem {
  /** Dotted, as in `lines.0.qty`; empty for the value as a whole. */
  path: string;
  message: string;
}

export const problemsOf = (error: z.ZodError): FieldProblem[] =>
  error.issues.slice(0, PROBLEMS_SHOWN).map(({ path, message }) => ({ path: path.map(String).join('.'), message }));

export const describeProblems = (problems: FieldProblem[]): string =>
  problems.map(({ path, message }) => (path === '' ? message : `${path}: ${message}`)).join('; ');

/** The parsed value, or a refusal whose `details` name each field. */
export const parseInput = <Schema extends z.ZodType>(schema: Schema, value: unknown): z.output<Schema> => {
  const parsed = schema.safeParse(value);
  if (parsed.success) return parsed.data;
  const problems = problemsOf(parsed.error);
  throw invalid(describeProblems(problems), problems);
};
