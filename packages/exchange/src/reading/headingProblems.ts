import { fileColumnsOf, type ImportKind } from '@sfr/contract';
import type { Message } from '@sfr/messages';

import type { Headings } from './findHeadings';
import { columnNamed, withCommas } from './phrases';
import type { Field } from './readLines';

const HEADINGS_LISTED = 30;

/** These kinds need one column of each pair. */
const EITHER_COLUMN: Partial<Record<ImportKind, string[][]>> = {
  routes: [['date', 'weekday']],
  portfolio: [['issue_date', 'due_date']],
  accounting_codes: [
    ['customer', 'product'],
    ['accounting_code', 'accounting_name'],
  ],
};

/** A file may lack these: a report names its customers above their documents, and the importer has a default list. */
const SPARED = ['portfolio.customer', 'prices.price_list'];

/** Why the rows under these headings cannot be read; empty when they can. */
export const headingProblems = (
  kind: ImportKind,
  { names, cellIndexes, choices }: Headings,
  fields: Field[],
): Message[] => {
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

  const found = new Set(fields.map(({ name }) => name));
  // A customer with a name is given a code.
  const isSpared = (name: string) =>
    SPARED.includes(`${kind}.${name}`) || (kind === 'customers' && name === 'code' && found.has('name'));
  const needs = columns.filter(([name, { required }]) => required && !isSpared(name)).map(([name]) => [name]);
  const missing = [...needs, ...(EITHER_COLUMN[kind] ?? [])]
    .filter((either) => !either.some((name) => found.has(name)))
    .map((either) => either.map(columnNamed).reduce((one, other) => ({ code: 'either', params: { one, other } })));
  return missing.length === 0 ? [] : [{ code: 'heading_missing', params: { columns: withCommas(missing), headings } }];
};
