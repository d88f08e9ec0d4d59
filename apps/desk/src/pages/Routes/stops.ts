import type { PlannerDay, PlannerStop } from '@sfr/contract';
import { addDays, cycleWeekOf, type Day, type StopCycle, weekdayOf } from '@sfr/domain';
import type { Translator } from '@sfr/messages';

import { routeWords } from './words';

/** One seller's route on one day. */
export interface RouteDay {
  seller: string;
  day: PlannerDay;
}

type StopRef = Pick<PlannerStop, 'customer' | 'isDated'>;

/** A stop as master data names it. */
export const recordOf = ({ seller, day: { date } }: RouteDay, { customer, isDated }: StopRef) => ({
  seller,
  customer,
  date: isDated ? date : null,
  weekday: isDated ? null : weekdayOf(date),
});

export const moveOf = ({ seller, day: { date } }: RouteDay, { customer, isDated }: StopRef, before: string | null) => ({
  seller,
  customer,
  day: isDated ? date : weekdayOf(date),
  before,
});

/** A cycle is told by its next turn from that day on, since a week's number means nothing to a reader. */
export const cycleText = ({ everyWeeks, week }: StopCycle, day: Day, t: Translator): string => {
  if (everyWeeks === 1) return t(routeWords.everyWeek);
  const next = addDays(day, 7 * ((week - cycleWeekOf(day, everyWeeks) + everyWeeks) % everyWeeks));
  return t(routeWords.everyFewWeeks, { everyWeeks, next });
};
