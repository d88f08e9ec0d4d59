import { type Coded, isSaying, type Message, messageIn } from '@sfr/messages';
import type * as z from 'zod';

export interface FieldProblem {
  path: PropertyKey[];
  why: Coded;
}

type Issue = z.core.$ZodIssue;

const tooBig = ({ origin, maximum, inclusive }: z.core.$ZodIssueTooBig): Message => {
  const most = Number(maximum);
  if (origin === 'string') return { code: 'field_too_long', params: { most } };
  if (origin === 'array') return { code: 'field_too_many', params: { most } };
  return inclusive === false
    ? { code: 'field_not_below', params: { limit: most } }
    : { code: 'field_too_high', params: { most } };
};

const tooSmall = ({ origin, minimum, inclusive }: z.core.$ZodIssueTooSmall): Message => {
  const least = Number(minimum);
  if (origin === 'string') return least > 1 ? { code: 'field_too_short', params: { least } } : { code: 'field_empty' };
  if (origin === 'array') return { code: 'field_too_few', params: { least } };
  return inclusive === false
    ? { code: 'field_not_above', params: { limit: least } }
    : { code: 'field_too_low', params: { least } };
};

const valueAt = (input: unknown, path: PropertyKey[]) => path.reduce((value, key) => Object(value)[key], input);

const whyOf = (issue: Issue, input: unknown): Message | Coded => {
  if (isSaying(issue.message)) return messageIn(issue.message);
  if ((valueAt(input, issue.path) ?? '') === '' && issue.code !== 'custom') return { code: 'field_empty' };
  switch (issue.code) {
    case 'too_big':
      return tooBig(issue);
    case 'too_small':
      return tooSmall(issue);
    case 'invalid_type':
      if (issue.expected === 'int') return { code: 'field_not_whole' };
      return { code: issue.expected === 'number' ? 'field_not_number' : 'field_invalid' };
    case 'invalid_format':
      return { code: issue.format === 'date' ? 'field_not_day' : 'field_invalid' };
    case 'invalid_value':
      return { code: 'field_not_among', params: { choices: issue.values.map(String) } };
    case 'unrecognized_keys':
      return { code: 'field_unknown', params: { names: issue.keys } };
    default:
      return { code: 'field_invalid' };
  }
};

/** What a schema found in `input`, in our own words: those that it is `saying`, or else the usual ones for the fault. */
export const fieldProblemsOf = (issues: readonly Issue[], input: unknown): FieldProblem[] =>
  issues.map((issue) => ({ path: issue.path, why: whyOf(issue, input) }));
