import type { RepriceableOrder } from '@sfr/domain';

/** An order as the phone keeps it. All that can happen to it is in this one record, so each step is one write. */
export interface LocalOrder extends RepriceableOrder {
  /** The customer's terms when it was last priced. They stand in once the customer has left the seller's list. */
  priceListId: string | null;
  taxExempt: boolean;
  /** The download counter at Confirm. The stock of any download begun by then does not reflect the order. */
  confirmedAtDownload: number | null;
  /** The download counter when the server accepted it. */
  acknowledgedAtDownload: number | null;
  /** Stored before its first upload, since an upload with no answer may have arrived. */
  wasUploaded: boolean;
  /** Set when the seller deleted it after an upload. It then shows nowhere and counts in nothing. */
  withdrawal: 'pending' | 'done' | null;
  /** It was sent, but the server has since been restored from a backup. */
  resend: boolean;
}
