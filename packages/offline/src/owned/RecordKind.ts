import type { CompanyApi } from '@sfr/client';
import type { Revised, UploadResult } from '@sfr/contract/seller';
import type { Day } from '@sfr/domain';
import type { Coded, Message } from '@sfr/messages';
import type { ZodType } from 'zod';

import type { SellerState } from '../state';
import type { SyncSubject } from '../sync/types';
import type { SyncNotes } from '../syncNotes/types';

/** A message such as "3 orders". */
export type CountCode = Extract<Message, { params: { count: number } }>['code'];

export interface Outgoing<Stored> {
  record: Stored;
  /** The server's id for the record's customer, or empty for a record that names none. */
  customerId: string;
  /** Lets the server tell this upload from an earlier one that arrives late. */
  revised: Required<Revised>;
}

export interface Exchange<Stored, Answer> {
  /** As it went up. The seller may have changed it since. */
  sent: Stored;
  answer: Answer;
  /** Null when the server took it. */
  refusal: Coded | null;
  /** What to keep as `acknowledgedAtDownload`. */
  download: number;
  state: SellerState;
}

/** One step of "Upload orders". `sync/runUpload.ts` does the batching, waiting, revisions and reporting. */
export interface Upload<Stored, Answer extends UploadResult = UploadResult> {
  part: string;
  label: Message;
  /** What the progress bar says meanwhile. */
  activity: Message;
  /** Its call is not one of the spec's six, so a server may lack it. */
  isOptional: boolean;
  perBatch: number;
  /** The customer that the server must have first. Uploads name it by the server's id, which follows merges. */
  customerOf(record: Stored): string | null;
  /** The order of sending, where it matters. */
  compare?(a: Stored, b: Stored): number;
  /** Stored before the request leaves, since one with no answer may still have arrived. */
  beforeSending?(record: Stored, revision: number): Stored;
  /** Resolves to an answer for each record, in their order. */
  send(api: CompanyApi, batch: Outgoing<Stored>[], state: SellerState): Promise<Answer[]>;
  /** The record as its answer leaves it. Undefined removes it. */
  settle(current: Stored, exchange: Exchange<Stored, Answer>): Stored | undefined;
  /** What the seller should know of a record that the server has just taken. */
  noticeOf?(record: Stored): Message | null;
  /** How Sync names the record, and where a tap on it leads. */
  subjectOf(record: Stored, state: SellerState): SyncSubject;
  /** What the seller must know of this record when the server lacks the call. */
  whenUnsupported?(record: Stored): Message | null;
}

/** Records that the office does not have, for one and the same reason. */
export interface Pile<Stored> {
  /** The rest of this code is the name under which the desk is told the count. */
  counted: CountCode & `unsent_${string}`;
  /** The server turned them down, and Sync asks the seller to correct them. */
  isRefused?: true;
  /** Null while they wait for the seller, as a draft does. */
  upload: Upload<Stored> | null;
  /** A reset drops them in silence, drops them after a warning, or is refused with these words. */
  atReset: 'drop' | 'warn' | { refuse: CountCode };
}

export interface Purge {
  /** The seller wants the days before this one gone. It is never later than today. */
  before: Day;
  state: SellerState;
}

/** All that storage, sync and upkeep need to know about one collection of owned records. */
export interface RecordKind<Stored, PileName extends string = string> {
  /** A function, so that a cold start does not load zod. A new field needs a default, which older records take. */
  schema: () => ZodType<Stored>;
  /** The one meaning of "unsent": the pile that the record is on, or null when the office has it or never needs it. */
  pileOf(record: Stored): PileName | null;
  /** By names that no other kind uses, in the order of uploading. */
  piles: Record<PileName, Pile<Stored>>;
  /** The server was restored from a backup, and may have lost anything that it had acknowledged. */
  afterRestore(record: Stored): Stored;
  isPurgeable(record: Stored, purge: Purge): boolean;
  /** What must outlive records that a purge or a reset is about to remove, such as their highest number. */
  keptOf(records: readonly Stored[], state: SellerState): Partial<SyncNotes>;
}

/** A kind that never goes up, such as a half-typed form. */
export const phoneOnlyKind = <Stored>(
  parts: Pick<RecordKind<Stored>, 'schema' | 'isPurgeable'>,
): RecordKind<Stored, never> => ({
  pileOf: () => null,
  piles: {},
  afterRestore: (record) => record,
  keptOf: () => ({}),
  ...parts,
});
