import { type Cell, fileColumnsOf, type FileSettings, type ImportColumn, type ImportKind } from '@sfr/contract';

import { writtenIn } from './cellText';
import { REWORDINGS } from './cellWords';
import type { Headings } from './findHeadings';
import { headingKey, keysIn } from './headingKey';
import { parseFlag } from './parseChoices';
import { cellReaderOf } from './readCell';
import { BadCell } from './reading';
import { cellIn, type Field, type Line } from './readLines';
import { DOUBTFUL_HEADINGS, GROSS_PRICE_HEADINGS, NEGATED_HEADINGS } from './usualHeadings';

const LINES_SAMPLED = 200;
const BLANK_TAXES = { company: null, zero: 0 };
const TAX_UNSAID = new BadCell({ code: 'cell_blank_tax' }, 'blankTax');

/** A program that holds codes as decimal numbers writes 1001 as 1001.0. */
const FLOAT_CODE = /^\d+[.,]0$/;

const negated = (written: string): string => {
  const flag = parseFlag(written);
  return typeof flag === 'number' ? String(1 - flag) : written;
};

const textsIn = (lines: Line[], field: Field): string[] =>
  lines
    .slice(0, LINES_SAMPLED)
    .map((line) => writtenIn(cellIn(line, field)))
    .filter(Boolean);

const rewordingOf = (kind: ImportKind, field: Field, heading: string, lines: Line[]): Field['reword'] => {
  const rewording = REWORDINGS[`${kind}.${field.name}`];
  if (rewording) return (written) => rewording(written, heading);
  if (NEGATED_HEADINGS.includes(headingKey(heading))) return negated;

  const codes = field.column.type === 'code' ? textsIn(lines, field) : [];
  const areFloats = codes.length > 1 && codes.every((code) => FLOAT_CODE.test(code));
  return areFloats ? (written) => (FLOAT_CODE.test(written) ? written.slice(0, -2) : written) : undefined;
};

const fits = (field: Field, lines: Line[]): boolean => {
  const read = cellReaderOf(field.column);
  const texts = textsIn(lines, field).map((text) => field.reword?.(text) ?? text);
  return texts.some((text) => text === '' || !(read(text, text) instanceof BadCell));
};

/** In our own column a blank is the company's rate. Among another's rates it could as well be none. */
const blankTaxOf = (field: Field, heading: string, lines: Line[], { blankTax }: FileSettings): Field['blank'] => {
  if (blankTax) return BLANK_TAXES[blankTax];
  const isOurs = keysIn(field.name).includes(headingKey(heading));
  return isOurs || lines.every((line) => writtenIn(cellIn(line, field)) === '') ? null : TAX_UNSAID;
};

/** How each column that the file has is read. A heading that turns out to mean something else is dropped. */
export const fieldsUnder = (kind: ImportKind, headings: Headings, lines: Line[], settings: FileSettings): Field[] => {
  const { names, cellIndexes, choices, recognised } = headings;
  const indexOfHeading = new Map(names.map((name, cellIndex) => [headingKey(name), cellIndex]));
  const headingOf = (column: string) => names[cellIndexes.get(column) ?? -1] ?? '';

  const derivationOf = (name: string): ((line: Line) => Cell) | undefined => {
    if (choices.has(name)) return undefined;
    const derive = recognised?.derived?.[name];
    if (derive)
      return ({ cells }) => derive((heading) => writtenIn(cells[indexOfHeading.get(headingKey(heading)) ?? -1]));
    const isGross = name === 'includes_tax' && GROSS_PRICE_HEADINGS.includes(headingKey(headingOf('price')));
    return isGross ? () => true : undefined;
  };

  const fieldOf = (name: string, column: ImportColumn): Field[] => {
    const heading = headingOf(name);
    const field: Field = { name, column, cellIndex: cellIndexes.get(name) ?? -1, derive: derivationOf(name) };
    if (field.cellIndex < 0 && !field.derive) return [];

    field.reword = rewordingOf(kind, field, heading, lines);
    if (name === 'tax_pct') field.blank = blankTaxOf(field, heading, lines, settings);
    const isDoubtful =
      kind !== 'portfolio' &&
      !choices.has(name) &&
      headingKey(heading) !== name &&
      DOUBTFUL_HEADINGS.includes(headingKey(heading));
    return isDoubtful && !fits(field, lines) ? [] : [field];
  };

  return fileColumnsOf(kind).flatMap(([name, column]) => fieldOf(name, column));
};
