import * as z from 'zod';

/**
 * A download that is asked for in this type sends only what has changed since the versions in `?held=list.V,…`, as lines of
 * JSON that a phone can read one at a time. The first is the usual answer with its lists empty, and the fields of
 * `changesHeadSchema`. Each of the others is `[name, rows]`, a slice of one list.
 */
export const CHANGES_TYPE = 'application/x-ndjson';

/** Few enough that a slow phone reads and checks them in well under a tenth of a second. */
export const ROWS_PER_SLICE = 1_000;

export const changesHeadSchema = z.object({
  /** Of every list. One that has a version here and is not in the answer is as the caller holds it. */
  versions: z.record(z.string(), z.string()),
  /** For each list of which only the new rows are sent, how to weave them into the caller's. See `RowChanges`. */
  runs: z.record(z.string(), z.array(z.int())),
  /** In all slices together, so that an answer that broke off is not taken for a whole one. */
  rowCount: z.int(),
});

export const sliceSchema = z.tuple([z.string(), z.unknown()]);
