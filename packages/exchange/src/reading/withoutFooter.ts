import type { Message } from '@sfr/messages';

import type { Field, Line } from './readLines';
import { filledTextsOf, textOf } from './sheet';
import { isBareTotal, isGrandTotal } from './totalWords';

const LONGEST_FOOTER = 10;

/** Figures, under a total's label or none, with none of the other codes or names that a record has. */
const isTotal = ({ cells }: Line, fields: Field[]): boolean => {
  const [label = ''] = filledTextsOf(cells);
  // A careless sum also adds up branches and phone numbers.
  const named = fields.filter(({ column, cellIndex }) => {
    const text = textOf(cells[cellIndex]);
    const isSummed =
      column.type === 'number' || (column.type === 'code' && !column.required && /^\d+$/.test(text) && text !== label);
    return text !== '' && !isSummed;
  });
  return named.length === 0 ? /\d/.test(label) : named.length === 1 && (isBareTotal(label) || isGrandTotal(label));
};

/** Several words alone in the first cell. One word may be a code that lost its row, and a later cell a name with no code. */
const isNote = ({ cells }: Line): boolean => filledTextsOf(cells).length === 1 && /\s/.test(textOf(cells[0]));

/** Leaves out the total and notes at the foot of a plain table, and says that it did. */
export const withoutFooter = (lines: Line[], fields: Field[], notices: Message[]): Line[] => {
  const footer: Line[] = [];
  for (const line of lines.slice(-LONGEST_FOOTER).reverse()) {
    if (!isTotal(line, fields) && !isNote(line)) break;
    footer.unshift(line);
  }
  for (const { row, cells } of footer) {
    notices.push({ code: 'row_is_footer', params: { row, text: filledTextsOf(cells)[0]?.slice(0, 60) ?? '' } });
  }
  return lines.slice(0, lines.length - footer.length);
};
