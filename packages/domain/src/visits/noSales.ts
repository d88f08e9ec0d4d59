import type { Message } from '@sfr/messages';

import { addDays, type Day, type Instant } from '../days';
import { LIMITS } from '../limits';

import type { NoSaleDetails } from './status';
import type { CountedVisit, NonSaleReason, Visit, Which } from './types';

/** A note of only spaces is no note. */
export const cleanNote = (typed: string | null): string | null => typed?.trim() || null;

export const noteProblem = (note: string | null, isNeeded: boolean): Message | null => {
  const cleaned = cleanNote(note);
  if (cleaned === null) return isNeeded ? { code: 'note_needed' } : null;
  return cleaned.length > LIMITS.noteLength
    ? { code: 'visit_note_too_long', params: { most: LIMITS.noteLength } }
    : null;
};

/** Where the product or the competitor is not on the list, the note names it. */
export const needsNote = ({ requiresNote, asksWhich }: NonSaleReason, which: Which | null): boolean =>
  requiresNote || (asksWhich !== null && which === null);

const followUpProblem = (followUpOn: Day | null, visitDay: Day): Message | null =>
  followUpOn !== null && followUpOn <= visitDay ? { code: 'follow_up_too_early' } : null;

export interface NoSaleChoice {
  reason: NonSaleReason;
  which: Which | null;
  note: string | null;
  followUpOn: Day | null;
}

export const noSaleProblem = (visit: Visit, { reason, which, note, followUpOn }: NoSaleChoice): Message | null => {
  if (visit.status === 'ordered') return { code: 'visit_has_order' };
  return noteProblem(note, needsNote(reason, which)) ?? followUpProblem(followUpOn, visit.date);
};

const OLDEST_ARRIVAL_DAYS = 366;

/**
 * Why the backend refuses a no-sale. Its reason may have changed since the seller chose it, so none of that reason's demands
 * is checked again. A phone in another time zone can be a day ahead.
 */
export const arrivingNoSaleProblem = (
  { date, followUpOn }: Pick<Visit, 'date' | 'followUpOn'>,
  { today, isSellersCustomer }: { today: Day; isSellersCustomer: boolean },
): Message | null => {
  if (date > addDays(today, 1)) return { code: 'visit_in_future', params: { date } };
  if (date < addDays(today, -OLDEST_ARRIVAL_DAYS)) return { code: 'visit_too_old', params: { date } };
  return isSellersCustomer ? followUpProblem(followUpOn, date) : { code: 'visit_of_other_seller' };
};

/**
 * The no-sale to record. Correcting a visit that was made keeps its time and place, since the seller has moved on by
 * then; a reason that does not count as visited has no place at all.
 */
export const noSaleFor = (
  visit: CountedVisit,
  { reason, which, note, followUpOn }: NoSaleChoice,
  now: Instant,
): NoSaleDetails => {
  const given = visit.nonSaleReasonId === reason.id ? visit : null;
  const countsAsVisited = given?.countsAsVisited ?? reason.countsAsVisited;
  const wasThere = visit.status === 'no_sale' && visit.countsAsVisited !== false && countsAsVisited;
  const { visitedAt, lat, lng } = wasThere ? visit : { visitedAt: now, lat: null, lng: null };
  return {
    nonSaleReasonId: reason.id,
    reasonLabel: given?.reasonLabel ?? reason.label,
    countsAsVisited,
    which: which?.kind === reason.asksWhich ? which : null,
    note: cleanNote(note),
    visitedAt,
    lat,
    lng,
    followUpOn,
  };
};

/** "We lack the product: Rice 500 g". */
export const reasonText = ({ reasonLabel, which }: Pick<Visit, 'reasonLabel' | 'which'>): string | null =>
  reasonLabel !== null && which !== null ? `${reasonLabel}: ${which.label}` : reasonLabel;
