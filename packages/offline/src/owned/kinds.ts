import { customerDraftKind, customerKind } from '../customers/customerKind';
import { orderKind } from '../orders/orderKind';
import { disputeKind, paymentKind, promiseKind } from '../payments/paymentKinds';
import { pingKind } from '../pings/pingKind';
import { syncNotesKind } from '../syncNotes/syncNotesKind';
import { dayPlanKind, noteDraftKind, outcomeKind } from '../visits/visitKinds';

import type { RecordKind } from './RecordKind';
import type { Collection, OwnedRecord, OwnedRecords } from './types';

/** In the order of uploading: a record comes after those that it names. */
const KINDS = {
  customers: customerKind,
  // Before the orders, whose credit the office judges on arrival.
  payments: paymentKind,
  orders: orderKind,
  promises: promiseKind,
  disputes: disputeKind,
  visits: outcomeKind,
  pings: pingKind,
  customerDrafts: customerDraftKind,
  noteDrafts: noteDraftKind,
  dayPlans: dayPlanKind,
  syncNotes: syncNotesKind,
} satisfies { [Name in Collection]: RecordKind<OwnedRecords[Name]> };

export type PileName = { [Name in Collection]: keyof (typeof KINDS)[Name]['piles'] }[Collection];

export const COLLECTIONS = Object.keys(KINDS) as Collection[];

/** For code that treats every kind alike, and hands each only the records of its own collection. */
export const kindOf = (collection: Collection): RecordKind<OwnedRecord> => KINDS[collection];

export const PILES = COLLECTIONS.flatMap((collection) =>
  Object.entries(kindOf(collection).piles).map(([name, pile]) => ({ ...pile, collection, name: name as PileName })),
);
