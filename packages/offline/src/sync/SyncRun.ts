import type { CompanyApi } from '@sfr/client';
import type { Message } from '@sfr/messages';

import type { SellerState } from '../state';
import type { SyncLog } from '../syncNotes/types';
import type { Workspace } from '../workspace/types';

import type { SyncNotice, SyncProblem } from './types';

/** What a step of a sync works with and reports to. */
export interface SyncRun {
  workspace: Workspace;
  api: CompanyApi;
  /** `activity` replaces the step's own words. */
  progress: (done: number, total: number, activity?: Message) => void;
  /** Adds to the number of records that the server took. */
  sent: (count: number) => void;
  problem: (problem: SyncProblem) => void;
  notice: (notice: SyncNotice) => void;
}

const ignore = () => undefined;

export const unwatched = (workspace: Workspace, api: CompanyApi): SyncRun => ({
  workspace,
  api,
  progress: ignore,
  sent: ignore,
  problem: ignore,
  notice: ignore,
});

export interface SyncStep {
  part: string;
  label: Message;
  /** What the progress bar says meanwhile. */
  activity: Message;
  /** Its call is not one of the spec's six, so a server may lack it. */
  isOptional?: boolean;
  /** A download resolves to its own summary. An upload is summed up from what it reported. */
  run: (run: SyncRun) => Promise<Message | null>;
}

/** The steps behind one button, which make one entry of the log. */
export interface SyncJob {
  kind: SyncLog['kind'];
  /** Asked when its turn comes. With none, the job is left out. */
  steps: (state: SellerState) => readonly SyncStep[];
}
