import { CHANGES_TYPE, changesHeadSchema, ROWS_PER_SLICE, sliceSchema } from '@sfr/contract/seller';
import { withChanges } from '@sfr/domain';
import type { AxiosResponse } from 'axios';
import type * as z from 'zod';

import { checked, expectSuccess } from './answers';
import { ApiError } from './ApiError';
import type { Downloaded, HeldLists, OnRowsRead } from './types';

interface Parts {
  /** The answer with its lists empty. */
  head: object;
  rowCount: number;
  slices: Iterable<[name: string, rows: unknown]>;
}

const parsed = (data: unknown): unknown => {
  try {
    return typeof data === 'string' ? JSON.parse(data) : data;
  } catch {
    return null;
  }
};

const objectIn = (data: unknown): object => {
  const value = parsed(data);
  if (typeof value !== 'object' || value === null || Array.isArray(value)) throw new ApiError('unreadable_answer');
  return value;
};

const partsOfLines = (text: string): Parts => {
  const [first, ...lines] = text.split('\n');
  const head = objectIn(first);
  const slices = function* () {
    for (const line of lines) if (line !== '') yield checked(parsed(line), sliceSchema);
  };
  return { head, rowCount: checked(head, changesHeadSchema).rowCount, slices: slices() };
};

/** A server with only the spec's calls sends one piece of JSON, which has to be parsed in one go. */
const partsOfJson = (data: unknown): Parts => {
  const whole = objectIn(data);
  const lists = Object.entries(whole).filter((entry): entry is [string, unknown[]] => Array.isArray(entry[1]));
  const slices = function* (): Parts['slices'] {
    for (const [name, rows] of lists) {
      for (let at = 0; at < rows.length; at += ROWS_PER_SLICE) yield [name, rows.slice(at, at + ROWS_PER_SLICE)];
    }
  };
  const head = { ...whole, ...Object.fromEntries(lists.map(([name]) => [name, []])) };
  return { head, rowCount: lists.reduce((sum, [, rows]) => sum + rows.length, 0), slices: slices() };
};

/** The changes that were sent do not fit the list that the caller holds. */
export class Misfit extends Error {}

/**
 * Reads a download without freezing the screen, and gives it whole: a list that has not changed is the very one that
 * the caller holds. A slice of a list is itself a valid list, so the one schema serves for the pieces too.
 */
export const readDownload = async <Answer extends object>(
  { status, data, headers }: AxiosResponse<unknown>,
  schema: z.ZodType<Answer> & Pick<z.ZodObject, 'shape'>,
  held: HeldLists,
  onRowsRead?: OnRowsRead,
): Promise<Downloaded<Answer>> => {
  if (status >= 300) expectSuccess({ status, data: parsed(data) });
  const hasChanges = typeof data === 'string' && String(headers['content-type']).startsWith(CHANGES_TYPE);
  const { head, rowCount, slices } = hasChanges ? partsOfLines(data) : partsOfJson(data);
  // The versions of a plain answer are of another series.
  const { versions, runs } = checked(hasChanges ? head : { versions: {}, runs: {}, rowCount }, changesHeadSchema);

  const lists = new Map<string, unknown[]>();
  for (const [name, value] of Object.entries(head))
    if (Array.isArray(value) && Object.hasOwn(schema.shape, name)) lists.set(name, []);
  let done = 0;
  await onRowsRead?.(done, rowCount);
  for (const [name, rows] of slices) {
    if (!Array.isArray(rows)) throw new ApiError('unreadable_answer');
    lists.get(name)?.push(...checked(rows, schema.shape[name] as z.ZodType<unknown[]>));
    done += rows.length;
    await onRowsRead?.(done, rowCount);
  }
  if (done !== rowCount) throw new ApiError('unreadable_answer');

  const whole = new Map<string, readonly unknown[]>(lists);
  for (const [name, version] of Object.entries(versions)) {
    if (!Object.hasOwn(schema.shape, name)) continue;
    const [sent, own, ownRuns] = [lists.get(name), held[name], runs[name]];
    const kept = own?.version === version ? own.rows : null;
    const rows = sent && ownRuns ? withChanges(own?.rows ?? [], { runs: ownRuns, rows: sent }) : (sent ?? kept);
    if (!rows) throw new Misfit();
    whole.set(name, rows);
  }

  const emptied = Object.fromEntries([...whole.keys()].map((name) => [name, []]));
  return { ...checked({ ...head, ...emptied, versions: {} }, schema), ...Object.fromEntries(whole), versions };
};
