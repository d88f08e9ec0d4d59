import type { Account, FormatFinding } from '@sfr/contract';

import type { FrozenOrder } from '../frozenOrder';

/** The codes that one export uses, confirmed or default. A code that is not known is blank. */
export interface Codes extends Record<Account, string> {
  /** The format that they belong to. */
  format: string;
  taxCodeOf: (rate: number) => string;
  unitCodeOf: (unit: string) => string;
}

/** What is known about the system that reads a format. */
export interface Target {
  label: string;
  secondImport: string;
  /** The accounts of a fresh installation. */
  accounts?: Partial<Record<Account, string>>;
  taxCodeOf?: (rate: number) => string;
  unitCodeOf?: (unit: string) => string;
  /** Its rules that a column cannot state. */
  check?: (order: FrozenOrder, codes: Codes) => FormatFinding[];
}
