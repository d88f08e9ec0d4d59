import type { Layout } from '@sfr/contract';
import type { BatchKind } from '@sfr/domain';

import type { FormatContext } from './exportFormat';
import { formatFrom, layoutWithCodes } from './findFormat';
import { distinctFindings } from './findings';
import type { FrozenByKind } from './frozen';
import { tableOf } from './layouts/columns';
import { layoutText } from './layouts/layoutText';
import { layoutSource } from './listFormats';

const ROWS_SHOWN = 4;

/** The first rows of some documents as a layout would write them, and what its check finds in the whole documents. */
export const previewLayout = <Kind extends BatchKind>(
  kind: Kind,
  layout: Layout,
  documents: readonly FrozenByKind[Kind][],
  context: FormatContext,
) => {
  const { codes, notices, check } = formatFrom(kind, layoutSource(layout), context);
  const { headingRows, start, rowsOf, joined } = layoutText(tableOf(kind, layoutWithCodes(layout, codes)), codes);
  const rows = documents.flatMap((document) => rowsOf(document).slice(0, ROWS_SHOWN));
  return {
    rows: [...headingRows, ...rows],
    text: layout.file === 'workbook' ? null : start + joined(rows),
    findings: distinctFindings([...notices, ...documents.flatMap(check)]),
  };
};
