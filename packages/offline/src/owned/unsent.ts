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

export const recordsOn = (owned: OwnedState, { collection, name }: (typeof PILES)[number]): readonly OwnedRecord[] =>
  pilesIn(owned[collection], collection).get(name) ?? [];

const countsByName = lruMemoize(
  (...counts: number[]) => Object.fromEntries(PILES.map(({ name }, index) => [name, counts[index]])) as UnsentCounts,
);

/** The open company's. It stays the same object while no count changes. */
export const selectPendingCounts = ({ owned }: Pick<SellerState, 'owned'>): UnsentCounts =>
  countsByName(...PILES.map((pile) => recordsOn(owned, pile).length));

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
