import { lruMemoize, weakMapMemoize } from '@reduxjs/toolkit';
import { groupBy } from '@sfr/domain';
import type { Coded } from '@sfr/messages';

import type { SellerState } from '../state';

import { kindOf, type PileName, PILES } from './kinds';
import type { CountCode } from './RecordKind';
import type { Collection, OwnedRecord, OwnedState } from './types';

export type UnsentCounts = Record<PileName, number>;

const pilesIn = weakMapMemoize((records: ReadonlyMap<string, OwnedRecord>, collection: Collection) =>
  groupBy(records.values(), (record) => kindOf(collection).pileOf(record)),
);

const recordsOn = (owned: OwnedState, { collection, name }: (typeof PILES)[number]): readonly OwnedRecord[] =>
  pilesIn(owned[collection], collection).get(name) ?? [];

const byName = (counts: number[]) =>
  Object.fromEntries(PILES.map(({ name }, index) => [name, counts[index]])) as UnsentCounts;

const countsIn = (owned: OwnedState) => PILES.map((pile) => recordsOn(owned, pile).length);

export const countUnsent = (owned: OwnedState): UnsentCounts => byName(countsIn(owned));

/** Gives the same object while no count changes. */
const keptCounts = () => lruMemoize((...counts: number[]) => byName(counts));
const [openCounts, allCounts] = [keptCounts(), keptCounts()];

/** The open company's. */
export const selectPendingCounts = (state: SellerState): UnsentCounts => openCounts(...countsIn(state.owned));

/** The seller's, in all companies together, the locked ones too. */
export const selectUnsentEverywhere = (state: SellerState): UnsentCounts => {
  const open = selectPendingCounts(state);
  const own = state.session.elsewhere.filter(({ isOwn }) => isOwn);
  return allCounts(...PILES.map(({ name }) => own.reduce((sum, { counts }) => sum + (counts[name] ?? 0), open[name])));
};

/** "2 orders", "1 customer": one message for each pile that has records and that `codeOf` words. */
export const countsInWords = (
  counts: Partial<UnsentCounts>,
  codeOf: (pile: (typeof PILES)[number]) => CountCode | false,
): Coded[] =>
  PILES.flatMap((pile) => {
    const code = codeOf(pile);
    const count = counts[pile.name] ?? 0;
    return code && count > 0 ? [{ code, params: { count } }] : [];
  });
