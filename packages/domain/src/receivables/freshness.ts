import { type Day, daysBetween, type Instant, localDay } from '../days';

export const FRESH_DAYS = 2;

/** How old the phone's portfolio is. */
export interface Freshness {
  /** Accounting's date. Null from a server that does not date its portfolio. */
  asOf: Day | null;
  syncedAt: Instant;
  /** Since the older of the two. */
  daysOld: number;
  /** Who can make old figures new: the seller by syncing, or the office by importing. Null while they are fresh. */
  staleBecause: 'notSynced' | 'notImported' | null;
}

export const freshnessOf = (asOf: Day | null, syncedAt: Instant, today: Day): Freshness => {
  const daysSinceSync = Math.max(0, daysBetween(localDay(new Date(syncedAt)), today));
  const daysOld = Math.max(daysSinceSync, asOf === null ? 0 : daysBetween(asOf, today));
  if (daysSinceSync > FRESH_DAYS) return { asOf, syncedAt, daysOld, staleBecause: 'notSynced' };
  return { asOf, syncedAt, daysOld, staleBecause: daysOld > FRESH_DAYS ? 'notImported' : null };
};
