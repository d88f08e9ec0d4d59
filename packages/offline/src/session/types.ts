import type { Company } from '@sfr/domain';

import type { Problem } from '../problems';

/** A seller who has signed in on this phone. It holds no secret. */
export interface Account {
  /** Names the seller, and the server as it was first called. It starts the keys of the seller's data. */
  id: string;
  serverAddress: string;
  sellerCode: string;
  companies: Company[];
  /** Those to which the server has ended the seller's access. Only their unsent work is kept. */
  lockedCompanies: Company[];
  activeCompanyId: string | null;
  trackingEnabled: boolean;
  mustSetPassword: boolean;
}

export interface SignedInAccount extends Account {
  accessCode: string;
}

export type Stage = 'starting' | 'failed' | 'signedOut' | 'choosingPassword' | 'choosingCompany' | 'locked' | 'ready';

/** Unsent work in a company that is not the open one. */
export interface WorkElsewhere {
  accountId: string;
  sellerCode: string;
  company: Pick<Company, 'id' | 'name'>;
  /** Whether it is the work of the seller who is signed in. */
  isOwn: boolean;
  isLocked: boolean;
  /** By pile. */
  counts: Record<string, number>;
}

export interface SessionState {
  /** The stored data is being read. */
  isStarting: boolean;
  startProblem: Problem | null;
  serverAddress: string;
  account: SignedInAccount | null;
  /** There is no token that the server takes. This blocks sync only. */
  isExpired: boolean;
  openCompanyId: string | null;
  elsewhere: WorkElsewhere[];
}
