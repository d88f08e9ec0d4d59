import { columnsOf, type ImportKind } from '@sfr/contract';

import type { Headings } from './findHeadings';

const HEADINGS_LISTED = 30;

/** Each of these kinds needs one of the two columns. */
const EITHER_COLUMN: Partial<Record<ImportKind, string[]>> = {
  routes: ['date', 'weekday'],
  portfolio: ['issue_date', 'due_date'],
};

// A report may name each customer on a line of its own.
const isNeeded = (kind: ImportKind, name: string) => !(kind === 'portfolio' && name === 'customer');

/** Why the rows under these headings cannot be read; empty when they can. */
export const headingProblems = (kind: ImportKind, { names, cellIndexes, choices }: Headings): string[] => {
  const columns = columnsOf(kind);
  const columnNames = columns.map(([name]) => name);
  const found = `The file's headings are: ${names.slice(0, HEADINGS_LISTED).join(', ')}`;

  const wrongChoices = [...choices].flatMap(([name, heading]) => {
    if (!columnNames.includes(name)) return [`There is no column "${name}". The columns are ${columnNames.join(', ')}`];
    return heading === '' || cellIndexes.has(name) ? [] : [`There is no heading "${heading}" for ${name}. ${found}`];
  });
  if (wrongChoices.length > 0) return wrongChoices;

  const needs = columns.filter(([name, { required }]) => required && isNeeded(kind, name)).map(([name]) => [name]);
  const missing = [...needs, EITHER_COLUMN[kind] ?? []]
    .filter((either) => either.length > 0 && !either.some((name) => cellIndexes.has(name)))
    .map((either) => either.join(' or '));
  return missing.length === 0 ? [] : [`No heading was found for ${missing.join(', ')}. ${found}`];
};
