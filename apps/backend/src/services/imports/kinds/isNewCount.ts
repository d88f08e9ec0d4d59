import type { Merged } from '../planning/mergeRows';

interface Counted {
  stock?: number | null;
  seen_batch?: number | null;
}

/**
 * Whether a row is a new count from accounting, even one that repeats the last figure. A row of our own download is
 * not: it carries the stored figure with the stored batch.
 */
export const isNewCount = ({ row, before }: Merged<Counted, Counted>): boolean =>
  typeof row.stock === 'number' && !(row.stock === before?.stock && row.seen_batch === before.seen_batch);
