import {
  type Cell,
  columnsOf,
  type EditableKind,
  type ImportResult,
  type MasterRecord,
  type OfficeCompany,
  RECORD_KEYS,
} from '@sfr/contract';
import { type Base, isSameValue } from '@sfr/domain';
import { columnNamed, readRecords } from '@sfr/exchange';

import type { Backend } from '../../../backend';
import type { Sql } from '../../../db/database';
import { conflict, invalid, notFound } from '../../../errors';
import { takeEdit } from '../../../takeEdit';
import { removePrice } from '../../catalogue';
import { importWithin } from '../runImport';

import { queryRecords } from './queryRecords';

interface Saving {
  record: MasterRecord;
  isNew: boolean;
  /** With it, `record` holds only its key and what changes. */
  base?: Base;
  by: string;
}

const cellsOf = (record: Partial<MasterRecord>, names: string[]): MasterRecord =>
  Object.fromEntries(names.map((name): [string, Cell] => [name, record[name] ?? null]));

const readStored = async (sql: Sql, company: OfficeCompany, kind: EditableKind, record: MasterRecord) => {
  const [stored] = await queryRecords(sql, company, kind, { exactly: cellsOf(record, RECORD_KEYS[kind]) }).rows();
  if (!stored) throw notFound({ code: 'record_gone' });
  return stored;
};

/** What every row must carry. `seen_batch` says that an unchanged stock figure is no new count. */
const carriedColumns = (kind: EditableKind) =>
  columnsOf(kind).flatMap(([name, { required }]) =>
    required || RECORD_KEYS[kind].includes(name) || name === 'seen_batch' ? [name] : [],
  );

const removeDefaultPrice = (sql: Sql, company: OfficeCompany, productCode: string) =>
  removePrice(sql, { companyId: company.id, priceListId: company.defaultPriceListId, productCode });

/** Adds or corrects one record, as an import of one row. */
export const saveRecord = (
  backend: Backend,
  company: OfficeCompany,
  kind: EditableKind,
  { record, isNew, base, by }: Saving,
): Promise<ImportResult> =>
  backend.db.write(company.id, async (sql, writeNumber) => {
    const importRow = async (row: Partial<MasterRecord>) => {
      const options = { by, source: { code: 'import_by_hand' }, isCorrection: true } as const;
      const table = await readRecords(kind, [row], {});
      return importWithin(sql, writeNumber, { backend, company, kind, table, options });
    };

    if (isNew || !base) {
      const result = await importRow(record);
      if (isNew && result.added === 0) throw conflict('already_exists', { code: 'record_exists' });
      return result;
    }

    const stored = await readStored(sql, company, kind, record);
    const taken = takeEdit(stored, record, base);
    const emptied = Object.keys(taken).filter((name) => isSameValue(taken[name], null));
    if (kind === 'products' && emptied.includes('price')) await removeDefaultPrice(sql, company, String(stored.code));
    const result = await importRow({ ...cellsOf(stored, carriedColumns(kind)), ...taken });

    // In some columns a file's blank leaves the value alone. Whoever empties a field does not mean that.
    const saved = await readStored(sql, company, kind, record);
    const kept = emptied.find((name) => saved[name] === stored[name]);
    if (kept)
      throw invalid({ code: 'field_problem', params: { field: columnNamed(kept), problem: { code: 'field_empty' } } });
    return result;
  });
