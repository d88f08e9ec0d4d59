import type { ImportProblem, ImportResult } from '@sfr/contract';
import { countOf } from '@sfr/domain';

import { conflict, invalid, type Refusal } from '../../errors';

const PROBLEMS_IN_MESSAGE = 20;

export const describeProblem = ({ row, column, value, message }: ImportProblem): string => {
  const place = [row === null ? null : `Row ${row}`, column, value ? JSON.stringify(value) : null].filter(Boolean);
  return place.length === 0 ? message : `${place.join(', ')}: ${message}`;
};

export const describeProblems = ({ problems, problemCount }: ImportResult, most = problems.length): string => {
  const lines = problems.slice(0, most).map(describeProblem);
  if (problemCount > lines.length) lines.push(`…and ${problemCount - lines.length} more`);
  return [`Nothing was imported: ${countOf(problemCount, 'problem')}.`, ...lines].join('\n');
};

/** Why an import may not go ahead, with its whole result as the details. Undefined when it may. */
export const refusalOf = (result: ImportResult, force: boolean | undefined): Refusal | undefined => {
  if (result.problemCount > 0) return invalid(describeProblems(result, PROBLEMS_IN_MESSAGE), result);
  if (result.doubts.length === 0 || force) return undefined;
  return conflict(
    'needs_confirming',
    ['Nothing was imported: this needs confirming.', ...result.doubts].join('\n'),
    result,
  );
};
