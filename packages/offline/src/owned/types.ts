import type { LocationPing } from '@sfr/domain';

import type { CustomerChange, CustomerDraft } from '../customers/types';
import type { LocalOrder } from '../orders/types';
import type { LocalDispute, LocalPayment, LocalPromise } from '../payments/types';
import type { SyncNotes } from '../syncNotes/types';
import type { DayPlan, NoteDraft, Outcome } from '../visits/types';

/** The record type of each owned collection. Every record has an `id` and is stored under a key of its own. */
export interface OwnedRecords {
  orders: LocalOrder;
  payments: LocalPayment;
  promises: LocalPromise;
  disputes: LocalDispute;
  customers: CustomerChange;
  visits: Outcome;
  customerDrafts: CustomerDraft;
  noteDrafts: NoteDraft;
  dayPlans: DayPlan;
  pings: LocationPing;
  syncNotes: SyncNotes;
}

export type Collection = keyof OwnedRecords;

export type OwnedRecord = OwnedRecords[Collection];

export type OwnedState = { [Name in Collection]: ReadonlyMap<string, OwnedRecords[Name]> };
