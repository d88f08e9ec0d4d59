import type { CodeName, FormatFinding } from '@sfr/contract';
import type { BatchKind } from '@sfr/domain';
import type { Message } from '@sfr/messages';

import type { FormatContext } from '../exportFormat';
import type { FrozenByKind } from '../frozen';

/** The codes that one export uses, confirmed or default. A code that is not known is blank. */
export interface Codes extends Record<CodeName, string> {
  /** The format that they belong to. */
  format: string;
  taxCodeOf: (rate: number) => string;
  taxAccountOf: (rate: number) => string;
  unitCodeOf: (unit: string) => string;
  sellerCodeOf: (seller: string) => string;
  /** The tax codes that the company has confirmed. */
  confirmedTaxCodes: string[];
}

/** A single code of the profile, or one of its lists. */
export type CodeUse = CodeName | 'taxCodes' | 'taxAccounts' | 'unitCodes' | 'sellerCodes';

/** What is known about the system that reads a format. */
export interface Target {
  label: Message;
  secondImport: Message;
  /** The codes of a fresh installation. */
  defaults?: (company: FormatContext['company']) => Partial<Record<CodeName, string>>;
  /** A code that does not name its rate, such as that of "the" sales tax, is a default only for the company's rate. */
  taxCodeOf?: (rate: number, companyRate: number) => string;
  unitCodeOf?: (unit: string) => string;
  /** The codes that its files use, where they are not a layout whose columns say so. */
  uses?: Partial<Record<BatchKind, CodeUse[]>>;
  /** Its rules that a column cannot state. */
  checks?: { [Kind in BatchKind]?: (document: FrozenByKind[Kind], codes: Codes) => FormatFinding[] };
  /** A warning about confirmed tax codes. */
  taxNotices?: (codes: Codes) => FormatFinding[];
}
