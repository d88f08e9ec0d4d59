import { randomUUID } from 'node:crypto';

import type { ListedCompetitor } from '@sfr/contract';
import { type Base, compareKeys, foldText } from '@sfr/domain';

import { toFlag } from '../../db/columns';
import type { Sql } from '../../db/database';
import { insertRows } from '../../db/insertRows';
import { conflict, notFound } from '../../errors';
import { takeEdit } from '../../takeEdit';

export const listCompetitors = async (sql: Sql, companyId: string): Promise<ListedCompetitor[]> => {
  const rows = await sql.selectFrom('competitors').selectAll().where('companyId', '=', companyId).execute();
  return rows
    .map(({ id, name, active }) => ({ id, name, active: active === 1 }))
    .sort((a, b) => compareKeys(foldText(a.name), foldText(b.name)));
};

const saveCompetitor = async (sql: Sql, companyId: string, { id, name, active }: ListedCompetitor) => {
  const listed = await listCompetitors(sql, companyId);
  const twin = listed.find((other) => other.id !== id && foldText(other.name) === foldText(name));
  if (twin) throw conflict('already_exists', { code: 'competitor_listed', params: { name: twin.name } });
  await insertRows(sql, 'competitors', [{ companyId, id, name, active: toFlag(active) }], {
    key: ['companyId', 'id'],
    update: ['name', 'active'],
  });
};

export const addCompetitor = (sql: Sql, companyId: string, name: string): Promise<void> =>
  saveCompetitor(sql, companyId, { id: randomUUID(), name, active: true });

export const changeCompetitor = async (
  sql: Sql,
  companyId: string,
  { id, base, ...changes }: Partial<ListedCompetitor> & { id: string; base?: Base },
): Promise<void> => {
  const stored = (await listCompetitors(sql, companyId)).find((competitor) => competitor.id === id);
  if (!stored) throw notFound({ code: 'no_such_competitor' });
  await saveCompetitor(sql, companyId, { ...stored, ...takeEdit(stored, changes, base) });
};
