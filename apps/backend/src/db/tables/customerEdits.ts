import type { Instant } from '@sfr/domain';

export interface CustomerEditTables {
  /** What a phone last sent of one edit, which it sends again until it gets an answer. */
  receivedEdits: {
    companyId: string;
    /** The phone's id for the customer. */
    recordId: string;
    sellerCode: string;
    /** Empty for a new customer from a phone that names no edit. */
    editId: string;
    /** JSON: the values by field. */
    details: string;
    /** JSON: the fields that were not taken. */
    clashes: string;
  };

  /** A seller's value for a field that someone else had changed first. It goes when the office takes or drops it. */
  waitingEdits: {
    companyId: string;
    id: string;
    customerId: string;
    sellerCode: string;
    installId: string;
    /** One field, or a position's two, joined by a space. */
    fields: string;
    /** JSON: the values by field. */
    details: string;
    receivedAt: Instant;
  };
}
