import type { CheckItem, FormatFinding } from '@sfr/contract';
import type { Amount } from '@sfr/domain';
import type { Coded, Message } from '@sfr/messages';

export interface Finding extends Pick<CheckItem, 'kind' | 'level' | 'fix'> {
  why: Message | Coded;
  /** What the target's own rounding adds to the order's total. */
  difference?: Amount;
}

export const toFinding = ({ kind, blocking, why, fix, difference }: FormatFinding): Finding => ({
  kind,
  level: blocking ? 'blocking' : 'warning',
  why,
  fix,
  difference: difference?.total,
});

export const isBlocking = ({ level }: Finding): boolean => level === 'blocking';
