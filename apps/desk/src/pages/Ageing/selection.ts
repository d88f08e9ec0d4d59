import type { AgeingRow } from '@sfr/contract';
import type { Band } from '@sfr/domain';

/** The part of the ageing whose documents are open: a row, a band, or the place where they cross. */
export interface Selection {
  row?: Pick<AgeingRow, 'key' | 'label'>;
  band?: Band;
}
