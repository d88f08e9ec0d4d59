import type { Layout } from '@sfr/contract';
import type { Translator } from '@sfr/messages';

import { fileWords, layoutWords, rowWords } from './words';

/** A payment has no rates, so it stays whole. */
export const rowWordOf = (kind: Layout['kind'], rowPer: Layout['rowPer']) =>
  kind === 'orders' ? rowWords[`orders_${rowPer}`] : rowWords[rowPer === 'line' ? 'payments_line' : 'payments_order'];

export const describeLayout = ({ kind, file, columns, rowPer }: Layout, t: Translator): string =>
  t(layoutWords.described, {
    file: t(fileWords[file]),
    count: columns.length,
    row: t(rowWordOf(kind, rowPer)).toLowerCase(),
  });
