import type { Day, Instant } from '@sfr/domain';
import type { Coded } from '@sfr/messages';

export interface SyncLog {
  id: string;
  kind: 'master' | 'upload' | 'history' | 'debts';
  startedAt: Instant;
  finishedAt: Instant;
  result: 'ok' | 'partial' | 'failed';
  /** What came of each step. */
  steps: Coded[];
}

/** A workspace's counters and notes about itself, kept as one owned record. */
export interface SyncNotes {
  id: string;
  /** Revisions compare only within one install. */
  installId: string;
  /** Raised when a download begins. It tells before from after, which a phone's clock cannot be trusted to do. */
  downloadCounter: number;
  /** Raised before each upload, and sent as its revision. */
  uploadCounter: number;
  /** The highest order sequence among orders that are no longer on the phone. */
  retiredSequence: number;
  /** The same for receipts. */
  retiredPaymentSequence: number;
  /** The server's epoch at the last download. */
  epoch: string | null;
  /** The days that have lost orders to a purge or a reset. */
  purgedDays: Day[];
  /** The uploads that this server answered with 404 when last tried. */
  unsupported: string[];
  lastUploadAt: Instant | null;
  /** Newest first. */
  log: SyncLog[];
}
