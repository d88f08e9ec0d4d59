import type { Layout } from '@sfr/contract';

import { formatFrom } from './findFormat';
import { distinctFindings } from './findings';
import type { FrozenOrder } from './frozenOrder';
import { layoutText } from './layouts/layoutText';
import { ownSource } from './listFormats';
import type { FormatContext } from './orderFormat';

const LINES_SHOWN = 4;

/** The first lines of some orders as a layout would write them, and what its check finds in the whole orders. */
export const previewLayout = (layout: Layout, orders: readonly FrozenOrder[], context: FormatContext) => {
  const format = formatFrom(ownSource(layout), context);
  const { headingRows, start, rowsOf, textOf } = layoutText(layout, format.codes);
  const shown = orders.map((order) => ({ ...order, lines: order.lines.slice(0, LINES_SHOWN) }));
  return {
    rows: [...headingRows, ...shown.flatMap(rowsOf)],
    text: layout.file === 'workbook' ? null : start + textOf(shown),
    findings: distinctFindings([...format.notices, ...orders.flatMap(format.check)]),
  };
};
