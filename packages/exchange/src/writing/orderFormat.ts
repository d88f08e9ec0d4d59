import type { AccountingNameKind, ExportProfile, FormatFinding } from '@sfr/contract';
import type { Company } from '@sfr/domain';

import type { FrozenOrder } from './frozenOrder';

export interface FormatContext {
  company: Pick<Company, 'id' | 'name' | 'currency' | 'taxRate'>;
  profile: ExportProfile;
}

/** One file being written. Its content is all that `add` returns, then what `close` returns. */
export interface FileWriter {
  add: (orders: readonly FrozenOrder[]) => Buffer;
  close: () => Buffer | Promise<Buffer>;
}

export interface FileLimits {
  orders: number;
  /** Leaves out the heading row. */
  rows: number;
  rowsOf: (order: FrozenOrder) => number;
}

/** How a format turns orders into files. */
export interface FormatWriter {
  extension: string;
  mediaType: string;
  /** Without them, one file holds a whole batch. */
  limits?: FileLimits;
  /** Whether the target finds customers and products by name alone, and so takes two with one name for the same. */
  matchesByName?: Record<AccountingNameKind, boolean>;
  /** False when the format takes any order, so that the check need not read them. */
  needsCheck: boolean;
  /** What the target would refuse or distort in one order. Most orders give nothing. */
  check: (order: FrozenOrder) => FormatFinding[];
  openFile: () => FileWriter;
}

/** A format, set up for one company. */
export interface OrderFormat extends FormatWriter {
  name: string;
  label: string;
  /** What the target does when it is given the same orders again. */
  secondImport: string;
  /** Findings about the export as a whole. None of them blocks. */
  notices: FormatFinding[];
}
