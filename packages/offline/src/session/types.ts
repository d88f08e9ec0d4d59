import type { Company } from '@sfr/domain';

import type { Problem } from '../problems';

/** A seller who has signed in on this phone. It holds no secret. */
export interface Account {
  /** Names the server and the seller; it starts the keys of the seller's data. */
  id: string;
  serverAddress: string;
  sellerCode: string;
  companies: Company[];
  activeCompanyId: string | null;
  trackingEnabled: boolean;
  mustSetPassword: boolean;
}

export interface SignedInAccount extends Account {
  accessCode: string;
}

export type Stage = 'starting' | 'failed' | 'signedOut' | 'choosingPassword' | 'choosingCompany' | 'ready';

export interface SessionState {
  /** The stored data is being read. */
  isStarting: boolean;
  startProblem: Problem | null;
  serverAddress: string;
  account: SignedInAccount | null;
  /** There is no token that the server takes. This blocks sync only. */
  isExpired: boolean;
  openCompanyId: string | null;
}
