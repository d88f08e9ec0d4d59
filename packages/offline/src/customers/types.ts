import { type Customer, type CustomerDetails, type CustomerField, type Day } from '@sfr/domain';
import type { Coded } from '@sfr/messages';

/** A customer that the seller created or edited. It stays after its upload, to link the phone's id to the server's. */
export interface CustomerChange {
  id: string;
  /** As last saved. Its `serverId` is null until the server has accepted a new customer. */
  customer: Customer;
  /** Downloads name it by an id of the server's making, which is translated to this one. */
  hasServerAlias: boolean;
  /** The fields that the download does not show yet. */
  changed: CustomerField[];
  /** The fields that the server has not accepted yet. */
  unsent: CustomerField[];
  /** For each changed field, the value that the seller started from. */
  base: Partial<CustomerDetails>;
  /** Names what is unsent, through any number of saves and unanswered uploads. Null if the first release stored it. */
  editId: string | null;
  /** The fields in which the last upload met someone else's change, and so went to the office to decide. */
  waiting: CustomerField[];
  rejectReason: Coded | null;
  /** The download counter when the server accepted it; null while something is unsent. */
  acknowledgedAtDownload: number | null;
}

/** A customer form as it is being typed. */
export interface CustomerDraft {
  /** The customer's, or NEW_CUSTOMER. */
  id: string;
  /** A new customer gets its id here, so that a draft which outlives its saving is not saved twice. */
  customerId: string;
  /** What the form opened with. */
  start: CustomerDetails;
  details: CustomerDetails;
  date: Day;
}
