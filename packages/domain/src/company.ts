import type { Language } from '@sfr/messages';

import type { Decimals } from './money';

export const DEFAULT_AGEING_EDGES: readonly number[] = [30, 60, 90];

export interface Company {
  id: string;
  name: string;
  /** An ISO 4217 code. */
  currency: string;
  /** Of what customers receive: receipts and statements. */
  language: Language;
  /** A fraction: 0.19 is 19%. A product can have its own. */
  taxRate: number;
  decimals: Decimals;
  /** Only how the phone shows them: prices are always net underneath. */
  showPricesWithTax: boolean;
  maxDiscountPct: number;
  blockOutOfStock: boolean;
  /** Whether sellers record payments, promises and disputes. */
  collecting: boolean;
  /** Null from a server that names none; the first price list then stands in. */
  defaultPriceListId: string | null;
  /** The last day overdue of each ageing bucket but the oldest, ascending. */
  ageingEdges: readonly number[];
}
