import { type Field, type Line, type LineReading, type ReadLines, readLines } from '../readLines';
import type { Sheet } from '../sheet';
import type { ReportFacts } from '../table';

import { asOfInTitles } from './asOfInTitles';
import { classifyLines, type ReportLine } from './classifyLines';
import { followGroups } from './followGroups';
import { signCredits } from './signCredits';

/** Reads an accounting package's report of open documents, with its titles, groups, subtotals and footer. */
export const readReport = async (
  titles: Sheet,
  lines: Line[],
  fields: Field[],
  reading: LineReading,
): Promise<ReadLines & { report: ReportFacts }> => {
  const reportLines = await classifyLines(titles, lines, fields, reading);
  const balanceIndex = fields.find(({ name }) => name === 'balance')?.cellIndex;
  const figuresOf = (line: ReportLine): Line =>
    line.role === 'document'
      ? line
      : { row: line.row, cells: line.cells.map((cell, cellIndex) => (cellIndex === balanceIndex ? cell : null)) };

  const customerMayBeBlank = fields.map((field) =>
    field.name === 'customer' ? { ...field, column: { ...field.column, required: false } } : field,
  );
  const withFigures = reportLines.filter(({ role }) => role !== 'label').map(figuresOf);
  const { rows, faulty, dates } = await readLines(withFigures, customerMayBeBlank, reading);

  const valuesInTurn = rows.values();
  const entries = reportLines.map(({ row, role, label }) => {
    const values = role === 'label' ? undefined : valuesInTurn.next().value;
    return { role, label, values: values ?? ({ row } as (typeof rows)[number]) };
  });
  const documents = entries.filter(({ role }) => role === 'document').map(({ values }) => values);
  signCredits(documents);
  const { undated, ...totals } = followGroups(entries);

  const all = documents.concat(undated).filter(({ status }) => status !== 'draft' && status !== 'void');
  for (const document of all.filter((values) => !values.customer && !faulty.has(values))) {
    const why = { code: 'row_names_no_customer' } as const;
    reading.problems.add({ row: document.row, column: 'customer', value: '', why, setting: 'mapping' });
    faulty.add(document);
  }
  return { rows: all, faulty, report: { ...totals, asOf: asOfInTitles(titles, dates) } };
};
