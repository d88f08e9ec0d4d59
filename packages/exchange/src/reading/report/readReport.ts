import { IMPORT_COLUMNS } from '@sfr/contract';
import { addDays, type Day } from '@sfr/domain';
import type { Message } from '@sfr/messages';

import { writtenIn } from '../cellText';
import type { Headings } from '../findHeadings';
import { parseNumber } from '../parseNumber';
import { someOf } from '../phrases';
import { BadCell } from '../reading';
import { cellIn, type Field, type Line, type LineReading, type RawRow, readLines } from '../readLines';
import { filledTextsOf, isEmptyRow, type Sheet } from '../sheet';
import type { ReportFacts } from '../table';

import { classifyLines, introducedCustomer, type ReportLine } from './classifyLines';
import { currencyCodeOf, currencyMarkIn, isConvertedBalance } from './currencies';
import { followGroups, isDebt } from './followGroups';
import { likelyNumberHeading } from './likelyNumberHeading';
import { signCredits } from './signCredits';
import { statedDayOf } from './statedDayOf';
import { statusReaderOf } from './statuses';

const FOOTER_LINES = 5;
const LONGEST_TERMS = 366;

export interface Report {
  sheet: Sheet;
  headings: Headings;
  lines: Line[];
  fields: Field[];
  notices: Message[];
}

const fieldNamed = ({ fields }: Report, name: string) => fields.find((field) => field.name === name);

const headingOf = (report: Report, name: string) =>
  report.headings.names[fieldNamed(report, name)?.cellIndex ?? -1] ?? '';

/** Where each customer has its own headings, the first one's name stands above the first of them, among the titles. */
const titlesAndLines = (report: Report): { titles: Line[]; lines: Line[] } => {
  const { sheet, headings, lines } = report;
  const titles = sheet
    .slice(0, headings.index)
    .flatMap((cells, index) => (isEmptyRow(cells) ? [] : { row: index + 1, cells }));
  const last = titles.at(-1);
  if (!last || headings.cellIndexes.has('customer')) return { titles, lines };

  const [firstHeading] = filledTextsOf(sheet[headings.index] ?? []);
  const isUnderHeadings = ({ row }: Line) => filledTextsOf(sheet[row - 2] ?? [])[0] === firstHeading;
  const [first, ...later] = lines;
  const isGroup = filledTextsOf(first?.cells ?? []).length > 2 && later.some(isUnderHeadings);
  return introducedCustomer(last) || isGroup
    ? { titles: titles.slice(0, -1), lines: [last, ...lines] }
    : { titles, lines };
};

/** The currency of each balance: from its column, its heading, or its own sign where the signs differ. */
const currencyFieldOf = (report: Report, lines: Line[]): Field[] => {
  const heading = headingOf(report, 'balance');
  const column = fieldNamed(report, 'currency');
  const field = { name: 'currency', column: IMPORT_COLUMNS.portfolio.currency, cellIndex: -1 };
  const inHeading = currencyMarkIn(/\(.*\)|\b[A-Z]{3}$/.exec(heading)?.[0] ?? '');
  if (/^[A-Z]{3}$/.test(inHeading)) return [{ ...field, derive: () => inHeading }];
  if (isConvertedBalance(heading)) return [];
  if (column) return [{ ...column, reword: currencyCodeOf }];

  const balanceIndex = fieldNamed(report, 'balance')?.cellIndex ?? -1;
  const markIn = ({ cells }: Line) => currencyMarkIn(writtenIn(cells[balanceIndex]));
  const marks = new Set(lines.map(markIn));
  return marks.size > 1 ? [{ ...field, derive: markIn, reword: currencyCodeOf }] : [];
};

/** A report's customer may be on a line above, or named only by its tax ID. */
const fieldsOf = (report: Report): Field[] => {
  const named = fieldNamed(report, 'customer') ?? fieldNamed(report, 'tax_id');
  const customer = named && { ...named, name: 'customer', column: IMPORT_COLUMNS.portfolio.customer, blank: null };
  const others = report.fields.filter(({ name }) => !['customer', 'status', 'currency'].includes(name));
  return customer ? [customer, ...others] : others;
};

