import {
  asksWhichWords,
  type Language,
  startingCategoryWords,
  startingReasonCodeWords,
  startingReasonWords,
  visitWords,
  type Wording,
} from '@sfr/messages';

import { groupBy } from '../collections';
import { compareKeys, foldText } from '../text';

import type { NonSaleReason } from './types';

type Starting = [keyof typeof startingReasonWords, keyof typeof startingCategoryWords, Partial<NonSaleReason>?];

const STARTING_SET: Starting[] = [
  ['STOCKED', 'customer'],
  ['NO_CASH', 'customer'],
  ['BUYER_AWAY', 'customer', { asksFollowUp: true }],
  ['CLOSED', 'customer'],
  ['GONE', 'customer', { opensTask: 'closure' }],
  ['PRICE', 'competition'],
  ['COMPETITOR', 'competition', { asksWhich: 'competitor' }],
  ['NO_PRODUCT', 'service', { asksWhich: 'product' }],
  ['COMPLAINT', 'service', { requiresNote: true, asksFollowUp: true, opensTask: 'complaint' }],
  ['DEBT', 'service'],
  ['NO_TIME', 'notVisited', { countsAsVisited: false }],
  ['NO_ACCESS', 'notVisited', { countsAsVisited: false }],
  ['OTHER', 'other', { requiresNote: true }],
];

/** Positions leave room, so that a new reason fits between two others. */
export const REASON_POSITION_STEP = 10;

/** What a new company starts with. */
export const defaultReasons = (language: Language): NonSaleReason[] =>
  STARTING_SET.map(([reason, category, traits], index) => ({
    id: startingReasonCodeWords[reason][language],
    code: startingReasonCodeWords[reason][language],
    label: startingReasonWords[reason][language],
    category: startingCategoryWords[category][language],
    position: (index + 1) * REASON_POSITION_STEP,
    requiresNote: false,
    asksFollowUp: false,
    asksWhich: null,
    opensTask: null,
    countsAsVisited: true,
    active: true,
    ...traits,
  }));

export const categoryOf = ({ category }: Pick<NonSaleReason, 'category'>, language: Language): string =>
  category || startingCategoryWords.other[language];

export const compareReasons = (a: NonSaleReason, b: NonSaleReason): number =>
  a.position - b.position || compareKeys(foldText(a.label), foldText(b.label));

export interface ReasonGroup<Reason = NonSaleReason> {
  category: string;
  reasons: Reason[];
}

/** The active reasons that have every typed word, by category. A category stands where its first reason does. */
export const groupReasons = <Reason extends NonSaleReason>(
  reasons: readonly Reason[],
  language: Language,
  search = '',
): ReasonGroup<Reason>[] => {
  const words = foldText(search).split(/\s+/);
  const offered = reasons.filter(({ active, code, label, category }) => {
    const text = foldText(`${label} ${category} ${code}`);
    return active && words.every((word) => text.includes(word));
  });
  return [...groupBy(offered.sort(compareReasons), (reason) => categoryOf(reason, language))].map(
    ([category, grouped]) => ({
      category,
      reasons: grouped,
    }),
  );
};

/** A reason that asks for no note or day, and tells nobody, is saved by the tap that chooses it or its "which". */
export const hasDetails = ({ requiresNote, asksFollowUp, opensTask }: NonSaleReason): boolean =>
  requiresNote || asksFollowUp || opensTask !== null;

export const asksForMore = (reason: NonSaleReason): boolean => hasDetails(reason) || reason.asksWhich !== null;

/** What is particular about a reason. */
export const reasonTraits = (reason: NonSaleReason): Wording[] => [
  ...(reason.asksWhich ? [asksWhichWords[reason.asksWhich]] : []),
  ...(reason.requiresNote ? [visitWords.needsNote] : []),
  ...(reason.asksFollowUp ? [visitWords.offersFollowUp] : []),
  ...(reason.opensTask ? [visitWords.opensTask] : []),
  ...(reason.countsAsVisited ? [] : [visitWords.notAVisit]),
];

/** The reasons in the given order, renumbered so that no two share a position. */
export const renumberReasons = <Reason extends NonSaleReason>(ordered: readonly Reason[]): Reason[] =>
  ordered.map((reason, index) => ({ ...reason, position: (index + 1) * REASON_POSITION_STEP }));
