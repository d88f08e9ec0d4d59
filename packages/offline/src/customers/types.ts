import type { Customer, CustomerField } from '@sfr/domain';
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
  rejectReason: Coded | null;
  /** The download counter when the server accepted it; null while something is unsent. */
  acknowledgedAtDownload: number | null;
}
