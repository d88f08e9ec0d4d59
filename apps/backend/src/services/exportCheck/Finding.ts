import type { CheckItem } from '@sfr/contract';
import type { Amount } from '@sfr/domain';

export interface Finding extends Pick<CheckItem, 'kind' | 'level' | 'message' | 'fix'> {
  /** What the target's own rounding adds to the order's total. */
  difference?: Amount;
}
