import { type Cell, fileColumnsOf, type FileLayout, type FileSettings, type ImportKind } from '@sfr/contract';
import type { Message } from '@sfr/messages';

import { writtenIn } from './cellText';
import { fieldsUnder } from './fieldsUnder';
import { findHeadings, type HeadingChoices, type Headings } from './findHeadings';
import { headingProblems } from './headingProblems';
import { linesOfPrices, PRICE_FIELDS, priceColumnsOf } from './priceColumns';
import { ProblemList } from './ProblemList';
import { type Field, type Line, type LineReading, readLines } from './readLines';
import { readSheet } from './readSheet';
import { readReport } from './report/readReport';
import { whyNotReceivables } from './report/whyNotReceivables';
import { filledTextsOf, isEmptyRow, type Sheet, textOf } from './sheet';
import { spreadWeekdays } from './spreadWeekdays';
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

const layoutOf = ({ index, names, recognised }: Headings, lines: Line[], fields: Field[]): FileLayout => {
  const sample = lines.slice(0, ROWS_SAMPLED).filter(({ cells }) => filledTextsOf(cells).length > 1);
  const exampleAt = (cellIndex: number) =>
    [sample, lines].map((some) => some.find(({ cells }) => textOf(cells[cellIndex]) !== '')).find(Boolean)?.cells[
      cellIndex
    ];
  return {
    headingRow: index + 1,
    headings: names,
    examples: names.map((_, cellIndex) => writtenIn(exampleAt(cellIndex)).slice(0, 60)),
    mapping: Object.fromEntries(
      fields.flatMap(({ name, cellIndex }) => (cellIndex < 0 ? [] : [[name, names[cellIndex] ?? '']])),
    ),
    alsoRead: [],
    recognised: recognised ? { package: recognised.maker.name, title: recognised.title } : null,
  };
};

/** For the advice in a refusal: rows that were parted at the wrong character still have the right one in them. */
const looksUnparted = (sheet: Sheet, { index, names }: Headings): boolean =>
  names.length === 1 || sheet.slice(index, index + ROWS_SAMPLED).some(([first]) => /[;\t|]/.test(textOf(first)));

const linesUnder = (sheet: Sheet, { index: headingIndex, cellIndexes }: Headings, problems: ProblemList): Line[] => {
  const headingCells = sheet[headingIndex] ?? [];
  const named = [...cellIndexes.values()];
  // A page's first row, or the lower half of headings that are merged over two.
  const isHeadingRow = (cells: Cell[]) =>
    named.length > 0 && named.every((cellIndex) => cells[cellIndex] === headingCells[cellIndex]);
  const lines: Line[] = [];

  for (let index = headingIndex + 1; index < sheet.length; index += 1) {
    const cells = sheet[index] ?? [];
    if (isEmptyRow(cells) || isHeadingRow(cells)) continue;

    const [stray] = cells.length > headingCells.length ? filledTextsOf(cells.slice(headingCells.length)) : [];
    if (stray === undefined) lines.push({ row: index + 1, cells });
    else problems.add({ row: index + 1, value: stray, why: { code: 'row_too_wide' } });
  }
  return lines;
};

interface Spread {
  lines: Line[];
  fields: Field[];
  /** The indexes of the columns that it was spread over. */
  alsoRead: number[];
  /** Of a products file. */
  priceLines?: Line[];
}

/** Where a row stands for several records: a route's days, or the lists of a price sheet. */
const spreadOf = (
  kind: ImportKind,
  { names, choices }: Headings,
  layout: FileLayout,
  lines: Line[],
  fields: Field[],
): Spread => {
  if (kind === 'routes') return spreadWeekdays(names, lines, fields);

  const has = (column: string) => fields.some(({ name }) => name === column);
  const hasLists = (kind === 'products' || kind === 'prices') && !choices.has('price') && !has('price_list');
  const lists = hasLists ? priceColumnsOf(layout, fields, kind === 'prices' && !has('price')) : [];
  const alsoRead = lists.map(({ cellIndex }) => cellIndex);
  if (lists.length === 0) return { lines, fields, alsoRead };
  if (kind === 'products') return { lines, fields, alsoRead, priceLines: linesOfPrices(lines, lists) };

  const plain = fields.flatMap(({ name, cellIndex }) => (name === 'price' ? { list: '', cellIndex } : []));
  const others = fields.filter(({ name }) => name !== 'price');
  return { lines: linesOfPrices(lines, [...plain, ...lists]), fields: [...others, ...PRICE_FIELDS], alsoRead };
};

