import type { CachedState } from './cached/types';
import type { OwnedState } from './owned/types';
import type { SessionState } from './session/types';
import type { SyncState } from './sync/types';

/** All but `session` belongs to the open workspace: one seller's data for one company on one server. */
export interface SellerState {
  session: SessionState;
  /** The seller's work, which exists nowhere else until it is uploaded. */
  owned: OwnedState;
  /** Downloads, which can be fetched again. */
  cached: CachedState;
  /** Throwaway: never stored. */
  sync: SyncState;
}
