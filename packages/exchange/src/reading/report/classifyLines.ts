import { foldText } from '@sfr/domain';

import { forEachPaced } from '../forEachPaced';
import { parseDay } from '../parseDay';
import { parseNumber } from '../parseNumber';
import { BadCell } from '../reading';
import type { Field, Line, LineReading } from '../readLines';
import { filledTextsOf, type Sheet } from '../sheet';
import { mentionsTotal } from '../totalWords';

const PAGE_NUMBER = /\b(page|pagina|pag)[.:]? ?\d+( ?(of|de|\/) ?\d+)?$/;
const CUSTOMER_PREFIX = /^(customer|client|cliente|account|tercero)\s*:\s*/i;

/**
 * A `document` is an open item. A `label` has no balance: it names a group, or is a note. A `sum` has a balance with no
 * date or number: it is a total if the documents next to it bear that out, and otherwise a document that lacks its date.
 */
export interface ReportLine extends Line {
  role: 'document' | 'label' | 'sum';
  label: string;
}

const isFigure = (text: string) => !(parseNumber(text) instanceof BadCell);

export const classifyLines = async (titles: Sheet, lines: Line[], fields: Field[], { writtenIn }: LineReading) => {
  const titleTexts = new Set(titles.map((cells) => filledTextsOf(cells).join()));
  const cellIndexes = new Map(fields.map(({ name, cellIndex }) => [name, cellIndex]));
  const textIn = ({ cells }: Line, name: string) => {
    const cellIndex = cellIndexes.get(name);
    return cellIndex === undefined ? '' : (writtenIn(cells[cellIndex]) ?? '');
  };

  const knownDates = new Set<string>();
  const isDate = (text: string) => {
    if (!knownDates.has(text) && !(parseDay(text) instanceof BadCell)) knownDates.add(text);
    return knownDates.has(text);
  };

  const classify = (line: Line): ReportLine | undefined => {
    const { row, cells } = line;
    const balance = textIn(line, 'balance');
    const dates = [textIn(line, 'issue_date'), textIn(line, 'due_date')];
    if (balance !== '' && dates.some(isDate)) return { row, cells, role: 'document', label: '' };

    const texts = filledTextsOf(cells);
    // A customer's code in the date column can pass for a day number.
    const isDated = dates.some((text) => /\D/.test(text) && isDate(text));
    const isPageFurniture =
      titleTexts.has(texts.join()) ||
      balance.endsWith('%') ||
      (isDated && texts.length === 1) ||
      (!isFigure(balance) && texts.some((text) => PAGE_NUMBER.test(foldText(text))));
    if (isPageFurniture) return undefined;

    const names = new Set([textIn(line, 'customer'), textIn(line, 'number'), ...dates].filter(Boolean));
    const label = [...names][0] ?? texts.find((text) => !isFigure(text)) ?? '';
    const as = (role: ReportLine['role']) => ({ row, cells, role, label: label.replace(CUSTOMER_PREFIX, '') });

    if (isDated) return as('document');
    if (texts.length === 1 && label !== '') return as('label');
    if (balance === '') return as(textIn(line, 'amount') === '' || mentionsTotal(label) ? 'label' : 'document');
    return as(names.size > 1 ? 'document' : 'sum');
  };

  const classified: ReportLine[] = [];
  await forEachPaced(lines, (line) => {
    const reportLine = classify(line);
    if (reportLine) classified.push(reportLine);
  });
  return classified;
};