/** A customer's code and a price's list may be left for the importer to fill in. They are then the empty text. */
const withBlanksLeftOpen = (kind: ImportKind, fields: Field[]): Field[] => {
  const open = fileColumnsOf(kind).find(([name]) =>
    ['customers.code', 'prices.price_list'].includes(`${kind}.${name}`),
  );
  if (!open) return fields;
  const [name, column] = open;
  const field = fields.find((found) => found.name === name) ?? { name, column, cellIndex: -1 };
  // Among prices that name their list, one that does not is a slip.
  if (name === 'price_list' && field.cellIndex >= 0) return fields;
  return [{ ...field, blank: '' }, ...fields.filter((other) => other !== field)];
};

export interface TableReading extends Pick<LineReading, 'hasLargeAmounts' | 'onProgress' | 'isLastReading'> {
  settings: FileSettings;
  /** Earlier heading choices, by the signature of the headings that they were made for. */
  remembered?: ReadonlyMap<string, HeadingChoices>;
}

/** Finds the table in a sheet and reads it as one kind, collecting every problem on the way. */
export const readTable = async <Kind extends ImportKind>(
  kind: Kind,
  sheet: Sheet,
  { remembered = new Map(), ...given }: TableReading,
): Promise<Table<Kind>> => {
  const headings = findHeadings(kind, sheet, headingChoicesOf(given.settings.map), remembered);
  const { index, names, signature, recognised } = headings;
  const problems = new ProblemList();
  const notices: Message[] = [];
  const allLines = linesUnder(sheet, headings, problems);
  const ownFields = fieldsUnder(kind, headings, allLines, given.settings);
  const layout = layoutOf(headings, allLines, ownFields);

  const ownLines = kind === 'portfolio' ? allLines : withoutFooter(allLines, ownFields, notices);
  const spread = spreadOf(kind, headings, layout, ownLines, ownFields);
  const { lines, fields } = spread;
  layout.alsoRead = spread.alsoRead.map((cellIndex) => names[cellIndex] ?? '');
  const table = { problems, notices, layout, signature };

  const wrongReport = kind === 'portfolio' ? whyNotReceivables(sheet.slice(0, index), headings) : undefined;
  const setting = looksUnparted(sheet, headings) ? 'separator' : 'mapping';
  const unreadable = new ProblemList();
  if (wrongReport) unreadable.add({ why: wrongReport });
  else for (const why of headingProblems(kind, headings, fields)) unreadable.add({ row: index + 1, why, setting });
  if (unreadable.count > 0) return { ...table, problems: unreadable, notices: [], rows: [], faultyRows: [] };

  const reading = { ...given, problems, writtenIn, usualDateOrder: recognised?.maker.dateOrder };
  if (kind === 'portfolio') {
    const { report, doubts, ...read } = await readReport({ sheet, headings, lines, fields, notices }, reading);
    return { ...table, ...rowsOf<Kind>(read), report, doubts };
  }

  const product = fields.flatMap((field) => (field.name === 'code' ? { ...field, name: 'product', blank: '' } : []));
  // Lines that were spread from one row share its cells.
  const sharing = { ...reading, isLastReading: false };
  const prices =
    spread.priceLines && (await readLines(spread.priceLines.splice(0), [...product, ...PRICE_FIELDS], sharing));
  const read = rowsOf<Kind>(
    await readLines(lines, withBlanksLeftOpen(kind, fields), lines === ownLines ? reading : sharing),
  );
  if (!prices) return { ...table, ...read };
  return { ...table, ...read, listPrices: rowsOf<'prices'>(prices).rows, mainList: recognised?.mainList };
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
  const table = await readTable(kind, sheet, { ...reading, isLastReading: true });
  table.notices.unshift(...notices);
  return table;
};
