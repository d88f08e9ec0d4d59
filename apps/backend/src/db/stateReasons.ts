import { type Coded, inEnglish, type Message, plainText } from '@sfr/messages';

import type { Tables } from './tables';

export const holdReasonsIn = (stored: string | null): Message[] => JSON.parse(stored ?? '[]') as Message[];

export const storedHoldReasons = (reasons: Message[]): string | null =>
  reasons.length === 0 ? null : JSON.stringify(reasons);

/** Why an order is held or cancelled: in English for programs, and coded for a reader. */
export const stateReasonsOf = (
  order: Pick<Tables['orders'], 'stateReason' | 'holdReasons'>,
): { stateReason: string | null; stateWhy: Coded | null } => {
  const reasons = holdReasonsIn(order.holdReasons);
  if (order.stateReason !== null) reasons.push(plainText(order.stateReason));
  if (reasons.length === 0) return { stateReason: null, stateWhy: null };
  const stateWhy = reasons.reduce((first, second): Message => ({ code: 'held_for_both', params: { first, second } }));
  return { stateReason: inEnglish(stateWhy), stateWhy };
};
