import type { Dispute, Payment, PromiseToPay } from '@sfr/domain';
import type { Coded } from '@sfr/messages';

import type { Acknowledged } from '../owned/isInDownload';

/** One that the server turns down stays unsent, and goes up again with every sync. */
export interface AtVisit extends Acknowledged {
  customerName: string;
}

export interface LocalPayment extends Payment, AtVisit {
  voidReason: string | null;
  /** What the server told the office about it. */
  flags: Coded[];
  /** A restore may have lost it. */
  resend: boolean;
}

export interface LocalPromise extends PromiseToPay, AtVisit {
  withdrawn: boolean;
}

export interface LocalDispute extends Dispute, AtVisit {}
