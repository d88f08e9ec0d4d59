import type { Kysely } from 'kysely';

import { addColumns } from '../addColumns';

export const up = async (db: Kysely<unknown>) => {
  await addColumns(db, 'customers', { shopName: ['text', ''], email: ['text', ''], status: ['text', 'active'] });
  await addColumns(db, 'companySellers', { addedAt: 'text?' });
  await addColumns(db, 'routeStops', { everyWeeks: ['int', 1], week: ['int', 1], isExtra: ['int', 0] });
};
