import { addDays, type Day } from '../days';

/** An order dated in closed books is posted on the first open day. */
export const postingDateOf = (date: Day, closedThrough: Day | null): Day =>
  closedThrough !== null && date <= closedThrough ? addDays(closedThrough, 1) : date;
