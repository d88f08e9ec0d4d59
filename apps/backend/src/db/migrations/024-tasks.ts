import { type Kysely, sql } from 'kysely';

import { addColumns } from '../addColumns';
import { createTable } from '../columns';

export const up = async (db: Kysely<unknown>): Promise<void> => {
  await addColumns(db, 'reasons', { asksWhich: 'text?', opensTask: 'text?' });
  await addColumns(db, 'visits', {
    whichKind: 'text?',
    whichId: 'text?',
    whichLabel: 'text?',
    task: 'text?',
    answer: 'text?',
    answeredAt: 'text?',
    answeredBy: 'text?',
  });

  // Few visits have either, and only those are indexed.
  const indexWhereSet = (column: string, columns: string[]) =>
    db.schema
      .createIndex(`visits_with_${column}`)
      .on('visits')
      .columns(['companyId', ...columns])
      .where(sql.ref(column), 'is not', null)
      .execute();
  await indexWhereSet('followUpOn', ['followUpOn']);
  await indexWhereSet('task', ['answeredAt', 'date']);

  await createTable(db, 'competitors', {
    columns: { companyId: 'text', id: 'text', name: 'text', active: 'int' },
    key: ['companyId', 'id'],
  });

  await addColumns(db, 'phones', { sureAt: 'text?' });
  await addColumns(db, 'companySellers', { caughtUpAt: 'text?' });
  await sql`update "companySellers" set "caughtUpAt" = "lastSyncAt"`.execute(db);
};
