import type { ImportKind, OfficeCompany } from '@sfr/contract';

import type { Sql } from '../../../db/database';

import { markLikelyDuplicates } from './markLikelyDuplicates';
import { queryRecords, type RecordFilter } from './queryRecords';

export const listRecords = async (
  sql: Sql,
  company: OfficeCompany,
  kind: ImportKind,
  { page, pageSize, ...filter }: RecordFilter & { page: number; pageSize: number },
) => {
  const records = queryRecords(sql, company, kind, filter);
  const rows = await records.rows({ limit: pageSize, offset: page * pageSize });
  if (kind === 'customers') await markLikelyDuplicates(sql, company.id, rows);
  return { rows, count: await records.count() };
};
