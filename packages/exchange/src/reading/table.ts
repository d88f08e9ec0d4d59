import type { FileLayout, ImportKind, ImportRow } from '@sfr/contract';
import type { Amount, Day } from '@sfr/domain';
import type { Message } from '@sfr/messages';

import type { ProblemList } from './ProblemList';
import type { ReadLines } from './readLines';

/** What a portfolio report says about itself. */
export interface ReportFacts {
  asOf: Day | null;
  total: Amount | null;
  /** Subtotals that the documents above them do not add up to. */
  wrongSubtotals: { row: number; stated: Amount }[];
}

/** A file or a push, read into rows of one kind. */
export interface Table<Kind extends ImportKind> {
  rows: ImportRow<Kind>[];
  /** Rows with a cell that could not be read. What they name can still be checked. */
  faultyRows: (Partial<ImportRow<Kind>> & { row: number })[];
  problems: ProblemList;
  notices: Message[];
  doubts?: Message[];
  layout?: FileLayout;
  /** Tells files with these headings from others, for remembering how they were mapped. */
  signature?: string;
  report?: ReportFacts;
  /** The prices in a products file's columns for each list. */
  listPrices?: ImportRow<'prices'>[];
  /** The one of those lists that the file's package sells at. */
  mainList?: string;
}

/** The lines were read by the kind's own columns, so the rows without a problem have its shape. */
export const rowsOf = <Kind extends ImportKind>({ rows, faulty }: ReadLines) =>
  ({
    rows: faulty.size === 0 ? rows : rows.filter((row) => !faulty.has(row)),
    faultyRows: [...faulty],
  }) as unknown as Pick<Table<Kind>, 'rows' | 'faultyRows'>;
