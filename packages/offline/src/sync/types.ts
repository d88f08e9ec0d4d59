import type { Coded, Message } from '@sfr/messages';

import type { Collection } from '../owned/types';
import type { Problem } from '../problems';

/** A record as Sync names it, and where a tap on it leads. */
export interface SyncSubject {
  subject: Message;
  orderId?: string;
  customerId?: string;
}

/** Something that the seller should know about one record. */
export interface SyncNotice extends SyncSubject {
  reason: Coded;
}

/** A record that did not go up. It needs attention for as long as it stays on that pile. */
export interface SyncProblem extends SyncNotice {
  /** Missing for a record of another company. */
  record?: { collection: Collection; id: string; pile: string | null };
}

/** What one step of a sync did. */
export interface StepReport {
  part: string;
  label: Message;
  /** How many records the server took. */
  sent: number;
  /** A download's own words. */
  summary: Message | null;
  problems: SyncProblem[];
  /** News from the office, which is no failure of the sync. */
  notices: SyncNotice[];
  /** What stopped the step, if anything did. */
  error: Problem | null;
  /** The error is only that the server lacks a call which it need not have. */
  isUnsupported: boolean;
}

export interface SyncResult extends StepReport {
  outcome: 'ok' | 'partial' | 'failed' | 'unsupported';
  message: Coded;
}

export interface SyncProgress {
  activity: Message;
  done: number;
  /** 0 while it is unknown. */
  total: number;
}

export interface SyncState {
  progress: SyncProgress | null;
  reports: StepReport[];
}
