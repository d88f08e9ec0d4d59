import type { ImportKind, OfficeCompany } from '@sfr/contract';
import { writeTable } from '@sfr/exchange';

import type { Backend } from '../../../backend';

import { queryRecords } from './queryRecords';

/** All records of one kind, as the file that its import reads. */
export const downloadRecords = async (
  backend: Backend,
  company: OfficeCompany,
  kind: ImportKind,
  format: 'csv' | 'xlsx',
) => writeTable(kind, await backend.db.read((sql) => queryRecords(sql, company, kind).rows()), format);
