import type { OfficeCompany } from '@sfr/contract';
import { type CustomerDetails } from '@sfr/domain';
import type { Random } from '@sfr/sample';

import type { World } from '../../../../apps/backend/test/openWorld';
import type { TestPhone } from '../createTestPhone';

/** `returned`: the seller deleted it, and it came back as sent because accounting had it. */
export type Fate = 'draft' | 'confirmed' | 'deleted' | 'returned';

export interface ExpectedOrder {
  id: string;
  seat: Seat;
  /** Two of them after a kill, until the phone is next looked at. */
  fates: Fate[];
  quantities: Map<string, number>;
  /** As shown at Confirm. */
  total: number | null;
  /** The seller saw it as sent, so a purge or a reset may take it off the phone. */
  wasSent: boolean;
  wasCancelled: boolean;
}

export interface ExpectedPayment {
  seat: Seat;
  amount: number;
  /** Two of them after a kill, until the phone is next looked at. */
  fates: ('taken' | 'voided' | 'unsaved')[];
  isBooked: boolean;
  /** From its paper receipt, before any export. */
  isBookedByHand?: boolean;
}

export interface Company extends OfficeCompany {
  /** Raised by each import of the price list, and written into products, prices and customers alike. */
  edition: number;
  importedStock: Map<string, { stock: number; seenBatch: number }>;
  lastBatch: number;
  /** Of the customer that everybody edits: the values saved, and those seen by whoever replaced or dropped them. */
  addresses: { written: Set<string>; seen: Set<string>; onOpenPage?: string };
}

export interface Handset {
  name: string;
  phone: TestPhone;
  sellerCode: string;
  accessCode: string;
  /** Each phone edits a field of its own, so that the last word on every field is known. */
  field: 'phone' | 'contact';
  /** Phones of one seller visit different customers, so that the last word on every visit is known. */
  customerIds: string[];
  clockError: number;
  seats: Seat[];
}

/** One phone's work for one company. Where a value has several entries, a kill left it open which one was saved. */
export interface Seat {
  handset: Handset;
  company: Company;
  hasMasterData: boolean;
  /** By day and customer: the note of the no-sale, or null for none. */
  outcomes: Map<string, (string | null)[]>;
  edits: Map<string, string[]>;
  createdCustomerIds: string[];
  addresses: string[];
  openForm?: CustomerDetails;
}

/** One run of the simulation, with what the sellers and the office were told. */
export interface History {
  world: World;
  random: Random;
  clock: { now: number };
  companies: Company[];
  handsets: Handset[];
  orders: Map<string, ExpectedOrder>;
  payments: ExpectedPayment[];
  /** Uploads that the phone gave up on, and that are still to reach the server. */
  lateRequests: (() => Promise<unknown>)[];
  /** Requests under way. One can outlive the app that sent it. */
  requests: Promise<unknown>[];
  /** How often each kind of event happened, to show that the simulation reaches them all. */
  counts: Map<string, number>;
  events: string[];
}
