import type { Kysely } from 'kysely';

import { addColumns } from '../addColumns';

export const up = async (db: Kysely<unknown>) => {
  await addColumns(db, 'orders', { holdReasons: 'text?' });
};
