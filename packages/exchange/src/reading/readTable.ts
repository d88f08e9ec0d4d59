import { type Cell, fileColumnsOf, type FileLayout, type FileSettings, type ImportKind } from '@sfr/contract';

import { writtenIn } from './cellText';
import { findHeadings, type HeadingChoices, type Headings, isNegatedHeading } from './findHeadings';
import { headingProblems } from './headingProblems';
import { ProblemList } from './ProblemList';
import { type Line, type LineReading, readLines } from './readLines';
import { readSheet } from './readSheet';
import { readReport } from './report/readReport';
import { filledTextsOf, isEmptyRow, type Sheet, textOf } from './sheet';
import { rowsOf, type Table } from './table';
import { withoutFooter } from './withoutFooter';

const ROWS_SAMPLED = 50;

/** The choices in a list of `COLUMN=HEADING`. */
export const headingChoicesOf = (map: FileSettings['map'] = []): HeadingChoices =>
  new Map(
    [map].flat().map((pair) => {
      const [column = '', ...heading] = pair.split('=');
      return [column.trim(), heading.join('=').trim()];
    }),
  );

const layoutOf = (sheet: Sheet, { index, names, cellIndexes }: Headings): FileLayout => {
  const sample = sheet.slice(index + 1, index + 1 + ROWS_SAMPLED).filter((cells) => filledTextsOf(cells).length > 1);
  return {
    headingRow: index + 1,
    headings: names,
    examples: names.map((_, at) => sample.map((cells) => writtenIn(cells[at]).slice(0, 60)).find(Boolean) ?? ''),
    mapping: Object.fromEntries([...cellIndexes].map(([name, cellIndex]) => [name, names[cellIndex] ?? ''])),
  };
};

/** For the advice in a refusal: rows that were parted at the wrong character still have the right one in them. */
const looksUnparted = (sheet: Sheet, { index, names }: Headings): boolean =>
  names.length === 1 || sheet.slice(index, index + ROWS_SAMPLED).some(([first]) => /[;\t|]/.test(textOf(first)));

const linesUnder = (sheet: Sheet, headings: Headings, problems: ProblemList): Line[] => {
  const headingCells = sheet[headings.index] ?? [];
  const isHeadingRow = (cells: Cell[]) => cells.every((cell, cellIndex) => cell === headingCells[cellIndex]);
  const lines: Line[] = [];

  for (let index = headings.index + 1; index < sheet.length; index += 1) {
    const cells = sheet[index] ?? [];
    if (isEmptyRow(cells) || (cells.length === headingCells.length && isHeadingRow(cells))) continue;

    const [stray] = cells.length > headingCells.length ? filledTextsOf(cells.slice(headingCells.length)) : [];
    if (stray === undefined) lines.push({ row: index + 1, cells });
    else problems.add({ row: index + 1, value: stray, why: { code: 'row_too_wide' } });
  }
  return lines;
};

export interface TableReading {
  settings: FileSettings;
  /** Earlier heading choices, by the signature of the headings that they were made for. */
  remembered?: ReadonlyMap<string, HeadingChoices>;
  onProgress?: LineReading['onProgress'];
}

/** Finds the table in a sheet and reads it as one kind, collecting every problem on the way. */
export const readTable = async <Kind extends ImportKind>(
  kind: Kind,
  sheet: Sheet,
  { settings, remembered = new Map(), onProgress }: TableReading,
): Promise<Table<Kind>> => {
  const headings = findHeadings(kind, sheet, headingChoicesOf(settings.map), remembered);
  const problems = new ProblemList();
  const table = { problems, notices: [], layout: layoutOf(sheet, headings), signature: headings.signature };

  for (const why of headingProblems(kind, headings)) {
    problems.add({
      row: headings.index + 1,
      why,
      setting: looksUnparted(sheet, headings) ? 'separator' : 'mapping',
    });
  }
  if (problems.count > 0) return { ...table, rows: [], faultyRows: [] };

  const fields = fileColumnsOf(kind).flatMap(([name, column]) => {
    const cellIndex = headings.cellIndexes.get(name);
    if (cellIndex === undefined) return [];
    return [{ name, column, cellIndex, isNegated: isNegatedHeading(headings.names[cellIndex] ?? '') }];
  });
  const lines = linesUnder(sheet, headings, problems);
  const reading = { settings, problems, writtenIn, onProgress };

  if (kind === 'portfolio') {
    const { report, ...read } = await readReport(sheet.slice(0, headings.index), lines, fields, reading);
    return { ...table, ...rowsOf<Kind>(read), report };
  }
  return { ...table, ...rowsOf<Kind>(await readLines(withoutFooter(lines, fields, table.notices), fields, reading)) };
};

/** Opens a file, and reads the table in it as one kind. */
export const readFile = async <Kind extends ImportKind>(kind: Kind, bytes: Buffer, reading: TableReading) => {
  const { settings, remembered = new Map() } = reading;
  const chosen = headingChoicesOf(settings.map);
  const { sheet, notices } = await readSheet(
    bytes,
    settings,
    (top) => findHeadings(kind, top, chosen, remembered).score,
  );
  const table = await readTable(kind, sheet, reading);
  table.notices.unshift(...notices);
  return table;
};
