import type { ImportKind } from '@sfr/contract';
import type { Wording } from '@sfr/messages';

/** The text of a row's cell under a heading; empty when the file has no such heading. */
export type Under = (heading: string) => string;

/** One file that a package saves. Headings are listed with ", " between them, whatever their case or punctuation. */
export interface PackageFile {
  kind: ImportKind;
  /** What the package calls it. */
  title: string;
  /** How to save it. */
  steps: Wording;
  /** A file with all of these headings is this one. */
  signs: string;
  /** By column, the headings that are tried before the usual ones. */
  headings?: Record<string, string>;
  /** Columns whose value is worked out from the row. */
  derived?: Record<string, (under: Under) => string>;
  /** Its own words for documents that are no debt. */
  statuses?: { draft?: string; void?: string };
  /** Each customer's subtotal is a row that only repeats the customer. */
  hasBareSubtotals?: boolean;
  /** Of its price lists, the one that it sells at unless told otherwise. */
  mainList?: string;
}

export interface AccountingPackage {
  id: string;
  name: string;
  /** Our export format that it reads, if any. */
  format?: string;
  /** How it writes a date that could go either way, where that does not depend on its settings. */
  dateOrder?: 'dmy' | 'mdy';
  files: PackageFile[];
}
