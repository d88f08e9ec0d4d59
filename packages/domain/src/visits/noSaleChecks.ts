import type { Day } from '../days';
import { LIMITS } from '../limits';

import type { NonSaleReason, Visit } from './types';

// Each check returns what is wrong in words that a seller can act on, or null.

/** A note of only spaces is no note. */
export const cleanNote = (typed: string | null): string | null => typed?.trim() || null;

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
