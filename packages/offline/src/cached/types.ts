import type { CollectionSections, MasterSections, PastPlan } from '@sfr/contract/seller';
import type {
  Company,
  Competitor,
  Day,
  FollowUp,
  HistoryOrder,
  Instant,
  Invoice,
  PriceBreak,
  Task,
  Visit,
} from '@sfr/domain';

import type { Problem } from '../problems';

export interface Sections extends Omit<MasterSections, 'visits'>, CollectionSections {
  visits: Visit[];
  followUps: FollowUp[];
  tasks: Task[];
  pastPlans: PastPlan[];
  competitors: Competitor[];
  priceBreaks: PriceBreak[];
  /** A copy of the invoices of the customers on routes, so that Route need not wait for the whole portfolio. */
  routeInvoices: Invoice[];
  history: HistoryOrder[];
  pastVisits: Visit[];
}

export type SectionName = keyof Sections;

export interface DownloadStamp {
  /** The download counter that this download began with. */
  download: number;
  syncedAt: Instant;
}

export interface MasterStamp extends DownloadStamp {
  company: Company;
  trackingEnabled: boolean;
  lastOrderSequence: number;
  lastPaymentSequence: number;
}

export interface PortfolioStamp extends DownloadStamp {
  /** False when the office has imported no portfolio, which is not the same as nobody owing anything. */
  loaded: boolean;
  /** Accounting's own date, when the server gives one. */
  asOf: Day | null;
}

export interface Stamps {
  master: MasterStamp | null;
  portfolio: PortfolioStamp | null;
  history: DownloadStamp | null;
}

export interface CachedState {
  stamps: Stamps;
  sections: Sections;
  /** Only the sections that Route needs have been read so far. */
  isLoading: boolean;
  problem: Problem | null;
}
