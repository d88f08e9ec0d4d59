import { foldText } from '@sfr/domain';

import { writtenIn } from '../cellText';
import { forEachPaced } from '../forEachPaced';
import { parseDay } from '../parseDay';
import { parseNumber } from '../parseNumber';
import { BadCell } from '../reading';
import type { Field, Line } from '../readLines';
import { filledTextsOf } from '../sheet';
import { mentionsTotal } from '../totalWords';

const PAGE_NUMBER = /\b(page|pagina|pag)[.:]? ?\d+( ?(of|de|\/) ?\d+)?$/;
const SHARE_OF_TOTAL = /^(percent(age)?s?|porcentajes?|participacion|%)( (of|del|sobre el) total)?\W*$/;
const ACCOUNT_DETAIL = /^(turnover|credit limit|cupo(?: de credito)?|limite de credito)\W*$/;
const CUSTOMER_PREFIX = /^(?:customer|client|cliente|account|a\/c|tercero|nit)(?: code| id| no\.?)?\s*:\s*(.*)$/i;

/**
 * A `document` is an open item. A `label` has no balance: it names a group, or is a note. A `sum` has a balance with no
 * date or number: it is a total if the documents next to it bear that out, and otherwise a document that lacks its date.
 */
export interface ReportLine extends Line {
  role: 'document' | 'label' | 'sum';
  label: string;
}

const isFigure = (text: string) => !(parseNumber(text) instanceof BadCell);

/** The customer on a line such as "Customer: Acme", or "A/C:" with the code in the next cell. */
export const introducedCustomer = ({ cells }: Line): string | undefined => {
  const [first = '', second] = filledTextsOf(cells);
  const named = CUSTOMER_PREFIX.exec(first)?.[1];
  return named === '' ? second : named;
};

export const classifyLines = async (titles: Line[], lines: Line[], fields: Field[]) => {
  const titleTexts = new Set(titles.map(({ cells }) => filledTextsOf(cells).join()));
  const cellIndexes = new Map(fields.map(({ name, cellIndex }) => [name, cellIndex]));
  const textIn = ({ cells }: Line, name: string) => writtenIn(cells[cellIndexes.get(name) ?? -1]);

  const knownDates = new Set<string>();
  const isDate = (text: string) => {
    if (!knownDates.has(text) && !(parseDay(text) instanceof BadCell)) knownDates.add(text);
    return knownDates.has(text);
  };

  const classify = (line: Line): ReportLine | undefined => {
    const { row, cells } = line;
    const as = (role: ReportLine['role'], label = '') => ({ row, cells, role, label });
    const balance = textIn(line, 'balance');
    const dates = [textIn(line, 'issue_date'), textIn(line, 'due_date')];
    // A customer's code in the date column can pass for a day number.
    const isDated = dates.some((text) => /\D/.test(text) && isDate(text));
    if (balance !== '' && isDated) return as('document');

    const introduced = introducedCustomer(line);
    if (introduced) return as(isFigure(balance) && filledTextsOf(cells).length <= 2 ? 'sum' : 'label', introduced);
    if (balance !== '' && dates.some(isDate)) return as('document');

    const texts = filledTextsOf(cells);
    const isPageFurniture =
      titleTexts.has(texts.join()) ||
      balance.endsWith('%') ||
      texts.some((text) => SHARE_OF_TOTAL.test(foldText(text))) ||
      (texts.length === 2 && ACCOUNT_DETAIL.test(foldText(texts[0] ?? ''))) ||
      (isDated && texts.length === 1) ||
      (!isFigure(balance) && texts.some((text) => PAGE_NUMBER.test(foldText(text))));
    if (isPageFurniture) return undefined;

    const number = textIn(line, 'number');
    const names = [...new Set([textIn(line, 'customer'), number, ...dates].filter(Boolean))];
    const words = texts.filter((text) => !isFigure(text));
    const label = names[0] ?? words[0] ?? (texts.length === 1 && balance === '' ? (texts[0] ?? '') : '');
    // A total's line can have other words on it, such as its currency, but no document's number.
    const total = number === '' || mentionsTotal(number) ? words.find(mentionsTotal) : undefined;

    if (isDated) return as('document');
    if (texts.length === 1 && label !== '') return as('label', label);
    if (balance === '') return as(textIn(line, 'amount') === '' || total ? 'label' : 'document', label);
    if (total) return as('sum', total);
    return as(names.length > 1 ? 'document' : 'sum', label);
  };

  const classified: ReportLine[] = [];
  await forEachPaced(lines, (line) => {
    const reportLine = classify(line);
    if (reportLine) classified.push(reportLine);
  });
  return classified;
};
