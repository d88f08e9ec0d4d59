import type { ListedTask, OfficeCompany, TaskAnswer } from '@sfr/contract';
import type { TaskKind } from '@sfr/domain';
import { readRecords } from '@sfr/exchange';
import { type NotNull, sql as fragment } from 'kysely';

import type { Backend } from '../../backend';
import type { Sql } from '../../db/database';
import { conflict, notFound } from '../../errors';
import { importWithin } from '../imports';
import { saveVisitRows } from '../visits/visitRows';

const tasksOf = (sql: Sql, companyId: string, answered: boolean) =>
  sql
    .selectFrom('visits')
    .where('visits.companyId', '=', companyId)
    .where('task', 'is not', null)
    .where('answeredAt', answered ? 'is not' : 'is', null);

export const countTasks = async (sql: Sql, companyId: string, answered = false): Promise<number> => {
  const counted = tasksOf(sql, companyId, answered).select(({ fn }) => fn.countAll<number>().as('count'));
  return (await counted.executeTakeFirstOrThrow()).count;
};

export const listTasks = async (
  sql: Sql,
  companyId: string,
  { answered, page, pageSize }: { answered: boolean; page: number; pageSize: number },
) => {
  const rows: ListedTask[] = await tasksOf(sql, companyId, answered)
    .innerJoin('customers', (join) =>
      join.onRef('customers.companyId', '=', 'visits.companyId').onRef('customers.id', '=', 'customerId'),
    )
    .innerJoin('companySellers as sellers', (join) =>
      join.onRef('sellers.companyId', '=', 'visits.companyId').onRef('sellers.code', '=', 'visits.sellerCode'),
    )
    .select(['visits.sellerCode', 'date', 'customerId', 'task as kind', 'reasonLabel', 'visits.note'])
    .select(['answer', 'answeredAt', 'answeredBy', 'sellers.name as sellerName'])
    .select(['customers.code as customerCode', 'customers.name as customerName', 'customers.phone as customerPhone'])
    .$narrowType<{ kind: TaskKind; reasonLabel: NotNull }>()
    // By the bare date, PostgreSQL would look for the open tasks from the first visit on.
    .orderBy(answered ? 'answeredAt' : fragment`date || ''`, answered ? 'desc' : 'asc')
    .orderBy('customers.code')
    .orderBy('visits.sellerCode')
    .limit(pageSize)
    .offset(page * pageSize)
    .execute();
  return { rows, count: await countTasks(sql, companyId, answered) };
};

/** A task is answered once, so that two people at it do not overwrite each other. */
export const answerTask = (backend: Backend, company: OfficeCompany, request: TaskAnswer, by: string): Promise<void> =>
  backend.db.write(company.id, async (sql, writeNumber) => {
    const { answer, retire, ...visit } = request;
    const key = { companyId: company.id, ...visit };
    const row = await sql
      .selectFrom('visits')
      .selectAll()
      .where((eb) => eb.and(key))
      .executeTakeFirst();
    if (!row?.task) throw notFound({ code: 'no_such_task' });
    if (row.answer !== null) {
      throw conflict('task_answered', {
        code: 'task_answered',
        params: { by: row.answeredBy ?? '', answer: row.answer },
      });
    }

    const answered = { answer, answeredAt: backend.now().toISOString(), answeredBy: by };
    await saveVisitRows(sql, [{ ...row, ...answered, writeNumber }], ['answer', 'answeredAt', 'answeredBy']);
    if (!retire) return;

    const { code, name } = await sql
      .selectFrom('customers')
      .select(['code', 'name'])
      .where((eb) => eb.and({ companyId: company.id, id: row.customerId }))
      .executeTakeFirstOrThrow();
    const table = await readRecords('customers', [{ code, name, status: 'inactive' }], {});
    const options = { by, source: 'Edited by hand', isCorrection: true };
    await importWithin(sql, writeNumber, { backend, company, kind: 'customers', table, options });
  });
