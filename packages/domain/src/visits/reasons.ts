import { groupBy } from '../collections';
import { compareKeys, foldText } from '../text';

import type { NonSaleReason } from './types';

type Traits = Partial<Pick<NonSaleReason, 'requiresNote' | 'asksFollowUp' | 'countsAsVisited'>>;

const STARTING_SET: [code: string, label: string, category: string, traits?: Traits][] = [
  ['STOCKED', 'Has enough stock', 'Customer'],
  ['NO_CASH', 'Short of cash', 'Customer'],
  ['BUYER_AWAY', 'Buyer not there', 'Customer', { asksFollowUp: true }],
  ['CLOSED', 'Shop closed', 'Customer'],
  ['PRICE', 'Price too high', 'Competition'],
  ['COMPETITOR', 'Bought from a competitor', 'Competition', { requiresNote: true }],
  ['NO_PRODUCT', 'We lack the product', 'Our service', { requiresNote: true }],
  ['COMPLAINT', 'Unhappy with a delivery', 'Our service', { requiresNote: true, asksFollowUp: true }],
  ['DEBT', 'Overdue debt', 'Our service'],
  ['NO_TIME', 'Ran out of time', 'Not visited', { countsAsVisited: false }],
  ['NO_ACCESS', 'Could not get there', 'Not visited', { countsAsVisited: false }],
  ['OTHER', 'Another reason', 'Other', { requiresNote: true }],
];

/** Positions leave room, so that a new reason fits between two others. */
export const REASON_POSITION_STEP = 10;

/** What a new company starts with. */
export const DEFAULT_REASONS: readonly NonSaleReason[] = STARTING_SET.map(([code, label, category, traits], index) => ({
  id: code,
  code,
  label,
  category,
  position: (index + 1) * REASON_POSITION_STEP,
  requiresNote: false,
  asksFollowUp: false,
  countsAsVisited: true,
  active: true,
  ...traits,
}));

export const UNCATEGORISED = 'Other';

export const categoryOf = ({ category }: Pick<NonSaleReason, 'category'>): string => category || UNCATEGORISED;

export const compareReasons = (a: NonSaleReason, b: NonSaleReason): number =>
  a.position - b.position || compareKeys(foldText(a.label), foldText(b.label));

export interface ReasonGroup<Reason = NonSaleReason> {
  category: string;
  reasons: Reason[];
}

/** The active reasons that have every typed word, by category. A category stands where its first reason does. */
export const groupReasons = <Reason extends NonSaleReason>(
  reasons: readonly Reason[],
  search = '',
): ReasonGroup<Reason>[] => {
  const words = foldText(search).split(/\s+/);
  const offered = reasons.filter(({ active, code, label, category }) => {
    const text = foldText(`${label} ${category} ${code}`);
    return active && words.every((word) => text.includes(word));
  });
  return [...groupBy(offered.sort(compareReasons), categoryOf)].map(([category, grouped]) => ({
    category,
    reasons: grouped,
  }));
};

/** Any other reason is saved by the tap that chooses it. */
export const asksForMore = ({ requiresNote, asksFollowUp }: NonSaleReason): boolean => requiresNote || asksFollowUp;

/** What is particular about a reason, in words. */
export const reasonTraits = (reason: NonSaleReason): string[] => [
  ...(reason.requiresNote ? ['Needs a note'] : []),
  ...(reason.asksFollowUp ? ['Offers a follow-up'] : []),
  ...(reason.countsAsVisited ? [] : ['Does not count as a visit']),
];

/** The reasons in the given order, renumbered so that no two share a position. */
export const renumberReasons = <Reason extends NonSaleReason>(ordered: readonly Reason[]): Reason[] =>
  ordered.map((reason, index) => ({ ...reason, position: (index + 1) * REASON_POSITION_STEP }));
