import { type Day, daysBetween } from '../days';

/** How many weeks apart a stop can come. */
export const STOP_INTERVALS: readonly number[] = [1, 2, 4];

/** Weeks are counted on from this Monday, not by the year's, whose 53rd would bring a fortnightly stop twice running. */
const FIRST_MONDAY: Day = '2027-01-04';

export interface StopCycle {
  everyWeeks: number;
  /** From 1 to `everyWeeks`. */
  week: number;
}

export const EVERY_WEEK: StopCycle = { everyWeeks: 1, week: 1 };

/** Which week of a cycle of that length the day falls in. */
export const cycleWeekOf = (day: Day, everyWeeks: number): number => {
  const weeks = Math.floor(daysBetween(FIRST_MONDAY, day) / 7);
  return (((weeks % everyWeeks) + everyWeeks) % everyWeeks) + 1;
};

export const isDueOn = ({ everyWeeks, week }: StopCycle, day: Day): boolean =>
  everyWeeks === 1 || cycleWeekOf(day, everyWeeks) === week;
