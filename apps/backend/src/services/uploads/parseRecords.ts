import type { UploadResult } from '@sfr/contract';
import { inEnglish } from '@sfr/messages';
import type * as z from 'zod';

import { whyInvalid } from '../../parseInput';

/** Accepted without a reason, rejected with one. */
export const resultOf = (id: string, reason: string | null): UploadResult => ({
  id,
  status: reason === null ? 'accepted' : 'rejected',
  reason,
});

/** The id of a record that may be anything at all. */
export const idOfRecord = (record: unknown): string => {
  const id = (record as { id?: unknown } | null)?.id;
  return typeof id === 'string' ? id : '';
};

/** Each record parsed, or in its place its rejection, so that a bad one fails alone. */
export const parseRecords = <Schema extends z.ZodType>(
  records: readonly unknown[],
  schema: Schema,
): ({ record: z.output<Schema> } | UploadResult)[] =>
  records.map((record) => {
    const parsed = schema.safeParse(record);
    if (parsed.success) return { record: parsed.data };
    return resultOf(idOfRecord(record), `The server cannot read this (${inEnglish(whyInvalid(parsed.error, record))})`);
  });

export const readableRecords = <Record>(parsed: readonly ({ record: Record } | UploadResult)[]): Record[] =>
  parsed.flatMap((entry) => ('record' in entry ? [entry.record] : []));
