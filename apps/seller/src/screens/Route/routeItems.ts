import type { VisitStatus } from '@sfr/domain';
import type { Wording } from '@sfr/messages';
import type { RouteDay, RouteStop } from '@sfr/offline';

import { routeWords } from './words';

export type StatusFilter = VisitStatus | 'all';

export type RouteItem =
  | { kind: 'title'; key: string; title: Wording }
  /** `number` is null for a stop that is not on the route. */
  | { kind: 'stop'; key: string; stop: RouteStop; number: number | null };

/** The rows of the Route list: the planned stops, then the follow-ups and off-route visits under titles of their own. */
export const routeItems = (day: RouteDay, filter: StatusFilter): RouteItem[] => {
  const rowsOf = (stops: RouteStop[], isNumbered: boolean) =>
    stops
      .map((stop, index) => ({
        kind: 'stop' as const,
        key: stop.visit.id,
        stop,
        number: isNumbered ? index + 1 : null,
      }))
      .filter(({ stop }) => filter === 'all' || stop.visit.status === filter);

  const section = (title: Wording, stops: RouteStop[]): RouteItem[] => {
    const rows = rowsOf(stops, false);
    return rows.length === 0 ? [] : [{ kind: 'title', key: title.en, title }, ...rows];
  };

  return [
    ...rowsOf(day.planned, true),
    ...section(routeWords.promises, day.promises),
    ...section(routeWords.followUps, day.followUps),
    ...section(routeWords.offRoute, day.offRoute),
  ];
};

export const allStopsOf = ({ planned, promises, followUps, offRoute }: RouteDay): RouteStop[] => [
  ...planned,
  ...promises,
  ...followUps,
  ...offRoute,
];
