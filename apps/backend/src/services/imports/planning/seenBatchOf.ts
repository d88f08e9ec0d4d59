import { lastBatchBefore } from '../../batches/lastBatchBefore';
import type { Planning } from '../types';

/** The export batch up to which the office says that accounting's figures allow for our orders, if it does. */
export const namedBatchOf = async ({ sql, company, options, problems }: Planning): Promise<number | undefined> => {
  if (options.throughBatch === undefined) return undefined;

  const { lastBatch } = await sql
    .selectFrom('companies')
    .select('lastBatch')
    .where('id', '=', company.id)
    .executeTakeFirstOrThrow();
  if (options.throughBatch === 'last') return lastBatch;
  if (options.throughBatch > lastBatch) {
    problems.add({
      why: { code: 'no_such_batch_yet', params: { batch: String(options.throughBatch), last: String(lastBatch) } },
    });
  }
  return options.throughBatch;
};

/** What a stock count allows for. It carries no evidence, so its day decides unless the office names a batch. */
export const stockBasisOf = async (planning: Planning) => {
  const { sql, company, options, today } = planning;
  const named = await namedBatchOf(planning);
  if (named !== undefined) return { stockSeenBatch: named, stockDay: null };
  const stockDay = options.asOf ?? today;
  return { stockSeenBatch: await lastBatchBefore(sql, company, stockDay, today), stockDay };
};
