import path from 'node:path';

import type { Sql } from '../../db/database';
import { notFound } from '../../errors';

/** The numbers of a batch's files, given their names or the paths that they were written to. */
export const findFiles = async (sql: Sql, companyId: string, batch: number, paths: readonly string[]) => {
  const files = await sql
    .selectFrom('batchFiles')
    .select(['name', 'number'])
    .where((eb) => eb.and({ companyId, batch }))
    .execute();
  const numbers = new Map(files.map((file) => [file.name, file.number]));
  return paths.map((given) => {
    const number = numbers.get(path.basename(given));
    if (number === undefined)
      throw notFound({ code: 'no_such_batch_file', params: { batch, file: `"${path.basename(given)}"` } });
    return number;
  });
};
