import { isUntouched } from './status';
import type { Visit } from './types';

/** The first pending stop after the one dealt with last. At the end of the route, the first that was passed over. */
export const nextStopOf = <Stop extends Pick<Visit, 'status' | 'visitedAt' | 'collectedAt'>>(
  stops: readonly Stop[],
): Stop | null => {
  let lastDone = -1;
  for (const [index, { visitedAt }] of stops.entries()) {
    if (visitedAt !== null && visitedAt >= (stops[lastDone]?.visitedAt ?? '')) lastDone = index;
  }
  return stops.slice(lastDone + 1).find(isUntouched) ?? stops.find(isUntouched) ?? null;
};
