import type { Day } from '@sfr/domain';

import { lastBatchBefore } from '../../batches/lastBatchBefore';
import type { Planning } from '../types';

/** The export batch up to which accounting's figures already allow for our orders. */
export const seenBatchOf = async ({ sql, company, options, problems }: Planning, asOf: Day): Promise<number> => {
  if (options.throughBatch === undefined) return lastBatchBefore(sql, company, asOf);

  const { lastBatch } = await sql
    .selectFrom('companies')
    .select('lastBatch')
    .where('id', '=', company.id)
    .executeTakeFirstOrThrow();
  if (options.throughBatch > lastBatch) {
    problems.add({ message: `There is no batch ${options.throughBatch} yet; the last one is ${lastBatch}` });
  }
  return options.throughBatch;
};
