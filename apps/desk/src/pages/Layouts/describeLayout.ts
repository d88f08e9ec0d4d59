import type { Layout } from '@sfr/contract';
import type { Translator } from '@sfr/messages';

import { fileWords, layoutWords, rowWords } from './words';

export const describeLayout = ({ kind, file, columns, rowPer }: Layout, t: Translator): string =>
  t(layoutWords.described, {
    file: t(fileWords[file]),
    count: columns.length,
    row: t(rowWords[`${kind}_${rowPer}`]).toLowerCase(),
  });
