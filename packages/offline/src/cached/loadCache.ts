import type { Message } from '@sfr/messages';

import { selectCustomersById, selectCustomerSearch } from '../customers/selectors';
import { PRODUCT_INDEXES } from '../products/selectors';
import { selectDebtAgeing } from '../receivables/debtListSelectors';
import type { SellerState } from '../state';
import type { CacheStorage, Pointer } from '../storage/createCacheStorage';
import type { Workspace } from '../workspace/types';

import { EARLY_SECTIONS, EMPTY_SECTIONS, LATE_SECTIONS } from './sections';
import { selectHistoryByCustomer, selectInvoicesByCustomer } from './selectors';
import { cacheDropped, cacheFilled, NOTHING_CACHED } from './slice';
import type { CachedState } from './types';

// An unreadable download must not lock the seller out of their work: it counts as none, and the screen says why.
const UNREADABLE: Message = { code: 'unreadable_cache' };

/** What Route needs. The pointer is null when nothing is left to load. */
export const loadEarlyCache = async (
  cache: CacheStorage,
): Promise<{ cached: CachedState; pointer: Pointer | null }> => {
  try {
    const pointer = await cache.readPointer();
    if (!pointer) return { cached: NOTHING_CACHED, pointer };
    const sections = { ...EMPTY_SECTIONS, ...(await cache.readSections(pointer, EARLY_SECTIONS)) };
    return { cached: { stamps: pointer.stamps, sections, isLoading: true, problem: null }, pointer };
  } catch {
    return { cached: { ...NOTHING_CACHED, problem: UNREADABLE }, pointer: null };
  }
};

export const loadLateCache = async ({ cache, dispatch, pause }: Workspace, pointer: Pointer) => {
  try {
    await pause();
    dispatch(
      cacheFilled({ stamps: pointer.stamps, sections: await cache.readSections(pointer, LATE_SECTIONS, pause) }),
    );
  } catch {
    dispatch(cacheDropped(UNREADABLE));
  }
};

/**
 * Builds the indexes in short steps, so that no screen has to wait for them. A download has them built for the state
 * that it is about to make, since open screens would otherwise ask for them all at once.
 */
export const buildIndexes = async ({ getState, pause, today }: Workspace, stateOf = getState) => {
  for (const select of [
    ...PRODUCT_INDEXES.quick,
    selectCustomersById,
    selectInvoicesByCustomer,
    selectHistoryByCustomer,
  ]) {
    await pause();
    select(stateOf());
  }
  const selectDebts = (state: SellerState) => selectDebtAgeing(state, today());
  for (const select of [...PRODUCT_INDEXES.slow, selectCustomerSearch, selectDebts]) {
    while (select(stateOf()).step()) await pause();
  }
};
