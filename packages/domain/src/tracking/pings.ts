import { metresBetween } from './distance';
import type { LocationPing, Position } from './types';

const PING_INTERVAL_MS = 120_000;
const PING_DISTANCE_METRES = 200;

/** One reading of the phone's GPS. */
export type Fix = Omit<LocationPing, 'id' | 'at'>;

export type LastPing = Pick<LocationPing, 'lat' | 'lng' | 'at'> | null;

/** A clock that was set back does not pause the pings. */
export const isPingTime = (last: LastPing, now: Date): boolean =>
  last === null || Math.abs(now.getTime() - Date.parse(last.at)) >= PING_INTERVAL_MS;

/** Every 2 minutes or every 200 m, whichever comes first. */
export const isPingDue = (last: LastPing, position: Position, now: Date): boolean =>
  isPingTime(last, now) || (last !== null && metresBetween(last, position) >= PING_DISTANCE_METRES);
