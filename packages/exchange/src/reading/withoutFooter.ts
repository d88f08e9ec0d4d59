import type { Message } from '@sfr/messages';

import type { Field, Line } from './readLines';
import { filledTextsOf, textOf } from './sheet';
import { isBareTotal, isGrandTotal } from './totalWords';

const LONGEST_FOOTER = 10;

/** A label and figures, with none of the other codes or names that a record has. */
const isTotal = ({ cells }: Line, fields: Field[]): boolean => {
  const [label = ''] = filledTextsOf(cells);
  const named = fields.filter(({ column, cellIndex }) => column.type !== 'number' && textOf(cells[cellIndex]) !== '');
  return (isBareTotal(label) || isGrandTotal(label)) && named.length <= 1;
};

/** One cell of several words cannot be a record, since every kind needs two. One word may be a code that lost its row. */
const isNote = ({ cells }: Line): boolean => {
  const texts = filledTextsOf(cells);
  return texts.length === 1 && /\s/.test(texts[0] ?? '');
};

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
