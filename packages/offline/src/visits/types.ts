import type { Day, NoSaleDetails } from '@sfr/domain';
import type { Coded } from '@sfr/messages';

/** Which visit: the seller has one a day with each customer. */
export interface VisitRef {
  customerId: string;
  date: Day;
}

/** What the seller recorded at a visit. With no reason, it says that an earlier no-sale was taken back. */
export interface Outcome extends VisitRef, NoSaleDetails {
  id: string;
  /** That of its first upload, which repeats keep, so that they cannot undo what another phone has sent since. */
  revision: number | null;
  /** The download counter when the backend took this revision; null while it has not. */
  acknowledgedAtDownload: number | null;
  rejectReason: Coded | null;
}

/** Which note: one typed for a reason belongs to that reason, and one typed on the list to whichever is tapped. */
export interface NoteRef extends VisitRef {
  reasonId?: string;
}

/** A note that was typed and not saved yet. */
export interface NoteDraft extends VisitRef {
  id: string;
  text: string;
}

/** A day's planned stops, kept for the daily summary after downloads have moved on. Its id is the day. */
export interface DayPlan {
  id: Day;
  routeId: string;
  customerIds: string[];
}
