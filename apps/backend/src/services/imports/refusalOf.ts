import type { ImportProblem, ImportResult } from '@sfr/contract';
import { columnNamed, withCommas } from '@sfr/exchange';
import { type Coded, inEnglish, type Message, plainText } from '@sfr/messages';

import { conflict, invalid, type Refusal } from '../../errors';

const PROBLEMS_IN_MESSAGE = 20;

export const placedProblem = ({ row, column, value, why }: ImportProblem): Coded => {
  const place: Message[] = [];
  if (row !== null) place.push({ code: 'import_row', params: { row } });
  if (column) place.push(columnNamed(column));
  if (value) place.push(plainText(JSON.stringify(value)));
  return place.length === 0 ? why : { code: 'import_problem_at', params: { place: withCommas(place), why } };
};

const headlineOf = ({ problemCount: count }: ImportResult): Message => ({ code: 'import_refused', params: { count } });

const problemLines = ({ problems, problemCount }: ImportResult, most = problems.length): Coded[] => {
  const lines = problems.slice(0, most).map(placedProblem);
  const count = problemCount - lines.length;
  return count > 0 ? [...lines, { code: 'import_more_problems', params: { count } }] : lines;
};

const withLines = (headline: Message, lines: Coded[]): Message =>
  lines.reduce<Message>((first, rest) => ({ code: 'import_lines', params: { first, rest } }), headline);

export const describeProblems = (result: ImportResult): string =>
  [headlineOf(result), ...problemLines(result)].map((line) => inEnglish(line)).join('\n');

/** Why an import may not go ahead, with its whole result as the details. Undefined when it may. */
export const refusalOf = (result: ImportResult, force: boolean | undefined): Refusal | undefined => {
  if (result.problemCount > 0) {
    return invalid(withLines(headlineOf(result), problemLines(result, PROBLEMS_IN_MESSAGE)), result);
  }
  if (result.doubts.length === 0 || force) return undefined;
  return conflict('needs_confirming', withLines({ code: 'import_unconfirmed' }, result.codedDoubts), result);
};
