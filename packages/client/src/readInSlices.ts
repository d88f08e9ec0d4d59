import type * as z from 'zod';

import { expectSuccess, readAnswer, type Response } from './answers';
import { ApiError } from './ApiError';
import type { OnRowsRead } from './types';

/** Few enough that a slow phone checks them in well under a tenth of a second. */
const SLICE_ROWS = 2_000;

const sectionsOf = (data: object, shape: object) =>
  Object.entries(data).filter(
    (entry): entry is [string, unknown[]] => Object.hasOwn(shape, entry[0]) && Array.isArray(entry[1]),
  );

/**
 * Reads a download as `readAnswer` would, without freezing the screen. A slice of a section is itself a valid section,
 * so the one schema serves for the pieces too.
 */
export const readInSlices = async <Answer extends object>(
  response: Response,
  schema: z.ZodType<Answer> & Pick<z.ZodObject, 'shape'>,
  onRowsRead?: OnRowsRead,
): Promise<Answer> => {
  expectSuccess(response);
  const { status, data } = response;
  if (typeof data !== 'object' || data === null || Array.isArray(data)) throw new ApiError('unreadable_answer');

  const sections = sectionsOf(data, schema.shape);
  const emptied = Object.fromEntries(sections.map(([name]) => [name, []]));
  const answer = readAnswer({ status, data: { ...data, ...emptied } }, schema);
  const total = sections.reduce((sum, [, rows]) => sum + rows.length, 0);
  let done = 0;

  for (const [name, rows] of sections) {
    const checked: unknown[] = [];
    for (let start = 0; start < rows.length; start += SLICE_ROWS) {
      await onRowsRead?.(done, total);
      const slice = rows.slice(start, start + SLICE_ROWS);
      checked.push(...readAnswer({ status, data: slice }, schema.shape[name] as z.ZodType<unknown[]>));
      done += slice.length;
    }
    Object.assign(answer, { [name]: checked });
  }
  return answer;
};
