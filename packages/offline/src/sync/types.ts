import type { CompanyApi } from '@sfr/client';

import type { Problem } from '../problems';
import type { SellerState } from '../state';
import type { SyncLog } from '../syncNotes/types';
import type { Workspace } from '../workspace/types';

export type SyncPart = 'customers' | 'withdrawals' | 'orders' | 'visits' | 'pings' | 'master' | 'history' | 'debts';

/** One record that needs the seller's attention. */
export interface SyncProblem {
  subject: string;
  reason: string;
  orderId?: string;
  customerId?: string;
}

export interface SyncResult {
  part: SyncPart;
  label: string;
  outcome: 'ok' | 'partial' | 'failed' | 'unsupported';
  message: string;
  problems: SyncProblem[];
  /** What stopped the step, if anything did. */
  error: Problem | null;
}

export interface SyncProgress {
  label: string;
  done: number;
  /** 0 while it is unknown. */
  total: number;
}

export interface SyncState {
  progress: SyncProgress | null;
  results: SyncResult[];
}

/** What a step of a sync works with and reports to. */
export interface SyncRun {
  workspace: Workspace;
  api: CompanyApi;
  /** `activity` replaces the step's own words. */
  progress: (done: number, total: number, activity?: string) => void;
  /** Adds to the number of records that the server took. */
  accepted: (count: number) => void;
  problem: (problem: SyncProblem) => void;
}

export interface SyncStep {
  part: SyncPart;
  label: string;
  /** What the progress bar says meanwhile. */
  activity: string;
  /** Its call is not one of the spec's six, so a server may lack it. */
  isOptional?: boolean;
  /** A download resolves to its own summary. An upload is summed up from what it reported. */
  run: (run: SyncRun) => Promise<unknown>;
}

/** The steps behind one button, which make one entry of the log. */
export interface SyncJob {
  kind: SyncLog['kind'];
  steps: readonly SyncStep[];
  /** Asked when its turn comes. */
  isNeeded?: (state: SellerState) => boolean;
}