/** The status of each document, by its row. */
const statusesOf = (report: Report, documents: Line[]): Map<number, string> => {
  const field = fieldNamed(report, 'status');
  const statuses = new Map<number, string>();
  if (!field) return statuses;

  const statusOf = statusReaderOf(headingOf(report, 'status'), report.headings.recognised?.statuses);
  const unknown = new Set<string>();
  for (const line of documents) {
    const written = writtenIn(cellIn(line, field));
    const status = statusOf(written);
    if (status === undefined) unknown.add(written.slice(0, 60));
    else if (status !== 'open') statuses.set(line.row, status);
  }
  if (unknown.size > 0)
    report.notices.push({ code: 'report_unknown_statuses', params: { statuses: someOf([...unknown]) } });
  return statuses;
};

const numberDoubts = ({ headings, fields }: Report, documents: Line[]): Message[] => {
  if (headings.cellIndexes.has('number') || headings.choices.has('number')) return [];
  const heading = likelyNumberHeading(headings.names, fields, documents);
  return heading === undefined ? [] : [{ code: 'report_number_unread', params: { heading } }];
};

/** No report is printed before its last invoice, and few invoices are given a year to pay. */
const earliestPrintingOf = (documents: RawRow[]): Day => {
  const lastIn = (column: string) =>
    documents.reduce((last, { [column]: day }) => (typeof day === 'string' && day > last ? day : last), '');
  return lastIn('issue_date') || addDays(lastIn('due_date') || '2000-01-01', -LONGEST_TERMS);
};

/** Reads an accounting package's report of open documents, with its titles, groups, subtotals and footer. */
export const readReport = async (report: Report, reading: LineReading) => {
  const { settings, problems, usualDateOrder } = reading;
  const { titles, lines } = titlesAndLines(report);
  const ownFields = fieldsOf(report);
  const reportLines = await classifyLines(titles, lines, ownFields);
  const documentLines = reportLines.filter(({ role }) => role === 'document');
  const statuses = statusesOf(report, documentLines);
  const fields = [...ownFields, ...currencyFieldOf(report, documentLines)];

  // Of a total or a draft, only the figure matters, and a void document may have none.
  const balanceIndex = fieldNamed(report, 'balance')?.cellIndex ?? -1;
  const figuresOf = (line: ReportLine): Line => {
    if (line.role === 'document' && !statuses.has(line.row)) return line;
    const balance = line.cells[balanceIndex];
    const isMissing = line.role === 'document' && parseNumber(writtenIn(balance)) instanceof BadCell;
    return { row: line.row, cells: Object.assign([], { [balanceIndex]: isMissing ? 0 : balance }) };
  };
  const withFigures = reportLines.filter(({ role }) => role !== 'label').map(figuresOf);
  const doubts = numberDoubts(report, documentLines);
  const { rows, faulty, dates } = await readLines(withFigures, fields, reading);
  for (const row of rows) if (statuses.has(row.row)) row.status = statuses.get(row.row);

  const valuesInTurn = rows.values();
  const entries = reportLines.map(({ row, role, label }) => {
    const values = role === 'label' ? undefined : valuesInTurn.next().value;
    return { role, label, values: values ?? ({ row } as RawRow) };
  });
  const documents = entries.filter(({ role }) => role === 'document').map(({ values }) => values);
  signCredits(documents);
  const { undated, ...totals } = followGroups(entries, report.headings.recognised?.hasBareSubtotals);

  const debts = documents.concat(undated).filter(isDebt);
  for (const document of debts) {
    document.customer ||= document.tax_id;
    if (document.customer || faulty.has(document)) continue;
    problems.add({
      row: document.row,
      column: 'customer',
      value: '',
      why: { code: 'row_names_no_customer' },
      setting: 'mapping',
    });
    faulty.add(document);
  }
  if (statuses.size > 0) {
    report.notices.push({
      code: 'report_drafts_left_out',
      params: { count: statuses.size, rows: someOf([...statuses.keys()].map(String)) },
    });
  }

  const lastRow = documentLines.at(-1)?.row ?? 0;
  const footer = lines
    .slice(-FOOTER_LINES)
    .filter(({ row, cells }) => row > lastRow && filledTextsOf(cells).length <= 2);
  const isDated = settings.asOf !== undefined || Boolean(debts[0]?.as_of);
  const asOf = isDated
    ? null
    : statedDayOf({ titles, footer, dates, usualDateOrder, earliestPrinting: earliestPrintingOf(debts), problems });
  const facts: ReportFacts = { ...totals, asOf };
  return { rows: debts, faulty, report: facts, doubts };
};
