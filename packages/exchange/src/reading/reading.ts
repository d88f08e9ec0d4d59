import type { ImportProblem } from '@sfr/contract';
import type { Message } from '@sfr/messages';

/** A cell that cannot be read, and why. */
export class BadCell {
  constructor(
    readonly why: Message,
    /** The setting that would settle it. */
    readonly setting?: ImportProblem['setting'],
  ) {}
}

export type DecimalMark = 'point' | 'comma';
export type DateOrder = 'dmy' | 'mdy';
export type Convention = DecimalMark | DateOrder;

/**
 * A number or date whose spelling depends on a convention, with its value under each one that it fits. 13/01/2026 fits
 * one, and so shows which the file follows; 01/02/2026 fits both.
 */
export class Spelled<Value extends string | number> {
  constructor(readonly values: Partial<Record<Convention, Value>>) {}
}
