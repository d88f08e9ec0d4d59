import { fileColumnsOf, type ImportKind } from '@sfr/contract';
import type { Message } from '@sfr/messages';

import type { Headings } from './findHeadings';
import { columnNamed, withCommas } from './phrases';

const HEADINGS_LISTED = 30;

/** Each of these kinds needs one of the two columns. */
const EITHER_COLUMN: Partial<Record<ImportKind, string[]>> = {
  routes: ['date', 'weekday'],
  portfolio: ['issue_date', 'due_date'],
};

// A report may name each customer on a line of its own.
const isNeeded = (kind: ImportKind, name: string) => !(kind === 'portfolio' && name === 'customer');

/** Why the rows under these headings cannot be read; empty when they can. */
export const headingProblems = (kind: ImportKind, { names, cellIndexes, choices }: Headings): Message[] => {
  const columns = fileColumnsOf(kind);
  const columnNames = columns.map(([name]) => name);
  const headings = names.slice(0, HEADINGS_LISTED);

  const wrongChoices = [...choices].flatMap(([name, heading]): Message[] => {
    if (!columnNames.includes(name))
      return [{ code: 'column_unknown', params: { column: name, columns: columnNames } }];
    return heading === '' || cellIndexes.has(name)
      ? []
      : [{ code: 'heading_unknown', params: { heading, column: columnNamed(name), headings } }];
  });
  if (wrongChoices.length > 0) return wrongChoices;

  const needs = columns.filter(([name, { required }]) => required && isNeeded(kind, name)).map(([name]) => [name]);
  const missing = [...needs, EITHER_COLUMN[kind] ?? []]
    .filter((either) => either.length > 0 && !either.some((name) => cellIndexes.has(name)))
    .map((either) => either.map(columnNamed).reduce((one, other) => ({ code: 'either', params: { one, other } })));
  return missing.length === 0 ? [] : [{ code: 'heading_missing', params: { columns: withCommas(missing), headings } }];
};
