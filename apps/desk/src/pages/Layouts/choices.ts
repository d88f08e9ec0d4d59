import {
  DATE_STYLES,
  type Layout,
  LAYOUT_ENCODINGS,
  type LayoutField,
  LINE_FIELDS,
  ORDER_FIELDS,
  ROW_FIELDS,
} from '@sfr/contract';
import { countOf } from '@sfr/domain';
import { ENCODING_LABELS } from '@sfr/exchange/portable';

import type { Choice } from '../../components';

const choicesOf = (labels: Record<string, string>): Choice[] =>
  Object.entries(labels).map(([value, label]) => ({ value, label }));

const FILE_LABELS: Record<Layout['file'], string> = {
  delimited: 'Delimited text',
  'fixed-width': 'Fixed-width text',
  workbook: 'Excel workbook',
};

export const CHOICES = {
  file: choicesOf(FILE_LABELS),
  delimiter: choicesOf({ ',': 'Comma', ';': 'Semicolon', '\t': 'Tab', '|': 'Bar' }),
  rowPer: choicesOf({ line: 'Line', order: 'Order' }),
  orderCells: choicesOf({ repeated: 'On every row', blank: 'On its first row only' }),
  decimalMark: choicesOf({ '.': '1234.50', ',': '1234,50' }),
  dateStyle: DATE_STYLES.map((style) => ({ value: style, label: style })),
  encoding: LAYOUT_ENCODINGS.map((encoding) => ({ value: encoding, label: ENCODING_LABELS[encoding] })),
};

export const FIELD_GROUPS: { label: string; fields: readonly LayoutField[] }[] = [
  { label: 'The order', fields: ORDER_FIELDS },
  { label: 'The line', fields: LINE_FIELDS },
  { label: 'Every row', fields: ROW_FIELDS },
];

export const describeLayout = ({ file, columns, rowPer }: Layout): string =>
  `${FILE_LABELS[file]}, ${countOf(columns.length, 'column')}, a row per ${rowPer}`;
