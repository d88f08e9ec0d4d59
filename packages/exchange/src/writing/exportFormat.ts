import type { AccountingNameKind, ExportProfile, FormatFinding } from '@sfr/contract';
import type { Company } from '@sfr/domain';
import type { Message } from '@sfr/messages';

export interface FormatContext {
  company: Pick<Company, 'id' | 'name' | 'currency' | 'taxRate'>;
  profile: ExportProfile;
}

/** One file being written. Its content is all that `add` returns, then what `close` returns. */
export interface FileWriter<Frozen> {
  add: (documents: readonly Frozen[]) => Buffer;
  close: () => Buffer | Promise<Buffer>;
}

export interface FileLimits<Frozen> {
  documents: number;
  /** Leaves out the heading row. */
  rows: number;
  rowsOf: (document: Frozen) => number;
}

/** What the target would refuse or distort in one document. Most give nothing. */
export type Check<Frozen> = (document: Frozen) => FormatFinding[];

/** How a format turns orders, or payments, into files. */
export interface FormatWriter<Frozen> {
  extension: string;
  mediaType: string;
  /** Without them, one file holds a whole batch. */
  limits?: FileLimits<Frozen>;
  /** Whether the target finds customers and products by name alone, and so takes two with one name for the same. */
  matchesByName?: Record<AccountingNameKind, boolean>;
  /** False when the format takes any document, so that the check need not read them. */
  needsCheck: boolean;
  check: Check<Frozen>;
  openFile: () => FileWriter<Frozen>;
}

export interface FormatFacts extends Pick<FormatWriter<never>, 'matchesByName'> {
  name: string;
  label: Message;
  /** What the target does when it is given the same documents again. */
  secondImport: Message;
  /** Findings about the export as a whole. None of them blocks. */
  notices: FormatFinding[];
}

/** A format, set up for one company. */
export interface ExportFormat<Frozen> extends FormatWriter<Frozen>, FormatFacts {}
