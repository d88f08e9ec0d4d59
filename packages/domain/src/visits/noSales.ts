import type { Day, Instant } from '../days';
import { LIMITS } from '../limits';

import type { NoSaleDetails } from './status';
import type { CountedVisit, NonSaleReason, Visit } from './types';

/** A note of only spaces is no note. */
export const cleanNote = (typed: string | null): string | null => typed?.trim() || null;

// Each check returns what is wrong in words that a seller can act on, or null.

export const noteProblem = (note: string | null, { requiresNote }: Pick<NonSaleReason, 'requiresNote'>) => {
  const cleaned = cleanNote(note);
  if (cleaned === null) return requiresNote ? 'This reason needs a note' : null;
  return cleaned.length > LIMITS.noteLength ? `A note holds ${LIMITS.noteLength} characters at most` : null;
};

export const followUpProblem = (followUpOn: Day | null, visitDay: Day): string | null =>
  followUpOn !== null && followUpOn <= visitDay ? 'The follow-up must be after the day of the visit' : null;

export interface NoSaleChoice {
  reason: NonSaleReason;
  note: string | null;
  followUpOn: Day | null;
}

export const noSaleProblem = (visit: Visit, { reason, note, followUpOn }: NoSaleChoice): string | null => {
  if (visit.status === 'ordered') return 'This visit has a confirmed order, so it cannot take a no-sale';
  return noteProblem(note, reason) ?? followUpProblem(followUpOn, visit.date);
};

/**
 * The no-sale to record. Correcting a visit that was made keeps its time and place, since the seller has moved on by
 * then; a reason that does not count as visited has no place at all.
 */
export const noSaleFor = (
  visit: CountedVisit,
  { reason, note, followUpOn }: NoSaleChoice,
  now: Instant,
): NoSaleDetails => {
  const { visitedAt, lat, lng } =
    visit.made && reason.countsAsVisited ? visit : { visitedAt: now, lat: null, lng: null };
  const isSameReason = visit.nonSaleReasonId === reason.id;
  return {
    nonSaleReasonId: reason.id,
    reasonLabel: (isSameReason ? visit.reasonLabel : null) ?? reason.label,
    note: cleanNote(note),
    visitedAt,
    lat,
    lng,
    followUpOn,
  };
};
